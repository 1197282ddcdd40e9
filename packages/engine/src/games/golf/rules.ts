import { RANKS_52_ACE_LOW, createDeckRules, type DeckRules } from '../../cards/deck';
import { PIP_VALUES } from '../../mechanics/pipValues';
import { createRoundCountCondition, type Rules } from '../../rules/rules';

export type GolfOptions = {
  /** The number of holes. */
  matchLength: number;
  fourCards: boolean;
  jokers: boolean;
};

export const DEFAULT_OPTIONS: GolfOptions = { matchLength: 9, fourCards: false, jokers: false };

const SEAT_COUNTS = [4, 2, 3, 5, 6, 7, 8, 9, 10];
const SEATS_PER_DECK = 4;
const JOKERS_PER_DECK = 2;
const BONUS_CARD_VALUE = -2;

function getDeckSize(options: GolfOptions, seatCount: number): Partial<DeckRules> {
  const copyCount = Math.ceil(seatCount / SEATS_PER_DECK);
  return { copyCount, jokerCount: options.jokers ? copyCount * JOKERS_PER_DECK : 0 };
}

export function createRules(options: GolfOptions): Rules<GolfOptions> {
  const hasBonusTwos = !options.jokers && !options.fourCards;
  const overrides = SEAT_COUNTS.filter((seatCount) => seatCount > SEATS_PER_DECK).map(
    (seatCount) => [seatCount, { deck: getDeckSize(options, seatCount) }] as const,
  );
  return {
    seatCounts: SEAT_COUNTS,
    deck: { ...createDeckRules(RANKS_52_ACE_LOW), ...getDeckSize(options, SEATS_PER_DECK) },
    dealSize: options.fourCards ? 4 : 6,
    seatCountOverrides: Object.fromEntries(overrides),
    rankOrder: RANKS_52_ACE_LOW,
    cardValues: {
      ...PIP_VALUES,
      ...(hasBonusTwos && { 2: BONUS_CARD_VALUE }),
      K: 0,
      JK: BONUS_CARD_VALUE,
    },
    trump: 'none',
    direction: 'clockwise',
    winCondition: createRoundCountCondition(options.matchLength, 'lowest'),
    options,
  };
}
