import { PROTOCOL_VERSION_HEADER } from '@card-table/protocol';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import {
  createEmail,
  createIncorrectCode,
  listDeliveries,
  readEmailedCode,
  signInWithEmail,
} from '../../../server/test/accounts';
import { TestClient } from '../../../server/test/TestClient';
import { DEVICE_ID_KEY } from '../../src/api/guestSession';
import {
  accountState,
  profile,
  settings,
  updateProfile,
  updateSettings,
  writeQueue,
} from '../../src/state';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';

const APP_STORE_URL = 'https://cardtable.example/app-store';
const PLAY_STORE_URL = 'https://cardtable.example/play-store';

const server = new OnlineFixture({ CODES_PER_EMAIL_PER_HOUR: '2', APP_STORE_URL, PLAY_STORE_URL });
const realFetch = globalThis.fetch;

afterEach(() => {
  jest.restoreAllMocks();
});

/** Answers the app's PATCH requests with `respond`, until the returned spy is restored. */
function interceptWrites(respond) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      init.method === 'PATCH' ? respond() : realFetch(url, init),
    );
}

/** Holds the app's next PATCH request back until the returned function is called. */
function delayNextWrite() {
  let releaseWrite;
  const delays = [new Promise((resolve) => (releaseWrite = resolve))];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (init.method === 'PATCH') await delays.shift();
    return realFetch(url, init);
  });
  return releaseWrite;
}

const failToConnect = () => Promise.reject(new TypeError('Network request failed'));

async function submitEmail(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Email me a code');
}

async function requestCodeInApp(email = createEmail()) {
  await submitEmail(email);
  await screen.findByLabelText('Sign-in code');
  return readEmailedCode(server.url, email);
}

function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
}

async function signInInApp(email) {
  enterCode(await requestCodeInApp(email));
  await screen.findByText(/^Signed in as/);
}

async function createAccount() {
  const email = createEmail();
  const guest = await TestClient.signIn(server, { displayName: 'Camille', avatarId: 'owl' });
  return { email, client: await signInWithEmail(guest, email) };
}

function waitForSavedUser(client, expectedResponse) {
  return waitFor(async () => {
    expect(await client.requestBody('GET', '/me')).toMatchObject(expectedResponse);
  });
}

