import { createRange } from '@card-table/engine';
import { addDays, getLocalDate } from '@card-table/progression';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  applyEvents,
  createHistory,
  createTestMatch,
} from '../../../../packages/progression/test/events';
import { createEmail, readEmailedCode, signInWithEmail } from '../../../server/test/accounts';
import { isFinished, playPendingMoves, toMatchView } from '../../../server/test/playMatch';
import { syncEvents } from '../../../server/test/progress';
import { TestClient } from '../../../server/test/TestClient';
import { readDeviceClock } from '../../src/features/progress/playerClock';
import { getProgress } from '../../src/features/progress/useProgress';
import { findAlmostWonMatch } from '../almostWonMatch';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { createProgressStorage } from '../progressStorage';
import { renderApp } from '../renderApp';
import { openSoloMatch } from '../tableDriver';
import { createMemoryStorage } from '../testServices';

const server = new OnlineFixture();

const READY_CHEST = 'Daily chest, ready to open';

afterEach(() => {
  jest.restoreAllMocks();
});

const getToday = () => getLocalDate(Date.now(), readDeviceClock().timeZone);

function launchWithHistory(events, options = {}) {
  return renderApp({ storage: createMemoryStorage(createProgressStorage(events)), ...options });
}

function waitForServerProgress(client, expectedProgress) {
  return waitFor(async () => {
    expect((await syncEvents(client)).progress).toMatchObject(expectedProgress);
  });
}

describe('the daily chest', () => {
  test('acceptance check 11: once opened today, is disabled and shows a countdown, also after a relaunch', async () => {
    const app = await renderApp();
    await pressButton(READY_CHEST);
    await pressButton('Collect');
    await app.relaunch();
    const name = /^Daily chest, opens again in (\d+ h )?\d+ min$/;
    const chest = await screen.findByRole('button', { name });

    await userEvent.press(chest);

    expect(chest).toBeDisabled();
    expect(chest).toHaveTextContent(/\d+ min/);
    expect(screen.queryByRole('button', { name: 'Collect' })).toBeNull();
  });

  test('is ready again on the next day', async () => {
    await launchWithHistory([{ kind: 'chestOpened', date: addDays(getToday(), -1) }]);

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
  // These complete the second quest of any week.
  const win = { outcome: 'win', tally: { tricks: 20, goOuts: 2, contracts: 2 } };
  const history = createRange(5).map(() => createTestMatch(getToday(), win));
  await launchWithHistory(history, { initialUrl: '/progress' });

  await pressButton(/^Claim 200 XP/);

  const expectedXp = (applyEvents(history).xp + 200).toLocaleString('en');
  expect(await screen.findByText(`${expectedXp} XP in all`, { hidden: true })).toBeOnTheScreen();
});

test('a reward on the season track opens its own design', async () => {
  await renderApp({ initialUrl: '/progress' });

  await pressButton('Tier 8, Walnut');

  expect(await screen.findByText('Reach tier 8 in a season')).toBeOnTheScreen();
});

test('a count is spoken in words', async () => {
  await renderApp({ initialUrl: '/progress' });

  expect(await screen.findByLabelText('0 of 32')).toHaveTextContent('0/32');
});

describe('End of game', () => {
  test('of a solo match shows its new badges', async () => {
    await openSoloMatch(findAlmostWonMatch(25));

    await pressButton('See the result');

    expect(await screen.findByText('First win')).toBeOnTheScreen();
  });

  test('lets the player equip a new card back', async () => {
    await openSoloMatch(findAlmostWonMatch(25));
    await pressButton('See the result');
    await pressButton('New card back');

    await pressButton('Equip');

    const tile = await screen.findByRole('button', { name: 'Equipped' });
    expect(tile).toHaveAccessibilityValue({ text: 'Harlequin' });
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

describe('signing in', () => {
  async function signInWithHistory(email, events) {
    await launchWithHistory(events, { serverUrl: server.url, initialUrl: '/sign-in' });
    fireEvent.changeText(await screen.findByLabelText('Email'), email);
    await pressButton('Email me a code');
    const codeField = await screen.findByLabelText('Sign-in code');
    fireEvent.changeText(codeField, await readEmailedCode(server.url, email));
  }

  test("adds a guest's history to the account's own", async () => {
    const email = createEmail();
    const yesterday = addDays(getToday(), -1);
    const [accountMatch, history] = [createTestMatch(yesterday), createHistory(yesterday, 3, 9)];
    await syncEvents(await signInWithEmail(await TestClient.signIn(server), email), [accountMatch]);

    await signInWithHistory(email, history);

    await waitFor(() => expect(getProgress().xp).toBe(applyEvents([accountMatch, ...history]).xp));
  });

  test('syncs the event that is queued behind a malformed one', async () => {
    const yesterday = addDays(getToday(), -1);
    const malformedMatch = createTestMatch(yesterday, { matchId: 'not an id' });

    await signInWithHistory(createEmail(), [malformedMatch, createTestMatch(yesterday)]);

    await waitFor(() => expect(getProgress().counters.matches).toBe(1));
  });
});
