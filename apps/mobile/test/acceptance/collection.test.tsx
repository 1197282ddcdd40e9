import { getGame } from '@card-table/engine';
import { getUtcDate } from '@card-table/progression';
import { screen, waitFor, within } from '@testing-library/react-native';

import { createTestMatch } from '../../../../packages/progression/test/events';
import { signInWithEmail } from '../../../server/test/accounts';
import { syncEvents } from '../../../server/test/progress';
import { isFinished, playPendingMoves, toMatchView } from '../../../server/test/playMatch';
import { grantPass } from '../../../server/test/purchases';
import { TestClient } from '../../../server/test/TestClient';
import { FakePlatformGames } from '../../dev/fakePlatformGames';
import { FakePurchaseService } from '../../dev/fakePurchases';
import { cardBacks, matMotifs } from '../../generated';
import { unavailablePlatformGames } from '../../src/services/unavailablePlatformGames';
import { createCollectionStorage } from '../collection';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { createProgressStorage } from '../progressStorage';
import { createPurchaseStorage } from '../purchases';
import { renderApp } from '../renderApp';
import { createStoredValue, findSoloMatch, SOLO_STORAGE_KEY } from '../soloMatch';
import { createMemoryStorage } from '../testServices';

const COLLECTION_URL = '/shop?segment=collection';
const SHORT_WAR = { gameId: 'war', houseRules: { matchLength: 10 } };

const server = new OnlineFixture();

function createMatch(outcome) {
  return createTestMatch(getUtcDate(Date.now()), { gameId: 'hearts', outcome });
}

async function equipDesign(name) {
  await pressButton(new RegExp(`^${name},`));
  await pressButton('Equip');
}

function countImages(source) {
  return screen.UNSAFE_root.findAll(({ props }) => props.source === source).length;
}

async function waitForServerBack(client, expectedBack) {
  await waitFor(async () => {
    expect((await client.requestBody('GET', '/me/cosmetics')).equipped.back).toBe(expectedBack);
  });
}

/** Keeps both clients connected, since the server would answer for an absent one. */
async function playRankedMatch(client) {
  const luca = await signInWithEmail(await TestClient.signIn(server, { displayName: 'Luca' }));
  const clients = [client, luca];
  await client.join(await luca.createTable(SHORT_WAR));
  await Promise.all(clients.map((player) => player.connect()));
  await luca.post('start');
  await Promise.all(clients.map((player) => player.sendNonce()));
  while (!isFinished(toMatchView(await client.getState()))) await playPendingMoves(clients);
  await Promise.all(clients.map((player) => player.socket.close()));
  await client.post('leave');
  return await client.requestBody('GET', '/leaderboards/season/me');
}

