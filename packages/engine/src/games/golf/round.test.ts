import {
  createTestRound,
  getTestResult,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { getCards, getTopCard } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { golf } from '.';
import { DISCARD_MOVE, DRAW_MOVE, KNOCK_MOVE, TAKE_MOVE, createSlotMove } from './legalMoves';
import { getGrid } from './state';

function playMoves(round, ...moves) {
  for (const move of moves) playTestMove(golf, round, move);
}

function createPlayingRound({ unseenSlotIndexes = [[4, 5], [5]], stock = '9C 8C' } = {}) {
  return createTestRound(golf, {
    seatCount: 2,
    zones: { 'grid:0': 'AS 2S 3S 4S 5S 6S', 'grid:1': 'AH 2H 3H 4H 5H QH', discard: 'KD', stock },
    state: { phase: 'draw', unseenSlotIndexes },
  });
}

describe('the deal', () => {
  test.each([
    [4, 52],
    [5, 104],
    [8, 104],
    [9, 156],
  ])('for %i players uses %i cards', (seatCount, deckSize) => {
    expect(getDeck(golf.defaultRules, seatCount)).toHaveLength(deckSize);
  });

  test('adds two jokers for each deck', () => {
    const { rules } = createTestRound(golf, { options: { jokers: true } });

    expect(getDeck(rules, 10)).toHaveLength(162);
  });

  test('hides all six cards from their owner', () => {
    const view = createSeatView(createTestRound(golf), 0);

    expect(getGrid(view, 0)).toEqual(['?', '?', '?', '?', '?', '?']);
  });
});

describe('the opening', () => {
  test('shows a turned card to everyone, in its slot', () => {
    const round = createTestRound(golf);

    playMoves(round, createSlotMove(1));

    const expectedGrid = ['?', getGrid(round, 0)[1], '?', '?', '?', '?'];
    expect(getGrid(createSeatView(round, 2), 0)).toEqual(expectedGrid);
  });

  test('rejects a card that is already face up', () => {
    const round = createTestRound(golf);
    playMoves(round, createSlotMove(1));

    expect(validateTestMove(golf, round, createSlotMove(1))).toEqual({ code: 'alreadyFaceUp' });
  });

  test('ends once every seat has turned two cards', () => {
    const round = createTestRound(golf, { seatCount: 2 });

    playMoves(round, ...[0, 1, 0, 1].map(createSlotMove));

    expect(golf.getPrompt(round)).toMatchObject({ kind: 'turn', seatIndex: 0 });
  });
});

describe('a turn', () => {
  test('shows the drawn card to no other seat', () => {
    const round = createPlayingRound();

    playMoves(round, DRAW_MOVE);

    expect(getCards(createSeatView(round, 1), 'drawn')).toEqual(['?']);
  });

  test('puts the drawn card in the chosen slot', () => {
    const round = createPlayingRound();

    playMoves(round, DRAW_MOVE, createSlotMove(1));

    expect(getGrid(round, 0)).toEqual(['AS', '8C', '3S', '4S', '5S', '6S']);
  });

  test('discards the replaced card', () => {
    const round = createPlayingRound();

    playMoves(round, TAKE_MOVE, createSlotMove(4));

    expect(getTopCard(round, 'discard')).toBe('5S');
  });

  test('may discard a card from the stock', () => {
    const round = createPlayingRound();

    playMoves(round, DRAW_MOVE, DISCARD_MOVE);

    expect(getTopCard(round, 'discard')).toBe('8C');
  });

  test('may not put back a card taken from the discards', () => {
    const round = createPlayingRound();
    playMoves(round, TAKE_MOVE);

    expect(validateTestMove(golf, round, DISCARD_MOVE)).toEqual({ code: 'mustUseTakenCard' });
  });

  test('may not replace a card before drawing', () => {
    const rejection = validateTestMove(golf, createPlayingRound(), createSlotMove(0));

    expect(rejection).toEqual({ code: 'mustDrawFirst' });
  });

  test('may not knock with six cards', () => {
    const rejection = validateTestMove(golf, createPlayingRound(), KNOCK_MOVE);

    expect(rejection).toEqual({ code: 'moveUnavailable' });
  });

  test('refills an exhausted stock from all discards but the top one', () => {
    const round = createPlayingRound({ stock: '8C' });

    playMoves(round, DRAW_MOVE, DISCARD_MOVE);

    expect(getCards(round, 'stock')).toEqual(['KD']);
  });

  test('ends the hole with the last face-down card, and scores the others as they lie', () => {
    const round = createPlayingRound({ unseenSlotIndexes: [[5], [5]] });

    playMoves(round, TAKE_MOVE, createSlotMove(5));

    expect(getTestResult(golf, round).points).toEqual([11, 21]);
  });
});

describe('with four cards', () => {
  const createFourCardRound = () =>
    createTestRound(golf, { seatCount: 3, options: { fourCards: true } });

  test('a seat sees its bottom two cards', () => {
    const round = createFourCardRound();

    expect(getGrid(createSeatView(round, 0), 0)).toEqual(['?', '?', ...getGrid(round, 0).slice(2)]);
  });

  test('a card from the stock stays hidden from the others', () => {
    const round = createFourCardRound();

    playMoves(round, DRAW_MOVE, createSlotMove(0));

    expect(getGrid(createSeatView(round, 1), 0)).toEqual(['?', '?', '?', '?']);
  });

  test('a second knock is rejected', () => {
    const round = createFourCardRound();
    playMoves(round, KNOCK_MOVE);

    expect(validateTestMove(golf, round, KNOCK_MOVE)).toEqual({ code: 'moveUnavailable' });
  });

  test('a knock leaves each other seat one turn', () => {
    const round = createFourCardRound();

    playMoves(round, KNOCK_MOVE, DRAW_MOVE, DISCARD_MOVE, DRAW_MOVE, DISCARD_MOVE);

    expect(golf.getPrompt(round).kind).toBe('finished');
  });
});
