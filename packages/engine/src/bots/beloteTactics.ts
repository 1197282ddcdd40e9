// How the bots of Belote and Coinche rate a hand, play a card and read the other hands.
import { filterBySuit, getRank, getSuit, type Card, type Rank } from '../cards/card';
import { countWhere, findMinBy, getItem, sumBy } from '../collections/arrays';
import {
  formsBelote,
  getContractRanking,
  isBeloteCard,
  listBeloteRestrictions,
  listPlayableCards,
  type BelotePlayView,
} from '../mechanics/belotePlay';
import { getBeloteRanking, type BeloteRanking, type BeloteTrump } from '../mechanics/beloteRanking';
import { getContract } from '../mechanics/contract';
import { findRejection } from '../mechanics/restrictions';
import { isSameSide, isTeamRound } from '../mechanics/sideCards';
import { getLedSuit, type Trick } from '../mechanics/tricks';
import { listSeats } from '../round/seats';
import { getHand } from '../round/zones';
import { getDeck, type Rules } from '../rules/rules';
import type { HoldConstraint } from './sampleRound';
import { chooseTrickCard, isMasterCard } from './trickTactics';

// A rating estimates the card points that a card is worth to its side, captures included.
const TRUMP_RATINGS: Partial<Record<Rank, number>> = { J: 31, 9: 20, A: 12 };
const LOW_TRUMP_RATING = 9;
const BELOTE_CARD_RATING = 5;
const PLAIN_SUIT_RATINGS = { topCard: 11, secondCard: 6 };
/** In no-trump and all-trump, where nothing can ruff the top cards. */
const UNRUFFED_SUIT_RATINGS = { topCard: 19, secondCard: 12 };

function rateCard(card: Card, hand: readonly Card[], ranking: BeloteRanking): number {
  const suit = getSuit(card);
  const rank = getRank(card);
  if (suit === ranking.trump) return TRUMP_RATINGS[rank] ?? LOW_TRUMP_RATING;
  const ratings = ranking.trump === null ? UNRUFFED_SUIT_RATINGS : PLAIN_SUIT_RATINGS;
  const [topRank, secondRank] = ranking.hasTrumpOrder(suit) ? ['J', '9'] : ['A', '10'];
  if (rank === topRank) return ratings.topCard;
  const isBehindTopCard = rank === secondRank && hand.includes(topRank + suit);
  return isBehindTopCard ? ratings.secondCard : 0;
}

/** Three trumps to the jack and a side ace, the classic minimum for a bid, rate 60. */
export function rateBeloteHand(rules: Rules, hand: readonly Card[], trump: BeloteTrump): number {
  const ranking = getBeloteRanking(rules, trump);
  const beloteCardCount = countWhere(hand, (card) => formsBelote(card, hand, ranking));
  return (
    sumBy(hand, (card) => rateCard(card, hand, ranking)) + beloteCardCount * BELOTE_CARD_RATING
  );
}

/** Counts the trumps that are neither played nor in the viewer's hand. */
function countOutstandingTrumps(view: BelotePlayView, ranking: BeloteRanking): number {
  const countTrumps = (cards: readonly Card[]): number =>
    countWhere(cards, (card) => getSuit(card) === ranking.trump);
  const playedCount = sumBy(view.state.completedTricks, (trick) => countTrumps(trick.cards));
  return (
    countTrumps(getDeck(view.rules, view.seatCount)) - playedCount - countTrumps(getHand(view))
  );
}

