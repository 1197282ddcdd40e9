import { excludeItems } from '../../collections/arrays';
import { findGame } from '../../games/registry';
import { resolveRules } from '../resolveRules';
import type { Rules } from '../rules';
import { buildRules } from './buildRules';
import { checkBounds } from './checkBounds';
import { checkRules } from './checkRules';
import { SETTING_IDS, type CustomRules } from './customRules';
import { createError, type CustomRulesError } from './customRulesError';
import { getRuleSettings } from './ruleSettings';

type CustomRulesResolution =
  { isValid: true; rules: Rules } | { isValid: false; errors: CustomRulesError[] };

function reject(...errors: CustomRulesError[]): CustomRulesResolution {
  return { isValid: false, errors };
}

function computeResolution(custom: CustomRules): CustomRulesResolution {
  const game = findGame(custom.baseGameId);
  if (!game) return reject(createError('baseGameId', 'unknownBaseGame'));
  // Ignoring a newer version's setting would play by other rules than the author's.
  if (excludeItems<string>(Object.keys(custom.overrides), SETTING_IDS).length > 0) {
    return reject(createError('baseGameId', 'unknownSetting'));
  }
  if (!resolveRules(game, custom.options).isValid) {
    return reject(createError('options', 'invalidOption'));
  }
  const boundErrors = checkBounds(custom.overrides, game.customization.settings);
  if (boundErrors.length > 0) return reject(...boundErrors);

  const { minSeatCount: min, maxSeatCount: max } = getRuleSettings(custom);
  if (min > max) return reject(createError('minSeatCount', 'minAboveMax', { min, max }));

  const rules = buildRules(game, custom);
  const errors = checkRules(game, rules);
  return errors.length > 0 ? reject(...errors) : { isValid: true, rules };
}

const resolutionCache = new WeakMap<CustomRules, CustomRulesResolution>();

/**
 * Returns the rules that a match of `custom.baseGameId` plays by, or what is wrong with `custom`.
 * It trusts the shape of `custom` but none of its values, and simulates nothing. The result is
 * cached for each `custom`, which must be immutable.
 */
export function resolveCustomRules(custom: CustomRules): CustomRulesResolution {
  const resolution = resolutionCache.get(custom) ?? computeResolution(custom);
  resolutionCache.set(custom, resolution);
  return resolution;
}
