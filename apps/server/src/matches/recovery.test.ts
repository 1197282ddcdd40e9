import { chooseEasyMove, isFinished, playPendingMoves, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { startServerProcess } from '../../test/serverProcess';
import { TestClient } from '../../test/TestClient';

const HOUR_MS = 3_600_000;

const server = new ServerFixture();

describe('a restart', () => {
  test('restores a match in its second round exactly', async () => {
    const { host, guest } = await server.startMatch({
      gameId: 'hearts',
      houseRules: { matchLength: 100 },
    });
    await playUntil(server.clock, [host, guest], (view) => view.seq >= 70);
    const expectedState = await guest.getState();

    await server.restart();

    expect(await guest.getState()).toEqual(expectedState);
  });

  test('lets the match be played to its end', async () => {
    const { host, guest } = await server.startMatch();
    await playPendingMoves([host, guest, host]);

    await server.restart();
    await playUntil(server.clock, [host, guest], isFinished);

    expect((await host.getState()).table.status).toBe('finished');
  });

  test('resumes the bots without a request', async () => {
    const { host } = await server.startMatch({ gameId: 'hearts' });

    await server.restart();
    await server.advanceTime(0);

    expect((await host.getMatch()).seq).toBe(2);
  });

  test('still applies a repeated move once', async () => {
    const { host } = await server.startMatch();
    const request = await host.createMoveRequest(chooseEasyMove(await host.getState()));
    await host.post('moves', request);

    await server.restart();

    expect((await host.post('moves', request)).body).toEqual({ seq: 1 });
  });

  test('after SIGKILL keeps every acknowledged move', async () => {
    const serverProcess = await startServerProcess({ databaseUrl: server.databaseUrl });
    const [host, guest] = [
      await TestClient.signIn(serverProcess),
      await TestClient.signIn(serverProcess),
    ];
    await guest.join(await host.createTable({ gameId: 'war' }));
    await host.post('start');
    await Promise.all([host.sendNonce(), guest.sendNonce()]);
    await playPendingMoves([host, guest, host]);
    const { view, hand } = await host.getMatch();

    await serverProcess.stop('SIGKILL');
    host.server = await startServerProcess({ databaseUrl: server.databaseUrl });

    const match = await host.getMatch().finally(() => host.server.stop());
    expect(match).toMatchObject({ seq: 3, view, hand });
  });
});

describe('downtime', () => {
  test('restarts the turn timer', async () => {
    const { host } = await server.startMatch();
    await server.advanceTime(25_000);

    await server.restart({ downtimeMs: 6_000 });
    await server.advanceTime(0);

    expect(await host.getMatch()).toMatchObject({ seq: 0, timer: { remainingMs: 30_000 } });
  });

  test('gives no seat to a bot and closes no table', async () => {
    const { host } = await server.startMatch({ turnTimeoutSeconds: null });

    await server.restart({ downtimeMs: HOUR_MS });
    await server.advanceTime(115_000);

    expect((await host.getState()).table).toMatchObject({
      status: 'playing',
      seats: [{ botLevel: null }, { botLevel: null }],
    });
  });

  test('of a process that keeps running times nobody out', async () => {
    const { host } = await server.startMatch();
    await server.advanceTime(0);

    server.clock.skip(HOUR_MS);
    await server.clock.advance(29_000);

    expect((await host.getMatch()).seq).toBe(0);
  });

  test('only postpones a timeout', async () => {
    const { host } = await server.startMatch();

    await server.restart({ downtimeMs: HOUR_MS });
    await server.advanceTime(30_000);

    expect((await host.getMatch()).seq).toBe(2);
  });
});

describe('two servers on one database', () => {
  test('store concurrent moves under different sequence numbers', async () => {
    const { host, guest } = await server.startMatch();
    guest.server = await server.startServer();
    const move = chooseEasyMove(await host.getState());
    const requests = [await host.createMoveRequest(move), await guest.createMoveRequest(move)];

    const responses = await Promise.all([
      host.post('moves', requests[0]),
      guest.post('moves', requests[1]),
    ]);

    expect(responses.map((response) => response.body.seq).sort()).toEqual([1, 2]);
  });

  test('refuse the move of a player who left through the other server', async () => {
    const { guest } = await server.startMatch();
    const request = await guest.createMoveRequest(chooseEasyMove(await guest.getState()));
    guest.server = await server.startServer();
    await guest.post('leave');
    guest.server = server;

    expect((await guest.post('moves', request)).body.error.code).toBe('notMember');
  });

  test('play a timeout once', async () => {
    const { host, guest } = await server.startMatch();
    guest.server = await server.startServer();
    await guest.getState();

    await server.advanceTime(30_000);

    expect((await host.getMatch()).seq).toBe(2);
  });
});
