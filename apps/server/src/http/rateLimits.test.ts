import { CLOSE_CODES } from '@card-table/protocol';
import { ServerFixture } from '../../test/ServerFixture';
import { createRandomValue, sendRequest } from '../../test/TestClient';

const variables = {
  GUESTS_PER_HOUR: '2',
  FAILED_LOOKUPS_PER_MINUTE: '2',
  EMOJIS_PER_MINUTE: '2',
  LIVE_MESSAGES_PER_MINUTE: '3',
};
const server = new ServerFixture({ variables });

async function collectStatuses(inputs, send) {
  const statuses = [];
  for (const input of inputs) statuses.push((await send(input)).status);
  return statuses;
}

function signIn(deviceId, headers) {
  return sendRequest(`${server.url}/auth/guest`, { method: 'POST', body: { deviceId }, headers });
}

function signInFrom(address) {
  return signIn(createRandomValue(), { 'X-Forwarded-For': address });
}

const ADDRESSES = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

test('guest creation is limited, whatever X-Forwarded-For says', async () => {
  expect(await collectStatuses(ADDRESSES, signInFrom)).toEqual([200, 200, 429]);
});

test('X-Forwarded-For identifies the client behind a trusted proxy', async () => {
  await server.restart({ variables: { ...variables, TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1' } });

  expect(await collectStatuses(ADDRESSES, signInFrom)).toEqual([200, 200, 200]);
});

test.each([
  ['one IPv6 /64 share', ['2001:db8::1', '2001:db8::2', '2001:db8::3'], 429],
  ['different IPv6 /64s do not share', ['2001:db8::1', '2001:db8:0:1::1', '2001:db8:0:2::1'], 200],
  ['IPv4 mapped to IPv6 do not share', ADDRESSES.map((address) => `::ffff:${address}`), 200],
])('the addresses of %s a limit', async (_title, addresses, expectedLastStatus) => {
  await server.restart({ variables: { ...variables, TRUSTED_PROXIES: '127.0.0.1' } });

  expect(await collectStatuses(addresses, signInFrom)).toEqual([200, 200, expectedLastStatus]);
});

test('an X-Forwarded-For that is no address is refused behind a trusted proxy', async () => {
  await server.restart({ variables: { ...variables, TRUSTED_PROXIES: '127.0.0.1' } });

  expect((await signInFrom('unknown')).body.error.params.field).toBe('X-Forwarded-For');
});

test('signing in again does not count as guest creation', async () => {
  const deviceId = createRandomValue();

  expect(await collectStatuses([deviceId, deviceId, deviceId], signIn)).toEqual([200, 200, 200]);
});

test('after too many failed look-ups even a valid code is refused', async () => {
  const { code, guest } = await server.createLobby();

  expect(await collectStatuses(['ZZZZZZ', 'ZZZZZZ', code], (input) => guest.join(input))).toEqual([
    404, 404, 429,
  ]);
});

test('successful look-ups are not limited', async () => {
  const { code, guest } = await server.createLobby();

  expect(await collectStatuses([code, code, code], (input) => guest.join(input))).toEqual([
    200, 200, 200,
  ]);
});

test('the landing page counts failed look-ups too', async () => {
  const codes = ['ZZZZZZ', 'ZZZZZZ', 'ZZZZZZ'];

  expect(await collectStatuses(codes, (code) => fetch(`${server.url}/join/${code}`))).toEqual([
    404, 404, 429,
  ]);
});

test('emojis are limited, and the refusal says when to retry', async () => {
  const { guest } = await server.createLobby();
  await guest.post('emojis', { emojiId: 'fire' });
  await guest.post('emojis', { emojiId: 'fire' });

  const response = await guest.post('emojis', { emojiId: 'fire' });

  expect(response.body.error).toEqual({
    code: 'rateLimited',
    params: { retryAfterSeconds: expect.any(Number) },
  });
});

test('a socket that sends too many messages is closed', async () => {
  const { guest } = await server.createLobby();
  await guest.socket.ping();

  guest.socket.sendFrame('{"type":"ping"}');

  expect(await guest.socket.closeCode).toBe(CLOSE_CODES.invalidMessage);
});
