// The steps of a match that also change its table. Each runs while the table is locked.
import {
  createMatch,
  getAnimationEndTime,
  getGame,
  hashSeed,
  SEED_BYTE_COUNT,
  startClock,
  type RoundEvent,
} from '@card-table/engine';
import type { MatchCommitment, NonceRequest } from '@card-table/protocol';
import { randomBytes } from 'node:crypto';
import { applySeatCosmetics } from '../cosmetics/equipped';
import { ApiError } from '../http/ApiError';
import { recordRankings } from '../leaderboards/recordRankings';
import { grantMatchRewards } from '../progress/matchRewards';
import { getTableRules, requirePlayerSeat, type Table } from '../tables/table';
import { loadResultFields } from '../tables/tableRepository';
import type { TableTransaction } from '../tables/TableStore';
import type { MatchProgress } from './matchProgress';
import {
  getStoredMatch,
  listMatchSeats,
  saveDeal,
  saveNonce,
  toMatchConfig,
} from './matchRepository';
import { saveResults } from './resultRepository';

/** A committed deal or move. */
export interface ProgressStep {
  progress: MatchProgress;
  events: RoundEvent[];
}

/** Returns the table's match if it is still collecting nonces. */
export function findUndealtMatch({ status, match }: Table): MatchCommitment | null {
  return status === 'playing' && match?.nonces === null ? match : null;
}

/** Commits to a new seed. The deal waits for the players' nonces. */
export async function startMatch(table: Table, { database, now }: TableTransaction): Promise<void> {
  const seed = randomBytes(SEED_BYTE_COUNT).toString('hex');
  const seedHash = hashSeed(seed);
  const { id } = await database
    .insertInto('matches')
    .values({
      table_id: table.id,
      game_id: table.gameId,
      custom_game_name: table.customGame?.name,
      rules_version: getGame(table.gameId).rulesVersion,
      rules: JSON.stringify(getTableRules(table)),
      seat_count: table.seats.length,
      seed,
      seed_hash: seedHash,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const seatRows = table.seats.map(({ index, player, botLevel }) => ({
    match_id: id,
    seat_index: index,
    user_id: player?.id,
    bot_level: player ? null : botLevel,
  }));
  await database.insertInto('match_seats').values(seatRows).execute();

  table.status = 'playing';
  table.match = { id, seedHash, nonces: null };
  await applySeatCosmetics(table.seats, { database, now });
  table.matchDurationMs = null;
  table.savedClock = null;
  for (const seat of table.seats) seat.isVacated = false;
  for (const waitingPlayer of table.waitingPlayers) waitingPlayer.hasPlayedMatch = false;
}

/** Stores a seat's first nonce, and returns whether every player has now sent one. */
export async function acceptNonce(
  table: Table,
  userId: string,
  { matchId, nonce }: NonceRequest,
  { database }: TableTransaction,
): Promise<boolean> {
  const { index } = requirePlayerSeat(table, userId);
  if (table.match?.id !== matchId) throw new ApiError('nonceRejected');
  const nonces = (await listMatchSeats(database, matchId)).map((seat) => seat.nonce);
  if (nonces[index] !== nonce) {
    if (nonces[index] !== null || !findUndealtMatch(table)) throw new ApiError('nonceRejected');
    await saveNonce(database, matchId, index, nonce);
    nonces[index] = nonce;
  }
  return table.seats.every((seat) => seat.player === null || nonces[seat.index] !== null);
}

/** Deals with the nonces received so far. Returns null unless `matchId` is waiting for its deal. */
export async function dealMatch(
  table: Table,
  matchId: string,
  paceScale: number,
  { database, now }: TableTransaction,
): Promise<ProgressStep | null> {
  const commitment = findUndealtMatch(table);
  if (commitment?.id !== matchId) return null;
  commitment.nonces = (await listMatchSeats(database, matchId)).map((seat) => seat.nonce);

  const step = createMatch(
    toMatchConfig(await getStoredMatch(database, matchId), commitment.nonces),
  );
  const savedAt = now.getTime();
  const clock = startClock(step.match, getAnimationEndTime(step, savedAt, paceScale));
  const progress = { matchId, match: step.match, clock, savedAt };
  await saveDeal(database, progress, step.events);
  return { progress, events: step.events };
}

export async function finalizeMatch(
  table: Table,
  progress: MatchProgress,
  { database }: TableTransaction,
): Promise<void> {
  await saveResults(database, progress, table.seats);
  await recordRankings(database, table, progress);
  const { tally, matchDurationMs } = await loadResultFields(database, table.id);
  await grantMatchRewards(database, progress.matchId);
  table.status = 'finished';
  table.tally = tally;
  table.matchDurationMs = matchDurationMs;
  for (const waitingPlayer of table.waitingPlayers) waitingPlayer.seatRequest = null;
  for (const seat of table.seats) {
    seat.isReady = seat.player === null;
    seat.isIdle = false;
  }
}
