import {
  countMissingPlayers,
  isSeatOccupied,
  type Seat,
  type TableView,
} from '@card-table/protocol';

/** What pressing Start would do. */
export type StartStatus =
  | { kind: 'belowMinimum' | 'needsBots'; missingCount: number }
  | { kind: 'dropsEmptySeats'; occupiedCount: number }
  | { kind: 'playersNotReady'; notReadyCount: number }
  | { kind: 'ready' };

/** Bots and the host, who presses Start, are always ready. */
export function isSeatReady(seat: Seat, hostId: string): boolean {
  return seat.player === null || seat.player.id === hostId || seat.isReady;
}

export function getStartStatus(
  { seats, hostId }: Pick<TableView, 'seats' | 'hostId'>,
  validSeatCounts: readonly number[],
): StartStatus {
  const occupiedCount = seats.filter(isSeatOccupied).length;
  const missingCount = countMissingPlayers(validSeatCounts, occupiedCount);
  if (occupiedCount < Math.min(...validSeatCounts)) return { kind: 'belowMinimum', missingCount };
  if (missingCount > 0) return { kind: 'needsBots', missingCount };
  if (occupiedCount < seats.length) return { kind: 'dropsEmptySeats', occupiedCount };

  const notReadyCount = seats.filter((seat) => !isSeatReady(seat, hostId)).length;
  return notReadyCount > 0 ? { kind: 'playersNotReady', notReadyCount } : { kind: 'ready' };
}