describe('signing in', () => {
  test('with a typed code shows the account in Settings', async () => {
    const email = createEmail();
    await server.launchApp('/settings');
    await pressButton('Sign in');

    const code = await requestCodeInApp(email);
    await userEvent.type(screen.getByLabelText('Sign-in code'), code, { skipBlur: true });

    await screen.findByRole('button', { name: 'Sign out' });
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  test('works with the subject of the email on the clipboard', async () => {
    await server.launchApp('/sign-in');
    const subject = `${await requestCodeInApp()} is your Card Table sign-in code`;
    jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue(subject);

    await pressButton('Paste code');

    expect(await screen.findByText(/^Signed in as/)).toBeOnTheScreen();
  });

  test('works when the code is autofilled after typed digits', async () => {
    await server.launchApp('/sign-in');
    const code = await requestCodeInApp();
    await act(async () => enterCode('12'));

    enterCode(`12${code}`);

    expect(await screen.findByText(/^Signed in as/)).toBeOnTheScreen();
  });

  test("gives a new account the guest's name and settings", async () => {
    const email = createEmail();
    await server.launchApp('/sign-in');
    const { displayName } = profile;
    updateSettings({ fourColorDeck: true });

    await signInInApp(email);

    const tablet = await signInWithEmail(await TestClient.signIn(server), email);
    await waitForSavedUser(tablet, { user: { displayName }, settings: { fourColorDeck: true } });
  });

  test("brings an existing account's profile and settings to the device", async () => {
    const { email, client } = await createAccount();
    await client.request('PATCH', '/me', { settings: { sounds: false } });
    await server.launchApp('/sign-in');

    await signInInApp(email);

    expect({ ...profile, ...settings }).toMatchObject({
      displayName: 'Camille',
      avatarId: 'owl',
      sounds: false,
    });
  });

  test("keeps an existing account's name when the guest's new name is in flight", async () => {
    const { email, client } = await createAccount();
    await server.launchApp('/sign-in');
    const code = await requestCodeInApp(email);
    const releaseWrite = delayNextWrite();
    updateProfile({ displayName: 'Inès' });
    enterCode(code);
    await screen.findByText(/^Signed in as/);

    releaseWrite();

    // The device's settings are queued behind the name.
    await waitForSavedUser(client, { settings: { sounds: true } });
    expect((await client.requestBody('GET', '/me')).user.displayName).toBe('Camille');
  });

  test('from the lobby keeps the seat', async () => {
    const { email } = await createAccount();
    const { host, code } = await server.hostTable({ gameId: 'war' });
    await server.launchApp(`/join/${code}`);
    await pressButton('Table settings');
    await pressButton('Sign in');

    await signInInApp(email);

    await screen.findByText('Camille (you)');
    await pressButton('I’m ready');
    await waitFor(async () => expect((await host.getState()).table.seats[1].isReady).toBe(true));
  });

  test("sends the email in the device's language", async () => {
    const email = createEmail();
    const getPreferredLanguages = () => ['ja-JP', 'fr-CA'];
    await renderApp({ serverUrl: server.url, initialUrl: '/sign-in', getPreferredLanguages });
    fireEvent.changeText(await screen.findByLabelText('E-mail'), email);

    await pressButton('Recevoir un code');

    await screen.findByLabelText('Code de connexion');
    expect((await listDeliveries(server.url, email))[0].subject).toContain('code de connexion');
  });

  test('goes back from the code to the typed email', async () => {
    const email = createEmail();
    await server.launchApp('/sign-in');
    await requestCodeInApp(email);

    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else await pressButton('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('counts down the tries after an incorrect code', async () => {
    await server.launchApp('/sign-in');

    enterCode(createIncorrectCode(await requestCodeInApp()));

    expect(await screen.findByText('That code is not right. 4 tries left.')).toBeOnTheScreen();
  });

  test('offers a new code only after the countdown', async () => {
    // The clock only jumps forward: the query persister would wait out a jump back.
    const realNow = Date.now;
    const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => realNow() - 30_000);
    const email = createEmail();
    await server.launchApp('/sign-in');
    await requestCodeInApp(email);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    clockSpy.mockRestore();
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(await listDeliveries(server.url, email)).toHaveLength(2);
  });

  test('says when to try again after too many codes', async () => {
    const { email, client } = await createAccount();
    await client.request('POST', '/auth/code', { email });
    await server.launchApp('/sign-in');

    await submitEmail(email);

    expect(await screen.findByText(/Try again in 60 minutes/)).toBeOnTheScreen();
  });

  test('without a server is unavailable, and the player goes on as a guest', async () => {
    const app = await renderApp({ initialUrl: '/sign-in' });
    await submitEmail(createEmail());
    await screen.findByText('Sign-in unavailable');

    await pressButton('Continue as a guest');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });
});

describe('a signed-in device', () => {
  test("takes another device's changes at launch", async () => {
    const { app, client } = await server.launchSignedInApp('/settings');
    await client.request('PATCH', '/me', { displayName: 'Inès' });

    await app.relaunch('/settings');

    expect(await screen.findByText('Inès')).toBeOnTheScreen();
  });

  test("keeps the account's name when a link opens it after a reinstall", async () => {
    const { app, client } = await server.launchSignedInApp('/settings');
    const { code } = await server.hostTable({ gameId: 'war' });
    await Promise.all(['account', 'profile'].map(app.services.storage.removeItem));

    await app.relaunch(`/join/${code}`);

    await screen.findByText('Luca');
    expect((await client.requestBody('GET', '/me')).user.displayName).toBe('Camille');
  });

  test('sends changes made offline after a relaunch', async () => {
    const { app, client } = await server.launchSignedInApp('/settings');
    const interception = interceptWrites(failToConnect);
    await userEvent.press(await screen.findByRole('switch', { name: 'Four-colour deck' }));
    updateProfile({ displayName: 'Inès' });
    await screen.findByText('Changes waiting to sync');

    await app.relaunch();
    interception.mockRestore();

    await waitForSavedUser(client, {
      user: { displayName: 'Inès' },
      settings: { fourColorDeck: true },
    });
  });

  test('offers to retry a refused write', async () => {
    const { client } = await server.launchSignedInApp('/settings');
    const text = async () => JSON.stringify({ error: { code: 'invalidRequest' } });
    const interception = interceptWrites(async () => ({ ok: false, text }));
    updateSettings({ sounds: false });
    await screen.findByText('Your last change could not be saved online.');
    interception.mockRestore();

    await pressButton('Retry');

    await waitForSavedUser(client, { settings: { sounds: false } });
  });

  test('signs out to a new device id, without its queued writes', async () => {
    const { app } = await server.launchSignedInApp('/settings');
    const deviceId = await app.services.secureStorage.getItem(DEVICE_ID_KEY);
    interceptWrites(failToConnect);
    updateSettings({ sounds: false });

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await app.services.secureStorage.getItem(DEVICE_ID_KEY)).not.toBe(deviceId);
    expect(writeQueue.writes).toEqual([]);
  });

  test('deletes its account after a confirmation', async () => {
    const { client } = await server.launchSignedInApp('/settings');

    await pressButton('Delete account');
    await pressButton('Delete for good');

    await screen.findByText('Your account has been deleted.');
    expect((await client.request('GET', '/me')).status).toBe(401);
  });

  test('becomes a guest when the account was deleted elsewhere', async () => {
    const { app, client } = await server.launchSignedInApp('/settings');
    await client.request('DELETE', '/me');

    await app.relaunch('/settings');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

test('a guest deletes their profile', async () => {
  const app = await server.launchApp('/settings');
  await screen.findByRole('button', { name: 'Delete guest profile' });
  const guest = await server.shareSeat(app, '');

  await pressButton('Delete guest profile');
  await pressButton('Delete for good');

  await screen.findByText('Your guest profile has been deleted.');
  expect((await guest.request('GET', '/me')).status).toBe(401);
});

describe('an app whose version the server refuses', () => {
  /** Lowers the version that the app's requests carry, until the returned spy is restored. */
  function sendUnsupportedVersion() {
    return jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
      if (!init.headers?.[PROTOCOL_VERSION_HEADER]) return realFetch(url, init);
      const headers = { ...init.headers, [PROTOCOL_VERSION_HEADER]: '0' };
      return realFetch(url, { ...init, headers });
    });
  }

  test("links from Home to its platform's store", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    sendUnsupportedVersion();
    await server.launchApp('/');

    await pressButton('Update');

    expect(openUrl).toHaveBeenCalledWith(Platform.OS === 'ios' ? APP_STORE_URL : PLAY_STORE_URL);
  });

  test('asks for the update in place of a table', async () => {
    const { host } = await server.hostTable({ gameId: 'war' });
    sendUnsupportedVersion();

    await server.launchApp(`/tables/${host.tableId}`);

    expect(await screen.findByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
  });

  test('still starts a solo match', async () => {
    sendUnsupportedVersion();
    await server.launchApp('/');
    await screen.findByText('Update the app');
    await act(async () => router.navigate('/games/war/solo'));

    await pressButton('Deal the cards');

    expect(await screen.findByTestId('table')).toBeOnTheScreen();
  });

  test('keeps a queued write, which the updated app sends', async () => {
    const { app, client } = await server.launchSignedInApp('/');
    const interception = sendUnsupportedVersion();
    updateSettings({ sounds: false });
    await screen.findByText('Update the app');
    interception.mockRestore();

    await app.relaunch('/');

    await waitForSavedUser(client, { settings: { sounds: false } });
  });
});

test("a revoked account's queued write does not reach the device's new guest", async () => {
  const { app, client } = await server.launchSignedInApp('/settings');
  await waitFor(() => expect(writeQueue.writes).toEqual([]));
  await client.requestBody('POST', '/auth/sign-out');

  act(() => updateProfile({ displayName: 'Private Name' }));

  await waitFor(() => expect(accountState.account).toBeNull());
  const deviceId = await app.services.secureStorage.getItem(DEVICE_ID_KEY);
  const guest = await TestClient.signIn(server, { deviceId });
  expect(guest.user.displayName).not.toBe('Private Name');
});
