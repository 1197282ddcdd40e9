import { tarot } from '../src/games/tarot';
import type { Contract, TarotOptions } from '../src/games/tarot/rules';
import type { TarotRound, TarotState } from '../src/games/tarot/state';
import { createTestRound, type TestRoundSetup } from './createTestRound';

/**
 * Creates a round in which seat 0 has won the auction and is to act, by default in the play. The
 * turn runs counter-clockwise, so with four seats the order is 0, 3, 2, 1.
 */
export function createTarotRound(
  setup: TestRoundSetup<TarotState, TarotOptions, null>,
  contract: Contract = 'garde',
): TarotRound {
  const winningBid = { takerIndex: 0, contract };
  return createTestRound(tarot, {
    ...setup,
    state: { phase: 'playing', petitSecSeatIndex: null, winningBid, ...setup.state },
  });
}
