import {
  createTestRound,
  getTestResult,
  playTestCards,
  validateTestMove,
} from '../../../test/createTestRound';
import { createWonTricks } from '../../../test/createWonTricks';
import { createPlayMove } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { EMPTY_SELECTION } from '../../table/tableDescription';
import { euchre } from '.';

const CONTRACT = { makerIndex: 0, trump: 'H', isAlone: false };

function createRoundAfter(hands, cards) {
  const round = createTestRound(euchre, { seatCount: 4, hands, state: { contract: CONTRACT } });
  playTestCards(euchre, round, cards);
  return round;
}

const validateCard = (round, card) => validateTestMove(euchre, round, createPlayMove(card));

describe('with hearts as trumps', () => {
  test.each([
    ['the right bower beats the left', 'JD JH AH KH', 1],
    ['the left bower beats the ace of trumps', 'AH KH JD QH', 2],
    ['the left bower trumps its printed suit', 'AD KD QD JD', 3],
    ['a black jack ranks below its queen', 'JS QS 9S AC', 1],
  ])('%s', (_title, cards, expectedWinnerIndex) => {
    const round = createRoundAfter(cards.split(' '), cards);

    expect(round.state.completedTricks[0].winnerIndex).toBe(expectedWinnerIndex);
  });
});

describe('the left bower', () => {
  test('must follow a trump lead', () => {
    const rejection = validateCard(createRoundAfter(['9H', 'JD AS'], '9H'), 'AS');

    expect(rejection).toEqual({ code: 'leftBowerIsTrump', card: 'JD' });
  });

  test('does not follow its printed suit', () => {
    const rejection = validateCard(createRoundAfter(['AD', 'JD 9D'], 'AD'), 'JD');

    expect(rejection).toEqual({ code: 'leftBowerIsTrump', card: 'JD' });
  });

  test('leaves a hand void in its printed suit', () => {
    expect(validateCard(createRoundAfter(['AD', 'JD 9S'], 'AD'), '9S')).toBeNull();
  });

  test('calls for trumps when it is led', () => {
    const rejection = validateCard(createRoundAfter(['JD', '9H AD'], 'JD'), 'AD');

    expect(rejection).toEqual({ code: 'mustFollowSuit', suit: 'H' });
  });

  test('is sorted among the trumps', () => {
    const view = createSeatView(createRoundAfter(['JH JD AD AH 9S'], ''), 0);

    const { hand } = euchre.describeTable(view, EMPTY_SELECTION);

    expect(hand.cards.map(({ card }) => card)).toEqual(['AD', '9S', 'AH', 'JD', 'JH']);
  });
});

describe('the score', () => {
  test.each([
    ['three tricks', [0, 2, 0, 1, 3], false, [1, 0]],
    ['four tricks', [0, 2, 0, 2, 3], false, [1, 0]],
    ['a march', [0, 2, 0, 2, 0], false, [2, 0]],
    ['four tricks alone', [0, 0, 0, 0, 1], true, [1, 0]],
    ['a lone march', [0, 0, 0, 0, 0], true, [4, 0]],
    ['a euchre', [0, 2, 1, 1, 3], false, [0, 2]],
    ['a euchre of a lone maker', [0, 0, 1, 1, 3], true, [0, 2]],
  ])('for %s', (_title, winnerIndexes, isAlone, expectedPoints) => {
    const completedTricks = createWonTricks(winnerIndexes.map((winnerIndex) => [winnerIndex, '']));
    const state = { contract: { ...CONTRACT, isAlone }, completedTricks };

    const result = getTestResult(euchre, createTestRound(euchre, { zones: {}, state }));

    expect(result.points).toEqual(expectedPoints);
  });
});
