import { MAX_SEAT_COUNT } from '@card-table/engine';
import { RANDOM_VALUE_BYTES, type ErrorCode } from '@card-table/protocol';
import type { Context } from 'hono';
import Joi from 'joi';
import secureJson from 'secure-json-parse';
import { ApiError } from './ApiError';

// Joi's own `uuid` also accepts bracketed forms that PostgreSQL rejects.
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const uuidSchema = Joi.string().pattern(UUID, 'UUID');
export const randomValueSchema = Joi.string()
  .hex()
  .length(RANDOM_VALUE_BYTES * 2)
  .lowercase();
export const seatIndexSchema = Joi.number().integer().min(0).less(MAX_SEAT_COUNT);

export function validateInput<Value>(schema: Joi.Schema<Value>, input: unknown): Value {
  const result = schema.validate(input);
  if (!result.error) return result.value;
  const field = result.error.details[0]?.path.join('.');
  throw new ApiError('invalidRequest', { field, reason: result.error.message });
}

/** Also refuses `__proto__` keys, which would pass validation as inherited properties. */
export function parseJson(text: string): unknown {
  try {
    return secureJson.parse(text);
  } catch {
    throw new ApiError('invalidRequest', { reason: 'The body is not valid JSON' });
  }
}

/** An absent body is validated as `{}`. */
export async function readBody<Body>(context: Context, schema: Joi.Schema<Body>): Promise<Body> {
  const text = await context.req.text();
  return validateInput(schema, text === '' ? {} : parseJson(text));
}

/** Returns the `:id` path parameter. A malformed id names nothing, hence `notFoundCode`. */
export function readId(context: Context, notFoundCode: ErrorCode): string {
  const id = context.req.param('id');
  if (id === undefined || !UUID.test(id)) throw new ApiError(notFoundCode);
  return id;
}
