import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { getSuit } from '../../cards/card';
import { PASS_MOVE } from '../../round/move';
import { redactZones } from '../../round/seatView';
import { getCards, getSeatHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { durak } from '.';
import { TAKE_MOVE, createAttackMove, createBeatMove } from './legalMoves';
import { assignOpeningAttack } from './round';

const TRANSFER = { options: { transfer: true } };

/** Parses `done`, `take`, a defence such as `9S on 7S`, or the cards of an attack or transfer. */
function parseMove(text) {
  if (text === 'done') return PASS_MOVE;
  if (text === 'take') return TAKE_MOVE;
  const [cards, attackCard] = text.split(' on ');
  return attackCard ? createBeatMove(cards, attackCard) : createAttackMove(parseCards(cards));
}

/** Hearts are trump, and seat 0 attacks seat 1. */
function playMoves(hands, moves, { stock = '', options = {} } = {}) {
  const state = { trump: 'H', openingCard: null, attackerIndex: 0, defenderIndex: 1 };
  const round = createTestRound(durak, { hands, zones: { stock }, state, options });
  for (const text of moves) playTestMove(durak, round, parseMove(text));
  return round;
}

/** Plays all of `moves` but the last, and returns the rejection code of the last. */
function validateLastMove(hands, moves, setup) {
  const round = playMoves(hands, moves.slice(0, -1), setup);
  return validateTestMove(durak, round, parseMove(moves.at(-1)))?.code ?? 'accepted';
}

describe('the deal', () => {
  test.each([
    [false, 36],
    [true, 52],
  ])('with fullDeck %s uses %i cards', (fullDeck, expectedCount) => {
    const { rules } = createTestRound(durak, { options: { fullDeck } });

    expect(getDeck(rules, 2)).toHaveLength(expectedCount);
  });

  test('takes the trump from the face-up bottom card of the stock', () => {
    const round = createTestRound(durak);

    expect(getSuit(redactZones(round, null).stock[0])).toBe(round.state.trump);
  });

  test('for six players takes the trump from the dealer’s last card', () => {
    const round = createTestRound(durak, { seatCount: 6 });

    expect(getSuit(getSeatHand(round, round.dealerIndex).at(-1))).toBe(round.state.trump);
  });

  test('gives the first attack to the lowest trump', () => {
    const round = playMoves(['6S 9H', 'AH', '7H KS'], []);

    assignOpeningAttack(round);

    expect(round.state).toMatchObject({ attackerIndex: 2, defenderIndex: 0 });
  });

  test('after a lost round is made by the loser, and the next player attacks', () => {
    const context = { previousResult: { carryOver: 1 } };

    const round = createTestRound(durak, { seatCount: 4, context });

    expect([round.dealerIndex, round.state.attackerIndex]).toEqual([1, 2]);
  });
});

describe('a defence', () => {
  test.each([
    ['10S', '9S', 'accepted'],
    ['6H', 'AS', 'accepted'],
    ['10H', '9H', 'accepted'],
    ['8S', '9S', 'needsHigherCard'],
    ['AD', '9S', 'needsHigherCard'],
    ['AS', '6H', 'needsHigherTrump'],
  ])('with %s against %s gets: %s', (card, attackCard, expectedCode) => {
    const moves = [attackCard, `${card} on ${attackCard}`];

    expect(validateLastMove([attackCard, card], moves)).toBe(expectedCode);
  });

  test('lies on the card that it beats', () => {
    const round = playMoves(['7S 7D KC', '9D 9S AC'], ['7S 7D', '9D on 7D']);

    expect(getCards(round, 'pair1')).toEqual(['7D', '9D']);
  });
});

describe('an attack', () => {
  const HANDS = ['7S 7D 9C KC', '9S 10D JD'];

  test.each([
    [['7S 7D'], 'accepted'],
    [['7S 9C'], 'mustBeOneRank'],
    [['done'], 'mustAttack'],
    [['7S', '9S on 7S', '7D'], 'accepted'],
    [['7S', '9S on 7S', '9C'], 'accepted'],
    [['7S', '9S on 7S', 'KC'], 'rankNotOnTable'],
    [['7S', 'take', '7D'], 'accepted'],
  ])('that goes %j gets: %s', (moves, expectedCode) => {
    expect(validateLastMove(HANDS, moves)).toBe(expectedCode);
  });

  test('has no more cards than the defender held', () => {
    expect(validateLastMove(['7S 7D 7C', '9S 9D'], ['7S 7D 7C'])).toBe('attackTooLarge');
  });

  test('has at most six cards', () => {
    const hands = ['7S 7D 7C 7H 9D 9C 9H', '9S 6S 6D 6C 8S 8D 8C'];

    const code = validateLastMove(hands, ['7S', '9S on 7S', '7D 7C 7H 9D 9C 9H']);

    expect(code).toBe('attackTooLarge');
  });

  test('ends without a prompt once the defender’s last card has beaten it', () => {
    const round = playMoves(['7S 7D', '9S', '9D'], ['7S', '9S on 7S']);

    expect(getCards(round, 'discard')).toEqual(['7S', '9S']);
  });
});

describe('throwing in', () => {
  const HANDS = ['7S KC', '9S 10D JD', '7D QC', '9C AC'];

  test('is offered to the attacker first', () => {
    const round = playMoves(HANDS, ['7S', '9S on 7S']);

    expect(durak.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0 });
  });

  test('then becomes a race among all the other attackers', () => {
    const round = playMoves(HANDS, ['7S', '9S on 7S', 'done']);

    expect(durak.getPrompt(round)).toMatchObject({ kind: 'race', seatIndexes: [2, 3] });
  });

  test('is offered to the attacker again after a further card is beaten', () => {
    const round = playMoves(HANDS, ['7S', '9S on 7S', 'done', '7D', '10D on 7D']);

    expect(durak.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0 });
  });
});

