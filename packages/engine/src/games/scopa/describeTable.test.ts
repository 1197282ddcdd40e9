import { createTestRound } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { scopa } from '.';

function describeSelection(card, layout, choices = {}) {
  const round = createTestRound(scopa, { hands: [card, ''], zones: { layout } });
  return scopa.describeTable(createSeatView(round, 0), { cards: [card], choices });
}

test('a card with one capture plays it directly', () => {
  expect(describeSelection('7S', '3H 4D').hand.cards[0].move.targetCards).toEqual(['3H', '4D']);
});

test('a card with two captures waits for a choice', () => {
  expect(describeSelection('7S', '3H 4D 4C').hand.cards[0].move).toBeNull();
});

test('each of two captures has a button that shows its cards', () => {
  const { buttons } = describeSelection('7S', '3H 4D 4C');

  expect(buttons.map(({ label }) => label.cards.join(' '))).toEqual(['3H 4D', '3H 4C']);
});

test('a table card can be tapped only if it belongs to exactly one capture', () => {
  const [layoutArea] = describeSelection('7S', '3H 4D 4C KC').areas;

  const captures = layoutArea.cardMoves.map((move) => move?.targetCards.join(' '));
  expect(captures).toEqual([undefined, '3H 4D', '3H 4C', undefined]);
});

test('with many captures the button plays the one chosen in the picker', () => {
  const { buttons } = describeSelection('7S', 'AH 6D 2C 5C 3H 4D 6C', { 'capture:7S': 1 });

  expect(buttons.map(({ move }) => move.targetCards)).toEqual([['AH', '2C', '4D']]);
});
