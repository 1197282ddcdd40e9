import type { BotContext } from '../../bots/bot';
import type { HoldConstraint } from '../../bots/sampleRound';
import { searchMove } from '../../bots/searchMove';
import { listCandidateCards } from '../../bots/trickCandidates';
import { isMasterCard } from '../../bots/trickCounting';
import { chooseTrickCard, findCheapestCard, type TrickTactics } from '../../bots/trickTactics';
import { filterBySuit, getSuit, isJoker, type Card } from '../../cards/card';
import { excludeItems, findMaxBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { isPartner, isSameSide } from '../../mechanics/sideCards';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { findWinningPlay } from '../../mechanics/tricks';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue, getRankStrength } from '../../rules/rules';
import { canSignal, createSignalMove, listPlayableCards } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { findCurrentSignal, getRanking, type Signal, type TressetteView } from './state';

/** The three and the two: worth little, but they win the tricks that the aces fall in. */
const CONTROL_RANK_COUNT = 2;
const MIN_STRISCIO_CARD_COUNT = 2;

function isControlCard(view: TressetteView, card: Card): boolean {
  return getRankStrength(view.rules, card) >= view.rules.rankOrder.length - CONTROL_RANK_COUNT;
}

function createTactics(view: TressetteView): TrickTactics {
  return {
    ranking: getRanking(view),
    isAlly: (seatIndex) => isSameSide(view, seatIndex, view.seatIndex),
    getValue: (card) => getCardValue(view.rules, card),
    drawsTrumps: false,
  };
}

/** Cashes a winner, else returns the suit that the partner asked for, else opens a long suit. */
function chooseLead(view: TressetteView, tactics: TrickTactics): Card {
  const hand = getHand(view);
  const masters = hand.filter((card) => isMasterCard(view, card, tactics.ranking));
  if (masters.length > 0) return findMaxBy(masters, tactics.getValue);

  const requestedSuit = view.state.signals.find(
    ({ signal, seatIndex, suit }) =>
      signal === 'busso' && isPartner(view, seatIndex) && filterBySuit(hand, suit).length > 0,
  )?.suit;
  if (requestedSuit) return findCheapestCard(filterBySuit(hand, requestedSuit), tactics);
  const longSuitCard = findMaxBy(hand, (card) => filterBySuit(hand, getSuit(card)).length);
  const longSuitCards = filterBySuit(hand, getSuit(longSuitCard));
  return findCheapestCard(longSuitCards.length > 1 ? longSuitCards : hand, tactics);
}

function chooseCard(view: TressetteView): Card {
  const tactics = createTactics(view);
  const { ranking } = tactics;
  const winningPlay = findWinningPlay(view.state.trick, ranking);
  if (!winningPlay) return chooseLead(view, tactics);

  const cards = listPlayableCards(view);
  const currentSignal = findCurrentSignal(view.state);
  if (currentSignal?.signal === 'busso' && tactics.isAlly(currentSignal.seatIndex)) {
    const winners = cards.filter((card) => beatsCard(card, winningPlay.card, ranking));
    if (winners.length > 0) return findMaxBy(winners, ranking.getStrength);
  }
  // A control card is played only to take the trick from an opponent.
  const isAllyWinning = tactics.isAlly(winningPlay.seatIndex);
  const usefulCards = cards.filter(
    (card) =>
      !isControlCard(view, card) || (!isAllyWinning && beatsCard(card, winningPlay.card, ranking)),
  );
  return chooseTrickCard(view, usefulCards.length > 0 ? usefulCards : cards, tactics);
}

function chooseSignal(view: TressetteView, card: Card): Signal | undefined {
  if (!canSignal(view) || isJoker(card)) return undefined;
  const remainingCards = excludeItems(filterBySuit(getHand(view), getSuit(card)), [card]);
  if (remainingCards.length === 0) return 'volo';
  const keepsControl = remainingCards.some((other) => isControlCard(view, other));
  if (keepsControl && !isMasterCard(view, card, getRanking(view))) return 'busso';
  return remainingCards.length >= MIN_STRISCIO_CARD_COUNT ? 'striscio' : undefined;
}

function createSignalledMove(view: TressetteView, card: Card): Move {
  return createSignalMove(card, chooseSignal(view, card));
}

export function chooseEasyMove(view: TressetteView): Move {
  return createSignalledMove(view, chooseCard(view));
}

/** Drawn cards are public, so a void excludes the suit from the hidden cards with two seats too. */
function createHoldConstraint(view: TressetteView): HoldConstraint {
  const fitsVoids = createVoidConstraint(view, getRanking(view));
  const voloSignals = view.state.signals.filter(({ signal }) => signal === 'volo');
  return (seatIndex, card) =>
    fitsVoids(seatIndex, card) &&
    !voloSignals.some((volo) => volo.seatIndex === seatIndex && volo.suit === getSuit(card));
}

export function chooseHardMove(view: TressetteView, context: BotContext): Generator<Move, Move> {
  const tactics = createTactics(view);
  const cards = listCandidateCards(view, chooseCard(view), listPlayableCards(view), tactics);
  return searchMove(view, context, {
    candidates: cards.map((card) => createSignalledMove(view, card)),
    getPrompt,
    applyMove,
    choosePlayoutMove: (playoutView) => createPlayMove(chooseCard(playoutView)),
    canHold: createHoldConstraint(view),
  });
}
