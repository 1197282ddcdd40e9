import type { Notifier } from '../src/push/notifier';

/** Prints each push message instead of sending it. */
export const consoleNotifier: Notifier = {
  start: () => Promise.resolve(),
  send(message) {
    console.log(`Push: ${JSON.stringify(message)}`);
    return Promise.resolve();
  },
  stop: () => Promise.resolve(),
};
