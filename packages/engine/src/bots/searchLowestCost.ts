import { getItem } from '../collections/arrays';
import type { Move } from '../round/move';

/** Returns the first of `moves` with the lowest cost. It yields before each, for a slow `getCost`. */
export function* searchLowestCost(
  moves: readonly Move[],
  getCost: (move: Move) => number,
): Generator<Move, Move> {
  let best = { move: getItem(moves, 0), cost: Infinity };
  if (moves.length === 1) return best.move;
  for (const move of moves) {
    yield best.move;
    const cost = getCost(move);
    if (cost < best.cost) best = { move, cost };
  }
  return best.move;
}
