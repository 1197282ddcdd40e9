import { listBotCards } from '../../../test/createPosition';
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

describe('Hard passes', () => {
  const listPassedCards = (hand) => listBotCards(hearts, 'hard', { hand });

  test('a bare queen of spades', () => {
    expect(listPassedCards('QS 2H 5H 9H KH 3D 7D JD AD 4C 8C 10C AC')).toContain('QS');
  });

  test('high hearts that have no low one beside them', () => {
    const cards = listPassedCards('2S 5S 8S 9S QH KH 2D 4D 7D 3C 5C 6C 9C');

    expect(cards).toEqual(expect.arrayContaining(['QH', 'KH']));
  });
});
