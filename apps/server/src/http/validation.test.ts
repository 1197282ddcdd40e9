import { ServerFixture } from '../../test/ServerFixture';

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
