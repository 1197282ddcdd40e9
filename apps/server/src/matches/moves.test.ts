import { applyViewPatch, createPlayMove, getGame, getHand, PASS_MOVE } from '@card-table/engine';
import { PATCH_PROTOCOL_VERSION } from '@card-table/protocol';
import {
  chooseEasyMove,
  isFinished,
  playPendingMoves,
  playUntil,
  toMatchView,
} from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

async function createNextMoveRequest(client) {
  return client.createMoveRequest(chooseEasyMove(await client.getState()));
}

test('a move reaches the table as hand, move and state, in that order', async () => {
  const { host } = await server.startMatch({ gameId: 'hearts' });

  await playPendingMoves([host]);

  await server.receiveEvents();
  const events = host.socket.messages.filter((message) => message.seq === 1);
  expect(events.map((event) => event.type)).toEqual(['hand', 'move', 'state']);
});

test('a move reaches a socket of protocol version 3 as hand and patch', async () => {
  const { host } = await server.startMatch({ gameId: 'hearts' });
  await host.connect(3);

  await playPendingMoves([host]);

  await server.receiveEvents();
  const events = host.socket.messages.filter((message) => message.seq === 1);
  expect(events.map((event) => event.type)).toEqual(['hand', 'patch']);
});

test('a patch leads from the previous view to the one that a fetch returns', async () => {
  const { host } = await server.startMatch({ gameId: 'hearts' });
  await host.connect(PATCH_PROTOCOL_VERSION);
  const { view } = await host.getMatch();

  await playPendingMoves([host]);

  await server.receiveEvents();
  const [{ patch }] = host.socket.listMessages('patch');
  expect(applyViewPatch(view, patch)).toEqual((await host.getMatch()).view);
});

test('a repeated move is applied once', async () => {
  const { host } = await server.startMatch();
  const request = await createNextMoveRequest(host);

  const responses = await Promise.all([1, 2, 3].map(() => host.post('moves', request)));

  expect(responses.map((response) => response.body)).toEqual([{ seq: 1 }, { seq: 1 }, { seq: 1 }]);
  expect((await host.getMatch()).seq).toBe(1);
});

test('a move id that was used is not applied to a later prompt', async () => {
  const { host, guest } = await server.startMatch();
  const moveId = 'reused';
  await host.post('moves', { ...(await createNextMoveRequest(host)), moveId });
  await playPendingMoves([guest]);

  const response = await host.post('moves', { ...(await createNextMoveRequest(host)), moveId });

  expect(response.body).toEqual({ seq: 1 });
  expect((await host.getMatch()).seq).toBe(2);
});

test('a move repeated after the match has ended returns its first result', async () => {
  const { host, guest } = await server.startMatch();
  const request = await createNextMoveRequest(host);
  await host.post('moves', request);
  await playUntil(server.clock, [host, guest], isFinished);

  expect((await host.post('moves', request)).body).toEqual({ seq: 1 });
});

test('concurrent answers to one prompt both apply', async () => {
  const { host, guest } = await server.startMatch();
  const requests = [await createNextMoveRequest(host), await createNextMoveRequest(guest)];

  const responses = await Promise.all([
    host.post('moves', requests[0]),
    guest.post('moves', requests[1]),
  ]);

  expect(responses.map((response) => response.body.seq).sort()).toEqual([1, 2]);
});

test('concurrent moves at several tables all apply', async () => {
  const tables = await Promise.all([1, 2, 3, 4].map(() => server.startMatch()));
  const requests = await Promise.all(tables.map(({ host }) => createNextMoveRequest(host)));

  const responses = await Promise.all(
    tables.map(({ host }, index) => host.post('moves', requests[index])),
  );

  expect(responses.map((response) => response.body.seq)).toEqual([1, 1, 1, 1]);
});

test('a move that answers an earlier prompt is refused', async () => {
  const { host, guest } = await server.startMatch();
  const request = await createNextMoveRequest(host);
  await playPendingMoves([host, guest]);

  const response = await host.post('moves', request);

  expect(response).toEqual({
    status: 409,
    body: { error: { code: 'stalePrompt', params: { promptId: 1 } } },
  });
});

test('an off-suit card is rejected with the reason, and the turn does not change', async () => {
  const { host, guest } = await server.startMatch({
    gameId: 'hearts',
    houseRules: { matchLength: 100 },
  });
  const findOffSuitMove = (view) =>
    getHand(view.round)
      .map(createPlayMove)
      .find((move) => getGame('hearts').validateMove(view.round, move)?.code === 'mustFollowSuit');
  const isHostTurn = (view) => view.prompt.kind === 'turn' && view.prompt.seatIndex === 0;
  await playUntil(server.clock, [host, guest], (view) => isHostTurn(view) && findOffSuitMove(view));
  const view = toMatchView(await host.getState());

  const response = await host.sendMove(findOffSuitMove(view));

  expect(response).toMatchObject({
    status: 422,
    body: { error: { code: 'illegalMove', params: { reason: { code: 'mustFollowSuit' } } } },
  });
  expect(toMatchView(await host.getState())).toEqual(view);
});

test('a move in the lobby is refused', async () => {
  const { host } = await server.createLobby();

  const response = await host.post('moves', { moveId: 'first', promptId: 0, move: PASS_MOVE });

  expect(response.body.error.code).toBe('matchNotInProgress');
});

test('a Hard bot moves from a worker thread', async () => {
  const { host, guest } = await server.startMatch({ gameId: 'hearts', botLevel: 'hard' });

  await playUntil(server.clock, [host, guest], (view) => view.seq >= 12);

  const { matchId } = await host.getMatch();
  const moves = await server.database
    .selectFrom('moves')
    .select('seat_index')
    .distinct()
    .where('match_id', '=', matchId)
    .where('source', '=', 'bot')
    .orderBy('seat_index')
    .execute();
  expect(moves).toEqual([{ seat_index: 2 }, { seat_index: 3 }]);
});

test('a Hard bot plays the Easy move while the workers are saturated', async () => {
  const botPool = { isSaturated: () => true, searchMove: jest.fn(), close: async () => {} };
  await server.restart({ services: { botPool } });
  const { host } = await server.startMatch({ gameId: 'hearts', botLevel: 'hard' });

  await server.advanceTime(0);

  expect((await host.getMatch()).view.prompt.seatIndexes).toEqual([0, 1]);
  expect(botPool.searchMove).not.toHaveBeenCalled();
});

test('a bot waits before it moves', async () => {
  await server.restart({ paceScale: 1 });
  const { host } = await server.startMatch({ gameId: 'hearts' });

  await server.advanceTime(749);

  expect((await host.getMatch()).seq).toBe(0);
});
