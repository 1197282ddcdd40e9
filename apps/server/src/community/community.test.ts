import { COMMUNITY_PAGE_SIZE } from '@card-table/protocol';
import { sql } from 'kysely';
import { createEmail, signInWithEmail } from '../../test/accounts';
import { CommunityFixture, listNotices } from '../../test/CommunityFixture';
import {
  editGame,
  searchCommunity,
  sendDecision,
  sendReport,
  submitGame,
} from '../../test/customGames';
import { blockPlayer } from '../../test/friends';
import { sendRequest } from '../../test/TestClient';

const server = new CommunityFixture({ variables: { TRUSTED_PROXIES: '127.0.0.1' } });

async function reportAsAccounts(game, accountCount) {
  for (let index = 0; index < accountCount; index += 1) {
    await sendReport(await server.signInAccount(), game);
  }
}

async function reportAsGuest({ id, version }, address) {
  const { token } = await server.signIn();
  await sendRequest(`${server.url}/community/games/${id}/reports`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'X-Forwarded-For': address },
    body: { version, reason: 'broken' },
  });
}

async function countListedGames() {
  return (await searchCommunity(server.moderator)).length;
}

describe('the community list', () => {
  test('shows a game to other users only once it is approved', async () => {
    const { author, game } = await server.createPendingGame();
    const reader = await server.signIn();
    expect(await searchCommunity(reader)).toEqual([]);

    await sendDecision(server.moderator, game, 'approve');

    expect(await searchCommunity(reader)).toMatchObject([
      { id: game.id, author: author.user, isOwn: false, isReported: false },
    ]);
  });

  test('is searched without regard to case, accents and punctuation, and with no wildcard', async () => {
    await server.createPublishedGame({ name: 'L’Été des Rois' });
    const queries = [
      'ETE',
      "l'ete des",
      ' rôis ',
      'hearts',
      '%',
      'l_te',
      "'; drop table users; --",
    ];

    const results = await Promise.all(
      queries.map((query) => searchCommunity(server.moderator, query)),
    );

    expect(results.map((games) => games.length)).toEqual([1, 1, 1, 0, 0, 0, 0]);
  });

  test('pages through games published at the same time, each once', async () => {
    await server.createPublishedGame();
    await sql`
      with copies as (
        insert into custom_games (id, updated_at)
        select gen_random_uuid(), now() from generate_series(1, ${COMMUNITY_PAGE_SIZE}) returning id
      )
      insert into game_defs select (jsonb_populate_record(game_defs, jsonb_build_object('game_id', id))).*
      from game_defs, copies
    `.execute(server.database);
    const getPage = (cursor) =>
      server.moderator.requestBody('GET', `/community/games?cursor=${cursor}`);

    const first = await getPage('');
    const second = await getPage(first.nextCursor);

    const ids = [...first.entries, ...second.entries].map((game) => game.id);
    expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([25, 25, null]);
  });

  test('refuses a malformed cursor', async () => {
    const { body } = await server.moderator.request('GET', '/community/games?cursor=1_x');

    expect(body.error).toMatchObject({ code: 'invalidRequest', params: { field: 'cursor' } });
  });

  test('leaves out the games of a blocked player', async () => {
    const { author } = await server.createPublishedGame();
    const reader = await server.signIn();
    await reader.join(await author.createTable({ gameId: 'war' }));

    await blockPlayer(reader, author);

    expect(await searchCommunity(reader)).toEqual([]);
  });
});

describe('reports', () => {
  test.each([
    [2, 1],
    [3, 0],
  ])('from %i accounts leave %i games listed', async (accountCount, expectedCount) => {
    const { game } = await server.createPublishedGame();

    await reportAsAccounts(game, accountCount);

    expect(await countListedGames()).toBe(expectedCount);
  });

  test.each([
    [['192.0.2.1', '192.0.2.2', '192.0.2.3'], 0],
    [['192.0.2.1', '192.0.2.2', '::ffff:192.0.2.2'], 1],
    [['192.0.2.1', '2001:db8::1', '2001:db8::2'], 1],
  ])('from guests at %j leave %i games listed', async (addresses, expectedCount) => {
    const { game } = await server.createPublishedGame();

    for (const address of addresses) await reportAsGuest(game, address);

    expect(await countListedGames()).toBe(expectedCount);
  });

  test('that hide a game tell its author', async () => {
    const { author, game } = await server.createPublishedGame();

    await reportAsAccounts(game, 3);

    expect(await listNotices(author)).toContainEqual(
      expect.objectContaining({ kind: 'gameHidden' }),
    );
  });

  test('stop counting once dismissed', async () => {
    const { game } = await server.createPublishedGame();
    await reportAsAccounts(game, 2);
    await sendDecision(server.moderator, game, 'dismiss');

    await reportAsAccounts(game, 1);

    expect(await countListedGames()).toBe(1);
  });

  test('are accepted once per user and version', async () => {
    const { game } = await server.createPublishedGame();
    const reporter = await server.signIn();
    await sendReport(reporter, game);

    expect((await sendReport(reporter, game)).body.error.code).toBe('alreadyReported');
  });

  test('are accepted again for a new version', async () => {
    const { author, game } = await server.createPublishedGame();
    const reporter = await server.signIn();
    await sendReport(reporter, game);
    const update = await submitGame(author, await editGame(author, game, { name: 'Luckier' }));
    await sendDecision(server.moderator, update, 'approve');

    expect((await sendReport(reporter, update)).status).toBe(204);
  });

  test('follow a guest into an existing account', async () => {
    const { game } = await server.createPublishedGame();
    const email = createEmail();
    const account = await server.signInAccount({}, email);
    const guest = await server.signIn();
    await sendReport(guest, game);

    await signInWithEmail(guest, email);

    expect(await searchCommunity(account)).toMatchObject([{ isReported: true }]);
  });
});
