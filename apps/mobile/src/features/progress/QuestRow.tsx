import type { Goal } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, ProgressBar, sizes, spacing, Text, useWindowLayout } from '../../ui';
import { CountText } from './CountText';
import { describeGoal } from './progressText';

/** At the default text size. With less room for the goal, its status wraps to a line of its own. */
const MIN_GOAL_WIDTH = 132;

interface QuestRowProps {
  goal: Goal;
  note?: string;
  /** The count, or what replaces it once the goal is reached. */
  children: ReactNode;
}

export function QuestRow({ goal, note, children }: QuestRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowLayout();
  return (
    <View style={styles.row}>
      <View accessible style={[styles.labels, { flexBasis: MIN_GOAL_WIDTH * fontScale }]}>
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
  return (
    <View style={styles.status}>
      <ProgressBar
        fraction={count / target}
        initialFraction={previousCount / target}
        color={colors.success}
        style={styles.bar}
      />
      <CountText count={count} target={target} align="right" style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // On a shared line, the goal takes nine tenths of the spare width.
  labels: { flexGrow: 9, paddingVertical: spacing.xs },
  status: {
    flexGrow: 1,
    flexBasis: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  bar: { flex: 1 },
  count: { minWidth: 44 },
});
