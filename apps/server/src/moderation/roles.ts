import type { Role } from '@card-table/protocol';
import type { MiddlewareHandler } from 'hono';
import { loadUser } from '../accounts/accountRepository';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { logAction } from './actionLog';

/** Reads the role on every request, so that revoking it takes effect at once. */
export function requireModerator(database: Database): MiddlewareHandler<HttpEnvironment> {
  return async (context, next) => {
    const { account } = await loadUser(database, context.var.userId);
    if (account?.role !== 'moderator') throw new ApiError('notModerator');
    await next();
  };
}

/** Returns false when no account has `email`. */
export function setRole(
  database: Database,
  email: string,
  role: Role,
  now: Date,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ role })
      .where('email', '=', email)
      .returning(['id', 'display_name'])
      .executeTakeFirst();
    if (!user) return false;
    await logAction(transaction, {
      action: role === 'moderator' ? 'grantRole' : 'revokeRole',
      player_id: user.id,
      subject_name: user.display_name,
      created_at: now,
    });
    return true;
  });
}

export async function listModeratorEmails(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('email')
    .where('role', '=', 'moderator')
    .orderBy('email')
    .execute();
  return rows.flatMap(({ email }) => email ?? []);
}
