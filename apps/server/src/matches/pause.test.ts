import { getTable } from '../../test/gameNight';
import { chooseEasyMove, isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const server = new ServerFixture();

const pause = (client) => client.post('pause', { isPaused: true });
const resume = (client) => client.post('pause', { isPaused: false });

/** The guest pauses with 18 s left on the turn timer. */
async function startPausedMatch(options) {
  const table = await server.startMatch(options);
  await server.advanceTime(12_000);
  await pause(table.guest);
  return table;
}

test('the table learns who paused', async () => {
  const { host } = await startPausedMatch();

  await server.receiveEvents();

  expect(host.socket.listMessages('seat-update').at(-1).table.pausedBySeatIndex).toBe(1);
});

test('no turn times out and no bot moves', async () => {
  const { host, guest } = await server.startMatch({ gameId: 'hearts' });
  await pause(guest);

  await server.advanceTime(MINUTE_MS);

  expect((await host.getMatch()).seq).toBe(0);
});

test('a move is refused', async () => {
  const { host } = await startPausedMatch();

  const { error } = (await host.sendMove(chooseEasyMove(await host.getState()))).body;

  expect(error.code).toBe('matchPaused');
});

test('another player resumes, and the timer has its remaining time', async () => {
  const { host } = await startPausedMatch();
  await server.advanceTime(MINUTE_MS);

  await resume(host);

  expect((await host.getMatch()).timer).toEqual({ remainingMs: 18_000, durationMs: 30_000 });
});

test('the resumed timer runs out after its remaining time', async () => {
  const { host } = await startPausedMatch();
  await server.advanceTime(MINUTE_MS);
  await resume(host);

  await server.advanceTime(18_000);

  expect((await host.getMatch()).seq).toBe(2);
});

test('two pauses within one turn both stop the timer', async () => {
  const { host } = await startPausedMatch();
  await resume(host);
  await server.advanceTime(5_000);
  await pause(host);
  await server.advanceTime(MINUTE_MS);

  await resume(host);

  expect((await host.getMatch()).timer.remainingMs).toBe(13_000);
});

test('the remaining time survives a restart of the server', async () => {
  const { host } = await startPausedMatch();
  await server.restart({ downtimeMs: HOUR_MS });
  await server.advanceTime(MINUTE_MS);

  await resume(host);

  expect((await host.getMatch()).timer.remainingMs).toBe(18_000);
});

describe('a host who disconnects during a pause', () => {
  async function disconnectHost() {
    const { host, guest } = await startPausedMatch({ turnTimeoutSeconds: null });
    await server.disconnect(host, guest);
    await server.advanceTime(3 * MINUTE_MS);
    return { host, guest };
  }

  test('keeps the seat and the table', async () => {
    const { host, guest } = await disconnectHost();

    const { hostId, seats } = await getTable(guest);

    expect([hostId, seats[0].botLevel]).toEqual([host.user.id, null]);
  });

  test.each([
    [115_000, null],
    [125_000, 'easy'],
  ])('%i ms after the resume has the bot level %s', async (elapsedMs, expectedBotLevel) => {
    const { guest } = await disconnectHost();
    await resume(guest);

    await server.advanceTime(elapsedMs);

    expect((await getTable(guest)).seats[0].botLevel).toBe(expectedBotLevel);
  });
});

test('the host cannot replace a disconnected player', async () => {
  const { host, guest } = await startPausedMatch();
  await server.disconnect(guest, host);

  const { error } = (await host.request('DELETE', `/tables/${host.tableId}/seats/1`)).body;

  expect(error.code).toBe('matchPaused');
});

test.each([
  [12 * HOUR_MS - MINUTE_MS, 200],
  [12 * HOUR_MS, 404],
])('after %i ms the table answers with status %i', async (elapsedMs, expectedStatus) => {
  const { host } = await startPausedMatch();
  // Sweeping all twelve hours would take minutes, so the pause is dated back instead.
  const pausedAt = new Date(server.clock.now() - elapsedMs);
  const changes = { paused_at: pausedAt, last_activity_at: pausedAt };
  await server.database.updateTable('tables').set(changes).where('id', '=', host.tableId).execute();
  await server.database.updateTable('uptime').set({ resumed_at: pausedAt }).execute();

  await server.advanceTime(10_000);

  expect((await host.request('GET', `/tables/${host.tableId}/state`)).status).toBe(expectedStatus);
});

test("the match's duration leaves the pause out", async () => {
  const { host, guest } = await startPausedMatch();
  await server.advanceTime(MINUTE_MS);
  await resume(host);

  await playUntil(server.clock, [host, guest], isFinished);

  expect((await getTable(host)).matchDurationMs).toBe(12_000);
});
