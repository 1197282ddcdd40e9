import type { LeaderboardEntry } from '@card-table/protocol';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, FittedText, Laurel, radii, spacing, Text } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';
import { getEntryLabel, getEntryName } from './EntryRow';

/** From left to right. */
const STEPS = [
  { rank: 2, height: 52, fill: ['#E3E9EC', '#AEBBC2'] },
  { rank: 1, height: 72, fill: [colors.accentLight, colors.accentDark] },
  { rank: 3, height: 38, fill: ['#E8B088', '#C98553'] },
] as const;

export const PODIUM_SIZE = STEPS.length;

const AVATAR_SIZE = 52;
const LAUREL_SIZE = 92;

function PodiumEntry({ entry, isOwn }: { entry: LeaderboardEntry; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const isFirst = entry.rank === 1;
  return (
    <View accessible aria-label={getEntryLabel(t, entry, isOwn)}>
      <View style={isFirst ? styles.laurel : styles.avatar}>
        {isFirst && (
          <View style={StyleSheet.absoluteFill}>
            <Laurel size={LAUREL_SIZE} />
          </View>
        )}
        <Avatar avatarId={entry.player.avatarId} size={AVATAR_SIZE} />
      </View>
      <Text variant="bodyStrong" align="center" numberOfLines={1}>
        {getEntryName(t, entry, isOwn)}
      </Text>
      <FittedText variant="caption" align="center" isTabular>
        {t('leaderboards.pointCount', { count: entry.points })}
      </FittedText>
    </View>
  );
}

interface PodiumProps {
  /** In rank order, from rank 1. */
  entries: LeaderboardEntry[];
  ownId: string | undefined;
}

export function Podium({ entries, ownId }: PodiumProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MatPanel style={styles.panel}>
      {STEPS.map(({ rank, height, fill }) => {
        const entry = entries[rank - 1];
        return (
          <View key={rank} style={styles.column}>
            {entry && <PodiumEntry entry={entry} isOwn={entry.player.id === ownId} />}
            <LinearGradient aria-hidden colors={fill} style={[styles.step, { minHeight: height }]}>
              <Text variant="title" color="onAccent">
                {t('leaderboards.rank', { rank })}
              </Text>
            </LinearGradient>
          </View>
        );
      })}
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 0,
    paddingHorizontal: spacing.md,
    marginBottom: spacing.sm,
  },
  column: { flex: 1, gap: spacing.sm },
  avatar: { alignSelf: 'center', marginBottom: spacing.xs },
  laurel: {
    alignSelf: 'center',
    width: LAUREL_SIZE,
    height: LAUREL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
});