/** Returns the trump to lead, while the takers still have trumps to draw. */
function chooseTrumpLead(view: BelotePlayView, ranking: BeloteRanking): Card | null {
  const isTakerSide = isSameSide(view, view.seatIndex, getContract(view).takerIndex);
  if (ranking.trump === null || !isTakerSide) return null;
  const trumps = filterBySuit(getHand(view), ranking.trump);
  const trumpTricks = view.state.completedTricks.filter(
    (trick) => getLedSuit(trick, ranking) === ranking.trump,
  );
  const areOpponentsVoid = trumpTricks.some((trick) =>
    trick.cards.every(
      (card, index) =>
        getSuit(card) !== ranking.trump ||
        isSameSide(view, getItem(trick.seatIndexes, index), view.seatIndex),
    ),
  );
  if (trumps.length === 0 || areOpponentsVoid) return null;
  if (countOutstandingTrumps(view, ranking) === 0) return null;
  const masterTrump = trumps.find((card) => isMasterCard(view, card, ranking));
  if (masterTrump !== undefined) return masterTrump;
  return isTeamRound(view) && trumpTricks.length === 0
    ? findMinBy(trumps, ranking.getStrength)
    : null;
}

/** Sets aside the plain aces that would be discarded, if another plain card can be. */
function excludeDiscardedAces(
  view: BelotePlayView,
  cards: readonly Card[],
  ranking: BeloteRanking,
): readonly Card[] {
  const ledSuit = getLedSuit(view.state.trick, ranking);
  const isDiscard = (card: Card): boolean =>
    ledSuit !== null && getSuit(card) !== ledSuit && getSuit(card) !== ranking.trump;
  const otherCards = cards.filter((card) => !isDiscard(card) || getRank(card) !== 'A');
  return otherCards.some(isDiscard) ? otherCards : cards;
}

/** The takers draw trumps; then every seat cashes winners, feeds its partner and throws low. */
export function chooseBeloteCard(view: BelotePlayView): Card {
  const cards = listPlayableCards(view);
  if (cards.length === 1) return getItem(cards, 0);
  const ranking = getContractRanking(view);
  const trumpLead = view.state.trick.cards.length === 0 ? chooseTrumpLead(view, ranking) : null;
  if (trumpLead !== null) return trumpLead;

  return chooseTrickCard(view, excludeDiscardedAces(view, cards, ranking), {
    ranking,
    isAlly: (seatIndex) => isSameSide(view, seatIndex, view.seatIndex),
    getValue: ranking.getValue,
    drawsTrumps: false,
  });
}

/** Lists the cards that the seat at `playIndex` cannot hold, given how it played to `trick`. */
function listExcludedCards(view: BelotePlayView, trick: Trick, playIndex: number): Card[] {
  const playedCard = getItem(trick.cards, playIndex);
  const earlierPlays = {
    seatIndexes: trick.seatIndexes.slice(0, playIndex),
    cards: trick.cards.slice(0, playIndex),
  };
  const seatIndex = getItem(trick.seatIndexes, playIndex);
  const restrictions = listBeloteRestrictions(view, earlierPlays, seatIndex);
  const ranking = getContractRanking(view);
  const hasCalled = view.state.belotes.some((belote) => belote.suit === getSuit(playedCard));
  return getDeck(view.rules, view.seatCount).filter(
    (card) =>
      findRejection([playedCard, card], playedCard, restrictions) !== null ||
      (!hasCalled && formsBelote(playedCard, [card], ranking)),
  );
}

/** A seat holds no card that would have made an earlier play illegal, and a belote stays whole. */
export function createBeloteConstraint(view: BelotePlayView): HoldConstraint {
  const { completedTricks, trick: currentTrick, belotes } = view.state;
  const ranking = getContractRanking(view);
  const excludedCards = listSeats(view).map(() => new Set<Card>());
  for (const trick of [...completedTricks, currentTrick]) {
    trick.seatIndexes.forEach((seatIndex, playIndex) => {
      const seatCards = getItem(excludedCards, seatIndex);
      for (const card of listExcludedCards(view, trick, playIndex)) seatCards.add(card);
    });
  }
  return (seatIndex, card) => {
    const belote = belotes.find(({ suit }) => suit === getSuit(card));
    if (belote && isBeloteCard(card, ranking)) return belote.seatIndex === seatIndex;
    return !getItem(excludedCards, seatIndex).has(card);
  };
}
