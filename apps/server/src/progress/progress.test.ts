import { createRange } from '@card-table/engine';
import { DAY_MS, pruneProgress } from '@card-table/progression';
import {
  applyEvents,
  createHistory,
  createTestMatch,
} from '../../../../packages/progression/test/events';
import { isFinished, playUntil } from '../../test/playMatch';
import { syncEvents } from '../../test/progress';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

// The clock starts at midnight UTC on this Tuesday, whose second quest is to take 40 tricks.
const TODAY = '2030-01-01';
const CLAIM = { kind: 'rewardClaimed', date: TODAY, questId: 'weekly:2029-12-31:1' };

const createChest = (date) => ({ kind: 'chestOpened', date });
const listReasons = ({ rejections }) => rejections.map(({ reason }) => reason);

function setTime(time) {
  server.clock.skip(Date.parse(time) - server.clock.now());
}

describe('a sync', () => {
  test('stores the progress that the phone computes from the same events', async () => {
    const client = await server.signInAccount();
    const history = createHistory(TODAY, 10, 3);
    await syncEvents(client, history.slice(0, 22));
    await syncEvents(client, history.slice(22));

    const { progress } = await syncEvents(client);

    expect(progress).toEqual(pruneProgress(applyEvents(history), TODAY));
  });

  test('counts a repeated event once', async () => {
    const client = await server.signInAccount();
    const match = createTestMatch(TODAY);
    await syncEvents(client, [match, match]);

    const { progress } = await syncEvents(client, [match]);

    expect(progress.xp).toBe(30);
  });

  test.each([
    ['futureDate', createTestMatch('2030-01-02')],
    ['expired', createTestMatch('2027-01-01')],
    ['unknownGame', createTestMatch(TODAY, { gameId: 'poker' })],
    ['questNotClaimable', CLAIM],
  ])('drops an event as %s, and applies the next', async (expectedReason, event) => {
    const response = await syncEvents(await server.signInAccount(), [
      event,
      createTestMatch(TODAY),
    ]);

    expect([listReasons(response), response.progress.xp]).toEqual([[expectedReason], 30]);
  });

  test('drops the chest of a missed day, which a turned-back clock could have opened', async () => {
    const client = await server.signInAccount();
    await syncEvents(client, [createChest('2029-12-29'), createChest('2029-12-31')]);

    const { rejections } = await syncEvents(client, [
      createChest('2029-12-30'),
      createChest(TODAY),
    ]);

    expect(rejections).toEqual([{ eventId: 'chest:2029-12-30', reason: 'chestAlreadyOpened' }]);
  });

  test('holds the daily limit across requests', async () => {
    const client = await server.signInAccount();
    await syncEvents(
      client,
      createRange(20).map(() => createTestMatch('2029-06-01')),
    );

    const response = await syncEvents(client, [createTestMatch('2029-06-01', { isOnline: true })]);

    expect(listReasons(response)).toEqual(['offlineLimit']);
  });

  test('accepts a claim that it once refused', async () => {
    const client = await server.signInAccount();
    await syncEvents(client, [CLAIM]);

    const response = await syncEvents(client, [
      createTestMatch(TODAY, { tally: { tricks: 40 } }),
      CLAIM,
    ]);

    expect(response.progress.xp).toBe(230);
  });

  test('lets the account equip a cosmetic that it earned', async () => {
    const client = await server.signInAccount();
    await syncEvents(client, [createTestMatch(TODAY, { outcome: 'win' })]);

    const { equipped } = await client.requestBody('PATCH', '/me/cosmetics', { back: 'harlequin' });

    expect(equipped.back).toBe('harlequin');
  });

  test.each([
    ['events.0.tally.tricks', [createTestMatch(TODAY, { tally: { tricks: 301 } })]],
    ['events.0.tally.xp', [createTestMatch(TODAY, { tally: { xp: 5 } })]],
    ['events.0.date', [createChest('2029-02-30')]],
    ['events.0.kind', [{ kind: 'levelUp', date: TODAY }]],
    ['events', createRange(26).map(() => createChest(TODAY))],
  ])('refuses an invalid %s', async (expectedField, events) => {
    const client = await server.signInAccount();

    const { body } = await client.request('POST', '/me/progress', { timeZone: 'UTC', events });

    expect(body.error).toMatchObject({ code: 'invalidRequest', params: { field: expectedField } });
  });

  test('refuses a guest', async () => {
    await expect(syncEvents(await server.signIn())).rejects.toThrow('accountRequired');
  });

  test('of fabricated wins moves no leaderboard', async () => {
    const client = await server.signInAccount();
    const win = { gameId: 'hearts', outcome: 'win', opposition: 'people', isOnline: true };
    await syncEvents(
      client,
      createRange(20).map(() => createTestMatch(TODAY, win)),
    );

    const ranks = await Promise.all(
      ['season', 'hearts'].map((boardId) =>
        client.requestBody('GET', `/leaderboards/${boardId}/me`),
      ),
    );

    expect(ranks.map(({ entry }) => entry)).toEqual([null, null]);
  });
});

