import { MAX_BODY_BYTES } from '@card-table/protocol';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './ApiError';

const measureBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError('payloadTooLarge', { maxBytes: MAX_BODY_BYTES });
  },
});

/**
 * `bodyLimit` wraps the body in a web stream, which is costly on the move path. Node's parser
 * already holds a body to its Content-Length, so a small declared length needs no measuring.
 */
export const limitBodySize: MiddlewareHandler = (context, next) => {
  const declaredLength = Number(context.req.header('Content-Length'));
  return declaredLength <= MAX_BODY_BYTES ? next() : measureBody(context, next);
};
