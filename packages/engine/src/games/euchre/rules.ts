import type { Rank } from '../../cards/card';
import { createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type EuchreOptions = {
  /** The score that ends the match. */
  matchLength: number;
  stickTheDealer: boolean;
};

export const DEFAULT_OPTIONS: EuchreOptions = { matchLength: 10, stickTheDealer: true };

const RANKS_24: Rank[] = ['9', '10', 'J', 'Q', 'K', 'A'];

export function createRules(options: EuchreOptions): Rules<EuchreOptions> {
  return {
    seatCounts: [4],
    deck: createDeckRules(RANKS_24),
    dealSize: 5,
    seatCountOverrides: {},
    rankOrder: RANKS_24,
    cardValues: {},
    trump: 'variable',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
