import { createCompletedTricks } from '../../../test/createCompletedTricks';
import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { spades } from '.';
import { chooseEasyMove } from './bots';

function chooseAfterCards(hands, cards, state) {
  const round = createTestRound(spades, { hands, state });
  playTestCards(spades, round, cards);
  return chooseEasyMove(createSeatView(round, round.state.currentSeatIndex));
}

const WEAK_HAND = '2S 4S 2H 5H 7H 9H 3D 4D 8D 2C 6C 7C 10C';

test.each([
  [WEAK_HAND, 0],
  ['AS KS 9S 4S AH 5H 3H KD 4D 2D 7C 6C 2C', 4],
])('Easy bids %s at %i', (hand, expectedBid) => {
  expect(chooseAfterCards([hand, '', '', ''], '').bidValue).toBe(expectedBid);
});

test('Easy does not join its partner in a nil', () => {
  const state = { bids: [null, null, 0, 4] };

  expect(chooseAfterCards([WEAK_HAND, '', '', ''], '', state).bidValue).toBe(1);
});

test('Easy sheds its highest loser in a nil', () => {
  const move = chooseAfterCards(['10H', '2H 9H JH', '', ''], '10H', { bids: [4, 0, 4, 4] });

  expect(move.cards).toEqual(['9H']);
});

test('Easy trumps to cover its partner’s nil', () => {
  const move = chooseAfterCards(['9H', '2H', '3S 4D', ''], '9H 2H', { bids: [0, 4, 4, 4] });

  expect(move.cards).toEqual(['3S']);
});

test('Easy stays under an opponent’s nil', () => {
  const move = chooseAfterCards(['9H', '2H AH', '', ''], '9H', { bids: [0, 4, 4, 4] });

  expect(move.cards).toEqual(['2H']);
});

test('Easy avoids a bag once both contracts are made', () => {
  const state = { bids: [1, 1, 1, 1], completedTricks: createCompletedTricks([1, 1, 1, 1]) };

  expect(chooseAfterCards(['9H', '2H AH', '', ''], '9H', state).cards).toEqual(['2H']);
});
