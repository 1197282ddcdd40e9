import { sql } from 'kysely';
import { makeFriends } from '../../test/friends';
import { finishMatch } from '../../test/gameNight';
import { ServerFixture } from '../../test/ServerFixture';
import { createRandomValue } from '../../test/TestClient';
import { deleteExpiredBatch, EXPIRY_RULES } from './expiredRows';
import { CLEANUP_BATCH_SIZE, CLEANUP_INTERVAL_MS } from './startCleanup';

const server = new ServerFixture();

const WEEK_MS = 7 * 24 * 3_600_000;

async function runCleanupAfter(durationMs) {
  server.clock.skip(durationMs);
  await server.clock.advance(0);
}

async function countRows(table, column, value) {
  return (await server.database.selectFrom(table).selectAll().where(column, '=', value).execute())
    .length;
}

async function insertRevokedSessions(userId, rowCount) {
  const revokedAt = new Date(server.clock.now());
  await sql`
      insert into sessions (user_id, device_id_hash, created_at, revoked_at)
      select ${userId}, ${createRandomValue()}, ${revokedAt}, ${revokedAt}
      from generate_series(1, ${rowCount})
    `.execute(server.database);
}

async function closeTableWithInvite() {
  const [host, friend] = [await server.signInAccount(), await server.signInAccount()];
  await makeFriends(host, friend);
  await host.createTable({ gameId: 'war' });
  server.clock.skip(CLEANUP_INTERVAL_MS);
  await host.post('invites', { userId: friend.user.id });
  await host.post('leave');
  return { tableId: host.tableId, friend };
}

test('two processes delete several batches of revoked sessions, and no active one', async () => {
  const { user } = await server.signIn();
  await insertRevokedSessions(user.id, CLEANUP_BATCH_SIZE * 2 + 1);
  await server.startServer();
  server.clock.skip(WEEK_MS);

  await Promise.all([server.clock.advance(0), server.clock.advance(0)]);

  expect(await countRows('sessions', 'user_id', user.id)).toBe(1);
});

test('does not wait for a locked row', async () => {
  const { user } = await server.signIn();
  await insertRevokedSessions(user.id, 1);

  await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('sessions').select('id').forUpdate().execute();
    await runCleanupAfter(WEEK_MS);
  });

  expect(await countRows('sessions', 'user_id', user.id)).toBe(2);
});

test('deletes an expired invite together with its unplayed table', async () => {
  const { tableId } = await closeTableWithInvite();

  await runCleanupAfter(WEEK_MS);

  expect(await countRows('tables', 'id', tableId)).toBe(0);
});

test('keeps a table that an inbox still shows', async () => {
  const { friend } = await closeTableWithInvite();

  await runCleanupAfter(WEEK_MS - 1);

  expect((await friend.requestBody('GET', '/inbox')).invites).toHaveLength(1);
});

test('deletes the snapshots of a closed table', async () => {
  const { host, guest } = await server.startMatch();
  const { matchId } = await host.getMatch();
  await Promise.all([host.post('leave'), guest.post('leave')]);

  await runCleanupAfter(WEEK_MS);

  expect(await countRows('round_snapshots', 'match_id', matchId)).toBe(0);
});

test('keeps the history of a closed table', async () => {
  const { host, guest } = await finishMatch(server);
  const { matchId } = await host.getMatch();
  await Promise.all([host.post('leave'), guest.post('leave')]);
  const paths = ['/me/matches', `/matches/${matchId}`, `/matches/${matchId}/reward`];
  const readHistory = () => Promise.all(paths.map((path) => host.requestBody('GET', path)));
  const expectedHistory = await readHistory();

  await runCleanupAfter(WEEK_MS);

  expect(await readHistory()).toEqual(expectedHistory);
});

test('keeps the snapshots of an open table', async () => {
  const { matchId } = await (await server.startMatch()).host.getMatch();
  const rule = EXPIRY_RULES.find(({ table }) => table === 'round_snapshots');

  await deleteExpiredBatch(server.database, rule, server.clock.now() + WEEK_MS, 1_000);

  expect(await countRows('round_snapshots', 'match_id', matchId)).toBe(1);
});
