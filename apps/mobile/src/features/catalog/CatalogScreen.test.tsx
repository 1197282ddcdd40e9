import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

async function searchCatalog(query) {
  const app = await renderApp({ initialUrl: '/catalog' });
  fireEvent.press(await screen.findByRole('button', { name: 'Search games' }));
  fireEvent.changeText(screen.getByPlaceholderText('Search games'), query);
  return app;
}

test('a search result opens its game page', async () => {
  const app = await searchCatalog('HEARTS');

  fireEvent.press(await screen.findByRole('button', { name: 'Hearts, 3–5 players, Free' }));

  expect(app.getPathname()).toBe('/games/hearts');
});

test('a filter hides the games that do not match', async () => {
  await searchCatalog('hearts');

  fireEvent.press(screen.getByRole('radio', { name: '2 players' }));

  expect(await screen.findByText('No games found')).toBeOnTheScreen();
});

test('the empty state clears the search', async () => {
  await searchCatalog('chess');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all games' }));

  expect(screen.queryByText('No games found')).toBeNull();
});
