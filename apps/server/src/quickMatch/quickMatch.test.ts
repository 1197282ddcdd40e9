import { createRange, getGame, groupBy } from '@card-table/engine';
import {
  NONCE_TIMEOUT_MS,
  QUICK_MATCH_BOT_DELAY_MS,
  QUICK_MATCH_ENTRY_TIMEOUT_MS,
} from '@card-table/protocol';
import { blockPlayer } from '../../test/friends';
import { grantGame } from '../../test/purchases';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

beforeEach(() => server.database.deleteFrom('quick_match_entries').execute());

async function enqueue(client, gameId) {
  const response = await client.requestBody('POST', '/quick-match', { gameId });
  client.tableId = response.tableId;
  return response;
}

function signInPlayers(count) {
  return Promise.all(createRange(count).map(() => server.signIn()));
}

/** Queues `client`, keeps its entry alive for `durationMs`, and returns the last response. */
async function pollFor(client, gameId, durationMs) {
  const pollCount = 4;
  let response = await enqueue(client, gameId);
  for (let pollIndex = 0; pollIndex < pollCount; pollIndex += 1) {
    await server.clock.advance(durationMs / pollCount);
    response = await enqueue(client, gameId);
  }
  return response;
}

test('a waiting guest sees the others in the group and the time until bots join', async () => {
  const [first, second] = await signInPlayers(2);
  await enqueue(first, 'hearts');
  await server.clock.advance(5_000);

  expect(await enqueue(second, 'hearts')).toEqual({
    status: 'waiting',
    group: {
      gameId: 'hearts',
      seatCount: 4,
      otherAvatarIds: [first.user.avatarId],
      remainingMs: 15_000,
    },
  });
});

test('a full group is dealt without any further action', async () => {
  const [first, second] = await signInPlayers(2);
  await enqueue(first, 'war');
  await enqueue(second, 'war');
  await server.clock.advance(NONCE_TIMEOUT_MS);

  const { table, match } = await second.getState();
  expect(table.seats.map((seat) => seat.player.id).sort()).toEqual(
    [first.user.id, second.user.id].sort(),
  );
  expect(match).not.toBeNull();
});

test('a waiting player hears of the match over the socket', async () => {
  const [first, second] = await signInPlayers(2);
  await first.openSocket();
  await enqueue(first, 'war');
  const { tableId } = await enqueue(second, 'war');
  await server.receiveEvents();

  expect(first.socket.listMessages('quick-match')).toEqual([{ type: 'quick-match', tableId }]);
});

test('players who wait for different games are not grouped', async () => {
  const [first, second] = await signInPlayers(2);
  await enqueue(first, 'war');

  expect((await enqueue(second, 'briscola')).group.otherAvatarIds).toEqual([]);
});

test('"any free game" completes the group that can start at once', async () => {
  const [heartsPlayer, warPlayer, anyGamePlayer] = await signInPlayers(3);
  await enqueue(heartsPlayer, 'hearts');
  await enqueue(warPlayer, 'war');
  await enqueue(anyGamePlayer, null);

  expect((await anyGamePlayer.getState()).table.gameId).toBe('war');
});

test('"any free game" never leads to a premium game', async () => {
  const [premiumPlayer, anyGamePlayer] = await signInPlayers(2);
  await grantGame(premiumPlayer, 'ginRummy');
  await enqueue(premiumPlayer, 'ginRummy');
  const { group } = await enqueue(anyGamePlayer, null);

  expect(getGame(group.gameId).catalog.tier).toBe('free');
});

test('no bot joins before 20 s', async () => {
  const response = await pollFor(await server.signIn(), 'hearts', QUICK_MATCH_BOT_DELAY_MS - 4);

  expect(response.status).toBe('waiting');
});

test('bots take the empty seats after 20 s', async () => {
  const client = await server.signIn();
  await pollFor(client, 'hearts', QUICK_MATCH_BOT_DELAY_MS);

  const { table } = await client.getState();
  expect(table.status).toBe('playing');
  expect(table.seats.map((seat) => seat.botLevel)).toEqual([null, 'easy', 'easy', 'easy']);
});

