import { listEquippedCosmetics } from '@card-table/progression';
import type { EquippedCosmetics, EquipRequest } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { findPlayerSeat } from '../tables/table';
import { findActiveTable } from '../tables/tableQueries';
import type { TableTransaction } from '../tables/TableStore';
import { markPlayerSeen } from '../users/userRepository';
import { saveChoices, saveDeclaredIds } from './cosmeticRepository';
import { applySeatCosmetics, loadEquipped } from './equipped';

/** Saves the choices and shows them at the user's table. A locked one rolls all of them back. */
export async function equipCosmetics(
  userId: string,
  { earnedIds = [], ...changes }: EquipRequest,
  transaction: TableTransaction,
): Promise<EquippedCosmetics> {
  const { database, now } = transaction;
  // Locks the user's row, which comes before the table's in the lock order.
  await markPlayerSeen(database, userId, now);
  const activeTable = await findActiveTable(database, userId);
  const seat = activeTable && findPlayerSeat(await transaction.lockTable(activeTable.id), userId);

  await saveChoices(database, userId, changes);
  await saveDeclaredIds(database, userId, earnedIds);
  const equipped = await loadEquipped(database, userId, now);
  const locked = listEquippedCosmetics(changes).find(({ type }) => equipped[type] === null);
  if (locked) throw new ApiError('cosmeticLocked', { cosmeticId: locked.id });

  if (seat) await applySeatCosmetics([seat], transaction);
  return equipped;
}
