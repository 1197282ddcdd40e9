import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { hearts } from '.';
import { chooseEasyMove } from './bots';

function chooseAfterCards(hands, playedCards) {
  const earlierTrick = { seatIndexes: [0], cards: ['2C'], winnerIndex: 0 };
  const state = { passingSeatIndexes: [], currentSeatIndex: 0, completedTricks: [earlierTrick] };
  const round = createTestRound(hearts, { hands, state });
  playTestCards(hearts, round, playedCards);
  return chooseEasyMove(createSeatView(round, round.state.currentSeatIndex)).cards;
}

test('Easy passes the high spades and keeps the low ones', () => {
  const round = createTestRound(hearts, { hands: ['2S QS KS AS 5D 6C', '', '', ''] });

  expect(chooseEasyMove(createSeatView(round, 0)).cards.sort()).toEqual(['AS', 'KS', 'QS']);
});

test('Easy ducks with its highest losing card', () => {
  expect(chooseAfterCards(['10D', '3D 9D KD', '', ''], '10D')).toEqual(['9D']);
});

test('Easy discards the queen of spades when void', () => {
  expect(chooseAfterCards(['10D', 'AH QS 4C', '', ''], '10D')).toEqual(['QS']);
});

test('Easy does not win a trick with the queen of spades when another card would do', () => {
  expect(chooseAfterCards(['2S', '3S', '4S', 'QS 9S'], '2S 3S 4S')).toEqual(['9S']);
});
