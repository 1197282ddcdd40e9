import { z } from 'zod';
import { createSeatView } from '@card-table/engine';
import { ginRummy } from '../../packages/engine/src/games/ginRummy';
import { getDeadwoodAfter } from '../../packages/engine/src/games/ginRummy/deadwood';
import { createTestRound } from '../../packages/engine/test/createTestRound';
import { assertEqual, type ReferenceChecker } from './checker';

const recordSchema = z.object({ hand: z.array(z.string()), minDeadwood: z.number() });

export const ginRummyChecker: ReferenceChecker = {
  game: 'gin_rummy',
  check(input) {
    const { hand, minDeadwood } = recordSchema.parse(input);
    const round = createTestRound(ginRummy, { hands: [hand.join(' '), ''] });
    assertEqual('minDeadwood', getDeadwoodAfter(createSeatView(round, 0), []), minDeadwood);
  },
};
