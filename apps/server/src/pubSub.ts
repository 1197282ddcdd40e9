import { EventEmitter } from 'node:events';

export type Unsubscribe = () => void;

/** Delivers one publisher's messages in order, across channels, at most once. */
export interface PubSub {
  publish(channel: string, message: string): void;
  subscribe(channel: string, listener: (message: string) => void): Unsubscribe;
}

export function createInProcessPubSub(): PubSub {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish(channel, message) {
      emitter.emit(channel, message);
    },
    subscribe(channel, listener) {
      emitter.on(channel, listener);
      return () => emitter.off(channel, listener);
    },
  };
}
