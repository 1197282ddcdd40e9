import { replayMoves, type MatchConfig, type RoundEvent } from '@card-table/engine';
import type { Selectable } from 'kysely';
import type { Database, Schema } from '../database/schema';
import type { MatchProgress } from './matchProgress';
import { listMoves } from './moveRepository';

type StoredMatch = Selectable<Schema['matches']>;

export function getStoredMatch(database: Database, matchId: string): Promise<StoredMatch> {
  return database
    .selectFrom('matches')
    .selectAll()
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow();
}

export function toMatchConfig(match: StoredMatch, nonces: MatchConfig['nonces']): MatchConfig {
  const { rules, seed } = match;
  return {
    gameId: match.game_id,
    rulesVersion: match.rules_version,
    rules,
    seatCount: match.seat_count,
    seed,
    nonces,
  };
}

/** Lists who started the match in each seat, without the latecomers. */
export function listMatchSeats(
  database: Database,
  matchId: string,
): Promise<Selectable<Schema['match_seats']>[]> {
  return database
    .selectFrom('match_seats')
    .selectAll()
    .where('match_id', '=', matchId)
    .where('takeover_number', '=', 0)
    .orderBy('seat_index')
    .execute();
}

export async function saveNonce(
  database: Database,
  matchId: string,
  seatIndex: number,
  nonce: string,
): Promise<void> {
  await database
    .updateTable('match_seats')
    .set({ nonce })
    .where('match_id', '=', matchId)
    .where('seat_index', '=', seatIndex)
    .execute();
}

export async function saveDeal(
  database: Database,
  progress: MatchProgress,
  events: RoundEvent[],
): Promise<void> {
  const { nonces } = progress.match.config;
  await database
    .updateTable('matches')
    .set({ nonces: JSON.stringify(nonces), deal_events: JSON.stringify(events) })
    .where('id', '=', progress.matchId)
    .execute();
  await saveSnapshot(database, progress);
}

export async function saveSnapshot(database: Database, progress: MatchProgress): Promise<void> {
  await database
    .insertInto('round_snapshots')
    .values({
      match_id: progress.matchId,
      seq: progress.match.seq,
      state: JSON.stringify(progress.match),
      clock: JSON.stringify(progress.clock),
      created_at: new Date(progress.savedAt),
    })
    .execute();
}

export async function loadLatestSnapshot(
  database: Database,
  matchId: string,
): Promise<MatchProgress> {
  const { state, clock, created_at } = await database
    .selectFrom('round_snapshots')
    .select(['state', 'clock', 'created_at'])
    .where('match_id', '=', matchId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return { matchId, match: state, clock, savedAt: created_at.getTime() };
}

/** Replays the moves committed after `progress`. Returns `progress` itself when there are none. */
export async function loadNewerMoves(
  database: Database,
  progress: MatchProgress,
): Promise<MatchProgress> {
  const moves = await listMoves(database, progress.matchId, progress.match.seq);
  const lastMove = moves.at(-1);
  if (!lastMove) return progress;
  const { clock, savedAt } = lastMove;
  return { matchId: progress.matchId, match: replayMoves(progress.match, moves), clock, savedAt };
}
