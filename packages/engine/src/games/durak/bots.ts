import { yieldMove, type BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { getSuit, type Card } from '../../cards/card';
import { excludeItems, findMinBy, getItem, sortBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { sampleBoolean, type Random } from '../../random/random';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { STOCK_ZONE, getCards, getHand } from '../../round/zones';
import {
  TAKE_MOVE,
  createBeatMove,
  listLegalMoves,
  listThrowableCards,
  validateTransfer,
} from './legalMoves';
import { applyMove, getPrompt } from './round';
import { getPhase, getRanking, type DurakView } from './state';

/** While the stock lasts, Easy keeps its trumps and this many of the highest ranks. */
const KEPT_RANK_COUNT = 2;
/** How often Easy leads its second-lowest card, so that an endgame cannot repeat forever. */
const LEAD_VARIATION_RATE = 0.1;
/** With a larger stock, playouts are too long to tell the moves apart. */
const MAX_SEARCH_STOCK_SIZE = 10;

/** Orders cards by worth: the plain suits by rank, then the trumps. */
function getWorth(view: DurakView, card: Card): number {
  const ranking = getRanking(view);
  const trumpBonus = ranking.getSuit(card) === ranking.trump ? view.rules.rankOrder.length : 0;
  return ranking.getStrength(card) + trumpBonus;
}

function findCheapestCard(view: DurakView, cards: readonly Card[]): Card {
  return findMinBy(cards, (card) => getWorth(view, card));
}

function chooseLead(view: DurakView, random: Random): Move {
  const cards = sortBy(getHand(view), (card) => getWorth(view, card));
  const isEndgame = getCards(view, STOCK_ZONE).length === 0;
  const isVaried = isEndgame && cards.length > 1 && sampleBoolean(LEAD_VARIATION_RATE, random);
  return createPlayMove(getItem(cards, isVaried ? 1 : 0));
}

function chooseThrowIn(view: DurakView): Move {
  const cards = listThrowableCards(view);
  if (cards.length === 0) return PASS_MOVE;
  const card = findCheapestCard(view, cards);
  const rankCount = view.rules.rankOrder.length;
  const isEndgame = getCards(view, STOCK_ZONE).length === 0;
  const isSpare = getWorth(view, card) < rankCount - (isEndgame ? 0 : KEPT_RANK_COUNT);
  return isSpare || cards.length === getHand(view).length ? createPlayMove(card) : PASS_MOVE;
}

/** Returns the cheapest card that beats each unbeaten card in turn, or null if one has none. */
function planDefence(view: DurakView): Card[] | null {
  const ranking = getRanking(view);
  const plannedCards: Card[] = [];
  for (const attackCard of view.state.unbeatenCards) {
    const spareCards = excludeItems(getHand(view), plannedCards);
    const cards = spareCards.filter((card) => beatsCard(card, attackCard, ranking));
    if (cards.length === 0) return null;
    plannedCards.push(findCheapestCard(view, cards));
  }
  return plannedCards;
}

function chooseDefence(view: DurakView): Move {
  const plannedCards = planDefence(view);
  const transferCards = getHand(view).filter((card) => validateTransfer(view, card) === null);
  if (transferCards.length > 0) {
    const card = findCheapestCard(view, transferCards);
    if (plannedCards === null || getSuit(card) !== view.state.trump) return createPlayMove(card);
  }
  if (plannedCards === null) return TAKE_MOVE;
  return createBeatMove(getItem(plannedCards, 0), getItem(view.state.unbeatenCards, 0));
}

/** Attacks with its lowest cards, defends as cheaply as it can and saves its trumps. */
export function chooseEasyMove(view: DurakView, { random }: BotContext): Move {
  switch (getPhase(view)) {
    case 'lead':
      return chooseLead(view, random);
    case 'defend':
      return chooseDefence(view);
    case 'throwIn':
      return chooseThrowIn(view);
  }
}

/** Remembers every card that it has seen, and plays the round out once the stock is short. */
export function chooseHardMove(view: DurakView, context: BotContext): Generator<Move, Move> {
  const move = chooseEasyMove(view, context);
  if (getCards(view, STOCK_ZONE).length > MAX_SEARCH_STOCK_SIZE) return yieldMove(move);
  return searchMove(view, context, {
    candidates: listCandidates(move, listLegalMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
  });
}
