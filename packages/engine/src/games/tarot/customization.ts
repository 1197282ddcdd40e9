import { SUITED_RANKS, filterByRank } from '../../cards/card';
import { createError, type CustomRulesError } from '../../rules/custom/customRulesError';
import { getHandSize } from '../../rules/custom/deckMeasures';
import {
  TRICK_GAME_SETTINGS,
  allow,
  allowDealSizes,
  allowSeatRange,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import { getDeck, type Rules } from '../../rules/rules';
import { getTargetPoints } from './outcome';
import { CALLING_SEAT_COUNT, LOW_CARD_VALUE, type TarotOptions } from './rules';

const MIN_CHIEN_SIZE = 1;
const MAX_CHIEN_SIZE = 12;
const CHIEN_SIZE = 6;
const CALLING_CHIEN_SIZE = 3;
/** Leaves a legal écart to a taker who holds four kings and three oudlers. */
const MIN_DEAL_SIZE = 7;
/** The scores sum to zero, so the leading one grows slowly. */
const TYPICAL_ROUND_SCORE = 20;

/** Deals all of an edited deck but a chien of about the usual size. */
function fitDealSize(deckSize: number, seatCount: number): number {
  const chienSize = seatCount >= CALLING_SEAT_COUNT ? CALLING_CHIEN_SIZE : CHIEN_SIZE;
  return Math.max(MIN_DEAL_SIZE, Math.floor((deckSize - chienSize) / seatCount));
}

function listErrors(rules: Rules<TarotOptions>, seatCount: number): CustomRulesError[] {
  const deck = getDeck(rules, seatCount);
  const kittySize = deck.length - seatCount * getHandSize(rules, seatCount);
  if (kittySize > MAX_CHIEN_SIZE) {
    return [
      createError('dealSize', 'kittyTooLarge', { seatCount, kittySize, max: MAX_CHIEN_SIZE }),
    ];
  }
  const lacksKing = filterByRank(deck, 'K').length < rules.deck.suits.length;
  const callsKing = seatCount >= CALLING_SEAT_COUNT;
  return callsKing && lacksKing ? [createError('ranks', 'kingsRequired', { seatCount })] : [];
}

function getThresholds(rules: Rules<TarotOptions>, seatCount: number): Record<string, number> {
  const [noOudler = 0, oneOudler = 0, twoOudlers = 0, threeOudlers = 0] = [0, 1, 2, 3].map(
    (oudlerCount) => getTargetPoints(rules, seatCount, oudlerCount),
  );
  return { noOudler, oneOudler, twoOudlers, threeOudlers };
}

export const customization: Customization<TarotOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    ranks: allow({ values: SUITED_RANKS, minCount: 4 }),
    suits: allow({ minCount: 2 }),
    copyCount: refuse('uniqueCards'),
    jokerCount: refuse('excuseIsJoker'),
    cardValues: allow({
      min: LOW_CARD_VALUE,
      max: 20,
      step: LOW_CARD_VALUE,
      scopes: ['rank', 'face'],
    }),
    trump: refuse('ownTrumps'),
    dealSize: allowDealSizes(MIN_DEAL_SIZE, 25),
    seatCounts: allowSeatRange(3, 5),
    mostTricks: refuse('wonByContract'),
  },
  countExtraCards: () => MIN_CHIEN_SIZE,
  estimateRoundScore: () => TYPICAL_ROUND_SCORE,
  fitDealSize,
  listErrors,
  getThresholds,
};
