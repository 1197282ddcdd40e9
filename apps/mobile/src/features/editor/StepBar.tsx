import { listDifferences } from '@card-table/engine';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, Touchable } from '../../ui';
import { FIELD_STEP_IDS, STEP_ICONS, STEP_IDS, type StepId } from './editorSteps';
import type { Editor } from './useEditor';

const ICON_SIZE = 18;
const DISC_SIZE = 34;
const DOT_SIZE = 11;
/** The steps that stay in view before the current one, where the bar has to scroll. */
const LEADING_STEP_COUNT = 2;

interface StepBarProps {
  editor: Editor;
  stepId: StepId;
  onShowStep: (stepId: StepId) => void;
}

/** The steps as tabs. A gold dot marks one with a change, and a red dot one with a problem. */
export function StepBar({ editor, stepId: currentId, onShowStep }: StepBarProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const editedIds = listDifferences(editor.content.rules).map(({ field }) => FIELD_STEP_IDS[field]);

  useEffect(() => {
    const hiddenCount = Math.max(0, STEP_IDS.indexOf(currentId) - LEADING_STEP_COUNT);
    scrollViewRef.current?.scrollTo({ x: hiddenCount * sizes.touchTarget });
  }, [currentId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      accessibilityLabel={t('editor.steps.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {STEP_IDS.map((stepId) => {
        const Icon = STEP_ICONS[stepId];
        const step = t(`editor.steps.${stepId}.tab`);
        const isCurrent = stepId === currentId;
        const hasProblem = editor.problems.some((problem) => problem.stepId === stepId);
        return (
          <Touchable
            key={stepId}
            role="tab"
            aria-selected={isCurrent}
            accessibilityLabel={hasProblem ? t('editor.steps.withProblem', { step }) : step}
            onPress={() => onShowStep(stepId)}
            style={styles.tab}
          >
            <View style={[styles.disc, isCurrent && styles.currentDisc]}>
              <Icon size={ICON_SIZE} color={isCurrent ? colors.background : colors.textSecondary} />
              {(hasProblem || editedIds.includes(stepId)) && (
                <View style={[styles.dot, hasProblem && styles.problemDot]} />
              )}
            </View>
            <Text
              variant="captionStrong"
              color={isCurrent ? 'textPrimary' : 'textMuted'}
              style={styles.label}
            >
              {step}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, justifyContent: 'space-between' },
  tab: { minWidth: sizes.touchTarget, alignItems: 'center', gap: 2, paddingTop: spacing.xs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  currentDisc: { backgroundColor: colors.textPrimary },
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  problemDot: { backgroundColor: colors.danger },
  label: { fontSize: 11 },
});
