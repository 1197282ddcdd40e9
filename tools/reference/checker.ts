import { deepStrictEqual } from 'node:assert/strict';
import { z } from 'zod';
import {
  createPlayMove,
  createSeatView,
  getHand,
  listPendingSeats,
  type Game,
  type Round,
} from '@card-table/engine';
import { countTricks, type TrickState } from '../../packages/engine/src/mechanics/tricks';
import { playTestMove } from '../../packages/engine/test/createTestRound';

export interface ReferenceChecker {
  /** The value of the record's `game` field. */
  game: string;
  /** Throws if the record is malformed or the engine disagrees with it. */
  check(record: unknown): void;
}

const choiceSchema = z.union([z.string(), z.number()]);

export const stepSchema = z
  .object({
    seat: z.number(),
    phase: z.string(),
    legal: z.array(choiceSchema),
    chosen: choiceSchema,
  })
  .transform(({ seat, phase, legal, chosen }) => ({
    seatIndex: seat,
    phase,
    legalChoices: legal.map(String),
    selectedChoice: String(chosen),
  }));

export type ReferenceStep = z.infer<typeof stepSchema>;

/** Yields each hand as the text that `createTestRound` takes. */
export const handsSchema = z.array(z.array(z.string()).transform((cards) => cards.join(' ')));

export function assertEqual(name: string, actual: unknown, expected: unknown): void {
  const message = `${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
  deepStrictEqual(actual, expected, message);
}

export function assertLegalChoices(step: ReferenceStep, choices: readonly string[]): void {
  const name = `legal set of seatIndex ${step.seatIndex} in phase ${step.phase}`;
  assertEqual(name, [...new Set(choices)].sort(), [...step.legalChoices].sort());
}

export function assertSeatInTurn(game: Game, round: Round, step: ReferenceStep): void {
  assertEqual('seat in turn', listPendingSeats(game.getPrompt(round)), [step.seatIndex]);
}

/** Checks the seat in turn and its legal cards, as listed and as validated, then plays the card. */
export function replayCardStep(game: Game, round: Round, step: ReferenceStep): void {
  assertSeatInTurn(game, round, step);
  const view = createSeatView(round, step.seatIndex);
  const listedCards = game.listLegalMoves(view).flatMap((move) => move.cards);
  const validCards = getHand(view).filter((card) => !game.validateMove(view, createPlayMove(card)));
  assertLegalChoices(step, listedCards);
  assertLegalChoices(step, validCards);
  playTestMove(game, round, createPlayMove(step.selectedChoice));
}

export function assertTricks(
  round: Round<TrickState>,
  expected: { tricks?: number[]; trickWinners: number[] },
): void {
  const winnerIndexes = round.state.completedTricks.map((trick) => trick.winnerIndex);
  assertEqual('trickWinners', winnerIndexes, expected.trickWinners);
  if (expected.tricks) assertEqual('tricks', countTricks(round), expected.tricks);
}
