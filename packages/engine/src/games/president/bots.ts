import type { BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { filterByRank, getRank, type Card } from '../../cards/card';
import { findMinBy, getItem, listCombinations, sortBy } from '../../collections/arrays';
import { listRankSets } from '../../mechanics/rankSets';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getExchangeCardCount, listTributeCards } from './exchange';
import { createGiveMove, createSetMove, listLegalMoves, listPlayableSets } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { getStrength, isTopRank, type PresidentView } from './state';

/** The cost, in ranks, of splitting a set. */
const SPLIT_COST = 4;
/** With more cards than this, Easy saves the top rank and keeps its sets whole. */
const ENDGAME_HAND_SIZE = 7;
const RETURN_CANDIDATE_CARD_COUNT = 4;
/** The playout budget is for this many seats. A larger table has longer playouts, and fewer. */
const BUDGET_SEAT_COUNT = 4;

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

function chooseAnswer(view: PresidentView, sets: readonly Card[][], setSize: number): Move {
  if (sets.length === 0) return PASS_MOVE;
  const cheapestSet = findMinBy(
    sets,
    (cards) => getStrength(view, getItem(cards, 0)) + (cards.length > setSize ? SPLIT_COST : 0),
  );
  const cards = findUrgentSet(view, sets) ?? cheapestSet;
  const isCostly = cards.length > setSize || isTopRank(view, getItem(cards, 0));
  if (isCostly && getHand(view).length > ENDGAME_HAND_SIZE) return PASS_MOVE;
  return createSetMove(cards.slice(0, setSize));
}

/** Leads its lowest rank, answers as cheaply as it can and saves its twos for the end. */
export function chooseEasyMove(view: PresidentView): Move {
  const { phase, lastPlay } = view.state;
  if (phase === 'tribute') return createGiveMove(listTributeCards(view));
  if (phase === 'return') {
    const count = getExchangeCardCount(view, view.seatIndex);
    return createGiveMove(rankReturnCards(view).slice(0, count));
  }
  const sets = listPlayableSets(view);
  return lastPlay ? chooseAnswer(view, sets, lastPlay.cards.length) : chooseLead(view, sets);
}

function listSearchMoves(view: PresidentView): Move[] {
  const { phase, lastPlay } = view.state;
  if (phase === 'return') {
    const cards = rankReturnCards(view).slice(0, RETURN_CANDIDATE_CARD_COUNT);
    return listCombinations(cards, getExchangeCardCount(view, view.seatIndex)).map(createGiveMove);
  }
  const isLeading = phase === 'play' && lastPlay === null;
  return isLeading ? listPlayableSets(view).map(createSetMove) : listLegalMoves(view);
}

export function chooseHardMove(view: PresidentView, context: BotContext): Generator<Move, Move> {
  const playoutBudget =
    context.playoutBudget * Math.min(1, BUDGET_SEAT_COUNT / view.seatCount) ** 2;
  return searchMove(
    view,
    { ...context, playoutBudget },
    {
      candidates: listCandidates(chooseEasyMove(view), listSearchMoves(view)),
      getPrompt,
      applyMove,
      choosePlayoutMove: chooseEasyMove,
    },
  );
}
