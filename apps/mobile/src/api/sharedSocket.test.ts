import { createSharedSocket } from './sharedSocket';

const AUTHENTICATED = { type: 'authenticated', userId: 'camille' };

function setUp() {
  const socket = { send: jest.fn(), skipBackoff: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn(() => socket);
  const openSharedSocket = createSharedSocket(openSocket);
  function openHandle() {
    const listener = { onMessage: jest.fn(), onDisconnect: jest.fn() };
    return { ...openSharedSocket(listener), ...listener };
  }
  const firstHandle = openHandle();
  const connection = openSocket.mock.lastCall[0];
  connection.onMessage(AUTHENTICATED);
  return { socket, openSocket, connection, firstHandle, openHandle };
}

test('two handles receive the events of one socket', () => {
  const { openSocket, connection, firstHandle, openHandle } = setUp();
  const secondHandle = openHandle();

  connection.onMessage({ type: 'friends-changed' });

  expect(openSocket).toHaveBeenCalledTimes(1);
  expect(firstHandle.onMessage).toHaveBeenLastCalledWith({ type: 'friends-changed' });
  expect(secondHandle.onMessage).toHaveBeenLastCalledWith({ type: 'friends-changed' });
});

test('a later handle also receives the authenticated message', async () => {
  const secondHandle = setUp().openHandle();

  await Promise.resolve();

  expect(secondHandle.onMessage.mock.calls).toEqual([[AUTHENTICATED]]);
});

test('a handle opened during a reconnection waits for the new authentication', async () => {
  const { connection, openHandle } = setUp();
  connection.onConnecting();

  const secondHandle = openHandle();
  await Promise.resolve();

  expect(secondHandle.onMessage).not.toHaveBeenCalled();
});

test('a handle opened while disconnected skips the backoff', () => {
  const { socket, connection, openHandle } = setUp();
  connection.onDisconnect('lost');

  openHandle();

  expect(socket.skipBackoff).toHaveBeenCalledTimes(1);
});

test("closing a table's handle unsubscribes and keeps the socket", () => {
  const { socket, openHandle } = setUp();
  const tableHandle = openHandle();
  tableHandle.send({ type: 'subscribe', tableId: 'old' });

  tableHandle.close();

  expect(socket.send).toHaveBeenLastCalledWith({ type: 'unsubscribe' });
  expect(socket.close).not.toHaveBeenCalled();
});

test("closing the previous table's handle keeps the next table subscribed", () => {
  const { socket, firstHandle, openHandle } = setUp();
  firstHandle.send({ type: 'subscribe', tableId: 'old' });
  openHandle().send({ type: 'subscribe', tableId: 'new' });

  firstHandle.close();

  expect(socket.send).toHaveBeenLastCalledWith({ type: 'subscribe', tableId: 'new' });
});

test('closing the last handle closes the socket', () => {
  const { socket, firstHandle } = setUp();

  firstHandle.close();

  expect(socket.close).toHaveBeenCalledTimes(1);
});
