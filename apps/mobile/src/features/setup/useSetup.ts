import type { Game, OptionSelection } from '@card-table/engine';
import type { HouseRuleSet } from '@card-table/protocol';
import { useState } from 'react';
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
  /** Replace the remembered house rules until the player changes the form. */
  initialHouseRules?: OptionSelection;
  /** A custom game based on `game`. It has no house rules, and seat counts of its own. */
  custom?: CustomSubject;
}

/** Returns the form's choices for `game`, which are remembered across launches. */
export function useSetup(game: Game, { initialHouseRules, custom }: SetupOptions = {}): SetupState {
  const [isEdited, setIsEdited] = useState(false);
  const { byGameId } = useSnapshot(setups);
  const { seatLimit } = useEntitlements();
  const savedSets = useHouseRuleSets(game.id);
  const setupKey = custom?.customGame.id ?? game.id;
  const savedSetup = byGameId[setupKey];
  const choices =
    initialHouseRules && !isEdited ? { ...savedSetup, houseRules: initialHouseRules } : savedSetup;
  const { setup, seatCounts } = normalizeSetup(game, choices, custom?.rules);
  const appliedSet = savedSets.find((set) => !custom && isSetApplied(game, set, setup.houseRules));
  const seatCount = limitSeatCount(setup.seatCount, seatCounts, seatLimit);
  return {
    game,
    custom,
    setup: { ...setup, seatCount },
    seatCounts,
    savedSets,
    appliedSet,
    houseRuleSetName: appliedSet?.name,
    updateSetup(changes) {
      saveSetup(setupKey, { ...setup, ...changes });
      setIsEdited(true);
    },
  };
}

function saveSetup(setupKey: string, setup: Setup): void {
  // valtio writes through to the objects it is given, and `houseRules` may be the game's defaults.
  setups.byGameId[setupKey] = deepClone(setup);
}
