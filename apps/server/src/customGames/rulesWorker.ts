// The entry point of the worker thread that `createRulesPool` starts.
import {
  checkForStall,
  createMatch,
  getGame,
  hashRules,
  playMove,
  type Game,
  type Rules,
} from '@card-table/engine';
import type { ErrorDetail, TestMatch } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { parseJson, validateInput } from '../http/validation';
import { submitGameSchema } from './customGameSchemas';
import { requireCustomRules } from './requireCustomRules';
import type { RulesTask } from './rulesPool';

function runUntilDeadline<Result>(steps: Generator<void, Result>, deadline: number): Result {
  while (performance.now() < deadline) {
    const step = steps.next();
    if (step.done) return step.value;
  }
  throw new ApiError('rulesTooSlow');
}

/** Returns whether every move is legal under `rules`, and the last one ends the match. */
function* replayTestMatch(
  game: Game,
  rules: Rules,
  testMatch: TestMatch,
): Generator<void, boolean> {
  const { seatCount, seed, nonces, moves } = testMatch;
  if (!rules.seatCounts.includes(seatCount) || nonces.length !== seatCount) return false;
  const { id: gameId, rulesVersion } = game;
  let { match } = createMatch({ gameId, rulesVersion, rules, seatCount, seed, nonces });
  for (const { seatIndex, move } of moves) {
    if (seatIndex >= seatCount) return false;
    const outcome = playMove(match, seatIndex, move);
    if (!outcome.isAccepted) return false;
    match = outcome.match;
    yield;
  }
  return match.phase === 'finished';
}

function checkRules({ customRules, submissionJson, timeoutMs }: RulesTask): void {
  const deadline = performance.now() + timeoutMs;
  const rules = requireCustomRules(customRules);
  const game = getGame(customRules.baseGameId);

  if (submissionJson !== undefined) {
    const { testMatch } = validateInput(submitGameSchema, parseJson(submissionJson));
    if (testMatch.rulesHash !== hashRules(customRules)) {
      throw new ApiError('testMatchRequired', { reason: 'rulesChanged' });
    }
    if (!runUntilDeadline(replayTestMatch(game, rules, testMatch), deadline)) {
      throw new ApiError('testMatchRequired', { reason: 'replayFailed' });
    }
  }

  const stallError = runUntilDeadline(checkForStall(game, rules), deadline);
  if (stallError) throw new ApiError('invalidCustomRules', { errors: [stallError] });
}

/** Returns the refusal as data, since an `ApiError` loses its class between threads. */
export function findRefusal(task: RulesTask): ErrorDetail | null {
  try {
    checkRules(task);
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.detail;
    throw error;
  }
}
