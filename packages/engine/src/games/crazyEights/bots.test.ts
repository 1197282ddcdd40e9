import { createTestRound } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { crazyEights } from '.';

function chooseMove(level, hands, setup = {}) {
  const zones = { discard: '5H', stock: '3C 4C 6C 7C 9C 10C JC QC 2D 3D 4D 6D' };
  const round = createTestRound(crazyEights, { hands, zones, ...setup });
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(crazyEights, createSeatView(round, 0), request));
}

test('Easy saves an eight while another card fits', () => {
  expect(chooseMove('easy', ['8S 9H 2S', 'KC']).cards).toEqual(['9H']);
});

test('Easy names its longest suit', () => {
  expect(chooseMove('easy', ['8S KD QD 2S', 'KC']).suit).toBe('D');
});

test('Easy draws when nothing fits', () => {
  expect(chooseMove('easy', ['2S', 'KC']).action).toBe('draw');
});

test('Hard sheds an eight when an opponent is about to go out', () => {
  expect(chooseMove('hard', ['8S 9H 2S 3S KD QD', 'KC']).cards).toEqual(['8S']);
});
