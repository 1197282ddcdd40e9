import type { Language } from '@card-table/protocol';
import type { Database } from '../database/schema';

interface PushTarget {
  token: string;
  language: Language;
}

/** A token names one device, so it moves to the latest session that registers it. */
export async function savePushToken(
  database: Database,
  sessionId: string,
  token: string,
): Promise<void> {
  await database
    .insertInto('push_tokens')
    .values({ token, session_id: sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ session_id: sessionId }))
    .execute();
  await database
    .deleteFrom('push_tokens')
    .where('session_id', '=', sessionId)
    .where('token', '<>', token)
    .execute();
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('push_tokens').where('token', '=', token).execute();
}

/** Lists the devices that are signed in as `userId`. */
export function listPushTargets(database: Database, userId: string): Promise<PushTarget[]> {
  return database
    .selectFrom('push_tokens')
    .innerJoin('sessions', 'sessions.id', 'session_id')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['token', 'language'])
    .where('user_id', '=', userId)
    .where('revoked_at', 'is', null)
    .execute();
}
