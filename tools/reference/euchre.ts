import { z } from 'zod';
import { PASS_MOVE, SUITS, createSeatView, getItem, type Move } from '@card-table/engine';
import { euchre } from '../../packages/engine/src/games/euchre';
import { ALONE_CHOICE } from '../../packages/engine/src/games/euchre/legalMoves';
import type { EuchreRound } from '../../packages/engine/src/games/euchre/state';
import { turnUpcard } from '../../packages/engine/src/mechanics/upcardBidding';
import {
  createTestRound,
  getTestResult,
  playTestMove,
} from '../../packages/engine/test/createTestRound';
import {
  assertEqual,
  assertLegalChoices,
  assertSeatInTurn,
  assertTricks,
  handsSchema,
  replayCardStep,
  stepSchema,
  type ReferenceChecker,
  type ReferenceStep,
} from './checker';

const recordSchema = z.object({
  options: z.object({ stickTheDealer: z.boolean(), allowLoneDefender: z.literal(false) }),
  dealer: z.number(),
  hands: handsSchema,
  upcard: z.string(),
  kitty: z.array(z.string()),
  steps: z.array(stepSchema),
  result: z.object({
    teamPoints: z.array(z.number()),
    maker: z.number().nullable(),
    trump: z.enum(SUITS).nullable(),
    alone: z.boolean(),
    tricks: z.array(z.number()),
    trickWinners: z.array(z.number()),
  }),
});

/** The step's name for the part of a bid that its phase decides. */
function getChoice(move: Move, step: ReferenceStep): string {
  if (step.phase === 'bid') return move.suit ?? PASS_MOVE.action;
  return move.choice === ALONE_CHOICE ? 'alone' : 'partner';
}

/** `steps` make one move: a pass, or a suit followed by the decision to go alone. */
function replayBid(round: EuchreRound, steps: readonly ReferenceStep[]): void {
  let moves = euchre.listLegalMoves(createSeatView(round, round.state.currentSeatIndex));
  for (const step of steps) {
    assertSeatInTurn(euchre, round, step);
    assertLegalChoices(
      step,
      moves.map((move) => getChoice(move, step)),
    );
    moves = moves.filter((move) => getChoice(move, step) === step.selectedChoice);
  }
  assertEqual('matching move count', moves.length, 1);
  playTestMove(euchre, round, getItem(moves, 0));
}

function replaySteps(round: EuchreRound, steps: readonly ReferenceStep[]): void {
  steps.forEach((step, index) => {
    const nextStep = steps[index + 1];
    if (step.phase === 'bid') {
      replayBid(round, nextStep?.phase === 'alone' ? [step, nextStep] : [step]);
    } else if (step.phase !== 'alone') {
      assertEqual('isDiscarding', round.state.isDiscarding, step.phase === 'discard');
      replayCardStep(euchre, round, step);
    }
  });
}

export const euchreChecker: ReferenceChecker = {
  game: 'euchre',
  check(input) {
    const record = recordSchema.parse(input);
    const { result } = record;
    const round = createTestRound(euchre, {
      hands: record.hands,
      zones: { stock: [...record.kitty, record.upcard].join(' ') },
      options: { stickTheDealer: record.options.stickTheDealer },
      context: { dealerIndex: record.dealer },
    });
    turnUpcard(round);
    replaySteps(round, record.steps);

    const { contract } = round.state;
    assertEqual('maker', contract?.makerIndex ?? null, result.maker);
    assertEqual('trump', contract?.trump ?? null, result.trump);
    assertEqual('alone', contract?.isAlone ?? false, result.alone);
    assertTricks(round, result);
    assertEqual('teamPoints', getTestResult(euchre, round).points, result.teamPoints);
  },
};
