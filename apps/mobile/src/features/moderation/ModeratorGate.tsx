import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../state';
import { EmptyState, Screen, ScreenHeader } from '../../ui';

export function useIsModerator(): boolean {
  return useAccount()?.role === 'moderator';
}

/** For a link that anyone can open. The server checks the role on every request. */
export function ModeratorGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useIsModerator()) return children;
  return (
    <Screen header={<ScreenHeader title={t('moderation.title')} />}>
      <EmptyState
        illustration="search"
        title={t('moderation.restricted.title')}
        message={t('moderation.restricted.message')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
