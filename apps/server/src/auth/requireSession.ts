import type { Context, MiddlewareHandler } from 'hono';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import type { SessionService } from './SessionService';

const BEARER_CREDENTIALS = /^Bearer +(\S+)$/i;

export function readBearerToken(context: Context): string | undefined {
  return BEARER_CREDENTIALS.exec(context.req.header('Authorization') ?? '')?.[1];
}

export function requireSession(sessions: SessionService): MiddlewareHandler<HttpEnvironment> {
  return async (context, next) => {
    const token = readBearerToken(context);
    if (token === undefined) throw new ApiError('unauthorized');
    const session = await sessions.authenticate(token);
    context.set('userId', session.userId);
    context.set('session', session);
    await next();
  };
}
