import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/renderApp';

async function waitForPathname(app, expectedPathname) {
  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
}

async function startSoloMatch() {
  const app = await renderApp({ initialUrl: '/games/hearts/solo' });
  fireEvent.press(await screen.findByRole('button', { name: 'Deal the cards' }));
  await waitForPathname(app, '/solo');
  return app;
}

test('a launch returns to the saved solo match', async () => {
  const app = await startSoloMatch();

  const relaunchedApp = await app.relaunch();

  await waitForPathname(relaunchedApp, '/solo');
});

test('a link takes precedence over the saved solo match', async () => {
  const app = await startSoloMatch();

  const relaunchedApp = await app.relaunch('/games/war');
  await screen.findByText('The app handles');

  expect(relaunchedApp.getPathname()).toBe('/games/war');
});

test('going back to Home after the launch does not redirect again', async () => {
  const app = await (await startSoloMatch()).relaunch();
  await waitForPathname(app, '/solo');

  act(() => router.dismissTo('/'));
  await screen.findByRole('button', { name: 'Continue Hearts' });

  expect(app.getPathname()).toBe('/');
});

test('the Continue card reopens the saved solo match', async () => {
  const app = await startSoloMatch();
  act(() => router.dismissTo('/'));

  fireEvent.press(await screen.findByRole('button', { name: 'Continue Hearts' }));

  await waitForPathname(app, '/solo');
});

test('starting another solo match asks before replacing the saved one', async () => {
  await (await startSoloMatch()).relaunch('/games/war/solo');

  fireEvent.press(await screen.findByRole('button', { name: 'Deal the cards' }));

  expect(screen.getByText('Your saved Hearts match will be lost.')).toBeOnTheScreen();
});
