type Listener = (message: string) => void;

/**
 * The listeners of this process, by channel. An `EventEmitter` keeps its events as object keys,
 * which makes V8 intern the name of the channel at every publish.
 */
export class ChannelListeners {
  /** Arrays are replaced, never mutated, so that a listener can unsubscribe during `emit`. */
  private readonly listenersByChannel = new Map<string, readonly Listener[]>();

  add(channel: string, listener: Listener): void {
    this.listenersByChannel.set(channel, [...this.getListeners(channel), listener]);
  }

  remove(channel: string, listener: Listener): void {
    const otherListeners = this.getListeners(channel).filter((other) => other !== listener);
    if (otherListeners.length === 0) this.listenersByChannel.delete(channel);
    else this.listenersByChannel.set(channel, otherListeners);
  }

  emit(channel: string, message: string): void {
    for (const listener of this.getListeners(channel)) listener(message);
  }

  has(channel: string): boolean {
    return this.listenersByChannel.has(channel);
  }

  listChannels(): string[] {
    return [...this.listenersByChannel.keys()];
  }

  private getListeners(channel: string): readonly Listener[] {
    return this.listenersByChannel.get(channel) ?? [];
  }
}
