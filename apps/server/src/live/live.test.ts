import { CLOSE_CODES } from '@card-table/protocol';
import { playPendingMoves } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { TestSocket } from '../../test/TestSocket';

const CLOSE_MESSAGE_TOO_BIG = 1009;

const server = new ServerFixture();

test('a non-member cannot subscribe, and receives nothing from the table', async () => {
  const { host, guest } = await server.startMatch();
  const outsider = await server.signIn();
  const socket = await outsider.openSocket();

  await socket.subscribe(host.tableId);
  await playPendingMoves([host, guest]);

  await server.receiveEvents();
  expect(socket.messages).toEqual([
    { type: 'authenticated', userId: outsider.user.id },
    { type: 'subscribe-error', tableId: host.tableId, error: { code: 'notMember', params: {} } },
    { type: 'pong', position: null },
  ]);
});

test.each([
  { type: 'auth', token: 'not-a-token' },
  { type: 'subscribe', tableId: '00000000-0000-0000-0000-000000000000' },
])('a first message %j closes the socket as unauthorized', async (message) => {
  const socket = await TestSocket.open(server.url);

  socket.sendFrame(JSON.stringify(message));

  expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
});

test.each([
  ['text that is not JSON', '{', CLOSE_CODES.invalidMessage],
  ['null', 'null', CLOSE_CODES.invalidMessage],
  ['a move', '{"type":"move"}', CLOSE_CODES.invalidMessage],
  ['a malformed table id', '{"type":"subscribe","tableId":"1"}', CLOSE_CODES.invalidMessage],
  ['binary data', Buffer.from('{"type":"ping"}'), CLOSE_CODES.invalidMessage],
  ['an oversized frame', 'x'.repeat(2_049), CLOSE_MESSAGE_TOO_BIG],
])('%s closes the socket', async (_title, frame, expectedCode) => {
  const socket = await (await server.signIn()).openSocket();

  socket.sendFrame(frame);

  expect(await socket.closeCode).toBe(expectedCode);
});

test('a heartbeat reply carries the committed position', async () => {
  const { host, guest } = await server.startMatch();
  await playPendingMoves([host, guest]);
  const { id, version } = (await host.getState()).table;

  expect(await host.socket.ping()).toEqual({
    type: 'pong',
    position: { tableId: id, version, seq: 2 },
  });
});

test('a socket that is silent for 30 s is closed', async () => {
  const { guest } = await server.createLobby();

  await server.clock.advance(30_000);

  expect(await guest.socket.closeCode).toBe(CLOSE_CODES.heartbeatTimeout);
});

test("a device's new socket replaces its old one, and the seat stays connected", async () => {
  const { host, guest } = await server.createLobby();
  const oldSocket = guest.socket;

  await guest.connect();

  expect(await oldSocket.closeCode).toBe(CLOSE_CODES.replaced);
  expect((await host.getState()).table.seats[1].isConnected).toBe(true);
});

test('a socket of protocol version 3 receives each table event once', async () => {
  const { host, guest } = await server.createLobby();
  await guest.connect(3);

  await host.post('emojis', { emojiId: 'fire' });

  await server.receiveEvents();
  expect(guest.socket.listMessages('emoji')).toHaveLength(1);
});

test('subscribing twice delivers each event once', async () => {
  const { host, guest } = await server.createLobby();
  await guest.socket.subscribe(guest.tableId);

  await host.post('emojis', { emojiId: 'fire' });

  await server.receiveEvents();
  expect(guest.socket.listMessages('emoji')).toHaveLength(1);
});

test('unsubscribing marks the seat disconnected', async () => {
  const { host, guest } = await server.createLobby();

  guest.socket.sendFrame('{"type":"unsubscribe"}');

  await server.receiveEvents();
  expect((await host.getState()).table.seats[1].isConnected).toBe(false);
});
