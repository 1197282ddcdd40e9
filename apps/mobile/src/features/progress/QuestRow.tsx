import type { Goal } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, Text } from '../../ui';
import { ProgressBar } from './ProgressBar';
import { describeGoal } from './progressText';

interface QuestRowProps {
  goal: Goal;
  note?: string;
  /** The count, or what replaces it once the goal is reached. */
  children: ReactNode;
}

export function QuestRow({ goal, note, children }: QuestRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text>{describeGoal(t, goal)}</Text>
        {note !== undefined && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface QuestCountProps {
  count: number;
  previousCount?: number;
  target: number;
}

export function QuestCount({ count, previousCount = count, target }: QuestCountProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar
        fraction={count / target}
        initialFraction={previousCount / target}
        color={colors.success}
        style={styles.bar}
      />
      <Text variant="caption" color="textMuted" align="right" isTabular style={styles.count}>
        {t('progress.count', { current: count, target })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labels: { flex: 1, paddingVertical: spacing.xs },
  bar: { width: '18%' },
  count: { minWidth: 48 },
});
