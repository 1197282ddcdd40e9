import { createTarotRound } from '../../../test/createTarotRound';
import { playTestCards } from '../../../test/createTestRound';
import { getDeck, sumCardValues } from '../../rules/rules';
import { tarot } from '.';
import { countOutcome, getTargetPoints } from './outcome';

const RULES = tarot.defaultRules;

function playDeal(hands, cards, setup = {}, contract = 'garde') {
  const round = createTarotRound({ hands, ...setup }, contract);
  playTestCards(tarot, round, cards);
  return countOutcome(round);
}

test('the deck is worth 91 points', () => {
  expect(sumCardValues(RULES, getDeck(RULES, 4))).toBe(91);
});

test.each([
  [0, 56],
  [1, 51],
  [2, 41],
  [3, 36],
])('with %i oudlers the taker needs %i', (oudlerCount, expectedPoints) => {
  expect(getTargetPoints(RULES, 4, oudlerCount)).toBe(expectedPoints);
});

test('the target scales with the points of the deck', () => {
  const rules = { ...RULES, cardValues: { K: 45.5 } };

  expect(getTargetPoints(rules, 4, 0)).toBe(112);
});

test.each([
  ['garde', 'aside:0', 12],
  ['gardeSans', 'aside:0', 12],
  ['gardeContre', 'aside:3', 6],
])('a %s with its cards in %s counts %i for the taker', (contract, zoneId, expectedPoints) => {
  const zones = { [zoneId]: 'QS NS' };

  const outcome = playDeal(['KH', '2H', '3H', '4H'], 'KH 4H 3H 2H', { zones }, contract);

  expect(outcome.cardPoints).toBe(expectedPoints);
});

test('the tricks of the partner count for the attack', () => {
  const state = { calledCard: { rank: 'K', suit: 'H' } };

  const outcome = playDeal(['2H', '3H', 'KH', '4H', '5H'], '2H 5H 4H KH 3H', { state });

  expect(outcome.cardPoints).toBe(6.5);
});

describe('the Excuse', () => {
  test('stays with the taker in exchange for half a point', () => {
    const outcome = playDeal(['EX 2S', '2H 3S', '3H 4S', '4H 5S'], 'EX 4H 3H 2H 5S 4S 3S 2S');

    expect(outcome).toMatchObject({ oudlers: ['EX'], cardPoints: 4 });
  });

  test('stays with the defence in exchange for half a point', () => {
    const outcome = playDeal(['5H 2S', 'EX 3S', '3H 4S', '4H 5S'], '5H 4H 3H EX 2S 5S 4S 3S');

    expect(outcome).toMatchObject({ oudlers: [], cardPoints: 2 });
  });

  test('goes to the taker when a defender plays it to the last trick', () => {
    const outcome = playDeal(['5H 2S', '2H EX', '3H 4S', '4H 5S'], '5H 4H 3H 2H 2S 5S 4S EX');

    expect(outcome.oudlers).toEqual(['EX']);
  });

  test('goes to the defence when the taker leads it to the last trick without a slam', () => {
    const hands = ['2D 5H EX', '3D 2H 3S', '4D 3H 4S', '5D 4H 5S'];

    const outcome = playDeal(hands, '2D 5D 4D 3D 4H 3H 2H 5H EX 5S 4S 3S');

    expect(outcome.oudlers).toEqual([]);
  });

  test('wins the last trick of a slam', () => {
    const outcome = playDeal(['5H EX', '2H T21', '3H 4S', '4H 5S'], '5H 4H 3H 2H EX 5S 4S T21');

    expect(outcome).toMatchObject({ slamSide: 'attack', oudlers: ['T21', 'EX'] });
  });

  test('stays with a defence that suffers a slam', () => {
    const outcome = playDeal(['5H 6S', '2H EX', '3H 4S', '4H 5S'], '5H 4H 3H 2H 6S 5S 4S EX');

    expect(outcome).toMatchObject({ slamSide: 'attack', oudlers: [] });
  });
});

describe('the petit au bout', () => {
  test.each([
    ['the taker who brings it home', ['T1', '2H', '3H', '4H'], 'T1 4H 3H 2H', 'attack'],
    ['the defence that captures it', ['T1', 'T2', '3H', '4H'], 'T1 4H 3H T2', 'defence'],
  ])('goes to %s', (_title, hands, cards, expectedSide) => {
    expect(playDeal(hands, cards).petitAuBoutSide).toBe(expectedSide);
  });

  test.each([
    ['does not count before the last trick', '6S', null],
    ['counts one trick earlier when the Excuse ends a slam', 'EX', 'attack'],
  ])('%s', (_title, lastCard, expectedSide) => {
    const hands = [`T1 ${lastCard}`, '2H 3S', '3H 4S', '4H 5S'];

    const outcome = playDeal(hands, `T1 4H 3H 2H ${lastCard} 5S 4S 3S`);

    expect(outcome.petitAuBoutSide).toBe(expectedSide);
  });
});
