import { ApiError } from '../../api/apiError';
import { connectToTable } from './connectToTable';

const tableId = 'table';
const matchId = 'match';
const table = {
  id: tableId,
  version: 5,
  seats: [{ index: 0, player: { id: 'user' } }],
  match: { id: matchId },
};

const view = { promptId: 1, round: { zones: { stock: ['?'] }, state: {} } };
const patch = { status: { promptId: 2 }, zones: { stock: [], discard: ['QS'] }, state: {} };

const createSnapshot = (seq) => ({
  table,
  userId: 'user',
  seatIndex: 0,
  match: { matchId, seq, view },
});
const flushPromises = () => new Promise(setImmediate);

function connect() {
  const getState = jest.fn().mockResolvedValue(createSnapshot(3));
  const socket = { send: jest.fn(), reportFailure: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn(() => socket);
  const listener = { onUpdate: jest.fn(), onStatusChange: jest.fn(), onExit: jest.fn() };
  const api = { openSocket, getTableApi: () => ({ getState }) };
  const connection = connectToTable(api, tableId, listener);

  const deliver = openSocket.mock.lastCall[0].onMessage;
  deliver({ type: 'authenticated', userId: 'user' });
  return {
    connection,
    getState,
    socket,
    listener,
    deliver,
    deliverMove(seq) {
      deliver({ type: 'move', tableId, matchId, seq, events: ['public'] });
      deliver({ type: 'state', tableId, matchId, seq });
    },
    listSeqs: () => listener.onUpdate.mock.calls.map(([{ snapshot }]) => snapshot.match?.seq),
  };
}

async function connectAtSeq3() {
  const client = connect();
  client.deliver({ type: 'subscribed', tableId });
  await flushPromises();
  return client;
}

test('does not fetch the state before the subscription is confirmed', () => {
  const { getState } = connect();

  expect(getState).not.toHaveBeenCalled();
});

test('applies the newer of the moves that arrived during the fetch', async () => {
  const { deliver, deliverMove, listSeqs } = connect();

  deliver({ type: 'subscribed', tableId });
  deliverMove(3);
  deliverMove(4);
  await flushPromises();

  expect(listSeqs()).toEqual([3, 4]);
});

test('publishes a state with its hand and the events as the seat sees them', async () => {
  const { deliver, deliverMove, listener } = await connectAtSeq3();
  const hand = { zones: { 'hand:0': ['QS'] } };
  listener.onUpdate.mockClear();

  deliver({ type: 'hand', tableId, matchId, seq: 4, hand, events: ['private'] });
  deliverMove(4);

  expect(listener.onUpdate.mock.calls).toMatchObject([
    [{ snapshot: { match: { seq: 4, hand } }, events: ['private'] }],
  ]);
});

test('keeps the hand when a move has no hand event', async () => {
  const { deliver, deliverMove, listener } = await connectAtSeq3();
  const hand = { zones: { 'hand:0': ['QS'] } };
  deliver({ type: 'hand', tableId, matchId, seq: 4, hand, events: [] });
  deliverMove(4);

  deliverMove(5);

  expect(listener.onUpdate.mock.lastCall[0].snapshot.match).toMatchObject({ seq: 5, hand });
});

test('applies a patch to the view of the previous move', async () => {
  const { deliver, listener } = await connectAtSeq3();

  deliver({ type: 'patch', tableId, matchId, seq: 4, events: [], patch });

  expect(listener.onUpdate.mock.lastCall[0].snapshot.match.view).toEqual({
    promptId: 2,
    round: { zones: { discard: ['QS'] }, state: {} },
  });
});

test('fetches the state instead of applying a patch after a gap', async () => {
  const { getState, deliver, listSeqs } = await connectAtSeq3();

  deliver({ type: 'patch', tableId, matchId, seq: 5, events: [], patch });

  expect([getState.mock.calls.length, listSeqs()]).toEqual([2, [3]]);
});

test('fetches the hand again after the first move that follows a takeover', async () => {
  const { getState, deliver, deliverMove, listener } = connect();
  getState.mockResolvedValueOnce({ ...createSnapshot(3), seatIndex: null });
  deliver({ type: 'subscribed', tableId });
  await flushPromises();
  deliver({ type: 'seat-update', table: { ...table, version: 6 } });
  await flushPromises();
  const hand = { zones: { 'hand:0': ['QS'] } };
  getState.mockResolvedValue({ ...createSnapshot(4), match: { matchId, seq: 4, view, hand } });

  deliverMove(4);
  await flushPromises();

  expect(listener.onUpdate.mock.lastCall[0].snapshot.match.hand).toEqual(hand);
});

test('fetches the state after a gap in the moves', async () => {
  const { getState, deliverMove, listSeqs } = await connectAtSeq3();
  getState.mockResolvedValue(createSnapshot(5));

  deliverMove(5);
  await flushPromises();

  expect([getState.mock.calls.length, listSeqs()]).toEqual([2, [3, 5]]);
});

test.each([
  [{ version: 5, seq: 3 }, 1],
  [{ version: 5, seq: 4 }, 2],
  [{ version: 6, seq: 3 }, 2],
])('after a heartbeat at %j, has fetched the state %d times', async (position, fetchCount) => {
  const { getState, deliver } = await connectAtSeq3();

  deliver({ type: 'pong', position });

  expect(getState).toHaveBeenCalledTimes(fetchCount);
});

test('discards a table view with an older version', async () => {
  const { deliver, listener } = await connectAtSeq3();

  deliver({ type: 'seat-update', table: { ...table, version: 4 } });

  expect(listener.onUpdate).toHaveBeenCalledTimes(1);
});

test('drops the finished match when a rematch is committed', async () => {
  const { deliver, listener } = await connectAtSeq3();

  deliver({ type: 'seat-update', table: { ...table, version: 6, match: { id: 'rematch' } } });

  expect(listener.onUpdate.mock.lastCall[0].snapshot.match).toBeNull();
});

test('ignores a removal from another table', async () => {
  const { deliver, listener } = await connectAtSeq3();

  deliver({ type: 'unseated', tableId: 'other', reason: 'left' });

  expect(listener.onExit).not.toHaveBeenCalled();
});

test('reconnects when the state cannot be fetched', async () => {
  const { getState, deliver, socket } = connect();
  getState.mockRejectedValue(new ApiError('offline'));

  deliver({ type: 'subscribed', tableId });
  await flushPromises();

  expect(socket.reportFailure).toHaveBeenCalledTimes(1);
});

test('does not fetch the state after the player was removed', async () => {
  const { connection, getState, deliver } = await connectAtSeq3();
  deliver({ type: 'unseated', tableId, reason: 'removed' });

  connection.refetch();

  expect(getState).toHaveBeenCalledTimes(1);
});

test('a display that awaits approval subscribes again at each heartbeat', () => {
  const { deliver, socket } = connect();
  deliver({ type: 'subscribe-error', tableId, error: { code: 'approvalPending' } });
  socket.send.mockClear();

  deliver({ type: 'pong', position: null });

  expect(socket.send.mock.calls).toEqual([[{ type: 'subscribe', tableId }]]);
});

test('fetches the timer again when the table is paused', async () => {
  const { deliver, getState } = await connectAtSeq3();

  deliver({ type: 'seat-update', table: { ...table, version: 6, pausedBySeatIndex: 0 } });

  expect(getState).toHaveBeenCalledTimes(2);
});

describe('a display that was removed while disconnected', () => {
  async function connectDisplay() {
    const client = connect();
    client.getState.mockResolvedValueOnce({
      ...createSnapshot(3),
      seatIndex: null,
      isDisplay: true,
    });
    client.deliver({ type: 'subscribed', tableId });
    await flushPromises();
    client.listener.onUpdate.mockClear();
    return client;
  }

  test("does not publish the state of its user's seat", async () => {
    const { deliver, listener } = await connectDisplay();

    deliver({ type: 'subscribed', tableId });
    await flushPromises();

    expect([listener.onUpdate.mock.calls, listener.onExit.mock.calls]).toEqual([
      [],
      [['displayRemoved']],
    ]);
  });

  test('exits as removed when its subscription is refused', async () => {
    const { deliver, listener } = await connectDisplay();

    deliver({ type: 'subscribe-error', tableId, error: { code: 'notMember' } });

    expect(listener.onExit).toHaveBeenCalledWith('displayRemoved');
  });
});
