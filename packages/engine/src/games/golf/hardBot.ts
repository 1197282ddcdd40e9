// Compares moves by the expected margin over the other grids at the end of the hole.
import { yieldMove, type BotContext } from '../../bots/bot';
import { HIDDEN_CARD, type Card } from '../../cards/card';
import { createRange, findMinBy, getItem, getLastItem, sumBy } from '../../collections/arrays';
import type { Move } from '../../round/move';
import { getNextSeat, listSeatsFrom } from '../../round/seats';
import { DISCARD_ZONE, getCards } from '../../round/zones';
import { chooseEasyMove } from './easyBot';
import { getColumnPartner, replaceSlot } from './grid';
import { DISCARD_MOVE, DRAW_MOVE, KNOCK_MOVE, TAKE_MOVE, createSlotMove } from './legalMoves';
import { createOutlook, type Outlook } from './outlook';
import { DRAWN_ZONE, canKnock, countHiddenCards, countLaps, getGrid, type GolfView } from './state';

interface Option {
  move: Move;
  /** The expected score less the other seats' average; lower is better. */
  cost: number;
}

/** The share of a grid's possible saving that each face-down card of the leader leaves time for. */
const SAVING_SHARE_PER_CARD = 0.35;
const MAX_SAVING_SHARE = 0.85;
/** The share while nobody has knocked in the four-card game. */
const FOUR_CARD_SAVING_SHARE = 0.8;
/** Grows with each lap, so that a table of Hard bots ends the hole. */
const ENDING_BONUS_PER_LAP = 0.1;
/** The bot knocks with a low enough score, once a further turn is expected to save little. */
const KNOCK_SCORE = 6;
const KNOCK_SCORE_PER_LAP = 0.5;
const MIN_TURN_SAVING = 2;
/** What the stock saves on average, which a discard must exceed to help the next seat. */
const STOCK_SAVING = 2.5;

function listOtherGrids(view: GolfView): (readonly Card[])[] {
  return listSeatsFrom(view, view.seatIndex)
    .slice(1)
    .map((seatIndex) => getGrid(view, seatIndex));
}

function getSavingShare(view: GolfView, ownGrid: readonly Card[]): number {
  if (view.rules.options.fourCards) return canKnock(view) ? FOUR_CARD_SAVING_SHARE : 0;
  const hiddenCount = Math.min(...[ownGrid, ...listOtherGrids(view)].map(countHiddenCards));
  return Math.min(MAX_SAVING_SHARE, hiddenCount * SAVING_SHARE_PER_CARD);
}

/** Returns what the next seat gains from `card` on the discards, beyond a draw from the stock. */
function estimateGift(view: GolfView, outlook: Outlook, card: Card): number {
  if (card === HIDDEN_CARD) return 0;
  const grid = getGrid(view, getNextSeat(view, view.seatIndex));
  const scores = grid.map((_card, index) => outlook.estimateScore(replaceSlot(grid, index, card)));
  return Math.max(0, outlook.estimateScore(grid) - Math.min(...scores) - STOCK_SAVING);
}

function estimateCost(
  view: GolfView,
  outlook: Outlook,
  grid: readonly Card[],
  discard: Card,
): number {
  const otherGrids = listOtherGrids(view);
  const share = getSavingShare(view, grid);
  const estimateFinalScore = (cards: readonly Card[]): number =>
    outlook.estimateScore(cards) - share * outlook.estimateSaving(cards);
  const margin =
    estimateFinalScore(grid) - sumBy(otherGrids, estimateFinalScore) / otherGrids.length;
  const endsHole = !view.rules.options.fourCards && countHiddenCards(grid) === 0;
  if (endsHole) return margin - countLaps(view) * ENDING_BONUS_PER_LAP;
  return margin + estimateGift(view, outlook, discard) / otherGrids.length;
}

function findBestUse(view: GolfView, outlook: Outlook, card: Card, canDiscard: boolean): Option {
  const grid = getGrid(view, view.seatIndex);
  const options = createRange(grid.length).map((slotIndex) => ({
    move: createSlotMove(slotIndex),
    cost: estimateCost(view, outlook, replaceSlot(grid, slotIndex, card), getItem(grid, slotIndex)),
  }));
  if (canDiscard)
    options.unshift({ move: DISCARD_MOVE, cost: estimateCost(view, outlook, grid, card) });
  return findMinBy(options, (option) => option.cost);
}

function* searchDraw(view: GolfView, outlook: Outlook): Generator<Move, Move> {
  const discard = getLastItem(getCards(view, DISCARD_ZONE));
  let stockCost = 0;
  for (const { card, probability } of outlook.draws) {
    stockCost += probability * findBestUse(view, outlook, card, true).cost;
    yield DRAW_MOVE;
  }
  const options = [
    { move: DRAW_MOVE, cost: stockCost },
    { move: TAKE_MOVE, cost: findBestUse(view, outlook, discard, false).cost },
  ];
  const grid = getGrid(view, view.seatIndex);
  const maxKnockScore = KNOCK_SCORE + countLaps(view) * KNOCK_SCORE_PER_LAP;
  if (canKnock(view) && outlook.estimateScore(grid) <= maxKnockScore) {
    const cost = estimateCost(view, outlook, grid, discard) - MIN_TURN_SAVING;
    options.push({ move: KNOCK_MOVE, cost });
  }
  return findMinBy(options, (option) => option.cost).move;
}

/** Opens two different columns, which gives two ranks to pair. */
function chooseOpening(view: GolfView, context: BotContext): Move {
  const grid = getGrid(view, view.seatIndex);
  const slotIndex = grid.findIndex(
    (card, index) => card === HIDDEN_CARD && getColumnPartner(grid, index) === HIDDEN_CARD,
  );
  return slotIndex === -1 ? chooseEasyMove(view, context) : createSlotMove(slotIndex);
}

export function chooseHardMove(view: GolfView, context: BotContext): Generator<Move, Move> {
  const { phase, sourcePile } = view.state;
  if (phase === 'opening') return yieldMove(chooseOpening(view, context));
  const outlook = createOutlook(view);
  if (phase === 'draw') return searchDraw(view, outlook);
  const card = getItem(getCards(view, DRAWN_ZONE), 0);
  return yieldMove(findBestUse(view, outlook, card, sourcePile === 'stock').move);
}
