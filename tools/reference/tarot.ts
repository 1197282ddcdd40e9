import { z } from 'zod';
import { tarot } from '../../packages/engine/src/games/tarot';
import { getTargetPoints, type DealOutcome } from '../../packages/engine/src/games/tarot/outcome';
import { CONTRACTS } from '../../packages/engine/src/games/tarot/rules';
import { listContractItems } from '../../packages/engine/src/games/tarot/scoring';
import { OUDLERS } from '../../packages/engine/src/games/tarot/state';
import { sumScoreItems } from '../../packages/engine/src/mechanics/scoreItems';
import { assertEqual, type ReferenceChecker } from './checker';

const SIDES = { taker: 'attack', defence: 'defence' } as const;
const sideSchema = z.enum(['taker', 'defence']).nullable();

const recordSchema = z.object({
  players: z.number(),
  // The rule book calls the lowest contract both "prise" and "petite".
  contract: z
    .enum(['prise', ...CONTRACTS])
    .transform((name) => (name === 'prise' ? 'petite' : name)),
  oudlers: z.number().nullable(),
  cardPoints: z.number().nullable(),
  margin: z.number(),
  poignee: sideSchema,
  petitAuBout: sideSchema,
  slam: z.enum(['announcedAndMade', 'announcedAndFailed', 'made']).nullable(),
  takerScore: z.number(),
  defenderScore: z.number(),
});

function createOutcome(record: z.infer<typeof recordSchema>): DealOutcome {
  const { slam, petitAuBout } = record;
  // Where the record gives only the margin, the number of oudlers has no effect on the score.
  const oudlers = OUDLERS.slice(0, record.oudlers ?? 0);
  const targetPoints = getTargetPoints(tarot.defaultRules, record.players, oudlers.length);
  const cardPoints = record.cardPoints ?? targetPoints + record.margin;
  assertEqual('margin', cardPoints - targetPoints, record.margin);
  return {
    contract: record.contract,
    oudlers,
    cardPoints,
    targetPoints,
    petitAuBoutSide: petitAuBout && SIDES[petitAuBout],
    poignees: record.poignee ? ['simplePoignee'] : [],
    isSlamAnnounced: slam === 'announcedAndMade' || slam === 'announcedAndFailed',
    slamSide: slam === 'announcedAndMade' || slam === 'made' ? 'attack' : null,
  };
}

export const tarotChecker: ReferenceChecker = {
  game: 'french_tarot',
  check(input) {
    const record = recordSchema.parse(input);
    const attack = { seatCount: record.players, takerIndex: 0, partnerIndex: null };
    const items = listContractItems(createOutcome(record), attack);

    const [takerScore, ...defenderScores] = sumScoreItems(items, record.players);
    assertEqual('takerScore', takerScore, record.takerScore);
    for (const score of defenderScores) assertEqual('defenderScore', score, record.defenderScore);
  },
};
