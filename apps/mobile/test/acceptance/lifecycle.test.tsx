import { getGame, listPendingSeats } from '@card-table/engine';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

import { signInWithEmail } from '../../../server/test/accounts';
import { makeFriends } from '../../../server/test/friends';
import { TestClient } from '../../../server/test/TestClient';
import { useScreenAwake } from '../../src/ui/useScreenAwake';
import { mockAppState } from '../appState';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';
import { createStoredValue, findSoloMatch, SOLO_STORAGE_KEY } from '../soloMatch';
import { flushUpdates, getSoloMatch, openSoloMatch } from '../tableDriver';
import { createMemoryStorage } from '../testServices';

/** More tasks than a bot without delays needs for a move. */
const BOT_MOVE_TASK_COUNT = 10;

const renderFault = proxy({ isActive: false });

function useRenderFault() {
  if (useSnapshot(renderFault).isActive) throw new Error('renderFault.isActive is true');
}

// Every table, lobby and search screen calls this hook while it renders.
jest.mock('../../src/ui/useScreenAwake', () => ({ useScreenAwake: jest.fn() }));
jest.mocked(useScreenAwake).mockImplementation(useRenderFault);

const server = new OnlineFixture();
const setAppState = mockAppState();

const consoleError = console.error;

beforeEach(() => {
  renderFault.isActive = false;
  console.error = consoleError;
});

async function waitForPathname(app, expectedPathname) {
  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
}

async function startSoloMatch() {
  const app = await renderApp({ initialUrl: '/games/hearts/solo' });
  fireEvent.press(await screen.findByRole('button', { name: 'Deal the cards' }));
  await screen.findByTestId('table');
  return app;
}

/** Luca hosts Hearts, and the app and Ines join. */
async function startOnlineMatch() {
  const { host, code } = await server.hostTable({ gameId: 'hearts', seatCount: 3 });
  const app = await server.launchApp(`/join/${code}`);
  await screen.findByText('Luca');
  const guest = await server.joinTable(code);
  await host.post('start', {});
  await Promise.all([host.sendNonce(), guest.sendNonce()]);
  await screen.findByTestId('table');
  return { app, host, guest };
}

async function listHandCards() {
  const sprites = await screen.findAllByTestId(/^hand-card-/);
  return sprites.map(({ props }) => props.testID.replace('hand-card-', '')).sort();
}

function launchFromNotification(app, data) {
  screen.unmount();
  app.services.push.tapNotification(data);
  return renderApp(app.services);
}

/** Home shows the match from the same data as the launch redirect, even while it is covered. */
async function waitForResumeTarget() {
  await screen.findByLabelText(/^Continue Hearts/, { includeHiddenElements: true });
  await flushUpdates();
}

async function startRenderFault() {
  // React logs each error that a boundary catches.
  console.error = jest.fn();
  renderFault.isActive = true;
  await screen.findByText('Something went wrong');
}

