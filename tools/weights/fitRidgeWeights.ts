import { sumBy } from '@card-table/engine';
import { Matrix, solve } from 'ml-matrix';

import type { Features } from '../../packages/engine/src/bots/featureWeights';

/** One candidate of a turn, and the value of the round after playing it. */
export interface Outcome {
  features: Features;
  value: number;
}

/** The ridge penalty, in turns that would show a feature to have no effect. */
const PENALTY_TURN_COUNT = 3;

/** Subtracts the turn's mean, because only the differences between its candidates decide. */
function centerTurn(outcomes: readonly Outcome[], names: readonly string[]): Matrix {
  const rows = outcomes.map(({ features, value }) => [
    ...names.map((name) => features[name] ?? 0),
    value,
  ]);
  return new Matrix(rows).center('column');
}

/** Returns the mean square of a feature where it is not 0, so that its unit does not matter. */
function getFeatureScale(outcomes: readonly Outcome[], name: string): number {
  const values = outcomes.map(({ features }) => features[name] ?? 0).filter((value) => value !== 0);
  return values.length > 0 ? sumBy(values, (value) => value ** 2) / values.length : 1;
}

/** Returns one weight for each of `names`, by ridge regression within each of `turns`. */
export function fitRidgeWeights(turns: readonly Outcome[][], names: readonly string[]): number[] {
  // The last row and column hold the products with the value.
  const products = Matrix.zeros(names.length + 1, names.length + 1);
  for (const outcomes of turns) {
    const rows = centerTurn(outcomes, names);
    const turnProducts = rows.transpose().mmul(rows);
    // Every turn counts as much as one with two candidates.
    products.add(turnProducts.mul(2 / outcomes.length));
  }
  const allOutcomes = turns.flat();
  const penalties = names.map((name) => PENALTY_TURN_COUNT * getFeatureScale(allOutcomes, name));
  const lastIndex = names.length - 1;
  return solve(
    products.subMatrix(0, lastIndex, 0, lastIndex).add(Matrix.diag(penalties)),
    products.subMatrix(0, lastIndex, names.length, names.length),
  ).to1DArray();
}
