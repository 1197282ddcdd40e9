import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';
import { openSignIn } from './openSignIn';

interface SignInPromptProps {
  title: string;
  message: string;
  /** Runs before Sign in opens. A sheet closes itself here, or it would cover that screen. */
  onOpen?: () => void;
}

/** Replaces content that needs an account. */
export function SignInPrompt({ title, message, onOpen }: SignInPromptProps): ReactNode {
  const { t } = useTranslation();

  function handlePress(): void {
    onOpen?.();
    openSignIn();
  }

  return (
    <EmptyState
      illustration="friends"
      title={title}
      message={message}
      action={{ label: t('account.signIn.title'), onPress: handlePress }}
    />
  );
}
