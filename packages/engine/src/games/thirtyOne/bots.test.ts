import { createTestRound } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { KNOWN_BY_EVERYONE } from '../../round/knowledge';
import { createSeatView } from '../../round/seatView';
import { getSeatHand } from '../../round/zones';
import { thirtyOne } from '.';
import { KNOCK_MOVE, SWAP_ALL_MOVE, createSwapMove } from './legalMoves';

function createPosition(hand, table) {
  const state = { isDealerChoosing: false, currentSeatIndex: 0 };
  return createTestRound(thirtyOne, { hands: [hand, '7D 8D 9H'], zones: { table }, state });
}

function chooseMove(level, round) {
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(thirtyOne, createSeatView(round, 0), request));
}

test.each(['easy', 'hard'])('the %s bot takes the card that makes 31', (level) => {
  const round = createPosition('AS KS 7H', 'QS 9C JC');

  expect(chooseMove(level, round)).toEqual(createSwapMove(['7H'], 'QS'));
});

test('Easy swaps all three for a better table', () => {
  expect(chooseMove('easy', createPosition('AS 8H 10D', 'QC 9C JC'))).toEqual(SWAP_ALL_MOVE);
});

test('Easy knocks with a high hand that it cannot improve', () => {
  expect(chooseMove('easy', createPosition('KS QS 9S', '7H 8C JC'))).toEqual(KNOCK_MOVE);
});

test('Hard knocks with a modest hand that it knows the opponent cannot reach', () => {
  const round = createPosition('AS KS 10H', '7C 8C 7H');
  for (const card of getSeatHand(round, 1)) round.knownBy[card] = KNOWN_BY_EVERYONE;
  round.zones.stock = ['AD', 'KD', 'QD'];

  expect(chooseMove('hard', round)).toEqual(KNOCK_MOVE);
});

test('Hard changes suit for three of a kind', () => {
  const round = createPosition('AS 10H 10D', '10C 7C 7H');

  expect(chooseMove('hard', round)).toEqual(createSwapMove(['AS'], '10C'));
});
