import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { cribbage } from '.';

function chooseCards(round, seatIndex, level) {
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(cribbage, createSeatView(round, seatIndex), request)).cards;
}

function createPlayRound(hands) {
  return createTestRound(cribbage, { hands, state: { phase: 'play', discardingSeatIndexes: [] } });
}

test('Easy keeps the four cards that score most', () => {
  const round = createTestRound(cribbage, { hands: ['2S 7H 7D 8C 8S KH', ''] });

  expect(chooseCards(round, 0, 'easy')).toEqual(['2S', 'KH']);
});

test('Easy makes 15', () => {
  const round = createPlayRound(['6S', 'KH 9H 2H']);
  playTestCards(cribbage, round, '6S');

  expect(chooseCards(round, 1, 'easy')).toEqual(['9H']);
});

test('Easy does not lead a 5', () => {
  expect(chooseCards(createPlayRound(['5S 3S', 'KH']), 0, 'easy')).toEqual(['3S']);
});

test('Hard puts a pair of fives in its own crib', () => {
  const round = createTestRound(cribbage, { hands: ['', '5S 5H 7D 8C 8S 9H'] });

  expect(chooseCards(round, 1, 'hard')).toEqual(['5S', '5H']);
});

test('Hard keeps a pair of fives out of the opponent’s crib', () => {
  const round = createTestRound(cribbage, { hands: ['5S 5H 7D 8C 2S KH', ''] });

  expect(chooseCards(round, 0, 'hard').filter((card) => card.startsWith('5'))).toEqual([]);
});
