import { UINT32_RANGE, chooseBotMove } from '@card-table/engine';
import type { BotLevel, Game, Move, SeatView } from '@card-table/engine';

import { runInSlices } from './runInSlices';

/** A slow phone plays the best move found by then. */
const MAX_SEARCH_MS = 1500;

interface BotSearchRequest {
  game: Game;
  view: SeatView;
  level: BotLevel;
  playoutBudgetScale: number;
  onMove: (move: Move) => void;
  onError?: (error: unknown) => void;
}

function* limitSearchTime(search: Generator<Move, Move>): Generator<null, Move> {
  const stopAt = performance.now() + MAX_SEARCH_MS;
  for (let step = search.next(); ; step = search.next()) {
    if (step.done || performance.now() >= stopAt) return step.value;
    yield null;
  }
}

/** Chooses a move in slices, and calls `onMove` from a later task. Returns its cancellation. */
export function startBotSearch(request: BotSearchRequest): () => void {
  const { game, view, level, playoutBudgetScale, onMove, onError } = request;
  const botSeed = Math.floor(Math.random() * UINT32_RANGE);
  const search = chooseBotMove(game, view, { level, botSeed, playoutBudgetScale });
  return runInSlices(limitSearchTime(search), onMove, onError);
}
