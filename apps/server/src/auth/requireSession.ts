import type { MiddlewareHandler } from 'hono';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import type { SessionService } from './SessionService';

const BEARER_CREDENTIALS = /^Bearer +(\S+)$/i;

export function requireSession(sessions: SessionService): MiddlewareHandler<HttpEnvironment> {
  return async (context, next) => {
    const token = BEARER_CREDENTIALS.exec(context.req.header('Authorization') ?? '')?.[1];
    if (token === undefined) throw new ApiError('unauthorized');
    const session = await sessions.authenticate(token);
    context.set('userId', session.userId);
    await next();
  };
}
