import {
  MAX_INBOX_SIZE,
  type CustomGame,
  type GameNoticeKind,
  type Notice,
} from '@card-table/protocol';
import type { Database } from '../database/schema';

type NoticeContent = Pick<Notice, 'kind' | 'game' | 'name' | 'reason'>;

export interface StoredNotice extends Pick<Notice, 'id' | 'kind' | 'name'> {
  recipientId: string;
}

/** Also deletes the notices that no longer fit in the inbox. */
export async function insertNotice(
  transaction: Database,
  recipientId: string,
  { kind, game, name, reason }: NoticeContent,
  now: Date,
): Promise<StoredNotice> {
  const oldestIds = transaction
    .selectFrom('notices')
    .select('id')
    .where('recipient_id', '=', recipientId)
    .orderBy('sent_at', 'desc')
    .offset(MAX_INBOX_SIZE - 1);
  await transaction.deleteFrom('notices').where('id', 'in', oldestIds).execute();
  return transaction
    .insertInto('notices')
    .values({
      recipient_id: recipientId,
      kind,
      game_id: game?.id,
      base_id: game?.baseGameId,
      name,
      reason,
      sent_at: now,
    })
    .returning(['id', 'kind', 'name', 'recipient_id as recipientId'])
    .executeTakeFirstOrThrow();
}

/** Returns null for a game without an author. */
export async function insertGameNotice(
  transaction: Database,
  { id, name, rules, author }: CustomGame,
  { kind, reason = null }: { kind: GameNoticeKind; reason?: string | null },
  now: Date,
): Promise<StoredNotice | null> {
  if (!author) return null;
  const game = { id, baseGameId: rules.baseGameId };
  return insertNotice(transaction, author.id, { kind, game, name, reason }, now);
}

export async function listNotices(database: Database, userId: string): Promise<Notice[]> {
  const rows = await database
    .selectFrom('notices')
    .selectAll()
    .where('recipient_id', '=', userId)
    .orderBy('sent_at', 'desc')
    .limit(MAX_INBOX_SIZE)
    .execute();
  return rows.map(({ id, kind, name, reason, game_id: gameId, base_id: baseGameId, ...row }) => ({
    id,
    kind,
    game: gameId === null || baseGameId === null ? null : { id: gameId, baseGameId },
    name,
    reason,
    isRead: row.is_read,
    sentAt: row.sent_at.toISOString(),
  }));
}

export async function markNoticesRead(
  database: Database,
  userId: string,
  noticeIds: string[],
): Promise<void> {
  await database
    .updateTable('notices')
    .set({ is_read: true })
    .where('recipient_id', '=', userId)
    .where('id', 'in', noticeIds)
    .execute();
}

export async function deleteNotice(
  database: Database,
  userId: string,
  noticeId: string,
): Promise<void> {
  await database
    .deleteFrom('notices')
    .where('recipient_id', '=', userId)
    .where('id', '=', noticeId)
    .execute();
}
