import type { LeaderboardEntry } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, Text } from '../../ui';
import { EntryRow } from './EntryRow';

/** The player's own row, which stays below the list. A null `entry` is an unranked player. */
export function PinnedRank({ entry }: { entry: LeaderboardEntry | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="own-rank" style={styles.frame}>
      {entry ? (
        <EntryRow entry={entry} isOwn />
      ) : (
        <Text variant="captionStrong" color="textSecondary" align="center" style={styles.unranked}>
          {t('leaderboards.unranked')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
  unranked: { padding: spacing.lg },
});
