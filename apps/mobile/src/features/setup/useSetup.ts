import type { Game } from '@card-table/engine';
import type { HouseRuleSet } from '@card-table/protocol';
import { deepClone } from 'valtio/utils';
import { useSnapshot } from 'valtio';

import { setups, type Setup } from '../../state';
import type { CustomSubject, GameSubject } from '../game/gameSubject';
import { useEntitlements } from '../shop';
import {
  isSetApplied,
  limitSeatCount,
  normalizeSetup,
  type NormalizedSetup,
} from './normalizeSetup';
import { useHouseRuleSets } from './useHouseRuleSets';

export interface SetupState extends NormalizedSetup, GameSubject {
  savedSets: HouseRuleSet[];
  /** The saved set that equals the chosen house rules. */
  appliedSet: HouseRuleSet | undefined;
  houseRuleSetName: string | undefined;
  updateSetup: (changes: Partial<Setup>) => void;
}

interface SetupOptions {
  /** For a table whose players are seated. `seatCounts` lacks it if the house rules forbid it. */
  fixedSeatCount?: number;
  /** A custom game based on `game`. It has no house rules, and seat counts of its own. */
  custom?: CustomSubject;
}

/** Returns the form's choices for `game`, which are remembered across launches. */
export function useSetup(game: Game, { fixedSeatCount, custom }: SetupOptions = {}): SetupState {
  const { byGameId } = useSnapshot(setups);
  const { seatLimit } = useEntitlements();
  const savedSets = useHouseRuleSets(game.id);
  const setupKey = custom?.customGame.id ?? game.id;
  const { setup, seatCounts } = normalizeSetup(game, byGameId[setupKey], custom?.rules);
  const appliedSet = savedSets.find((set) => !custom && isSetApplied(game, set, setup.houseRules));
  const seatCount = fixedSeatCount ?? limitSeatCount(setup.seatCount, seatCounts, seatLimit);
  return {
    game,
    custom,
    setup: { ...setup, seatCount },
    seatCounts,
    savedSets,
    appliedSet,
    houseRuleSetName: appliedSet?.name,
    updateSetup: (changes) => saveSetup(setupKey, { ...setup, ...changes }),
  };
}

function saveSetup(setupKey: string, setup: Setup): void {
  // valtio writes through to the objects it is given, and `houseRules` may be the game's defaults.
  setups.byGameId[setupKey] = deepClone(setup);
}
