// Scoring for games in which the cards left in hand count once a seat has gone out.
import { LONG_HOLD_DURATION_MS, emitHold } from '../round/events';
import type { Message } from '../round/message';
import type { Round, ScoreItem } from '../round/round';
import { listSeats } from '../round/seats';
import { revealCards } from '../round/transferCards';
import { getHandZone, getSeatHand } from '../round/zones';
import { sumCardValues } from '../rules/rules';
import { sortByRank } from '../table/describeHand';
import { createSideItem } from './scoreItems';

/** Makes every hand public, and holds the table on `caption` before the score appears. */
export function revealHands(round: Round, caption: Message): void {
  if (round.isPlayout) return;
  emitHold(round, { durationMs: LONG_HOLD_DURATION_MS, caption });
  for (const seatIndex of listSeats(round)) {
    revealCards(round, getHandZone(seatIndex), getSeatHand(round, seatIndex));
  }
}

export function getHandValue(round: Round, seatIndex: number): number {
  return sumCardValues(round.rules, getSeatHand(round, seatIndex));
}

/** Creates the score line that shows the hand of `seatIndex` and adds its value to `scorerIndex`. */
export function createHandItem(round: Round, seatIndex: number, scorerIndex: number): ScoreItem {
  const cards = sortByRank(getSeatHand(round, seatIndex), round.rules);
  const label = { code: 'handItem', seatIndex, cards };
  return createSideItem(label, round.seatCount, scorerIndex, getHandValue(round, seatIndex));
}
