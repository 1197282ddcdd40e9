import { MAX_INBOX_SIZE, type Invite, type InviteStatus } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { PLAYER_JSON } from '../users/userRepository';

export const RESEND_INTERVAL_MS = 60_000;
export const INVITE_RETENTION_MS = 7 * 24 * 3_600_000;

export interface StoredInvite extends Omit<Invite, 'sentAt' | 'customGameName'> {
  customGameName: string | null;
  tableId: string;
  sentAt: Date;
}

interface InviteKey {
  senderId: string;
  recipientId: string;
  tableId: string;
}

const INVITE_STATUS = sql<InviteStatus>`case
  when tables.status = 'closed' then 'closed'
  when exists (select from seats where table_id = tables.id and user_id = recipient_id)
    then 'joined'
  when tables.status <> 'lobby' then 'started'
  when exists (select from seats where table_id = tables.id and user_id is null and bot_level is null)
    then 'open'
  else 'full'
end`;

// A block deletes the friendship, so this also excludes blocked senders.
const IS_FROM_FRIEND = sql<boolean>`exists (
  select from friendships where friendships.status = 'accepted'
    and (user_a, user_b) in ((sender_id, recipient_id), (recipient_id, sender_id))
)`;

/** Returns false, and changes nothing, for a repeat within `RESEND_INTERVAL_MS`. */
export async function upsertInvite(
  database: Database,
  { senderId, recipientId, tableId }: InviteKey,
  now: Date,
): Promise<boolean> {
  const changes = { is_read: false, sent_at: now };
  const row = await database
    .insertInto('invites')
    .values({ sender_id: senderId, recipient_id: recipientId, table_id: tableId, ...changes })
    .onConflict((conflict) =>
      conflict
        .columns(['recipient_id', 'sender_id', 'table_id'])
        .doUpdateSet(changes)
        .where('invites.sent_at', '<=', new Date(now.getTime() - RESEND_INTERVAL_MS)),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Lists the recent invites from current friends, newest first. */
export function listInvites(
  database: Database,
  recipientId: string,
  now: Date,
): Promise<StoredInvite[]> {
  return database
    .selectFrom('invites')
    .innerJoin('tables', 'tables.id', 'invites.table_id')
    .innerJoin('users', 'users.id', 'sender_id')
    .select([
      'invites.id',
      'tables.id as tableId',
      'code as tableCode',
      'game_id as gameId',
      'is_read as isRead',
      'sent_at as sentAt',
      sql<string | null>`custom_game->>'name'`.as('customGameName'),
      PLAYER_JSON.as('sender'),
      INVITE_STATUS.as('status'),
    ])
    .where('recipient_id', '=', recipientId)
    .where('sent_at', '>', new Date(now.getTime() - INVITE_RETENTION_MS))
    .where(IS_FROM_FRIEND)
    .orderBy('sent_at', 'desc')
    .limit(MAX_INBOX_SIZE)
    .execute();
}

export async function markInvitesRead(
  database: Database,
  recipientId: string,
  inviteIds: string[],
): Promise<void> {
  await database
    .updateTable('invites')
    .set({ is_read: true })
    .where('recipient_id', '=', recipientId)
    .where('id', 'in', inviteIds)
    .execute();
}

export async function deleteInvite(
  database: Database,
  recipientId: string,
  inviteId: string,
): Promise<void> {
  await database
    .deleteFrom('invites')
    .where('recipient_id', '=', recipientId)
    .where('id', '=', inviteId)
    .execute();
}

export async function deleteExpiredInvites(
  database: Database,
  recipientId: string,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('invites')
    .where('recipient_id', '=', recipientId)
    .where('sent_at', '<=', new Date(now.getTime() - INVITE_RETENTION_MS))
    .execute();
}
