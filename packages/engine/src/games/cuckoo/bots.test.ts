import { createTestRound, playTestMove } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { cuckoo } from '.';
import { KEEP_MOVE, SWAP_MOVE } from './legalMoves';
import { getCurrentSeat } from './state';

function chooseMove(level, cards, earlierMoves = []) {
  const round = createTestRound(cuckoo, { hands: cards.split(' '), zones: { stock: '9C' } });
  for (const move of earlierMoves) playTestMove(cuckoo, round, move);
  const view = createSeatView(round, getCurrentSeat(round));
  return finishSearch(chooseBotMove(cuckoo, view, { level, botSeed: 1, playoutBudgetScale: 1 }));
}

describe.each(['easy', 'hard'])('the %s bot', (level) => {
  test('swaps an ace', () => {
    expect(chooseMove(level, 'AS 5H 8D')).toEqual(SWAP_MOVE);
  });

  test('keeps a queen', () => {
    expect(chooseMove(level, 'QS 5H 8D')).toEqual(KEEP_MOVE);
  });

  test('keeps a low card that beats the one it gave up', () => {
    expect(chooseMove(level, '3S 2H 8D', [SWAP_MOVE])).toEqual(KEEP_MOVE);
  });
});

test('Hard keeps a 7 at a full table', () => {
  expect(chooseMove('hard', '7S 2H 3H 4H 5H 6H 7H 8H 9H 10H')).toEqual(KEEP_MOVE);
});

test('Hard, as the dealer, cuts with an 8 after everyone else has kept', () => {
  expect(chooseMove('hard', 'QS JH 8D', [KEEP_MOVE, KEEP_MOVE])).toEqual(SWAP_MOVE);
});
