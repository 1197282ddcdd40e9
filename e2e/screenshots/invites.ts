import { QUICK_MATCH_BOT_DELAY_MS, type Profile } from '@card-table/protocol';
import { makeFriends } from '../../apps/server/test/friends';
import type { TestClient } from '../../apps/server/test/TestClient';
import { createAccount, INES, LUCA, MAXIMILIAN, signInCamille } from '../harness/accountSteps';
import { createProfileStorage, createTable, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');

const DENIED_PUSH_SCRIPT = `globalThis.serviceOverrides.push = {
  getPermission: async () => 'denied',
  subscribeToTaps: () => () => {},
};`;

async function createFriend(client: TestClient, profile: Profile): Promise<TestClient> {
  const friend = await createAccount(client.server.url, profile);
  await makeFriends(friend, client);
  return friend;
}

async function receiveInvite(
  client: TestClient,
  profile: Profile,
  gameId: string,
): Promise<TestClient> {
  const friend = await createFriend(client, profile);
  await friend.createTable({ gameId });
  await friend.post('invites', { userId: client.user.id });
  return friend;
}

export const scenes: Scene[] = [
  {
    name: 'invites-quick-match',
    storage,
    run: async ({ page, serverUrl, capture }) => {
      const queueUrl = `${serverUrl}/quick-match`;
      await pressButton(page, 'Quick match');
      await page.getByText('Any free game').waitFor();
      await capture('picker', ALL_VIEWPORTS);

      await page.route(queueUrl, () => undefined);
      await pressButton(page, 'Find a table');
      await capture('joining');
      await page.getByText('Search paused').waitFor();
      await capture('offline', ['phone', 'landscape', 'small']);
      await page.unroute(queueUrl);
      await page.getByText(/^Bots fill/).waitFor();
      await capture('any-game');
      await pressButton(page, 'Cancel search');

      // A real wait would end before the last viewport is captured.
      const remainingMs = QUICK_MATCH_BOT_DELAY_MS / 3;
      const group = { gameId: 'hearts', seatCount: 4, otherAvatarIds: ['owl'], remainingMs };
      await page.route(queueUrl, (route) => route.fulfill({ json: { status: 'waiting', group } }));
      await page.goto('/quick-match/search?gameId=hearts');
      await page.getByText('2 of 4 seats').waitFor();
      await capture('waiting', ALL_VIEWPORTS);
      await page.unroute(queueUrl);
      await page.getByTestId('table').waitFor();
      await capture('started');

      await page.goto('/quick-match');
      await page.getByText('You are still in a game').waitFor();
      await capture('in-match');
      await page.goto('/quick-match/search?gameId=chess');
      await page.getByText('Could not find a table').waitFor();
    },
  },
  {
    name: 'invites-inbox',
    path: '/inbox',
    storage,
    run: async (context) => {
      const { page, serverUrl, capture } = context;
      const inboxUrl = `${serverUrl}/inbox`;
      await page.getByRole('button', { name: 'Sign in' }).waitFor();
      await capture('guest');

      await page.route(inboxUrl, () => undefined);
      const camille = await signInCamille(context);
      await pressButton(page, 'Inbox');
      await page.getByRole('progressbar').waitFor();
      await capture('loading');
      await page.route(inboxUrl, (route) => route.abort());
      await page.getByText('Could not load this list').waitFor();
      await capture('load-failed');
      await page.unroute(inboxUrl);
      await page.reload();
      await page.getByText('No invites yet').waitFor();
      await capture('empty', ['phone', 'small']);

      await pressButton(page, 'Back');
      await (await receiveInvite(camille, MAXIMILIAN, 'crazyEights')).post('leave');
      await receiveInvite(camille, INES, 'briscola');
      const luca = await receiveInvite(camille, LUCA, 'hearts');
      await page.getByText('Luca invites you to play Hearts').waitFor();
      await capture('toast');
      await page.getByText('Luca invites you to play Hearts').waitFor({ state: 'hidden' });
      await capture('bell', ALL_VIEWPORTS);
      await pressButton(page, 'Inbox, 3 new invites');
      await page.getByText('Earlier').waitFor();
      await capture('list', ALL_VIEWPORTS);

      // A refresh of the inbox would remove the button if the table closed before the tap.
      await page.route(`${inboxUrl}/accept`, async (route) => {
        await luca.post('leave');
        await route.continue();
      });
      await pressButton(page, 'Join Hearts with Luca');
      await page.getByText(/^Hearts · Table closed/).waitFor();
      await capture('closed');
      await page.route(`${inboxUrl}/accept`, () => undefined);
      await page.route(inboxUrl, (route) => route.abort());
      await pressButton(page, 'Join Briscola with Inès');
      await capture('joining');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await capture('stale');

      await page.unroute(inboxUrl);
      await page.addInitScript(DENIED_PUSH_SCRIPT);
      await page.reload();
      await page.getByText('Notifications are off').waitFor();
    },
  },
  {
    name: 'invites-send',
    storage,
    run: async (context) => {
      const { page, capture } = context;
      await createTable(page, 'hearts');
      await capture('lobby', ALL_VIEWPORTS);
      await pressButton(page, 'Invite friends');
      await capture('guest');

      const camille = await signInCamille(context);
      await createTable(page, 'hearts');
      await pressButton(page, 'Invite friends');
      await page.getByText('No friends to invite yet').waitFor();
      await capture('no-friends');
      for (const profile of [LUCA, INES, MAXIMILIAN]) await createFriend(camille, profile);
      await pressButton(page, 'Invite Luca');
      await page.getByText('Invited').waitFor();
      await page.route('**/invites', (route) => route.abort(), { times: 1 });
      await pressButton(page, 'Invite Inès');
      await page.getByText(/^No connection/).waitFor();
      await capture('sheet', ALL_VIEWPORTS);

      camille.tableId = new URL(page.url()).pathname.replace('/tables/', '');
      await camille.post('leave');
      await page.goto('/friends');
      await page.getByRole('button', { name: 'Turn on' }).scrollIntoViewIfNeeded();
      await capture('friend-rows', ['phone', 'small']);
      await pressButton(page, 'Invite Luca');
      await page.getByText('Luca gets an invite to your new table').waitFor();
      await capture('pick-game');
      await pressButton(page, 'Belote');
      await page.getByText('Invite sent to Luca').waitFor();
      await page.getByText('Camille (you)').waitFor();
    },
  },
];
