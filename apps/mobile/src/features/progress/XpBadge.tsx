import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, Text } from '../../ui';
import { useMatchResult } from './useMatchResult';

/**
 * The match's XP in the screen's top right corner, for a window in which `XpTile` is scrolled out
 * of view. A screen reader reads the tile instead.
 */
export function XpBadge({ matchId }: { matchId?: string }): ReactNode {
  const { t } = useTranslation();
  const result = useMatchResult(matchId);
  if (result === 'pending' || !result?.isApplied) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="captionStrong" color="accent" allowFontScaling={false}>
        {t('progress.xpGained', { xp: result.reward.xp })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
});
