import type { BotContext } from '../../bots/bot';
import { evaluateShowdown } from '../../bots/livesTactics';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { getSuit } from '../../cards/card';
import { excludeItems, findMaxBy, sortBy } from '../../collections/arrays';
import { PASS_MOVE, type Move } from '../../round/move';
import { getCards, getHand, getSeatHand } from '../../round/zones';
import { THIRTY_ONE, getTopValue, rateHand, sumSuit } from './handValue';
import { KNOCK_MOVE, SWAP_ALL_MOVE, createSwapMove } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { TABLE_ZONE, type ThirtyOneRound, type ThirtyOneView } from './state';

interface Swap {
  move: Move;
  value: number;
}

/** The dealer keeps a hand worth this, which takes two cards of one suit. */
const MIN_KEPT_VALUE = 15;
/** A bot knocks with this on the first lap, and with one point less on each later one. */
const KNOCK_VALUE = 28;
const MAX_SEARCHED_SWAP_COUNT = 3;
/** What a point of lead is worth, in lives. */
const LEAD_WEIGHT = 0.04;
/** In lives. A smaller gain over the greedy move is mostly sampling noise. */
const MIN_ADVANTAGE = 0.05;

/** Lists only the swaps that raise the hand's value, so that bots cannot trade in a circle. */
function listImprovingSwaps(view: ThirtyOneView): Swap[] {
  const { rules } = view;
  const hand = getHand(view);
  const tableCards = getCards(view, TABLE_ZONE);
  const swaps: Swap[] = [{ move: SWAP_ALL_MOVE, value: rateHand(rules, tableCards) }];
  for (const card of hand) {
    const keptCards = hand.filter((otherCard) => otherCard !== card);
    for (const tableCard of tableCards) {
      const value = rateHand(rules, [...keptCards, tableCard]);
      swaps.push({ move: createSwapMove([card], tableCard), value });
    }
  }
  const currentValue = rateHand(rules, hand);
  return swaps.filter((swap) => swap.value > currentValue);
}

function chooseAmongSwaps(view: ThirtyOneView, listSwaps: (view: ThirtyOneView) => Swap[]): Move {
  const { isDealerChoosing, knockerIndex, turnCount, activeSeatIndexes } = view.state;
  // The thresholds are on the scale of the standard deck.
  const value = (rateHand(view.rules, getHand(view)) * THIRTY_ONE) / getTopValue(view.rules);
  if (isDealerChoosing) return value >= MIN_KEPT_VALUE ? PASS_MOVE : SWAP_ALL_MOVE;
  const swaps = listSwaps(view);
  if (swaps.length > 0) return findMaxBy(swaps, (swap) => swap.value).move;
  const lapCount = Math.floor(turnCount / activeSeatIndexes.length);
  return knockerIndex === null && value >= KNOCK_VALUE - lapCount ? KNOCK_MOVE : PASS_MOVE;
}

function listBestSuitSwaps(view: ThirtyOneView): Swap[] {
  const hand = getHand(view);
  const bestSuit = findMaxBy(hand.map(getSuit), (suit) => sumSuit(view.rules, hand, suit));
  return listImprovingSwaps(view).filter(({ move }) =>
    (move.targetCards ?? []).every((card) => getSuit(card) === bestSuit),
  );
}

/** Collects its best suit, or takes a better table whole. It does not look for another suit. */
export function chooseEasyMove(view: ThirtyOneView): Move {
  return chooseAmongSwaps(view, listBestSuitSwaps);
}

function chooseGreedyMove(view: ThirtyOneView): Move {
  return chooseAmongSwaps(view, listImprovingSwaps);
}

function listSearchedMoves(view: ThirtyOneView): Move[] {
  const { isDealerChoosing, knockerIndex } = view.state;
  if (isDealerChoosing) return [PASS_MOVE, SWAP_ALL_MOVE];
  const swapMoves = sortBy(listImprovingSwaps(view), (swap) => -swap.value)
    .slice(0, MAX_SEARCHED_SWAP_COUNT)
    .map((swap) => swap.move);
  return [...swapMoves, PASS_MOVE, ...(knockerIndex === null ? [KNOCK_MOVE] : [])];
}

/** The lead over the worst other hand tells candidates apart in fewer playouts than lives do. */
function evaluatePlayout(round: ThirtyOneRound, seatIndex: number): number {
  const rateSeat = (index: number): number => rateHand(round.rules, getSeatHand(round, index));
  const otherValues = excludeItems(round.state.activeSeatIndexes, [seatIndex]).map(rateSeat);
  const lead = rateSeat(seatIndex) - Math.min(...otherValues);
  return evaluateShowdown(round, seatIndex) + LEAD_WEIGHT * lead;
}

/** The view holds the cards that the others took from the table, so the search plays on them. */
export function chooseHardMove(view: ThirtyOneView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseGreedyMove(view), listSearchedMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseGreedyMove,
    minAdvantage: MIN_ADVANTAGE,
    evaluate: (round) => evaluatePlayout(round, view.seatIndex),
  });
}
