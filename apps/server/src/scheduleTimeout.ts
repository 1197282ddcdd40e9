import type { CancelTimer, Clock } from './clock';

/** `setTimeout` on an injected clock. */
export function scheduleTimeout(clock: Clock, delayMs: number, callback: () => void): CancelTimer {
  return clock.setTimer(clock.now() + delayMs, () => {
    callback();
    return Promise.resolve();
  });
}
