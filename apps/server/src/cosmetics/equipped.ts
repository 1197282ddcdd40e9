import { getCosmetic, isCosmeticOwned, toEquippedCosmetics } from '@card-table/progression';
import {
  getDefaultCardBackId,
  hasPass,
  type EquippedCosmetics,
  type Seat,
} from '@card-table/protocol';
import type { Database } from '../database/schema';
import { loadEntitlements } from '../entitlements/access';
import type { TableTransaction } from '../tables/TableStore';
import { listEquippedRows, type EquippedRow } from './cosmeticRepository';

/** Drops the choices of `userId` that need a pass which the user does not hold at `now`. */
async function resolveEquipped(
  database: Database,
  userId: string,
  rows: EquippedRow[],
  now: Date,
): Promise<EquippedCosmetics> {
  const ownRows = rows.filter((row) => row.userId === userId);
  const earnedIds = ownRows.filter((row) => row.isEarned).map((row) => row.cosmeticId);
  const chosen = ownRows.map((row) => getCosmetic(row.cosmeticId));
  const owned = chosen.filter((cosmetic) => isCosmeticOwned(cosmetic, earnedIds));
  if (owned.length === chosen.length) return toEquippedCosmetics(owned);

  const entitlements = await loadEntitlements(database, userId, now);
  return toEquippedCosmetics(hasPass(entitlements, now.getTime()) ? chosen : owned);
}

export async function loadEquipped(
  database: Database,
  userId: string,
  now: Date,
): Promise<EquippedCosmetics> {
  return resolveEquipped(database, userId, await listEquippedRows(database, [userId]), now);
}

/** Gives each of `seats`, of a locked table, its player's back and faces. */
export async function applySeatCosmetics(
  seats: Seat[],
  { database, now }: Pick<TableTransaction, 'database' | 'now'>,
): Promise<void> {
  const userIds = seats.flatMap(({ player }) => (player ? [player.id] : []));
  const rows = await listEquippedRows(database, userIds);
  for (const seat of seats) {
    if (!seat.player) continue;
    const { back, face } = await resolveEquipped(database, seat.player.id, rows, now);
    seat.cosmeticIds = {
      back: back ?? getDefaultCardBackId(seat.player.avatarId),
      ...(face && { face }),
    };
  }
}
