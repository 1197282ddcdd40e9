import type { Context } from 'hono';
import type { HttpEnvironment } from '../http/environment';
import { readId } from '../http/validation';
import type { Viewer } from './viewer';

/** Returns the table and the user of a `/tables/:id` request. Membership is not checked yet. */
export function readCaller(context: Context<HttpEnvironment>): Viewer {
  const { id: sessionId, userId } = context.get('session');
  return { tableId: readId(context, 'tableNotFound'), userId, sessionId };
}
