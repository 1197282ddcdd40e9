import { yieldMove, type BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { filterByRank, getRank, type Card } from '../../cards/card';
import { countWhere, findMinBy, getItem, sortBy, sumBy } from '../../collections/arrays';
import { listRankSets } from '../../mechanics/rankSets';
import { PASS_MOVE, type Move } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand, getSeatHand } from '../../round/zones';
import { findWinningSet } from './cardCounting';
import { getExchangeCardCount, listTributeCards } from './exchange';
import { createGiveMove, createSetMove, listLegalMoves, listPlayableSets } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { getStrength, isTopRank, type PresidentView } from './state';

/** The cost, in ranks, of splitting a set. */
const SPLIT_COST = 4;
/** With more cards than this, Hard keeps its low sets whole. */
const ENDGAME_HAND_SIZE = 4;
const HIGH_RANK_COUNT = 3;
const HIGH_SET_LEAD_COST = 2;
/** With more cards than this in all hands, playouts are too long to tell the moves apart. */
const MAX_SEARCH_CARD_COUNT = 32;

/** Decides whether to keep `cards`, which are one rank, instead of playing `setSize` of them. */
type KeepPolicy = (view: PresidentView, cards: readonly Card[], setSize: number) => boolean;

/** Lists the hand from the card least worth keeping: low cards, single ones first. */
function rankReturnCards(view: PresidentView): Card[] {
  const hand = getHand(view);
  return sortBy(hand, (card) => {
    const isInSet = filterByRank(hand, getRank(card)).length > 1;
    return getStrength(view, card) + (isInSet ? SPLIT_COST : 0);
  });
}

/** Returns the top-rank cards if the viewer must play them now so as not to finish on them. */
function findUrgentSet(view: PresidentView, playableSets: readonly Card[][]): Card[] | undefined {
  if (!view.rules.options.noFinishingOnTwo) return undefined;
  if (listRankSets(getHand(view)).length !== 2) return undefined;
  return playableSets.find((cards) => isTopRank(view, getItem(cards, 0)));
}

function chooseLead(view: PresidentView, sets: readonly Card[][]): Move {
  const lowestSet = findMinBy(sets, (cards) => getStrength(view, getItem(cards, 0)));
  return createSetMove(findUrgentSet(view, sets) ?? lowestSet);
}

function findCheapestSet(view: PresidentView, sets: readonly Card[][], setSize: number): Card[] {
  return findMinBy(
    sets,
    (cards) => getStrength(view, getItem(cards, 0)) + (cards.length > setSize ? SPLIT_COST : 0),
  );
}

function chooseMove(view: PresidentView, shouldKeep: KeepPolicy): Move {
  const { phase, lastPlay } = view.state;
  if (phase === 'tribute') return createGiveMove(listTributeCards(view));
  if (phase === 'return') {
    const count = getExchangeCardCount(view, view.seatIndex);
    return createGiveMove(rankReturnCards(view).slice(0, count));
  }
  const sets = listPlayableSets(view);
  if (lastPlay === null) return chooseLead(view, sets);
  const setSize = lastPlay.cards.length;
  const spareSets = sets.filter((cards) => !shouldKeep(view, cards, setSize));
  if (spareSets.length === 0) return PASS_MOVE;
  const cards = findUrgentSet(view, spareSets) ?? findCheapestSet(view, spareSets, setSize);
  return createSetMove(cards.slice(0, setSize));
}

const keepNothing: KeepPolicy = () => false;

/**
 * High cards win the lead, which is the only way to shed the lowest ones. This keeps them while
 * the hand has more low ranks than high cards, and does not split a low set.
 */
const keepValuableCards: KeepPolicy = (view, cards, setSize) => {
  const hand = getHand(view);
  const minHighStrength = view.rules.rankOrder.length - HIGH_RANK_COUNT;
  const isHigh = (card: Card): boolean => getStrength(view, card) >= minHighStrength;
  if (!isHigh(getItem(cards, 0))) return cards.length > setSize && hand.length > ENDGAME_HAND_SIZE;
  const lowRankCount = listRankSets(hand.filter((card) => !isHigh(card))).length;
  // A set of high cards wins one lead, where its cards played singly would win several.
  const spareLeadCount = countWhere(hand, isHigh) - (setSize - 1) * HIGH_SET_LEAD_COST;
  return lowRankCount > Math.max(1, spareLeadCount);
};

/** Leads its lowest rank, and answers as cheaply as it can whenever it can. */
export function chooseEasyMove(view: PresidentView): Move {
  return chooseMove(view, keepNothing);
}

function listSearchMoves(view: PresidentView): Move[] {
  const isLeading = view.state.lastPlay === null;
  return isLeading ? listPlayableSets(view).map(createSetMove) : listLegalMoves(view);
}

/** Counts cards, saves its best ones while the hands are large, and searches once they are small. */
export function chooseHardMove(view: PresidentView, context: BotContext): Generator<Move, Move> {
  if (view.state.phase !== 'play') return yieldMove(chooseEasyMove(view));
  const winningSet = findWinningSet(view);
  const move = winningSet ? createSetMove(winningSet) : chooseMove(view, keepValuableCards);
  const cardCount = sumBy(listSeats(view), (seatIndex) => getSeatHand(view, seatIndex).length);
  if (winningSet || cardCount > MAX_SEARCH_CARD_COUNT) return yieldMove(move);
  return searchMove(view, context, {
    candidates: listCandidates(move, listSearchMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
  });
}
