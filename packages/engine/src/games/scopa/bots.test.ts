import { createTestRound } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { scopa } from '.';
import { chooseEasyMove } from './bots';

function chooseMove(hand, layout, options = {}) {
  const round = createTestRound(scopa, { hands: [hand, ''], zones: { layout }, options });
  return chooseEasyMove(createSeatView(round, 0));
}

test('Easy makes a scopa', () => {
  expect(chooseMove('3S JS', '3H 5C').cards).toEqual(['JS']);
});

test('Easy takes the seven of coins rather than another seven', () => {
  expect(chooseMove('7S', '7H 7D KC').targetCards).toEqual(['7D']);
});

test('Easy lays down the card that leaves no scopa', () => {
  expect(chooseMove('2S 5S', '6H').cards).toEqual(['5S']);
});

test('Easy leaves no escoba when it can avoid it', () => {
  expect(chooseMove('2S KS', '2H', { fifteen: true }).cards).toEqual(['2S']);
});
