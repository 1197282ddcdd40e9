import { createTestRound, getTestResult } from '../../../test/createTestRound';
import {
  BELOTE_TRICKS as TRICKS,
  CLUBS,
  DIAMONDS,
  HEARTS,
  SPADES,
  createWonTricks,
} from '../../../test/createWonTricks';
import { belote } from '.';

const createBelote = (seatIndex) => ({ belotes: [{ seatIndex, suit: 'H' }] });
const createFifty = (seatIndex) => ({
  declarations: [{ seatIndex, kind: 'fifty', cards: [], points: 50 }],
});

/** Seat 0 is the taker unless `state` says otherwise. */
function scoreTricks(tricks, state = {}, seatCount = 4) {
  const contract = { takerIndex: 0, trump: 'H' };
  const completedTricks = createWonTricks(tricks);
  const setup = { seatCount, zones: {}, state: { contract, completedTricks, ...state } };
  return getTestResult(belote, createTestRound(belote, setup));
}

describe('a made contract', () => {
  test('lets each side keep its share of 162', () => {
    expect(scoreTricks(TRICKS.won92To70).points).toEqual([92, 70]);
  });

  test('itemizes the cards, the last trick and the belote', () => {
    expect(scoreTricks(TRICKS.won92To70, createBelote(2)).items).toEqual([
      { label: { code: 'cardPointsItem' }, values: [92, 60] },
      { label: { code: 'lastTrickItem' }, values: [null, 10] },
      { label: { code: 'beloteItem' }, values: [20, null] },
    ]);
  });

  test('can rest on the belote', () => {
    expect(scoreTricks(TRICKS.lost72To90, createBelote(0)).points).toEqual([92, 90]);
  });

  test('can rest on a declaration', () => {
    expect(scoreTricks(TRICKS.lost72To90, createFifty(2)).points).toEqual([122, 90]);
  });
});

describe('a failed contract', () => {
  test('gives the defenders all 162', () => {
    expect(scoreTricks(TRICKS.lost72To90).points).toEqual([0, 162]);
  });

  test('names the taker and both totals', () => {
    expect(scoreTricks(TRICKS.lost72To90).headline).toEqual({
      code: 'failedContract',
      seatIndex: 0,
      value: 72,
      total: 90,
    });
  });

  test('can result from the belote of the defenders', () => {
    expect(scoreTricks(TRICKS.tied81To81, createBelote(1)).points).toEqual([0, 182]);
  });

  test('leaves the takers their belote', () => {
    expect(scoreTricks(TRICKS.lost30To132, createBelote(0)).points).toEqual([20, 162]);
  });

  test('gives the declarations of the takers to the defenders', () => {
    expect(scoreTricks(TRICKS.lost30To132, createFifty(0)).points).toEqual([0, 212]);
  });
});

describe('a capot', () => {
  test('totals 252', () => {
    expect(scoreTricks(TRICKS.capot).points).toEqual([252, 0]);
  });

  test('also scores 252 for the defenders', () => {
    const contract = { takerIndex: 1, trump: 'H' };

    expect(scoreTricks(TRICKS.capot, { contract }).points).toEqual([252, 0]);
  });

  test('is prevented by a trick without points', () => {
    expect(scoreTricks(TRICKS.won162To0).points).toEqual([162, 0]);
  });

  test('leaves the losers their belote', () => {
    expect(scoreTricks(TRICKS.capot, createBelote(1)).points).toEqual([252, 20]);
  });

  test('takes the declarations of the losers', () => {
    expect(scoreTricks(TRICKS.capot, createFifty(1)).points).toEqual([302, 0]);
  });
});

describe('a litige', () => {
  test('scores for the defenders only', () => {
    expect(scoreTricks(TRICKS.tied81To81).points).toEqual([0, 81]);
  });

  test('carries the points of the takers over', () => {
    expect(scoreTricks(TRICKS.tied81To81).carryOver).toBe(81);
  });

  test('adds to the points of an earlier litige', () => {
    expect(scoreTricks(TRICKS.tied81To81, { disputedPoints: 81 }).carryOver).toBe(162);
  });

  test('goes to the next takers when they make their contract', () => {
    expect(scoreTricks(TRICKS.won92To70, { disputedPoints: 81 }).points).toEqual([173, 70]);
  });

  test('goes to the next defenders when the contract fails', () => {
    expect(scoreTricks(TRICKS.lost72To90, { disputedPoints: 81 }).points).toEqual([0, 243]);
  });
});

describe('three players', () => {
  test('the taker needs only to beat each opponent', () => {
    const tricks = [
      [1, `${SPADES} AC 10C`],
      [0, HEARTS],
      [2, `${DIAMONDS} KC QC JC`],
    ];

    expect(scoreTricks(tricks, {}, 3).points).toEqual([62, 51, 49]);
  });

  test('the best opponent gets the points of a failed taker', () => {
    const tricks = [
      [0, SPADES],
      [1, `${DIAMONDS} ${CLUBS}`],
      [2, HEARTS],
    ];

    expect(scoreTricks(tricks, {}, 3).points).toEqual([0, 60, 102]);
  });

  test('tied opponents share the points of a failed taker', () => {
    const tricks = [
      [0, 'AS KS QS'],
      [1, `${HEARTS} 10S`],
      [2, `${DIAMONDS} ${CLUBS} JS`],
    ];

    expect(scoreTricks(tricks, {}, 3).points).toEqual([0, 81, 81]);
  });
});
