import { CLOSE_CODES, MAX_SOCKETS_PER_USER } from '@card-table/protocol';
import { ServerFixture } from '../../test/ServerFixture';
import { createRandomValue } from '../../test/TestClient';
import { TestSocket } from '../../test/TestSocket';
import { hashDeviceId, insertSession } from '../auth/sessionRepository';

const server = new ServerFixture();

const createMoveBody = (move) => ({ moveId: 'first', promptId: 0, move });

test.each([
  ['/auth/guest', { deviceId: 'short' }],
  ['/auth/guest', { deviceId: 'a'.repeat(64), avatarId: 'dragon' }],
  ['/tables', '{"gameId":'],
  ['/tables', 'null'],
  ['/tables', '[]'],
  ['/tables', { gameId: 'war', turnTimeoutSeconds: 1 }],
  ['/tables', { gameId: 'war', isAdmin: true }],
  ['/tables/join', { code: 123456 }],
  ['/tables/:id/emojis', { emojiId: '<script>' }],
  ['/tables/:id/bots', { botLevel: 'easy', seatIndex: -1 }],
  ['/tables/:id/nonce', { matchId: '1', nonce: 'z' }],
  ['/tables/:id/moves', {}],
  ['/tables/:id/moves', createMoveBody({ action: 'cheat' })],
  ['/tables/:id/moves', createMoveBody({ action: 'play', cards: 'AS' })],
  ['/tables/:id/moves', createMoveBody({ action: 'play', choice: '\u0000' })],
  ['/tables/:id/moves', createMoveBody({ action: 'play', slotIndex: 0.5 })],
  ['/tables/:id/moves', '{"moveId":"a","promptId":0,"move":{"__proto__":{"action":"play"}}}'],
])('POST %s with %j is refused and changes nothing', async (route, body) => {
  const { host } = await server.startMatch();
  const expectedState = await host.getState();

  const response = await host.request('POST', route.replace(':id', host.tableId), body);

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalidRequest' } } });
  expect(await host.getState()).toEqual(expectedState);
});

test('an invalid request names its field', async () => {
  const client = await server.signIn();

  const response = await client.request('POST', '/tables', { gameId: 'war', seatCount: 'many' });

  expect(response.body.error.params).toEqual({
    field: 'seatCount',
    reason: '"seatCount" must be a number',
  });
});

test('an oversized body is refused', async () => {
  const client = await server.signIn();

  const response = await client.request('POST', '/tables', { gameId: 'x'.repeat(16_384) });

  expect(response).toEqual({
    status: 413,
    body: { error: { code: 'payloadTooLarge', params: { maxBytes: 16_384 } } },
  });
});

test('an oversized body without a Content-Length is refused', async () => {
  const body = new Blob(['x'.repeat(16_385)]).stream();

  const response = await fetch(`${server.url}/auth/guest`, {
    method: 'POST',
    body,
    duplex: 'half',
  });

  expect(response.status).toBe(413);
});

test.each([
  ['/tables/1/state', 'tableNotFound'],
  ['/tables/00000000-0000-0000-0000-000000000000/state', 'tableNotFound'],
  ['/matches/%00', 'matchNotFound'],
  ['/unknown', 'routeNotFound'],
  ['/live', 'routeNotFound'],
])('GET %s answers 404 with %s', async (path, expectedCode) => {
  const client = await server.signIn();

  expect(await client.request('GET', path)).toMatchObject({
    status: 404,
    body: { error: { code: expectedCode } },
  });
});

describe('limits', () => {
  test('a body of exactly the limit is accepted', async () => {
    const client = await server.signIn();

    const response = await client.request('POST', '/tables', '{"gameId":"war"}'.padEnd(16_384));

    expect(response.status).toBe(200);
  });

  test('concurrent creations leave a user with one open table', async () => {
    const client = await server.signIn();

    await Promise.all([1, 2, 3, 4].map(() => client.createTable({ gameId: 'war' })));

    const openTables = server.database.selectFrom('tables').where('status', '<>', 'closed');
    expect(await openTables.select('id').execute()).toHaveLength(1);
  });

  describe('with the maximum of sockets', () => {
    let devices;

    async function addDevice() {
      const deviceId = createRandomValue();
      await insertSession(server.database, devices[0].user.id, hashDeviceId(deviceId), new Date());
      return server.signIn({ deviceId });
    }

    beforeEach(async () => {
      devices = [await server.signInAccount()];
      while (devices.length < MAX_SOCKETS_PER_USER) devices.push(await addDevice());
      await Promise.all(devices.map((device) => device.openSocket()));
    });

    test("another of the user's devices is refused", async () => {
      const { token } = await addDevice();
      const socket = await TestSocket.open(server.url);

      const reply = await socket.request({ type: 'auth', token }, 'error');

      expect(reply.error).toEqual({ code: 'tooManySockets', params: { max: 10 } });
      expect(await socket.closeCode).toBe(CLOSE_CODES.tooManySockets);
    });

    test('a device can replace its own socket', async () => {
      const socket = await devices[0].openSocket();

      expect(await socket.ping()).toMatchObject({ type: 'pong' });
    });
  });
});

describe('with MIN_PROTOCOL_VERSION=2', () => {
  const [appStoreUrl, playStoreUrl] = [
    'https://store.example/ios',
    'https://store.example/android',
  ];
  const expectedError = {
    code: 'updateRequired',
    params: { minProtocolVersion: 2, appStoreUrl, playStoreUrl },
  };
  let client;

  beforeEach(async () => {
    client = await server.signIn();
    const storeUrls = { APP_STORE_URL: appStoreUrl, PLAY_STORE_URL: playStoreUrl };
    await server.restart({ variables: { MIN_PROTOCOL_VERSION: '2', ...storeUrls } });
  });

  test.each([
    ['POST', '/auth/guest'],
    ['GET', '/me'],
  ])('%s %s without a version asks for an update', async (method, path) => {
    expect(await client.request(method, path)).toEqual({
      status: 426,
      body: { error: expectedError },
    });
  });

  test.each(['2', '3', '999'])('version %s is served', async (version) => {
    const headers = { Authorization: `Bearer ${client.token}`, 'X-Protocol-Version': version };

    expect((await fetch(`${server.url}/me`, { headers })).status).toBe(200);
  });

  test('a page needs no version', async () => {
    expect((await fetch(`${server.url}/terms`)).status).toBe(200);
  });

  test('a socket without a version is asked to update, then closed', async () => {
    const socket = await TestSocket.open(server.url);

    const reply = await socket.request({ type: 'auth', token: client.token }, 'error');

    expect(reply.error).toEqual(expectedError);
    expect(await socket.closeCode).toBe(CLOSE_CODES.updateRequired);
  });
});
