import { Migrator, sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { dropDatabase } from '../dev/databaseAdmin';
import { createTestDatabase } from './testServer';
import { createDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import * as createTables from '../src/database/migrations/001_createTables';
import * as addAccounts from '../src/database/migrations/002_addAccounts';
import * as addFriends from '../src/database/migrations/003_addFriends';
import * as addInvites from '../src/database/migrations/004_addInvites';
import { listMatchSeats } from '../src/matches/matchRepository';
import { loadTable } from '../src/tables/tableRepository';

const RELEASED_MIGRATIONS = {
  '001_createTables': createTables,
  '002_addAccounts': addAccounts,
  '003_addFriends': addFriends,
  '004_addInvites': addInvites,
};
const HEX_VALUE = 'a'.repeat(64);

let databaseUrl;
let database;
let privateTable;
let quickMatchTable;

/** Inserts a finished table, created at 20:00, whose host won the match that ended at 20:30. */
async function insertReleasedTable(code, matchCreatedAt) {
  const [userId, tableId, matchId] = [randomUUID(), randomUUID(), randomUUID()];
  await sql
    .raw(
      `insert into users (id, display_name, avatar_id, created_at, last_seen_at)
        values ('${userId}', 'Camille', 'fox', now(), now());
      insert into tables (id, code, host_id, game_id, game_version, seat_count, status,
          house_rules, created_at, last_activity_at)
        values ('${tableId}', '${code}', '${userId}', 'war', 1, 2, 'finished', '{}',
          '2026-01-01 20:00Z', now());
      insert into seats values
        ('${tableId}', 0, '${userId}', null, false, true, false, '{"back":"red"}', 0),
        ('${tableId}', 1, null, 'easy', true, false, false, '{"back":"red"}', 0);
      insert into matches (id, table_id, game_id, rules_version, rules, seat_count, status, seed,
          seed_hash, created_at, ended_at)
        values ('${matchId}', '${tableId}', 'war', 1, '{}', 2, 'finished', '${HEX_VALUE}',
          '${HEX_VALUE}', '${matchCreatedAt}', '2026-01-01 20:30Z');
      insert into match_seats values ('${matchId}', 0, '${userId}', null, null),
        ('${matchId}', 1, null, 'easy', null);
      insert into match_results values ('${matchId}', '${userId}', 'win', 30);
      update tables set match_id = '${matchId}' where id = '${tableId}'`,
    )
    .execute(database);
  return { tableId, matchId };
}

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  database = createDatabase(databaseUrl, pino({ level: 'silent' }));
  const provider = { getMigrations: async () => RELEASED_MIGRATIONS };
  await new Migrator({ db: database, provider }).migrateToLatest();
  privateTable = await insertReleasedTable('AAAAAA', '2026-01-01 20:10Z');
  quickMatchTable = await insertReleasedTable('BBBBBB', '2026-01-01 20:00Z');
  await migrateDatabase(database);
}, 60_000);

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

test('a private table of the first release opens with its tally and duration', async () => {
  expect(await loadTable(database, privateTable.tableId)).toMatchObject({
    isQuickMatch: false,
    pausedBySeatIndex: null,
    waitingPlayers: [],
    matchDurationMs: 20 * 60_000,
    tally: { matchCount: 1, entries: [{ player: { displayName: 'Camille' }, winCount: 1 }] },
  });
});

test('a quick match table of the first release is recognized as one', async () => {
  expect((await loadTable(database, quickMatchTable.tableId)).isQuickMatch).toBe(true);
});

test('a match of the first release keeps the seats that started it', async () => {
  expect(await listMatchSeats(database, privateTable.matchId)).toHaveLength(2);
});
