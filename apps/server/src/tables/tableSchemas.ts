import { BOT_LEVELS } from '@card-table/engine';
import {
  EMOJI_IDS,
  TURN_TIMEOUT_CHOICES,
  type AddBotsRequest,
  type CreateTableRequest,
  type EmojiRequest,
  type JoinTableRequest,
  type ReadyRequest,
  type StartMatchRequest,
  type SwapSeatsRequest,
  type UpdateTableRequest,
} from '@card-table/protocol';
import Joi from 'joi';
import { seatIndexSchema } from '../http/validation';

/** Leaves room for a pasted share message. */
const MAX_CODE_INPUT_LENGTH = 1_000;

const botLevelSchema = Joi.string().valid(...BOT_LEVELS);
const turnTimeoutSchema = Joi.valid(...TURN_TIMEOUT_CHOICES);

export const createTableSchema = Joi.object<CreateTableRequest>({
  gameId: Joi.string().required(),
  seatCount: Joi.number().integer(),
  turnTimeoutSeconds: turnTimeoutSchema,
  // The engine checks each option against the values that the game offers.
  houseRules: Joi.object(),
});

export const joinTableSchema = Joi.object<JoinTableRequest>({
  code: Joi.string().max(MAX_CODE_INPUT_LENGTH).required(),
});

export const updateTableSchema = Joi.object<UpdateTableRequest>({
  turnTimeoutSeconds: turnTimeoutSchema.required(),
});

export const readySchema = Joi.object<ReadyRequest>({ isReady: Joi.boolean().required() });

export const addBotsSchema = Joi.object<AddBotsRequest>({
  botLevel: botLevelSchema.required(),
  seatIndex: seatIndexSchema,
});

export const swapSeatsSchema = Joi.object<SwapSeatsRequest>({
  firstSeatIndex: seatIndexSchema.required(),
  secondSeatIndex: seatIndexSchema.required(),
});

export const startMatchSchema = Joi.object<StartMatchRequest>({ botLevel: botLevelSchema });

export const emojiSchema = Joi.object<EmojiRequest>({
  emojiId: Joi.string()
    .valid(...EMOJI_IDS)
    .required(),
});
