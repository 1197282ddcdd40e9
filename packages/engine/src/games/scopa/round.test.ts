import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestCards,
  playTestMove,
} from '../../../test/createTestRound';
import { scopa } from '.';
import { sweepOpeningLayout } from './round';

function playCapture(round, card, targets) {
  playTestMove(scopa, round, { action: 'play', cards: [card], targetCards: parseCards(targets) });
}

describe('the deal', () => {
  test.each([
    ['three', 2, [3, 4, 30]],
    ['three', 3, [3, 4, 27]],
    ['nine', 4, [9, 4, 0]],
    ['ten', 4, [10, 0, 0]],
  ])('of %s to %i seats sizes hand, layout and stock %j', (deal, seatCount, expectedSizes) => {
    const { zones } = createTestRound(scopa, { seatCount, options: { deal } });

    const sizes = ['hand:0', 'layout', 'stock'].map((zoneId) => zones[zoneId]?.length ?? 0);
    expect(sizes).toEqual(expectedSizes);
  });

  test('is thrown in with three kings in the layout', () => {
    const round = createTestRound(scopa, { hands: ['2S', '3S'], zones: { layout: 'KS KH KD 4C' } });

    expect(getTestResult(scopa, round).isRedeal).toBe(true);
  });

  test('stands with two kings in the layout', () => {
    const round = createTestRound(scopa, { hands: ['2S', '3S'], zones: { layout: 'KS KH 5D 4C' } });

    expect(scopa.getPrompt(round).kind).toBe('turn');
  });

  test('is repeated by the same dealer', () => {
    const context = { dealerIndex: 1, previousResult: { isRedeal: true } };

    expect(createTestRound(scopa, { seatCount: 4, context }).dealerIndex).toBe(2);
  });

  test('refills the hands, but not the layout, once all are empty', () => {
    const zones = { layout: 'KH', stock: '2C 3C 4C 5C 6C 7C' };
    const round = createTestRound(scopa, { hands: ['2S', '3S'], zones });

    playTestCards(scopa, round, '2S 3S');

    expect(round.zones).toMatchObject({
      'hand:0': ['7C', '6C', '5C'],
      'hand:1': ['4C', '3C', '2C'],
      layout: ['KH', '2S', '3S'],
    });
  });
});

test('a capture moves the played and the captured cards to the won pile', () => {
  const round = createTestRound(scopa, { hands: ['7S', '2S'], zones: { layout: '3H 4D KC' } });

  playCapture(round, '7S', '3H 4D');

  expect(round.zones).toMatchObject({ 'won:0': ['3H', '4D', '7S'], layout: ['KC'] });
});

test('the cards left at the end go to the last seat that captured', () => {
  const round = createTestRound(scopa, { hands: ['7S', '2S'], zones: { layout: '7H KC' } });
  playCapture(round, '7S', '7H');

  playTestCards(scopa, round, '2S');

  expect(round.zones['won:0']).toEqual(['7H', '7S', 'KC', '2S']);
});

describe('clearing the table', () => {
  test.each([
    ['is a scopa', ['7S', '2S'], '', 1],
    ['with the last card of a hand is a scopa while the stock lasts', ['7S', ''], '2C 3C', 1],
    ['with the last card of the round is not a scopa', ['7S', ''], '', 0],
  ])('%s', (_title, hands, stock, expectedCount) => {
    const round = createTestRound(scopa, { hands, zones: { layout: '3H 4D', stock } });

    playCapture(round, '7S', '3H 4D');

    expect(round.state.sweepCounts).toEqual([expectedCount, 0]);
  });

  test.each([
    ['with an ace that takes all is not a scopa', '3H 4D', 0],
    ['with an ace that matches a lone ace is a scopa', 'AH', 1],
  ])('%s', (_title, layout, expectedCount) => {
    const options = { aceTakesAll: true };
    const round = createTestRound(scopa, { hands: ['AS', '2S'], zones: { layout }, options });

    playCapture(round, 'AS', layout);

    expect(round.state.sweepCounts).toEqual([expectedCount, 0]);
  });

  test('is not what laying a card on an empty table does', () => {
    const round = createTestRound(scopa, { hands: ['7S', '2S'] });

    playTestCards(scopa, round, '7S');

    expect(round.state.sweepCounts).toEqual([0, 0]);
  });
});

test.each([
  ['AS 3H 4D 7C', 1],
  ['KS 5H JD 7C', 2],
  ['KS KH ND AC', 0],
  ['KS 5H 2D 3C', 0],
])('in Escoba the opening layout %s gives the dealer %i escobas', (layout, expectedCount) => {
  const setup = { zones: { layout }, options: { fifteen: true }, state: { sweepCounts: [0, 0] } };
  const round = createTestRound(scopa, setup);

  sweepOpeningLayout(round);

  expect(round.state.sweepCounts).toEqual([0, expectedCount]);
});
