import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createEmail, signInWithEmail } from '../../../server/test/accounts';
import {
  createDraft,
  grantModeratorRole,
  publishGame,
  searchCommunity,
  sendDecision,
  sendReport,
  signInModerator,
  submitGame,
} from '../../../server/test/customGames';
import { createRandomValue, TestClient } from '../../../server/test/TestClient';
import { DEVICE_ID_KEY } from '../../src/api/guestSession';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';
import { createMemoryStorage } from '../testServices';

const server = new OnlineFixture();
const COMMUNITY_URL = '/catalog?segment=community';

let moderator;
let luca;

beforeAll(async () => {
  moderator = await signInModerator(server);
  luca = await TestClient.signIn(server, { displayName: 'Luca' });
});

async function launchModeratorApp(initialUrl) {
  const [email, deviceId] = [createEmail(), createRandomValue()];
  await signInWithEmail(await TestClient.signIn(server), email, deviceId);
  await grantModeratorRole(server.url, email);
  const secureStorage = createMemoryStorage();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return renderApp({ serverUrl: server.url, initialUrl, secureStorage });
}

async function pressChoice(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function getOwnGame(author, { id }) {
  return (await author.requestBody('GET', '/me/games')).games.find((game) => game.id === id);
}

test('acceptance check 10: an approved game appears in the Community tab for other users', async () => {
  await submitGame(luca, await createDraft(luca, { name: 'Lucky Sevens' }));
  await launchModeratorApp('/settings');
  await pressButton('Moderation');
  await pressButton(/^Lucky Sevens, by Luca/);
  await pressButton('Approve Lucky Sevens');
  await screen.findByText('Lucky Sevens is published');
  screen.unmount();

  await server.launchApp('/catalog');
  await pressChoice('tab', 'Community');

  expect(
    await screen.findByRole('button', {
      name: 'Lucky Sevens, by Luca, based on Briscola, 2 players',
    }),
  ).toBeOnTheScreen();
});

test('a moderator rejects a game with a reason', async () => {
  const game = await submitGame(luca, await createDraft(luca, { name: 'Plain Sevens' }));
  await launchModeratorApp(`/moderation/${game.id}?version=1`);

  await pressButton('Reject Plain Sevens');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Needs a twist.');
  await pressButton('Send rejection');

  await screen.findByText('Plain Sevens was rejected');
  expect((await getOwnGame(luca, game)).rejectReason).toBe('Needs a twist.');
});

test('a moderator hides a reported game', async () => {
  const game = await publishGame(luca, moderator, { name: 'Rude Sevens' });
  await sendReport(moderator, game);
  await launchModeratorApp('/moderation');

  await pressChoice('tab', 'Games');
  await pressButton('Hide Rude Sevens');
  await pressButton('Hide game');

  await screen.findByText('No reported games');
  expect((await getOwnGame(luca, game)).status).toBe('hidden');
});

test('a player finds a game by search and reports it', async () => {
  await publishGame(luca, moderator, { name: 'Été <b>fou</b>' });
  await server.launchApp(COMMUNITY_URL);
  await pressButton('Search community games');
  fireEvent.changeText(screen.getByPlaceholderText('Search community games'), 'ETE');
  await waitFor(() => expect(screen.queryByText('Make your own game')).toBeNull());

  await pressButton('Report Été <b>fou</b>');
  await pressChoice('radio', 'Does not work');
  fireEvent.changeText(screen.getByLabelText('What happened? (optional)'), 'Never ends');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  const { entries } = await moderator.requestBody('GET', '/moderation/game-reports');
  expect(entries).toMatchObject([{ reports: [{ reason: 'broken', note: 'Never ends' }] }]);
});

test('the author reads a rejection in the inbox', async () => {
  const { client: camille } = await server.launchSignedInApp('/inbox');
  await screen.findByText('No invites yet');
  const game = await submitGame(camille, await createDraft(camille));

  await sendDecision(moderator, game, 'reject', 'Needs a twist.');

  expect(await screen.findByText('Needs a twist.')).toBeOnTheScreen();
});

test('deleting an account can remove its published games', async () => {
  const { client: camille } = await server.launchSignedInApp('/settings');
  await publishGame(camille, moderator, { name: 'Farewell' });

  await pressButton('Delete account');
  await pressChoice('switch', 'Remove my published game');
  await pressButton('Delete for good');

  await screen.findByText('Your account has been deleted.');
  expect(await searchCommunity(luca, 'Farewell')).toEqual([]);
});
