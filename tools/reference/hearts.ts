import { z } from 'zod';
import { createSeatView, groupBy, listPendingSeats } from '@card-table/engine';
import { hearts } from '../../packages/engine/src/games/hearts';
import { createPassMove } from '../../packages/engine/src/games/hearts/legalMoves';
import { assignOpeningLead } from '../../packages/engine/src/games/hearts/round';
import type { HeartsRound } from '../../packages/engine/src/games/hearts/state';
import {
  createTestRound,
  getTestResult,
  playTestMove,
} from '../../packages/engine/test/createTestRound';
import {
  assertEqual,
  assertLegalChoices,
  assertTricks,
  handsSchema,
  replayCardStep,
  stepSchema,
  type ReferenceChecker,
  type ReferenceStep,
} from './checker';

/** In the order of the rounds that use them. */
const PASS_DIRECTIONS = ['left', 'right', 'across', 'none'] as const;

const recordSchema = z.object({
  options: z.object({
    noPointsOnFirstTrick: z.boolean(),
    mustBreakHearts: z.literal(true),
    queenBreaksHearts: z.boolean(),
  }),
  passDirection: z.enum(PASS_DIRECTIONS),
  firstSeat: z.number(),
  hands: handsSchema,
  steps: z.array(stepSchema),
  result: z.object({
    points: z.array(z.number()),
    tricks: z.array(z.number()),
    trickWinners: z.array(z.number()),
  }),
});

/** The record passes one card a step; each step may choose what some legal pass still allows. */
function replayPass(round: HeartsRound, seatIndex: number, steps: readonly ReferenceStep[]): void {
  let moves = hearts.listLegalMoves(createSeatView(round, seatIndex));
  const selectedCards: string[] = [];
  for (const step of steps) {
    const cards = moves.flatMap((move) => move.cards);
    assertLegalChoices(
      step,
      cards.filter((card) => !selectedCards.includes(card)),
    );
    selectedCards.push(step.selectedChoice);
    moves = moves.filter((move) => move.cards.includes(step.selectedChoice));
  }
  playTestMove(hearts, round, createPassMove(selectedCards), seatIndex);
}

export const heartsChecker: ReferenceChecker = {
  game: 'hearts',
  check(input) {
    const record = recordSchema.parse(input);
    const round = createTestRound(hearts, {
      hands: record.hands,
      options: {
        pointsOnFirstTrick: !record.options.noPointsOnFirstTrick,
        queenBreaksHearts: record.options.queenBreaksHearts,
      },
      context: { roundIndex: PASS_DIRECTIONS.indexOf(record.passDirection) },
    });
    if (record.passDirection === 'none') assignOpeningLead(round);

    const passSteps = record.steps.filter((step) => step.phase === 'pass');
    for (const [seatIndex, steps] of groupBy(passSteps, (step) => step.seatIndex)) {
      replayPass(round, seatIndex, steps);
    }
    assertEqual('firstSeat', listPendingSeats(hearts.getPrompt(round)), [record.firstSeat]);
    for (const step of record.steps.slice(passSteps.length)) replayCardStep(hearts, round, step);

    assertTricks(round, record.result);
    assertEqual('points', getTestResult(hearts, round).points, record.result.points);
  },
};
