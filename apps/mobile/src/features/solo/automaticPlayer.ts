import {
  PASS_MOVE,
  UINT32_RANGE,
  chooseBotMove,
  createSeatView,
  getGame,
  type AutomaticMove,
  type Match,
  type Move,
} from '@card-table/engine';

/** A search runs in slices this long, so that touches and rendering get their turn. */
const SLICE_MS = 6;
/** A slow phone plays the best move found by then. */
const MAX_SEARCH_MS = 1500;

interface AutomaticMoveRequest {
  match: Match;
  plan: AutomaticMove;
  playoutBudgetScale: number;
  onMove: (move: Move) => void;
}

/** Chooses the planned move, and delivers it no earlier than it is due. Returns its cancellation. */
export function startAutomaticMove(request: AutomaticMoveRequest): () => void {
  const { match, plan, playoutBudgetScale, onMove } = request;
  let timeout: ReturnType<typeof setTimeout>;

  function deliverWhenDue(move: Move): void {
    timeout = setTimeout(() => {
      if (Date.now() < plan.dueAt) deliverWhenDue(move);
      else onMove(move);
    }, plan.dueAt - Date.now());
  }

  function runSlice(search: Generator<Move, Move>, stopAt: number): void {
    const sliceEnd = performance.now() + SLICE_MS;
    let step = search.next();
    while (!step.done && performance.now() < sliceEnd) step = search.next();
    if (step.done || performance.now() >= stopAt) deliverWhenDue(step.value);
    else timeout = setTimeout(() => runSlice(search, stopAt));
  }

  if (plan.source === 'pass') {
    deliverWhenDue(PASS_MOVE);
  } else {
    const view = createSeatView(match.round, plan.seatIndex);
    const botSeed = Math.floor(Math.random() * UINT32_RANGE);
    const botRequest = { level: plan.source, botSeed, playoutBudgetScale };
    const search = chooseBotMove(getGame(match.config.gameId), view, botRequest);
    timeout = setTimeout(() => runSlice(search, performance.now() + MAX_SEARCH_MS));
  }
  return () => clearTimeout(timeout);
}
