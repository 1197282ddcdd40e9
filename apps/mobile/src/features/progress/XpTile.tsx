import type { EventResult } from '@card-table/progression';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, spacing, surfaceStyle, Text } from '../../ui';
import { requestSync, useSyncErrorCode } from './syncState';
import { TierGain } from './TierGain';

function Notice({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </>
  );
}

function PendingContent(): ReactNode {
  const { t } = useTranslation();
  useEffect(() => requestSync(), []);
  if (useSyncErrorCode() !== null) {
    return (
      <Notice title={t('progress.match.pendingTitle')} message={t('progress.match.pending')} />
    );
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={22} width="60%" />
      <Skeleton height={13} width="80%" />
      <Skeleton height={6} />
    </SkeletonGroup>
  );
}

function ResultContent({ result }: { result: EventResult }): ReactNode {
  const { t } = useTranslation();
  if (!result.isApplied) {
    const limit = result.reason === 'customLimit' ? 'customLimit' : 'offlineLimit';
    return <Notice title={t('progress.match.noXp')} message={t(`progress.match.${limit}`)} />;
  }
  return (
    <>
      <Text variant="title" color="accent">
        {t('progress.xpGained', { xp: result.reward.xp })}
      </Text>
      <TierGain reward={result.reward} />
    </>
  );
}

/** End of game's tile with the XP that the match earned. */
export function XpTile({ result }: { result: EventResult | 'pending' }): ReactNode {
  return (
    <View accessible style={styles.tile}>
      {result === 'pending' ? <PendingContent /> : <ResultContent result={result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaceStyle,
    flexGrow: 1,
    flexBasis: 136,
    justifyContent: 'center',
    gap: 2,
    padding: spacing.md,
  },
  skeleton: { gap: 9 },
});
