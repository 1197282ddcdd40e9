import { BOT_LEVELS } from '@card-table/engine';
import {
  EMOJI_IDS,
  TURN_TIMEOUT_CHOICES,
  type AddBotsRequest,
  type CreateTableRequest,
  type DisplayRequest,
  type EmojiRequest,
  type JoinTableRequest,
  type PauseRequest,
  type ReadyRequest,
  type RematchRequest,
  type StartMatchRequest,
  type SwapSeatsRequest,
  type TakeoverAnswer,
  type TakeoverRequest,
  type UpdateTableRequest,
} from '@card-table/protocol';
import Joi from 'joi';
import { houseRuleSetNameSchema } from '../houseRuleSets/houseRuleSetSchemas';
import { seatIndexSchema, uuidSchema } from '../http/validation';

/** Leaves room for a pasted share message. */
const MAX_CODE_INPUT_LENGTH = 1_000;

const codeSchema = Joi.string().max(MAX_CODE_INPUT_LENGTH).required();
const botLevelSchema = Joi.string().valid(...BOT_LEVELS);
const turnTimeoutSchema = Joi.valid(...TURN_TIMEOUT_CHOICES);

export const createTableSchema = Joi.object<CreateTableRequest>({
  gameId: Joi.string().required(),
  seatCount: Joi.number().integer(),
  turnTimeoutSeconds: turnTimeoutSchema,
  // The engine checks each option against the values that the game offers.
  houseRules: Joi.object(),
  houseRuleSetName: houseRuleSetNameSchema,
  customGameId: uuidSchema,
});

export const joinTableSchema = Joi.object<JoinTableRequest>({
  code: codeSchema,
  canWait: Joi.boolean(),
});

export const displayRequestSchema = Joi.object<DisplayRequest>({ code: codeSchema });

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

export const rematchSchema = Joi.object<RematchRequest>({ dropsVacatedSeats: Joi.boolean() });

export const pauseSchema = Joi.object<PauseRequest>({ isPaused: Joi.boolean().required() });

export const takeoverRequestSchema = Joi.object<TakeoverRequest>({
  seatIndex: seatIndexSchema.allow(null).required(),
});

export const takeoverAnswerSchema = Joi.object<TakeoverAnswer>({
  isApproved: Joi.boolean().required(),
});

export const emojiSchema = Joi.object<EmojiRequest>({
  emojiId: Joi.string()
    .valid(...EMOJI_IDS)
    .required(),
});
