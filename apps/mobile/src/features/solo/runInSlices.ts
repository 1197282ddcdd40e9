/** Half a frame, so that touches and rendering get their turn between slices. */
const MAX_SLICE_MS = 8;
/** The time kept for a slice's last step. `npm run bench:bot-speed` measures the longest. */
const MAX_STEP_MS = 4;

/** Runs `task` to its end, and calls `onDone` from a later task. Returns its cancellation. */
export function runInSlices<Result>(
  task: Generator<unknown, Result>,
  onDone: (result: Result) => void,
  onError?: (error: unknown) => void,
): () => void {
  let timeout = setTimeout(runGuardedSlice);

  function runGuardedSlice(): void {
    try {
      runSlice();
    } catch (error) {
      if (!onError) throw error;
      onError(error);
    }
  }

  function runSlice(): void {
    const lastStepAt = performance.now() + MAX_SLICE_MS - MAX_STEP_MS;
    let step = task.next();
    while (!step.done && performance.now() < lastStepAt) step = task.next();
    if (step.done) onDone(step.value);
    else timeout = setTimeout(runGuardedSlice);
  }

  return () => clearTimeout(timeout);
}
