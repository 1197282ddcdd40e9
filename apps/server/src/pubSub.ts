import { ChannelListeners } from './ChannelListeners';

export type Unsubscribe = () => void;

/**
 * Delivers one publisher's messages in order, across channels, at most once. The messages of one
 * tick arrive together. Listeners in the publisher's own process run synchronously.
 */
export interface PubSub {
  start(): Promise<void>;
  close(): Promise<void>;
  publish(channel: string, message: string): void;
  subscribe(channel: string, listener: (message: string) => void): Unsubscribe;
  /** False only when no process has a listener for `channel`. */
  mayHaveListeners(channel: string): boolean;
  /** Resolves once the calls so far have taken effect for all processes, or have failed. */
  flush(): Promise<void>;
  /** `listener` runs when delivery resumes after a period in which messages were lost. */
  onReconnect(listener: () => void): void;
  isConnected(): boolean;
  hasOtherProcesses(): Promise<boolean>;
}

export function createInProcessPubSub(): PubSub {
  const listeners = new ChannelListeners();
  return {
    start: () => Promise.resolve(),
    close: () => Promise.resolve(),
    publish: (channel, message) => listeners.emit(channel, message),
    subscribe(channel, listener) {
      listeners.add(channel, listener);
      return () => listeners.remove(channel, listener);
    },
    mayHaveListeners: (channel) => listeners.has(channel),
    flush: () => Promise.resolve(),
    onReconnect: () => undefined,
    isConnected: () => true,
    hasOtherProcesses: () => Promise.resolve(false),
  };
}
