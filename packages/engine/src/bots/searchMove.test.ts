import { createPosition } from '../../test/createPosition';
import { getSuit } from '../cards/card';
import { hearts } from '../games/hearts';
import { createRandom } from '../random/random';
import { createPlayMove } from '../round/move';
import { getSeatHand } from '../round/zones';
import { finishSearch } from './bot';
import { searchMove } from './searchMove';

const view = createPosition(hearts, { state: { passingSeatIndexes: [] }, hand: '2D 3D' });
const [FIRST_MOVE, SECOND_MOVE] = ['2D', '3D'].map(createPlayMove);

/** Searches with playouts that stop at once. `getValue` gets the card played, and the world. */
function search(getValue, overrides = {}) {
  const evaluate = jest.fn((round) => getValue(round.state.trick.cards[0], round));
  const strategy = {
    candidates: [FIRST_MOVE, SECOND_MOVE],
    getPrompt: hearts.getPrompt,
    applyMove: hearts.applyMove,
    choosePlayoutMove: hearts.chooseEasyMove,
    maxPlayoutMoveCount: 0,
    evaluate,
    ...overrides,
  };
  const move = finishSearch(
    searchMove(view, { random: createRandom(1), playoutBudget: 400 }, strategy),
  );
  return { move, playoutCount: evaluate.mock.calls.length };
}

const hasSpade = (world) => getSeatHand(world, 1).some((card) => getSuit(card) === 'S');

test('returns the candidate with the higher value', () => {
  expect(search((card) => Number(card === '3D')).move).toBe(SECOND_MOVE);
});

test('keeps the first candidate against a gain below minAdvantage', () => {
  expect(search((card) => Number(card === '3D'), { minAdvantage: 2 }).move).toBe(FIRST_MOVE);
});

test('stops after 24 worlds when one candidate always wins', () => {
  expect(search((card) => Number(card === '3D')).playoutCount).toBe(48);
});

test('spends its whole budget on candidates that take turns to win', () => {
  let playoutCount = 0;
  const getValue = () => [1, 0, 0, 1][playoutCount++ % 4];

  expect(search(getValue).playoutCount).toBe(400);
});

test('plays for the worlds that getLikelihood favours', () => {
  const getValue = (card, world) => {
    if (card === '2D') return 0;
    return hasSpade(world) ? 1 : -2;
  };
  const getLikelihood = (world) => Number(hasSpade(world));

  const moves = [search(getValue).move, search(getValue, { getLikelihood }).move];

  expect(moves).toEqual([FIRST_MOVE, SECOND_MOVE]);
});

test('leaves the view unchanged', () => {
  const viewJson = JSON.stringify(view);

  search(() => 0);

  expect(JSON.stringify(view)).toBe(viewJson);
});
