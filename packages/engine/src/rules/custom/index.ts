export * from './checkForStall';
export * from './customRules';
export type { CustomRulesError, CustomRulesErrorCode, CustomRulesField } from './customRulesError';
export type {
  CardValueScope,
  Customization,
  JokerRole,
  Setting,
  SettingDeclarations,
  UnavailableReason,
} from './declaration';
export { getHandSize, listSpareCards } from './deckMeasures';
export { dropUnusedInvalidValues } from './dropUnusedInvalidValues';
export { hashJson, hashRules } from './hashRules';
export * from './listDifferences';
export * from './resolveCustomRules';
export * from './ruleSettings';
