import { i18n } from '../i18n';
import { errors } from '../i18n/en/errors';
import { showToast } from '../ui';
import { getErrorCode } from './apiError';

function hasOwnMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns the text that explains a failed request to the player. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return i18n.t(`errors.${hasOwnMessage(code) ? code : 'internalError'}`);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
