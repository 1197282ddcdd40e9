import type { MiddlewareHandler } from 'hono';
import type { Database } from '../src/database/schema';
import { setRole } from '../src/moderation/roles';
import { MODERATORS_PATH } from './customGames';

/** Stands in for the server command, for tests that reach the server only over HTTP. */
export function createModeratorMiddleware(database: Database): MiddlewareHandler {
  return async (context, next) => {
    if (context.req.path !== MODERATORS_PATH) return next();
    const email = context.req.query('email') ?? '';
    return context.json({ isGranted: await setRole(database, email, 'moderator', new Date()) });
  };
}
