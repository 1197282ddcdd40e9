import type { BotContext } from '../../bots/bot';
import type { Card } from '../../cards/card';
import { createRange, findMaxBy, getItem, getLastItem } from '../../collections/arrays';
import { pickRandomItem } from '../../random/random';
import type { Move } from '../../round/move';
import { DISCARD_ZONE, getCards } from '../../round/zones';
import { replaceSlot, scoreGrid } from './grid';
import {
  DISCARD_MOVE,
  DRAW_MOVE,
  KNOCK_MOVE,
  TAKE_MOVE,
  createSlotMove,
  listLegalMoves,
} from './legalMoves';
import { DRAWN_ZONE, canKnock, countLaps, getGrid, type GolfView } from './state';

/** What a casual player takes a face-down card to be worth. */
const HIDDEN_CARD_VALUE = 6;
/** Added on each lap, so that the bot grows less choosy and the hole ends. */
const HIDDEN_VALUE_PER_LAP = 0.2;
/** The points that the discard must save for the bot to prefer it to the stock. */
const MIN_TAKE_GAIN = 3;
/** The bot knocks at this score, and at one more on each lap. */
const KNOCK_SCORE = 6;

function estimateScore(view: GolfView, grid: readonly Card[]): number {
  return scoreGrid(view.rules, grid, HIDDEN_CARD_VALUE + countLaps(view) * HIDDEN_VALUE_PER_LAP);
}

function findBestSlot(view: GolfView, card: Card): { slotIndex: number; gain: number } {
  const grid = getGrid(view, view.seatIndex);
  const score = estimateScore(view, grid);
  const slots = createRange(grid.length).map((slotIndex) => ({
    slotIndex,
    gain: score - estimateScore(view, replaceSlot(grid, slotIndex, card)),
  }));
  return findMaxBy(slots, (slot) => slot.gain);
}

function chooseDraw(view: GolfView): Move {
  const card = getLastItem(getCards(view, DISCARD_ZONE));
  if (findBestSlot(view, card).gain >= MIN_TAKE_GAIN) return TAKE_MOVE;
  const score = scoreGrid(view.rules, getGrid(view, view.seatIndex), HIDDEN_CARD_VALUE);
  return canKnock(view) && score <= KNOCK_SCORE + countLaps(view) ? KNOCK_MOVE : DRAW_MOVE;
}

/** Takes whatever lowers its score most right now, without a look at the other grids. */
export function chooseEasyMove(view: GolfView, context: BotContext): Move {
  const { phase, sourcePile } = view.state;
  if (phase === 'opening') return pickRandomItem(listLegalMoves(view), context.random);
  if (phase === 'draw') return chooseDraw(view);
  const { slotIndex, gain } = findBestSlot(view, getItem(getCards(view, DRAWN_ZONE), 0));
  return gain > 0 || sourcePile === 'discard' ? createSlotMove(slotIndex) : DISCARD_MOVE;
}
