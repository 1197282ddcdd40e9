import { createTestRound, parseCards } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { ginRummy } from '.';

function describeSelection(hand, selected = '') {
  const round = createTestRound(ginRummy, {
    hands: [hand, 'KH'],
    zones: { stock: '2D 3D 4D', discard: 'QH' },
    state: { phase: 'playing', hasDrawn: true },
  });
  return ginRummy.describeTable(createSeatView(round, 0), {
    cards: parseCards(selected),
    choices: {},
  });
}

test('groups the hand into its melds and then its deadwood', () => {
  const { hand } = describeSelection('KD 9S 6H 9D 4H 2C 9C 5H');

  expect(hand.cards.map(({ card, groupIndex }) => `${card}:${groupIndex}`).join(' ')).toBe(
    '4H:0 5H:0 6H:0 9C:1 9D:1 9S:1 2C:2 KD:2',
  );
});

test('gives a shared card to the meld that leaves less deadwood', () => {
  expect(describeSelection('5H 6H 7H 7S 7D').status).toEqual([{ code: 'deadwood', value: 11 }]);
});

test('shows the deadwood that discarding the selected card would leave', () => {
  const { status } = describeSelection('4H 5H 6H 2C KD', 'KD');

  expect(status).toEqual([{ code: 'deadwood', value: 2 }]);
});

test('keeps the order of the hand when a card is selected', () => {
  const listCards = (selected) => describeSelection('4H 5H 6H 2C KD', selected).hand.cards;

  expect(listCards('5H')).toEqual(listCards(''));
});

test('offers the best knock before any card is selected', () => {
  expect(describeSelection('4H 5H 6H 2C KD').buttons[0]).toEqual({
    label: { code: 'knockWith', value: 2 },
    move: { action: 'declare', cards: ['KD'] },
    isPrimary: true,
  });
});
