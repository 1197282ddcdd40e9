import { usePathname, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, EmptyState, Screen, type ButtonProps } from '../../ui';
import { navigateHome } from '../lobby/tableNavigation';

interface CrashScreenProps extends ErrorBoundaryProps {
  message?: string;
  retryLabel?: string;
  /** Ways out, for an error that a retry does not clear. */
  exitActions?: ButtonProps[];
}

/** By itself it is the root layout's boundary, where no navigator is left to exit with. */
export function CrashScreen(props: CrashScreenProps): ReactNode {
  const { t } = useTranslation();
  const {
    message = t('common.crash.message'),
    retryLabel = t('common.retry'),
    exitActions,
  } = props;
  const footer = exitActions && (
    <ButtonRow>
      {exitActions.map((action) => (
        <Button key={action.label} variant="secondary" {...action} />
      ))}
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={message}
        action={{ label: retryLabel, onPress: () => void props.retry() }}
      />
    </Screen>
  );
}

/** Replaces one screen. The navigation stack and the other screens keep their state. */
export function RouteCrashScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const isHome = usePathname() === '/';
  const exitActions = [{ label: t('common.goHome'), onPress: navigateHome }];
  return <CrashScreen {...props} exitActions={isHome ? undefined : exitActions} />;
}
