import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createPlayMove } from '../../round/move';
import { getCards, getSeatHand } from '../../round/zones';
import { cribbage } from '.';
import { COUNT_MOVE, GO_MOVE, createDiscardMove } from './legalMoves';

// The last seat deals, so seat 0 leads and counts first.
function createRoundWithScores(setup, scores) {
  return createTestRound(cribbage, { ...setup, context: scores && { scores } });
}

function createPlayRound(hands, scores) {
  const state = { phase: 'play', discardingSeatIndexes: [] };
  return createRoundWithScores({ hands, zones: { starter: '9C' }, state }, scores);
}

/** Seat 0 holds 4 points, the dealer 6 and the crib 2. */
function createShowRound({ scores, options, gamePoints = [0, 0] } = {}) {
  const zones = {
    starter: 'QS',
    show: '2S 2H 8D 8C',
    'played:1': '4S 4H 4D 8H',
    crib: '6S 6H 2D KC',
  };
  const state = { phase: 'show', discardingSeatIndexes: [], gamePoints };
  return createRoundWithScores({ hands: ['', ''], zones, state, options }, scores);
}

function countHands(round, handCount) {
  for (let index = 0; index < handCount; index += 1) playTestMove(cribbage, round, COUNT_MOVE);
}

function cutStarter(starter, scores) {
  const hands = ['AS 2S 3S 4S 5S 6S', 'AH 2H 3H 4H 5H 6H'];
  const round = createRoundWithScores({ hands, zones: { stock: starter } }, scores);
  playTestMove(cribbage, round, createDiscardMove(parseCards('AS 2S')));
  playTestMove(cribbage, round, createDiscardMove(parseCards('AH 2H')));
  return round;
}

describe('the deal', () => {
  test.each([
    [2, { handSize: 6, cribSize: 0, sideCount: 2 }],
    [3, { handSize: 5, cribSize: 1, sideCount: 3 }],
    [4, { handSize: 5, cribSize: 0, sideCount: 2 }],
  ])('for %i players is %o', (seatCount, expected) => {
    const round = createTestRound(cribbage, { seatCount });

    expect({
      handSize: getSeatHand(round, 0).length,
      cribSize: getCards(round, 'crib').length,
      sideCount: round.scores.length,
    }).toEqual(expected);
  });

  test('rejects one card for the crib when two are due', () => {
    const round = createTestRound(cribbage, { hands: ['AS 2S 3S 4S 5S 6S', ''] });

    expect(validateTestMove(cribbage, round, createDiscardMove(['AS']))).toEqual({
      code: 'wrongCardCount',
      count: 2,
    });
  });

  test('gives the dealer 2 for a jack as the starter', () => {
    expect(cutStarter('JD').state.frontPegs).toEqual([0, 2]);
  });

  test('ends the game when his heels reach the target', () => {
    expect(getTestResult(cribbage, cutStarter('JD', [120, 119])).points).toEqual([0, 2]);
  });
});

