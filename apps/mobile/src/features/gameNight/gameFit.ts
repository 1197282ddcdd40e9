import { countSeatedPlayers, listFittingSeatCounts, type TableView } from '@card-table/protocol';

/** How a game suits the people at a table. Only `tooManyPlayers` rules it out. */
export type GameFit =
  | { kind: 'fits' }
  | { kind: 'tooManyPlayers'; count: number; max: number }
  | { kind: 'needsPlayers' | 'leavesWaiting'; count: number };

type Occupants = Pick<TableView, 'seats' | 'waitingPlayers'>;

export function getGameFit(table: Occupants, seatCounts: readonly number[]): GameFit {
  const seatedCount = countSeatedPlayers(table.seats);
  const max = Math.max(...seatCounts);
  if (seatedCount > max) return { kind: 'tooManyPlayers', count: seatedCount, max };

  const playerCount = seatedCount + table.waitingPlayers.length;
  const seatCount = listFittingSeatCounts(table, seatCounts).find((count) => count >= playerCount);
  if (seatCount === undefined) return { kind: 'leavesWaiting', count: playerCount - max };
  if (seatCount > playerCount) return { kind: 'needsPlayers', count: seatCount - playerCount };
  return { kind: 'fits' };
}