describe('after a bout', () => {
  const HANDS = ['7S 9C KC', '9S 10D JD', 'QC'];

  test('a defender who beat every card attacks', () => {
    const round = playMoves(HANDS, ['7S', '9S on 7S', 'done', 'done']);

    expect(round.state).toMatchObject({ attackerIndex: 1, defenderIndex: 2 });
  });

  test('a defender who took the cards loses the turn to attack', () => {
    const round = playMoves(HANDS, ['7S', 'take', 'done', 'done']);

    expect(round.state).toMatchObject({ attackerIndex: 2, defenderIndex: 0 });
  });

  test('a defender who gave up holds the beaten cards too', () => {
    const round = playMoves(HANDS, ['7S', '9S on 7S', '9C', 'take', 'done', 'done']);

    expect(getSeatHand(round, 1)).toEqual(['10D', 'JD', '7S', '9S', '9C']);
  });

  test('the attacker refills first and the defender last', () => {
    const hands = ['7S 6C 8C 10C JC QC', '9S 6D 8D 10D JD QD', '6S 8S 10S JS QS'];

    const round = playMoves(hands, ['7S', '9S on 7S', 'done', 'done'], { stock: 'AH KH QH' });

    expect([0, 2, 1].map((seat) => getSeatHand(round, seat).at(-1))).toEqual(['QH', 'KH', 'AH']);
  });

  test('a defender who has gone out leaves the attack to the next player', () => {
    const round = playMoves(['7S KC', '9S', 'QC'], ['7S', '9S on 7S']);

    expect(round.state).toMatchObject({ attackerIndex: 2, defenderIndex: 0 });
  });
});

describe('a transfer', () => {
  const HANDS = ['7S 7C KC', '7D 9S 10D', 'QC QD'];

  test('makes the next player defend against every card', () => {
    const round = playMoves(HANDS, ['7S', '7D'], TRANSFER);

    expect(round.state).toMatchObject({ defenderIndex: 2, unbeatenCards: ['7S', '7D'] });
  });

  test('with two players goes back to the attacker', () => {
    expect(playMoves(HANDS.slice(0, 2), ['7S', '7D'], TRANSFER).state.defenderIndex).toBe(0);
  });

  test.each([
    [['7S', '9S'], 'transferNeedsRank'],
    [['7S 7C', '9S on 7S', '7D'], 'transferTooLate'],
    [['7S 7C', '7D'], 'transferTooLarge'],
  ])('that goes %j gets: %s', (moves, expectedCode) => {
    expect(validateLastMove(HANDS, moves, TRANSFER)).toBe(expectedCode);
  });

  test('is rejected without the house rule', () => {
    expect(validateLastMove(HANDS, ['7S', '7D'])).toBe('moveUnavailable');
  });
});

describe('the round', () => {
  test('gives a penalty point to the player left with cards', () => {
    const round = playMoves(['7S', '9S KC'], ['7S', '9S on 7S']);

    expect(getTestResult(durak, round).points).toEqual([0, 1]);
  });

  test('is a draw when the last card beats the last attack', () => {
    const round = playMoves(['7S', '9S'], ['7S', '9S on 7S']);

    expect(getTestResult(durak, round).points).toEqual([0, 0]);
  });

  test('goes on for a player who empties their hand while the stock lasts', () => {
    const round = playMoves(['7S', '9S KC'], ['7S', '9S on 7S'], { stock: 'AH' });

    expect(durak.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 1 });
  });
});
