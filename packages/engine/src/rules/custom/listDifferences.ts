import { getGame } from '../../games/registry';
import type { OptionValue } from '../rules';
import { SETTING_IDS, type CustomRules, type RuleSettings, type SettingId } from './customRules';
import {
  getBaseRules,
  getInheritedSetting,
  getRuleSettings,
  getUnavailableOptions,
  isSettingEdited,
} from './ruleSettings';

type SettingDifferences = {
  [Id in SettingId]: { field: Id; baseValue: RuleSettings[Id]; value: RuleSettings[Id] };
};

export type RuleDifference =
  | SettingDifferences[SettingId]
  | { field: 'options'; optionId: string; baseValue: OptionValue; value: OptionValue };

function getSettingDifference<Id extends SettingId>(
  custom: CustomRules,
  field: Id,
): { [Key in Id]: { field: Key; baseValue: RuleSettings[Key]; value: RuleSettings[Key] } }[Id] {
  const baseValue = getInheritedSetting(custom, field);
  return { field, baseValue, value: getRuleSettings(custom)[field] };
}

/** Lists what differs from the base game: the settings in the editor's order, then the options. */
export function listDifferences(custom: CustomRules): RuleDifference[] {
  const differences: RuleDifference[] = SETTING_IDS.filter((id) => isSettingEdited(custom, id)).map(
    (id) => getSettingDifference(custom, id),
  );
  const defaultOptions = getGame(custom.baseGameId).defaultRules.options;
  const { options } = getBaseRules(custom);
  const unavailableOptions = getUnavailableOptions(custom);
  for (const [optionId, baseValue] of Object.entries(defaultOptions)) {
    const reason = unavailableOptions[optionId];
    // The difference of `ranks` is relative to the deck that the option selects.
    if (reason !== undefined && reason !== 'ranksOverridden') continue;
    const value = options[optionId] ?? baseValue;
    if (value !== baseValue) differences.push({ field: 'options', optionId, baseValue, value });
  }
  return differences;
}
