import type { Clock } from '../clock';
import type { Components } from '../components';

/** With `SHUTDOWN_DELAY_SECONDS`, this has to fit in the supervisor's grace period. */
export const SHUTDOWN_TIMEOUT_MS = 20_000;

function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    clock.setTimer(clock.now() + delayMs, () => Promise.resolve(resolve()));
  });
}

/**
 * Fails readiness, keeps serving while the load balancer notices, then runs `releaseResources`.
 * Rejects if that outlasts `SHUTDOWN_TIMEOUT_MS`. Every acknowledged write is committed by then.
 */
export async function shutDownGracefully(
  { config, clock, readiness }: Components,
  releaseResources: () => Promise<void>,
): Promise<void> {
  readiness.startDraining();
  if (config.shutdownDelayMs > 0) await waitForDelay(clock, config.shutdownDelayMs);
  await new Promise<void>((resolve, reject) => {
    const cancelTimeout = clock.setTimer(clock.now() + SHUTDOWN_TIMEOUT_MS, () =>
      Promise.resolve(reject(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`))),
    );
    void releaseResources().then(resolve, reject).finally(cancelTimeout);
  });
}
