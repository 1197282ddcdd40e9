import {
  createTestRound,
  parseCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { getSeatHand } from '../../round/zones';
import { president } from '.';
import { createGiveMove } from './legalMoves';

const HANDS = ['2S AS AH 3S', 'KH 4H', '5D 6D 7D', '8C 9C'];

/** Seat 2 is President, seat 3 Vice-President, seat 1 Vice-Scum and seat 0 Scum. */
function createExchangeRound(hands = HANDS, finishingOrder = [2, 3, 1, 0]) {
  return createTestRound(president, { hands, context: { previousResult: { finishingOrder } } });
}

function giveCards(round, cardsBySeat) {
  for (const [seatIndex, cards] of Object.entries(cardsBySeat)) {
    playTestMove(president, round, createGiveMove(parseCards(cards)), Number(seatIndex));
  }
  return round;
}

const createReturnRound = () => giveCards(createExchangeRound(), { 0: '2S AS', 1: 'KH' });

test('the Scum deals', () => {
  expect(createExchangeRound().dealerIndex).toBe(0);
});

test('the Scum and the Vice-Scum give first', () => {
  expect(president.getPrompt(createExchangeRound()).seatIndexes).toEqual([1, 0]);
});

test('with three players only the Scum gives', () => {
  const round = createExchangeRound(HANDS.slice(0, 3), [2, 1, 0]);

  expect(president.getPrompt(round).seatIndexes).toEqual([0]);
});

test('the Scum may not keep back a better card', () => {
  const rejection = validateTestMove(
    president,
    createExchangeRound(),
    createGiveMove(['AS', 'AH']),
    0,
  );

  expect(rejection).toEqual({ code: 'mustGiveBestCards', count: 2 });
});

test('the Scum may give either of two equal cards', () => {
  const move = createGiveMove(['2S', 'AH']);

  expect(validateTestMove(president, createExchangeRound(), move, 0)).toBeNull();
});

test('the President receives the cards before choosing what to give back', () => {
  expect(getSeatHand(createReturnRound(), 2)).toEqual(['5D', '6D', '7D', '2S', 'AS']);
});

test('the Vice-President gives back exactly one card', () => {
  const rejection = validateTestMove(
    president,
    createReturnRound(),
    createGiveMove(['8C', '9C']),
    3,
  );

  expect(rejection).toEqual({ code: 'wrongCardCount', count: 1 });
});

test('the other players do not see the exchanged cards', () => {
  expect(getSeatHand(createSeatView(createReturnRound(), 3), 2)).toEqual(['?', '?', '?', '?', '?']);
});

test('the President leads after the exchange', () => {
  const round = giveCards(createReturnRound(), { 2: '5D 6D', 3: '8C' });

  expect(president.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 2 });
});
