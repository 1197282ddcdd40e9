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
  type TableStatus,
  type TableView,
} from '@card-table/protocol';
import { ApiError } from '../http/ApiError';

export interface TableSeat extends Seat {
  /** The table's version when the player sat down. The lowest is the longest seated. */
  seatedAtVersion: number;
}

/** Mutable while a `TableTransaction` holds it, and read-only everywhere else. */
export interface Table extends TableView {
  seats: TableSeat[];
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
    cosmeticIds: { back: getDefaultCardBackId(null) },
    seatedAtVersion: 0,
  };
}

export function setSeatPlayer(seat: TableSeat, player: Player): void {
  seat.player = player;
  seat.cosmeticIds = { back: getDefaultCardBackId(player.avatarId) };
}

export function toTableView(table: Table): TableView {
  const { id, version, code, gameId, hostId, status, houseRules, turnTimeoutSeconds, match } =
    table;
  const seats = table.seats.map(
    ({ index, player, botLevel, isReady, isConnected, isIdle, cosmeticIds }) => ({
      index,
      player,
      botLevel,
      isReady,
      isConnected,
      isIdle,
      cosmeticIds,
    }),
  );
  return {
    id,
    version,
    code,
    gameId,
    hostId,
    status,
    houseRules,
    turnTimeoutSeconds,
    seats,
    match,
  };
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

export function requireRules(game: Game, houseRules: OptionSelection): Rules {
  const resolution = resolveRules(game, houseRules);
  if (resolution.isValid) return resolution.rules;
  throw new ApiError('invalidHouseRules', { optionId: resolution.invalidOptionId });
}

export function getTableRules(table: Table): Rules {
  return requireRules(getGame(table.gameId), table.houseRules);
}
