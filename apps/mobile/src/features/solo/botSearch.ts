import { UINT32_RANGE, chooseBotMove } from '@card-table/engine';
import type { BotLevel, Game, Move, SeatView } from '@card-table/engine';

/** Half a frame, so that touches and rendering get their turn between slices. */
const MAX_SLICE_MS = 8;
/** The time kept for a slice's last step. `npm run bench:bot-speed` measures the longest. */
const MAX_STEP_MS = 4;
/** A slow phone plays the best move found by then. */
const MAX_SEARCH_MS = 1500;

export interface BotSearchRequest {
  game: Game;
  view: SeatView;
  level: BotLevel;
  playoutBudgetScale: number;
  onMove: (move: Move) => void;
}

/** Chooses a move in slices, and calls `onMove` from a later task. Returns its cancellation. */
export function startBotSearch(request: BotSearchRequest): () => void {
  const { game, view, level, playoutBudgetScale, onMove } = request;
  const botSeed = Math.floor(Math.random() * UINT32_RANGE);
  const search = chooseBotMove(game, view, { level, botSeed, playoutBudgetScale });
  let timeout = setTimeout(() => runSlice(performance.now() + MAX_SEARCH_MS));

  function runSlice(stopAt: number): void {
    const lastStepAt = performance.now() + MAX_SLICE_MS - MAX_STEP_MS;
    let step = search.next();
    while (!step.done && performance.now() < lastStepAt) step = search.next();
    if (step.done || performance.now() >= stopAt) onMove(step.value);
    else timeout = setTimeout(() => runSlice(stopAt));
  }

  return () => clearTimeout(timeout);
}
