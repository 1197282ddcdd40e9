import type { Rank } from '../../cards/card';
import { RANKS_52, createDeckRules } from '../../cards/deck';
import { createRoundCountCondition, type Rules } from '../../rules/rules';

export type PresidentOptions = {
  /** The number of rounds. */
  matchLength: number;
  revolution: boolean;
  equalRankSkips: boolean;
  fourOfAKindClears: boolean;
  noFinishingOnTwo: boolean;
};

export const DEFAULT_OPTIONS: PresidentOptions = {
  matchLength: 5,
  revolution: false,
  equalRankSkips: false,
  fourOfAKindClears: false,
  noFinishingOnTwo: false,
};

const RANKS_TWO_HIGH: Rank[] = [...RANKS_52.slice(1), '2'];
const TWO_DECKS = { deck: { copyCount: 2 } };

export function createRules(options: PresidentOptions): Rules<PresidentOptions> {
  return {
    seatCounts: [4, 3, 5, 6, 7, 8, 9, 10],
    deck: createDeckRules(RANKS_52),
    dealSize: 'all',
    seatCountOverrides: { 8: TWO_DECKS, 9: TWO_DECKS, 10: TWO_DECKS },
    rankOrder: RANKS_TWO_HIGH,
    cardValues: {},
    trump: 'none',
    direction: 'clockwise',
    winCondition: createRoundCountCondition(options.matchLength, 'highest'),
    options,
  };
}
