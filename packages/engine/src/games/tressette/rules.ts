import { RANKS_LATIN_40, createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type TressetteOptions = {
  /** The score that ends the match. */
  matchLength: number;
  declarations: boolean;
};

export const DEFAULT_OPTIONS: TressetteOptions = { matchLength: 21, declarations: false };

/** `Rules.cardValues` is in thirds of a point. */
export const THIRDS_PER_POINT = 3;
export const LAST_TRICK_POINTS = 1;

export function createRules(options: TressetteOptions): Rules<TressetteOptions> {
  return {
    seatCounts: [4, 2],
    deck: createDeckRules(RANKS_LATIN_40),
    dealSize: 10,
    seatCountOverrides: {},
    rankOrder: ['4', '5', '6', '7', 'J', 'N', 'K', 'A', '2', '3'],
    cardValues: { A: THIRDS_PER_POINT, '2': 1, '3': 1, K: 1, N: 1, J: 1 },
    trump: 'none',
    direction: 'counterClockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
