import type { CustomRulesError, CustomRulesField } from '@card-table/engine';
import { validateGameText, type GameText } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import { FIELD_STEP_IDS, type StepId } from './editorSteps';

export type EditorField = CustomRulesField | keyof GameText;

/** Something that blocks saving. */
export interface Problem {
  field: EditorField;
  stepId: StepId;
  message: string;
}

export function formatRulesError(
  t: TFunction,
  { code, params }: { code: string; params: CustomRulesError['params'] },
): string {
  // A newer server can send a code that this app has no text for.
  const defaultValue = t('errors.invalidCustomRules');
  return t(`customRules.errors.${code}`, { defaultValue, count: params.count, replace: params });
}

export function listProblems(
  t: TFunction,
  rulesErrors: CustomRulesError[],
  text: GameText,
): Problem[] {
  const rulesProblems = rulesErrors.map((error) => ({
    field: error.field,
    stepId: FIELD_STEP_IDS[error.field],
    message: formatRulesError(t, error),
  }));
  const textProblems = validateGameText(text).map(({ field, problem, limit = 0 }) => ({
    field,
    stepId: 'text' as const,
    message: t(`editor.text.errors.${problem}`, { limit }),
  }));
  return [...rulesProblems, ...textProblems];
}
