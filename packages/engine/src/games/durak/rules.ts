import type { Rank } from '../../cards/card';
import { RANKS_32, RANKS_52, createDeckRules } from '../../cards/deck';
import { createRoundCountCondition, type Rules } from '../../rules/rules';

export type DurakOptions = {
  /** The number of rounds. */
  matchLength: number;
  transfer: boolean;
  fullDeck: boolean;
};

export const DEFAULT_OPTIONS: DurakOptions = { matchLength: 3, transfer: false, fullDeck: false };

const RANKS_36: Rank[] = ['6', ...RANKS_32];

export function createRules(options: DurakOptions): Rules<DurakOptions> {
  const ranks = options.fullDeck ? RANKS_52 : RANKS_36;
  return {
    seatCounts: [2, 3, 4, 5, 6],
    deck: createDeckRules(ranks),
    dealSize: 6,
    seatCountOverrides: {},
    rankOrder: ranks,
    cardValues: {},
    trump: 'variable',
    direction: 'clockwise',
    winCondition: createRoundCountCondition(options.matchLength, 'lowest'),
    options,
  };
}
