import { ALL_CARDS, MOVE_ACTIONS, RANKS, SUITS, type Move } from '@card-table/engine';
import type { MoveRequest, NonceRequest } from '@card-table/protocol';
import Joi from 'joi';
import { randomValueSchema, uuidSchema } from '../http/validation';

const MAX_CARD_CODE_LENGTH = 8;
const MOVE_ID = /^[\w-]{1,64}$/;
const PRINTABLE_ASCII_NAME = /^[ -~]{1,64}$/;

// The engine decides whether a code names a card that the seat may use.
const cardsSchema = Joi.array().items(Joi.string().max(MAX_CARD_CODE_LENGTH)).max(ALL_CARDS.length);
const indexSchema = Joi.number().integer().min(0);

const detailSchemas: Record<Exclude<keyof Move, 'action' | 'cards'>, Joi.Schema> = {
  targetCards: cardsSchema,
  choice: Joi.string().pattern(PRINTABLE_ASCII_NAME, 'name'),
  bidValue: Joi.number(),
  suit: Joi.valid(...SUITS),
  claimedRank: Joi.valid(...RANKS),
  meldIndex: indexSchema,
  slotIndex: indexSchema,
};

// Joi runs a key's schema even when the key is absent, as most details are, but not a pattern's.
const moveSchema = Object.entries(detailSchemas).reduce(
  (schema, [key, detailSchema]) => schema.pattern(Joi.valid(key), detailSchema),
  Joi.object({ action: Joi.valid(...MOVE_ACTIONS).required(), cards: cardsSchema.default([]) }),
);

export const moveRequestSchema = Joi.object<MoveRequest>({
  moveId: Joi.string().pattern(MOVE_ID, 'move id').required(),
  promptId: indexSchema.required(),
  move: moveSchema.required(),
  matchId: uuidSchema,
});

export const nonceRequestSchema = Joi.object<NonceRequest>({
  matchId: uuidSchema.required(),
  nonce: randomValueSchema.required(),
});