describe('from several devices at once', () => {
  const syncConcurrently = (client, event) =>
    Promise.all(createRange(6).map(() => syncEvents(client, [event])));

  test('the chest pays once', async () => {
    const client = await server.signInAccount();

    await syncConcurrently(client, createChest(TODAY));

    expect((await syncEvents(client)).progress.xp).toBe(applyEvents([createChest(TODAY)]).xp);
  });

  test('a claim pays once', async () => {
    const client = await server.signInAccount();
    await syncEvents(client, [createTestMatch(TODAY, { tally: { tricks: 40 } })]);

    await syncConcurrently(client, CLAIM);

    expect((await syncEvents(client)).progress.xp).toBe(230);
  });

  test('different matches all count', async () => {
    const client = await server.signInAccount();

    await Promise.all(createRange(6).map(() => syncEvents(client, [createTestMatch(TODAY)])));

    expect((await syncEvents(client)).progress.xp).toBe(180);
  });
});

describe('the time zone', () => {
  test.each([
    ['2030-03-31T21:59Z', ['futureDate']],
    ['2030-03-31T22:00Z', []],
  ])('ends the 23-hour day of Paris at local midnight (%s)', async (time, expectedReasons) => {
    setTime(time);

    const response = await syncEvents(
      await server.signInAccount(),
      [createChest('2030-04-01')],
      'Europe/Paris',
    );

    expect(listReasons(response)).toEqual(expectedReasons);
  });

  test.each([
    [7 * DAY_MS - 1, 'America/New_York'],
    [7 * DAY_MS, 'Asia/Tokyo'],
  ])('%d ms after a change is %s', async (elapsedMs, expectedTimeZone) => {
    const client = await server.signInAccount();
    await syncEvents(client, [], 'America/New_York');
    server.clock.skip(elapsedMs);

    expect((await syncEvents(client, [], 'Asia/Tokyo')).timeZone).toBe(expectedTimeZone);
  });

  test('opens no chest of tomorrow while it cannot change', async () => {
    const client = await server.signInAccount();
    setTime('2030-01-01T12:00Z');
    await syncEvents(client, [createChest(TODAY)], 'Europe/Rome');

    const response = await syncEvents(client, [createChest('2030-01-02')], 'Pacific/Kiritimati');

    expect(listReasons(response)).toEqual(['futureDate']);
  });

  test('opens no chest of yesterday after a move to the west', async () => {
    const client = await server.signInAccount();
    await syncEvents(client, [], 'Asia/Tokyo');
    setTime('2030-01-09T00:00Z');
    await syncEvents(client, [createChest('2030-01-09')], 'Asia/Tokyo');

    const response = await syncEvents(client, [createChest('2030-01-08')], 'America/Denver');

    expect(listReasons(response)).toEqual(['chestAlreadyOpened']);
  });

  test('stays when the device reports an unknown one', async () => {
    expect((await syncEvents(await server.signInAccount(), [], 'Mars/Olympus')).timeZone).toBe(
      'UTC',
    );
  });
});

describe('an online match', () => {
  async function startMatch() {
    const [account, guest] = await Promise.all([server.signInAccount(), server.signIn()]);
    await guest.join(await account.createTable({ gameId: 'war', houseRules: { matchLength: 10 } }));
    await account.post('start');
    await account.sendNonce();
    await guest.sendNonce();
    const { matchId } = await account.getMatch();
    return { account, guest, rewardPath: `/matches/${matchId}/reward` };
  }

  async function finishMatch() {
    const match = await startMatch();
    await playUntil(server.clock, [match.account, match.guest], isFinished);
    return match;
  }

  test('pays an account with its final move', async () => {
    const { account } = await finishMatch();

    expect((await syncEvents(account)).progress.counters).toMatchObject({
      matches: 1,
      socialMatches: 1,
    });
  });

  test('is not paid again when the phone reports it', async () => {
    const { account, rewardPath } = await finishMatch();
    const { event, result } = await account.requestBody('GET', rewardPath);

    expect((await syncEvents(account, [event])).progress.xp).toBe(result.reward.xp);
  });

  test('gives a guest the event to count on the device', async () => {
    const { guest, rewardPath } = await finishMatch();

    expect(await guest.requestBody('GET', rewardPath)).toMatchObject({
      event: { gameId: 'war', opposition: 'people', isOnline: true, isCustom: false },
      result: null,
    });
  });

  test('has no reward while it runs', async () => {
    const { account, rewardPath } = await startMatch();

    expect((await account.request('GET', rewardPath)).body.error.code).toBe('matchInProgress');
  });

  test('has no reward for a player who left', async () => {
    const { account, guest, rewardPath } = await startMatch();
    await account.post('leave');
    await playUntil(server.clock, [guest], isFinished);

    expect((await account.request('GET', rewardPath)).body.error.code).toBe('matchNotFound');
  });

  test('has no reward for a stranger', async () => {
    const { rewardPath } = await startMatch();

    const { body } = await (await server.signIn()).request('GET', rewardPath);

    expect(body.error.code).toBe('matchNotFound');
  });
});

test('deleting an account deletes its events', async () => {
  const client = await server.signInAccount();
  await syncEvents(client, createHistory(TODAY, 2, 1));

  await client.requestBody('DELETE', '/me');

  const events = server.database
    .selectFrom('activity_events')
    .select('id')
    .where('user_id', '=', client.user.id);
  expect(await events.execute()).toEqual([]);
});
