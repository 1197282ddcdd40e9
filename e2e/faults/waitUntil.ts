import { setTimeout as sleep } from 'node:timers/promises';

/** Generous, since the machine may be slow. A passing test never waits this long. */
const DEFAULT_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

export async function waitUntil(
  description: string,
  isTrue: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isTrue())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms: ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
