import { getRank, isJoker, type Card } from '../../cards/card';
import { createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';
import { CARD_SETS, EFFECTS, type CardSet, type CardSetId, type Effect } from './cardSets';

export type CrazyEightsOptions = {
  /** The score that ends the match. 1 ends it after a single round. */
  matchLength: number;
  cardSet: CardSetId;
  drawRule: 'drawOne' | 'playDrawn' | 'untilPlayable';
  drawTwo: boolean;
  skip: boolean;
  reverse: boolean;
  playAgain: boolean;
};

type CrazyEightsRules = Rules<CrazyEightsOptions>;

export const DEFAULT_OPTIONS: CrazyEightsOptions = {
  matchLength: 100,
  cardSet: 'american',
  drawRule: 'drawOne',
  drawTwo: false,
  skip: false,
  reverse: false,
  playAgain: false,
};

const JOKER_VALUE = 50;
const SEAT_COUNTS = [4, 2, 3, 5, 6, 7, 8];

export function createRules(options: CrazyEightsOptions): CrazyEightsRules {
  const cardSet = CARD_SETS[options.cardSet];
  const seatCountOverrides: Rules['seatCountOverrides'] = {
    2: { dealSize: cardSet.twoSeatDealSize },
  };
  for (const seatCount of SEAT_COUNTS.filter((count) => count >= cardSet.twoDeckSeatCount)) {
    seatCountOverrides[seatCount] = { deck: { copyCount: 2 } };
  }
  return {
    seatCounts: SEAT_COUNTS,
    deck: createDeckRules(cardSet.ranks),
    dealSize: cardSet.dealSize,
    seatCountOverrides,
    rankOrder: cardSet.ranks,
    cardValues: { ...cardSet.cardValues, JK: JOKER_VALUE },
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'lowest'),
    options,
  };
}

export function getCardSet(rules: CrazyEightsRules): CardSet {
  return CARD_SETS[rules.options.cardSet];
}

export function isWild(rules: CrazyEightsRules, card: Card): boolean {
  return getRank(card) === getCardSet(rules).wildRank || isJoker(card);
}

/** Returns the effect of `card` under the house rules in force. */
export function getEffect(rules: CrazyEightsRules, card: Card): Effect | null {
  const { effectRanks } = getCardSet(rules);
  const rank = getRank(card);
  return EFFECTS.find((effect) => rules.options[effect] && effectRanks[effect] === rank) ?? null;
}
