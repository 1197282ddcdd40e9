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

/**
 * Applies the timers of a pause since the latest move. Unless the match is paused, the timers
 * restart if they precede `resumedAt`, the end of an outage.
 */
export function adjustTimers(
  storedProgress: MatchProgress,
  { savedClock, pausedAt }: Table,
  resumedAt: number,
): MatchProgress {
  const progress =
    savedClock?.seq === storedProgress.match.seq
      ? { ...storedProgress, clock: savedClock.clock, savedAt: savedClock.savedAt }
      : storedProgress;
  if (pausedAt || progress.savedAt >= resumedAt) return progress;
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
  if (table.pausedAt) return null;
  const pacing = { turnTimeoutMs: getTurnTimeoutMs(table), paceScale };
  return planAutomaticMove(match, clock, table.seats.map(getSeatControl), pacing);
}

export function getTurnTimer(
  table: Table,
  { match, clock }: MatchProgress,
  now: number,
): TurnTimer | null {
  const timer = getTimer(match, clock, getTurnTimeoutMs(table));
  if (!timer) return null;
  const remainingMs = Math.max(0, timer.expiresAt - (table.pausedAt?.getTime() ?? now));
  return { remainingMs, durationMs: timer.durationMs };
}
