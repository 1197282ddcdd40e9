import { createTestRound, playTestMove } from '../../../test/createTestRound';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { coinche } from '.';
import { createBidMove, createDoubleMove } from './bids';
import { chooseEasyMove } from './bots';

const SPEAKING_ORDER = [0, 3, 2, 1];

function chooseAfter(moves, hand, options) {
  const seatIndex = SPEAKING_ORDER[moves.length % SPEAKING_ORDER.length];
  const hands = [0, 1, 2, 3].map((index) => (index === seatIndex ? hand : ''));
  const round = createTestRound(coinche, { hands, options });
  for (const move of moves) playTestMove(coinche, round, move);
  return chooseEasyMove(createSeatView(round, seatIndex));
}

test('Easy opens 80 with three trumps to the jack and a side ace', () => {
  expect(chooseAfter([], 'JH 8H 7H AS 7S 8C 9C 7D')).toEqual(createBidMove(80, 'H'));
});

test('Easy opens 90 when it also holds the nine', () => {
  expect(chooseAfter([], 'JH 9H 7H AS 7S 8C 9C 7D')).toEqual(createBidMove(90, 'H'));
});

test('Easy passes a weak hand', () => {
  expect(chooseAfter([], 'KH 8H QS 7S 10C 8C KD 7D')).toEqual(PASS_MOVE);
});

test('Easy raises its partner by 20 for the jack of trumps', () => {
  const move = chooseAfter([createBidMove(80, 'H'), PASS_MOVE], 'JH 7H QS 7S 8C 7C KD 7D');

  expect(move).toEqual(createBidMove(100, 'H'));
});

test('Easy does not count the same cards again after its partner raises', () => {
  const moves = [createBidMove(80, 'H'), PASS_MOVE, createBidMove(90, 'H'), PASS_MOVE];

  expect(chooseAfter(moves, 'JH 8H 7H AS 7S 8C 9C 7D')).toEqual(PASS_MOVE);
});

test('Easy coinches a high bid when it holds the top trumps', () => {
  const move = chooseAfter([createBidMove(120, 'H')], 'JH 9H AS 7S 8C 9C 8D 7D');

  expect(move).toEqual(createDoubleMove('coinche'));
});

test('Easy bids no-trump on aces under the house rule', () => {
  const move = chooseAfter([], 'AH 7H AS 10S AC 7C KD 7D', { noTrumpAndAllTrump: true });

  expect(move).toEqual(createBidMove(90, 'noTrump'));
});
