import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createEmail, readEmailedCode, signInWithEmail } from '../../../server/test/accounts';
import {
  createDraft,
  editGame,
  publishGame,
  sendDecision,
  SHORT_RULES,
  signInModerator,
  submitGame,
} from '../../../server/test/customGames';
import { TestClient } from '../../../server/test/TestClient';
import { DEVICE_ID_KEY } from '../../src/api/guestSession';
import { accountState } from '../../src/state';
import { createHouseRuleSet, HOUSE_RULE_SETS_PATH } from '../../src/state/houseRuleSets';
import { testMatchStore } from '../../src/state/testMatches';
import { createDraftStorage, createTestRecordStorage, createUnsentDraft } from '../myGames';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';
import { playSoloMatchByTapping } from '../tableDriver';
import { createMemoryStorage, UNREACHABLE_SERVER_URL } from '../testServices';

const online = new OnlineFixture();
const realFetch = globalThis.fetch;

afterEach(() => {
  jest.restoreAllMocks();
});

const DRAFT_ID = randomUUID();
/** Eight cards, so four tricks. */
const TINY_RULES = { ...SHORT_RULES, overrides: { ...SHORT_RULES.overrides, ranks: ['7', 'A'] } };

function openDraft(initialUrl, extraStorage) {
  const draft = createUnsentDraft(DRAFT_ID, { rules: TINY_RULES });
  const storage = createMemoryStorage({ ...createDraftStorage(draft), ...extraStorage });
  return renderApp({ initialUrl, storage });
}

async function openOnlineDraft(getUrl) {
  const draft = createUnsentDraft(randomUUID(), { rules: TINY_RULES });
  const storage = createMemoryStorage(createDraftStorage(draft));
  return renderApp({ initialUrl: getUrl(draft.id), storage, serverUrl: online.url });
}

async function saveName(name) {
  fireEvent.changeText(await screen.findByDisplayValue(/^(My Hearts|Lucky Sevens)$/), name);
  await pressButton('Save draft');
}

/** Launches the app again on the same device, with or without a connection. */
function reconnect(app, initialUrl, serverUrl = online.url) {
  screen.unmount();
  return renderApp({ ...app.services, serverUrl, initialUrl });
}

async function listOwnGames(client) {
  return (await client.requestBody('GET', '/me/games')).games;
}

async function signInInApp(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Email me a code');
  const codeField = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(codeField, await readEmailedCode(online.url, email));
  await screen.findByText(/^Signed in as/);
}

describe('the editor', () => {
  test('submits a game once its test match has finished', async () => {
    await openOnlineDraft((id) => `/editor?id=${id}&step=finish`);
    await pressButton('Test against bots');
    await screen.findByLabelText('Menu');
    await playSoloMatchByTapping(() => testMatchStore.state.saved.match);
    await pressButton('Finish the test');

    await pressButton('Submit for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  test('says why an option has no effect under the chosen settings', async () => {
    await renderApp({ initialUrl: '/editor?base=belote&step=win' });

    fireEvent.press(await screen.findByLabelText('Most tricks'));
    fireEvent.press(screen.getByLabelText(/^Extras/));

    expect(screen.getByText('Your way to win replaces this scoring.')).toBeOnTheScreen();
  });

  test('saves a game whose out-of-range card value no longer counts', async () => {
    await renderApp({ initialUrl: '/editor?base=hearts&step=values' });
    fireEvent.press(await screen.findByLabelText('All kings'));
    fireEvent.changeText(await screen.findByDisplayValue('0'), '500');
    fireEvent.press(screen.getByLabelText('Done'));
    fireEvent.press(screen.getByLabelText('Win'));
    fireEvent.press(screen.getByLabelText('Most tricks'));

    fireEvent.press(screen.getByLabelText('Save draft'));

    expect(await screen.findByText('Saved in My games.')).toBeOnTheScreen();
  });

  test('says why a setting does not apply to the base', async () => {
    await renderApp({ initialUrl: '/editor?base=war&step=values' });

    expect(await screen.findByText('Cards are not worth points in this game.')).toBeOnTheScreen();
  });

  test('requires a new test match after a change of rules', async () => {
    await openDraft(`/editor?id=${DRAFT_ID}`, createTestRecordStorage(TINY_RULES));

    fireEvent.press(await screen.findByLabelText('Increase Decks'));
    fireEvent.press(screen.getByLabelText('Finish'));

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });
});

describe('a draft', () => {
  test('saved offline reaches the server at the next launch', async () => {
    const { app, client } = await online.launchSignedInApp('/settings');
    await reconnect(app, '/editor?base=hearts&step=text', UNREACHABLE_SERVER_URL);
    await saveName('Night Hearts');

    await reconnect(app, '/settings');

    await waitFor(async () => {
      expect(await listOwnGames(client)).toMatchObject([{ name: 'Night Hearts' }]);
    });
  });

  test('changed on two devices keeps both versions', async () => {
    const { app, client } = await online.launchSignedInApp('/settings');
    const game = await createDraft(client);
    await reconnect(app, '/my-games');
    await screen.findByText('Lucky Sevens');
    await reconnect(app, `/editor?id=${game.id}&step=text`, UNREACHABLE_SERVER_URL);
    await saveName('From the phone');
    await editGame(client, game, { name: 'From the tablet' });
    await reconnect(app, '/my-games');

    await pressButton('Keep both');

    await waitFor(async () => {
      const names = (await listOwnGames(client)).map(({ name }) => name);
      expect(names.sort()).toEqual(['From the phone (copy)', 'From the tablet']);
    });
  });

  test('with unsaved changes is named before signing out', async () => {
    const { app } = await online.launchSignedInApp('/editor?base=hearts');
    await pressButton('Increase Decks');
    await app.relaunch('/settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/unsaved changes in My games/)).toBeOnTheScreen();
  });

  test('in flight at sign-out does not reach the next guest', async () => {
    const { app } = await online.launchSignedInApp('/editor?base=hearts&step=text');
    let releaseSave;
    const saveDelay = new Promise((resolve) => (releaseSave = resolve));
    const saveResponses = [];
    jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
      if (init.method !== 'POST' || !url.endsWith('/me/games')) return realFetch(url, init);
      saveResponses.push(saveDelay.then(() => realFetch(url, init)));
      return saveResponses.at(-1);
    });
    await saveName('Night Hearts');
    router.navigate('/settings');

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByLabelText('Sign out').at(-1));
    await screen.findByText('Signed out');
    releaseSave();
    const deviceId = await app.services.secureStorage.getItem(DEVICE_ID_KEY);
    await saveResponses[0];
    const guest = await TestClient.signIn(online, { deviceId });
    await Promise.all(saveResponses);

    expect(await listOwnGames(guest)).toEqual([]);
  });

  test('can be hosted by its author', async () => {
    await openOnlineDraft((id) => `/custom/${id}/create`);

    await pressButton('Open table');
    await screen.findByLabelText('Share link');

    expect(screen.getByRole('heading', { name: 'Lucky Sevens' })).toBeOnTheScreen();
  });
});

