// Plays one seat by its current weights against other bots, and plays out each card it considers.
import { randomBytes, randomInt } from 'node:crypto';
import { getItem, getSideCount, listPendingSeats, type Game } from '@card-table/engine';
import { UINT32_RANGE, createRandom, pickRandomItem } from '@card-table/engine';

import {
  rankCards,
  type CardChoice,
  type FeatureWeights,
} from '../../packages/engine/src/bots/featureWeights';
import { createPlayMove, type Move } from '../../packages/engine/src/round/move';
import { cloneRound, type Round, type SeatView } from '../../packages/engine/src/round/round';
import type { Outcome } from './fitRidgeWeights';

export interface RatedGame {
  game: Game;
  seatCounts: readonly number[];
  weights: FeatureWeights;
  /** The share of deals whose other seats play at random, as an erratic player would. */
  randomDealShare?: number;
  /** Lets Easy finish each playout for the rated seat, where rating its cards is too slow. */
  hasEasyPlayouts?: boolean;
  chooseEasyMove(view: SeatView): Move;
  /** Returns null on a turn that the weights do not decide. */
  describeChoice(view: SeatView): CardChoice | null;
  /** Values a finished round for `seatIndex`. */
  evaluateRound(round: Round, seatIndex: number): number;
}

interface SampledTurn {
  roleIndex: number;
  outcomes: Outcome[];
}

interface Seating {
  ratedSeatIndex: number;
  /** Seeds the moves of the other seats; null if they are Easy bots. */
  opponentSeed: number | null;
}

const SHUFFLE_KEY_BYTES = 32;

function playRound(
  ratedGame: RatedGame,
  round: Round,
  { ratedSeatIndex, opponentSeed }: Seating,
  onChoice?: (choice: CardChoice) => void,
): void {
  const { game, weights } = ratedGame;
  const isRating = onChoice !== undefined || !ratedGame.hasEasyPlayouts;
  const random = opponentSeed === null ? null : createRandom(opponentSeed);
  const chooseUnratedMove = (view: SeatView): Move =>
    random && view.seatIndex !== ratedSeatIndex
      ? pickRandomItem(game.listLegalMoves(view), random)
      : ratedGame.chooseEasyMove(view);
  for (;;) {
    const [seatIndex] = listPendingSeats(game.getPrompt(round));
    if (seatIndex === undefined) return;
    const view = { ...round, seatIndex };
    const choice = isRating && seatIndex === ratedSeatIndex ? ratedGame.describeChoice(view) : null;
    if (choice) onChoice?.(choice);
    const move = choice
      ? createPlayMove(getItem(rankCards(choice, weights), 0))
      : chooseUnratedMove(view);
    game.applyMove(round, seatIndex, move);
  }
}

function dealRandomRound({ game, seatCounts }: RatedGame): Round {
  const rules = game.defaultRules;
  const seatCount = getItem(seatCounts, randomInt(seatCounts.length));
  const round = game.dealRound({
    rules,
    seatCount,
    dealerIndex: randomInt(seatCount),
    roundIndex: 0,
    scores: Array<number>(getSideCount(game, rules, seatCount)).fill(0),
    previousResult: null,
    shuffleKey: randomBytes(SHUFFLE_KEY_BYTES).toString('hex'),
    dealIndex: 0,
  });
  return { ...round, isPlayout: true };
}

/** Returns the turns of one random deal on which a random seat had a choice. */
export function sampleTurns(ratedGame: RatedGame): SampledTurn[] {
  const round = dealRandomRound(ratedGame);
  const seatIndex = randomInt(round.seatCount);
  const turns: SampledTurn[] = [];
  const isRandomDeal = Math.random() < (ratedGame.randomDealShare ?? 0);
  const createSeating = (): Seating => ({
    ratedSeatIndex: seatIndex,
    opponentSeed: isRandomDeal ? randomInt(UINT32_RANGE) : null,
  });
  playRound(ratedGame, round, createSeating(), ({ roleIndex, candidates }) => {
    if (candidates.length === 1) return;
    const seating = createSeating();
    const outcomes = candidates.map(({ card, features }) => {
      const playout = cloneRound(round);
      ratedGame.game.applyMove(playout, seatIndex, createPlayMove(card));
      playRound(ratedGame, playout, seating);
      return { features, value: ratedGame.evaluateRound(playout, seatIndex) };
    });
    turns.push({ roleIndex, outcomes });
  });
  return turns;
}
