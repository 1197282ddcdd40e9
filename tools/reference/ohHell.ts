import { z } from 'zod';
import { ohHell } from '../../packages/engine/src/games/ohHell';
import { UPCARD_ZONE, getRanking } from '../../packages/engine/src/games/ohHell/state';
import { createTestRound, getTestResult } from '../../packages/engine/test/createTestRound';
import { assertEqual, handsSchema, stepSchema, type ReferenceChecker } from './checker';
import { bidResultSchema, replayBidsAndTricks } from './trickBids';

const recordSchema = z.object({
  options: z.object({
    players: z.number(),
    handSize: z.number(),
    pointsPerTrick: z.number(),
    exactBidBonus: z.number(),
    dealerBidRestricted: z.boolean(),
  }),
  dealer: z.number(),
  hands: handsSchema,
  upcard: z.string(),
  trump: z.string(),
  steps: z.array(stepSchema),
  result: bidResultSchema.extend({ points: z.array(z.number()) }),
});

export const ohHellChecker: ReferenceChecker = {
  game: 'oh_hell',
  check(input) {
    const record = recordSchema.parse(input);
    const { players, handSize, ...options } = record.options;
    const round = createTestRound(ohHell, {
      seatCount: players,
      hands: record.hands,
      zones: { [UPCARD_ZONE]: record.upcard },
      options: { ...options, matchLength: handSize },
      context: { dealerIndex: record.dealer },
    });
    assertEqual('trump', getRanking(round).trump, record.trump);

    replayBidsAndTricks(ohHell, round, record);
    assertEqual('points', getTestResult(ohHell, round).points, record.result.points);
  },
};
