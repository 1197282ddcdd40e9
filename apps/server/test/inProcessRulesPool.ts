import { RULES_CHECK_TIMEOUT_MS, type RulesPool } from '../src/customGames/rulesPool';
import { findRefusal } from '../src/customGames/rulesWorker';
import { ApiError } from '../src/http/ApiError';

/** Runs the real checks without a thread, which takes seconds to load the engine's source. */
export function createInProcessRulesPool(timeoutMs = RULES_CHECK_TIMEOUT_MS): RulesPool {
  return {
    checkRules(check) {
      const refusal = findRefusal({ ...check, timeoutMs });
      return refusal
        ? Promise.reject(new ApiError(refusal.code, refusal.params))
        : Promise.resolve();
    },
    close: () => Promise.resolve(),
  };
}
