import { screen, waitFor } from '@testing-library/react-native';

import { signInWithEmail } from '../../../server/test/accounts';
import { makeFriends } from '../../../server/test/friends';
import { TestClient } from '../../../server/test/TestClient';
import { FakePushService } from '../../dev/FakePushService';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';

const server = new OnlineFixture();

/** Launches Camille's app. Luca, on another device, is her friend. */
async function launchWithFriend(initialUrl) {
  const { app, client: camille } = await server.launchSignedInApp(initialUrl);
  const luca = await signInWithEmail(await TestClient.signIn(server, { displayName: 'Luca' }));
  await makeFriends(luca, camille);
  return { app, camille, luca };
}

async function launchWithInvite(initialUrl) {
  const devices = await launchWithFriend(initialUrl);
  const { camille, luca } = devices;
  const tableCode = await luca.createTable({ gameId: 'hearts' });
  await waitFor(async () => {
    const { friends } = await luca.requestBody('GET', '/friends');
    expect(friends[0].isOnline).toBe(true);
  });
  await luca.post('invites', { userId: camille.user.id });
  return { ...devices, tableCode };
}

async function expectLobby(app, tableId) {
  await screen.findByText('Camille (you)');
  expect(app.getPathname()).toBe(`/tables/${tableId}`);
}

async function listInbox(client) {
  return (await client.requestBody('GET', '/inbox')).invites;
}

/** Queues another guest, and takes them out again unless they are matched. */
async function queueOpponent(gameId) {
  const opponent = await TestClient.signIn(server);
  await opponent.requestBody('POST', '/quick-match', { gameId });
  return opponent.requestBody('DELETE', '/quick-match');
}

describe('quick match', () => {
  test('a guest goes from Home to the table when an opponent arrives', async () => {
    const app = await server.launchApp('/');
    await pressButton('Quick match');
    await pressButton(/^War,/);
    await screen.findByText('1 of 2 seats');
    const { tableId } = await queueOpponent('war');

    await screen.findByTestId('table');
    expect(app.getPathname()).toBe(`/tables/${tableId}`);
  });

  test('Cancel leaves the queue', async () => {
    await server.launchApp('/quick-match/search?gameId=briscola');
    await screen.findByText('1 of 2 seats');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await pressButton('Cancel search');
    await waitFor(() =>
      expect(fetchSpy.mock.calls.map(([, init]) => init.method)).toContain('DELETE'),
    );
    await Promise.all(fetchSpy.mock.results.map((result) => result.value));

    expect(await queueOpponent('briscola')).toEqual({ status: 'idle' });
  });

  test('the search resumes after a dropped connection', async () => {
    await server.launchApp('/quick-match/search');
    await screen.findByText(/^Bots fill the empty seats in/);
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('offline'));
    await screen.findByText('Search paused');
    fetchSpy.mockRestore();

    expect(await screen.findByText(/^Bots fill the empty seats in/)).toBeOnTheScreen();
  });
});

describe('sending an invite', () => {
  test('a guest in the lobby is asked to sign in', async () => {
    await server.launchApp('/games/war/create');
    await pressButton('Open table');
    await pressButton('Invite friends');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('the lobby invites a friend', async () => {
    const { luca } = await launchWithFriend('/games/war/create');
    await pressButton('Open table');
    await pressButton('Invite friends');
    await pressButton('Invite Luca');
    await screen.findByText('Invited');

    expect(await listInbox(luca)).toMatchObject([{ gameId: 'war', status: 'open' }]);
  });

  test('a friend’s row invites to the player’s lobby', async () => {
    const { camille, luca } = await launchWithFriend('/friends');
    const tableCode = await camille.createTable({ gameId: 'war' });
    await pressButton('Invite Luca');
    await screen.findByText('Invite sent to Luca');

    expect(await listInbox(luca)).toMatchObject([{ tableCode }]);
  });

  test('a friend’s row opens a table first when the player has none', async () => {
    const { luca } = await launchWithFriend('/friends');
    await pressButton('Invite Luca');
    await pressButton('Hearts');
    await screen.findByText('Invite sent to Luca');

    expect(await listInbox(luca)).toMatchObject([{ gameId: 'hearts', status: 'open' }]);
    expect(await screen.findByText('Camille (you)')).toBeOnTheScreen();
  });
});

describe('receiving an invite', () => {
  test('an empty inbox leads to Friends', async () => {
    const { app } = await server.launchSignedInApp('/inbox');
    await pressButton('Go to Friends');

    expect(app.getPathname()).toBe('/friends');
  });

  test('the toast joins the table', async () => {
    const { app, luca } = await launchWithInvite('/settings');
    await screen.findByText('Luca invites you to play Hearts');
    await pressButton('Join');

    await expectLobby(app, luca.tableId);
  });

  test('the bell counts it until the inbox is opened', async () => {
    await launchWithInvite('/');
    await pressButton('Inbox, 1 new invite');
    await screen.findByText('New');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test('the inbox joins the table after the permission was refused', async () => {
    const { app, luca } = await launchWithInvite('/');
    screen.unmount();
    const push = new FakePushService('ExponentPushToken[test]', 'denied');
    const relaunchedApp = await renderApp({ ...app.services, push, initialUrl: '/inbox' });
    await pressButton('Turn on');
    await screen.findByText('Notifications are off');
    await pressButton('Join Hearts with Luca');

    await expectLobby(relaunchedApp, luca.tableId);
  });

  test('a notification joins the table from a cold start', async () => {
    const { app, luca, tableCode } = await launchWithInvite('/');
    screen.unmount();
    app.services.push.tapNotification({ tableCode });

    await expectLobby(await renderApp(app.services), luca.tableId);
  });

  test('a notification for a closed table says so', async () => {
    const { app, luca, tableCode } = await launchWithInvite('/');
    await luca.post('leave');
    app.services.push.tapNotification({ tableCode });

    expect(await screen.findByText(/^This table has closed/)).toBeOnTheScreen();
    expect(await screen.findByText(/^Hearts · Table closed/)).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  test('is not requested at launch', async () => {
    const { app } = await launchWithFriend('/friends');
    await screen.findByRole('button', { name: 'Turn on' });

    expect(await app.services.push.getPermission()).toBe('undetermined');
  });

  test('once granted, sends the token to the server', async () => {
    const { app } = await launchWithFriend('/friends');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await pressButton('Turn on');

    await waitFor(() => {
      expect(fetchSpy).toHaveBeenCalledWith(
        `${server.url}/me/push-token`,
        expect.objectContaining({
          body: JSON.stringify({ token: app.services.push.token, language: 'en' }),
        }),
      );
    });
  });
});
