import { RANKS_52_ACE_LOW, createDeckRules } from '../../cards/deck';
import { createLivesCondition } from '../../mechanics/lives';
import type { Rules } from '../../rules/rules';

export type CuckooOptions = {
  /** The number of lives. */
  matchLength: number;
  ties: 'allLose' | 'nobodyLoses' | 'pairsAreSafe';
};

export const DEFAULT_OPTIONS: CuckooOptions = { matchLength: 3, ties: 'allLose' };

export function createRules(options: CuckooOptions): Rules<CuckooOptions> {
  return {
    seatCounts: [5, 3, 4, 6, 7, 8, 9, 10],
    deck: createDeckRules(RANKS_52_ACE_LOW),
    dealSize: 1,
    seatCountOverrides: {},
    rankOrder: RANKS_52_ACE_LOW,
    cardValues: {},
    trump: 'none',
    direction: 'clockwise',
    winCondition: createLivesCondition(options.matchLength),
    options,
  };
}
