import type { MiddlewareHandler } from 'hono';
import Joi from 'joi';
import { readBody } from './validation';

const emptyBodySchema = Joi.object({});

/** For a write that takes no body. It accepts an absent body and `{}`. */
export const refuseBody: MiddlewareHandler = async (context, next) => {
  await readBody(context, emptyBodySchema);
  await next();
};
