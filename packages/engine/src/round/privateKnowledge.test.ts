import { createTestRound } from '../../test/createTestRound';
import { hearts } from '../games/hearts';
import { hasPrivateEvents } from './events';
import { getPrivateZones, redactZones } from './seatView';
import { FACE_UP, drawCards, transferCards } from './transferCards';

const createRound = () =>
  createTestRound(hearts, {
    hands: ['2C 3C', '4D 5D', '6H', ''],
    zones: { stock: '7S 8S 9S', discard: 'KS AS' },
  });

const viewPrivateZones = (round, seatIndex) =>
  getPrivateZones(round, seatIndex, redactZones(round, null));

test("a seat's private zones hold only its hand after the deal", () => {
  expect(viewPrivateZones(createRound(), 0)).toEqual({ 'hand:0': ['2C', '3C'] });
});

test('a card that a seat passed stays in its private zones', () => {
  const round = createRound();

  transferCards(round, 'hand:0', 'hand:2', ['3C']);

  expect(viewPrivateZones(round, 0)).toEqual({ 'hand:0': ['2C'], 'hand:2': ['3C', '?'] });
});

test('the order of a hand of public cards is private to its holder', () => {
  const round = createRound();

  transferCards(round, 'discard', 'hand:3', ['KS', 'AS'], FACE_UP);

  expect(viewPrivateZones(round, 3)).toEqual({ 'hand:3': ['KS', 'AS'] });
});

test('a face-down draw is a private event for the drawing seat only', () => {
  const round = createRound();

  drawCards(round, 'stock', 'hand:0', 1);

  expect([0, 1].map((seat) => hasPrivateEvents(round.events, seat))).toEqual([true, false]);
});

test('a card played face up is no private event', () => {
  const round = createRound();

  transferCards(round, 'hand:0', 'discard', ['3C'], FACE_UP);

  expect(hasPrivateEvents(round.events, 0)).toBe(false);
});
