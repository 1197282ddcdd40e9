import { findGame, getGame, type Game } from '@card-table/engine';
import type { CreateTableRequest, TableView } from '@card-table/protocol';
import type { Components } from '../components';
import { requireTableAccess } from '../entitlements/access';
import { ApiError } from '../http/ApiError';
import { containsProfanity } from '../users/wordFilter';
import { getTableRules, type Table } from './table';
import type { TableTransaction } from './TableStore';

/** What a host has chosen to play, when creating a table or changing its game. */
export interface GameChoice
  extends
    Pick<TableView, 'customGame' | 'houseRules' | 'houseRuleSetName'>,
    Pick<CreateTableRequest, 'seatCount' | 'turnTimeoutSeconds'> {
  game: Game;
  /** The seat counts that the rules allow. */
  seatCounts: number[];
}

/** Validates `request`. A custom game may be simulated, so call this outside any transaction. */
export async function resolveGameChoice(
  { hostableGames }: Components,
  userId: string,
  request: CreateTableRequest,
): Promise<GameChoice> {
  const { customGameId, seatCount, turnTimeoutSeconds, houseRuleSetName: name } = request;
  const customGame =
    customGameId === undefined ? null : await hostableGames.getHostableGame(userId, customGameId);
  const game = findGame(customGame?.rules.baseGameId ?? request.gameId);
  if (!game) throw new ApiError('gameNotFound');

  const houseRules = customGame?.rules.options ?? request.houseRules ?? {};
  const { seatCounts } = getTableRules({ gameId: game.id, houseRules, customGame });
  if (seatCount !== undefined && !seatCounts.includes(seatCount)) {
    throw new ApiError('invalidSeatCount', { seatCounts });
  }
  const houseRuleSetName = name === undefined || containsProfanity(name) ? null : name;
  return {
    game,
    customGame,
    houseRules,
    houseRuleSetName,
    seatCount,
    seatCounts,
    turnTimeoutSeconds,
  };
}

/** Throws unless the table's current host may host its game with its current seats. */
export function requireHostAccess(
  { hostId, gameId, customGame, seats }: Table,
  { database, now }: TableTransaction,
): Promise<void> {
  const request = {
    userId: hostId,
    game: getGame(gameId),
    customGame: customGame && { authorId: customGame.author?.id ?? null },
    seatCount: seats.length,
  };
  return requireTableAccess(database, request, now);
}
