import type { Quest } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, Touchable } from '../../ui';
import { describeGoal } from './progressText';

/** A small pill within a full-size touch target. */
export function ClaimButton({ quest, onPress }: { quest: Quest; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { xp, goal } = quest;
  return (
    <Touchable
      accessibilityLabel={t('progress.quests.claimLabel', { xp, goal: describeGoal(t, goal) })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Text variant="captionStrong" color="onAccent">
          {t('progress.quests.claim', { xp })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
