import type { Game } from '../games/game';
import { createRandom, type Random } from '../random/random';
import type { Move } from '../round/move';
import type { SeatView } from '../round/round';

export const BOT_LEVELS = ['easy', 'hard'] as const;
export type BotLevel = (typeof BOT_LEVELS)[number];

export interface BotContext {
  random: Random;
  playoutBudget: number;
}

interface BotRequest {
  level: BotLevel;
  /** Seeds the bot's choices. It must be independent of the shuffle. */
  botSeed: number;
  /** Multiplies the game's playout budget; 1 in play. */
  playoutBudgetScale: number;
}

/** Chooses a move from the seat's view alone, yielding the best move so far as it searches. */
export function* chooseBotMove(
  game: Game,
  view: SeatView,
  request: BotRequest,
): Generator<Move, Move> {
  const context: BotContext = {
    random: createRandom(request.botSeed),
    playoutBudget: Math.ceil(game.playoutBudget * request.playoutBudgetScale),
  };
  if (request.level === 'easy') return game.chooseEasyMove(view, context);
  return yield* game.chooseHardMove(view, context);
}

/** Runs a search to its end without pausing. */
export function finishSearch(search: Generator<Move, Move>): Move {
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}

/** Wraps a move that took no search, for a `chooseHardMove` that reasons instead. */
export function* yieldMove(move: Move): Generator<Move, Move> {
  yield move;
  return move;
}
