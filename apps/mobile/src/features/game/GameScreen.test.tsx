import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test.each([
  ['Overview', 'Dealing and passing three cards'],
  ['Rules', 'Shooting the moon'],
  ['Tips', /^Pass away a short suit/],
])('the %s tab shows its text', async (tabName, expectedText) => {
  await renderApp({ initialUrl: '/games/hearts' });

  fireEvent.press(await screen.findByRole('tab', { name: tabName }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Create table', '/games/war/create'],
  ['Play solo', '/games/war/solo'],
  ['Back', '/'],
])('%s leads to %s', async (buttonName, expectedPathname) => {
  const app = await renderApp({ initialUrl: '/games/war' });

  fireEvent.press(await screen.findByRole('button', { name: buttonName }));

  expect(app.getPathname()).toBe(expectedPathname);
});

test.each(['/games/chess', '/games/constructor/create', '/unknown'])(
  'the link %s shows the not-found screen',
  async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  },
);
