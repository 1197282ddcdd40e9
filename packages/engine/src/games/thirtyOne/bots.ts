import type { BotContext } from '../../bots/bot';
import { evaluateShowdown } from '../../bots/livesTactics';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { findMaxBy, sortBy } from '../../collections/arrays';
import { PASS_MOVE, type Move } from '../../round/move';
import { getCards, getHand } from '../../round/zones';
import { rateHand } from './handValue';
import { KNOCK_MOVE, SWAP_ALL_MOVE, createSwapMove } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { TABLE_ZONE, type ThirtyOneView } from './state';

interface Swap {
  move: Move;
  value: number;
}

/** The dealer keeps a hand worth this, which takes two cards of one suit. */
const MIN_KEPT_VALUE = 15;
/** Easy knocks with this on the first lap, and with one point less on each later one. */
const KNOCK_VALUE = 28;
const MAX_SEARCHED_SWAP_COUNT = 3;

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

export function chooseEasyMove(view: ThirtyOneView): Move {
  const { isDealerChoosing, knockerIndex, turnCount, activeSeatIndexes } = view.state;
  const value = rateHand(view.rules, getHand(view));
  if (isDealerChoosing) return value >= MIN_KEPT_VALUE ? PASS_MOVE : SWAP_ALL_MOVE;
  const swaps = listImprovingSwaps(view);
  if (swaps.length > 0) return findMaxBy(swaps, (swap) => swap.value).move;
  const lapCount = Math.floor(turnCount / activeSeatIndexes.length);
  return knockerIndex === null && value >= KNOCK_VALUE - lapCount ? KNOCK_MOVE : PASS_MOVE;
}

function listSearchedMoves(view: ThirtyOneView): Move[] {
  const { isDealerChoosing, knockerIndex } = view.state;
  if (isDealerChoosing) return [PASS_MOVE, SWAP_ALL_MOVE];
  const swapMoves = sortBy(listImprovingSwaps(view), (swap) => -swap.value)
    .slice(0, MAX_SEARCHED_SWAP_COUNT)
    .map((swap) => swap.move);
  return [...swapMoves, PASS_MOVE, ...(knockerIndex === null ? [KNOCK_MOVE] : [])];
}

/** The view holds the cards that the others took from the table, so the search plays on them. */
export function chooseHardMove(view: ThirtyOneView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listSearchedMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    evaluate: (round) => evaluateShowdown(round, view.seatIndex),
  });
}
