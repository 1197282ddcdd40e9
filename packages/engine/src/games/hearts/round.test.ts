import { createTestRound, playTestCards, playTestMove } from '../../../test/createTestRound';
import { listSeats } from '../../round/seats';
import { getSeatHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { hearts } from '.';
import { assignOpeningLead } from './round';

const PASS_HANDS = ['2C 3C 4C', '2D 3D 4D', '2H 3H 4H', '2S 3S 4S'];

function passAllCards(round, seatIndexes = listSeats(round)) {
  for (const seatIndex of seatIndexes) {
    const cards = [...getSeatHand(round, seatIndex)];
    playTestMove(hearts, round, { action: 'pass', cards }, seatIndex);
  }
}

function createPlayingRound(hands, options) {
  const state = { passingSeatIndexes: [], currentSeatIndex: 0 };
  return createTestRound(hearts, {
    hands,
    options: { pointsOnFirstTrick: true, ...options },
    state,
  });
}

describe('the deal', () => {
  test.each([
    [3, 17],
    [4, 13],
    [5, 10],
  ])('gives %i players %i cards each', (seatCount, handSize) => {
    const round = createTestRound(hearts, { seatCount });

    const handSizes = listSeats(round).map((seatIndex) => getSeatHand(round, seatIndex).length);

    expect(handSizes).toEqual(Array(seatCount).fill(handSize));
  });

  test.each([
    [3, ['2S', '2H', '2C']],
    [5, ['2S', '2H']],
  ])('for %i players keeps the twos %j', (seatCount, expectedTwos) => {
    const deck = getDeck(hearts.defaultRules, seatCount);

    expect(deck.filter((card) => card.startsWith('2'))).toEqual(expectedTwos);
  });
});

describe('passing', () => {
  test.each([
    [4, ['left', 'right', 'across', 'none', 'left']],
    [3, ['left', 'right', 'none', 'left', 'right']],
    [5, ['left', 'right', 'none', 'left', 'right']],
  ])('with %i players rotates %j', (seatCount, expectedDirections) => {
    const rounds = [0, 1, 2, 3, 4].map((roundIndex) =>
      createTestRound(hearts, { seatCount, context: { roundIndex } }),
    );

    expect(rounds.map((round) => round.state.passDirection)).toEqual(expectedDirections);
  });

  test.each([
    ['left', 1],
    ['across', 2],
    ['right', 3],
  ])('%s sends the cards of seat 0 to seat %i', (passDirection, receiverIndex) => {
    const round = createTestRound(hearts, { hands: PASS_HANDS, state: { passDirection } });

    passAllCards(round);

    expect(getSeatHand(round, receiverIndex)).toEqual(['2C', '3C', '4C']);
  });

  test('delivers nothing until every seat has chosen', () => {
    const round = createTestRound(hearts, { hands: PASS_HANDS });

    passAllCards(round, [0, 1, 2]);

    expect(getSeatHand(round, 1)).toEqual([]);
  });

  test('is skipped under the house rule', () => {
    const round = createTestRound(hearts, { options: { noPassing: true } });

    expect(hearts.getPrompt(round).kind).toBe('turn');
  });
});

describe('the opening lead', () => {
  test('goes to the seat that received the 2 of clubs', () => {
    const round = createTestRound(hearts, { hands: PASS_HANDS });

    passAllCards(round);

    expect(hearts.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 1 });
  });

  test('goes to the holder of the 2 of clubs on a deal without a pass', () => {
    const round = createTestRound(hearts, { context: { roundIndex: 3 } });

    expect(getSeatHand(round, hearts.getPrompt(round).seatIndex)).toContain('2C');
  });

  test('goes to the holder of the 3 of clubs with five players', () => {
    const round = createPlayingRound(['4C', 'AD', '2H', '3C', '5C']);

    assignOpeningLead(round);

    expect(hearts.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 3 });
  });
});

describe('a trick', () => {
  test('goes to the highest card of the led suit, whose seat leads next', () => {
    const round = createPlayingRound(['2C 2D', 'AS 3D', '9C 4D', '5C 5D']);

    playTestCards(hearts, round, '2C AS 9C 5C');

    expect(hearts.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 2 });
  });

  test.each([
    { card: '3H', queenBreaksHearts: false, expected: true },
    { card: 'QS', queenBreaksHearts: false, expected: false },
    { card: 'QS', queenBreaksHearts: true, expected: true },
  ])(
    'with $card breaks hearts: $expected, when queenBreaksHearts is $queenBreaksHearts',
    ({ card, queenBreaksHearts, expected }) => {
      const round = createPlayingRound(['2C', card, '9C', '5C'], { queenBreaksHearts });

      playTestCards(hearts, round, `2C ${card}`);

      expect(round.state.areHeartsBroken).toBe(expected);
    },
  );
});
