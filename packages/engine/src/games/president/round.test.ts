import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestMove,
} from '../../../test/createTestRound';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getCards, getSeatHand } from '../../round/zones';
import { president } from '.';
import { createSetMove } from './legalMoves';
import { getTitle } from './titles';

/** Deals `hands`, then plays each of `turns`: cards written as text, or `pass`. */
function playTurns(hands, turns, options = {}) {
  const round = createTestRound(president, { hands, options });
  for (const turn of turns) {
    playTestMove(president, round, turn === 'pass' ? PASS_MOVE : createSetMove(parseCards(turn)));
  }
  return round;
}

const HANDS = ['5S 3S KS', '5H 9H 4H', '7D 10D 4D'];

describe('the deal', () => {
  test.each([
    [3, [18, 17, 17]],
    [7, [8, 8, 8, 7, 7, 7, 7]],
    [8, [13, 13, 13, 13, 13, 13, 13, 13]],
  ])('gives %i players hands of %j', (seatCount, expectedSizes) => {
    const round = createTestRound(president, { seatCount });

    expect(listSeats(round).map((seat) => getSeatHand(round, seat).length)).toEqual(expectedSizes);
  });

  test('gives the first lead to the seat after the dealer', () => {
    const round = createTestRound(president, { context: { dealerIndex: 1 } });

    expect(president.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 2 });
  });
});

describe('a trick', () => {
  test('goes to the last player once everyone else has passed', () => {
    const round = playTurns(HANDS, ['5S', '9H', 'pass', 'pass']);

    expect(round.state).toMatchObject({ currentSeatIndex: 1, lastPlay: null });
  });

  test('lets a player who passed play when the turn comes back', () => {
    const round = playTurns(HANDS, ['5S', 'pass', '7D', 'pass', '9H']);

    expect(getCards(round, 'pile')).toEqual(['5S', '7D', '9H']);
  });

  test('ends at once on a two', () => {
    const round = playTurns(['2S 3S', '5H', '7D'], ['2S']);

    expect(round.state).toMatchObject({ currentSeatIndex: 0, lastPlay: null });
  });

  test('won by a player who went out is followed by a lead from the next player still in', () => {
    const round = playTurns(
      ['4S 3S', 'AH', '7D 8D', '9C 6C'],
      ['4S', 'AH', 'pass', 'pass', 'pass'],
    );

    expect(round.state).toMatchObject({ currentSeatIndex: 2, lastPlay: null });
  });

  test('leaves out a player who has gone out', () => {
    const round = playTurns(['4S', '5H 3H', '7D 3D', '9C 3C'], ['4S', '5H', '7D', '9C']);

    expect(round.state.currentSeatIndex).toBe(1);
  });
});

describe('the house rule', () => {
  const FOUR_SIXES = '6S 6H 6D 6C';
  const QUAD_HANDS = [`${FOUR_SIXES} KS`, '8S 8H 8D 8C 4H', '5S 5H 5D 5C 4D'];

  test('revolution reverses the ranks after four of a kind', () => {
    const round = playTurns(QUAD_HANDS, [FOUR_SIXES], { revolution: true });

    expect(round.state.isReversed).toBe(true);
  });

  test('revolution is undone by another four of a kind', () => {
    const round = playTurns(QUAD_HANDS, [FOUR_SIXES, 'pass', '5S 5H 5D 5C'], { revolution: true });

    expect(round.state.isReversed).toBe(false);
  });

  test('revolution is off by default', () => {
    expect(playTurns(QUAD_HANDS, [FOUR_SIXES]).state.isReversed).toBe(false);
  });

  test('equal rank skips the next player', () => {
    const round = playTurns(HANDS, ['5S', '5H'], { equalRankSkips: true });

    expect(round.state.currentSeatIndex).toBe(0);
  });

  test('four of a kind clears the pile when played at once', () => {
    const round = playTurns(QUAD_HANDS, [FOUR_SIXES], { fourOfAKindClears: true });

    expect(round.state).toMatchObject({ currentSeatIndex: 0, lastPlay: null });
  });

  test('four of a kind clears the pile for the player who completes it', () => {
    const options = { fourOfAKindClears: true, equalRankSkips: true };

    const round = playTurns(['6S 6H KS', '6D 6C 4H', '9D'], ['6S 6H', '6D 6C'], options);

    expect(round.state).toMatchObject({ currentSeatIndex: 1, lastPlay: null });
  });

  test('no finishing on a two ranks the offender last', () => {
    const round = playTurns(['2S', '5H', '7D 8D'], ['2S', '5H'], { noFinishingOnTwo: true });

    expect(getTestResult(president, round).finishingOrder).toEqual([1, 2, 0]);
  });

  test('no finishing on a two ranks a second offender above the first', () => {
    const round = playTurns(['2S', '2H', '7D'], ['2S', '2H'], { noFinishingOnTwo: true });

    expect(getTestResult(president, round).finishingOrder).toEqual([2, 1, 0]);
  });
});

describe('the score', () => {
  test('is one point for each player who finishes later', () => {
    const round = playTurns(['4S 3S', '5H', '6D', '7C'], ['4S', '5H', '6D', '7C']);

    expect(getTestResult(president, round).points).toEqual([0, 3, 2, 1]);
  });

  test.each([
    [3, ['president', 'citizen', 'scum']],
    [5, ['president', 'vicePresident', 'citizen', 'viceScum', 'scum']],
  ])('gives %i players the titles %j', (seatCount, expectedTitles) => {
    const titles = listSeats({ seatCount }).map((index) => getTitle(index, seatCount));

    expect(titles).toEqual(expectedTitles);
  });
});
