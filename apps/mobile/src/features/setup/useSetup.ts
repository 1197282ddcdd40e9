import type { Game } from '@card-table/engine';
import type { HouseRuleSet } from '@card-table/protocol';
import { deepClone } from 'valtio/utils';
import { useSnapshot } from 'valtio';

import { setups, type Setup } from '../../state';
import { isSetApplied, normalizeSetup, type NormalizedSetup } from './normalizeSetup';
import { useHouseRuleSets } from './useHouseRuleSets';

export interface SetupState extends NormalizedSetup {
  game: Game;
  savedSets: HouseRuleSet[];
  /** The saved set that equals the chosen house rules. */
  appliedSet: HouseRuleSet | undefined;
  houseRuleSetName: string | undefined;
  updateSetup: (changes: Partial<Setup>) => void;
}

interface SetupOptions {
  /** For a table whose players are seated. `seatCounts` lacks it if the house rules forbid it. */
  fixedSeatCount?: number;
}

/** Returns the form's choices for `game`, which are remembered across launches. */
export function useSetup(game: Game, { fixedSeatCount }: SetupOptions = {}): SetupState {
  const { byGameId } = useSnapshot(setups);
  const savedSets = useHouseRuleSets(game.id);
  const { setup, seatCounts } = normalizeSetup(game, byGameId[game.id]);
  const appliedSet = savedSets.find((set) => isSetApplied(game, set, setup.houseRules));
  return {
    game,
    setup: { ...setup, seatCount: fixedSeatCount ?? setup.seatCount },
    seatCounts,
    savedSets,
    appliedSet,
    houseRuleSetName: appliedSet?.name,
    updateSetup: (changes) => saveSetup(game, { ...setup, ...changes }),
  };
}

function saveSetup(game: Game, setup: Setup): void {
  // valtio writes through to the objects it is given, and `houseRules` may be the game's defaults.
  setups.byGameId[game.id] = deepClone(setup);
}
