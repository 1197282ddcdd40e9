import type { LeaderboardEntry } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Avatar, colors, FittedText, radii, spacing, Text, useWindowLayout } from '../../ui';

const AVATAR_SIZE = 38;

export function getEntryName(t: TFunction, { player }: LeaderboardEntry, isOwn: boolean): string {
  return isOwn ? t('leaderboards.you', { name: player.displayName }) : player.displayName;
}

export function getEntryLabel(t: TFunction, entry: LeaderboardEntry, isOwn: boolean): string {
  const name = getEntryName(t, entry, isOwn);
  return t('leaderboards.entryLabel', { rank: entry.rank, name, count: entry.points });
}

interface EntryRowProps {
  entry: LeaderboardEntry;
  isOwn: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EntryRow({ entry, isOwn, style }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { rank, player, points, winCount } = entry;
  const { isNarrow } = useWindowLayout();
  const wins = t('leaderboards.winCount', { count: winCount });
  return (
    <View
      accessible
      aria-label={getEntryLabel(t, entry, isOwn)}
      accessibilityHint={wins}
      style={[styles.row, isNarrow && styles.narrowRow, isOwn && styles.own, style]}
    >
      <Text
        variant="bodyStrong"
        color={isOwn ? 'accent' : 'textMuted'}
        align="center"
        isTabular
        style={styles.rank}
      >
        {t('leaderboards.rank', { rank })}
      </Text>
      <Avatar avatarId={player.avatarId} size={AVATAR_SIZE} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {isNarrow ? player.displayName : getEntryName(t, entry, isOwn)}
        </Text>
        <FittedText variant="caption" color={isOwn ? 'textSecondary' : 'textMuted'}>
          {wins}
        </FittedText>
      </View>
      <Text variant="heading" color={isOwn ? 'accent' : 'textPrimary'} isTabular>
        {t('leaderboards.points', { points })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  narrowRow: { gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.md },
  own: { backgroundColor: colors.accentTint },
  rank: { minWidth: spacing.xl },
  labels: { flex: 1 },
});
