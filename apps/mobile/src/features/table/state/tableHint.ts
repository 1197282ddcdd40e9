import { canSeatAct, findInteraction, type Control, type Move } from '@card-table/engine';
import { dequal } from 'dequal/lite';

import type { PlayableSession } from '../tableSession';
import type { TableState, TableStore } from './tableState';

interface TableHint {
  requestHint: () => void;
  /** Stops the search, and removes the hint from the table. */
  clearHint: () => void;
}

/** A hint shows only while the player keeps the selection that it made. */
export function getHintedControl({ hint, selection }: TableState): Control | null {
  if (hint === null || hint === 'searching') return null;
  return dequal(hint.selection, selection) ? hint.control : null;
}

/** Makes the selection of the Hard bot's move, and leaves its last tap to the player. */
export function createTableHint(session: PlayableSession, store: TableStore): TableHint {
  let cancelSearch: (() => void) | undefined;

  function showHint(move: Move): void {
    const { scene, selection } = store.state.current;
    const hint = findInteraction(session.game, scene.view.round, move);
    store.update({ hint, selection: hint?.selection ?? selection, notice: null });
  }

  return {
    requestHint() {
      // Bots play on during the confirmation of the first hint, and while the table animates.
      const { phase, prompt, round } = session.getUpdate().view;
      if (phase !== 'playing' || !canSeatAct(prompt, round.seatIndex)) return;
      if (store.state.current.hint === 'searching') return;
      store.update({ hint: 'searching' });
      cancelSearch = session.solo?.findHint(showHint);
    },
    clearHint() {
      cancelSearch?.();
      if (store.state.current.hint !== null) store.update({ hint: null });
    },
  };
}
