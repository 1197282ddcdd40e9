import type { Notifier, PushMessage, UnregisteredTokenListener } from '../src/push/notifier';

/** Records the messages that the server sends. */
export class FakeNotifier implements Notifier {
  readonly messages: PushMessage[] = [];
  isFailing = false;
  private onUnregisteredToken: UnregisteredTokenListener | null = null;

  start(onUnregisteredToken: UnregisteredTokenListener): Promise<void> {
    this.onUnregisteredToken = onUnregisteredToken;
    return Promise.resolve();
  }

  send(message: PushMessage): Promise<void> {
    if (this.isFailing) return Promise.reject(new Error('FakeNotifier.isFailing is true'));
    this.messages.push(message);
    return Promise.resolve();
  }

  stop(): Promise<void> {
    return Promise.resolve();
  }

  /** Reports `token` as the push service does after the app is uninstalled. */
  async unregisterToken(token: string): Promise<void> {
    await this.onUnregisteredToken?.(token);
  }
}
