import { i18n } from '../i18n';
import type { errors } from '../i18n/en/errors';
import { showToast } from '../ui';
import { ApiError, getErrorCode } from './apiError';

const MINUTE_SECONDS = 60;

function hasOwnMessage(code: string): code is keyof typeof errors {
  return i18n.exists(`errors.${code}`);
}

function getRetryAfterMessage(seconds: number): string {
  if (seconds < MINUTE_SECONDS) return i18n.t('common.retryAfter.seconds', { count: seconds });
  return i18n.t('common.retryAfter.minutes', { count: Math.ceil(seconds / MINUTE_SECONDS) });
}

/** Returns the text that explains a failed request to the player. */
export function getErrorMessage(error: unknown): string {
  const retryAfterSeconds = error instanceof ApiError && error.params.retryAfterSeconds;
  if (typeof retryAfterSeconds === 'number') return getRetryAfterMessage(retryAfterSeconds);
  const code = getErrorCode(error);
  return i18n.t(`errors.${hasOwnMessage(code) ? code : 'internalError'}`);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
