import { ERROR_STATUSES, type ErrorResponse } from '@card-table/protocol';
import type { Context, ErrorHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from '../database/transientErrors';
import { ApiError } from './ApiError';

export function respondWithError(context: Context, { detail }: ApiError): Response {
  const { retryAfterSeconds } = detail.params;
  if (typeof retryAfterSeconds === 'number') context.header('Retry-After', `${retryAfterSeconds}`);
  return context.json({ error: detail } satisfies ErrorResponse, ERROR_STATUSES[detail.code]);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) return respondWithError(context, error);
    if (isTransientDatabaseError(error)) {
      logger.warn({ err: error, route: routePath(context) }, 'Request interrupted');
      return respondWithError(context, new ApiError('serviceUnavailable'));
    }
    logger.error({ err: error, route: routePath(context) }, 'Request failed');
    return respondWithError(context, new ApiError('internalError'));
  };
}
