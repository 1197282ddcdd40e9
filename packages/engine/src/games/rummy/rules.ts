import { RANKS_52_ACE_LOW, createDeckRules } from '../../cards/deck';
import type { RunRanks } from '../../mechanics/melds';
import { PIP_VALUES } from '../../mechanics/pipValues';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type RummyOptions = {
  /** The score that ends the match. 1 ends it after a single round. */
  matchLength: number;
  /** Two decks, four jokers and larger hands. */
  jokers: boolean;
  /** The ace may also follow the king. */
  aceHigh: boolean;
  openingMinimum: number;
  /** The opening must include a run without a joker. */
  pureRun: boolean;
  /** The top discard may be taken only to be melded or laid off at once. */
  meldTakenCard: boolean;
  /** Going out takes a discard. */
  finalDiscard: boolean;
  /** Each seat scores its own hand, and the lowest score wins. */
  penaltyScoring: boolean;
};

export type RummyRules = Rules<RummyOptions>;

export const DEFAULT_OPTIONS: RummyOptions = {
  matchLength: 100,
  jokers: false,
  aceHigh: false,
  openingMinimum: 0,
  pureRun: false,
  meldTakenCard: false,
  finalDiscard: false,
  penaltyScoring: false,
};

const HIGH_ACE_VALUE = 11;
const JOKER_VALUE = 25;

type Deal = Pick<Rules, 'deck' | 'dealSize' | 'seatCountOverrides'>;

const SINGLE_DECK_DEAL: Deal = {
  deck: createDeckRules(RANKS_52_ACE_LOW),
  dealSize: 7,
  seatCountOverrides: { 2: { dealSize: 10 }, 5: { dealSize: 6 }, 6: { dealSize: 6 } },
};

const DOUBLE_DECK_DEAL: Deal = {
  deck: { ...createDeckRules(RANKS_52_ACE_LOW), copyCount: 2, jokerCount: 4 },
  dealSize: 13,
  seatCountOverrides: {},
};

export function createRules(options: RummyOptions): RummyRules {
  const winningScore = options.penaltyScoring ? 'lowest' : 'highest';
  return {
    seatCounts: [2, 3, 4, 5, 6],
    ...(options.jokers ? DOUBLE_DECK_DEAL : SINGLE_DECK_DEAL),
    rankOrder: RANKS_52_ACE_LOW,
    cardValues: { ...PIP_VALUES, JK: JOKER_VALUE, ...(options.aceHigh && { A: HIGH_ACE_VALUE }) },
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, winningScore),
    options,
  };
}

/** A custom order may put the ace elsewhere than at the bottom, where it then stays. */
export function hasTwoEndedAce(rules: RummyRules): boolean {
  return rules.options.aceHigh && rules.rankOrder[0] === 'A';
}

export function getRunRanks(rules: RummyRules): RunRanks {
  return hasTwoEndedAce(rules) ? [...rules.rankOrder, 'A'] : rules.rankOrder;
}

export function hasOpeningRule(rules: RummyRules): boolean {
  return rules.options.openingMinimum > 0 || rules.options.pureRun;
}