describe('a saved solo match', () => {
  test('a launch returns to the saved solo match', async () => {
    const app = await startSoloMatch();

    const relaunchedApp = await app.relaunch();

    await waitForPathname(relaunchedApp, '/solo');
  });

  test('a link takes precedence over the saved solo match', async () => {
    const app = await startSoloMatch();

    const relaunchedApp = await app.relaunch('/games/war');
    await screen.findByText('The app handles');

    expect(relaunchedApp.getPathname()).toBe('/games/war');
  });

  test('going back to Home after the launch does not redirect again', async () => {
    const app = await (await startSoloMatch()).relaunch();
    await waitForPathname(app, '/solo');

    act(() => router.dismissTo('/'));
    await screen.findByRole('button', { name: 'Continue Hearts' });

    expect(app.getPathname()).toBe('/');
  });

  test('the Continue card reopens the saved solo match', async () => {
    const app = await startSoloMatch();
    act(() => router.dismissTo('/'));

    fireEvent.press(await screen.findByRole('button', { name: 'Continue Hearts' }));

    await waitForPathname(app, '/solo');
  });

  test('starting another solo match asks before replacing the saved one', async () => {
    await (await startSoloMatch()).relaunch('/games/war/solo');

    fireEvent.press(await screen.findByRole('button', { name: 'Deal the cards' }));

    expect(screen.getByText('Your saved Hearts match will be lost.')).toBeOnTheScreen();
  });

  test('a join link takes precedence', async () => {
    const { host, code } = await server.hostTable({ gameId: 'war' });
    const { storage } = (await startSoloMatch()).services;
    screen.unmount();

    const app = await renderApp({ storage, serverUrl: server.url, initialUrl: `/join/${code}` });

    await waitForPathname(app, `/tables/${host.tableId}`);
  });

  test('a notice takes precedence', async () => {
    const app = await launchFromNotification(await startSoloMatch(), { noticeId: '1' });
    await waitForResumeTarget();

    expect(app.getPathname()).toBe('/inbox');
  });

  test('it does not open beneath a notice', async () => {
    const app = await launchFromNotification(await startSoloMatch(), { noticeId: '1' });

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  test('an invite takes precedence', async () => {
    const { app, client: camille } = await server.launchSignedInApp('/games/hearts/solo');
    await pressButton('Deal the cards');
    const luca = await signInWithEmail(await TestClient.signIn(server, { displayName: 'Luca' }));
    await makeFriends(luca, camille);
    const tableCode = await luca.createTable({ gameId: 'war' });
    await luca.post('invites', { userId: camille.user.id });

    const relaunchedApp = await launchFromNotification(app, { tableCode });

    await waitForPathname(relaunchedApp, `/tables/${luca.tableId}`);
  });

  test('a notification of an unknown kind does not cancel the return to it', async () => {
    const app = await launchFromNotification(await startSoloMatch(), { campaignId: '1' });

    await waitForPathname(app, '/solo');
  });
});

describe('a cold start during an online match', () => {
  test('a notice stays open', async () => {
    const { app } = await startOnlineMatch();

    const relaunchedApp = await launchFromNotification(app, { noticeId: '1' });
    await waitForResumeTarget();

    expect(relaunchedApp.getPathname()).toBe('/inbox');
  });

  test('a link to another table offers to return to the match', async () => {
    const { app, host } = await startOnlineMatch();
    const { code } = await server.hostTable({ gameId: 'war' });
    const relaunchedApp = await app.relaunch(`/join/${code}`);
    await waitForResumeTarget();

    await pressButton('Return to your game');

    await waitForPathname(relaunchedApp, `/tables/${host.tableId}`);
  });
});

describe.each([
  { mode: 'a solo', leaveLabel: 'End match', startMatch: startSoloMatch },
  {
    mode: 'an online',
    leaveLabel: 'Leave table',
    startMatch: async () => (await startOnlineMatch()).app,
  },
])('a render error at $mode table', ({ leaveLabel, startMatch }) => {
  test('one tap returns to the same hand', async () => {
    await startMatch();
    const expectedCards = await listHandCards();
    await startRenderFault();
    renderFault.isActive = false;

    await pressButton('Back to the match');

    expect(await listHandCards()).toEqual(expectedCards);
  });

  test('that recurs at launch leads to Home, with the match kept', async () => {
    const app = await startMatch();
    await startRenderFault();
    await app.relaunch();

    await pressButton('Go to Home');

    expect(await screen.findByRole('button', { name: /^Continue Hearts/ })).toBeOnTheScreen();
  });

  test('that recurs is ended by leaving the match', async () => {
    const app = await startMatch();
    await startRenderFault();
    await app.relaunch();

    await pressButton(leaveLabel);
    fireEvent.press(screen.getAllByRole('button', { name: leaveLabel }).at(-1));
    await screen.findByRole('tab', { name: 'Home' });

    await waitFor(() => expect(screen.queryByLabelText(/^Continue Hearts/)).toBeNull());
  });
});

test('a saved match in which a bot cannot move offers a way out at launch', async () => {
  const saved = findSoloMatch(getGame('hearts'), (match) => match.seq === 1);
  const match = { ...saved.match, round: { ...saved.match.round, zones: {} } };
  console.error = jest.fn();

  await openSoloMatch({ ...saved, match });

  expect(await screen.findByRole('button', { name: 'End match' })).toBeOnTheScreen();
});

test('Retry reopens a menu screen after a render error', async () => {
  await renderApp();
  act(() => router.push('/quick-match/search'));
  await startRenderFault();
  renderFault.isActive = false;

  await pressButton('Retry');

  expect(await screen.findByText('Search paused')).toBeOnTheScreen();
});

describe('the background', () => {
  async function suspendBeforeBotMove() {
    const isBotTurn = ({ prompt }) => !listPendingSeats(prompt).includes(0);
    const saved = findSoloMatch(getGame('hearts'), isBotTurn);
    const storage = createMemoryStorage({ [SOLO_STORAGE_KEY]: createStoredValue(saved) });
    await renderApp({ initialUrl: '/about', storage });
    act(() => router.push('/solo'));
    setAppState('background');
    return saved.match.seq;
  }

  test('stops the bots of a solo match', async () => {
    const seq = await suspendBeforeBotMove();

    for (let index = 0; index < BOT_MOVE_TASK_COUNT; index += 1) await flushUpdates();

    expect(getSoloMatch().seq).toBe(seq);
  });

  test('a solo match continues on resume', async () => {
    const seq = await suspendBeforeBotMove();

    setAppState('active');

    await waitFor(() => expect(getSoloMatch().seq).toBeGreaterThan(seq));
  });

  test('an online match fetches its state on resume', async () => {
    const { host } = await startOnlineMatch();
    setAppState('background');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    setAppState('active');

    const stateUrl = `${server.url}/tables/${host.tableId}/state`;
    await waitFor(() => expect(fetchSpy).toHaveBeenCalledWith(stateUrl, expect.anything()));
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test.each(['/join/K7QM2X', '/games/hearts', '/shop'])(
      'leads from %s to Home',
      async (initialUrl) => {
        const app = await renderApp({ initialUrl });
        await flushUpdates();

        pressBack();

        expect(app.getPathname()).toBe('/');
      },
    );

    test('leaves the app from Home', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderApp();
      await screen.findByRole('tab', { name: 'Home' });

      pressBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test('opens the menu at a table', async () => {
      await startSoloMatch();
      await screen.findByTestId('table');

      pressBack();

      expect(await screen.findByRole('button', { name: 'Finish later' })).toBeOnTheScreen();
    });
  });
}
