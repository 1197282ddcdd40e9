import { getItem, sortBy, sumBy } from '@card-table/engine';

/** The sum of `count` observations that depend on each other, such as the replays of one deal. */
interface Cluster {
  total: number;
  count: number;
}

interface Estimate {
  mean: number;
  standardError: number;
}

/** Estimates the mean observation. Only the clusters are taken as independent samples. */
export function estimateMean(clusters: readonly Cluster[]): Estimate {
  const observationCount = sumBy(clusters, ({ count }) => count);
  const mean = sumBy(clusters, ({ total }) => total) / observationCount;
  const squaredResiduals = sumBy(clusters, ({ total, count }) => (total - mean * count) ** 2);
  const besselCorrection = clusters.length / (clusters.length - 1);
  return { mean, standardError: Math.sqrt(besselCorrection * squaredResiduals) / observationCount };
}

/** Returns the nearest-rank `percentile`, from 0 to 100, or 0 for no `values`. */
export function getPercentile(values: readonly number[], percentile: number): number {
  if (values.length === 0) return 0;
  const sortedValues = sortBy(values, (value) => value);
  return getItem(sortedValues, Math.max(1, Math.ceil((values.length * percentile) / 100)) - 1);
}
