import { BOT_SPEEDS } from '@card-table/engine';
import {
  LANGUAGE_SETTINGS,
  LANGUAGES,
  parseEmail,
  parseEmailCode,
  REDUCED_MOTION_MODES,
  type EmailCodeRequest,
  type Settings,
  type VerifyCodeRequest,
} from '@card-table/protocol';
import Joi from 'joi';
import { randomValueSchema } from '../http/validation';

function createParsedSchema(parseInput: (input: string) => string | null): Joi.StringSchema {
  return Joi.string()
    .required()
    .custom((input: string, helpers) => parseInput(input) ?? helpers.error('any.invalid'));
}

export const languageSchema = Joi.string().valid(...LANGUAGES);

const emailCodeKeys = {
  email: createParsedSchema(parseEmail),
  language: languageSchema,
};

export const emailCodeSchema = Joi.object<EmailCodeRequest>(emailCodeKeys);

export const verifyCodeSchema = Joi.object<VerifyCodeRequest>({
  ...emailCodeKeys,
  code: createParsedSchema(parseEmailCode),
  deviceId: randomValueSchema,
});

export interface DeletionOptions {
  /** Otherwise the user's published games stay in the catalog, without an author. */
  removePublishedGames: boolean;
}

export const deletionOptionsSchema = Joi.object<DeletionOptions>({
  removePublishedGames: Joi.boolean().default(false),
});

export const settingsSchema = Joi.object<Settings, true>({
  language: Joi.string().valid(...LANGUAGE_SETTINGS),
  music: Joi.boolean(),
  sounds: Joi.boolean(),
  vibration: Joi.boolean(),
  fourColorDeck: Joi.boolean(),
  latinSuits: Joi.boolean(),
  botSpeed: Joi.string().valid(...BOT_SPEEDS),
  reducedMotion: Joi.string().valid(...REDUCED_MOTION_MODES),
});
