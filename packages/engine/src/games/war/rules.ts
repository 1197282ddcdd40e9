import { RANKS_32, RANKS_52, createDeckRules } from '../../cards/deck';
import { createRoundCountCondition, type Rules } from '../../rules/rules';

export type WarOptions = {
  /** The battle limit. A war counts as part of the battle that started it. */
  matchLength: number;
  threeFaceDown: boolean;
  shortDeck: boolean;
};

export const DEFAULT_OPTIONS: WarOptions = {
  matchLength: 50,
  threeFaceDown: false,
  shortDeck: false,
};

export function createRules(options: WarOptions): Rules<WarOptions> {
  return {
    seatCounts: [2],
    deck: createDeckRules(options.shortDeck ? RANKS_32 : RANKS_52),
    dealSize: 'all',
    seatCountOverrides: {},
    rankOrder: RANKS_52,
    cardValues: {},
    trump: 'none',
    direction: 'clockwise',
    winCondition: createRoundCountCondition(1, 'highest'),
    options,
  };
}
