import { getItem, sumBy } from '../collections/arrays';
import { sampleBoolean, type Random } from '../random/random';
import type { Move } from '../round/move';
import { cloneRound, type Round, type RoundResult, type SeatView } from '../round/round';
import { getSeatSide, listSeats } from '../round/seats';
import type { GameOptions } from '../rules/rules';
import type { BotContext } from './bot';
import {
  createCandidate,
  excludeDominated,
  findLeader,
  recordValue,
  selectBest,
  type Candidate,
} from './candidates';
import { createRoundSampler } from './sampleRound';
import type { SearchStrategy } from './searchStrategy';

const DEFAULT_MAX_PLAYOUT_MOVE_COUNT = 500;
const DEFAULT_MAX_SAMPLE_COUNT = 7;
const YIELD_INTERVAL_MOVE_COUNT = 8;

/** Returns how far the viewer's side gains on the average of the other sides. */
export function getPointMargin(view: SeatView, points: readonly number[]): number {
  const ownPoints = getItem(points, getSeatSide(view, view.seatIndex));
  const otherAverage = (sumBy(points, (value) => value) - ownPoints) / (points.length - 1);
  const margin = ownPoints - otherAverage;
  return view.rules.winCondition.winningScore === 'highest' ? margin : -margin;
}

/** Yields `bestMove` at intervals, because a whole playout can outlast a slice on a phone. */
function* runPlayout<State, Options extends GameOptions, PrivateState>(
  round: Round<State, Options, PrivateState>,
  strategy: SearchStrategy<State, Options, PrivateState>,
  context: BotContext,
  bestMove: Move,
): Generator<Move, RoundResult | null> {
  // These share the round's zones and state, so they stay current as moves mutate it.
  const { rules, seatCount, dealerIndex, roundIndex, scores, zones, state, privateStates } = round;
  const views = listSeats(round).map((seatIndex) => ({
    rules,
    seatCount,
    dealerIndex,
    roundIndex,
    scores,
    zones,
    state,
    privateStates,
    seatIndex,
  }));
  const maxMoveCount = strategy.maxPlayoutMoveCount ?? DEFAULT_MAX_PLAYOUT_MOVE_COUNT;
  for (let moveCount = 0; ; moveCount += 1) {
    if (moveCount % YIELD_INTERVAL_MOVE_COUNT === 0) yield bestMove;
    const prompt = strategy.getPrompt(round);
    if (prompt.kind === 'finished') return prompt.result;
    if (moveCount === maxMoveCount) return null;
    const seatIndex = prompt.kind === 'turn' ? prompt.seatIndex : getItem(prompt.seatIndexes, 0);
    const move = strategy.choosePlayoutMove(getItem(views, seatIndex), context);
    strategy.applyMove(round, seatIndex, move);
  }
}

/** Rejection sampling by likelihood. If every sample is rejected, the likeliest stands. */
function* sampleLikelyWorld<State, Options extends GameOptions, PrivateState>(
  sampleRound: () => Round<State, Options, PrivateState>,
  strategy: SearchStrategy<State, Options, PrivateState>,
  random: Random,
  bestMove: Move,
): Generator<Move, Round<State, Options, PrivateState>> {
  const maxSampleCount = strategy.maxSampleCount ?? DEFAULT_MAX_SAMPLE_COUNT;
  let world = sampleRound();
  let likeliest = { world, likelihood: 0 };
  for (let sampleCount = 1; ; sampleCount += 1) {
    const likelihood = strategy.getLikelihood?.(world) ?? 1;
    if (sampleBoolean(likelihood, random)) return world;
    if (likelihood > likeliest.likelihood) likeliest = { world, likelihood };
    if (sampleCount >= maxSampleCount) return likeliest.world;
    yield bestMove;
    world = sampleRound();
  }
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
  const { random, playoutBudget } = context;
  const firstMove = getItem(strategy.candidates, 0);
  if (strategy.candidates.length === 1) return firstMove;
  yield firstMove;

  const sampleRound = createRoundSampler(view, random, strategy.canHold, strategy.canContain);
  let candidates: readonly Candidate[] = strategy.candidates.map(createCandidate);
  let bestMove = firstMove;
  const stageBudget = playoutBudget / Math.ceil(Math.log2(candidates.length));

  while (candidates.length > 1) {
    const survivorCount = Math.ceil(candidates.length / 2);
    const worldCount = Math.round(stageBudget / candidates.length);
    for (let worldIndex = 0; worldIndex < worldCount && candidates.length > 1; worldIndex += 1) {
      yield bestMove;
      const world = yield* sampleLikelyWorld(sampleRound, strategy, random, bestMove);
      for (const candidate of candidates) {
        const round = cloneRound(world);
        strategy.applyMove(round, view.seatIndex, candidate.move);
        const result = yield* runPlayout(round, strategy, context, bestMove);
        const margin = result ? getPointMargin(view, result.points) : 0;
        const bonus = candidate.move === firstMove ? (strategy.minAdvantage ?? 0) : 0;
        recordValue(candidate, (strategy.evaluate?.(round, result) ?? margin) + bonus);
      }
      bestMove = findLeader(candidates).move;
      candidates = excludeDominated(candidates);
    }
    candidates = selectBest(candidates, survivorCount);
  }
  return bestMove;
}

/** Orders `moves` for `SearchStrategy.candidates`: `preferredMove` first, and only once. */
export function listCandidates(preferredMove: Move, moves: readonly Move[]): Move[] {
  const preferredJson = JSON.stringify(preferredMove);
  return [preferredMove, ...moves.filter((move) => JSON.stringify(move) !== preferredJson)];
}
