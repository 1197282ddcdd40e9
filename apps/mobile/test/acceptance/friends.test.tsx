import { formatFriendCode } from '@card-table/protocol';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AppState, Share } from 'react-native';

import {
  createEmail,
  getAccount,
  readEmailedCode,
  signInWithEmail,
} from '../../../server/test/accounts';
import { listFriends, makeFriends, sendFriendRequest } from '../../../server/test/friends';
import { isFinished, playPendingMoves, toMatchView } from '../../../server/test/playMatch';
import { TestClient } from '../../../server/test/TestClient';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';

const SHORT_WAR = { gameId: 'war', houseRules: { matchLength: 10 } };

const server = new OnlineFixture();

afterEach(() => {
  jest.restoreAllMocks();
});

async function createLuca() {
  return signInWithEmail(await TestClient.signIn(server, { displayName: 'Luca' }));
}

async function launchWithFriend() {
  const [{ client }, luca] = await Promise.all([
    server.launchSignedInApp('/friends'),
    createLuca(),
  ]);
  await makeFriends(client, luca);
  await screen.findByRole('button', { name: /^Luca, Offline/ });
  return { client, luca };
}

async function submitCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Add a friend'), text);
  await pressButton('Add');
}

async function readOwnCode() {
  const codeLabel = await screen.findByLabelText(/^Your friend code/);
  return codeLabel.props.accessibilityLabel.split(':')[1].replaceAll(' ', '');
}

/** Installs the app, and signs in from the Friends tab with the code from the SMTP delivery. */
async function signUpOnNewDevice(displayName) {
  const app = await server.launchApp('/friends');
  const email = createEmail();
  await pressButton('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Email me a code');
  const codeField = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(codeField, await readEmailedCode(server.url, email));
  const friendCode = await readOwnCode();
  await (await server.shareSeat(app, '')).requestBody('PATCH', '/me', { displayName });
  return { services: app.services, friendCode };
}

async function switchToDevice({ services }) {
  screen.unmount();
  await renderApp({ ...services, initialUrl: '/friends' });
}

/** Seats the signed-in app at a table that `luca` hosts, and deals. */
async function startMatchAgainst(luca, { app, client }) {
  await client.join(await luca.createTable(SHORT_WAR));
  await app.relaunch(`/tables/${luca.tableId}`);
  await screen.findByRole('button', { name: 'I’m ready' });
  await luca.post('start', {});
  await luca.sendNonce();
  await screen.findByTestId('table');
}

async function finishMatch(clients) {
  while (!isFinished(toMatchView(await clients[0].getState()))) await playPendingMoves(clients);
  await pressButton('See the result');
}

test('acceptance check 12: an accepted request lists each account for the other at 0 – 0', async () => {
  const camille = await signUpOnNewDevice('Camille');
  screen.unmount();
  const luca = await signUpOnNewDevice('Luca');
  await submitCode(formatFriendCode(camille.friendCode).toLowerCase());
  await screen.findByText('Request sent to Camille');

  await switchToDevice(camille);
  await pressButton('Accept Luca');

  expect(await screen.findByRole('button', { name: /^Luca, Offline/ })).toHaveTextContent(/0 – 0/);
  await switchToDevice(luca);
  expect(await screen.findByRole('button', { name: /^Camille, O/ })).toHaveTextContent(/0 – 0/);
});

