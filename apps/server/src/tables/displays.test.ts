import { createEmail, signInWithEmail } from '../../test/accounts';
import {
  addWaitingPlayer,
  approveLatestDisplay,
  getTable,
  requestDisplay,
} from '../../test/gameNight';
import { isFinished, playPendingMoves, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

async function addPendingDisplay(code, client) {
  const display = client ?? (await server.signIn());
  await requestDisplay(display, code);
  await display.connect();
  return display;
}

async function addDisplay({ host, code }, client) {
  const display = await addPendingDisplay(code, client);
  const displayId = await approveLatestDisplay(host);
  await display.socket.subscribe(display.tableId);
  return { display, displayId };
}

/** The host's account on a second device. */
async function startMatchWithOwnDisplay() {
  const email = createEmail();
  const host = await server.signInAccount({}, email);
  const code = await host.createTable({ gameId: 'hearts' });
  await host.connect();
  await host.post('bots', { botLevel: 'easy' });
  const { display } = await addDisplay({ host, code }, await server.signInAccount({}, email));
  await host.post('start');
  await host.sendNonce();
  return { host, display };
}

const listTypes = (client) => client.socket.messages.map((message) => message.type);

test('a display and a waiting player cannot fetch the record of a finished match', async () => {
  const table = await server.startMatch();
  const viewers = [(await addDisplay(table)).display, await addWaitingPlayer(server, table.code)];
  await playUntil(server.clock, [table.host, table.guest], isFinished);
  const { matchId } = await table.host.getMatch();

  const responses = await Promise.all(
    viewers.map((viewer) => viewer.request('GET', `/matches/${matchId}`)),
  );

  expect(responses.map((response) => response.status)).toEqual([404, 404]);
});

describe('before approval a display', () => {
  test('receives no event of the table', async () => {
    const { host, code } = await server.startMatch();
    const display = await addPendingDisplay(code);

    await playPendingMoves([host]);

    await server.receiveEvents();
    expect(listTypes(display)).toEqual(['authenticated', 'subscribe-error', 'pong']);
  });

  test('cannot fetch the state', async () => {
    const { code } = await server.startMatch();
    const display = await addPendingDisplay(code);

    const { error } = (await display.request('GET', `/tables/${display.tableId}/state`)).body;

    expect(error.code).toBe('approvalPending');
  });

  test('cannot be approved by another player', async () => {
    const { guest, code } = await server.createLobby();
    await addPendingDisplay(code);

    await expect(approveLatestDisplay(guest)).rejects.toThrow('notHost');
  });
});

test('a display takes no seat, and is told of its approval', async () => {
  const table = await server.createLobby({ gameId: 'hearts' });

  const { display } = await addDisplay(table);

  const { seats } = await getTable(display);
  expect([seats.filter((seat) => seat.player).length, listTypes(display)]).toEqual([
    2,
    ['authenticated', 'subscribe-error', 'display-approved', 'subscribed'],
  ]);
});

test('a removed display is told, and receives nothing more', async () => {
  const table = await server.startMatch();
  const { display, displayId } = await addDisplay(table);

  await table.host.request('DELETE', `/tables/${display.tableId}/displays/${displayId}`);
  await playPendingMoves([table.host]);

  await server.receiveEvents();
  expect(listTypes(display).slice(-2)).toEqual(['unseated', 'pong']);
});

test('a display finds its table again after a relaunch', async () => {
  const { display } = await addDisplay(await server.createLobby());

  expect((await display.requestBody('GET', '/me/table')).table.id).toBe(display.tableId);
});

test.each([
  ['signs in', (display) => signInWithEmail(display)],
  ['signs out', (display) => display.request('POST', '/auth/sign-out')],
  ['deletes its user', (display) => display.request('DELETE', '/me')],
])('the host receives the next version without a display that %s', async (_title, endSession) => {
  const table = await server.createLobby();
  const { display } = await addDisplay(table);
  const { version } = await getTable(table.host);

  await endSession(display);

  await table.host.socket.ping();
  expect(table.host.socket.listMessages('seat-update').at(-1).table).toMatchObject({
    version: version + 1,
    displays: [],
  });
});

describe("a display on the host's own account", () => {
  test('receives no hand', async () => {
    const { display } = await startMatchWithOwnDisplay();

    await server.receiveEvents();

    const { hand } = await display.getMatch();
    expect([display.socket.listMessages('hand'), hand.zones]).toEqual([[], {}]);
  });

  test('receives no hand before it has subscribed again', async () => {
    const { host, display } = await startMatchWithOwnDisplay();
    const socket = await display.openSocket();

    await playUntil(server.clock, [host], (view) => view.seq >= 4);

    await server.receiveEvents();
    await socket.ping();
    expect([host.socket.listMessages('hand').length > 1, socket.listMessages('hand')]).toEqual([
      true,
      [],
    ]);
  });

  test("leaves without giving up the host's seat", async () => {
    const { host, display } = await startMatchWithOwnDisplay();

    await display.post('leave');

    expect(await host.getState()).toMatchObject({ seatIndex: 0, table: { displays: [] } });
  });
});
