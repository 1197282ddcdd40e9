import type { Clock } from './clock';

/** Resolves once the run in progress, if any, has ended. */
export type StopTask = () => Promise<void>;

interface TaskSchedule {
  initialDelayMs: number;
  /** From the end of one run to the start of the next. */
  intervalMs: number;
}

/** `task` must handle its own errors. */
export function repeatTask(
  clock: Clock,
  { initialDelayMs, intervalMs }: TaskSchedule,
  task: () => Promise<void>,
): StopTask {
  let isStopped = false;
  let runningTask = Promise.resolve();
  let cancelTimer = clock.setTimer(clock.now() + initialDelayMs, handleTimer);

  async function handleTimer(): Promise<void> {
    runningTask = task();
    await runningTask;
    if (!isStopped) cancelTimer = clock.setTimer(clock.now() + intervalMs, handleTimer);
  }

  return async () => {
    isStopped = true;
    cancelTimer();
    await runningTask;
  };
}
