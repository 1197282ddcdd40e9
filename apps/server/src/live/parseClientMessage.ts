import type { ClientMessage } from '@card-table/protocol';
import Joi from 'joi';
import { ApiError } from '../http/ApiError';
import { parseJson, uuidSchema, validateInput } from '../http/validation';

const clientMessageSchema = Joi.alternatives<ClientMessage>(
  Joi.object({ type: Joi.valid('ping', 'unsubscribe').required() }),
  Joi.object({
    type: Joi.valid('auth').required(),
    token: Joi.string().required(),
    protocolVersion: Joi.number().integer().min(0),
  }),
  Joi.object({ type: Joi.valid('subscribe').required(), tableId: uuidSchema.required() }),
);

export function parseClientMessage(frame: unknown): ClientMessage {
  if (typeof frame !== 'string') throw new ApiError('invalidRequest');
  return validateInput(clientMessageSchema, parseJson(frame));
}
