import { getGame, type Game } from '@card-table/engine';
import { TABLE_CODE_LENGTH, type MatchCommitment, type Player } from '@card-table/protocol';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/schema';
import { generateCode } from '../generateCode';
import { ApiError } from '../http/ApiError';
import { PLAYER_COLUMNS } from '../users/userRepository';
import {
  DISPLAYS,
  MATCH_DURATION_MS,
  REMOVED_PLAYERS,
  TALLY,
  WAITING_PLAYERS,
} from './gameNightColumns';
import type { Table } from './table';

interface NewTable extends Pick<Table, 'hostId' | 'houseRules' | 'turnTimeoutSeconds'> {
  game: Game;
  seatCount: number;
  isQuickMatch?: boolean;
}

/** Inserts the table, without seats, under a code that no open table has. Returns its id. */
export async function insertTable(database: Database, table: NewTable, now: Date): Promise<string> {
  const insertedRow = await database
    .insertInto('tables')
    .values({
      code: generateCode(TABLE_CODE_LENGTH),
      host_id: table.hostId,
      game_id: table.game.id,
      game_version: table.game.rulesVersion,
      seat_count: table.seatCount,
      house_rules: JSON.stringify(table.houseRules),
      turn_timeout_seconds: table.turnTimeoutSeconds,
      is_quick_match: table.isQuickMatch,
      created_at: now,
      last_activity_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow?.id ?? insertTable(database, table, now);
}

export async function lockTableRow(transaction: Database, tableId: string): Promise<void> {
  await transaction
    .selectFrom('tables')
    .select('id')
    .where('id', '=', tableId)
    .forNoKeyUpdate()
    .execute();
}

/** Reads the table with its seats in one statement, and so from one snapshot. */
export async function loadTable(database: Database, tableId: string): Promise<Table> {
  const table = await database
    .selectFrom('tables')
    .select((tables) => [
      'id',
      'version',
      'code',
      'status',
      'game_id as gameId',
      'host_id as hostId',
      'house_rules as houseRules',
      'turn_timeout_seconds as turnTimeoutSeconds',
      'last_activity_at as lastActivityAt',
      'custom_game as customGame',
      'house_rule_set_name as houseRuleSetName',
      'is_quick_match as isQuickMatch',
      'paused_at as pausedAt',
      'paused_by_seat_index as pausedBySeatIndex',
      'resumed_at as resumedAt',
      'saved_clock as savedClock',
      MATCH_DURATION_MS.as('matchDurationMs'),
      WAITING_PLAYERS.as('waitingPlayers'),
      DISPLAYS.as('displays'),
      REMOVED_PLAYERS.as('removedPlayers'),
      TALLY.as('tally'),
      jsonObjectFrom<MatchCommitment>(
        tables
          .selectFrom('matches')
          .select(['matches.id', 'seed_hash as seedHash', 'nonces'])
          .whereRef('matches.id', '=', 'tables.match_id'),
      ).as('match'),
      jsonArrayFrom(
        tables
          .selectFrom('seats')
          .select((seats) => [
            'seat_index as index',
            'bot_level as botLevel',
            'is_ready as isReady',
            'is_connected as isConnected',
            'is_idle as isIdle',
            'is_vacated as isVacated',
            'cosmetic_ids as cosmeticIds',
            'seated_at_version as seatedAtVersion',
            jsonObjectFrom<Player>(
              seats
                .selectFrom('users')
                .select(PLAYER_COLUMNS)
                .whereRef('users.id', '=', 'seats.user_id'),
            ).as('player'),
          ])
          .whereRef('seats.table_id', '=', 'tables.id')
          .orderBy('seat_index'),
      ).as('seats'),
    ])
    .where('id', '=', tableId)
    .executeTakeFirst();
  if (!table) throw new ApiError('tableNotFound');
  return table;
}

/** Reads the fields that follow from the results, for a transaction that has just stored some. */
export function loadResultFields(
  database: Database,
  tableId: string,
): Promise<Pick<Table, 'tally' | 'matchDurationMs'>> {
  return database
    .selectFrom('tables')
    .select([TALLY.as('tally'), MATCH_DURATION_MS.as('matchDurationMs')])
    .where('id', '=', tableId)
    .executeTakeFirstOrThrow();
}

async function saveWaitingPlayers(transaction: Database, table: Table): Promise<void> {
  await transaction.deleteFrom('waiting_players').where('table_id', '=', table.id).execute();
  if (table.status === 'closed' || table.waitingPlayers.length === 0) return;

  const rows = table.waitingPlayers.map(({ player, isConnected, seatRequest }, position) => ({
    table_id: table.id,
    position,
    user_id: player.id,
    is_connected: isConnected,
    seat_request: seatRequest && JSON.stringify(seatRequest),
  }));
  await transaction.insertInto('waiting_players').values(rows).execute();
}

/** A closed table keeps no seats and no waiting players, which frees them for another table. */
export async function saveTable(
  transaction: Database,
  table: Table,
  original: Table,
): Promise<void> {
  await transaction
    .updateTable('tables')
    .set({
      version: table.version,
      host_id: table.hostId,
      status: table.status,
      seat_count: table.seats.length,
      turn_timeout_seconds: table.turnTimeoutSeconds,
      match_id: table.match?.id ?? null,
      last_activity_at: table.lastActivityAt,
      game_id: table.gameId,
      game_version: table.customGame?.version ?? getGame(table.gameId).rulesVersion,
      custom_game: table.customGame && JSON.stringify(table.customGame),
      house_rules: JSON.stringify(table.houseRules),
      house_rule_set_name: table.houseRuleSetName,
      paused_at: table.pausedAt,
      paused_by_seat_index: table.pausedBySeatIndex,
      resumed_at: table.resumedAt,
      saved_clock: table.savedClock && JSON.stringify(table.savedClock),
    })
    .where('id', '=', table.id)
    .execute();
  if (table.waitingPlayers.length > 0 || original.waitingPlayers.length > 0) {
    await saveWaitingPlayers(transaction, table);
  }
  await transaction.deleteFrom('seats').where('table_id', '=', table.id).execute();
  if (table.status === 'closed') return;

  const seatRows = table.seats.map((seat) => ({
    table_id: table.id,
    seat_index: seat.index,
    user_id: seat.player?.id ?? null,
    bot_level: seat.botLevel,
    is_ready: seat.isReady,
    is_connected: seat.isConnected,
    is_idle: seat.isIdle,
    is_vacated: seat.isVacated,
    cosmetic_ids: JSON.stringify(seat.cosmeticIds),
    seated_at_version: seat.seatedAtVersion,
  }));
  await transaction.insertInto('seats').values(seatRows).execute();
}
