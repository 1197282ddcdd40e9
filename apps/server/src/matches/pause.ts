// A pause saves the match's timers on the table, so that it adds nothing to the move log.
import type { MatchClock } from '@card-table/engine';
import { requireStatus, type Table } from '../tables/table';
import type { TableTransaction } from '../tables/TableStore';
import type { MatchProgress } from './matchProgress';

function delayClock(clock: MatchClock, delayMs: number): MatchClock {
  return {
    promptStartedAt: clock.promptStartedAt + delayMs,
    timerStartedAt: clock.timerStartedAt + delayMs,
    lastMoveTimes: clock.lastMoveTimes.map((time) => time + delayMs),
  };
}

/** Does nothing when the match is already paused. */
export function pauseMatch(
  table: Table,
  { match, clock }: MatchProgress,
  seatIndex: number,
  now: Date,
): void {
  requireStatus(table, 'playing');
  if (table.pausedAt) return;
  table.pausedAt = now;
  table.pausedBySeatIndex = seatIndex;
  table.savedClock = { seq: match.seq, clock, savedAt: now.getTime() };
}

/** Every timer continues with the time that it had left. Does nothing unless paused. */
export async function resumeMatch(
  table: Table,
  { matchId, match, clock }: MatchProgress,
  { database, now }: TableTransaction,
): Promise<void> {
  if (!table.pausedAt) return;
  const pausedMs = now.getTime() - table.pausedAt.getTime();
  table.pausedAt = null;
  table.pausedBySeatIndex = null;
  table.resumedAt = now;
  table.savedClock = { seq: match.seq, clock: delayClock(clock, pausedMs), savedAt: now.getTime() };
  await database
    .updateTable('matches')
    .set((row) => ({ paused_ms: row('paused_ms', '+', pausedMs) }))
    .where('id', '=', matchId)
    .execute();
}
