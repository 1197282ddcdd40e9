// The two servers share no PubSub, so every message between them is lost.
import { CLOSE_CODES, HEARTBEAT_TIMEOUT_MS } from '@card-table/protocol';
import { listFriends, makeFriends } from '../../test/friends';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

test('a socket is closed although its revocation was lost', async () => {
  const client = await server.signIn();
  const socket = await client.openSocket();
  client.server = await server.startServer();

  await client.requestBody('POST', '/auth/sign-out');
  await server.clock.advance(HEARTBEAT_TIMEOUT_MS / 2);

  expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
});

test('a heartbeat reports a removal whose event was lost', async () => {
  const { host, guest } = await server.createLobby();
  host.server = await server.startServer();

  await host.requestBody('DELETE', `/tables/${host.tableId}/seats/1`);
  await guest.socket.ping();

  expect(guest.socket.listMessages('subscribe-error')).toMatchObject([
    { tableId: host.tableId, error: { code: 'notMember' } },
  ]);
});

test('a friend is listed as online although their status event was lost', async () => {
  const [observer, friend] = await Promise.all([server.signInAccount(), server.signInAccount()]);
  await makeFriends(observer, friend);
  friend.server = await server.startServer();

  await (await friend.openSocket()).ping();

  expect((await listFriends(observer)).friends).toMatchObject([{ isOnline: true }]);
});
