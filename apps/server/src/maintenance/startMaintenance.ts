import type { Components } from '../components';
import { recordHeartbeats, runSweeps } from './sweeps';

const INTERVAL_MS = 5_000;

type Stop = () => Promise<void>;

function repeatTask(components: Components, task: (components: Components) => Promise<void>): Stop {
  const { clock, logger } = components;
  let isStopped = false;
  let runningTask = Promise.resolve();
  let cancelTimer = clock.setTimer(clock.now(), handleTimer);

  async function handleTimer(): Promise<void> {
    runningTask = task(components).catch((error: unknown) =>
      logger.error({ err: error }, 'Sweep failed'),
    );
    await runningTask;
    if (!isStopped) cancelTimer = clock.setTimer(clock.now() + INTERVAL_MS, handleTimer);
  }

  return async () => {
    isStopped = true;
    cancelTimer();
    await runningTask;
  };
}

/**
 * Runs the heartbeats and the sweeps now and then repeatedly. They repeat separately, or a long
 * sweep would look like an outage. Returns the function that stops them.
 */
export function startMaintenance(components: Components): Stop {
  const stopHeartbeats = repeatTask(components, recordHeartbeats);
  const stopSweeps = repeatTask(components, runSweeps);
  return async () => {
    await Promise.all([stopHeartbeats(), stopSweeps()]);
  };
}
