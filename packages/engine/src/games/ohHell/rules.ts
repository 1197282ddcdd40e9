import { RANKS_52, createDeck, createDeckRules } from '../../cards/deck';
import { createRange } from '../../collections/arrays';
import { getDealSize, getDeck, type Rules } from '../../rules/rules';

type HandSequence = 'down' | 'downUp' | 'up' | 'upDown';
/** What a seat scores when it misses its bid: its tricks, nothing, or a loss for each trick off. */
type MissedBidScoring = 'tricks' | 'nothing' | 'penalty';

export type OhHellOptions = {
  /** The size of the largest hand, where the deck allows it. */
  matchLength: number;
  dealerBidRestricted: boolean;
  handSequence: HandSequence;
  exactBidBonus: number;
  pointsPerTrick: number;
  missedBidScoring: MissedBidScoring;
};

export const DEFAULT_OPTIONS: OhHellOptions = {
  matchLength: 10,
  dealerBidRestricted: true,
  handSequence: 'down',
  exactBidBonus: 10,
  pointsPerTrick: 1,
  missedBidScoring: 'tricks',
};

export const UPCARD_COUNT = 1;
const SEAT_COUNTS = [4, 3, 5, 6, 7];

function getMaxHandSize(deckSize: number, seatCount: number): number {
  return Math.floor((deckSize - UPCARD_COUNT) / seatCount);
}

/** Returns the size of the largest hand, which shrinks where the deck cannot fill it. */
export function fitDealSize(deckSize: number, seatCount: number, options: OhHellOptions): number {
  return Math.min(options.matchLength, Math.max(1, getMaxHandSize(deckSize, seatCount)));
}

function limitHandSizes(rules: Rules<OhHellOptions>): Rules<OhHellOptions> {
  const deckSize = createDeck(rules.deck).length;
  const overrides = rules.seatCounts.flatMap((seatCount) => {
    const dealSize = fitDealSize(deckSize, seatCount, rules.options);
    return dealSize < rules.options.matchLength ? [[seatCount, { dealSize }] as const] : [];
  });
  return { ...rules, seatCountOverrides: Object.fromEntries(overrides) };
}

export function createRules(options: OhHellOptions): Rules<OhHellOptions> {
  return limitHandSizes({
    seatCounts: SEAT_COUNTS,
    deck: createDeckRules(RANKS_52),
    dealSize: options.matchLength,
    seatCountOverrides: {},
    rankOrder: RANKS_52,
    cardValues: {},
    trump: 'variable',
    direction: 'clockwise',
    // The number of rounds depends on the seat count, so the last round ends the match itself.
    winCondition: { targetScore: null, roundCount: null, winningScore: 'highest', initialScore: 0 },
    options,
  });
}

/** Lists the hand size of each round of the match. */
export function listHandSizes(rules: Rules<OhHellOptions>, seatCount: number): number[] {
  const dealSize = getDealSize(rules, seatCount);
  const largestSize =
    dealSize === 'all' ? getMaxHandSize(getDeck(rules, seatCount).length, seatCount) : dealSize;
  const ascending = createRange(largestSize).map((index) => index + 1);
  const descending = [...ascending].reverse();
  switch (rules.options.handSequence) {
    case 'down':
      return descending;
    case 'downUp':
      return [...descending, ...ascending.slice(1)];
    case 'up':
      return ascending;
    case 'upDown':
      return [...ascending, ...descending.slice(1)];
  }
}
