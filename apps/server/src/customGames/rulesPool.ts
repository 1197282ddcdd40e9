import type { CustomRules } from '@card-table/engine';
import type { ErrorDetail } from '@card-table/protocol';
import { Piscina } from 'piscina';
import { ApiError } from '../http/ApiError';

export const RULES_CHECK_TIMEOUT_MS = 10_000;

const MAX_QUEUED_CHECK_COUNT = 8;
const MAX_HEAP_SIZE_MB = 256;
const THREAD_IDLE_TIMEOUT_MS = 60_000;
/** Terminates a thread that never returns to its own deadline check. It includes queueing. */
const TERMINATION_TIMEOUT_MS = (MAX_QUEUED_CHECK_COUNT + 2) * RULES_CHECK_TIMEOUT_MS;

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

/** `workerPath` names a file that Node can load and that has the exports of rulesWorker.ts. */
export function createRulesPool(workerPath: string, timeoutMs = RULES_CHECK_TIMEOUT_MS): RulesPool {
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
      const signal = AbortSignal.timeout(TERMINATION_TIMEOUT_MS);
      const refusal = await pool.run({ ...check, timeoutMs }, { signal });
      if (refusal) throw new ApiError(refusal.code, refusal.params);
    },
    close: () => pool.destroy(),
  };
}
