import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { briscola } from '.';
import { chooseEasyMove } from './bots';

function chooseAfterCards(hands, playedCards) {
  const round = createTestRound(briscola, { hands, state: { trump: 'D' } });
  playTestCards(briscola, round, playedCards);
  return chooseEasyMove(createSeatView(round, round.state.currentSeatIndex)).cards;
}

test('Easy leads a worthless plain card', () => {
  expect(chooseAfterCards(['AS 2D 5H', ''], '')).toEqual(['5H']);
});

test('Easy takes a plain ace with its lowest trump', () => {
  expect(chooseAfterCards(['AS', 'KD 2D 5H'], 'AS')).toEqual(['2D']);
});

test('Easy keeps its trump when the trick has no points', () => {
  expect(chooseAfterCards(['4S', '2D 5H'], '4S')).toEqual(['5H']);
});

test('Easy wins with a plain ace when it plays last', () => {
  expect(chooseAfterCards(['4S', 'AS 5S 5H'], '4S')).toEqual(['AS']);
});

test('Easy adds points to a trick that its partner has won', () => {
  expect(chooseAfterCards(['4S', 'AH 5C 2D', '5S', 'KS'], '4S KS 5S')).toEqual(['AH']);
});
