import type { Context } from 'hono';
import type { HttpEnvironment } from '../http/environment';
import { readId } from '../http/validation';
import type { SeatReference } from './tableQueries';

/** Returns the table and the user of a `/tables/:id` request. Membership is not checked yet. */
export function readCaller(context: Context<HttpEnvironment>): SeatReference {
  return { tableId: readId(context, 'tableNotFound'), userId: context.var.userId };
}
