import type { Components } from '../components';
import { scheduleTimeout } from '../scheduleTimeout';

/** With `SHUTDOWN_DELAY_SECONDS`, this has to fit in the supervisor's grace period. */
export const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * Fails readiness, keeps serving while the load balancer notices, then runs `releaseResources`.
 * Rejects if that outlasts `SHUTDOWN_TIMEOUT_MS`. Every acknowledged write is committed by then.
 */
export async function shutDownGracefully(
  { config, clock, readiness }: Components,
  releaseResources: () => Promise<void>,
): Promise<void> {
  readiness.startDraining();
  if (config.shutdownDelayMs > 0) {
    await new Promise<void>((resolve) => scheduleTimeout(clock, config.shutdownDelayMs, resolve));
  }
  await new Promise<void>((resolve, reject) => {
    const cancelTimeout = scheduleTimeout(clock, SHUTDOWN_TIMEOUT_MS, () =>
      reject(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)),
    );
    void releaseResources().then(resolve, reject).finally(cancelTimeout);
  });
}
