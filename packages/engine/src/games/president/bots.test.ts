import { createTestRound, parseCards } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { president } from '.';

function chooseCards(level, hands, { pile = '', options = {} } = {}) {
  const lastPlay = pile ? { seatIndex: 2, cards: parseCards(pile) } : null;
  const round = createTestRound(president, {
    hands,
    zones: { pile },
    state: { lastPlay },
    options,
  });
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(president, createSeatView(round, 0), request)).cards;
}

test('Easy leads all the cards of its lowest rank', () => {
  expect(chooseCards('easy', ['KS 4S 4H 9D', '5C', '6C'])).toEqual(['4S', '4H']);
});

test('Easy answers with a single card instead of splitting a pair', () => {
  expect(chooseCards('easy', ['8S 8H 10D', '5C', '6C'], { pile: '7C' })).toEqual(['10D']);
});

test('Easy plays its two early when it may not finish on one', () => {
  const options = { noFinishingOnTwo: true };

  expect(chooseCards('easy', ['2S 4H', '5C', '6C'], { options })).toEqual(['2S']);
});

test('Hard leads its two first, and then goes out with its last card', () => {
  expect(chooseCards('hard', ['2S 3H', '5C', '6C'])).toEqual(['2S']);
});

test('Hard keeps its only ace while it has many low cards to lead', () => {
  const hands = ['3S 4S 5S 6S AS', '3H 4H 5H 6H 7H 8H 9H 10H JH QH KH AH 2H 2S'];
  const otherHand = '3D 4D 5D 6D 7D 8D 9D 10D JD QD KD AD 2D 2C';

  expect(chooseCards('hard', [...hands, otherHand], { pile: '9C' })).toEqual([]);
});

test('Hard leads a pair against opponents with one card each', () => {
  expect(chooseCards('hard', ['3H 7S 7D', '5C', '6C'])).toEqual(['7S', '7D']);
});
