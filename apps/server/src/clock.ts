export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Runs `task` once at `dueAt`, in the unit of `now`. `task` must handle its own errors. */
  setTimer(dueAt: number, task: () => Promise<void>): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(dueAt, task) {
    const timeout = setTimeout(() => void task(), Math.max(0, dueAt - Date.now()));
    return () => clearTimeout(timeout);
  },
};