test.each(['first', 'second'])('a block by the %s player keeps the two apart', async (blocker) => {
  const { host, guest } = await server.createLobby();
  await (blocker === 'first' ? blockPlayer(host, guest) : blockPlayer(guest, host));
  await enqueue(host, 'war');

  expect((await enqueue(guest, 'war')).group.otherAvatarIds).toEqual([]);
});

test('an entry that is not renewed expires', async () => {
  const [vanishedPlayer, client] = await signInPlayers(2);
  await enqueue(vanishedPlayer, 'war');
  await server.clock.advance(QUICK_MATCH_ENTRY_TIMEOUT_MS);

  expect((await enqueue(client, 'war')).status).toBe('waiting');
});

test('a player who cancelled is not matched', async () => {
  const [first, second] = await signInPlayers(2);
  await enqueue(first, 'war');
  await first.requestBody('DELETE', '/quick-match');

  expect((await enqueue(second, 'war')).status).toBe('waiting');
});

test('a cancel removes only the entry of its caller', async () => {
  const [first, second] = await signInPlayers(2);
  await enqueue(first, 'war');
  await second.requestBody('DELETE', '/quick-match');

  expect((await enqueue(second, 'war')).status).toBe('matched');
});

test('a cancel that comes too late returns the table', async () => {
  const [first, second] = await signInPlayers(2);
  await enqueue(first, 'war');
  const response = await enqueue(second, 'war');

  expect(await first.requestBody('DELETE', '/quick-match')).toEqual(response);
});

test('a player in a match gets that table and is not grouped', async () => {
  const { host } = await server.startMatch();
  const { tableId } = host;
  await enqueue(await server.signIn(), 'war');

  expect(await enqueue(host, 'war')).toEqual({ status: 'matched', tableId });
});

test('players who queue from one lobby leave it for their match', async () => {
  const { host, guest, code } = await server.createLobby({ gameId: 'hearts' });
  await enqueue(host, 'war');
  await enqueue(guest, 'war');

  expect((await guest.getState()).table.gameId).toBe('war');
  expect((await (await server.signIn()).join(code)).body.error.code).toBe('tableNotFound');
});

test('the queue survives a restart', async () => {
  const [first, second] = await signInPlayers(2);
  await enqueue(first, 'war');
  await server.restart();

  expect((await enqueue(second, 'war')).status).toBe('matched');
});

test('50 players who queue at once, on two servers, are each seated exactly once', async () => {
  const secondServer = await server.startServer();
  const clients = await signInPlayers(50);
  for (const client of clients.slice(25)) client.server = secondServer;
  const getGameId = (clientIndex) => (clientIndex % 5 === 0 ? 'war' : 'hearts');

  await Promise.all(
    clients.map(async (client, clientIndex) => {
      while (!client.tableId) await enqueue(client, getGameId(clientIndex));
    }),
  );

  const userIds = clients.map((client) => client.user.id);
  const matchSeats = await server.database
    .selectFrom('match_seats')
    .select(['match_id', 'user_id'])
    .where('user_id', 'in', userIds)
    .execute();
  expect(matchSeats.map((seat) => seat.user_id).sort()).toEqual(userIds.sort());
  // 10 players at War tables of 2, and 40 at Hearts tables of 4.
  expect(groupBy(matchSeats, (seat) => seat.match_id).size).toBe(15);
});

test('an unknown game is refused', async () => {
  const client = await server.signIn();
  const { body } = await client.request('POST', '/quick-match', { gameId: 'chess' });

  expect(body.error.code).toBe('gameNotFound');
});

test('polls past the limit say when to try again', async () => {
  await server.restart({ variables: { QUICK_MATCH_POLLS_PER_MINUTE: '1' } });
  const client = await server.signIn();
  await enqueue(client, 'war');
  const { body } = await client.request('POST', '/quick-match', { gameId: 'war' });

  expect(body.error.params.retryAfterSeconds).toBeGreaterThan(0);
});
