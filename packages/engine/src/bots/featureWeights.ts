/** Describes a move by named numbers. A feature that is absent counts as 0. */
export type Features = Record<string, number>;

/** For each feature, one weight for each role that a seat can have. */
export type FeatureWeights = Partial<Record<string, readonly number[]>>;

export function sumWeightedFeatures(
  features: Features,
  weights: FeatureWeights,
  roleIndex: number,
): number {
  let sum = 0;
  for (const name in features) sum += (features[name] ?? 0) * (weights[name]?.[roleIndex] ?? 0);
  return sum;
}
