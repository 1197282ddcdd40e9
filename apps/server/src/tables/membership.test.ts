import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

async function createTable(request = { gameId: 'war' }) {
  const host = await server.signIn();
  return { host, code: await host.createTable(request) };
}

async function listPlayerIds(client) {
  return (await client.getState()).table.seats.map((seat) => seat.player?.id ?? null);
}

describe('creating a table', () => {
  test('gives a code, a link and a lobby with the host in one of two seats', async () => {
    const { host, code } = await createTable();

    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(await host.getState()).toMatchObject({
      joinUrl: `https://cardtable.example/join/${code}`,
      table: {
        status: 'lobby',
        hostId: host.user.id,
        turnTimeoutSeconds: 30,
        seats: [{ player: host.user }, { player: null }],
      },
    });
  });

  test('shows its house rules to a player who joins', async () => {
    const { code } = await createTable({ gameId: 'hearts', houseRules: { noPassing: true } });
    const guest = await server.signIn();

    await guest.join(code);

    expect((await guest.getState()).table.houseRules).toEqual({ noPassing: true });
  });

  test.each([
    [{ gameId: 'chess' }, 'gameNotFound'],
    [{ gameId: 'hearts', seatCount: 6 }, 'invalidSeatCount'],
    [{ gameId: 'hearts', houseRules: { matchLength: 7 } }, 'invalidHouseRules'],
    [{ gameId: 'hearts', houseRules: { constructor: true } }, 'invalidHouseRules'],
  ])('with %j is refused with %s', async (request, expectedCode) => {
    const host = await server.signIn();

    expect((await host.request('POST', '/tables', request)).body.error.code).toBe(expectedCode);
  });

  test('twice at once leaves the user at one open table', async () => {
    const host = await server.signIn();

    await Promise.all([host.createTable({ gameId: 'war' }), host.createTable({ gameId: 'war' })]);

    const openTables = await server.database
      .selectFrom('tables')
      .select('id')
      .where('status', '=', 'lobby')
      .execute();
    expect(openTables).toHaveLength(1);
  });

  test('during a match is refused', async () => {
    const { host } = await server.startMatch();

    const response = await host.request('POST', '/tables', { gameId: 'war' });

    expect(response.body.error).toEqual({
      code: 'alreadyInMatch',
      params: { tableId: host.tableId },
    });
  });
});

describe('joining', () => {
  test('with a lowercase code seats the player in the same lobby', async () => {
    const { host, code } = await createTable();
    const guest = await server.signIn();

    await guest.join(code.toLowerCase());

    expect(await listPlayerIds(host)).toEqual([host.user.id, guest.user.id]);
  });

  test('is published to the lobby', async () => {
    const { host, code } = await createTable();
    await host.connect();
    const guest = await server.signIn();

    await guest.join(code);

    await server.receiveEvents();
    expect(host.socket.listMessages('seat-update')).toMatchObject([
      { table: { seats: [{}, { player: guest.user }] } },
    ]);
  });

  test('again during a match keeps the seat', async () => {
    const { code, host, guest } = await server.startMatch();

    await guest.join(code);

    expect(await listPlayerIds(guest)).toEqual([host.user.id, guest.user.id]);
  });

  test('gives the last seat to exactly one of several racing players', async () => {
    const { code } = await createTable();
    const players = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));

    const responses = await Promise.all(players.map((player) => player.join(code)));

    const outcomes = responses.map((response) => response.body.error?.code ?? 'seated');
    expect(outcomes.sort()).toEqual(['seated', 'tableFull', 'tableFull', 'tableFull']);
  });

  test('a match in progress is refused', async () => {
    const { code } = await server.startMatch();
    const latecomer = await server.signIn();

    expect((await latecomer.join(code)).body.error.code).toBe('matchInProgress');
  });

  test.each(['ZZZZZZ', 'not a code'])('with %j finds no table', async (code) => {
    const player = await server.signIn();

    expect(await player.join(code)).toEqual({
      status: 404,
      body: { error: { code: 'tableNotFound', params: {} } },
    });
  });

  test('another lobby frees the previous seat', async () => {
    const { host, guest } = await server.createLobby();
    const { code } = await createTable();

    await guest.join(code);

    expect(await listPlayerIds(host)).toEqual([host.user.id, null]);
  });

  test('a full table keeps the previous seat', async () => {
    const { host, guest } = await server.createLobby();
    const { code } = await server.createLobby();

    await guest.join(code);

    expect(await listPlayerIds(host)).toEqual([host.user.id, guest.user.id]);
  });

  test("each other's lobbies at once seats both players", async () => {
    const first = await server.createLobby({ gameId: 'hearts' });
    const second = await server.createLobby({ gameId: 'hearts' });

    const responses = await Promise.all([
      first.guest.join(second.code),
      second.guest.join(first.code),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });
});

describe('leaving', () => {
  test('as host makes the longest-seated player host, whatever the seat order', async () => {
    const { code, host, guest } = await server.createLobby({ gameId: 'hearts' });
    await (await server.signIn()).join(code);
    await host.post('seats/swap', { firstSeatIndex: 1, secondSeatIndex: 3 });

    await host.post('leave');

    expect((await guest.getState()).table.hostId).toBe(guest.user.id);
  });

  test('as the last player closes the table', async () => {
    const { host, code } = await createTable();
    await host.post('bots', { botLevel: 'easy' });

    await host.post('leave');

    expect((await host.join(code)).body.error.code).toBe('tableNotFound');
  });
});

describe('the active table', () => {
  test("is the table of the user's seat", async () => {
    const { code, guest } = await server.startMatch();

    expect(await guest.requestBody('GET', '/me/table')).toEqual({
      table: { id: guest.tableId, code, gameId: 'war', customGameName: null, status: 'playing' },
    });
  });

  test('is null after leaving', async () => {
    const { guest } = await server.createLobby();

    await guest.post('leave');

    expect(await guest.requestBody('GET', '/me/table')).toEqual({ table: null });
  });
});
