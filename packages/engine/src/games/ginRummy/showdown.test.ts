import {
  createTestRound,
  getTestResult,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createLayOffMove } from '../../mechanics/layOffs';
import { createSeatView } from '../../round/seatView';
import { ginRummy } from '.';
import { BIG_GIN_MOVE, SHOW_HAND_MOVE, createKnockMove } from './legalMoves';

const THREE_MELDS = '4H 5H 6H 9S 9D 9C JS QS KS';
const HEART_RUN_INDEX = 0;

/** Seat 0 holds three melds and `extraCards`, and by default knocks by discarding KD. */
function playKnock({
  extraCards,
  defender,
  move = createKnockMove('KD'),
  options = {},
  state = {},
}) {
  const round = createTestRound(ginRummy, {
    hands: [`${THREE_MELDS} ${extraCards}`, defender],
    zones: { stock: '2D 3D 4D', discard: 'QH' },
    options,
    state: { phase: 'playing', hasDrawn: true, ...state },
  });
  playTestMove(ginRummy, round, move);
  return round;
}

function scoreKnock(setup) {
  const round = playKnock(setup);
  if (round.state.phase === 'layOff') playTestMove(ginRummy, round, SHOW_HAND_MOVE);
  return getTestResult(ginRummy, round);
}

test('the knocker discards face down', () => {
  const round = playKnock({ extraCards: '5C KD', defender: 'KC' });

  expect(createSeatView(round, 1).zones.discard).toEqual(['QH', '?']);
});

describe('a lay-off', () => {
  const layOffHeart = (card) => createLayOffMove([card], HEART_RUN_INDEX);

  test('is rejected while a gap separates it from the run', () => {
    const round = playKnock({ extraCards: '5C KD', defender: '7H 8H KC' });

    expect(validateTestMove(ginRummy, round, layOffHeart('8H')).code).toBe('doesNotFitMeld');
  });

  test('is accepted once an earlier one has extended the run', () => {
    const round = playKnock({ extraCards: '5C KD', defender: '7H 8H KC' });

    playTestMove(ginRummy, round, layOffHeart('7H'));

    expect(validateTestMove(ginRummy, round, layOffHeart('8H'))).toBeNull();
  });

  test('is made for a defender that shows its hand', () => {
    expect(scoreKnock({ extraCards: '5C KD', defender: '7H 8H KC' }).points).toEqual([5, 0]);
  });

  test('decides which melds the defender keeps', () => {
    const result = scoreKnock({ extraCards: 'AC KD', defender: '3H 3S 3C 2H AH 4S 5S KC' });

    expect(result.points).toEqual([12, 0]);
  });

  test('is not allowed against gin', () => {
    expect(scoreKnock({ extraCards: '3H KD', defender: '7H KC' }).points).toEqual([42, 0]);
  });

  test('is not allowed on the deadwood of the knocker', () => {
    expect(scoreKnock({ extraCards: '2C KD', defender: '2S 2H KC' }).points).toEqual([12, 0]);
  });
});

describe('the score', () => {
  test('of a knock is the difference in deadwood', () => {
    expect(scoreKnock({ extraCards: '5C KD', defender: 'KC 8D' }).items).toEqual([
      { label: { code: 'deadwoodItem', seatIndex: 1, cards: ['8D', 'KC'] }, values: [18, null] },
      { label: { code: 'deadwoodItem', seatIndex: 0, cards: ['5C'] }, values: [-5, null] },
    ]);
  });

  test('of an undercut is the difference plus 25', () => {
    expect(scoreKnock({ extraCards: '5C KD', defender: '2C' }).points).toEqual([0, 28]);
  });

  test('of equal deadwood is an undercut', () => {
    expect(scoreKnock({ extraCards: '5C KD', defender: '5D' }).points).toEqual([0, 25]);
  });

  test('of gin is 25 even against a hand without deadwood', () => {
    expect(scoreKnock({ extraCards: '3H KD', defender: 'AC 2C 3C' }).points).toEqual([25, 0]);
  });

  test('of big gin is the deadwood plus 31', () => {
    const setup = { extraCards: '3H 7H', defender: 'KC', options: { bigGin: true } };

    expect(scoreKnock({ ...setup, move: BIG_GIN_MOVE }).points).toEqual([41, 0]);
  });

  test.each([
    ['gin', '3H KD', [22, 0]],
    ['an undercut', '5C KD', [0, 13]],
  ])('of %s follows the classic bonuses under the house rule', (_title, extraCards, expected) => {
    const options = { classicBonuses: true };

    expect(scoreKnock({ extraCards, defender: '2C', options }).points).toEqual(expected);
  });

  test.each([
    [true, [60, 0]],
    [false, [30, 0]],
  ])('after a spade upcard with oklahoma %s is %j', (oklahoma, expectedPoints) => {
    const setup = { extraCards: '3H KD', defender: '5D', state: { firstUpcard: '8S' } };

    expect(scoreKnock({ ...setup, options: { oklahoma } }).points).toEqual(expectedPoints);
  });
});
