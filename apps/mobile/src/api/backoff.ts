import { isTransientError } from './apiError';

const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 8_000;
const MAX_RETRY_COUNT = 3;

/** Doubles with each retry. The jitter spreads the clients that reconnect after an outage. */
export function getBackoffDelayMs(retryCount: number): number {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Repeats an idempotent request after a transient error, a few times. */
export async function retryRequest<Result>(send: () => Promise<Result>): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await send();
    } catch (error) {
      if (!isTransientError(error) || retryCount === MAX_RETRY_COUNT) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, getBackoffDelayMs(retryCount)));
  }
}
