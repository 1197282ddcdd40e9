import { getGame } from '../../games/registry';
import { checkCardValues } from './checkBounds';
import type { CustomRules } from './customRules';
import { getSettingDeclarations } from './ruleSettings';

/**
 * Drops the invalid entries of `cardValues` while a round goal replaces the scoring, since no
 * control can then correct them. Returns `custom` itself when there is none.
 */
export function dropUnusedInvalidValues(custom: CustomRules): CustomRules {
  const bounds = getGame(custom.baseGameId).customization.settings.cardValues;
  if (!bounds.isAvailable || getSettingDeclarations(custom).cardValues.isAvailable) return custom;

  const entries = Object.entries(custom.overrides.cardValues ?? {});
  const validEntries = entries.filter(
    ([key, value]) => checkCardValues('cardValues', { [key]: value }, bounds).length === 0,
  );
  if (validEntries.length === entries.length) return custom;
  const cardValues = Object.fromEntries(validEntries);
  return { ...custom, overrides: { ...custom.overrides, cardValues } };
}
