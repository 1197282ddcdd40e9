import { createRange, repeatItem } from '@card-table/engine';
import { DAY_MS } from '@card-table/progression';
import { beforeEach } from '@jest/globals';
import { createDraft } from '../../test/customGames';
import { makeFriends, sendFriendRequest } from '../../test/friends';
import { createTestMatch } from '../../../../packages/progression/test/events';
import { syncEvents } from '../../test/progress';
import { isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { consumeQuota } from './rankingQuota';

const server = new ServerFixture();

const SHORT_WAR = { gameId: 'war', houseRules: { matchLength: 10 } };
const TODAY = '2030-01-01';
const SEASON_ID = '2030-1';
const EXPECTED_POINTS = { win: 10, draw: 5, loss: 2 };

beforeEach(() => server.database.deleteFrom('rankings').execute());

function createAccounts(count) {
  return Promise.all(createRange(count).map(() => server.signInAccount()));
}

/** The `leavers` leave after the deal, and bots finish their seats. */
async function playMatch(players, { leavers = [], request = SHORT_WAR } = {}) {
  const [host, ...others] = players;
  const code = await host.createTable(request);
  for (const other of others) await other.join(code);
  await host.post('start', { botLevel: 'easy' });
  for (const player of players) await player.sendNonce();
  for (const leaver of leavers) await leaver.post('leave');
  await playUntil(
    server.clock,
    players.filter((player) => !leavers.includes(player)),
    isFinished,
  );
}

async function getExpectedPoints(client) {
  const { outcome } = await server.database
    .selectFrom('match_results')
    .select('outcome')
    .where('user_id', '=', client.user.id)
    .executeTakeFirstOrThrow();
  return EXPECTED_POINTS[outcome];
}

async function getOwnEntry(client, boardId = 'season', scope = 'global') {
  return (await client.requestBody('GET', `/leaderboards/${boardId}/me?scope=${scope}`)).entry;
}

async function listPlayerIds(client, query = '') {
  const { entries } = await client.requestBody('GET', `/leaderboards/season?${query}`);
  return entries.map(({ player }) => player.id);
}

/** Earlier items reached their points earlier. */
async function insertRankings(pointsByUserId) {
  const rows = pointsByUserId.map(([userId, points], index) => ({
    user_id: userId,
    board_key: SEASON_ID,
    points,
    match_count: 1,
    win_count: 0,
    reached_at: new Date(index),
  }));
  await server.database.insertInto('rankings').values(rows).execute();
}

async function insertRankedUsers(count, points) {
  const user = {
    display_name: 'Player',
    avatar_id: 'fox',
    created_at: new Date(),
    last_seen_at: new Date(),
  };
  const users = await server.database
    .insertInto('users')
    .values(repeatItem(user, count))
    .returning('id')
    .execute();
  await insertRankings(users.map(({ id }) => [id, points]));
}

describe('counting', () => {
  test("a match gives each account its outcome's points, for the season and the game", async () => {
    const players = await createAccounts(2);

    await playMatch(players);

    for (const player of players) {
      const expectedEntry = { points: await getExpectedPoints(player), matchCount: 1 };
      expect([await getOwnEntry(player), await getOwnEntry(player, 'war')]).toMatchObject([
        expectedEntry,
        expectedEntry,
      ]);
    }
  });

  test('a further match adds to the entry', async () => {
    const players = await createAccounts(2);
    await insertRankings([[players[0].user.id, 100]]);

    await playMatch(players);

    const points = 100 + (await getExpectedPoints(players[0]));
    expect(await getOwnEntry(players[0])).toMatchObject({ points, matchCount: 2 });
  });

  test('a guest counts as an opponent and is not ranked', async () => {
    const [account, guest] = [await server.signInAccount(), await server.signIn()];

    await playMatch([account, guest]);

    expect(await listPlayerIds(account)).toEqual([account.user.id]);
  });

  test('a player who leaves earns nothing', async () => {
    const [finisher, leaver] = await createAccounts(2);

    await playMatch([finisher, leaver], { leavers: [leaver] });

    expect(await listPlayerIds(finisher)).toEqual([finisher.user.id]);
  });

  test('a match against bots alone does not count', async () => {
    const [player] = await createAccounts(1);

    await playMatch([player]);

    expect(await getOwnEntry(player)).toBeNull();
  });

  test('a custom game does not count', async () => {
    const [author, other] = await createAccounts(2);
    const { id } = await createDraft(author);

    await playMatch([author, other], { request: { gameId: 'briscola', customGameId: id } });

    expect(await listPlayerIds(author)).toEqual([]);
  });

  test('fabricated results earn XP and leave the leaderboards empty', async () => {
    const [player] = await createAccounts(1);
    const fabricatedMatches = [false, true].map((isOnline) =>
      createTestMatch(TODAY, { gameId: 'hearts', outcome: 'win', isOnline, opposition: 'people' }),
    );

    const { progress } = await syncEvents(player, fabricatedMatches);

    expect(progress.xp).toBeGreaterThan(0);
    expect([await getOwnEntry(player), await getOwnEntry(player, 'hearts')]).toEqual([null, null]);
  });
});

describe('daily quota', () => {
  async function exhaustQuota(player, opponent) {
    for (let matchIndex = 0; matchIndex < 5; matchIndex += 1) {
      await consumeQuota(server.database, player.user.id, [opponent.user.id], TODAY);
    }
  }

  test('a sixth match with one person does not count', async () => {
    const [player, opponent] = await createAccounts(2);
    await exhaustQuota(player, opponent);

    await playMatch([player, opponent]);

    expect(await getOwnEntry(player)).toBeNull();
  });

  test('it starts again on the next UTC day', async () => {
    const [player, opponent] = await createAccounts(2);
    await exhaustQuota(player, opponent);

    const isCounted = await consumeQuota(
      server.database,
      player.user.id,
      [opponent.user.id],
      '2030-01-02',
    );

    expect(isCounted).toBe(true);
  });
});

describe('reading', () => {
  test('more points rank higher, and equal points rank by who reached them first', async () => {
    const [early, late, leader] = await createAccounts(3);
    await insertRankings([
      [early.user.id, 10],
      [late.user.id, 10],
      [leader.user.id, 12],
    ]);

    expect(await listPlayerIds(late)).toEqual([leader.user.id, early.user.id, late.user.id]);
  });

  test('the second page continues the ranks of the first', async () => {
    const [player] = await createAccounts(1);
    await insertRankedUsers(52, 10);
    const { nextOffset } = await player.requestBody('GET', '/leaderboards/season');

    const page = await player.requestBody('GET', `/leaderboards/season?offset=${nextOffset}`);

    expect(page).toMatchObject({ entries: [{ rank: 51 }, { rank: 52 }], nextOffset: null });
  });

  test('the own rank counts higher scores and earlier ties', async () => {
    const [early, player, late] = await createAccounts(3);
    await insertRankedUsers(60, 20);
    await insertRankings([early, player, late].map(({ user }) => [user.id, 10]));

    expect((await getOwnEntry(player)).rank).toBe(62);
  });

  test('the friends board holds the player and accepted friends', async () => {
    const [player, friend, requested] = await createAccounts(3);
    await makeFriends(player, friend);
    await sendFriendRequest(player, requested);
    await insertRankings([requested, friend, player].map(({ user }) => [user.id, 10]));

    expect(await listPlayerIds(player, 'scope=friends')).toEqual([friend.user.id, player.user.id]);
  });

  test('the own rank among friends ignores strangers', async () => {
    const [player] = await createAccounts(1);
    await insertRankedUsers(2, 20);
    await insertRankings([[player.user.id, 10]]);

    expect((await getOwnEntry(player, 'season', 'friends')).rank).toBe(1);
  });

  test('a new season starts empty', async () => {
    const [player] = await createAccounts(1);
    await insertRankings([[player.user.id, 10]]);

    server.clock.skip(90 * DAY_MS);

    expect(await listPlayerIds(await server.signInAccount())).toEqual([]);
  });

  test('a deleted account leaves the board', async () => {
    const [leader, player] = await createAccounts(2);
    await insertRankings([
      [leader.user.id, 20],
      [player.user.id, 10],
    ]);

    await leader.requestBody('DELETE', '/me');

    expect(await listPlayerIds(player)).toEqual([player.user.id]);
  });

  test('a guest is refused', async () => {
    const response = await (await server.signIn()).request('GET', '/leaderboards/season');

    expect(response.body.error.code).toBe('accountRequired');
  });

  test.each([
    ['chess', 'gameNotFound'],
    ['season?offset=-1', 'invalidRequest'],
    ['season?scope=world', 'invalidRequest'],
  ])('%s is refused with %s', async (path, expectedCode) => {
    const response = await (await server.signInAccount()).request('GET', `/leaderboards/${path}`);

    expect(response.body.error.code).toBe(expectedCode);
  });
});
