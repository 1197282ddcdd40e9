import { getGame, getSeatHand, listPendingSeats } from '@card-table/engine';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findSoloMatch } from '../../../test/soloMatch';
import { flushUpdates, getSoloMatch, openSoloMatch, pressControl } from '../../../test/tableDriver';
import { soloStore } from '../../state/soloMatch';

const hearts = getGame('hearts');
const isPlayerTurn = (match) => listPendingSeats(match.prompt).join() === '0';
const isSecondTrickTurn = (match) =>
  isPlayerTurn(match) && match.round.state.completedTricks.length === 1;
const isPlayerSummary = (match) => match.phase === 'roundSummary' && isPlayerTurn(match);

const openSecondTrick = () => openSoloMatch(findSoloMatch(hearts, isSecondTrickTurn));
const listHandTestIds = () => screen.getAllByTestId(/^hand-card-/).map((card) => card.props.testID);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function findPlayableCard() {
  const card = screen
    .getAllByTestId(/^hand-card-/)
    .find((item) => !/cannot/.test(item.props.accessibilityLabel));
  return card.props.testID.replace('hand-card-', '');
}

test('a match survives a force-quit with the same hand', async () => {
  const app = await openSecondTrick();
  const card = findPlayableCard();
  await pressControl(`hand-card-${card}`);
  await pressControl(`hand-card-${card}`);
  const expectedHand = listHandTestIds();

  await app.relaunch();

  await screen.findByTestId('table');
  expect(listHandTestIds()).toEqual(expectedHand);
});

test('a card dragged up onto the table is played', async () => {
  await openSecondTrick();
  const card = findPlayableCard();

  fireGestureHandler(getByGestureTestId(`drag-${card}`), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY: -100 },
    { state: State.END, translationY: -240 },
  ]);
  await flushUpdates();

  expect(getSeatHand(getSoloMatch().round, 0)).not.toContain(card);
});

test('the last trick names its winner', async () => {
  await openSecondTrick();

  pressButton('Last trick');

  expect(await screen.findByText('Won')).toBeOnTheScreen();
});

test('the menu shows the house rules in force', async () => {
  await openSoloMatch(findSoloMatch(hearts, isPlayerTurn, { options: { jackOfDiamonds: true } }));

  pressButton('Menu');

  expect(await screen.findByText('Jack of diamonds')).toBeOnTheScreen();
});

test('ending a match asks first', async () => {
  await openSecondTrick();
  pressButton('Menu');

  pressButton('End match');

  expect(await screen.findByText('End this match?')).toBeOnTheScreen();
});

test('confirming the end of a match discards it and goes Home', async () => {
  const app = await openSecondTrick();
  pressButton('Menu');
  pressButton('End match');

  pressButton('End match');

  await flushUpdates();
  expect([app.getPathname(), soloStore.state.saved]).toEqual(['/', null]);
});

test('the round summary itemizes the score', async () => {
  await openSoloMatch(findSoloMatch(hearts, isPlayerSummary));

  expect(await screen.findByText('Queen of spades')).toBeOnTheScreen();
});

test('continuing from the summary deals the next round', async () => {
  await openSoloMatch(findSoloMatch(hearts, isPlayerSummary));

  await pressControl('continue-button');

  expect(await screen.findByText('Round 2')).toBeOnTheScreen();
});

test('a rematch has a new seed', async () => {
  const saved = findSoloMatch(getGame('war'), (match) => match.phase === 'finished');
  await openSoloMatch(saved);

  pressButton('Rematch');

  await screen.findByTestId('table');
  expect(getSoloMatch().config.seed).not.toBe(saved.match.config.seed);
});
