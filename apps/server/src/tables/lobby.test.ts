import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

function describeSeats(response) {
  return response.body.table.seats.map((seat) => seat.botLevel ?? seat.player?.id ?? 'empty');
}

function removeSeat(host, seatIndex) {
  return host.request('DELETE', `/tables/${host.tableId}/seats/${seatIndex}`);
}

test('a player marks their seat ready', async () => {
  const { guest } = await server.createLobby();

  const { table } = (await guest.post('ready', { isReady: true })).body;

  expect(table.seats[1].isReady).toBe(true);
});

test('the host turns the timer off', async () => {
  const { host, guest } = await server.createLobby();

  await host.request('PATCH', `/tables/${host.tableId}`, { turnTimeoutSeconds: null });

  expect((await guest.getState()).table.turnTimeoutSeconds).toBeNull();
});

test('the host fills every empty seat with bots', async () => {
  const { host, guest } = await server.createLobby({ gameId: 'hearts' });

  const response = await host.post('bots', { botLevel: 'hard' });

  expect(describeSeats(response)).toEqual([host.user.id, guest.user.id, 'hard', 'hard']);
});

test('the host adds a bot to one seat', async () => {
  const { host, guest } = await server.createLobby({ gameId: 'hearts' });

  const response = await host.post('bots', { botLevel: 'easy', seatIndex: 3 });

  expect(describeSeats(response)).toEqual([host.user.id, guest.user.id, 'empty', 'easy']);
});

test("a bot cannot take a player's seat", async () => {
  const { host } = await server.createLobby();

  expect((await host.post('bots', { botLevel: 'easy', seatIndex: 1 })).body.error.code).toBe(
    'seatTaken',
  );
});

test('the host swaps two seats', async () => {
  const { host, guest } = await server.createLobby();

  const response = await host.post('seats/swap', { firstSeatIndex: 0, secondSeatIndex: 1 });

  expect(describeSeats(response)).toEqual([guest.user.id, host.user.id]);
});

test('a seat beyond the table is refused', async () => {
  const { host } = await server.createLobby();

  const response = await host.post('seats/swap', { firstSeatIndex: 0, secondSeatIndex: 2 });

  expect(response.body.error).toEqual({ code: 'invalidSeat', params: { seatIndex: 2 } });
});

test('the host removes a bot', async () => {
  const { host, guest } = await server.createLobby({ gameId: 'hearts', botLevel: 'easy' });

  expect(describeSeats(await removeSeat(host, 2))).toEqual([
    host.user.id,
    guest.user.id,
    'empty',
    'easy',
  ]);
});

test('a removed player is told, and receives nothing more from the table', async () => {
  const { host, guest } = await server.createLobby();
  await server.receiveEvents();
  const startIndex = guest.socket.messages.length;

  await removeSeat(host, 1);
  await host.post('emojis', { emojiId: 'fire' });

  await server.receiveEvents();
  expect(guest.socket.messages.slice(startIndex)).toEqual([
    { type: 'unseated', tableId: host.tableId, reason: 'removed' },
    { type: 'pong', position: null },
  ]);
});

test('an emoji reaches the table with its seat', async () => {
  const { host, guest } = await server.createLobby();

  await guest.post('emojis', { emojiId: 'fire' });

  await server.receiveEvents();
  expect(host.socket.listMessages('emoji')).toEqual([
    { type: 'emoji', tableId: host.tableId, seatIndex: 1, emojiId: 'fire' },
  ]);
});

describe('starting', () => {
  test('drops the empty seats', async () => {
    const { host, guest } = await server.createLobby({ gameId: 'hearts', seatCount: 5 });
    await host.post('bots', { botLevel: 'easy', seatIndex: 4 });

    expect(describeSeats(await host.post('start'))).toEqual([host.user.id, guest.user.id, 'easy']);
  });

  test('with too few players answers how many bots are needed', async () => {
    const { host } = await server.createLobby({ gameId: 'hearts' });

    expect((await host.post('start')).body.error).toEqual({
      code: 'botsNeeded',
      params: { botCount: 1 },
    });
  });

  test('with a bot level adds only the bots that are needed', async () => {
    const { host, guest } = await server.createLobby({ gameId: 'hearts', seatCount: 5 });

    expect(describeSeats(await host.post('start', { botLevel: 'hard' }))).toEqual([
      host.user.id,
      guest.user.id,
      'hard',
    ]);
  });
});

const HOST_REQUESTS = [
  ['PATCH', '', { turnTimeoutSeconds: 15 }],
  ['POST', '/bots', { botLevel: 'easy' }],
  ['POST', '/seats/swap', { firstSeatIndex: 0, secondSeatIndex: 1 }],
  ['POST', '/start', {}],
  ['POST', '/rematch', {}],
];

test.each([...HOST_REQUESTS, ['DELETE', '/seats/0', {}]])(
  '%s /tables/:id%s is for the host only',
  async (method, route, body) => {
    const { guest } = await server.createLobby();

    expect(
      (await guest.request(method, `/tables/${guest.tableId}${route}`, body)).body.error.code,
    ).toBe('notHost');
  },
);

test.each(HOST_REQUESTS)(
  '%s /tables/:id%s is refused during a match',
  async (method, route, body) => {
    const { host } = await server.startMatch();

    expect(
      (await host.request(method, `/tables/${host.tableId}${route}`, body)).body.error.code,
    ).toBe('matchInProgress');
  },
);

test.each([
  ...HOST_REQUESTS,
  ['GET', '/state', undefined],
  ['DELETE', '/seats/1', {}],
  ['POST', '/leave', {}],
  ['POST', '/ready', { isReady: true }],
  ['POST', '/emojis', { emojiId: 'fire' }],
  ['POST', '/nonce', { matchId: '00000000-0000-0000-0000-000000000000', nonce: 'a'.repeat(64) }],
  ['POST', '/moves', { moveId: 'first', promptId: 0, move: { action: 'pass' } }],
])('%s /tables/:id%s is refused to a non-member', async (method, route, body) => {
  const { host } = await server.startMatch();
  const outsider = await server.signIn();

  const response = await outsider.request(method, `/tables/${host.tableId}${route}`, body);

  expect(response).toEqual({ status: 403, body: { error: { code: 'notMember', params: {} } } });
});
