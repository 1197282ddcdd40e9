import { createTestMatch } from '../../../../packages/progression/test/events';
import { syncEvents } from '../../test/progress';
import { isFinished, playUntil } from '../../test/playMatch';
import { grantPass } from '../../test/purchases';
import { ServerFixture } from '../../test/ServerFixture';
import { summarizeMatches } from './summarizeMatches';

describe('summarizeMatches', () => {
  const NOW = Date.parse('2030-04-03T12:00Z');

  function createMatches(outcomes, gameId = 'hearts') {
    return outcomes.split(' ').map((outcome, index) => ({ gameId, outcome, playedAt: index }));
  }

  test.each([
    ['win win win loss win', 1, 3],
    ['win draw win win', 2, 2],
    ['win loss', 0, 1],
  ])('%s is a streak of %i, at best %i', (outcomes, currentStreak, bestStreak) => {
    const { overall } = summarizeMatches(createMatches(outcomes).reverse(), NOW, 'UTC');

    expect(overall).toMatchObject({ currentStreak, bestStreak });
  });

  test('counts each game apart, most played first', () => {
    const matches = [...createMatches('win', 'war'), ...createMatches('win draw loss')];

    expect(summarizeMatches(matches, NOW, 'UTC').games).toMatchObject([
      { gameId: 'hearts', matchCount: 3, winCount: 1, drawCount: 1 },
      { gameId: 'war', matchCount: 1, winCount: 1, drawCount: 0 },
    ]);
  });

  test("a week starts on Monday in the player's zone, also after a clock change", () => {
    const matches = [
      { gameId: 'war', outcome: 'loss', playedAt: Date.parse('2030-03-31T21:59Z') },
      { gameId: 'war', outcome: 'win', playedAt: Date.parse('2030-03-31T22:00Z') },
    ];

    expect(summarizeMatches(matches, NOW, 'Europe/Paris').overall.weeks.slice(-2)).toEqual([
      { startDate: '2030-03-25', matchCount: 1, winCount: 0 },
      { startDate: '2030-04-01', matchCount: 1, winCount: 1 },
    ]);
  });
});

describe('GET /me/statistics', () => {
  const server = new ServerFixture();

  test('is refused without the pass', async () => {
    const response = await (await server.signInAccount()).request('GET', '/me/statistics');

    expect(response.body.error.code).toBe('passRequired');
  });

  test('is refused once the pass has ended', async () => {
    const client = await server.signIn();
    await grantPass(client, server.clock.now() + 1);

    server.clock.skip(1);

    expect((await client.request('GET', '/me/statistics')).status).toBe(403);
  });

  test('counts a match that the player left as a loss', async () => {
    const { guest } = await server.startMatch();
    await guest.post('leave');
    await grantPass(guest);

    const { overall } = await guest.requestBody('GET', '/me/statistics');

    expect(overall).toMatchObject({ matchCount: 1, winCount: 0, drawCount: 0 });
  });

  test.each([
    ['all', ['hearts', 'war']],
    ['online', ['war']],
    ['solo', ['hearts']],
  ])('mode %s holds one match each of %j', async (mode, expectedGameIds) => {
    const client = await server.signInAccount();
    await syncEvents(client, [createTestMatch('2029-12-31', { gameId: 'hearts' })]);
    await client.createTable({ gameId: 'war', houseRules: { matchLength: 10 } });
    await client.post('start', { botLevel: 'easy' });
    await client.sendNonce();
    await playUntil(server.clock, [client], isFinished);
    await grantPass(client);

    const { games } = await client.requestBody('GET', `/me/statistics?mode=${mode}`);

    expect(games).toMatchObject(expectedGameIds.map((gameId) => ({ gameId, matchCount: 1 })));
  });
});
