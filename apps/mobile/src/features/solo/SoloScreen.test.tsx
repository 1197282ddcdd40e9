import { getGame, getRankStrength, getSeatHand, listPendingSeats } from '@card-table/engine';
import { getDailyChallenge } from '@card-table/progression';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from '../../../test/renderApp';
import { createHistoryStorage, findSoloMatch } from '../../../test/soloMatch';
import {
  flushUpdates,
  getSoloMatch,
  openSoloMatch,
  playSoloMatchByTapping,
  pressControl,
} from '../../../test/tableDriver';
import { createMemoryStorage } from '../../../test/testServices';
import { soloHistoryStore } from '../../state/soloHistory';
import { soloStore } from '../../state/soloMatch';
import { readPlayerClock } from '../progress/playerClock';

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

const openAssistedMatch = (game, matches) =>
  openSoloMatch({ ...findSoloMatch(game, matches), isAssisted: true });

describe('a hint', () => {
  test('lifts the card to play', async () => {
    await openAssistedMatch(hearts, isSecondTrickTurn);

    pressButton('Hint');

    const hint = await screen.findByText(/^Hint: the /);
    const cardName = screen.getByRole('button', { selected: true }).props.accessibilityLabel;
    expect(hint).toHaveTextContent(`Hint: the ${cardName}`);
  });

  test('rings the button that passes the cards it lifted', async () => {
    await openAssistedMatch(hearts, isPlayerTurn);

    pressButton('Hint');

    await screen.findByTestId('hint-ring');
    expect(within(screen.getByTestId('move-button-0')).getByTestId('hint-ring')).toBeOnTheScreen();
  });

  test('asks first while the match could complete a challenge', async () => {
    const { gameId } = getDailyChallenge(readPlayerClock().today).goal;
    await openSoloMatch(findSoloMatch(getGame(gameId ?? 'hearts'), isPlayerTurn));

    pressButton('Hint');

    expect(await screen.findByText('Give up the challenge?')).toBeOnTheScreen();
  });
});

test('undo returns the played card to the hand', async () => {
  await openAssistedMatch(hearts, isSecondTrickTurn);
  const expectedHand = listHandTestIds();
  const card = findPlayableCard();
  await pressControl(`hand-card-${card}`);
  await pressControl(`hand-card-${card}`);

  pressButton('Undo');

  await flushUpdates();
  expect(listHandTestIds()).toEqual(expectedHand);
});

test('the last trick plays itself', async () => {
  const isLastTrickTurn = (match) =>
    isPlayerTurn(match) && match.round.state.completedTricks.length === 12;

  await openSoloMatch(findSoloMatch(hearts, isLastTrickTurn));

  expect(await screen.findByTestId('continue-button')).toBeOnTheScreen();
});

test('the hand stays sorted by rank after a relaunch', async () => {
  const app = await openSecondTrick();
  pressButton('Menu');
  fireEvent.press(screen.getByRole('radio', { name: 'By rank' }));
  await flushUpdates();

  await app.relaunch();

  await screen.findByTestId('table');
  const strengths = listHandTestIds().map((testId) =>
    getRankStrength(hearts.defaultRules, testId.replace('hand-card-', '')),
  );
  expect(strengths).toEqual([...strengths].sort((first, second) => first - second));
});

describe('the replay of a finished match', () => {
  const saved = findSoloMatch(hearts, (match) => match.phase === 'finished');
  const countFaceUpCards = () => screen.queryAllByRole('img', { name: / of / }).length;

  async function openReplay() {
    const storage = createMemoryStorage(createHistoryStorage([saved]));
    await renderApp({ initialUrl: '/history', storage });
    fireEvent.press(await screen.findByRole('button', { name: /^Replay Hearts/ }));
    await screen.findByTestId('replay-table');
    await flushUpdates();
  }

  test('starts with every hand face up', async () => {
    await openReplay();

    expect(countFaceUpCards()).toBe(52);
  });

  test('steps forward by one move', async () => {
    await openReplay();

    pressButton('Next move');

    expect(await screen.findByText(/^1 \/ \d+$/)).toBeOnTheScreen();
  });

  test('shows the last round summary when scrubbed to the end', async () => {
    await openReplay();
    const slider = screen.getByTestId('replay-slider');

    fireEvent(slider, 'valueChange', slider.props.maximumValue);

    expect(await screen.findByText('Queen of spades')).toBeOnTheScreen();
  });
});

test('a match joins the history when its last move is made', async () => {
  const lastSeq = findSoloMatch(getGame('war'), (match) => match.phase === 'finished').match.seq;
  await openSoloMatch(findSoloMatch(getGame('war'), (match) => match.seq === lastSeq - 1));

  await playSoloMatchByTapping();

  expect(soloHistoryStore.state.matches).toMatchObject([{ gameId: 'war' }]);
});
