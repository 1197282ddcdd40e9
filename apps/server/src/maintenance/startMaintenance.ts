import type { Components } from '../components';
import { runSweeps } from './sweeps';

const SWEEP_INTERVAL_MS = 5_000;

/** Runs the sweeps now and then repeatedly. Returns the function that stops them. */
export function startMaintenance(components: Components): () => Promise<void> {
  const { clock, logger } = components;
  let isStopped = false;
  let runningSweep = Promise.resolve();
  let cancelTimer = clock.setTimer(clock.now(), handleTimer);

  async function handleTimer(): Promise<void> {
    runningSweep = runSweeps(components).catch((error: unknown) =>
      logger.error({ err: error }, 'Sweep failed'),
    );
    await runningSweep;
    if (!isStopped) cancelTimer = clock.setTimer(clock.now() + SWEEP_INTERVAL_MS, handleTimer);
  }

  return async () => {
    isStopped = true;
    cancelTimer();
    await runningSweep;
  };
}
