import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockAppState } from '../../../test/appState';
import { renderApp } from '../../../test/renderApp';
import { createMemoryStorage } from '../../../test/testServices';

const setAppState = mockAppState();

test.each([
  ['switch', 'Music', true],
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

async function selectLanguage(name) {
  fireEvent.press(await screen.findByRole('button', { name: 'Language' }));
  fireEvent.press(await screen.findByRole('radio', { name }));
}

test.each([
  ['fr-CA', 'Réglages'],
  ['it-CH', 'Impostazioni'],
  ['es-MX', 'Ajustes'],
  ['de-AT', 'Einstellungen'],
])('a device in %s shows "%s"', async (languageTag, expectedTitle) => {
  await renderApp({ initialUrl: '/settings', getPreferredLanguages: () => ['ja', languageTag] });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a selected language applies to the screens that are already open', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  await selectLanguage('Français');

  fireEvent.press(await screen.findByRole('button', { name: 'Retour' }));
  expect(await screen.findByRole('button', { name: 'Jouer' })).toBeOnTheScreen();
});

test("a selected language overrides the device's after a relaunch", async () => {
  const app = await renderApp({ initialUrl: '/settings' });
  await selectLanguage('Deutsch');
  await screen.findByRole('heading', { name: 'Einstellungen' });

  await app.relaunch('/settings');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test("follows a change of the device's language on the return to the foreground", async () => {
  const getPreferredLanguages = jest.fn(() => ['en']);
  await renderApp({ initialUrl: '/settings', getPreferredLanguages });
  getPreferredLanguages.mockReturnValue(['es']);

  setAppState('active');

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('keeps the settings that 1.1.0 stored, which lack the language and the music', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('settings', '{"version":1,"value":{"sounds":false,"botSpeed":"fast"}}');

  await renderApp({ initialUrl: '/settings', storage });

  expect(await screen.findByRole('switch', { name: 'Sounds' })).not.toBeChecked();
});

test('leads to the credits', async () => {
  await renderApp({ initialUrl: '/settings' });

  fireEvent.press(await screen.findByRole('button', { name: 'About and credits' }));

  expect(await screen.findByText(/Adrian Kennard/)).toBeOnTheScreen();
});

test('About opens the support page in the language of the app', async () => {
  Linking.openURL.mockResolvedValue(true);
  const app = await renderApp({ initialUrl: '/about', getPreferredLanguages: () => ['de'] });

  fireEvent.press(await screen.findByRole('button', { name: 'Hilfe und Kontakt' }));

  expect(Linking.openURL).toHaveBeenCalledWith(`${app.services.serverUrl}/support?language=de`);
});
