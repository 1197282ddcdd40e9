// How a bot judges its hand before the play.
import { getRank, isJoker, memoizeByCard, type Card, type Suit } from '../../cards/card';
import { excludeItems, findMaxBy, findMinBy, getItem, sumBy } from '../../collections/arrays';
import type { CardRanking } from '../../mechanics/cardRanking';
import { getPartner } from '../../mechanics/sideCards';
import {
  createSuitBid,
  getUpcard,
  isSecondRound,
  listBiddableSuits,
} from '../../mechanics/upcardBidding';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { memoizeByRules } from '../../rules/memoizeByRules';
import { getDeck } from '../../rules/rules';
import { createAloneBid, isDealerStuck } from './legalMoves';
import { createEuchreRanking, isLeftBower, isRightBower } from './ranking';
import type { EuchreView } from './state';

/** The least `estimateTricks` for each kind of bid. */
export interface BidLimits {
  call: number;
  alone: number;
}

// The tricks that a card can be expected to win.
const RIGHT_BOWER_TRICKS = 1;
const LEFT_BOWER_TRICKS = 0.85;
const TRUMP_ACE_TRICKS = 0.7;
const LOW_TRUMP_TRICKS = 0.55;
const PLAIN_ACE_TRICKS = 0.5;
/** How much of the upcard's worth counts for or against a bidder who is not the dealer. */
const UPCARD_WEIGHT = 0.5;
/** Keeps a hand that is exactly on a limit from falling below it by rounding. */
const TOLERANCE = 1e-9;
/** Easy counts on its partner for about one trick more. */
export const EASY_LIMITS: BidLimits = { call: 2 - TOLERANCE, alone: 3.3 - TOLERANCE };
/** These score best against Easy in simulated deals. */
export const HARD_LIMITS: BidLimits = { call: 1.82, alone: 2.72 };
/** What the cards of an average hand sum to in the standard game, which the limits assume. */
const STANDARD_HAND_TRICKS = (6.25 * 5) / 24;

function estimateCardTricks(card: Card, trump: Suit, ranking: CardRanking): number {
  const isAce = getRank(card) === 'A';
  if (ranking.getSuit(card) !== trump) return isAce ? PLAIN_ACE_TRICKS : 0;
  if (isJoker(card) || isRightBower(card, trump)) return RIGHT_BOWER_TRICKS;
  if (isLeftBower(card, trump)) return LEFT_BOWER_TRICKS;
  return isAce ? TRUMP_ACE_TRICKS : LOW_TRUMP_TRICKS;
}

/** Keeps trumps and aces, and empties a suit where it can, so as to trump it later. */
export function chooseDiscard(hand: readonly Card[], ranking: CardRanking): Card {
  const plainCards = hand.filter((card) => ranking.getSuit(card) !== ranking.trump);
  const losers = plainCards.filter((card) => getRank(card) !== 'A');
  const singletons = losers.filter((card) =>
    hand.every((other) => other === card || ranking.getSuit(other) !== ranking.getSuit(card)),
  );
  const candidates = [singletons, losers, plainCards].find((cards) => cards.length > 0) ?? hand;
  return findMinBy(candidates, ranking.getStrength);
}

/** Values each card against the deck's average, so that the limits suit any deck and deal size. */
const getTrickLookup = memoizeByRules((rules, trump: Suit) => {
  const ranking = createEuchreRanking(rules, trump);
  const deck = getDeck(rules, getItem(rules.seatCounts, 0));
  const deckTricks = sumBy(deck, (card) => estimateCardTricks(card, trump, ranking));
  const scale = deckTricks === 0 ? 0 : (STANDARD_HAND_TRICKS * deck.length) / deckTricks;
  return memoizeByCard((card) => scale * estimateCardTricks(card, trump, ranking));
});

/** Estimates how many of five tricks the viewer would take itself. */
export function estimateTricks(view: EuchreView, trump: Suit): number {
  const ranking = createEuchreRanking(view.rules, trump);
  const hand = getHand(view);
  const getTricks = getTrickLookup(view.rules, trump);
  const sumTricks = (cards: readonly Card[]): number => sumBy(cards, getTricks) / hand.length;
  if (isSecondRound(view)) return sumTricks(hand);
  const upcard = getUpcard(view);
  if (view.seatIndex === view.dealerIndex) {
    return sumTricks([...excludeItems(hand, [chooseDiscard(hand, ranking)]), upcard]);
  }
  const isPartnerDealing = getPartner(view, view.seatIndex) === view.dealerIndex;
  return (
    sumTricks(hand) + (isPartnerDealing ? UPCARD_WEIGHT : -UPCARD_WEIGHT) * sumTricks([upcard])
  );
}

export function chooseBid(view: EuchreView, limits: BidLimits): Move {
  const suit = findMaxBy(listBiddableSuits(view), (candidate) => estimateTricks(view, candidate));
  const trickEstimate = estimateTricks(view, suit);
  if (trickEstimate >= limits.alone) return createAloneBid(suit);
  return trickEstimate >= limits.call || isDealerStuck(view) ? createSuitBid(suit) : PASS_MOVE;
}
