import { createRange } from '@card-table/engine';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  applyEvents,
  createHistory,
  createTestMatch,
} from '../../../../packages/progression/test/events';
import { createEmail, readEmailedCode, signInWithEmail } from '../../../server/test/accounts';
import { isFinished, playPendingMoves, toMatchView } from '../../../server/test/playMatch';
import { syncEvents } from '../../../server/test/progress';
import { TestClient } from '../../../server/test/TestClient';
import { getProgress } from '../../src/features/progress/useProgress';
import { findAlmostWonMatch } from '../almostWonMatch';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { createProgressStorage } from '../progressStorage';
import { renderApp } from '../renderApp';
import { openSoloMatch } from '../tableDriver';
import { createMemoryStorage } from '../testServices';

const server = new OnlineFixture();
const getRealTime = Date.now;

// In the past, so that restoring the clock never moves it back under a pending timer.
const FRIDAY = '2024-04-12';
const READY_CHEST = 'Daily chest, ready to open';

afterEach(() => {
  jest.restoreAllMocks();
});

/** `time` has no offset, so it is in the device's zone. */
function setDeviceTime(time) {
  const offsetMs = new Date(time).getTime() - getRealTime();
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}

function launchWithHistory(events, options = {}) {
  return renderApp({ storage: createMemoryStorage(createProgressStorage(events)), ...options });
}

function waitForServerProgress(client, expectedProgress) {
  return waitFor(async () => {
    expect((await syncEvents(client)).progress).toMatchObject(expectedProgress);
  });
}

describe('the daily chest', () => {
  test('once opened today, is disabled and shows a countdown, also after a relaunch', async () => {
    setDeviceTime(`${FRIDAY}T18:48:00`);
    const app = await renderApp();
    await pressButton(READY_CHEST);
    await pressButton('Collect');

    await app.relaunch();

    const name = 'Daily chest, opens again in 5 h 12 min';
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('is ready again on the next day', async () => {
    setDeviceTime('2024-04-13T00:00:00');

    await launchWithHistory([{ kind: 'chestOpened', date: FRIDAY }]);

    expect(await screen.findByRole('button', { name: READY_CHEST })).toBeEnabled();
  });

  test('opened offline reaches the account later', async () => {
    const { app, client } = await server.launchSignedInApp('/');
    const connection = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
    await pressButton(READY_CHEST);
    await pressButton('Collect');

    connection.mockRestore();
    await app.relaunch();

    await waitForServerProgress(client, { counters: { chests: 1 } });
  });
});

test('claiming a quest adds its XP', async () => {
  setDeviceTime(`${FRIDAY}T12:00:00`);
  await launchWithHistory(
    createRange(8).map(() => createTestMatch(FRIDAY)),
    { initialUrl: '/progress' },
  );

  await pressButton('Claim 200 XP for Finish 8 games');

  expect(await screen.findByText('440 XP in all')).toBeOnTheScreen();
});

describe('End of game', () => {
  test('of a solo match shows its new badges', async () => {
    await openSoloMatch(findAlmostWonMatch(25));

    await pressButton('See the result');

    expect(await screen.findByText('First win')).toBeOnTheScreen();
  });

  test("of a guest's online match shows the XP that the device counted", async () => {
    const { host, code } = await server.hostTable({
      gameId: 'war',
      houseRules: { matchLength: 10 },
    });
    const app = await server.launchApp(`/join/${code}`);
    await screen.findByText('Luca');
    await host.post('start', {});
    await host.sendNonce();
    await screen.findByTestId('table');
    const appSeat = await server.shareSeat(app, host.tableId);
    while (!isFinished(toMatchView(await host.getState()))) await playPendingMoves([host, appSeat]);

    await pressButton('See the result');

    await screen.findByText('Dealt in');
    expect(screen.getByText(`+${getProgress().xp} XP`)).toBeOnTheScreen();
  });
});

test("signing in adds a guest's history to the account's own", async () => {
  const email = createEmail();
  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  const [accountMatch, history] = [createTestMatch(yesterday), createHistory(yesterday, 3, 9)];
  const account = await signInWithEmail(await TestClient.signIn(server), email);
  await syncEvents(account, [accountMatch]);
  await launchWithHistory(history, { serverUrl: server.url, initialUrl: '/sign-in' });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Email me a code');
  const codeField = await screen.findByLabelText('Sign-in code');

  fireEvent.changeText(codeField, await readEmailedCode(server.url, email));

  await waitFor(() => expect(getProgress().xp).toBe(applyEvents([accountMatch, ...history]).xp));
});
