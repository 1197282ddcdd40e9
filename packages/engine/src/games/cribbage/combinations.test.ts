import { parseCards } from '../../../test/createTestRound';
import { cribbage } from '.';
import { listHandCombinations, listPlayCombinations, scoreHand, sumPoints } from './combinations';

const rules = cribbage.defaultRules;

describe('a hand', () => {
  test.each([
    ['nothing', '2S 4H 6D 8C', 'QS', 0],
    ['a fifteen', '2S 4H 7D 8C', 'QS', 2],
    ['a fifteen of all five cards', 'AS AH 2D 2C', '9S', 6],
    ['a pair', '2S 2H 6D 8C', 'QS', 2],
    ['three of a kind', '2S 2H 2D 8C', 'QS', 6],
    ['four of a kind', '2S 2H 2D 2C', 'QS', 12],
    ['no pair from a 10 and a king', '10S KH 2D 4C', '8S', 0],
    ['only the longest run', '10S JH QD KC', '2S', 4],
    ['a double run', 'JH QD QC KC', '2S', 8],
    ['no run through the ace', 'QS KH AD 2C', '6S', 0],
    ['a flush of four', '2H 4H 6H 8H', 'QS', 4],
    ['a flush of five', '2H 4H 6H 8H', 'QH', 5],
    ['no flush that needs the starter', '2H 4H 6H 8S', 'QH', 0],
    ['his nobs', '2S 4H 6D JC', '8C', 1],
    ['no nobs for a jack as the starter', '2C 4H 6D 8S', 'JC', 0],
    ['the best hand', '5S 5C 5D JH', '5H', 29],
  ])('scores %s', (_title, hand, starter, expectedScore) => {
    expect(scoreHand(rules, parseCards(hand), starter)).toBe(expectedScore);
  });

  test('lists each combination with its cards', () => {
    expect(listHandCombinations(rules, parseCards('7S 8H 9D KC'), 'KS', false)).toEqual([
      { kind: 'fifteen', cards: ['7S', '8H'], points: 2 },
      { kind: 'pair', cards: ['KC', 'KS'], points: 2 },
      { kind: 'run', cards: ['7S', '8H', '9D'], points: 3 },
    ]);
  });
});

describe('the crib', () => {
  test('scores no flush of four', () => {
    expect(scoreHand(rules, parseCards('2H 4H 6H 8H'), 'QS', true)).toBe(0);
  });

  test('scores a flush of five', () => {
    expect(scoreHand(rules, parseCards('2H 4H 6H 8H'), 'QH', true)).toBe(5);
  });
});

describe('the last card played', () => {
  test.each([
    ['a count of 15', '7S 8H', 2],
    ['a count of 31', 'KS QH 9D 2C', 2],
    ['a pair', '4S 4H', 2],
    ['three of a kind', '4S 4H 4D', 6],
    ['four of a kind', '4S 4H 4D 4C', 12],
    ['no pair across another card', '4S 9H 4D', 0],
    ['a run in any order', '4S 2H 3D', 3],
    ['a run of five that had no run of four', '2S 6H 3D 5C 4S', 5],
    ['no run across a pair', '2S 3H 3D 4C', 0],
    ['a run and 15 together', '4S 6H 5D', 5],
    ['no flush', '2H 4H 8H QH', 0],
  ])('pegs %s', (_title, run, expectedPoints) => {
    expect(sumPoints(listPlayCombinations(rules, parseCards(run)))).toBe(expectedPoints);
  });
});
