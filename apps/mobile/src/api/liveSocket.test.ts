import { CLOSE_CODES, PROTOCOL_VERSION, HEARTBEAT_INTERVAL_MS } from '@card-table/protocol';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { FakeWebSocket } from '../../test/fakeWebSocket';
import { openLiveSocket, REPLY_TIMEOUT_MS } from './liveSocket';
import { requiredUpdate } from './requiredUpdate';
import { subscribeToResume } from './resumeEvents';

const ABNORMAL_CLOSURE = 1006;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // The largest jitter, so that each backoff delay is its maximum.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  FakeWebSocket.instances = [];
  globalThis.WebSocket = FakeWebSocket;
});

afterEach(() => jest.clearAllTimers());

const getLatestConnection = () => FakeWebSocket.instances.at(-1);

async function openAcceptedSocket() {
  const session = { getToken: jest.fn().mockResolvedValue('token'), discardToken: jest.fn() };
  const listener = { onMessage: jest.fn(), onDisconnect: jest.fn() };
  const socket = openLiveSocket('https://server.test', session, listener, subscribeToResume);
  await jest.advanceTimersByTimeAsync(0);
  const connection = getLatestConnection();
  connection.accept();
  return { socket, connection, session, listener };
}

async function measureReconnectDelayMs() {
  const failedConnection = getLatestConnection();
  const failedAt = Date.now();
  failedConnection.closeFromServer(ABNORMAL_CLOSURE);
  while (getLatestConnection() === failedConnection) await jest.advanceTimersByTimeAsync(100);
  return Date.now() - failedAt;
}

test('sends the token as the first message, not in the URL', async () => {
  const { connection } = await openAcceptedSocket();

  expect(connection).toMatchObject({
    url: 'wss://server.test/live',
    sentMessages: [{ type: 'auth', token: 'token', protocolVersion: PROTOCOL_VERSION }],
  });
});

test('sends a ping at the heartbeat interval', async () => {
  const { connection } = await openAcceptedSocket();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(connection.sentMessages.at(-1)).toEqual({ type: 'ping' });
});

test('reports a lost connection when a ping gets no reply', async () => {
  const { listener } = await openAcceptedSocket();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS);

  expect(listener.onDisconnect).toHaveBeenCalledWith('lost');
});

test('keeps a connection that answers its ping', async () => {
  const { connection, listener } = await openAcceptedSocket();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  connection.deliver({ type: 'pong', position: null });
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

test('doubles the reconnect delay up to 8 seconds', async () => {
  await openAcceptedSocket();

  const delaysMs = [];
  while (delaysMs.length < 6) delaysMs.push(await measureReconnectDelayMs());

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 8000]);
});

test('resets the reconnect delay after a heartbeat', async () => {
  await openAcceptedSocket();
  await measureReconnectDelayMs();

  getLatestConnection().accept();
  getLatestConnection().deliver({ type: 'pong', position: null });

  expect(await measureReconnectDelayMs()).toBe(500);
});

test('discards a token that the server refuses', async () => {
  const { connection, session } = await openAcceptedSocket();

  connection.closeFromServer(CLOSE_CODES.unauthorized);

  expect(session.discardToken).toHaveBeenCalledWith('token');
});

test('does not reconnect after a newer connection replaced it', async () => {
  const { connection } = await openAcceptedSocket();

  connection.closeFromServer(CLOSE_CODES.replaced);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('reconnects at once when the app returns to the foreground', async () => {
  await openAcceptedSocket();
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  notifyAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('reconnects at once when the network changes', async () => {
  await openAcceptedSocket();
  const [notifyNetwork] = NetInfo.addEventListener.mock.lastCall;

  notifyNetwork({ type: 'wifi', isConnected: true });
  notifyNetwork({ type: 'cellular', isConnected: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('ignores a late close of a connection that it has replaced', async () => {
  const { socket, connection, listener } = await openAcceptedSocket();
  socket.reconnect();

  connection.closeFromServer(CLOSE_CODES.replaced);

  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

test('stops reconnecting once closed', async () => {
  const { socket, connection } = await openAcceptedSocket();
  connection.closeFromServer(ABNORMAL_CLOSURE);

  socket.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

describe('after the server refuses the version', () => {
  const params = { appStoreUrl: 'https://store.test/app' };

  beforeEach(async () => {
    const { connection } = await openAcceptedSocket();
    connection.deliver({ type: 'error', error: { code: 'updateRequired', params } });
    connection.closeFromServer(CLOSE_CODES.updateRequired);
  });

  test('the store link is recorded', () => {
    expect(requiredUpdate.storeUrls).toEqual(params);
  });

  test('no timer reconnects', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});
