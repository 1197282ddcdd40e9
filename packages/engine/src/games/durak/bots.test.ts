import { createTestRound, parseCards, playTestMove } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { excludeItems } from '../../collections/arrays';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { getDeck } from '../../rules/rules';
import { durak } from '.';
import { TAKE_MOVE, createAttackMove, createBeatMove } from './legalMoves';

/** Hearts are trump, seat 0 attacks, and every card outside the hands and stock is discarded. */
function chooseAfterMoves(level, hands, moves, { stock = '6H', options = {} } = {}) {
  const usedCards = parseCards([...hands, stock].join(' '));
  const discard = excludeItems(getDeck(durak.defaultRules, 2), usedCards).join(' ');
  const state = { trump: 'H', openingCard: null, attackerIndex: 0, defenderIndex: 1 };
  const round = createTestRound(durak, { hands, zones: { stock, discard }, state, options });
  for (const move of moves) playTestMove(durak, round, move);
  const view = createSeatView(round, durak.getPrompt(round).seatIndex);
  return finishSearch(chooseBotMove(durak, view, { level, botSeed: 1, playoutBudgetScale: 1 }));
}

test('Easy leads its lowest card that is not a trump', () => {
  expect(chooseAfterMoves('easy', ['7H KS 9D', 'AS'], []).cards).toEqual(['9D']);
});

test('Easy defends in suit before spending a trump', () => {
  const move = chooseAfterMoves('easy', ['7S', '7H AS 9S'], [createAttackMove(['7S'])]);

  expect(move).toEqual(createBeatMove('9S', '7S'));
});

test('Easy takes at once when it cannot beat every card', () => {
  const move = chooseAfterMoves('easy', ['7S 7D', '9S 9C'], [createAttackMove(['7S', '7D'])]);

  expect(move).toEqual(TAKE_MOVE);
});

test('Easy does not throw in a trump while the stock lasts', () => {
  const moves = [createAttackMove(['7S']), createBeatMove('9S', '7S')];

  expect(chooseAfterMoves('easy', ['7S 7H KC', '9S AC'], moves)).toEqual(PASS_MOVE);
});

test('Easy transfers when the house rule allows it', () => {
  const moves = [createAttackMove(['7S'])];

  const move = chooseAfterMoves('easy', ['7S KC KD', '7D 9S'], moves, {
    options: { transfer: true },
  });

  expect(move).toEqual(createAttackMove(['7D']));
});

test('Hard leads the card that the last opponent cannot beat', () => {
  expect(chooseAfterMoves('hard', ['6S KD', '9S'], [], { stock: '' }).cards).toEqual(['KD']);
});