describe('an unsent draft of a revoked session', () => {
  let account;
  let app;

  beforeEach(async () => {
    account = await online.launchSignedInApp('/about');
    await reconnect(account.app, '/editor?base=hearts&step=text', UNREACHABLE_SERVER_URL);
    await saveName('Night Hearts');
    await account.client.requestBody('POST', '/auth/sign-out');
    app = await reconnect(account.app, '/sign-in');
    await waitFor(() => expect(accountState.account).toBeNull());
  });

  test('reaches the account at its next sign-in', async () => {
    await signInInApp(account.email);

    const tablet = await signInWithEmail(await TestClient.signIn(online), account.email);
    await waitFor(async () => {
      expect(await listOwnGames(tablet)).toMatchObject([{ name: 'Night Hearts' }]);
    });
  });

  test('is hidden from another account on the device', async () => {
    await signInInApp(createEmail());

    await app.relaunch('/my-games');

    expect(await screen.findByText('Invent your own game')).toBeOnTheScreen();
  });
});

describe('My games', () => {
  async function openMyGames(prepare) {
    const { app, client } = await online.launchSignedInApp('/settings');
    await prepare(client, await submitGame(client, await createDraft(client)));
    await app.relaunch('/my-games');
    return client;
  }

  test('shows the reason for a rejection', async () => {
    const moderator = await signInModerator(online);

    await openMyGames((_client, game) => sendDecision(moderator, game, 'reject', 'Too short.'));

    expect(await screen.findByText('From the moderator: “Too short.”')).toBeOnTheScreen();
  });

  test('withdraws a game from review', async () => {
    await openMyGames(() => undefined);

    await pressButton('Withdraw Lucky Sevens');
    await pressButton('Withdraw game');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  test('deletes a game on the server', async () => {
    const client = await openMyGames(() => undefined);

    await pressButton('Delete Lucky Sevens');
    await pressButton('Delete game');

    await waitFor(async () => expect(await listOwnGames(client)).toEqual([]));
  });
});

test('the rules page of a community game states its card values', async () => {
  const author = await TestClient.signIn(online, { displayName: 'Luca' });
  const { id } = await publishGame(author, await signInModerator(online));
  await online.launchApp(`/custom/${id}`);

  fireEvent.press(await screen.findByRole('tab', { name: 'Rules' }));

  expect(screen.getByText(/Worth 20: 7s/)).toBeOnTheScreen();
});

describe('a house-rule set', () => {
  const CREATE_URL = '/games/hearts/create';

  async function saveSet() {
    fireEvent.press(await screen.findByLabelText('No passing'));
    await pressButton('Save these rules');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Sunday rules');
    await pressButton('Save');
  }

  test('is named in the lobby', async () => {
    await online.launchApp(CREATE_URL);
    await saveSet();

    await pressButton('Open table');

    expect(await screen.findByText(/^Sunday rules · /)).toBeOnTheScreen();
  });

  test('that is still queued at sign-in reaches the account', async () => {
    const email = createEmail();
    await online.launchApp('/sign-in');
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, init) =>
        url.endsWith(HOUSE_RULE_SETS_PATH) && !accountState.account
          ? Promise.reject(new TypeError('Network request failed'))
          : realFetch(url, init),
      );
    createHouseRuleSet({ id: randomUUID(), gameId: 'hearts', name: 'Sunday', overrides: {} });

    await signInInApp(email);
    fetchSpy.mockRestore();

    const tablet = await signInWithEmail(await TestClient.signIn(online), email);
    await waitFor(async () => {
      expect((await tablet.requestBody('GET', HOUSE_RULE_SETS_PATH)).sets).toHaveLength(1);
    });
  });

  test('from another device of the account can be renamed', async () => {
    const { app, client } = await online.launchSignedInApp('/settings');
    const set = { id: randomUUID(), gameId: 'hearts', name: 'Sunday rules', overrides: {} };
    await client.requestBody('POST', '/me/house-rule-sets', set);
    await app.relaunch(CREATE_URL);

    await pressButton('Edit Sunday rules');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Chez Mamie');
    await pressButton('Save');

    await waitFor(async () => {
      const { sets } = await client.requestBody('GET', '/me/house-rule-sets');
      expect(sets).toEqual([{ ...set, name: 'Chez Mamie' }]);
    });
  });
});
