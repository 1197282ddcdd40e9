import type { Game, OptionSelection, OptionValue } from '@card-table/engine';
import type { TFunction } from 'i18next';

import { getGameText } from '../../i18n';
import type { OptionText } from '../../i18n/gameText';

export interface HouseRule extends OptionText {
  id: string;
  offeredValues: OptionValue[];
}

/** Returns the game's options other than the match length, with their text. */
export function listHouseRules(game: Game): HouseRule[] {
  const optionTexts = getGameText(game.id).options;
  return Object.entries(game.optionValues)
    .filter(([id]) => id !== 'matchLength')
    .map(([id, offeredValues]) => {
      const text = optionTexts[id];
      if (!text) throw new Error(`option "${id}" of gameId "${game.id}" has no text`);
      return { ...text, id, offeredValues };
    });
}

export function getValueLabel(t: TFunction, rule: HouseRule, value: OptionValue): string {
  if (typeof value === 'boolean') return value ? t('common.on') : t('common.off');
  return rule.values?.[value] ?? String(value);
}

export function getMatchLengthLabel(game: Game, matchLength: OptionValue): string {
  return getGameText(game.id).matchLengths[String(matchLength)] ?? String(matchLength);
}

interface ChangedRule {
  label: string;
  /** Absent for a rule that is switched off, since its description would not hold. */
  description?: string;
}

/** Describes each house rule in `options` that differs from the game's default. */
export function listChangedRules(
  t: TFunction,
  game: Game,
  options: OptionSelection,
): ChangedRule[] {
  return listHouseRules(game).flatMap((rule) => {
    const value = options[rule.id];
    if (value === undefined || value === game.defaultRules.options[rule.id]) return [];
    const labelWithValue = t('setup.ruleWithValue', {
      rule: rule.label,
      value: getValueLabel(t, rule, value),
    });
    return {
      label: value === true ? rule.label : labelWithValue,
      description: value === false ? undefined : rule.description,
    };
  });
}
