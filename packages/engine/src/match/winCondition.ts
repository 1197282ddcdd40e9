import { createRange } from '../collections/arrays';
import type { RoundResult } from '../round/round';
import type { WinCondition } from '../rules/rules';

export function listLeadingSides(condition: WinCondition, scores: readonly number[]): number[] {
  const isHighestBest = condition.winningScore === 'highest';
  const bestScore = isHighestBest ? Math.max(...scores) : Math.min(...scores);
  return createRange(scores.length).filter((sideIndex) => scores[sideIndex] === bestScore);
}

/** For a finished match. A first place that is shared is a draw. */
export function getSideOutcome(
  { winningSideIndexes }: { winningSideIndexes: readonly number[] },
  sideIndex: number,
): 'win' | 'draw' | 'loss' {
  if (!winningSideIndexes.includes(sideIndex)) return 'loss';
  return winningSideIndexes.length === 1 ? 'win' : 'draw';
}

export function isMatchOver(
  condition: WinCondition,
  scores: readonly number[],
  results: readonly RoundResult[],
): boolean {
  const { roundCount, targetScore } = condition;
  if (results.at(-1)?.endsMatch) return true;
  if (roundCount !== null && results.length >= roundCount) return true;
  const isTargetReached = targetScore !== null && scores.some((score) => score >= targetScore);
  return isTargetReached && listLeadingSides(condition, scores).length === 1;
}
