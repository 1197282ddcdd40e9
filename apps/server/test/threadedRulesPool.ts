import { RULES_WORKER_PATH } from '../dev/devServices';
import { createRulesPool, type RulesPool } from '../src/customGames/rulesPool';

/** Runs the checks in a real worker thread, and waits `maxWaitMs` for each. */
export function createThreadedRulesPool(maxWaitMs: number): RulesPool {
  return createRulesPool(RULES_WORKER_PATH, maxWaitMs);
}
