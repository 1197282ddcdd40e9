// The parts that the Spades and Oh Hell records have in common.
import { z } from 'zod';
import { createRange, createSeatView, getHand, type Game, type Round } from '@card-table/engine';
import {
  createTrickBidMove,
  type TrickBidState,
} from '../../packages/engine/src/mechanics/trickBidding';
import { playTestMove } from '../../packages/engine/test/createTestRound';
import {
  assertEqual,
  assertLegalChoices,
  assertSeatInTurn,
  assertTricks,
  replayCardStep,
  type ReferenceStep,
} from './checker';

export const bidResultSchema = z.object({
  bids: z.array(z.number()),
  tricks: z.array(z.number()),
  trickWinners: z.array(z.number()),
});

/** Checks the seat in turn and its legal bids, as listed and as validated, then makes the bid. */
function replayBidStep(game: Game, round: Round, step: ReferenceStep): void {
  assertSeatInTurn(game, round, step);
  const view = createSeatView(round, step.seatIndex);
  const listedBids = game.listLegalMoves(view).map((move) => String(move.bidValue));
  // The range includes one bid more than the hand could take.
  const validBids = createRange(getHand(view).length + 2).filter(
    (bid) => !game.validateMove(view, createTrickBidMove(bid)),
  );
  assertLegalChoices(step, listedBids);
  assertLegalChoices(step, validBids.map(String));
  playTestMove(game, round, createTrickBidMove(Number(step.selectedChoice)));
}

export function replayBidsAndTricks(
  game: Game,
  round: Round<TrickBidState>,
  record: { steps: ReferenceStep[]; result: z.infer<typeof bidResultSchema> },
): void {
  for (const step of record.steps) {
    if (step.phase === 'bid') replayBidStep(game, round, step);
    else replayCardStep(game, round, step);
  }
  assertEqual('bids', round.state.bids, record.result.bids);
  assertTricks(round, record.result);
}
