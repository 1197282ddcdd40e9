import { createTestRound } from '../../test/createTestRound';
import { getGame } from '../games/registry';
import { PASS_MOVE, createPlayMove } from '../round/move';
import { createSeatView } from '../round/seatView';
import { findForcedMove } from './forcedMove';

const hearts = getGame('hearts');
const war = getGame('war');

function createView(game, setup) {
  const round = createTestRound(game, setup);
  return { phase: 'playing', prompt: game.getPrompt(round), round: createSeatView(round, 0) };
}

function createTrickView(hand, currentSeatIndex = 0) {
  const trick = { seatIndexes: [2], cards: ['KS'] };
  return createView(hearts, {
    hands: [hand, '6S', '', '7S'],
    zones: { 'played:2': 'KS' },
    state: { passingSeatIndexes: [], currentSeatIndex, trick },
  });
}

test('the card of the last trick is forced', () => {
  expect(findForcedMove(hearts, createTrickView('4S'))).toEqual(createPlayMove('4S'));
});

test('the only legal card of a larger hand is not forced', () => {
  expect(findForcedMove(hearts, createTrickView('4S 9D'))).toBeNull();
});

test('the last card is not forced out of turn', () => {
  expect(findForcedMove(hearts, createTrickView('4S', 3))).toBeNull();
});

test('the last card is not forced while a button offers another move', () => {
  const buttons = [{ label: { code: 'pass' }, move: PASS_MOVE }];
  const describeTable = (view, selection) => ({
    ...hearts.describeTable(view, selection),
    buttons,
  });

  expect(findForcedMove({ ...hearts, describeTable }, createTrickView('4S'))).toBeNull();
});

test('a flip in War waits for the player', () => {
  expect(findForcedMove(war, createView(war))).toBeNull();
});

test('a flip in War is forced with isAutomatic', () => {
  const view = createView(war);
  const [flipMove] = war.listLegalMoves(view.round);

  expect(findForcedMove(war, view, { isAutomatic: true })).toEqual(flipMove);
});
