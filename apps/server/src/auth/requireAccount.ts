import type { MiddlewareHandler } from 'hono';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';

/** Refuses guests. Runs after `requireSession`. */
export const requireAccount: MiddlewareHandler<HttpEnvironment> = (context, next) => {
  if (context.var.session.isGuest) throw new ApiError('accountRequired');
  return next();
};
