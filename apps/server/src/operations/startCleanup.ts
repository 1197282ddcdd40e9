import type { Components } from '../components';
import { repeatTask, type StopTask } from '../repeatTask';
import { deleteExpiredBatch, EXPIRY_RULES, type ExpiryRule } from './expiredRows';

export const CLEANUP_INTERVAL_MS = 10 * 60_000;
export const CLEANUP_BATCH_SIZE = 1_000;

/** Deletes expired rows at an interval. Returns the function that stops it after one batch. */
export function startCleanup(components: Components): StopTask {
  const { database, clock, logger, metrics } = components;
  let isStopped = false;

  async function deleteExpiredRows(rule: ExpiryRule): Promise<void> {
    let rowCount = CLEANUP_BATCH_SIZE;
    while (rowCount === CLEANUP_BATCH_SIZE && !isStopped) {
      rowCount = await deleteExpiredBatch(database, rule, clock.now(), CLEANUP_BATCH_SIZE);
      metrics.deletedRows.inc({ table: rule.table }, rowCount);
    }
  }

  async function runCleanup(): Promise<void> {
    for (const rule of EXPIRY_RULES) {
      await deleteExpiredRows(rule).catch((error: unknown) =>
        logger.error({ err: error, table: rule.table }, 'Cleanup failed'),
      );
    }
  }

  const schedule = { initialDelayMs: CLEANUP_INTERVAL_MS, intervalMs: CLEANUP_INTERVAL_MS };
  const stopTask = repeatTask(clock, schedule, runCleanup);
  return () => {
    isStopped = true;
    return stopTask();
  };
}
