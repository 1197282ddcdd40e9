import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import {
  approveLatestDisplay,
  getTable,
  joinAndWait,
  requestDisplay,
} from '../../../server/test/gameNight';
import { playPendingMoves } from '../../../server/test/playMatch';
import { TestClient } from '../../../server/test/TestClient';
import { OnlineFixture, pressButton } from '../onlineFixture';

const BRISCOLA = { gameId: 'briscola', seatCount: 3, houseRules: { matchLength: 1 } };
/** Well below the time after which a toast hides by itself. */
const TOAST_HIDE_TIMEOUT_MS = 1000;

const server = new OnlineFixture();

async function startWithBots(host) {
  await host.post('bots', { botLevel: 'easy' });
  await host.post('start');
  await host.sendNonce();
}

async function playToEnd(players) {
  while ((await getTable(players[0])).status === 'playing') {
    // The app plays its own last trick, which can make a scripted move stale.
    await playPendingMoves(players).catch(() => undefined);
  }
}

/** The app joins Luca's table, and becomes its host when he leaves. */
async function inheritTable(request, guestCount = 0) {
  const { host, code } = await server.hostTable(request);
  const app = await server.launchApp(`/join/${code}`);
  await screen.findByText('Luca');
  const guests = [];
  while (guests.length < guestCount) guests.push(await server.joinTable(code));
  await host.post('leave');
  await screen.findByRole('button', { name: 'Start game' });
  return { app, code, guests, appSeat: await server.shareSeat(app, host.tableId) };
}

async function takeOverBot() {
  const { host, code } = await server.hostTable(BRISCOLA);
  await startWithBots(host);
  const app = await server.launchApp(`/join/${code}`);
  await pressButton('Ask to play now');
  await screen.findByText('Asking Luca…');
  const appSeat = await server.shareSeat(app, host.tableId);
  await host.post(`waiting-players/${appSeat.user.id}/answer`, { isApproved: true });
  await screen.findByTestId('table');
  return { host, appSeat };
}

test("a latecomer whom the host lets in holds the bot's hand", async () => {
  const { appSeat } = await takeOverBot();

  const cards = screen.getAllByTestId(/^hand-card-/).map(({ props }) => props.testID);

  const hand = (await appSeat.getMatch()).hand.zones['hand:1'];
  expect(cards.sort()).toEqual(hand.map((card) => `hand-card-${card}`).sort());
});

test('a latecomer goes back from watching to the waiting room', async () => {
  const { host, code } = await server.hostTable(BRISCOLA);
  await startWithBots(host);
  await server.launchApp(`/join/${code}`);
  await pressButton('Watch while you wait');
  await screen.findByTestId('display-table');

  if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
  else await pressButton('Stop watching');

  expect(await screen.findByText('The game is under way')).toBeOnTheScreen();
});

test('Verify shuffle tells a latecomer that only the cut could not be checked', async () => {
  const { host, appSeat } = await takeOverBot();
  await playToEnd([host, appSeat]);
  await pressButton('See the result');

  await pressButton('Verify shuffle');

  await screen.findByText('Every card you saw is where the seed puts it.');
  expect(screen.getByText(/^You joined after the deal/)).toBeOnTheScreen();
});

test("another player's pause hides the hand until the app resumes", async () => {
  const { host } = await takeOverBot();
  await host.post('pause', { isPaused: true });
  await screen.findByText('Luca paused the game.');
  const visibleCards = screen.queryAllByTestId(/^hand-card-/);

  await pressButton('Resume');

  await screen.findByTestId('table');
  expect([visibleCards, (await getTable(host)).pausedBySeatIndex]).toEqual([[], null]);
});

test('an approved display shows the QR code, and then the table without a hand', async () => {
  const { host, code } = await server.hostTable(BRISCOLA);
  await server.launchApp('/join');
  await userEvent.press(await screen.findByRole('switch', { name: 'Use as table display' }));
  await userEvent.paste(screen.getByLabelText('Table code'), code);
  await screen.findByText('Waiting for the host');
  await approveLatestDisplay(host);
  await screen.findByLabelText('QR code to join this table');

  await startWithBots(host);

  await screen.findByTestId('display-table');
  expect(screen.queryAllByTestId(/^hand-card-/)).toEqual([]);
});

test("the host approves a display's request", async () => {
  const { code, appSeat } = await inheritTable(BRISCOLA);
  await requestDisplay(await TestClient.signIn(server), code);

  await pressButton('Allow');

  await screen.findByText('Showing the table');
  expect((await getTable(appSeat)).displays).toMatchObject([{ isApproved: true }]);
});

test("a latecomer's request replaces the toast of their arrival", async () => {
  const { code, appSeat } = await inheritTable(BRISCOLA);
  await startWithBots(appSeat);
  await screen.findByTestId('table');
  const latecomer = await TestClient.signIn(server, { displayName: 'Ines' });
  await joinAndWait(latecomer, code);
  await latecomer.connect();
  await screen.findByText('Ines is waiting to play');

  await latecomer.post('seat-request', { seatIndex: 0 });

  await screen.findByText('Ines wants to play');
  await waitFor(() => expect(screen.queryByText('Ines is waiting to play')).toBeNull(), {
    timeout: TOAST_HIDE_TIMEOUT_MS,
  });
});

test('a game with too few seats says why it cannot be chosen', async () => {
  await inheritTable({ gameId: 'hearts' }, 2);

  await pressButton('Change game');

  const war = await screen.findByRole('button', { name: 'War', disabled: true });
  expect(war).toHaveTextContent(/Up to 2 players, and there are 3 of you/);
});

test("a change of game shows the new game in the table's lobby", async () => {
  const { appSeat } = await inheritTable(BRISCOLA, 1);
  await pressButton('Change game');
  await pressButton('Hearts');

  await pressButton('Play Hearts');

  await screen.findByText('Hearts needs one more player');
  expect((await getTable(appSeat)).gameId).toBe('hearts');
});

test("a change to the table's own game starts from the table's rules", async () => {
  const rules = { houseRules: { noPassing: true }, houseRuleSetName: 'Sunday rules' };
  const { appSeat } = await inheritTable({ gameId: 'hearts', ...rules });
  await pressButton('Change game');
  await pressButton('Hearts');

  await pressButton('Play Hearts');

  await screen.findByRole('button', { name: 'Start game' });
  expect(await getTable(appSeat)).toMatchObject(rules);
});

test('a new host who lacks the premium game is led to the Shop at the start', async () => {
  const { app } = await inheritTable({ gameId: 'ginRummy' });
  await pressButton('Add bot');

  await pressButton('Start game');

  await waitFor(() => expect(app.getPathname()).toBe('/shop/ginRummy'));
});

test('a rematch can go on without the seat of a player who left', async () => {
  const { appSeat, guests } = await inheritTable(BRISCOLA, 1);
  await startWithBots(appSeat);
  await guests[0].sendNonce();
  await screen.findByTestId('table');
  await guests[0].post('leave');
  await playToEnd([appSeat]);
  await pressButton('See the result');
  await pressButton('Rematch');

  await pressButton('Play with 2 seats');

  await screen.findByTestId('table');
  expect((await getTable(appSeat)).seats).toHaveLength(2);
});
