import { createTestRound, playTestMove, validateTestMove } from '../../../test/createTestRound';
import { PASS_MOVE, createPlayMove } from '../../round/move';
import { crazyEights } from '.';
import { DRAW_MOVE } from './legalMoves';

function createPosition({ hand, discard = '5H', stock = '3C 4C', ...setup }) {
  return createTestRound(crazyEights, { hands: [hand, 'KC'], zones: { discard, stock }, ...setup });
}

const validateMove = (round, move) => validateTestMove(crazyEights, round, move);

test.each([
  ['the same suit', '9H'],
  ['the same rank', '5S'],
])('accepts a card of %s', (_title, card) => {
  expect(validateMove(createPosition({ hand: '9H 5S' }), createPlayMove(card))).toBeNull();
});

test('rejects a card that matches neither the suit nor the rank', () => {
  expect(validateMove(createPosition({ hand: '9H 6S' }), createPlayMove('6S'))).toEqual({
    code: 'matchSuitOrRank',
    suit: 'H',
    rank: '5',
  });
});

test('accepts an eight on any card', () => {
  const move = { ...createPlayMove('8S'), suit: 'D' };

  expect(validateMove(createPosition({ hand: '8S 6S' }), move)).toBeNull();
});

test('rejects an eight that names no suit', () => {
  const round = createPosition({ hand: '8S 6S' });

  expect(validateMove(round, createPlayMove('8S'))).toEqual({ code: 'mustNameSuit' });
});

test('needs no suit for an eight that is the last card', () => {
  expect(validateMove(createPosition({ hand: '8S' }), createPlayMove('8S'))).toBeNull();
});

test('rejects the printed suit of an eight that named another', () => {
  const round = createPosition({ hand: '9H 6S', discard: '8H', state: { namedSuit: 'S' } });

  expect(validateMove(round, createPlayMove('9H'))).toEqual({
    code: 'matchNamedSuit',
    suit: 'S',
  });
});

test('accepts a draw from a hand that could play', () => {
  expect(validateMove(createPosition({ hand: '9H' }), DRAW_MOVE)).toBeNull();
});

test('rejects a pass while a card can be drawn', () => {
  expect(validateMove(createPosition({ hand: '6S' }), PASS_MOVE)).toEqual({
    code: 'mustPlayOrDraw',
  });
});

test('rejects a draw when the stock is empty and only the top discard remains', () => {
  const round = createPosition({ hand: '6S', stock: '' });

  expect(validateMove(round, DRAW_MOVE)).toEqual({ code: 'nothingToDraw' });
});

test('rejects an eight in answer to a draw two', () => {
  const round = createPosition({
    hand: '8S 6S',
    discard: '2H',
    options: { drawTwo: true },
    state: { pendingDrawCount: 2 },
  });

  expect(validateMove(round, { ...createPlayMove('8S'), suit: 'S' })).toEqual({
    code: 'stackOrDraw',
    rank: '2',
    value: 2,
  });
});

describe('when the drawn card may be played', () => {
  function drawCard() {
    const options = { drawRule: 'playDrawn' };
    const round = createPosition({ hand: '9H', stock: '3C 4H', options });
    playTestMove(crazyEights, round, DRAW_MOVE);
    return round;
  }

  test('accepts the drawn card', () => {
    expect(validateMove(drawCard(), createPlayMove('4H'))).toBeNull();
  });

  test('rejects another matching card', () => {
    expect(validateMove(drawCard(), createPlayMove('9H'))).toEqual({ code: 'onlyDrawnCard' });
  });

  test('accepts keeping the card', () => {
    expect(validateMove(drawCard(), PASS_MOVE)).toBeNull();
  });

  test('rejects a second draw', () => {
    expect(validateMove(drawCard(), DRAW_MOVE)).toEqual({ code: 'alreadyDrawn' });
  });
});

test('rejects a pass after drawing until a card fits', () => {
  const options = { drawRule: 'untilPlayable' };
  const round = createPosition({ hand: '6S', stock: '3C 4H', options });
  playTestMove(crazyEights, round, DRAW_MOVE);

  expect(validateMove(round, PASS_MOVE)).toEqual({ code: 'mustPlayAfterDraw' });
});

test('treats the jack as wild with German cards', () => {
  const round = createPosition({ hand: 'JS 9S', discard: '10H', options: { cardSet: 'german' } });

  expect(validateMove(round, { ...createPlayMove('JS'), suit: 'S' })).toBeNull();
});

test('does not treat the eight as wild with German cards', () => {
  const round = createPosition({ hand: '8S 9S', discard: '10H', options: { cardSet: 'german' } });

  expect(validateMove(round, createPlayMove('8S')).code).toBe('matchSuitOrRank');
});
