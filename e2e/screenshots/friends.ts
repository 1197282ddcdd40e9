import type { Profile } from '@card-table/protocol';
import type { Page } from 'playwright-core';
import { getAccount } from '../../apps/server/test/accounts';
import { blockPlayer, makeFriends, sendFriendRequest } from '../../apps/server/test/friends';
import { isFinished, playPendingMoves, toMatchView } from '../../apps/server/test/playMatch';
import { TestClient } from '../../apps/server/test/TestClient';
import { createAccount, INES, LUCA, MAXIMILIAN, signInCamille } from '../harness/accountSteps';
import { createProfileStorage, createTable, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');

/** Keeps `clients` connected, since the server would answer a round summary for an absent one. */
async function playToEnd(...clients: [TestClient, ...TestClient[]]): Promise<void> {
  await Promise.all(clients.map((client) => client.connect()));
  while (!isFinished(toMatchView(await clients[0].getState()))) {
    await Promise.all(clients.map((client) => client.socket.ping()));
    await playPendingMoves(clients);
  }
  await Promise.all(clients.map((client) => client.socket.close()));
}

async function winByForfeit(winner: TestClient, loser: TestClient): Promise<void> {
  await loser.join(await winner.createTable({ gameId: 'war', houseRules: { matchLength: 10 } }));
  await winner.post('start');
  await Promise.all([winner.sendNonce(), loser.sendNonce()]);
  await loser.post('leave');
  await playToEnd(winner);
  await winner.post('leave');
}

function openFriendsTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /^Friends/ }).click();
}

function closeTopSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Close' }).last().click();
}

export const scenes: Scene[] = [
  {
    name: 'friends-start',
    path: '/friends',
    storage,
    run: async (context) => {
      const { page, serverUrl, capture } = context;
      await page.getByRole('button', { name: 'Sign in' }).waitFor();
      await capture('guest', ['phone', 'landscape']);
      await pressButton(page, 'Blocked players');
      await page.getByText('Nobody is blocked').waitFor();
      await capture('nobody-blocked');

      await page.route(`${serverUrl}/friends`, () => undefined);
      await signInCamille(context);
      await openFriendsTab(page);
      await page.getByRole('progressbar').waitFor();
      await capture('loading');
      await page.route(`${serverUrl}/friends`, (route) => route.abort());
      await page.getByText('Could not load this list').waitFor();
      await capture('load-failed');
      await page.unroute(`${serverUrl}/friends`);
      await page.reload();
      await page.getByText('No friends here yet').waitFor();
      await capture('empty', ALL_VIEWPORTS);

      await page.getByLabel('Add a friend').fill('aaaa2222');
      await pressButton(page, 'Add');
      await page.getByText('No player found').waitFor();
      await capture('unknown-code', ['phone', 'small']);
      const { friendCode } = await getAccount(await createAccount(serverUrl, LUCA));
      await page.getByLabel('Add a friend').fill(friendCode);
      await page.route('**/friends/requests', () => undefined, { times: 1 });
      await pressButton(page, 'Add');
      await capture('submitting');
      await pressButton(page, 'Add');
      await page.getByText('Sent requests').waitFor();
    },
  },
  {
    name: 'friends-list',
    storage,
    run: async (context) => {
      const { page, serverUrl, capture } = context;
      const camille = await signInCamille(context);
      const createPlayer = (profile: Profile): Promise<TestClient> =>
        createAccount(serverUrl, profile);
      const [luca, ines, maximilian, noe, giulia, tom] = await Promise.all([
        createPlayer(LUCA),
        createPlayer(INES),
        createPlayer(MAXIMILIAN),
        createPlayer({ displayName: 'Noé', avatarId: 'frog' }),
        createPlayer({ displayName: 'Giulia', avatarId: 'koala' }),
        createPlayer({ displayName: 'Tom', avatarId: 'tiger-face' }),
      ]);
      for (const friend of [luca, ines, maximilian, tom]) await makeFriends(camille, friend);
      await Promise.all([sendFriendRequest(noe, camille), sendFriendRequest(camille, giulia)]);
      await blockPlayer(camille, tom);
      await winByForfeit(ines, camille);
      await winByForfeit(camille, luca);
      await winByForfeit(camille, luca);
      await openFriendsTab(page);
      await luca.openSocket();
      await page.getByText('1 of 3 online').waitFor();
      await capture('full', ALL_VIEWPORTS);

      await pressButton(page, /^Luca, /);
      await capture('sheet', ['phone', 'landscape', 'small']);
      await pressButton(page, 'Remove friend');
      await capture('remove');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Block');
      await capture('block');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Report');
      await page.getByRole('radio', { name: 'Harassment' }).click();
      await capture('report', ['phone', 'landscape', 'small']);
      await pressButton(page, 'Send report');
      await page.getByText('Report sent').waitFor();
      await capture('report-sent');
      await pressButton(page, 'Done');
      await closeTopSheet(page);

      await pressButton(page, 'Blocked players');
      await page.getByRole('button', { name: 'Unblock Tom' }).waitFor();
      await capture('blocked');
      await pressButton(page, 'Back');
      await page.context().setOffline(true);
      await page.getByText('This list may be out of date').waitFor();
    },
  },
  {
    name: 'friends-table',
    storage,
    viewports: ALL_VIEWPORTS,
    run: async (context) => {
      const { page, serverUrl, capture } = context;
      const camille = await signInCamille(context);
      const luca = await createAccount(serverUrl, LUCA);
      const ines = await TestClient.signIn({ url: serverUrl }, INES);
      await makeFriends(camille, luca);
      await winByForfeit(camille, luca);
      await winByForfeit(camille, luca);
      const code = await createTable(page, 'hearts', ['To 50', 'Off']);
      for (const client of [camille, luca, ines]) await client.join(code);

      await pressButton(page, /Inès/);
      await pressButton(page, 'Add as friend');
      await page.getByRole('alert').waitFor();
      await capture('lobby');
      await closeTopSheet(page);

      await camille.post('bots', { botLevel: 'easy' });
      await camille.post('start');
      await pressButton(page, 'Menu');
      await page.getByRole('button', { name: 'Luca, Friend' }).waitFor();
      await capture('menu');
      await pressButton(page, /^Inès, /);
      await capture('menu-player');
      await closeTopSheet(page);
      await closeTopSheet(page);

      // The page waits offline, so that it need not animate the whole match.
      await page.context().setOffline(true);
      await playToEnd(camille, luca, ines);
      await page.context().setOffline(false);
      await pressButton(page, 'See the result');
      await page.getByText('You against Luca').waitFor();
    },
  },
];
