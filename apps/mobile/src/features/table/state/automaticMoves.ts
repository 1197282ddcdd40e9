import { findForcedMove, type Move } from '@card-table/engine';

import type { PlayableSession } from '../tableSession';
import type { TableStore } from './tableState';

const AUTOMATIC_MOVE_DELAY_MS = 450;

interface AutomaticMoves {
  /** Makes the viewer's move after a short delay, if it needs no decision. */
  schedule: () => void;
  stop: () => void;
}

interface AutomaticMoveOptions {
  paceScale: number;
  isAnimating: () => boolean;
  submitMove: (move: Move) => void;
}

/** Plays the last trick, and every move of a game that the player has set to Auto. */
export function createAutomaticMoves(
  session: PlayableSession,
  store: TableStore,
  { paceScale, isAnimating, submitMove }: AutomaticMoveOptions,
): AutomaticMoves {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timeout);
  }

  function playMove(): void {
    const state = store.state.current;
    const { isOffline, isPaused } = session.state;
    if (isAnimating() || isOffline || isPaused) return;
    const move = findForcedMove(session.game, state.scene.view, state);
    if (!move) return;
    // The next prompt can arrive over the socket before the reply to the previous move.
    if (state.pendingMove) schedule();
    else submitMove(move);
  }

  function schedule(): void {
    stop();
    timeout = setTimeout(playMove, AUTOMATIC_MOVE_DELAY_MS * paceScale);
  }

  return { schedule, stop };
}
