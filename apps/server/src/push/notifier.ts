import type { InviteReference, NoticeReference } from '@card-table/protocol';

export interface PushMessage {
  /** A device's push token. */
  to: string;
  title: string;
  body: string;
  data: InviteReference | NoticeReference;
}

export type UnregisteredTokenListener = (token: string) => Promise<void>;

export interface Notifier {
  /** `onUnregisteredToken` receives each token that no longer reaches a device. */
  start(onUnregisteredToken: UnregisteredTokenListener): Promise<void>;
  /** Resolves once `message` is queued for delivery. */
  send(message: PushMessage): Promise<void>;
  stop(): Promise<void>;
}
