import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { profile } from '../../state';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function typeName(name) {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: /edit profile$/ }));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return app;
}

test('a first launch generates a name', async () => {
  await renderApp();

  expect(await screen.findByLabelText(/^[A-Z][a-z]+ [A-Z][a-z]+, edit profile$/)).toBeOnTheScreen();
});

test('the generated name survives a relaunch', async () => {
  const app = await renderApp();
  const generatedName = profile.displayName;

  await app.relaunch();

  expect(await screen.findByText(generatedName)).toBeOnTheScreen();
});

test.each([
  ['  Zoé   Li ', 'Zoé Li'],
  ['田中太郎', '田中太郎'],
  ['<b>{{name}}</b>', '<b>{{name}}</b>'],
])('saves the name "%s" as "%s"', async (typedName, expectedName) => {
  await typeName(typedName);

  pressButton('Save');

  expect(await screen.findByLabelText(`${expectedName}, edit profile`)).toBeOnTheScreen();
});

test('saves the chosen avatar', async () => {
  await typeName('Camille');
  fireEvent.press(screen.getByRole('radio', { name: 'Octopus' }));

  pressButton('Save');
  await screen.findByText('Camille');

  expect(profile.avatarId).toBe('octopus');
});

test.each([
  ['Al', 'Use at least 3 characters.'],
  ['A'.repeat(21), 'Use at most 20 characters.'],
])('rejects the name "%s" with the reason', async (typedName, expectedMessage) => {
  await typeName(typedName);

  pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('closing asks first, and keeps the typed name when declined', async () => {
  await typeName('Camille');
  pressButton('Close');

  pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camille');
});
