export * from './checkForStall';
export * from './customRules';
export type { CustomRulesError, CustomRulesErrorCode, CustomRulesField } from './customRulesError';
export type {
  CardValueScope,
  Customization,
  Setting,
  SettingDeclarations,
  UnavailableReason,
} from './declaration';
export { hashRules } from './hashRules';
export * from './listDifferences';
export * from './resolveCustomRules';
export * from './ruleSettings';
