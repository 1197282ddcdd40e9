// How the bots of Belote and Coinche play a card and read the other hands.
import { getRank, getSuit, memoizeByCard, type Card } from '../cards/card';
import { countWhere, findMinBy, getItem, sumBy } from '../collections/arrays';
import {
  formsBelote,
  getContractRanking,
  isBeloteCard,
  listBeloteRestrictions,
  listPlayableCards,
  type BelotePlayView,
} from '../mechanics/belotePlay';
import type { BeloteRanking } from '../mechanics/beloteRanking';
import { getContract } from '../mechanics/contract';
import { findRejection } from '../mechanics/restrictions';
import { isSameSide, isTeamRound } from '../mechanics/sideCards';
import { getLedSuit, type Trick } from '../mechanics/tricks';
import { createPlayMove, type Move } from '../round/move';
import { listSeats } from '../round/seats';
import { getHand } from '../round/zones';
import { getDeck } from '../rules/rules';
import type { HoldConstraint } from './sampleRound';
import { listCandidateCards } from './trickCandidates';
import { isMasterCard } from './trickCounting';
import { chooseTrickCard, type TrickTactics } from './trickTactics';

/** Counts the trumps that are neither played nor in the viewer's hand. */
function countOutstandingTrumps(view: BelotePlayView, ranking: BeloteRanking): number {
  const countTrumps = (cards: readonly Card[]): number =>
    countWhere(cards, (card) => ranking.getSuit(card) === ranking.trump);
  const playedCount = sumBy(view.state.completedTricks, (trick) => countTrumps(trick.cards));
  return (
    countTrumps(getDeck(view.rules, view.seatCount)) - playedCount - countTrumps(getHand(view))
  );
}

/** Returns the trump to lead, while the takers still have trumps to draw. */
function chooseTrumpLead(view: BelotePlayView, ranking: BeloteRanking): Card | null {
  const isTakerSide = isSameSide(view, view.seatIndex, getContract(view).takerIndex);
  if (ranking.trump === null || !isTakerSide) return null;
  const trumps = getHand(view).filter((card) => ranking.getSuit(card) === ranking.trump);
  if (trumps.length === 0) return null;
  const trumpTricks = view.state.completedTricks.filter(
    (trick) => getLedSuit(trick, ranking) === ranking.trump,
  );
  const areOpponentsVoid = trumpTricks.some((trick) =>
    trick.cards.every(
      (card, index) =>
        ranking.getSuit(card) !== ranking.trump ||
        isSameSide(view, getItem(trick.seatIndexes, index), view.seatIndex),
    ),
  );
  if (areOpponentsVoid) return null;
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
  if (ledSuit === null) return cards;
  const isDiscard = (card: Card): boolean =>
    ranking.getSuit(card) !== ledSuit && ranking.getSuit(card) !== ranking.trump;
  const otherCards = cards.filter((card) => !isDiscard(card) || getRank(card) !== 'A');
  return otherCards.some(isDiscard) ? otherCards : cards;
}

function createTactics(view: BelotePlayView, ranking: BeloteRanking): TrickTactics {
  return {
    ranking,
    isAlly: (seatIndex) => isSameSide(view, seatIndex, view.seatIndex),
    getValue: ranking.getValue,
    drawsTrumps: false,
  };
}

/** The takers draw trumps; then every seat cashes winners, feeds its partner and throws low. */
export function chooseBeloteCard(view: BelotePlayView): Card {
  const cards = listPlayableCards(view);
  if (cards.length === 1) return getItem(cards, 0);
  const ranking = getContractRanking(view);
  const trumpLead = view.state.trick.cards.length === 0 ? chooseTrumpLead(view, ranking) : null;
  if (trumpLead !== null) return trumpLead;

  const spareCards = excludeDiscardedAces(view, cards, ranking);
  return chooseTrickCard(view, spareCards, createTactics(view, ranking));
}

/** Lists the plays that Hard compares. */
export function listBeloteCandidates(view: BelotePlayView): Move[] {
  const tactics = createTactics(view, getContractRanking(view));
  const cards = listCandidateCards(view, chooseBeloteCard(view), listPlayableCards(view), tactics);
  return cards.map(createPlayMove);
}

/** Returns a test for the cards that the seat at `playIndex` cannot hold, given its play to `trick`. */
function createExclusion(
  view: BelotePlayView,
  trick: Trick,
  playIndex: number,
): (card: Card) => boolean {
  const playedCard = getItem(trick.cards, playIndex);
  const earlierPlays = {
    seatIndexes: trick.seatIndexes.slice(0, playIndex),
    cards: trick.cards.slice(0, playIndex),
  };
  const seatIndex = getItem(trick.seatIndexes, playIndex);
  const restrictions = listBeloteRestrictions(view, earlierPlays, seatIndex);
  const ranking = getContractRanking(view);
  const hasCalled = view.state.belotes.some((belote) => belote.suit === getSuit(playedCard));
  return (card) =>
    findRejection([playedCard, card], playedCard, restrictions) !== null ||
    (!hasCalled && formsBelote(playedCard, [card], ranking));
}

/** A seat holds no card that would have made an earlier play illegal, and a belote stays whole. */
export function createBeloteConstraint(view: BelotePlayView): HoldConstraint {
  const { completedTricks, trick: currentTrick, belotes } = view.state;
  const ranking = getContractRanking(view);
  const holdTests = listSeats(view).map((seatIndex) => {
    const exclusions = [...completedTricks, currentTrick]
      .filter((trick) => trick.seatIndexes.includes(seatIndex))
      .map((trick) => createExclusion(view, trick, trick.seatIndexes.indexOf(seatIndex)));
    return memoizeByCard((card) => {
      const belote = belotes.find(({ suit }) => suit === getSuit(card));
      if (belote && isBeloteCard(card, ranking)) return belote.seatIndex === seatIndex;
      return !exclusions.some((isExcluded) => isExcluded(card));
    });
  });
  return (seatIndex, card) => getItem(holdTests, seatIndex)(card);
}
