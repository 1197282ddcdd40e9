import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { createMemoryStorage } from '../../../test/testServices';

test.each([
  ['switch', 'Sounds', false],
  ['switch', 'Vibration', false],
  ['switch', 'Four-colour deck', true],
  ['radio', 'On', true],
])('the %s "%s" stays %s after a relaunch', async (role, name, checked) => {
  const app = await renderApp({ initialUrl: '/settings' });
  fireEvent.press(await screen.findByRole(role, { name }));
  await screen.findByRole(role, { name, checked });

  await app.relaunch('/settings');

  expect(await screen.findByRole(role, { name, checked })).toBeOnTheScreen();
});

test('starts with the defaults when the stored settings are corrupt', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('settings', '{"version":1,"value":{"sounds":"loud"}}');

  await renderApp({ initialUrl: '/settings', storage });

  expect(await screen.findByRole('switch', { name: 'Sounds' })).toBeChecked();
});

test('says so when a change cannot be saved', async () => {
  const storage = createMemoryStorage();
  await renderApp({ initialUrl: '/settings', storage });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

  fireEvent.press(await screen.findByRole('switch', { name: 'Sounds' }));

  expect(
    await screen.findByText('Your changes could not be saved on this device.'),
  ).toBeOnTheScreen();
});

test('leads to the credits', async () => {
  await renderApp({ initialUrl: '/settings' });

  fireEvent.press(await screen.findByRole('button', { name: 'About and credits' }));

  expect(await screen.findByText(/Adrian Kennard/)).toBeOnTheScreen();
});
