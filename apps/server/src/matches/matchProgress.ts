// Adapts a table and its stored match to the engine's scheduler.
import {
  getTimer,
  planAutomaticMove,
  startClock,
  type AutomaticMove,
  type Match,
  type MatchClock,
  type SeatControl,
} from '@card-table/engine';
import type { Seat, TurnTimer } from '@card-table/protocol';
import type { Table } from '../tables/table';

/** A dealt match as of its latest committed move. */
export interface MatchProgress {
  matchId: string;
  match: Match;
  clock: MatchClock;
  savedAt: number;
}

/** Restarts the timers of a match whose latest move precedes the end of an outage. */
export function resumeProgress(progress: MatchProgress, resumedAt: number): MatchProgress {
  if (progress.savedAt >= resumedAt) return progress;
  return { ...progress, clock: startClock(progress.match, resumedAt), savedAt: resumedAt };
}

function getSeatControl(seat: Seat): SeatControl {
  return seat.botLevel ?? (seat.isConnected ? 'connected' : 'disconnected');
}

function getTurnTimeoutMs({ turnTimeoutSeconds }: Table): number | null {
  return turnTimeoutSeconds === null ? null : turnTimeoutSeconds * 1000;
}

export function planNextMove(
  table: Table,
  { match, clock }: MatchProgress,
  paceScale: number,
): AutomaticMove | null {
  const pacing = { turnTimeoutMs: getTurnTimeoutMs(table), paceScale };
  return planAutomaticMove(match, clock, table.seats.map(getSeatControl), pacing);
}

export function getTurnTimer(
  table: Table,
  { match, clock }: MatchProgress,
  now: number,
): TurnTimer | null {
  const timer = getTimer(match, clock, getTurnTimeoutMs(table));
  return timer && { remainingMs: Math.max(0, timer.expiresAt - now), durationMs: timer.durationMs };
}
