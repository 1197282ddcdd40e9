import { findMaxBy, getItem, sortBy, sumBy } from '../collections/arrays';
import type { Move } from '../round/move';
import {
  cloneRound,
  listPendingSeats,
  type Prompt,
  type Round,
  type RoundResult,
  type SeatView,
} from '../round/round';
import { getSeatSide, listSeats } from '../round/seats';
import type { GameOptions } from '../rules/rules';
import type { BotContext } from './bot';
import { createRoundSampler, type HoldConstraint, type ZoneConstraint } from './sampleRound';

export interface SearchStrategy<State, Options extends GameOptions, PrivateState> {
  /** The moves to compare. The first wins a tie, so list the Easy bot's choice first. */
  candidates: readonly Move[];
  /** By how much on average another candidate must beat the first, so that noise cannot. */
  minAdvantage?: number;
  getPrompt(round: Round<State, Options, PrivateState>): Prompt;
  applyMove(round: Round<State, Options, PrivateState>, seatIndex: number, move: Move): void;
  /** Plays every seat in a playout. It sees a sampled world, never the real one. */
  choosePlayoutMove(view: SeatView<State, Options, PrivateState>, context: BotContext): Move;
  canHold?: HoldConstraint;
  canContain?: ZoneConstraint;
  /** Says whether a sampled world fits the bidding. One that does not is usually resampled. */
  isPlausible?(world: Round<State, Options, PrivateState>): boolean;
  /** Stops a playout early, for games whose rounds are long. */
  maxPlayoutMoveCount?: number;
  /** Higher is better. `result` is null for a stopped playout. By default, the point margin. */
  evaluate?(round: Round<State, Options, PrivateState>, result: RoundResult | null): number;
}

interface Candidate {
  move: Move;
  totalValue: number;
}

const DEFAULT_MAX_PLAYOUT_MOVE_COUNT = 500;
const YIELD_INTERVAL_MOVE_COUNT = 8;
const MAX_RESAMPLE_COUNT = 6;

/** Returns how far the viewer's side gains on the average of the other sides. */
export function getPointMargin(view: SeatView, points: readonly number[]): number {
  const ownPoints = getItem(points, getSeatSide(view, view.seatIndex));
  const otherAverage = (sumBy(points, (value) => value) - ownPoints) / (points.length - 1);
  const margin = ownPoints - otherAverage;
  return view.rules.winCondition.winningScore === 'highest' ? margin : -margin;
}

/** Yields `bestMove` at intervals, because a whole playout can outlast a frame on a phone. */
function* runPlayout<State, Options extends GameOptions, PrivateState>(
  round: Round<State, Options, PrivateState>,
  strategy: SearchStrategy<State, Options, PrivateState>,
  context: BotContext,
  bestMove: Move,
): Generator<Move, RoundResult | null> {
  // These share the round's zones and state, so they stay current as moves mutate it.
  const views = listSeats(round).map((seatIndex) => ({ ...round, seatIndex }));
  const maxMoveCount = strategy.maxPlayoutMoveCount ?? DEFAULT_MAX_PLAYOUT_MOVE_COUNT;
  for (let moveCount = 0; ; moveCount += 1) {
    if (moveCount % YIELD_INTERVAL_MOVE_COUNT === 0) yield bestMove;
    const prompt = strategy.getPrompt(round);
    if (prompt.kind === 'finished') return prompt.result;
    if (moveCount === maxMoveCount) return null;
    const seatIndex = getItem(listPendingSeats(prompt), 0);
    const move = strategy.choosePlayoutMove(getItem(views, seatIndex), context);
    strategy.applyMove(round, seatIndex, move);
  }
}

function samplePlausibleRound<State, Options extends GameOptions, PrivateState>(
  sampleRound: () => Round<State, Options, PrivateState>,
  strategy: SearchStrategy<State, Options, PrivateState>,
): Round<State, Options, PrivateState> {
  for (let resampleCount = 0; resampleCount < MAX_RESAMPLE_COUNT; resampleCount += 1) {
    const world = sampleRound();
    if (strategy.isPlausible?.(world) ?? true) return world;
  }
  return sampleRound();
}

/**
 * Samples the unknown cards, plays each candidate out in the same sampled worlds, and returns the
 * best on average. The worse half is dropped after each stage (successive halving).
 */
export function* searchMove<State, Options extends GameOptions, PrivateState>(
  view: SeatView<State, Options, PrivateState>,
  context: BotContext,
  strategy: SearchStrategy<State, Options, PrivateState>,
): Generator<Move, Move> {
  const sampleRound = createRoundSampler(
    view,
    context.random,
    strategy.canHold,
    strategy.canContain,
  );
  let candidates: Candidate[] = strategy.candidates.map((move) => ({ move, totalValue: 0 }));
  let bestMove = getItem(candidates, 0).move;
  const stageBudget = context.playoutBudget / Math.ceil(Math.log2(candidates.length));

  while (candidates.length > 1) {
    const worldCount = Math.round(stageBudget / candidates.length);
    for (let worldIndex = 0; worldIndex < worldCount; worldIndex += 1) {
      const world = samplePlausibleRound(sampleRound, strategy);
      for (const candidate of candidates) {
        const round = cloneRound(world);
        strategy.applyMove(round, view.seatIndex, candidate.move);
        const result = yield* runPlayout(round, strategy, context, bestMove);
        const margin = result ? getPointMargin(view, result.points) : 0;
        candidate.totalValue += strategy.evaluate?.(round, result) ?? margin;
        if (candidate.move === strategy.candidates[0]) {
          candidate.totalValue += strategy.minAdvantage ?? 0;
        }
      }
      bestMove = findMaxBy(candidates, (candidate) => candidate.totalValue).move;
    }
    const rankedCandidates = sortBy(candidates, (candidate) => -candidate.totalValue);
    candidates = rankedCandidates.slice(0, Math.ceil(candidates.length / 2));
  }
  return bestMove;
}

/** Orders `moves` for `SearchStrategy.candidates`: `preferredMove` first, and only once. */
export function listCandidates(preferredMove: Move, moves: readonly Move[]): Move[] {
  const preferredJson = JSON.stringify(preferredMove);
  return [preferredMove, ...moves.filter((move) => JSON.stringify(move) !== preferredJson)];
}
