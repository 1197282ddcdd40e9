import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { sumBy } from '../../collections/arrays';
import { listPlayableCards } from '../../mechanics/belotePlay';
import { getBeloteRanking } from '../../mechanics/beloteRanking';
import { createSeatView } from '../../round/seatView';
import { getDeck } from '../../rules/rules';
import { coinche } from '.';

/** `hands` are in the order of play, which is seats 0, 3, 2, 1. */
function createViewAfter(trump, [first, second = '', third = '', fourth = ''], cards, options) {
  const state = { contract: { takerIndex: 0, trump, bidValue: 80 } };
  const round = createTestRound(coinche, { hands: [first, fourth, third, second], options, state });
  playTestCards(coinche, round, cards);
  return createSeatView(round, round.state.currentSeatIndex);
}

test('a discarded king does not beat a led jack of another plain suit', () => {
  const view = createViewAfter('H', ['JS', 'KD', '7S', '8S'], 'JS KD 7S 8S');

  expect(view.state.completedTricks[0].winnerIndex).toBe(0);
});

test('a seat that cannot overtrump may discard', () => {
  const view = createViewAfter('H', ['AS', 'AH', '7H AC'], 'AS AH');

  expect(listPlayableCards(view)).toEqual(['7H', 'AC']);
});

test('a seat that cannot overtrump must undertrump under the house rule', () => {
  const view = createViewAfter('H', ['AS', 'AH', '7H AC'], 'AS AH', { mustUndertrump: true });

  expect(listPlayableCards(view)).toEqual(['7H']);
});

test.each(['H', 'noTrump', 'allTrump'])('the deck holds 152 points with trump %s', (trump) => {
  const rules = coinche.defaultRules;

  expect(sumBy(getDeck(rules, 4), getBeloteRanking(rules, trump).getValue)).toBe(152);
});

describe('no-trump', () => {
  test('ranks the ace above the jack and the nine', () => {
    const view = createViewAfter('noTrump', ['JS', '9S', 'AS', 'JH'], 'JS 9S AS JH');

    expect(view.state.completedTricks[0].winnerIndex).toBe(2);
  });

  test('does not oblige a seat to beat the lead', () => {
    expect(listPlayableCards(createViewAfter('noTrump', ['KS', '7S AS'], 'KS'))).toEqual([
      '7S',
      'AS',
    ]);
  });

  test('has no belote', () => {
    expect(createViewAfter('noTrump', ['KS QS'], 'KS').state.belotes).toEqual([]);
  });
});

describe('all-trump', () => {
  test('is won by the top trump of the suit led', () => {
    const view = createViewAfter('allTrump', ['AS', '9S', '7S', 'JH'], 'AS 9S 7S JH');

    expect(view.state.completedTricks[0].winnerIndex).toBe(3);
  });

  test('obliges a seat to beat the lead in any suit', () => {
    expect(listPlayableCards(createViewAfter('allTrump', ['AS', '7S 9S'], 'AS'))).toEqual(['9S']);
  });

  test('lets a void seat play any card', () => {
    expect(listPlayableCards(createViewAfter('allTrump', ['AS', '7D JC'], 'AS'))).toEqual([
      '7D',
      'JC',
    ]);
  });

  test('allows a belote in each suit', () => {
    const view = createViewAfter('allTrump', ['KS QS', 'KD QD'], 'KS QD');

    expect(view.state.belotes.map(({ suit }) => suit)).toEqual(['S', 'D']);
  });
});
