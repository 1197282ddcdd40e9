import { HISTORY_PAGE_SIZE } from '@card-table/protocol';
import { isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

async function finishMatch() {
  const table = await server.startMatch();
  await playUntil(server.clock, [table.host, table.guest], isFinished);
  return table;
}

const getHistory = (client, query = '') => client.requestBody('GET', `/me/matches${query}`);

/** Stores `count` copies of the client's one finished match, all at the same time. */
async function copyMatch(client, count) {
  const { database } = server;
  const selectOwn = (table) =>
    database.selectFrom(table).selectAll().where('user_id', '=', client.user.id).executeTakeFirst();
  const [result, seat] = [await selectOwn('match_results'), await selectOwn('match_seats')];
  const match = await database
    .selectFrom('matches')
    .select(['table_id', 'game_id', 'rules_version', 'seat_count', 'status', 'seed', 'seed_hash'])
    .select(['scores', 'created_at', 'ended_at'])
    .where('id', '=', result.match_id)
    .executeTakeFirst();
  const copies = Array(count).fill({ ...match, rules: '{}' });
  const rows = await database.insertInto('matches').values(copies).returning('id').execute();
  const attach = (row) => rows.map(({ id }) => ({ ...row, match_id: id }));
  await database.insertInto('match_seats').values(attach(seat)).execute();
  await database.insertInto('match_results').values(attach(result)).execute();
}

test('a finished match is listed with its players and scores', async () => {
  const { host, guest } = await finishMatch();

  const { matches } = await getHistory(guest);

  expect(matches).toMatchObject([
    {
      seatIndex: 1,
      scores: (await guest.getMatch()).view.scores,
      seats: [host, guest].map(({ user }) => ({ profile: { displayName: user.displayName } })),
    },
  ]);
});

test('a match still in play is not listed for the player who left it', async () => {
  const { guest } = await server.startMatch();
  await guest.post('leave');

  expect(await getHistory(guest)).toEqual({ matches: [], hasMore: false });
});

test('a match that the player left is listed as a forfeit once it ends', async () => {
  const { host, guest } = await server.startMatch();
  await guest.post('leave');
  await playUntil(server.clock, [host], isFinished);

  const { matches } = await getHistory(guest);

  expect(matches).toMatchObject([{ outcome: 'forfeit' }]);
});

test("another player's match is not listed", async () => {
  await finishMatch();

  expect((await getHistory(await server.signIn())).matches).toEqual([]);
});

test('a deleted player is anonymous in the history of the others', async () => {
  const { host, guest } = await finishMatch();
  await guest.request('DELETE', '/me');

  const { matches } = await getHistory(host);

  expect(matches[0].seats[1]).toEqual({ profile: null, botLevel: null });
});

test('two pages list every match once', async () => {
  const { host } = await finishMatch();
  await copyMatch(host, HISTORY_PAGE_SIZE + 4);

  const first = await getHistory(host);
  const second = await getHistory(host, `?before=${first.matches.at(-1).id}`);

  const ids = [...first.matches, ...second.matches].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, first.hasMore, second.hasMore]).toEqual([
    25,
    25,
    true,
    false,
  ]);
});

test('a malformed cursor is refused', async () => {
  const client = await server.signIn();

  const response = await client.request('GET', '/me/matches?before=1');

  expect(response.body.error).toMatchObject({
    code: 'invalidRequest',
    params: { field: 'before' },
  });
});
