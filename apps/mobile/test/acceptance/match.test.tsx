import { createPlayMove, getHand, getSuit, listPendingSeats } from '@card-table/engine';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { isFinished, playPendingMoves, toMatchView } from '../../../server/test/playMatch';
import { createMemoryStorage } from '../testServices';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';
import { pressControl } from '../tableDriver';

const APP_SEAT_INDEX = 1;
const SUIT_NAMES = { S: 'spades', H: 'hearts', D: 'diamonds', C: 'clubs' };

const server = new OnlineFixture();
const realFetch = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = realFetch;
});

const getView = async (client) => toMatchView(await client.getState());

function listShownCards() {
  const sprites = screen.getAllByTestId(/^hand-card-/);
  return sprites.map(({ props }) => props.testID.replace('hand-card-', '')).sort();
}

/** Luca hosts, the app takes the second seat, and scripted players take any others. */
async function startMatch(request) {
  const { host, code } = await server.hostTable(request);
  const app = await server.launchApp(`/join/${code}`);
  await screen.findByText('Luca');
  const opponents = [host];
  while (opponents.length < request.seatCount - 1) opponents.push(await server.joinTable(code));

  await host.post('start', {});
  await Promise.all(opponents.map((opponent) => opponent.sendNonce()));
  await screen.findByTestId('table');
  return { app, host, opponents, appSeat: await server.shareSeat(app, host.tableId) };
}

const startHearts = () =>
  startMatch({ gameId: 'hearts', seatCount: 3, houseRules: { noPassing: true } });

async function finishWar() {
  const match = await startMatch({ gameId: 'war', seatCount: 2, houseRules: { matchLength: 10 } });
  const { host, appSeat } = match;
  while (!isFinished(await getView(host))) await playPendingMoves([host, appSeat]);
  await pressButton('See the result');
  return match;
}

/** Changes the revealed match between the server and the app. */
function tamperWithRecord(changeConfig) {
  globalThis.fetch = async (url, init) => {
    const response = await realFetch(url, init);
    if (!url.includes('/matches/')) return response;
    const body = await response.json();
    changeConfig(body.record.config);
    return { ok: true, text: async () => JSON.stringify(body) };
  };
}

function findOffSuitPlay({ prompt, round }) {
  const [ledCard] = round.state.trick.cards;
  if (!ledCard || listPendingSeats(prompt)[0] !== APP_SEAT_INDEX) return null;
  const ledSuit = getSuit(ledCard);
  const hand = getHand(round);
  const card = hand.find((handCard) => getSuit(handCard) !== ledSuit);
  const canFollowSuit = hand.some((handCard) => getSuit(handCard) === ledSuit);
  return card && canFollowSuit ? { card, ledSuit, hand: [...hand].sort() } : null;
}

/** Plays Hearts until the app's seat must follow suit and also holds another suit. */
async function reachOffSuitChoice() {
  const match = await startHearts();
  const { opponents, appSeat } = match;
  for (;;) {
    while (await playPendingMoves(opponents));
    const play = findOffSuitPlay(await getView(appSeat));
    if (play) {
      await waitFor(() => expect(listShownCards()).toEqual(play.hand));
      await screen.findByText(`Follow ${SUIT_NAMES[play.ledSuit]}`);
      return { ...match, ...play };
    }
    await playPendingMoves([appSeat]);
  }
}

