import { repeatItem } from '../../collections/arrays';
import type { Game } from '../../games/game';
import { createMatch } from '../../match/match';
import { MAX_MOVE_COUNT, playLegalMove } from '../../match/playMove';
import { SEED_BYTE_COUNT } from '../../random/committedShuffle';
import { createRandom, pickRandomItem } from '../../random/random';
import { PASS_MOVE } from '../../round/move';
import { listPendingSeats } from '../../round/round';
import { createSeatView } from '../../round/seatView';
import type { Rules } from '../rules';
import { createError, type CustomRulesError } from './customRulesError';

/** Redeals count toward the round that they delay. */
const MAX_ROUND_MOVE_COUNT = 6000;
const MAX_SIMULATED_ROUND_COUNT = 200;
const SIMULATION_SEED = '5'.repeat(SEED_BYTE_COUNT * 2);

function* simulateToEnd(game: Game, rules: Rules, seatCount: number): Generator<void, boolean> {
  const context = { random: createRandom(seatCount), playoutBudget: 0 };
  let { match } = createMatch({
    gameId: game.id,
    rulesVersion: game.rulesVersion,
    rules,
    seatCount,
    seed: SIMULATION_SEED,
    nonces: repeatItem(null, seatCount),
  });
  let roundStartSeq = 0;
  while (match.phase !== 'finished') {
    const isSummary = match.phase === 'roundSummary';
    if (isSummary) roundStartSeq = match.seq;
    if (match.seq - roundStartSeq > MAX_ROUND_MOVE_COUNT) return false;
    if (match.results.length > MAX_SIMULATED_ROUND_COUNT) return false;
    const seatIndex = pickRandomItem(listPendingSeats(match.prompt), context.random);
    const move = isSummary
      ? PASS_MOVE
      : game.chooseEasyMove(createSeatView(match.round, seatIndex), context);
    match = playLegalMove(match, seatIndex, move).match;
    yield;
  }
  return match.seq < MAX_MOVE_COUNT;
}

/**
 * Plays a match of Easy bots at each seat count of resolved `rules`, and returns an error for the
 * first that does not end. It is deterministic, and yields after each move: the caller owns the clock.
 */
export function* checkForStall(game: Game, rules: Rules): Generator<void, CustomRulesError | null> {
  for (const seatCount of rules.seatCounts) {
    const isFinished = yield* simulateToEnd(game, rules, seatCount);
    if (!isFinished) return createError('winCondition', 'stalls', { seatCount });
  }
  return null;
}
