// The records hold card play only, so each is replayed through both games that share it.
import { z } from 'zod';
import {
  SUITS,
  getSeatSide,
  countWhere,
  createRange,
  type Game,
  type Round,
  type Rules,
} from '@card-table/engine';
import { belote } from '../../packages/engine/src/games/belote';
import { coinche } from '../../packages/engine/src/games/coinche';
import type {
  BelotePlayOptions,
  BelotePlayState,
} from '../../packages/engine/src/mechanics/belotePlay';
import {
  createBeloteItem,
  listTrickItems,
} from '../../packages/engine/src/mechanics/beloteScoring';
import { sumScoreItems } from '../../packages/engine/src/mechanics/scoreItems';
import { createTestRound } from '../../packages/engine/test/createTestRound';
import {
  assertEqual,
  assertTricks,
  handsSchema,
  replayCardStep,
  stepSchema,
  type ReferenceChecker,
} from './checker';

const recordSchema = z.object({
  options: z.object({ mustUndertrump: z.boolean() }),
  dealer: z.number(),
  trump: z.enum(SUITS),
  hands: handsSchema,
  steps: z.array(stepSchema),
  result: z.object({
    teamCardPoints: z.array(z.number()),
    teamBelote: z.array(z.boolean()),
    teamTricks: z.array(z.number()),
    trickWinners: z.array(z.number()),
  }),
});

type CoincheRecord = z.infer<typeof recordSchema>;

function replayRecord(
  game: Game,
  round: Round<BelotePlayState, BelotePlayOptions>,
  { steps, result }: CoincheRecord,
): void {
  for (const step of steps) replayCardStep(game, round, step);

  const sideCount = round.scores.length;
  const teamTrickCounts = createRange(sideCount).map((sideIndex) =>
    countWhere(
      round.state.completedTricks,
      (trick) => getSeatSide(round, trick.winnerIndex) === sideIndex,
    ),
  );
  const hasBelote = createBeloteItem(round).values.map((points) => points !== null);
  assertEqual('prompt kind', game.getPrompt(round).kind, 'finished');
  assertTricks(round, result);
  assertEqual('teamTricks', teamTrickCounts, result.teamTricks);
  assertEqual(
    'teamCardPoints',
    sumScoreItems(listTrickItems(round), sideCount),
    result.teamCardPoints,
  );
  assertEqual('teamBelote', hasBelote, result.teamBelote);
}

/** The record's turn passes from seat n to n + 1, which the engine calls clockwise. */
function createContext<Options extends BelotePlayOptions>(
  defaultRules: Rules<Options>,
  record: CoincheRecord,
): { rules: Rules<Options>; dealerIndex: number } {
  const options = { ...defaultRules.options, ...record.options };
  return {
    rules: { ...defaultRules, options, direction: 'clockwise' },
    dealerIndex: record.dealer,
  };
}

export const coincheChecker: ReferenceChecker = {
  game: 'coinche',
  check(input) {
    const record = recordSchema.parse(input);
    const { hands, trump } = record;
    // The taker and the bid have no effect on the fields that the record holds.
    const state = { contract: { takerIndex: 0, trump, bidValue: 0 } };
    const beloteContext = createContext(belote.defaultRules, record);
    const coincheContext = createContext(coinche.defaultRules, record);
    replayRecord(belote, createTestRound(belote, { hands, state, context: beloteContext }), record);
    replayRecord(
      coinche,
      createTestRound(coinche, { hands, state, context: coincheContext }),
      record,
    );
  },
};
