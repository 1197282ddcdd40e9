import {
  countAvailablePlayers,
  countSeatedPlayers,
  listFittingSeatCounts,
  type TableMembers,
  type TableView,
} from '@card-table/protocol';

import type { GameSubject } from '../game/gameSubject';

/** How a game suits the people at a table. Only `tooManyPlayers` rules it out. */
export type GameFit =
  | { kind: 'fits' }
  | { kind: 'tooManyPlayers'; count: number; max: number }
  | { kind: 'needsPlayers' | 'leavesWaiting'; count: number };

export function getSubjectSeatCounts({ game, custom }: GameSubject): number[] {
  return (custom?.rules ?? game.defaultRules).seatCounts;
}

export function isCurrentGame(table: TableView, { game, custom }: GameSubject): boolean {
  return table.gameId === game.id && table.customGame?.id === custom?.customGame.id;
}

export function getGameFit(table: TableMembers, seatCounts: readonly number[]): GameFit {
  const seatedCount = countSeatedPlayers(table.seats);
  const max = Math.max(...seatCounts);
  if (seatedCount > max) return { kind: 'tooManyPlayers', count: seatedCount, max };

  const playerCount = countAvailablePlayers(table);
  const seatCount = listFittingSeatCounts(table, seatCounts).find((count) => count >= playerCount);
  if (seatCount === undefined) return { kind: 'leavesWaiting', count: playerCount - max };
  if (seatCount > playerCount) return { kind: 'needsPlayers', count: seatCount - playerCount };
  return { kind: 'fits' };
}
