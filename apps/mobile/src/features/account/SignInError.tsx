import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorCode, getErrorMessage, isTransientError } from '../../api';
import { MatError } from '../lobby/MatError';

export function isSignInUnavailable(error: Error | null): boolean {
  return error !== null && (isTransientError(error) || getErrorCode(error) === 'mailUnavailable');
}

export function SignInError({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();

  if (isSignInUnavailable(error)) {
    return (
      <MatError
        message={t('account.signIn.unavailable.title')}
        detail={t('account.signIn.unavailable.message')}
      />
    );
  }
  if (error instanceof ApiError && error.code === 'codeIncorrect') {
    const count = Number(error.params.remainingAttempts);
    return <MatError message={t('account.code.incorrect', { count })} />;
  }
  const isSeatConflict = getErrorCode(error) === 'alreadyInMatch';
  return (
    <MatError
      message={isSeatConflict ? t('account.signIn.seatConflict') : getErrorMessage(error)}
    />
  );
}
