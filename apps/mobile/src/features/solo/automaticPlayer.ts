import { PASS_MOVE, createSeatView, getGame } from '@card-table/engine';
import type { AutomaticMove, Match, Move } from '@card-table/engine';
import { startBotSearch } from './botSearch';

interface AutomaticMoveRequest {
  match: Match;
  plan: AutomaticMove;
  playoutBudgetScale: number;
  onMove: (move: Move) => void;
  /** Receives what the search or `onMove` throws. */
  onError: (error: unknown) => void;
}

/** Chooses the planned move, and delivers it no earlier than it is due. Returns its cancellation. */
export function startAutomaticMove(request: AutomaticMoveRequest): () => void {
  const { match, plan, playoutBudgetScale, onMove, onError } = request;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function deliverWhenDue(move: Move): void {
    timeout = setTimeout(() => {
      try {
        if (Date.now() < plan.dueAt) deliverWhenDue(move);
        else onMove(move);
      } catch (error) {
        onError(error);
      }
    }, plan.dueAt - Date.now());
  }

  if (plan.source === 'pass') {
    deliverWhenDue(PASS_MOVE);
    return () => clearTimeout(timeout);
  }
  const cancelSearch = startBotSearch({
    game: getGame(match.config.gameId),
    view: createSeatView(match.round, plan.seatIndex),
    level: plan.source,
    playoutBudgetScale,
    onMove: deliverWhenDue,
    onError,
  });
  return () => {
    cancelSearch();
    clearTimeout(timeout);
  };
}
