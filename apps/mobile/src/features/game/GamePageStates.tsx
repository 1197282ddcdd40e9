import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api';
import { BackButton, EmptyState, Screen, sizes, Skeleton, SkeletonGroup, spacing } from '../../ui';

export function GamePageSkeleton(): ReactNode {
  return (
    <Screen header={<BackButton />} footer={<Skeleton height={sizes.buttonHeight} />}>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={160} />
        <Skeleton height={32} width="60%" />
        <Skeleton height={16} width="40%" />
        <Skeleton height={sizes.touchTarget} />
        <Skeleton height={180} />
      </SkeletonGroup>
    </Screen>
  );
}

export function GameUnavailable({ reason }: { reason: 'gone' | 'unsupported' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<BackButton />}>
      <EmptyState
        illustration="search"
        title={t(`gamePage.custom.${reason}Title`)}
        message={t(`gamePage.custom.${reason}Message`)}
        action={{ label: t('gamePage.custom.browse'), onPress: () => router.dismissTo('/catalog') }}
      />
    </Screen>
  );
}

export function GameLoadError({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<BackButton />}>
      <EmptyState
        illustration={getErrorCode(error) === 'offline' ? 'offline' : 'error'}
        title={t('gamePage.custom.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
