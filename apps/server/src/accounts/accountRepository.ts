import {
  FRIEND_CODE_LENGTH,
  type Language,
  type Settings,
  type UserResponse,
} from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { generateCode } from '../generateCode';
import { ApiError } from '../http/ApiError';

/** Throws `unauthorized` for a user who was deleted during the request. */
export async function loadUser(database: Database, userId: string): Promise<UserResponse> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!row) throw new ApiError('unauthorized');
  const { email, friend_code: friendCode, role, settings } = row;
  return {
    user: { id: row.id, displayName: row.display_name, avatarId: row.avatar_id },
    account: email === null || friendCode === null ? null : { email, friendCode, role },
    settings,
  };
}

export async function findUserId(
  database: Database,
  column: 'email' | 'friend_code',
  value: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where(column, '=', value)
    .executeTakeFirst();
  return row?.id;
}

async function generateFriendCode(database: Database): Promise<string> {
  const friendCode = generateCode(FRIEND_CODE_LENGTH);
  const ownerId = await findUserId(database, 'friend_code', friendCode);
  return ownerId === undefined ? friendCode : generateFriendCode(database);
}

export async function upgradeGuest(
  database: Database,
  guestId: string,
  email: string,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ email, is_guest: false, friend_code: await generateFriendCode(database) })
    .where('id', '=', guestId)
    .execute();
}

export async function updateLanguage(
  database: Database,
  userId: string,
  language: Language,
): Promise<void> {
  await database.updateTable('users').set({ language }).where('id', '=', userId).execute();
}

/** Merges key by key, so that two devices which change different settings both keep theirs. */
export async function mergeSettings(
  database: Database,
  userId: string,
  changes: Partial<Settings>,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ settings: sql`settings || ${JSON.stringify(changes)}::jsonb` })
    .where('id', '=', userId)
    .execute();
}

/** Every row that belongs to the user goes with it, by cascade. */
export async function deleteUserRow(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
