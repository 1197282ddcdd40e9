import { RANKS_LATIN_40, createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type ScopaOptions = {
  /** The score that ends the match. */
  matchLength: number;
  /** The size of a hand. Nine and ten deal out the deck at once, as in Scopone. */
  deal: 'three' | 'nine' | 'ten';
  napola: boolean;
  aceTakesAll: boolean;
  /** Escoba: the card played and the cards captured total 15. */
  fifteen: boolean;
};

export const DEFAULT_OPTIONS: ScopaOptions = {
  matchLength: 11,
  deal: 'three',
  napola: false,
  aceTakesAll: false,
  fifteen: false,
};

export const ESCOBA_TOTAL = 15;

const DEALS = {
  three: { seatCounts: [2, 3, 4], dealSize: 3, layoutSize: 4 },
  nine: { seatCounts: [4], dealSize: 9, layoutSize: 4 },
  ten: { seatCounts: [4], dealSize: 10, layoutSize: 0 },
};

/** Returns the number of cards dealt face up to the table. */
export function getLayoutSize(options: ScopaOptions): number {
  return DEALS[options.deal].layoutSize;
}

export function createRules(options: ScopaOptions): Rules<ScopaOptions> {
  const { seatCounts, dealSize } = DEALS[options.deal];
  return {
    seatCounts,
    deck: createDeckRules(RANKS_LATIN_40),
    dealSize,
    seatCountOverrides: {},
    rankOrder: RANKS_LATIN_40,
    // The values by which cards capture.
    cardValues: { A: 1, '2': 2, '3': 3, '4': 4, '5': 5, '6': 6, '7': 7, J: 8, N: 9, K: 10 },
    trump: 'none',
    direction: 'counterClockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
