import { createTestRound } from '../../test/createTestRound';
import { hearts } from '../games/hearts';
import { redactEvents } from './events';
import { createSeatView } from './seatView';
import {
  FACE_UP,
  drawCards,
  revealCards,
  shuffleZone,
  transferCards,
  transferZone,
} from './transferCards';
import { getCards } from './zones';

const createRound = () =>
  createTestRound(hearts, {
    hands: ['2C 3C', '4D 5D', '6H', ''],
    zones: { stock: '7S 8S 9S', discard: 'KS' },
  });

const viewZone = (round, seatIndex, zoneId) => getCards(createSeatView(round, seatIndex), zoneId);
const listEventCards = (round, viewer) =>
  redactEvents(round.events, viewer).flatMap((e) => e.cards);

test.each([
  [0, ['9S']],
  [1, ['?']],
  [null, ['?']],
])('a card that seat 0 draws appears to viewer %s as %j', (viewer, expectedCards) => {
  const round = createRound();

  drawCards(round, 'stock', 'hand:0', 1);

  expect(listEventCards(round, viewer)).toEqual(expectedCards);
});

test('a card played face up is public', () => {
  const round = createRound();

  transferCards(round, 'hand:0', 'discard', ['3C'], FACE_UP);

  expect(listEventCards(round, null)).toEqual(['3C']);
});

test('an event from a hand carries no position', () => {
  const round = createRound();

  transferCards(round, 'hand:0', 'pile', ['3C']);

  expect(redactEvents(round.events, 1)).toEqual([
    { kind: 'transfer', from: 'hand:0', to: 'pile', cards: ['?'] },
  ]);
});

test('a card taken in public stays known in the hand, without its position', () => {
  const round = createRound();

  transferZone(round, 'discard', 'hand:0');

  expect(viewZone(round, 1, 'hand:0')).toEqual(['KS', '?', '?']);
});

test.each([['KS'], ['2C']])(
  'other seats lose track of a hand when %s leaves it face down',
  (card) => {
    const round = createRound();
    transferZone(round, 'discard', 'hand:0');

    transferCards(round, 'hand:0', 'pile', [card]);

    expect([...viewZone(round, 1, 'hand:0'), ...viewZone(round, 1, 'pile')]).toEqual([
      '?',
      '?',
      '?',
    ]);
  },
);

test('a seat still knows a card that it gave away', () => {
  const round = createRound();

  transferCards(round, 'hand:0', 'hand:2', ['2C']);

  expect(viewZone(round, 0, 'hand:2')).toEqual(['2C', '?']);
});

test('a revealed card keeps its position', () => {
  const round = createRound();

  revealCards(round, 'stock', ['8S'], [1]);

  expect(viewZone(round, 1, 'stock')).toEqual(['?', '8S', '?']);
});

test('nobody knows the cards of a shuffled zone', () => {
  const round = createRound();

  shuffleZone(round, 'discard');

  expect(viewZone(round, 0, 'discard')).toEqual(['?']);
});

test('a view holds no private state of another seat', () => {
  const round = { ...createRound(), privateStates: [['2C'], ['4D'], null, null] };

  expect(createSeatView(round, 1).privateStates).toEqual([null, ['4D'], null, null]);
});

test('throws for a card that is not in the source zone', () => {
  expect(() => transferCards(createRound(), 'hand:0', 'discard', ['AS'])).toThrow(
    'card AS is not in zone hand:0',
  );
});