describe('the Friends tab', () => {
  test('shares a message that adds its sender when it is pasted', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const [{ client }, luca] = [await server.launchSignedInApp('/friends'), await createLuca()];
    await pressButton('Share');

    const { message: code } = share.mock.lastCall[0];

    expect(await luca.requestBody('POST', '/friends/requests', { code })).toMatchObject({
      player: client.user,
    });
  });

  test('fills the field from a share message in the clipboard', async () => {
    jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue('My friend code is K7QM-2XPA!');
    await server.launchSignedInApp('/friends');

    await pressButton('Paste a friend code');

    expect(await screen.findByDisplayValue('K7QM-2XPA')).toBeOnTheScreen();
  });

  test('keeps an unknown code in the field and explains it', async () => {
    await server.launchSignedInApp('/friends');

    await submitCode('aaaa aaaa');

    expect(await screen.findByText(/^No player found with this code/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('AAAA-AAAA')).toBeOnTheScreen();
  });

  test('is marked on Home when a request arrives', async () => {
    const [{ client }, luca] = [await server.launchSignedInApp('/'), await createLuca()];

    await sendFriendRequest(luca, client);

    expect(await screen.findByRole('tab', { name: 'Friends, 1 request' })).toBeOnTheScreen();
  });

  test('cancels a sent request', async () => {
    const [, luca] = [await server.launchSignedInApp('/friends'), await createLuca()];
    await submitCode((await getAccount(luca)).friendCode);

    await pressButton('Cancel your request to Luca');

    await screen.findByText('No friends here yet');
    expect((await listFriends(luca)).incomingRequests).toEqual([]);
  });

  test("follows a friend's online status", async () => {
    const { luca } = await launchWithFriend();

    await luca.openSocket();
    expect(await screen.findByRole('button', { name: /^Luca, Online/ })).toBeOnTheScreen();
    await luca.socket.close();
    expect(await screen.findByRole('button', { name: /^Luca, Offline/ })).toBeOnTheScreen();
  });

  test('removes a friend only after the confirmation', async () => {
    const { luca } = await launchWithFriend();
    await pressButton(/^Luca, /);

    await pressButton('Remove friend');
    expect((await listFriends(luca)).friends).toHaveLength(1);
    await pressButton('Remove');

    await screen.findByText('No friends here yet');
    expect((await listFriends(luca)).friends).toEqual([]);
  });

  test('lists a blocked friend under Blocked players, until they are unblocked', async () => {
    await launchWithFriend();
    await pressButton(/^Luca, /);
    await pressButton('Block');
    await pressButton('Block player');
    await screen.findByText('No friends here yet');

    await pressButton('Blocked players');
    await pressButton('Unblock Luca');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});

test('an account goes offline when its app moves to the background', async () => {
  const { luca } = await launchWithFriend();
  const isAppOnline = async () => (await listFriends(luca)).friends[0].isOnline;
  await waitFor(async () => expect(await isAppOnline()).toBe(true));

  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });

  await waitFor(async () => expect(await isAppOnline()).toBe(false));
});

describe('at a table', () => {
  async function joinLobbyAsGuest() {
    const { host, code } = await server.hostTable({ gameId: 'hearts' });
    const app = await server.launchApp(`/join/${code}`);
    await pressButton(/Luca/);
    return { host, code, appSeat: await server.shareSeat(app, host.tableId) };
  }

  test('a guest blocks a player from the lobby', async () => {
    const { host, appSeat } = await joinLobbyAsGuest();

    await pressButton('Block');
    await pressButton('Block player');

    await screen.findByRole('button', { name: 'Unblock' });
    expect(await appSeat.requestBody('GET', '/blocks')).toEqual({ players: [host.user] });
  });

  test("a blocked player's emojis are hidden", async () => {
    const { host, code } = await joinLobbyAsGuest();
    await pressButton('Block');
    await pressButton('Block player');
    await screen.findByRole('button', { name: 'Unblock' });
    const ines = await server.joinTable(code);
    await host.post('start', {});
    await Promise.all([host.sendNonce(), ines.sendNonce()]);
    await screen.findByTestId('table');

    await host.post('emojis', { emojiId: 'clapping-hands' });
    await ines.post('emojis', { emojiId: 'fire' });

    await screen.findByLabelText('On fire');
    expect(screen.queryByLabelText('Applause')).toBeNull();
  });

  test('a guest reports a player from the lobby', async () => {
    await joinLobbyAsGuest();
    await pressButton('Report');

    await userEvent.press(screen.getByRole('radio', { name: 'Offensive name' }));
    await pressButton('Send report');

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  test('the menu adds an opponent as a friend', async () => {
    const [launch, luca] = [await server.launchSignedInApp('/'), await createLuca()];
    await startMatchAgainst(luca, launch);
    await pressButton('Menu');
    await pressButton('Luca, Not a friend yet');

    await pressButton('Add as friend');

    await screen.findByRole('button', { name: 'Cancel request' });
    expect((await listFriends(luca)).incomingRequests).toEqual([launch.client.user]);
  });

  test('End of game shows the updated head-to-head, also against a friend who left', async () => {
    const [launch, luca] = [await server.launchSignedInApp('/'), await createLuca()];
    await makeFriends(launch.client, luca);
    await startMatchAgainst(luca, launch);
    await luca.post('leave');

    await finishMatch([launch.client]);

    const tile = await screen.findByRole('button', { name: 'Luca, won 1, lost 0' });
    expect(tile).toHaveTextContent('1 – 0You against Luca');
  });
});
