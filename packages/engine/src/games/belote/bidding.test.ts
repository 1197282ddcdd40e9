import {
  createTestRound,
  getTestResult,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createSuitBid, turnUpcard } from '../../mechanics/upcardBidding';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { createSeatView } from '../../round/seatView';
import { getSeatHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { EMPTY_SELECTION } from '../../table/tableDescription';
import { belote } from '.';

function createBiddingRound(passCount = 0, setup = {}) {
  const round = createTestRound(belote, {
    hands: ['AS 8H 9H AH KC', '7S', '8S', '9S'],
    zones: { stock: '7D 8D 9D 10D JD QD KD AD 7C 8C 9C JH' },
    ...setup,
  });
  turnUpcard(round);
  for (let index = 0; index < passCount; index += 1) playTestMove(belote, round, PASS_MOVE);
  return round;
}

const listHandSizes = (round) => listSeats(round).map((seat) => getSeatHand(round, seat).length);

describe('the deal', () => {
  test.each([
    [4, [5, 5, 5, 5]],
    [3, [5, 5, 5]],
    [2, [6, 6]],
  ])('gives %i players %j cards before the bidding', (seatCount, expectedSizes) => {
    expect(listHandSizes(createTestRound(belote, { seatCount }))).toEqual(expectedSizes);
  });

  test.each([
    [4, [8, 8, 8, 8]],
    [3, [8, 8, 8]],
    [2, [9, 9]],
  ])('fills the hands of %i players to %j once a seat takes', (seatCount, expectedSizes) => {
    const round = createTestRound(belote, { seatCount });

    playTestMove(belote, round, belote.listLegalMoves(createSeatView(round, 0))[1]);

    expect(listHandSizes(round)).toEqual(expectedSizes);
  });

  test('leaves out the sevens and eights with three players', () => {
    expect(getDeck(belote.defaultRules, 3).filter((card) => /^[78]/.test(card))).toEqual([]);
  });

  test.each([
    [4, 2],
    [3, 3],
    [2, 2],
  ])('forms, from %i players, %i sides', (seatCount, sideCount) => {
    expect(createTestRound(belote, { seatCount }).scores).toHaveLength(sideCount);
  });
});

describe('the bidding', () => {
  test('runs counter-clockwise', () => {
    expect(belote.getPrompt(createBiddingRound(1))).toEqual({ kind: 'turn', seatIndex: 3 });
  });

  test('rejects another suit in the first round', () => {
    const rejection = validateTestMove(belote, createBiddingRound(), createSuitBid('S'));

    expect(rejection).toEqual({ code: 'upcardSuitOnly', suit: 'H' });
  });

  test('rejects the suit of the upcard in the second round', () => {
    const rejection = validateTestMove(belote, createBiddingRound(4), createSuitBid('H'));

    expect(rejection).toEqual({ code: 'upcardSuitRefused', suit: 'H' });
  });

  test('makes the named suit trump in the second round', () => {
    const round = createBiddingRound(5);

    playTestMove(belote, round, createSuitBid('S'));

    expect(round.state.contract).toEqual({ takerIndex: 3, trump: 'S' });
  });

  test('gives the taker the upcard even when another suit is trump', () => {
    const round = createBiddingRound(5);

    playTestMove(belote, round, createSuitBid('S'));

    expect(getSeatHand(round, 3)).toContain('JH');
  });

  test('gives the lead to the seat after the dealer, whoever takes', () => {
    const round = createBiddingRound(2);

    playTestMove(belote, round, createSuitBid('H'));

    expect(belote.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0 });
  });

  test('redeals after two rounds of passes', () => {
    expect(getTestResult(belote, createBiddingRound(8)).isRedeal).toBe(true);
  });

  test('keeps the points of a litige through a redeal', () => {
    const round = createBiddingRound(8, { context: { previousResult: { carryOver: 81 } } });

    expect(getTestResult(belote, round).carryOver).toBe(81);
  });
});

describe('the bidding table', () => {
  const describeFor = (round, seatIndex) =>
    belote.describeTable(createSeatView(round, seatIndex), EMPTY_SELECTION);

  test('offers to pass or to take the suit of the upcard', () => {
    const labels = describeFor(createBiddingRound(), 0).buttons.map((button) => button.label);

    expect(labels).toEqual([{ code: 'pass' }, { code: 'takeSuit', suit: 'H' }]);
  });

  test('offers each other suit in the second round', () => {
    const suits = describeFor(createBiddingRound(4), 0).buttons.map(({ move }) => move.suit);

    expect(suits).toEqual([undefined, 'D', 'C', 'S']);
  });

  test('shows only the passes of the current round', () => {
    const { seats } = describeFor(createBiddingRound(5), 0);

    expect(seats).toEqual([{ bubble: { code: 'pass' } }, {}, {}, {}]);
  });
});
