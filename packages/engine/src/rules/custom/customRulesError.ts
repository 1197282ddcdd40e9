import type { SettingId } from './customRules';

/** `deck` stands for the deck's settings together, and `winCondition` for the win conditions. */
export type CustomRulesField = SettingId | 'baseGameId' | 'options' | 'deck' | 'winCondition';

export type CustomRulesErrorCode =
  | 'unknownBaseGame'
  | 'unknownSetting'
  | 'invalidOption'
  | 'invalidValue'
  | 'settingUnavailable'
  | 'outOfRange'
  | 'tooFewRanks'
  | 'tooFewSuits'
  | 'deckTooLarge'
  | 'deckTooSmall'
  | 'deckTooSmallWithTableCards'
  | 'handTooLarge'
  | 'kittyTooLarge'
  | 'cribTooLarge'
  | 'kingsRequired'
  | 'noCompleteSet'
  | 'openingUnreachable'
  | 'targetRequired'
  | 'trumpNotInDeck'
  | 'noCardPoints'
  | 'minAboveMax'
  | 'noWinCondition'
  | 'targetUnreachable'
  | 'stalls';

export interface CustomRulesError {
  field: CustomRulesField;
  code: CustomRulesErrorCode;
  /** The numbers that the error's text names. */
  params: Record<string, number>;
}

export function createError(
  field: CustomRulesField,
  code: CustomRulesErrorCode,
  params: Record<string, number> = {},
): CustomRulesError {
  return { field, code, params };
}
