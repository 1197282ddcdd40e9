import { createTarotRound } from '../../../test/createTarotRound';
import {
  createTestRound,
  getTestResult,
  playTestCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { getCards, getSeatHand } from '../../round/zones';
import { EMPTY_SELECTION } from '../../table/tableDescription';
import { tarot } from '.';
import { createBidMove, createCallMove } from './auction';
import { SLAM_MOVE } from './legalMoves';
import { checkPetitSec } from './round';

function playBids(round, bids) {
  for (const bid of bids) {
    playTestMove(tarot, round, bid === 'pass' ? PASS_MOVE : createBidMove(bid));
  }
}

function createRoundAfterBids(bids) {
  const round = createTestRound(tarot, {
    hands: ['2S 3S', '2H 3H', '2D 3D', '2C 3C'],
    zones: { chien: 'KS T5' },
    hiddenZoneIds: ['chien'],
  });
  playBids(round, bids);
  return round;
}

describe('the deal', () => {
  test.each([
    [3, 24, 6],
    [4, 18, 6],
    [5, 15, 3],
  ])('gives %i players %i cards and the chien %i', (seatCount, handSize, chienSize) => {
    const round = createTestRound(tarot, { seatCount });

    const sizes = [getSeatHand(round, 0).length, getCards(round, 'chien').length];

    expect(sizes).toEqual([handSize, chienSize]);
  });

  test('is cancelled by a petit sec', () => {
    const round = createTestRound(tarot, { hands: ['2S T2', 'T1 KH', '2D', '2C'] });

    checkPetitSec(round);

    expect(getTestResult(tarot, round)).toMatchObject({
      isRedeal: true,
      headline: { code: 'petitSec', seatIndex: 1 },
    });
  });

  test.each(['T1 EX', 'T1 T2'])('stands when the Petit is held as %s', (hand) => {
    const round = createTestRound(tarot, { hands: ['2S', hand, '2D', '2C'] });

    checkPetitSec(round);

    expect(tarot.getPrompt(round).kind).toBe('turn');
  });
});

describe('the auction', () => {
  test('runs counter-clockwise', () => {
    expect(tarot.getPrompt(createRoundAfterBids(['pass'])).seatIndex).toBe(3);
  });

  test('rejects a bid that does not beat the last one', () => {
    const round = createRoundAfterBids(['garde']);

    const rejection = validateTestMove(tarot, round, createBidMove('garde'));

    expect(rejection).toEqual({ code: 'mustOutbid', term: 'garde' });
  });

  test('goes to the highest bid once each seat has spoken', () => {
    const round = createRoundAfterBids(['petite', 'garde', 'pass', 'pass']);

    expect(round.state.winningBid).toEqual({ takerIndex: 3, contract: 'garde' });
  });

  test('ends at once on a garde contre', () => {
    expect(createRoundAfterBids(['gardeContre']).state.phase).toBe('announcing');
  });

  test('throws the deal in when everyone passes', () => {
    const round = createRoundAfterBids(['pass', 'pass', 'pass', 'pass']);

    expect(getTestResult(tarot, round).isRedeal).toBe(true);
  });

  test.each(['petite', 'garde'])('shows the chien and hands it to the taker of a %s', (bid) => {
    const round = createRoundAfterBids([bid, 'pass', 'pass', 'pass']);

    expect(getSeatHand(createSeatView(round, 1), 0)).toEqual(['KS', 'T5', '?', '?']);
  });

  test('keeps the chien of a garde sans hidden from the taker', () => {
    const round = createRoundAfterBids(['gardeSans', 'pass', 'pass', 'pass']);

    expect(getCards(createSeatView(round, 0), 'aside:0')).toEqual(['?', '?']);
  });
});

describe('the first lead', () => {
  test.each([
    ['the seat after the dealer', PASS_MOVE, 0],
    ['a taker who announces a slam', SLAM_MOVE, 3],
  ])('goes to %s', (_title, move, expectedSeatIndex) => {
    const round = createRoundAfterBids(['pass', 'gardeContre']);

    playTestMove(tarot, round, move);

    expect(tarot.getPrompt(round).seatIndex).toBe(expectedSeatIndex);
  });
});

describe('with five players', () => {
  const HANDS = ['2H 2S', '3H 3S', 'KH 4S', '5H 5S', '6H 6S'];
  const calledCard = { rank: 'K', suit: 'H' };

  function createCallingRound(takerHand, chien = '2C') {
    const hands = [takerHand, '', '', '', ''];
    return createTarotRound({ hands, zones: { chien }, state: { phase: 'calling' } });
  }

  function listSeatNotes(round, seatIndex) {
    const { seats } = tarot.describeTable(createSeatView(round, seatIndex), EMPTY_SELECTION);
    return seats.map(({ note }) => note?.code ?? null);
  }

  test('the taker calls before the chien is shown', () => {
    const round = createTestRound(tarot, { hands: HANDS, zones: { chien: '2C' } });

    playBids(round, ['garde', 'pass', 'pass', 'pass', 'pass']);

    expect(round.state).toMatchObject({ phase: 'calling', chienCards: [] });
  });

  test.each([
    ['KS KH KD', 'Q', { code: 'mustCallKing' }],
    ['KS KH KD KC', 'Q', null],
    ['KS KH KD KC', 'K', null],
    ['KS KH KD KC', 'N', { code: 'mustCallKing' }],
    ['KS KH KD KC QS QH QD QC', 'N', null],
  ])('a taker holding %s who calls rank %s gets %j', (hand, rank, expectedRejection) => {
    const move = createCallMove({ rank, suit: 'H' });

    expect(validateTestMove(tarot, createCallingRound(hand), move)).toEqual(expectedRejection);
  });

  test('the taker plays alone when the called king is in the chien', () => {
    const round = createCallingRound('2S', 'KH');

    playTestMove(tarot, round, createCallMove(calledCard));

    expect(round.state.calledSeatIndex).toBe(0);
  });

  test('the taker is not told who the partner is', () => {
    const round = createTarotRound({ hands: HANDS, state: { calledCard } });

    expect(listSeatNotes(round, 0)).toEqual(['taker', null, null, null, null]);
  });

  test('the taker has the same view whichever seat holds the called king', () => {
    const otherHands = ['2H 2S', 'KH 3S', '3H 4S', '5H 5S', '6H 6S'];
    const [firstView, secondView] = [HANDS, otherHands].map((hands) =>
      createSeatView(createTarotRound({ hands, state: { calledCard } }), 0),
    );

    expect(secondView).toEqual(firstView);
  });

  test('the holder of the called king is told', () => {
    const round = createTarotRound({ hands: HANDS, state: { calledCard } });

    expect(listSeatNotes(round, 2)[2]).toBe('partner');
  });

  test('playing the called king reveals the partner', () => {
    const hands = ['2H 2S 2D', '3H 3S 3D', 'KH 4S 4D', '5H 5S 5D', '6H AS 6D'];
    const round = createTarotRound({ hands, state: { calledCard } });

    playTestCards(tarot, round, '2S AS 5S 4S 3S 5H KH');

    expect(listSeatNotes(round, 1)[2]).toBe('partner');
  });
});