describe('acceptance check 6: Verify shuffle after a finished match', () => {
  /** A strip's label is its title, followed by the name of each card. */
  function listStripCards(title) {
    const strip = screen.getByLabelText(new RegExp(`^${title}, `));
    return strip.props.accessibilityLabel.split(', ').slice(1);
  }

  test('finds that the hash and the re-dealt cards match', async () => {
    await finishWar();

    await pressButton('Verify shuffle');

    expect(await screen.findByText('The shuffle was fair')).toBeOnTheScreen();
    expect(screen.getByText('The seed matches the published hash.')).toBeOnTheScreen();
    expect(listStripCards('Re-dealt from the seed')).toEqual(
      listStripCards('Recorded during the match'),
    );
  });

  test('fails when the seed was replaced', async () => {
    await finishWar();
    tamperWithRecord((config) => Object.assign(config, { seed: 'ab'.repeat(32) }));

    await pressButton('Verify shuffle');

    expect(await screen.findByText('The shuffle does not match')).toBeOnTheScreen();
    expect(screen.getByText(/^The seed does not match the published/)).toBeOnTheScreen();
  });

  test('fails when the seed is right but the deal differs from it', async () => {
    await finishWar();
    // Another nonce for the host's seat yields another deal from the same seed.
    tamperWithRecord((config) => config.nonces.splice(0, 1, 'ab'.repeat(32)));

    await pressButton('Verify shuffle');

    expect(await screen.findByText('The shuffle does not match')).toBeOnTheScreen();
    expect(screen.getByText(/^The seed matches the published/)).toBeOnTheScreen();
  });

  test('is partly verified on a phone that has lost its record', async () => {
    const { app } = await finishWar();
    screen.unmount();
    await renderApp({ ...app.services, storage: createMemoryStorage() });

    await pressButton('Verify shuffle');

    expect(await screen.findByText('Partly verified')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: an off-suit card while holding the led suit', () => {
  test('is rejected on the phone with the reason, and the turn does not change', async () => {
    const { appSeat, card, ledSuit } = await reachOffSuitChoice();
    const { seq } = await getView(appSeat);

    await pressControl(`hand-card-${card}`);

    expect(screen.getByText(`You must follow ${SUIT_NAMES[ledSuit]}`)).toBeOnTheScreen();
    expect(await getView(appSeat)).toMatchObject({ seq, prompt: { seatIndex: APP_SEAT_INDEX } });
  });

  test('is rejected by the server when the request is altered on its way', async () => {
    const { appSeat, card, ledSuit, hand } = await reachOffSuitChoice();
    const { seq } = await getView(appSeat);
    globalThis.fetch = (url, init) => {
      if (!url.endsWith('/moves')) return realFetch(url, init);
      const body = JSON.stringify({ ...JSON.parse(init.body), move: createPlayMove(card) });
      return realFetch(url, { ...init, body });
    };
    const legalCard = hand.find((handCard) => getSuit(handCard) === ledSuit);

    await pressControl(`hand-card-${legalCard}`);
    await pressControl(`hand-card-${legalCard}`);

    expect(await screen.findByText(`You must follow ${SUIT_NAMES[ledSuit]}`)).toBeOnTheScreen();
    expect(await getView(appSeat)).toMatchObject({ seq, prompt: { seatIndex: APP_SEAT_INDEX } });
  });
});

test('acceptance check 8: a force-quit returns to the same seat with the same hand', async () => {
  const { app, appSeat, hand } = await reachOffSuitChoice();

  const reopenedApp = await app.relaunch();

  await waitFor(() => expect(listShownCards()).toEqual(hand));
  expect(reopenedApp.getPathname()).toBe(`/tables/${appSeat.tableId}`);
  expect(screen.getByText('Your turn')).toBeOnTheScreen();
  expect((await appSeat.getState()).seatIndex).toBe(APP_SEAT_INDEX);
});

test('a link to another table leads back to the match in progress', async () => {
  const { app, host } = await startHearts();
  const { code } = await server.hostTable({ gameId: 'war' });
  const reopenedApp = await app.relaunch(`/join/${code}`);

  await pressButton('Return to your game');

  expect(reopenedApp.getPathname()).toBe(`/tables/${host.tableId}`);
});

if (Platform.OS === 'android') {
  test('the back button closes the emoji bar', async () => {
    await startHearts();
    await pressButton('Send an emoji');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByRole('button', { name: 'Applause', hidden: true })).toBeNull();
  });
}

test('an emoji reaches the other player', async () => {
  const { host } = await startHearts();
  await host.connect();

  await pressButton('Send an emoji');
  await userEvent.press(screen.getByRole('button', { name: 'Applause' }));

  const emoji = await host.socket.waitForMessage(({ type }) => type === 'emoji');
  await host.socket.close();
  expect(emoji).toMatchObject({ seatIndex: APP_SEAT_INDEX, emojiId: 'clapping-hands' });
});

test('the score sheet keeps the name of a player who leaves after the match', async () => {
  const { host } = await finishWar();
  await pressButton('Rematch');
  await screen.findByText('Waiting for Luca to start');

  await host.post('leave');

  await waitFor(() => expect(screen.queryByText('Waiting for Luca to start')).toBeNull());
  // Once in the score sheet, and once on the player's tile.
  expect(screen.getAllByText('Luca')).toHaveLength(2);
});

test('a launch returns to the lobby where the player has a seat', async () => {
  const { host, code } = await server.hostTable({ gameId: 'war' });
  const app = await server.launchApp(`/join/${code}`);
  await screen.findByText('Luca');

  const reopenedApp = await app.relaunch();

  await screen.findByText('2 of 2 seats');
  expect(reopenedApp.getPathname()).toBe(`/tables/${host.tableId}`);
});

test('a launch whose first look-up fails still returns to the match', async () => {
  const { app } = await startHearts();
  globalThis.fetch = (url, init) => {
    if (!url.endsWith('/me/table')) return realFetch(url, init);
    globalThis.fetch = realFetch;
    return Promise.reject(new Error('Connection reset'));
  };

  await app.relaunch();

  expect(await screen.findByTestId('table')).toBeOnTheScreen();
});

describe('a table that the same device opens again', () => {
  test('says that it is open somewhere else', async () => {
    const { appSeat } = await startHearts();

    await appSeat.connect();

    expect(await screen.findByText('Open somewhere else')).toBeOnTheScreen();
  });

  test('comes back with Play here', async () => {
    const { appSeat } = await startHearts();
    await appSeat.connect();

    await pressButton('Play here');

    expect(await screen.findByTestId('table')).toBeOnTheScreen();
  });
});
