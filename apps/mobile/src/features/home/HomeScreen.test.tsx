import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test.each([
  ['button', 'Play', '/catalog'],
  ['button', 'Join', '/join'],
  ['button', 'Settings', '/settings'],
  ['tab', 'Games', '/catalog'],
])('the %s "%s" leads to %s', async (role, name, expectedPathname) => {
  const app = await renderApp();

  fireEvent.press(await screen.findByRole(role, { name }));

  expect(app.getPathname()).toBe(expectedPathname);
});

test('Solo asks for a game, then opens its set-up', async () => {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Solo' }));

  fireEvent.press(screen.getByLabelText('War'));

  expect(app.getPathname()).toBe('/games/war/solo');
});

test('falls back to English for a language that has no translation', async () => {
  await renderApp({ getPreferredLanguages: () => ['ja-JP'] });

  expect(await screen.findByText('Deal your friends in')).toBeOnTheScreen();
});
