import { TAROT_TRUMP_RANKS, type Rank } from '../../cards/card';
import { createDeckRules } from '../../cards/deck';
import { createRoundCountCondition, type Rules } from '../../rules/rules';

export type TarotOptions = {
  /** The number of deals that are played out. */
  matchLength: number;
  misere: boolean;
};

export const DEFAULT_OPTIONS: TarotOptions = { matchLength: 5, misere: false };

/** From the lowest bid to the highest. */
export const CONTRACTS = ['petite', 'garde', 'gardeSans', 'gardeContre'] as const;
export type Contract = (typeof CONTRACTS)[number];

/** From the fewest trumps to the most. */
export const POIGNEES = ['simplePoignee', 'doublePoignee', 'triplePoignee'] as const;
export type Poignee = (typeof POIGNEES)[number];

export type Misere = 'trumpMisere' | 'courtMisere';

/** From the highest to the lowest, which is the order in which they may be called. */
export const COURT_RANKS: readonly Rank[] = ['K', 'Q', 'N', 'J'];

/** The seat count from which the taker calls a partner. */
export const CALLING_SEAT_COUNT = 5;

/** The value of a card that is neither a court card nor an oudler. */
export const LOW_CARD_VALUE = 0.5;

// prettier-ignore
const RANK_ORDER: Rank[] = [
  'A', '2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'N', 'Q', 'K', ...TAROT_TRUMP_RANKS, 'EX',
];

export function createRules(options: TarotOptions): Rules<TarotOptions> {
  return {
    seatCounts: [4, 3, 5],
    deck: createDeckRules(RANK_ORDER),
    // The cards that remain after the deal are the chien.
    dealSize: 18,
    seatCountOverrides: { 3: { dealSize: 24 }, 5: { dealSize: 15 } },
    rankOrder: RANK_ORDER,
    cardValues: {
      ...Object.fromEntries(RANK_ORDER.map((rank) => [rank, LOW_CARD_VALUE])),
      J: 1.5,
      N: 2.5,
      Q: 3.5,
      K: 4.5,
      T1: 4.5,
      T21: 4.5,
      EX: 4.5,
    },
    trump: 'variable',
    direction: 'counterClockwise',
    winCondition: createRoundCountCondition(options.matchLength, 'highest'),
    options,
  };
}
