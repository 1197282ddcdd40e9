import { EventEmitter } from 'node:events';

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
  /** Resolves once the calls so far have taken effect for all processes, or have failed. */
  flush(): Promise<void>;
  /** `listener` runs when delivery resumes after a period in which messages were lost. */
  onReconnect(listener: () => void): void;
  isConnected(): boolean;
  hasOtherProcesses(): Promise<boolean>;
}

export function createInProcessPubSub(): PubSub {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    start: () => Promise.resolve(),
    close: () => Promise.resolve(),
    publish(channel, message) {
      emitter.emit(channel, message);
    },
    subscribe(channel, listener) {
      emitter.on(channel, listener);
      return () => emitter.off(channel, listener);
    },
    flush: () => Promise.resolve(),
    onReconnect: () => undefined,
    isConnected: () => true,
    hasOtherProcesses: () => Promise.resolve(false),
  };
}
