import {
  getGame,
  resolveRules,
  type BotLevel,
  type Game,
  type OptionSelection,
  type Rules,
} from '@card-table/engine';
import {
  getDefaultCardBackId,
  type Player,
  type Seat,
  type TableDisplay,
  type TableResponse,
  type TableStatus,
  type TableView,
} from '@card-table/protocol';
import { requireCustomRules } from '../customGames/requireCustomRules';
import { ApiError } from '../http/ApiError';
import type { SavedClock } from './gameNightTables';

export interface TableSeat extends Seat {
  /** The table's version when the player sat down. The lowest is the longest seated. */
  seatedAtVersion: number;
}

export interface Display extends TableDisplay {
  sessionId: string;
}

/** Mutable while a `TableTransaction` holds it, and read-only everywhere else. */
export interface Table extends TableView {
  seats: TableSeat[];
  displays: Display[];
  pausedAt: Date | null;
  /** The end of the latest pause. */
  resumedAt: Date | null;
  savedClock: SavedClock | null;
  /** Of the latest player action other than a move. The move log has the moves' times. */
  lastActivityAt: Date;
}

export function createSeat(index: number, botLevel: BotLevel | null = null): TableSeat {
  return {
    index,
    player: null,
    botLevel,
    isReady: botLevel !== null,
    isConnected: false,
    isIdle: false,
    isVacated: false,
    cosmeticIds: { back: getDefaultCardBackId(null) },
    seatedAtVersion: 0,
  };
}

export function setSeatPlayer(seat: TableSeat, player: Player): void {
  seat.player = player;
  seat.cosmeticIds = { back: getDefaultCardBackId(player.avatarId) };
}

function toSeatView(seat: TableSeat): Seat {
  const { index, player, botLevel, isReady, isConnected, isIdle, isVacated, cosmeticIds } = seat;
  return { index, player, botLevel, isReady, isConnected, isIdle, isVacated, cosmeticIds };
}

/** Names every field, so that one added to `Table` is not published by accident. */
export function toTableView(table: Table): TableView {
  return {
    id: table.id,
    version: table.version,
    code: table.code,
    gameId: table.gameId,
    customGame: table.customGame,
    hostId: table.hostId,
    status: table.status,
    houseRules: table.houseRules,
    houseRuleSetName: table.houseRuleSetName,
    turnTimeoutSeconds: table.turnTimeoutSeconds,
    seats: table.seats.map(toSeatView),
    match: table.match,
    matchDurationMs: table.matchDurationMs,
    isQuickMatch: table.isQuickMatch,
    pausedBySeatIndex: table.pausedBySeatIndex,
    waitingPlayers: table.waitingPlayers,
    displays: table.displays.map(({ id, owner, isApproved }) => ({ id, owner, isApproved })),
    removedPlayers: table.removedPlayers,
    tally: table.tally,
  };
}

export function toTableResponse(table: Table): TableResponse {
  return { table: toTableView(table) };
}

/** Lists the seated players and the waiting ones. */
export function listMemberIds(table: Table): string[] {
  return [...listPlayerIds(table), ...table.waitingPlayers.map(({ player }) => player.id)];
}

export function listPlayerIds(table: Table): string[] {
  return table.seats.flatMap((seat) => (seat.player ? [seat.player.id] : []));
}

export function findPlayerSeat(table: Table, userId: string): TableSeat | undefined {
  return table.seats.find((seat) => seat.player?.id === userId);
}

export function requirePlayerSeat(table: Table, userId: string): TableSeat {
  if (table.status === 'closed') throw new ApiError('tableNotFound');
  const seat = findPlayerSeat(table, userId);
  if (!seat) throw new ApiError('notMember');
  return seat;
}

export function requireSeat(table: Table, seatIndex: number): TableSeat {
  const seat = table.seats[seatIndex];
  if (!seat) throw new ApiError('invalidSeat', { seatIndex });
  return seat;
}

export function requireHost(table: Table, userId: string): void {
  requirePlayerSeat(table, userId);
  if (table.hostId !== userId) throw new ApiError('notHost');
}

export function requireStatus(table: Table, ...allowedStatuses: TableStatus[]): void {
  const { status } = table;
  if (allowedStatuses.includes(status)) return;
  throw new ApiError(status === 'playing' ? 'matchInProgress' : 'matchNotInProgress', { status });
}

export function requirePrivateTable(table: Table): void {
  if (table.isQuickMatch) throw new ApiError('notPrivateTable');
}

export function requireRules(game: Game, houseRules: OptionSelection): Rules {
  const resolution = resolveRules(game, houseRules);
  if (resolution.isValid) return resolution.rules;
  throw new ApiError('invalidHouseRules', { optionId: resolution.invalidOptionId });
}

export function getTableRules(table: Pick<Table, 'gameId' | 'houseRules' | 'customGame'>): Rules {
  if (table.customGame) return requireCustomRules(table.customGame.rules);
  return requireRules(getGame(table.gameId), table.houseRules);
}
