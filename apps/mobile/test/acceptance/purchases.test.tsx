import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AccessibilityInfo, Linking } from 'react-native';

import { playPendingMoves } from '../../../server/test/playMatch';
import { getEntitlements, grantGame } from '../../../server/test/purchases';
import { TestClient } from '../../../server/test/TestClient';
import { FakePurchaseService } from '../../dev/fakePurchases';
import { entitlementsState } from '../../src/state';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { createPurchaseStorage } from '../purchases';
import { renderApp } from '../renderApp';
import { createMemoryStorage } from '../testServices';

const BUY = 'Buy for $1.99';
const SUBSCRIBE = 'Subscribe for $3.99 a month';
const SEAT_NOTE = 'Tables of more than 6 players need the pass.';

const server = new OnlineFixture();
const realFetch = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = realFetch;
});

const getSeatChoice = (count) => screen.findByRole('radio', { name: `${count} players` });

async function launchWithStore(initialUrl, behavior, storage = createMemoryStorage()) {
  await new FakePurchaseService(storage).setBehavior(behavior);
  return renderApp({ serverUrl: server.url, initialUrl, storage });
}

test('acceptance check 3: a joiner who owns nothing scans a premium table and plays', async () => {
  const host = await TestClient.signIn(server, { displayName: 'Luca' });
  await grantGame(host, 'scopa');
  const code = await host.createTable({ gameId: 'scopa', seatCount: 2 });
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  const app = await server.launchApp('/join');
  await pressButton('Scan QR code');
  const nativeEvent = { type: 'qr', data: `https://cardtable.example/join/${code}` };

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { nativeEvent });
  await screen.findByText('Luca');
  await host.post('start');
  await host.sendNonce();
  await screen.findByTestId('table');
  await playPendingMoves([host]);
  await waitFor(async () => {
    await userEvent.press(screen.getAllByTestId(/^hand-card-/)[0]);
    expect(screen.getAllByTestId(/^hand-card-/)).toHaveLength(2);
  });

  expect(app.getPathname()).toBe(`/tables/${host.tableId}`);
  expect(entitlementsState).toEqual({ gameIds: [], pass: null });
});

describe('acceptance check 4: a premium game that the host does not own', () => {
  test('leads from Create table to the Shop', async () => {
    const app = await server.launchApp('/games/spades');

    await pressButton('Create table');

    expect(await screen.findByRole('button', { name: BUY })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/shop/spades');
  });

  test('can be hosted after the purchase returns to its page', async () => {
    await server.launchApp('/games/spades');
    await pressButton('Create table');

    await pressButton(BUY);
    await pressButton('Create table');
    await pressButton('Open table');

    expect(await screen.findByText('1 of 4 seats')).toBeOnTheScreen();
  });

  test.each(['/games/spades/solo', '/editor?base=spades', '/quick-match/search?gameId=spades'])(
    'is offered for sale at the link %s',
    async (link) => {
      await server.launchApp(link);

      expect(await screen.findByRole('button', { name: BUY })).toBeOnTheScreen();
    },
  );
});

describe('acceptance check 5: choosing 8 seats', () => {
  test('without the pass is capped at 6, with a note', async () => {
    await server.launchApp('/games/kems/create');

    await userEvent.press(await getSeatChoice(8));

    expect(await getSeatChoice(6)).toBeChecked();
    expect(screen.getByText(SEAT_NOTE)).toBeOnTheScreen();
  });

  test('after subscribing from the note opens a table of 8', async () => {
    await server.launchApp('/games/kems/create');
    await pressButton(SEAT_NOTE);
    await pressButton(SUBSCRIBE);

    await userEvent.press(await getSeatChoice(8));
    await pressButton('Open table');

    expect(await screen.findByText('1 of 8 seats')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase failed'],
  ])('that ends as %s says so and leaves the game locked', async (behavior, expectedTitle) => {
    await launchWithStore('/shop/spades', behavior);

    await pressButton(BUY);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  test('that fails is announced to a screen reader', async () => {
    await launchWithStore('/shop/spades', 'failed');

    await pressButton(BUY);

    await screen.findByText('The purchase failed');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'The purchase failed',
    );
  });

  test('that is approved later unlocks the screen that was waiting', async () => {
    const app = await launchWithStore('/games/spades/solo', 'pending');
    await pressButton(BUY);

    await app.services.purchases.approvePurchase('game.spades');

    expect(await screen.findByRole('button', { name: 'Deal the cards' })).toBeOnTheScreen();
  });

  test('of the pass that is approved later no longer says that it is waiting', async () => {
    const app = await launchWithStore('/shop/spades', 'pending');
    await userEvent.press(await screen.findByRole('radio', { name: 'Card Table Pass' }));
    await pressButton(SUBSCRIBE);
    await screen.findByText('Waiting for approval');

    await app.services.purchases.approvePurchase('pass.monthly');

    await screen.findByText('In your pass');
    expect(screen.queryByText('Waiting for approval')).not.toBeOnTheScreen();
  });

  async function buyWhileOffline() {
    const app = await server.launchApp('/shop/spades');
    await screen.findByRole('button', { name: BUY });
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
    await pressButton(BUY);
    await screen.findByText('Paid, but not unlocked yet');
    globalThis.fetch = realFetch;
    return app;
  }

  test('that did not reach the server is granted by Finish unlocking', async () => {
    await buyWhileOffline();

    await pressButton('Finish unlocking');

    expect(await screen.findByText('Spades is yours.')).toBeOnTheScreen();
  });

  test('that did not reach the server is granted by a retry, without a tap', async () => {
    await buyWhileOffline();

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  test('that did not reach the server is granted at the next launch', async () => {
    const app = await buyWhileOffline();

    await app.relaunch('/shop/spades');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  test('moves to another device on Restore', async () => {
    const firstApp = await server.launchApp('/shop/spades');
    await pressButton(BUY);
    await screen.findByText('Spades is yours.');
    const firstUser = await server.shareSeat(firstApp, '');
    screen.unmount();
    const { purchases } = firstApp.services;
    await renderApp({ serverUrl: server.url, initialUrl: '/shop', purchases });

    await pressButton('Restore purchases');

    expect(await screen.findByRole('button', { name: 'Spades, Owned' })).toBeOnTheScreen();
    expect((await getEntitlements(firstUser)).gameIds).toEqual([]);
  });
});

describe('cached entitlements', () => {
  test('stay in force while the store is down', async () => {
    const storage = createMemoryStorage(createPurchaseStorage(['spades']));
    await new FakePurchaseService(storage).setBehavior('down');

    await renderApp({ initialUrl: '/games/spades/solo', storage });

    expect(await screen.findByRole('button', { name: 'Deal the cards' })).toBeOnTheScreen();
  });

  test('lose an expired pass without a connection', async () => {
    const storage = createMemoryStorage(createPurchaseStorage(['pass'], Date.now() - 1));

    await renderApp({ initialUrl: '/games/spades', storage });

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });

  test('lose a game that the server no longer grants', async () => {
    const { entitlements } = createPurchaseStorage(['spades']);
    const storage = createMemoryStorage({ entitlements });

    await renderApp({ serverUrl: server.url, initialUrl: '/games/spades', storage });

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });
});

test('the Shop says when the store is down', async () => {
  await launchWithStore('/shop/pass', 'down');

  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
});

test('the pass links to the terms on the server', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await server.launchApp('/shop/pass');

  await userEvent.press(await screen.findByRole('link', { name: 'Terms of use' }));

  expect(openUrl).toHaveBeenCalledWith(`${server.url}/terms?language=en`);
});
