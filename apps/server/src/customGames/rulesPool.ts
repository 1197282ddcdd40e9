import type { CustomRules } from '@card-table/engine';
import { MAX_RULES_CHECK_WAIT_MS, type ErrorDetail } from '@card-table/protocol';
import { Piscina } from 'piscina';
import { ApiError } from '../http/ApiError';

export const RULES_CHECK_TIMEOUT_MS = 10_000;

const MAX_QUEUED_CHECK_COUNT = 8;
const MAX_HEAP_SIZE_MB = 256;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

interface RulesCheck {
  customRules: CustomRules;
  /** The unparsed `SubmitGameRequest`, since validating a move log would block the event loop. */
  submissionJson?: string;
}

export interface RulesTask extends RulesCheck {
  timeoutMs: number;
}

/** Replays and simulates players' rules on one thread, apart from the event loop and the bots. */
export interface RulesPool {
  /** Throws the `ApiError` that refuses the rules or the test match. */
  checkRules(check: RulesCheck): Promise<void>;
  close(): Promise<void>;
}

/**
 * `workerPath` names a file that Node can load and that has the exports of rulesWorker.ts. After
 * `maxWaitMs`, which includes queueing, a check leaves the queue or its thread is terminated.
 */
export function createRulesPool(
  workerPath: string,
  maxWaitMs = MAX_RULES_CHECK_WAIT_MS,
): RulesPool {
  const pool = new Piscina<RulesTask, ErrorDetail | null>({
    filename: workerPath,
    name: 'findRefusal',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_SIZE_MB },
  });
  return {
    async checkRules(check) {
      if (pool.queueSize >= MAX_QUEUED_CHECK_COUNT) throw new ApiError('serverBusy');
      const signal = AbortSignal.timeout(maxWaitMs);
      const task = { ...check, timeoutMs: RULES_CHECK_TIMEOUT_MS };
      const refusal = await pool.run(task, { signal }).catch((error: unknown) => {
        throw signal.aborted ? new ApiError('serverBusy') : error;
      });
      if (refusal) throw new ApiError(refusal.code, refusal.params);
    },
    close: () => pool.destroy(),
  };
}
