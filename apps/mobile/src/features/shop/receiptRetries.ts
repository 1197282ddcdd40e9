import { proxy, subscribe } from 'valtio';

const INITIAL_DELAY_MS = 5_000;
/** Keeps a device that holds a receipt for every product within the server's hourly limit. */
const MAX_DELAY_MS = 10 * 60_000;

/** Counts the failed verifications since the last sync that left no receipt unverified. */
const receiptFailures = proxy({ count: 0 });

export function scheduleReceiptRetry(): void {
  receiptFailures.count += 1;
}

export function cancelReceiptRetry(): void {
  receiptFailures.count = 0;
}

/**
 * Calls `retry` after a failed verification, with a delay that doubles with each failure, and
 * repeats it until `cancelReceiptRetry`. Returns the function that stops it.
 */
export function startReceiptRetries(retry: () => void): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  const unsubscribe = subscribe(receiptFailures, () => {
    clearInterval(timer);
    const { count } = receiptFailures;
    if (count === 0) return;
    timer = setInterval(retry, Math.min(INITIAL_DELAY_MS * 2 ** (count - 1), MAX_DELAY_MS));
  });

  return () => {
    unsubscribe();
    clearInterval(timer);
    cancelReceiptRetry();
  };
}
