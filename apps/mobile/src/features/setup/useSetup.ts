import type { Game } from '@card-table/engine';
import { deepClone } from 'valtio/utils';
import { useSnapshot } from 'valtio';

import { setups, type Setup } from '../../state';
import { normalizeSetup, type NormalizedSetup } from './normalizeSetup';

export interface SetupState extends NormalizedSetup {
  game: Game;
  updateSetup: (changes: Partial<Setup>) => void;
}

/** Returns the form's choices for `game`, which are remembered across launches. */
export function useSetup(game: Game): SetupState {
  const { byGameId } = useSnapshot(setups);
  const { setup, seatCounts } = normalizeSetup(game, byGameId[game.id]);
  return {
    game,
    setup,
    seatCounts,
    updateSetup: (changes) => saveSetup(game, { ...setup, ...changes }),
  };
}

function saveSetup(game: Game, setup: Setup): void {
  // valtio writes through to the objects it is given, and `houseRules` may be the game's defaults.
  setups.byGameId[game.id] = deepClone(setup);
}
