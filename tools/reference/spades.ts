import { z } from 'zod';
import { spades } from '../../packages/engine/src/games/spades';
import { createTestRound, getTestResult } from '../../packages/engine/test/createTestRound';
import { assertEqual, handsSchema, stepSchema, type ReferenceChecker } from './checker';
import { bidResultSchema, replayBidsAndTricks } from './trickBids';

const recordSchema = z.object({
  options: z.object({ spadesCanBeBroken: z.literal(true), nilTricksCountForTeam: z.boolean() }),
  dealer: z.number(),
  priorBags: z.array(z.number()),
  hands: handsSchema,
  steps: z.array(stepSchema),
  result: bidResultSchema.extend({ teamPoints: z.array(z.number()) }),
});

export const spadesChecker: ReferenceChecker = {
  game: 'spades',
  check(input) {
    const record = recordSchema.parse(input);
    const round = createTestRound(spades, {
      hands: record.hands,
      options: { nilTricksCountForTeam: record.options.nilTricksCountForTeam, teamBidCapped: true },
      context: { dealerIndex: record.dealer },
      state: { bags: record.priorBags },
    });

    replayBidsAndTricks(spades, round, record);
    assertEqual('teamPoints', getTestResult(spades, round).points, record.result.teamPoints);
  },
};