describe('the play', () => {
  test('rejects a card that takes the count past 31', () => {
    const round = createPlayRound(['KS QS', 'JH 2H']);
    playTestCards(cribbage, round, 'KS JH QS');

    expect(validateTestMove(cribbage, round, createPlayMove('2H'))).toEqual({
      code: 'countTooHigh',
      value: 32,
      total: 31,
    });
  });

  test('rejects a go from a seat that can play', () => {
    const round = createPlayRound(['KS', 'JH']);

    expect(validateTestMove(cribbage, round, GO_MOVE)).toEqual({ code: 'mustPlay' });
  });

  test('lets a seat play on after the other says go', () => {
    const round = createPlayRound(['KS 7S 2S AS', '10H 9H']);
    playTestCards(cribbage, round, 'KS 10H 7S');
    playTestMove(cribbage, round, GO_MOVE);
    playTestCards(cribbage, round, '2S');

    expect(cribbage.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0 });
  });

  test('gives 1 for the go to the seat that played last', () => {
    const round = createPlayRound(['KS 7S 8S', '10H 9H']);
    playTestCards(cribbage, round, 'KS 10H 7S');
    playTestMove(cribbage, round, GO_MOVE);
    playTestMove(cribbage, round, GO_MOVE);

    expect(round.state.frontPegs).toEqual([1, 0]);
  });

  test('gives 2 for 31 and nothing more for the go', () => {
    const round = createPlayRound(['KS 9S', 'QH 2H']);
    playTestCards(cribbage, round, 'KS QH 9S 2H');

    expect(round.state.frontPegs).toEqual([0, 2]);
  });

  test('passes the lead to the seat after the one that played last', () => {
    const round = createPlayRound(['KS 9S 3S', 'QH 2H 4H']);
    playTestCards(cribbage, round, 'KS QH 9S 2H');

    expect(cribbage.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0 });
  });

  test('scores no pair across a new count', () => {
    const round = createPlayRound(['KS 9S 2S', 'QH 2H 4H']);
    playTestCards(cribbage, round, 'KS QH 9S 2H 2S');

    expect(round.state.frontPegs).toEqual([0, 2]);
  });

  test('gives 3 for a last card that makes 15', () => {
    const round = createPlayRound(['7S', '8H']);
    playTestCards(cribbage, round, '7S 8H');

    expect(round.state.frontPegs).toEqual([0, 3]);
  });

  test('pegs for the team of the seat that scores', () => {
    const round = createPlayRound(['2S KS', '3H KH', '10D KD', '4C KC']);
    playTestCards(cribbage, round, '2S 3H 10D');

    expect(round.state.frontPegs).toEqual([2, 0]);
  });

  test('ends the game the moment a peg reaches the target', () => {
    const round = createPlayRound(['7S KS', '8H KH'], [120, 119]);
    playTestCards(cribbage, round, '7S 8H');

    expect(getTestResult(cribbage, round).points).toEqual([0, 2]);
  });
});

describe('the show', () => {
  test('adds the crib to the dealer’s hand', () => {
    const round = createShowRound();
    countHands(round, 3);

    expect(getTestResult(cribbage, round).points).toEqual([4, 8]);
  });

  test('lets the non-dealer count out before a dealer who holds more', () => {
    const round = createShowRound({ scores: [117, 120] });
    countHands(round, 1);

    expect(getTestResult(cribbage, round).points).toEqual([4, 0]);
  });

  test('ends a short game at 61', () => {
    const round = createShowRound({ scores: [57, 60], options: { matchLength: 61 } });
    countHands(round, 1);

    expect(cribbage.getPrompt(round).kind).toBe('finished');
  });

  test('itemizes a hand under its cards and the starter', () => {
    const round = createShowRound({ scores: [117, 120] });
    countHands(round, 1);

    expect(getTestResult(cribbage, round).items).toMatchObject([
      { label: { code: 'handOf', cards: ['2S', '2H', '8D', '8C', 'QS'] }, values: [null, null] },
      { label: { term: 'pair', total: 2 }, values: [4, null] },
    ]);
  });
});

describe('with skunks', () => {
  function winGame(loserScore, gamePoints) {
    const options = { skunks: true };
    const round = createShowRound({ scores: [117, loserScore], options, gamePoints });
    countHands(round, 1);
    return getTestResult(cribbage, round);
  }

  test('a win over 90 points takes the match', () => {
    expect(winGame(90)).toMatchObject({ points: [4, 0], headline: { term: 'withSkunk' } });
  });

  test('a win over 91 points counts one game and resets the pegs', () => {
    expect(winGame(91)).toMatchObject({ points: [-117, -91], carryOver: { gamePoints: [1, 0] } });
  });

  test('a second game takes the match', () => {
    expect(winGame(110, [1, 1])).toMatchObject({
      points: [4, 0],
      headline: { term: 'secondGame' },
    });
  });
});
