import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

const CREATE_URL = '/games/hearts/create';

async function selectChoice(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

test('a preset switches its house rules on', async () => {
  await renderApp({ initialUrl: CREATE_URL });

  await selectChoice('Omnibus');

  expect(screen.getByRole('switch', { name: 'Jack of diamonds' })).toBeChecked();
});

test('changing a house rule deselects the preset', async () => {
  await renderApp({ initialUrl: CREATE_URL });

  fireEvent.press(await screen.findByRole('switch', { name: 'No passing' }));

  expect(await screen.findByRole('radio', { name: 'Standard', checked: false })).toBeOnTheScreen();
});

test.each(['5 players', 'To 25', 'Off'])(
  'remembers the choice "%s" after a relaunch',
  async (name) => {
    const app = await renderApp({ initialUrl: CREATE_URL });
    await selectChoice(name);

    await app.relaunch(CREATE_URL);

    expect(await screen.findByRole('radio', { name })).toBeChecked();
  },
);

test('a choice for one game does not change another', async () => {
  const app = await renderApp({ initialUrl: CREATE_URL });
  await selectChoice('60 s');

  await app.relaunch('/games/war/create');

  expect(await screen.findByRole('radio', { name: '30 s' })).toBeChecked();
});

test('says so when the server cannot be reached', async () => {
  await renderApp({ initialUrl: CREATE_URL });

  fireEvent.press(await screen.findByRole('button', { name: 'Open table' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
});

test('a house-rule set saved offline applies to a solo match after a relaunch', async () => {
  const app = await renderApp({ initialUrl: CREATE_URL });
  fireEvent.press(await screen.findByLabelText('No passing'));
  fireEvent.press(await screen.findByLabelText('Save these rules'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sunday rules');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByRole('radio', { name: 'Sunday rules', checked: true });
  await selectChoice('Standard');
  await app.relaunch('/games/hearts/solo');

  await selectChoice('Sunday rules');

  expect(screen.getByRole('switch', { name: 'No passing' })).toBeChecked();
});

test('asks before discarding the name typed for a set', async () => {
  await renderApp({ initialUrl: CREATE_URL });
  fireEvent.press(await screen.findByRole('button', { name: 'Save these rules' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sunday');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('The name you typed won’t be saved.')).toBeOnTheScreen();
});
