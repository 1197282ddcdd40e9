// The card play of a sensible casual player. It reads only the viewer's hand and the public state.
import { isMasterCard } from '../../bots/trickCounting';
import { EXCUSE, filterBySuit, getSuit, type Card, type CardSuit } from '../../cards/card';
import { countWhere, findMaxBy, findMinBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { findWinningPlay, getLedSuit } from '../../mechanics/tricks';
import { getNextSeat } from '../../round/seats';
import { getHand } from '../../round/zones';
import { getCardValue, getRankStrength } from '../../rules/rules';
import { listPlayableCards } from './cardPlay';
import { LOW_CARD_VALUE } from './rules';
import {
  PETIT,
  getRanking,
  hasWonEveryTrick,
  holdsCalledCard,
  isAttacker,
  type TarotView,
} from './state';

/** How many ranks of strength one card point outweighs; more than there are ranks. */
const POINT_COST = 40;
/** The number of times that a suit can be led before some player is likely to be void. */
const SAFE_LEAD_COUNT = 2;
/** The least value of a card that the Excuse is spent to save. */
const MIN_SAVED_VALUE = 3.5;

export function isViewerAttacking(view: TarotView): boolean {
  return isAttacker(view, view.seatIndex) || holdsCalledCard(view);
}

/** Until the called card appears, a seat that might be the partner counts as a defender. */
export function isAlly(view: TarotView, seatIndex: number): boolean {
  return isAttacker(view, seatIndex) === isViewerAttacking(view);
}

function listOpponentsToPlay(view: TarotView): number[] {
  const seatIndexes: number[] = [];
  for (let offset = 1; offset < view.seatCount - view.state.trick.cards.length; offset += 1) {
    const seatIndex = getNextSeat(view, view.seatIndex, offset);
    if (!isAlly(view, seatIndex)) seatIndexes.push(seatIndex);
  }
  return seatIndexes;
}

/** Says whether one of `seatIndexes` has trumped `suit`, or may well be out of it by now. */
function isRuffLikely(view: TarotView, suit: CardSuit, seatIndexes: readonly number[]): boolean {
  const ranking = getRanking(view);
  const tricks = view.state.completedTricks.filter((trick) => getLedSuit(trick, ranking) === suit);
  return (
    tricks.length >= SAFE_LEAD_COUNT ||
    tricks.some((trick) =>
      trick.cards.some(
        (card, index) =>
          getSuit(card) === 'T' && seatIndexes.includes(trick.seatIndexes[index] ?? -1),
      ),
    )
  );
}

/** Says whether `card`, which is or would be winning, should survive the opponents yet to play. */
function isLikelyToHold(view: TarotView, card: Card, opponentIndexes: readonly number[]): boolean {
  if (opponentIndexes.length === 0) return true;
  const ranking = getRanking(view);
  const suit = getSuit(card);
  const ledSuit = getLedSuit(view.state.trick, ranking) ?? suit;
  const facesTrumps = ledSuit === 'T' || isRuffLikely(view, ledSuit, opponentIndexes);
  if (suit === 'T') return !facesTrumps || isMasterCard(view, card, ranking);
  return !facesTrumps && isMasterCard(view, card, ranking);
}

function findCheapestCard(view: TarotView, cards: readonly Card[]): Card {
  const { rules } = view;
  return findMinBy(
    cards,
    (card) => POINT_COST * getCardValue(rules, card) + getRankStrength(rules, card),
  );
}

/** Returns the card that banks most points. A high trump is never at risk, so it is kept. */
function findRichestCard(view: TarotView, cards: readonly Card[]): Card {
  const { rules } = view;
  return findMaxBy(cards, (card) => {
    const isKept = getSuit(card) === 'T' && card !== PETIT;
    return (isKept ? 0 : POINT_COST * getCardValue(rules, card)) - getRankStrength(rules, card);
  });
}

function chooseLead(view: TarotView, cards: readonly Card[]): Card {
  const { rules } = view;
  const ranking = getRanking(view);
  const opponentIndexes = listOpponentsToPlay(view);
  const trumps = filterBySuit(cards, 'T');
  const plainCards = cards.filter((card) => getSuit(card) !== 'T');
  const isAttacking = isViewerAttacking(view);

  if (
    trumps.length > 0 &&
    (plainCards.length === 0 || (isAttacking && trumps.length >= plainCards.length))
  ) {
    const topTrump = findMaxBy(trumps, ranking.getStrength);
    if (isMasterCard(view, topTrump, ranking)) return topTrump;
    if (plainCards.length === 0) return findCheapestCard(view, trumps);
  }
  const winner = plainCards.find(
    (card) =>
      isAttacking &&
      getCardValue(rules, card) >= MIN_SAVED_VALUE &&
      isLikelyToHold(view, card, opponentIndexes),
  );
  if (winner !== undefined) return winner;

  // A low card of the longest suit makes the other side spend trumps on empty tricks.
  const lowCards = plainCards.filter((card) => getCardValue(rules, card) <= LOW_CARD_VALUE);
  if (lowCards.length === 0) return findCheapestCard(view, plainCards);
  const suits = plainCards.map(getSuit);
  return findMaxBy(lowCards, (card) => {
    const suit = getSuit(card);
    return countWhere(suits, (other) => other === suit);
  });
}

/** Returns the card to play, and whether the viewer's side should then win the trick. */
function chooseFollow(
  view: TarotView,
  cards: readonly Card[],
  winningPlay: { seatIndex: number; card: Card },
): { card: Card; isWinning: boolean } {
  const ranking = getRanking(view);
  const opponentIndexes = listOpponentsToPlay(view);
  if (
    isAlly(view, winningPlay.seatIndex) &&
    isLikelyToHold(view, winningPlay.card, opponentIndexes)
  ) {
    return { card: findRichestCard(view, cards), isWinning: true };
  }
  const winners = cards.filter((card) => beatsCard(card, winningPlay.card, ranking));
  if (winners.length > 0) {
    const card = findRichestCard(view, winners);
    if (isLikelyToHold(view, card, opponentIndexes)) return { card, isWinning: true };
  }
  const card = findCheapestCard(view, cards);
  return { card, isWinning: card !== PETIT && getSuit(card) === 'T' && winners.includes(card) };
}

/** The Excuse would be lost on the last trick, unless it can complete a slam there. */
export function mustPlayExcuse(view: TarotView): boolean {
  return getHand(view).length <= 2 && !hasWonEveryTrick(view, view.seatIndex);
}

export function chooseCard(view: TarotView): Card {
  const playableCards = listPlayableCards(view);
  const holdsExcuse = playableCards.includes(EXCUSE);
  const cards = holdsExcuse ? playableCards.filter((card) => card !== EXCUSE) : playableCards;
  if (holdsExcuse && (cards.length === 0 || mustPlayExcuse(view))) return EXCUSE;

  const winningPlay = findWinningPlay(view.state.trick, getRanking(view));
  if (winningPlay === null) return chooseLead(view, cards);
  if (winningPlay.card === EXCUSE) return findCheapestCard(view, cards);
  const { card, isWinning } = chooseFollow(view, cards, winningPlay);
  const savesCard = holdsExcuse && !isWinning && getCardValue(view.rules, card) >= MIN_SAVED_VALUE;
  return savesCard ? EXCUSE : card;
}
