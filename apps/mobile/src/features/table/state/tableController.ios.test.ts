import { createMatch, createMatchView, getGame } from '@card-table/engine';
import { proxy } from 'valtio';

import { createTestRound } from '../../../../../../packages/engine/test/createTestRound';
import { createTestConfig } from '../../../../../../packages/engine/test/simulateMatch';
import { describeScene } from './describeScene';
import { createTableController } from './tableController';

const ON_TABLE = { target: null, isOnTable: true, nearestCard: null };
const FOLLOWING_SPADES = {
  hands: ['4S 5S 9H', '', '', ''],
  zones: { 'played:3': 'KS' },
  state: {
    passingSeatIndexes: [],
    currentSeatIndex: 0,
    trick: { seatIndexes: [3], cards: ['KS'] },
  },
};
const PASSING = { hands: ['2C 3C 4C 5C', '', '', ''] };

function createTable(setup, { gameId = 'hearts', timer = null } = {}) {
  const game = getGame(gameId);
  const round = createTestRound(game, setup);
  const { match } = createMatch(createTestConfig(game, { seatCount: round.seatCount }));
  const view = createMatchView({ ...match, round, prompt: game.getPrompt(round) }, 0);
  const replies = [];
  const session = {
    game,
    state: proxy({ players: [], isOffline: false }),
    online: null,
    getUpdate: () => ({ view, events: [], timer }),
    subscribeToUpdates: () => () => {},
    submitMove: jest.fn(() => new Promise((resolve) => replies.push(resolve))),
  };
  const feedback = { playSound: jest.fn(), triggerHaptic: jest.fn() };
  const controller = createTableController(session, { feedback, paceScale: 0 });
  controller.start();
  return {
    ...controller,
    feedback,
    getState: () => controller.state.current,
    getScene: () => describeScene(game, controller.state.current),
    listSentCards: () => session.submitMove.mock.calls.map(([move]) => move.cards),
    reply: async (rejection) => {
      replies.shift()(rejection);
      await Promise.resolve();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a first tap only lifts a card', () => {
  const table = createTable(FOLLOWING_SPADES);

  table.tapCard('4S');

  expect([table.getState().selection.cards, table.listSentCards()]).toEqual([['4S'], []]);
});

test('a hint requested out of turn starts no search', () => {
  const state = { ...FOLLOWING_SPADES.state, currentSeatIndex: 1 };
  const table = createTable({
    hands: ['4S', '5S', '6S', ''],
    zones: FOLLOWING_SPADES.zones,
    state,
  });

  table.requestHint();

  expect(table.getState().hint).toBeNull();
});

test('a second tap plays it', () => {
  const table = createTable(FOLLOWING_SPADES);

  ['4S', '4S'].forEach(table.tapCard);

  expect(table.listSentCards()).toEqual([['4S']]);
});

test('a tap on another card lifts that one instead', () => {
  const table = createTable(FOLLOWING_SPADES);

  ['4S', '5S'].forEach(table.tapCard);

  expect(table.getState().selection.cards).toEqual(['5S']);
});

test('a tap on an illegal card states the reason', () => {
  const table = createTable(FOLLOWING_SPADES);

  table.tapCard('9H');

  expect(table.getState().notice).toMatchObject({
    card: '9H',
    rejection: { code: 'mustFollowSuit' },
  });
});

test('a tap out of turn says to wait', () => {
  const table = createTable({
    ...FOLLOWING_SPADES,
    hands: ['4S', '5S', '', ''],
    state: { ...FOLLOWING_SPADES.state, currentSeatIndex: 1 },
  });

  table.tapCard('4S');

  expect(table.getState().notice.rejection).toEqual({ code: 'notYourTurn' });
});

test('a drag onto the table plays a card at once', () => {
  const table = createTable(FOLLOWING_SPADES);

  table.dropCard('5S', ON_TABLE);

  expect(table.listSentCards()).toEqual([['5S']]);
});

test('a drag that ends in the hand plays nothing', () => {
  const table = createTable(FOLLOWING_SPADES);

  table.dropCard('5S', { ...ON_TABLE, isOnTable: false });

  expect(table.listSentCards()).toEqual([]);
});

test('a played card is in the trick before the reply', () => {
  const table = createTable(FOLLOWING_SPADES);

  table.dropCard('5S', ON_TABLE);

  expect(table.getScene().zones['played:0']).toEqual(['5S']);
});

test('a rejected card returns to the hand', async () => {
  const table = createTable(FOLLOWING_SPADES);
  table.dropCard('5S', ON_TABLE);

  await table.reply({ code: 'noConnection' });

  expect(table.getScene().zones['hand:0']).toEqual(['4S', '5S', '9H']);
});

test('no second move is sent before the reply', () => {
  const table = createTable(FOLLOWING_SPADES);

  ['5S', '4S'].forEach((card) => table.dropCard(card, ON_TABLE));

  expect(table.listSentCards()).toEqual([['5S']]);
});

test('one card too many replaces the first that was selected', () => {
  const table = createTable(PASSING);

  ['2C', '3C', '4C', '5C'].forEach(table.tapCard);

  expect(table.getState().selection.cards).toEqual(['3C', '4C', '5C']);
});

test('dragging one of several selected cards plays them all', () => {
  const table = createTable(PASSING);
  ['2C', '3C', '4C'].forEach(table.tapCard);

  table.dropCard('3C', ON_TABLE);

  expect(table.listSentCards()).toEqual([['2C', '3C', '4C']]);
});

test('a Rummy card dragged along the hand takes the position of the nearest card', () => {
  const table = createTable(
    { hands: ['2C 3C 4C 5C', '9D'], zones: { stock: 'KS' } },
    { gameId: 'rummy' },
  );

  table.dropCard('2C', { target: null, isOnTable: false, nearestCard: '4C' });

  expect(table.getScene().description.hand.cards.map(({ card }) => card)).toEqual([
    '3C',
    '4C',
    '2C',
    '5C',
  ]);
});

test('Auto flips the next War card without a tap', () => {
  const table = createTable({}, { gameId: 'war' });

  table.setAutomatic(true);
  jest.advanceTimersByTime(0);

  expect(table.listSentCards()).toEqual([[]]);
});

test('haptics mark the start of the turn and its last five seconds', () => {
  const timer = { expiresAt: Date.now() + 30_000, durationMs: 30_000 };
  const table = createTable(FOLLOWING_SPADES, { timer });

  jest.advanceTimersByTime(25_000);

  expect(table.feedback.triggerHaptic.mock.calls).toEqual([['yourTurn'], ['timerWarning']]);
});
