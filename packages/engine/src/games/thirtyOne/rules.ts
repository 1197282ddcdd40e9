import { RANKS_32, createDeckRules } from '../../cards/deck';
import { createLivesCondition } from '../../mechanics/lives';
import { PIP_VALUES } from '../../mechanics/pipValues';
import type { Rules } from '../../rules/rules';

export type ThirtyOneOptions = {
  /** The number of lives. */
  matchLength: number;
  /** A seat without lives stays in until its next loss. */
  swimming: boolean;
  threeOfAKind: boolean;
  threeAces: boolean;
};

export const DEFAULT_OPTIONS: ThirtyOneOptions = {
  matchLength: 3,
  swimming: true,
  threeOfAKind: true,
  threeAces: true,
};

export const HAND_SIZE = 3;

export function createRules(options: ThirtyOneOptions): Rules<ThirtyOneOptions> {
  return {
    seatCounts: [4, 2, 3, 5, 6, 7, 8, 9],
    deck: createDeckRules(RANKS_32),
    dealSize: HAND_SIZE,
    seatCountOverrides: {},
    rankOrder: RANKS_32,
    cardValues: { ...PIP_VALUES, A: 11, JK: 10 },
    trump: 'none',
    direction: 'clockwise',
    winCondition: createLivesCondition(options.matchLength),
    options,
  };
}
