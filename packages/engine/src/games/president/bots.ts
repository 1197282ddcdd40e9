import { yieldMove, type BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { filterByRank, getRank, type Card } from '../../cards/card';
import { findMinBy, getItem, sortBy, sumBy } from '../../collections/arrays';
import { listRankSets } from '../../mechanics/rankSets';
import { PASS_MOVE, type Move } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand, getSeatHand } from '../../round/zones';
import { getExchangeCardCount, listTributeCards } from './exchange';
import { createGiveMove, createSetMove, listLegalMoves, listPlayableSets } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { getStrength, isTopRank, type PresidentView } from './state';

/** The cost, in ranks, of splitting a set. */
const SPLIT_COST = 4;
/** With more cards than this, Hard saves the top rank and keeps its sets whole. */
const ENDGAME_HAND_SIZE = 7;
/** With more cards than this in all hands, playouts are too long to tell the moves apart. */
const MAX_SEARCH_CARD_COUNT = 36;

/** Decides whether to pass instead of answering with `setSize` of `cards`, which are one rank. */
type PassPolicy = (view: PresidentView, cards: readonly Card[], setSize: number) => boolean;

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

function chooseMove(view: PresidentView, shouldPass: PassPolicy): Move {
  const { phase, lastPlay } = view.state;
  if (phase === 'tribute') return createGiveMove(listTributeCards(view));
  if (phase === 'return') {
    const count = getExchangeCardCount(view, view.seatIndex);
    return createGiveMove(rankReturnCards(view).slice(0, count));
  }
  const sets = listPlayableSets(view);
  if (lastPlay === null) return chooseLead(view, sets);
  if (sets.length === 0) return PASS_MOVE;
  const setSize = lastPlay.cards.length;
  const cards = findUrgentSet(view, sets) ?? findCheapestSet(view, sets, setSize);
  return shouldPass(view, cards, setSize) ? PASS_MOVE : createSetMove(cards.slice(0, setSize));
}

const neverPass: PassPolicy = () => false;

/** Early in the round, a set is worth keeping whole and the top rank is worth saving. */
const passCostlyAnswer: PassPolicy = (view, cards, setSize) => {
  const isCostly = cards.length > setSize || isTopRank(view, getItem(cards, 0));
  return isCostly && getHand(view).length > ENDGAME_HAND_SIZE;
};

/** Leads its lowest rank, and answers as cheaply as it can whenever it can. */
export function chooseEasyMove(view: PresidentView): Move {
  return chooseMove(view, neverPass);
}

function chooseConservativeMove(view: PresidentView): Move {
  return chooseMove(view, passCostlyAnswer);
}

function listSearchMoves(view: PresidentView): Move[] {
  const isLeading = view.state.lastPlay === null;
  return isLeading ? listPlayableSets(view).map(createSetMove) : listLegalMoves(view);
}

/** Saves its best cards while the hands are large, and searches once playouts are short. */
export function chooseHardMove(view: PresidentView, context: BotContext): Generator<Move, Move> {
  const move = chooseConservativeMove(view);
  const cardCount = sumBy(listSeats(view), (seatIndex) => getSeatHand(view, seatIndex).length);
  if (view.state.phase !== 'play' || cardCount > MAX_SEARCH_CARD_COUNT) return yieldMove(move);
  return searchMove(view, context, {
    candidates: listCandidates(move, listSearchMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseConservativeMove,
  });
}
