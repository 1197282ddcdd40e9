import { createRange } from '@card-table/engine';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api';
import {
  Banner,
  EmptyState,
  Panel,
  radii,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
} from '../../ui';

const SKELETON_ROW_COUNT = 4;

export function PlayerListSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Panel>
        {createRange(SKELETON_ROW_COUNT).map((index) => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={sizes.touchTarget}
              height={sizes.touchTarget}
              borderRadius={radii.pill}
            />
            <View style={styles.lines}>
              <Skeleton width="55%" height={14} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </Panel>
    </SkeletonGroup>
  );
}

/** Replaces a list that has never loaded. */
export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={getErrorCode(error) === 'offline' ? 'offline' : 'error'}
      title={t('friends.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** Precedes a cached list that could not be refreshed. */
export function StaleBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return <Banner icon={CloudOff} tone="danger" message={t('friends.stale')} onRetry={onRetry} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
});
