import {
  CUSTOM_RULES_LIMITS,
  MAX_MOVE_COUNT,
  MAX_SEAT_COUNT,
  type CustomRules,
  type SettingId,
} from '@card-table/engine';
import type { SaveGameRequest, SubmitGameRequest, VersionReference } from '@card-table/protocol';
import Joi from 'joi';
import { randomValueSchema, seatIndexSchema, uuidSchema } from '../http/validation';
import { moveRequestSchema } from '../matches/matchSchemas';

const MAX_INTEGER_COLUMN_VALUE = 2 ** 31 - 1;
const IDENTIFIER = /^[\w#-]{1,40}$/;
const { maxListLength, maxOptionCount } = CUSTOM_RULES_LIMITS;

const identifierSchema = Joi.string().pattern(IDENTIFIER, 'identifier');
const identifiersSchema = Joi.array().max(maxListLength).items(identifierSchema);
const textSchema = Joi.string().allow('');

export const versionSchema = Joi.number().integer().min(1).max(MAX_INTEGER_COLUMN_VALUE);

// These fix the shape, and so the nesting. `resolveCustomRules` judges the values.
const overrideSchemaKeys: Record<SettingId, Joi.Schema> = {
  ranks: identifiersSchema,
  suits: identifiersSchema,
  removedCards: identifiersSchema,
  copyCount: Joi.number(),
  jokerCount: Joi.number(),
  cardValues: Joi.object().max(maxListLength).pattern(IDENTIFIER, Joi.number()),
  rankOrder: identifiersSchema,
  trump: identifierSchema,
  direction: Joi.valid('clockwise', 'counterClockwise'),
  dealSize: Joi.number().allow('all'),
  minSeatCount: Joi.number(),
  maxSeatCount: Joi.number(),
  targetScore: Joi.number().allow(null),
  roundCount: Joi.number().allow(null),
  firstToEmptyHand: Joi.boolean(),
  mostTricks: Joi.boolean(),
};

// Strict, since a converted value would change the hash of the rules.
const customRulesSchema = Joi.object<CustomRules>({
  baseGameId: identifierSchema.required(),
  options: Joi.object()
    .max(maxOptionCount)
    .pattern(IDENTIFIER, [Joi.boolean(), Joi.number(), Joi.string()])
    .required(),
  overrides: Joi.object(overrideSchemaKeys).required(),
}).strict();

export const saveGameSchema = Joi.object<SaveGameRequest>({
  id: uuidSchema.required(),
  baseRevision: Joi.number().integer().allow(null).default(null),
  name: textSchema.required(),
  notes: textSchema.default(''),
  tips: Joi.array().items(textSchema).default([]),
  rules: customRulesSchema.required(),
});

export const versionReferenceSchema = Joi.object<VersionReference>({
  version: versionSchema.required(),
});

const loggedMoveSchema = Joi.object({
  seatIndex: seatIndexSchema.required(),
  move: moveRequestSchema.extract('move'),
});

export const submitGameSchema = Joi.object<SubmitGameRequest>({
  testMatch: Joi.object({
    rulesHash: Joi.string().required(),
    seatCount: Joi.number().integer().required(),
    seed: randomValueSchema.required(),
    nonces: Joi.array().max(MAX_SEAT_COUNT).items(randomValueSchema.allow(null)).required(),
    moves: Joi.array().max(MAX_MOVE_COUNT).items(loggedMoveSchema).required(),
  }).required(),
});
