import { chooseEasyMove, isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

async function finishMatch() {
  const table = await server.startMatch();
  await playUntil(server.clock, [table.host, table.guest], isFinished);
  return table;
}

function listResults(client) {
  return server.database
    .selectFrom('match_results')
    .select(['outcome', 'score'])
    .where('user_id', '=', client.user.id)
    .execute();
}

test('the final state arrives before the table is marked finished', async () => {
  const { guest } = await finishMatch();

  await server.receiveEvents();

  expect(guest.socket.messages.slice(-3)).toMatchObject([
    { type: 'state', view: { phase: 'finished' } },
    { type: 'seat-update', table: { status: 'finished' } },
    { type: 'pong' },
  ]);
});

test("the final move stores each player's outcome and score", async () => {
  const { host } = await finishMatch();

  const [hostScore, guestScore] = (await host.getMatch()).view.scores;
  const outcomesBySign = { '-1': 'loss', 0: 'draw', 1: 'win' };
  expect(await listResults(host)).toEqual([
    { outcome: outcomesBySign[Math.sign(hostScore - guestScore)], score: hostScore },
  ]);
});

describe('leaving a match', () => {
  test('puts a bot in the seat', async () => {
    const { host, guest } = await server.startMatch();

    await guest.post('leave');

    expect((await host.getState()).table.seats[1]).toMatchObject({
      player: null,
      botLevel: 'easy',
    });
  });

  test('is a loss, however the bot finishes', async () => {
    const { host, guest } = await server.startMatch();

    await guest.post('leave');
    await playUntil(server.clock, [host], isFinished);

    expect(await listResults(guest)).toEqual([{ outcome: 'loss', score: null }]);
  });

  test("ends the player's events", async () => {
    const { host, guest } = await server.startMatch();

    await guest.post('leave');
    await playUntil(server.clock, [host], isFinished);

    await server.receiveEvents();
    expect(guest.socket.messages.slice(-2)).toEqual([
      { type: 'unseated', tableId: host.tableId, reason: 'left' },
      { type: 'pong', position: null },
    ]);
  });

  test("makes the other player host when it is the host's", async () => {
    const { host, guest } = await server.startMatch();

    await host.post('leave');

    expect((await guest.getState()).table.hostId).toBe(guest.user.id);
  });
});

describe('a rematch', () => {
  test('deals again to the same seats', async () => {
    const { host, guest } = await finishMatch();

    await host.post('rematch');
    await host.sendNonce();
    await guest.sendNonce();

    expect(await guest.getState()).toMatchObject({
      seatIndex: 1,
      table: { status: 'playing' },
      match: { seq: 0 },
    });
  });

  test('commits to a new seed', async () => {
    const { host } = await finishMatch();
    const { seedHash } = (await host.getState()).table.match;

    const { table } = (await host.post('rematch')).body;

    expect(table.match.seedHash).not.toBe(seedHash);
  });

  test('starts once when requested twice', async () => {
    const { host } = await finishMatch();

    const responses = await Promise.all([host.post('rematch'), host.post('rematch')]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('has a bot in the seat of a player who left', async () => {
    const { host, guest } = await finishMatch();
    await guest.post('leave');

    const { table } = (await host.post('rematch')).body;

    expect(table.seats[1]).toMatchObject({ player: null, botLevel: 'easy' });
  });

  test('refuses a delayed move of the previous match', async () => {
    const { host, guest } = await server.startMatch();
    const delayedRequest = await host.createMoveRequest(chooseEasyMove(await host.getState()));
    await playUntil(server.clock, [host, guest], isFinished);
    await host.post('rematch');
    await server.advanceTime(3_000);

    expect((await host.post('moves', delayedRequest)).body.error.code).toBe('stalePrompt');
  });
});
