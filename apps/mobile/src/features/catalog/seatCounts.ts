/** Returns "3–5" for consecutive seat counts, and "4, 6, 8" when some are not playable. */
export function formatSeatCounts(seatCounts: readonly number[]): string {
  const min = Math.min(...seatCounts);
  const max = Math.max(...seatCounts);
  const isRange = max > min && max - min + 1 === seatCounts.length;
  return isRange ? `${min}–${max}` : sortSeatCounts(seatCounts).join(', ');
}

export function sortSeatCounts(seatCounts: readonly number[]): number[] {
  return [...seatCounts].sort((first, second) => first - second);
}
