import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { ohHell } from '.';
import { chooseEasyMove } from './bots';

function chooseAfterCards(hands, cards, state) {
  const round = createTestRound(ohHell, { hands, zones: { upcard: '9C' }, state });
  playTestCards(ohHell, round, cards);
  return chooseEasyMove(createSeatView(round, round.state.currentSeatIndex));
}

test.each([
  ['AC KC 2H', 2],
  ['2D 3S 2H', 0],
])('Easy bids %s at %i with clubs as trumps', (hand, expectedBid) => {
  expect(chooseAfterCards([hand, '', ''], '', { handSize: 3 }).bidValue).toBe(expectedBid);
});

test('Easy as dealer takes the nearest bid that is allowed', () => {
  const state = { handSize: 3, bids: [2, 1, null], currentSeatIndex: 2 };

  expect(chooseAfterCards(['', '', '2D 3S 2H'], '', state).bidValue).toBe(1);
});

test('Easy trumps low when it needs a trick', () => {
  const move = chooseAfterCards(['AH', '2C AC 3D', ''], 'AH', { bids: [1, 2, 1] });

  expect(move.cards).toEqual(['2C']);
});

test('Easy sheds its highest loser when it needs none', () => {
  const move = chooseAfterCards(['QH', '2H JH KH', ''], 'QH', { bids: [1, 0, 1] });

  expect(move.cards).toEqual(['JH']);
});
