// The running results of the moves that a search compares.
import { findMaxBy, getItem, sortBy } from '../collections/arrays';
import type { Move } from '../round/move';

export interface Candidate {
  move: Move;
  /** One for each sampled world. All the candidates of a search are played in the same worlds. */
  values: number[];
  totalValue: number;
}

/** With fewer worlds, a rare but costly outcome may not have appeared yet. */
const MIN_WORLD_COUNT = 24;
const ELIMINATION_INTERVAL_WORLD_COUNT = 8;
/** The deficit, in standard errors, at which a candidate is eliminated. */
const ELIMINATION_Z_SCORE = 2.5;

export function createCandidate(move: Move): Candidate {
  return { move, values: [], totalValue: 0 };
}

export function recordValue(candidate: Candidate, value: number): void {
  candidate.values.push(value);
  candidate.totalValue += value;
}

export function findLeader(candidates: readonly Candidate[]): Candidate {
  return findMaxBy(candidates, (candidate) => candidate.totalValue);
}

/** A paired test. It also holds for a candidate that equals `leader` in every world. */
function isDominated(candidate: Candidate, leader: Candidate): boolean {
  const totalDeficit = leader.totalValue - candidate.totalValue;
  const meanDeficit = totalDeficit / leader.values.length;
  const squaredResiduals = leader.values.reduce(
    (sum, value, index) => sum + (value - getItem(candidate.values, index) - meanDeficit) ** 2,
    0,
  );
  return totalDeficit >= ELIMINATION_Z_SCORE * Math.sqrt(squaredResiduals);
}

/** Drops the candidates that more worlds would not help, which ends an obvious decision early. */
export function excludeDominated(candidates: readonly Candidate[]): readonly Candidate[] {
  const leader = findLeader(candidates);
  const worldCount = leader.values.length;
  if (worldCount < MIN_WORLD_COUNT || worldCount % ELIMINATION_INTERVAL_WORLD_COUNT !== 0) {
    return candidates;
  }
  return candidates.filter((candidate) => candidate === leader || !isDominated(candidate, leader));
}

export function selectBest(candidates: readonly Candidate[], count: number): Candidate[] {
  return sortBy(candidates, (candidate) => -candidate.totalValue).slice(0, count);
}
