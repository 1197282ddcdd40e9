import type { LoggedMove, MatchClock } from '@card-table/engine';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database, MoveRow } from '../database/schema';

/** Times are in milliseconds since the Unix epoch, which serialize much faster than a `Date`. */
export interface NewMove extends Omit<MoveRow, 'due_at' | 'created_at'> {
  table_id: string;
  due_at: number | null;
  created_at: number;
}

/** Resolves to false when the move conflicts and was not stored. */
export type AppendMove = (move: NewMove) => Promise<boolean>;

interface StoredMove extends LoggedMove {
  clock: MatchClock;
  savedAt: number;
}

const MAX_BATCH_SIZE = 500;

/**
 * Returns, for each of `moves`, whether it was stored. A move conflicts when its `seq` or its
 * `move_id` exists, or when the table has changed since the `table_version` it was validated at.
 */
export async function insertMoves(
  database: Database,
  moves: readonly NewMove[],
): Promise<boolean[]> {
  const { rows } = await sql<{ match_id: string }>`
    insert into moves (
      match_id, seq, seat_index, move_id, source, action, cards, details, events, clock,
      due_at, table_version, created_at
    )
    select
      batch.match_id, seq, seat_index, move_id, source, action, cards, details, events, clock,
      to_timestamp(due_at / 1000), table_version, to_timestamp(batch.created_at / 1000)
    from json_to_recordset(${JSON.stringify(moves)}) as batch (
      table_id uuid, match_id uuid, seq integer, seat_index integer, move_id text, source text,
      action text, cards text[], details json, events json, clock json, due_at float8,
      table_version integer, created_at float8
    )
    where table_version = (select version from tables where id = batch.table_id)
    -- Two processes whose batches have matches in common would otherwise deadlock.
    order by batch.match_id
    on conflict do nothing
    returning match_id
  `.execute(database);
  // A match has one append in flight at a time, so its id identifies the move.
  const storedMatchIds = new Set(rows.map((row) => row.match_id));
  return moves.map((move) => storedMatchIds.has(move.match_id));
}

/** Group commit: the moves that arrive while one INSERT runs share the next one. */
export function createMoveAppender(database: Database): AppendMove {
  let runningInsert: Promise<unknown> = Promise.resolve();
  const insertBatch = (moves: readonly NewMove[]): Promise<boolean[]> => {
    const insert = insertMoves(database, moves);
    runningInsert = Promise.allSettled([insert]);
    return insert;
  };
  const loader = new DataLoader(insertBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => void runningInsert.then(() => setImmediate(dispatch)),
  });
  return (move) => loader.load(move);
}

export async function listMoves(
  database: Database,
  matchId: string,
  afterSeq: number,
): Promise<StoredMove[]> {
  const rows = await database
    .selectFrom('moves')
    .select(['seat_index', 'action', 'cards', 'details', 'clock', 'created_at'])
    .where('match_id', '=', matchId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .execute();
  return rows.map((row) => ({
    seatIndex: row.seat_index,
    move: { action: row.action, cards: row.cards, ...row.details },
    clock: row.clock,
    savedAt: row.created_at.getTime(),
  }));
}

export async function findMoveSeq(
  database: Database,
  key: { matchId: string; userId: string; moveId: string },
): Promise<number | undefined> {
  const row = await database
    .selectFrom('match_seats')
    .innerJoin('moves', (join) =>
      join
        .onRef('moves.match_id', '=', 'match_seats.match_id')
        .onRef('moves.seat_index', '=', 'match_seats.seat_index'),
    )
    .select('seq')
    .where('match_seats.match_id', '=', key.matchId)
    .where('user_id', '=', key.userId)
    .where('move_id', '=', key.moveId)
    .executeTakeFirst();
  return row?.seq;
}

/** Lists the tables in play whose stored deadline has passed, or predates a change to the table. */
export async function listDueTableIds(database: Database, now: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from tables
    left join lateral (
      select due_at, table_version from moves
      where match_id = tables.match_id order by seq desc limit 1
    ) as last_move on true
    where status = 'playing' and paused_at is null
      and (due_at <= ${now} or table_version is distinct from version)
  `.execute(database);
  return rows.map((row) => row.id);
}
