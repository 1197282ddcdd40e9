import type { Components } from '../components';
import { repeatTask, type StopTask } from '../repeatTask';
import { recordHeartbeats, runSweeps } from './sweeps';

const SCHEDULE = { initialDelayMs: 0, intervalMs: 5_000 };

function startTask(
  components: Components,
  task: (components: Components) => Promise<void>,
): StopTask {
  const { clock, logger } = components;
  return repeatTask(clock, SCHEDULE, () =>
    task(components).catch((error: unknown) => logger.error({ err: error }, 'Sweep failed')),
  );
}

/**
 * Runs the heartbeats and the sweeps now and then repeatedly. They repeat separately, or a long
 * sweep would look like an outage. Returns the function that stops them.
 */
export function startMaintenance(components: Components): StopTask {
  const stopHeartbeats = startTask(components, recordHeartbeats);
  const stopSweeps = startTask(components, runSweeps);
  return async () => {
    await Promise.all([stopHeartbeats(), stopSweeps()]);
  };
}
