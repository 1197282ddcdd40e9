import {
  HOUSE_RULE_SET_NAME_LIMITS,
  normalizeDisplayName,
  validateName,
  type HouseRuleSet,
  type RenameHouseRuleSetRequest,
} from '@card-table/protocol';
import Joi from 'joi';
import { uuidSchema } from '../http/validation';

export const houseRuleSetNameSchema = Joi.string().custom((input: string) => {
  const errorCode = validateName(input, HOUSE_RULE_SET_NAME_LIMITS);
  if (errorCode !== null) throw new Error(`it breaks the rule ${errorCode}`);
  return normalizeDisplayName(input);
});

export const houseRuleSetSchema = Joi.object<HouseRuleSet>({
  id: uuidSchema.required(),
  gameId: Joi.string().required(),
  name: houseRuleSetNameSchema.required(),
  // The engine checks each option against the values that the game offers.
  overrides: Joi.object().required(),
});

export const renameHouseRuleSetSchema = Joi.object<RenameHouseRuleSetRequest>({
  name: houseRuleSetNameSchema.required(),
});
