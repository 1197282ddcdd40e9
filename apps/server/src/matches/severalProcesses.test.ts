import { chooseEasyMove, playPendingMoves } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { UNUSED_RUNNER_TIMEOUT_MS } from './MatchRunner';

const server = new ServerFixture();

test('a move takes back a seat that another process marked idle', async () => {
  const { host } = await server.startMatch();
  const request = await host.createMoveRequest(chooseEasyMove(await host.getState()));
  await server.database.updateTable('seats').set({ is_idle: true }).execute();
  await server.database
    .updateTable('tables')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .execute();

  await host.post('moves', request);

  expect((await host.getState()).table.seats[0].isIdle).toBe(false);
});

test('a move is published whole in the room that a process of release 1.1 joins', async () => {
  const { host } = await server.startMatch();
  host.server = await server.startServer();
  const eventTypes = [];
  host.server.services.pubSub.subscribe(`table:${host.tableId}`, (message) =>
    eventTypes.push(JSON.parse(message).type),
  );

  await playPendingMoves([host]);

  expect(eventTypes).toEqual(['move', 'state']);
});

test('an untimed match accepts a move after its unused runner was dropped', async () => {
  const { host } = await server.startMatch({ turnTimeoutSeconds: null });
  const request = await host.createMoveRequest(chooseEasyMove(await host.getState()));

  await server.advanceTime(UNUSED_RUNNER_TIMEOUT_MS);

  expect((await host.post('moves', request)).body).toEqual({ seq: 1 });
});
