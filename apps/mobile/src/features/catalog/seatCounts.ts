const MIN_RANGE_LENGTH = 3;

/** Lists seat counts, shortening three or more consecutive ones to a range: "2–4, 6". */
export function formatSeatCounts(seatCounts: readonly number[]): string {
  const runs: number[][] = [];
  for (const count of sortSeatCounts(seatCounts)) {
    const lastRun = runs.at(-1);
    if (lastRun?.includes(count - 1)) lastRun.push(count);
    else runs.push([count]);
  }
  return runs.map(formatRun).join(', ');
}

function formatRun(run: number[]): string {
  if (run.length < MIN_RANGE_LENGTH) return run.join(', ');
  return `${Math.min(...run)}–${Math.max(...run)}`;
}

export function sortSeatCounts(seatCounts: readonly number[]): number[] {
  return [...seatCounts].sort((first, second) => first - second);
}