describe('collection', () => {
  test('a design equipped offline is kept across launches', async () => {
    const app = await renderApp({ initialUrl: COLLECTION_URL });

    await equipDesign('Black Tie');

    await app.relaunch(COLLECTION_URL);
    expect(await screen.findByLabelText('Black Tie, Common, Equipped')).toBeOnTheScreen();
  });

  test('an earned design is listed first', async () => {
    const win = createTestMatch('2030-01-11', { outcome: 'win' });
    const storage = createMemoryStorage(createProgressStorage([win]));

    await renderApp({ initialUrl: COLLECTION_URL, storage });

    const [firstTile] = await screen.findAllByLabelText(/, (Collected|Locked)$/);
    expect(firstTile).toHaveAccessibleName('Harlequin, Common, Collected');
  });

  test('a locked design leads to the pass', async () => {
    const app = await renderApp({ initialUrl: COLLECTION_URL });
    await pressButton('Gold Foil, Legendary, Locked');

    await pressButton('Unlock with the pass');

    expect(app.getPathname()).toBe('/shop/pass');
  });

  test('a design that needed the pass is unequipped once the pass has ended', async () => {
    const storage = createMemoryStorage({
      ...createPurchaseStorage(['pass'], Date.now() - 1),
      ...createCollectionStorage({ back: 'foil' }),
    });

    await renderApp({ initialUrl: COLLECTION_URL, storage });

    expect(await screen.findByLabelText('Gold Foil, Legendary, Locked')).toBeOnTheScreen();
  });

  test("a guest's earned design reaches the server", async () => {
    const storage = createMemoryStorage(createProgressStorage([createMatch('win')]));
    const app = await renderApp({ serverUrl: server.url, initialUrl: COLLECTION_URL, storage });

    await equipDesign('Harlequin');

    await waitForServerBack(await server.shareSeat(app, ''), 'harlequin');
  });

  test('a pass design reaches the server after a slow receipt', async () => {
    const storage = createMemoryStorage(createPurchaseStorage());
    const purchases = new FakePurchaseService(storage);
    const transactions = await purchases.listUnfinished();
    let deliverTransactions;
    const delivery = new Promise((resolve) => (deliverTransactions = resolve));
    jest.spyOn(purchases, 'listUnfinished').mockReturnValue(delivery);
    const services = { serverUrl: server.url, storage, purchases };
    const app = await renderApp({ ...services, initialUrl: COLLECTION_URL });
    await equipDesign('Gold Foil');
    const client = await server.shareSeat(app, '');

    deliverTransactions(transactions);

    await waitForServerBack(client, 'foil');
  });

  test("an account's choice arrives from another device", async () => {
    const { app, client } = await server.launchSignedInApp('/about');

    await client.requestBody('PATCH', '/me/cosmetics', { back: 'black' });

    await app.relaunch(COLLECTION_URL);
    expect(await screen.findByLabelText('Black Tie, Common, Equipped')).toBeOnTheScreen();
  });

  test("a solo table shows the player's mat", async () => {
    const storage = createMemoryStorage({
      ...createPurchaseStorage(),
      ...createCollectionStorage({ mat: 'walnut' }),
      [SOLO_STORAGE_KEY]: createStoredValue(findSoloMatch(getGame('war'), () => true)),
    });

    await renderApp({ initialUrl: '/solo', storage });

    await screen.findByTestId('table');
    expect(countImages(matMotifs.walnut)).toBeGreaterThan(0);
  });

  test("an online table shows an opponent's back", async () => {
    const { host, code } = await server.hostTable(SHORT_WAR);
    await grantPass(host);
    await host.requestBody('PATCH', '/me/cosmetics', { back: 'foil' });
    await server.launchApp(`/join/${code}`);
    await screen.findByRole('button', { name: 'I’m ready' });

    await host.post('start');
    await host.sendNonce();

    await screen.findByTestId('table');
    expect(countImages(cardBacks.foil)).toBeGreaterThan(0);
  });
});

describe('leaderboards', () => {
  test('a guest is asked to sign in', async () => {
    await renderApp({ initialUrl: '/leaderboards' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test("the player's rank is pinned, also without a platform service", async () => {
    const { app, client } = await server.launchSignedInApp('/about');
    const { entry } = await playRankedMatch(client);
    screen.unmount();

    await renderApp({
      ...app.services,
      platformGames: unavailablePlatformGames,
      initialUrl: '/leaderboards',
    });

    const label = `Rank ${entry.rank}, Camille (you), ${entry.points} points`;
    expect(
      await within(await screen.findByTestId('own-rank')).findByLabelText(label),
    ).toBeOnTheScreen();
  });
});

describe('platform games', () => {
  test('season points are submitted as a score', async () => {
    const { app, client } = await server.launchSignedInApp('/about');
    const { seasonId, entry } = await playRankedMatch(client);

    await app.relaunch('/about');

    await waitFor(() => {
      expect(app.services.platformGames.scoresBySeasonId.get(seasonId)).toBe(entry.points);
    });
  });

  test('badges are submitted as achievements', async () => {
    const storage = createMemoryStorage(createProgressStorage([createMatch('loss')]));

    const { services } = await renderApp({ initialUrl: '/about', storage });

    await waitFor(() => expect([...services.platformGames.achievementIds]).toEqual(['firstMatch']));
  });

  test('signing in from Progress submits the badges', async () => {
    const storage = createMemoryStorage(createProgressStorage([createMatch('loss')]));
    const platformGames = new FakePlatformGames(false);
    await renderApp({ initialUrl: '/progress', storage, platformGames });

    await pressButton(/^Game Center achievements/);

    await waitFor(() => expect([...platformGames.achievementIds]).toEqual(['firstMatch']));
  });

  test("Progress opens the platform's achievements", async () => {
    const { services } = await renderApp({ initialUrl: '/progress' });
    const showAchievements = jest.spyOn(services.platformGames, 'showAchievements');

    await pressButton('Game Center achievements');

    expect(showAchievements).toHaveBeenCalledTimes(1);
  });
});

describe('statistics', () => {
  test('without the pass, the preview leads to it', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await pressButton('Statistics');

    await pressButton('Unlock with the pass');

    expect(app.getPathname()).toBe('/shop/pass');
  });

  test("a subscriber sees each game's win rate", async () => {
    const { app, client } = await server.launchSignedInApp('/about');
    await grantPass(client);
    await syncEvents(client, ['win', 'loss'].map(createMatch));

    await app.relaunch('/statistics');

    expect(await screen.findByLabelText('Hearts, win rate 50%')).toBeOnTheScreen();
  });
});
