import { playPendingMoves, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const MINUTE_MS = 60_000;

const server = new ServerFixture();

async function getGuestSeat({ host }) {
  return (await host.getState()).table.seats[1];
}

function removeGuest({ host }) {
  return host.request('DELETE', `/tables/${host.tableId}/seats/1`);
}

describe('the turn timer', () => {
  test('is sent as the time that remains', async () => {
    const { host } = await server.startMatch();

    await server.advanceTime(12_000);

    expect((await host.getMatch()).timer).toEqual({ remainingMs: 18_000, durationMs: 30_000 });
  });

  test.each([
    [undefined, 29_999, 1],
    [undefined, 30_000, 2],
    [15, 15_000, 2],
    [60, 59_999, 1],
    [null, 5 * MINUTE_MS, 1],
  ])(
    'set to %s seconds, after %i ms leaves the match at seq %i',
    async (turnTimeoutSeconds, elapsedMs, expectedSeq) => {
      const { host } = await server.startMatch({ turnTimeoutSeconds });
      await playPendingMoves([host]);

      await server.advanceTime(elapsedMs);

      expect((await host.getMatch()).seq).toBe(expectedSeq);
    },
  );

  test('marks the player that it ran out on as idle', async () => {
    const { host } = await server.startMatch();
    await playPendingMoves([host]);

    await server.advanceTime(30_000);

    expect((await host.getState()).table.seats.map((seat) => seat.isIdle)).toEqual([false, true]);
  });

  test("clears the idle mark at the player's next move", async () => {
    const table = await server.startMatch();
    await server.advanceTime(30_000);

    await playPendingMoves([table.guest]);

    expect((await getGuestSeat(table)).isIdle).toBe(false);
  });

  test('ends a round summary that nobody answers', async () => {
    const { host, guest } = await server.startMatch({
      gameId: 'hearts',
      houseRules: { matchLength: 100 },
    });
    await playUntil(server.clock, [host, guest], (view) => view.phase === 'roundSummary');

    await server.advanceTime(30_000);

    expect((await host.getMatch()).view).toMatchObject({
      phase: 'playing',
      round: { roundIndex: 1 },
    });
  });
});

describe('a disconnected player', () => {
  async function disconnectGuest(options) {
    const table = await server.startMatch({ turnTimeoutSeconds: null, ...options });
    await server.disconnect(table.guest, table.host);
    return table;
  }

  test('keeps the seat for under 120 s', async () => {
    const table = await disconnectGuest();

    await server.advanceTime(119_999);

    expect(await getGuestSeat(table)).toMatchObject({ isConnected: false, botLevel: null });
  });

  test('is played for by a bot after 120 s', async () => {
    const table = await disconnectGuest();

    await server.advanceTime(120_000);

    expect(await getGuestSeat(table)).toMatchObject({ player: table.guest.user, botLevel: 'easy' });
    expect((await table.host.getMatch()).seq).toBe(1);
  });

  test('takes the seat back from the bot on return', async () => {
    const table = await disconnectGuest();
    await server.advanceTime(120_000);

    await table.guest.connect();

    expect(await getGuestSeat(table)).toMatchObject({ isConnected: true, botLevel: null });
  });

  test('returns to the same seat and hand', async () => {
    const { guest } = await disconnectGuest({ gameId: 'hearts' });
    const [{ hand }] = guest.socket.listMessages('hand');
    await server.advanceTime(110_000);

    await guest.connect();

    expect(await guest.getState()).toMatchObject({ seatIndex: 1, match: { hand } });
  });

  test('keeps a lobby seat without a bot', async () => {
    const table = await server.createLobby();
    await server.disconnect(table.guest, table.host);

    await server.advanceTime(3 * MINUTE_MS);

    expect(await getGuestSeat(table)).toMatchObject({ player: table.guest.user, botLevel: null });
  });

  test('is detected when the socket was lost with its server', async () => {
    const table = await server.startMatch({ turnTimeoutSeconds: null });
    await server.restart();
    await table.host.connect();

    await server.advanceTime(30_000);

    expect((await table.host.getState()).table.seats.map((seat) => seat.isConnected)).toEqual([
      true,
      false,
    ]);
  });
});

describe('a disconnected host', () => {
  async function getHostId(client) {
    return (await client.getState()).table.hostId;
  }

  test('stays host for under 120 s', async () => {
    const { host, guest } = await server.createLobby();
    await server.disconnect(host, guest);

    await server.advanceTime(119_999);

    expect(await getHostId(guest)).toBe(host.user.id);
  });

  test('of a lobby is replaced after 120 s by a player who can start', async () => {
    const { host, guest } = await server.createLobby();
    await server.disconnect(host, guest);

    await server.advanceTime(120_000);

    expect((await guest.post('start')).status).toBe(200);
  });

  test('of a lobby stays host when a player joins after 120 s', async () => {
    const { code, host, guest } = await server.createLobby({ gameId: 'hearts' });
    await server.disconnect(guest, host);
    await host.socket.close();
    await server.advanceTime(3 * MINUTE_MS);
    const newcomer = await server.signIn();
    await newcomer.join(code);
    await newcomer.connect();

    await server.advanceTime(MINUTE_MS);

    expect(await getHostId(newcomer)).toBe(host.user.id);
  });

  test('of a match is replaced after 120 s', async () => {
    const { host, guest } = await server.startMatch({ turnTimeoutSeconds: null });
    await server.disconnect(host, guest);

    await server.advanceTime(120_000);

    expect(await getHostId(guest)).toBe(guest.user.id);
  });

  test('is replaced by the longest-seated player who is connected', async () => {
    const { code, host, guest } = await server.createLobby({ gameId: 'hearts' });
    const [third, fourth] = [await server.signIn(), await server.signIn()];
    for (const client of [third, fourth]) {
      await client.join(code);
      await client.connect();
    }
    await server.disconnect(guest, third);
    await server.disconnect(host, third);

    await server.advanceTime(120_000);

    expect(await getHostId(third)).toBe(third.user.id);
  });

  test('stays host while no other player is connected', async () => {
    const { host, guest } = await server.createLobby();
    await server.disconnect(guest, host);
    await host.socket.close();

    await server.advanceTime(3 * MINUTE_MS);

    expect(await getHostId(guest)).toBe(host.user.id);
  });
});

describe('during a match the host', () => {
  test('cannot replace an active player', async () => {
    const table = await server.startMatch();

    expect((await removeGuest(table)).body.error.code).toBe('playerNotIdle');
  });

  test('replaces a player whose turn timed out', async () => {
    const table = await server.startMatch();
    await server.advanceTime(30_000);

    await removeGuest(table);

    expect(await getGuestSeat(table)).toMatchObject({ player: null, botLevel: 'easy' });
  });

  test('replaces a disconnected player', async () => {
    const table = await server.startMatch();
    await server.disconnect(table.guest, table.host);

    expect((await removeGuest(table)).status).toBe(200);
  });

  test.each([
    [29_999, 409],
    [30_000, 200],
  ])(
    'of an untimed table, after waiting %i ms for a player, gets status %i',
    async (elapsedMs, expectedStatus) => {
      const table = await server.startMatch({ turnTimeoutSeconds: null });

      await server.advanceTime(elapsedMs);

      expect((await removeGuest(table)).status).toBe(expectedStatus);
    },
  );
});

describe('an idle table', () => {
  function getLatestStatus(client) {
    return client.socket.listMessages('seat-update').at(-1).table.status;
  }

  test('closes after 30 minutes, and its code is no longer found', async () => {
    const { code, host, guest } = await server.createLobby();

    await server.advanceTime(30 * MINUTE_MS);

    expect(getLatestStatus(host)).toBe('closed');
    expect((await guest.join(code)).body.error.code).toBe('tableNotFound');
  });

  test("stays open for 30 minutes after a player's move", async () => {
    const { host } = await server.startMatch({ turnTimeoutSeconds: null });
    await server.advanceTime(MINUTE_MS);
    await playPendingMoves([host]);

    await server.advanceTime(30 * MINUTE_MS - 1);

    expect(getLatestStatus(host)).toBe('playing');
  });

  test('abandons a match in which only timeouts and bots have moved', async () => {
    const { host } = await server.startMatch({
      turnTimeoutSeconds: 60,
      houseRules: { matchLength: 100 },
    });
    const { matchId } = await host.getMatch();

    await server.advanceTime(30 * MINUTE_MS);

    expect((await host.requestBody('GET', `/matches/${matchId}`)).status).toBe('abandoned');
  });
});
