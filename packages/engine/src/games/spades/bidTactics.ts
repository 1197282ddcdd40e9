// How a bot judges its hand before the play.
import { estimateTricks, getCardPower } from '../../bots/trickBidTactics';
import { SUITS, filterBySuit, isJoker, type Card } from '../../cards/card';
import { sortBy } from '../../collections/arrays';
import { createTrickBidMove, getBid } from '../../mechanics/trickBidding';
import { getPartner } from '../../mechanics/sideCards';
import type { Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { LOOK_MOVE, NIL_MOVE, createExchangeMove, getMaxBid } from './legalMoves';
import { EXCHANGE_CARD_COUNT } from './rules';
import { getDeficit, getRanking, isNil, type SpadesView } from './state';

/** The strongest that the lowest, second and third card of a suit may be in a nil: 6, 9, queen. */
const NIL_STRENGTH_LIMITS = [4, 7, 10];
const MAX_NIL_TRUMP_COUNT = 3;
/** A bot bids blind nil only this far behind, and after a bid this strong from its partner. */
const DESPERATE_DEFICIT = 200;
const STRONG_PARTNER_BID = 4;
/** Rounds the estimate down a little, because a missed bid costs more than a bag. */
const BID_CAUTION = 0.45;

/** Returns the bid of a hand that is not played as a nil. */
export function estimateBid(view: SpadesView): number {
  const estimate = Math.round(estimateTricks(view, getRanking(view)) - BID_CAUTION);
  return Math.min(getMaxBid(view), Math.max(1, estimate));
}

function isNilHand(view: SpadesView): boolean {
  if (getHand(view).some(isJoker)) return false;
  const { trump, getStrength } = getRanking(view);
  return SUITS.every((suit) => {
    const cards = sortBy(filterBySuit(getHand(view), suit), getStrength);
    const areLow = cards.every(
      (card, index) => getStrength(card) <= (NIL_STRENGTH_LIMITS[index] ?? Infinity),
    );
    return areLow && (suit !== trump || cards.length <= MAX_NIL_TRUMP_COUNT);
  });
}

export function chooseBid(view: SpadesView): Move {
  const isPartnerNil = isNil(view, getPartner(view, view.seatIndex));
  return !isPartnerNil && isNilHand(view) ? NIL_MOVE : createTrickBidMove(estimateBid(view));
}

export function chooseBlindMove(view: SpadesView): Move {
  const isDesperate = getDeficit(view, view.seatIndex) >= DESPERATE_DEFICIT;
  const hasStrongPartner = getBid(view, getPartner(view, view.seatIndex)) >= STRONG_PARTNER_BID;
  return isDesperate && hasStrongPartner ? NIL_MOVE : LOOK_MOVE;
}

/** The blind bidder gives its strongest cards, and its partner returns its weakest. */
export function chooseExchange(view: SpadesView): Move {
  const ranking = getRanking(view);
  const sign = view.seatIndex === view.state.blindNilSeatIndex ? -1 : 1;
  const getKey = (card: Card): number => sign * getCardPower(view, card, ranking);
  return createExchangeMove(sortBy(getHand(view), getKey).slice(0, EXCHANGE_CARD_COUNT));
}
