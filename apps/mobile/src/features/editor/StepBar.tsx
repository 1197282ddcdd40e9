import { listDifferences } from '@card-table/engine';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, Touchable, useReducedMotion } from '../../ui';
import { FIELD_STEP_IDS, STEP_ICONS, STEP_IDS, type StepId } from './editorSteps';
import type { Editor } from './useEditor';

const ICON_SIZE = 18;
const DISC_SIZE = 34;
const DOT_SIZE = 11;

interface StepTabProps {
  stepId: StepId;
  isCurrent: boolean;
  isEdited: boolean;
  hasProblem: boolean;
  onPress: () => void;
}

function StepTab({ stepId, isCurrent, isEdited, hasProblem, onPress }: StepTabProps): ReactNode {
  const { t } = useTranslation();
  const Icon = STEP_ICONS[stepId];
  const step = t(`editor.steps.${stepId}.tab`);

  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      accessibilityLabel={hasProblem ? t('editor.steps.withProblem', { step }) : step}
      accessibilityHint={isEdited ? t('editor.steps.edited') : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.disc, isCurrent && styles.currentDisc]}>
        <Icon size={ICON_SIZE} color={isCurrent ? colors.background : colors.textSecondary} />
        {(hasProblem || isEdited) && <View style={[styles.dot, hasProblem && styles.problemDot]} />}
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
}

interface StepBarProps {
  editor: Editor;
  stepId: StepId;
  onShowStep: (stepId: StepId) => void;
}

/** The steps as tabs. A gold dot marks one with a change, and a red dot one with a problem. */
export function StepBar({ editor, stepId: currentId, onShowStep }: StepBarProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [tabsWidth, setTabsWidth] = useState(0);
  const editedIds = listDifferences(editor.content.rules).map(({ field }) => FIELD_STEP_IDS[field]);

  useEffect(() => {
    const tabCenter = ((STEP_IDS.indexOf(currentId) + 0.5) * tabsWidth) / STEP_IDS.length;
    const offset = Math.max(0, Math.min(tabCenter - barWidth / 2, tabsWidth - barWidth));
    scrollViewRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [currentId, barWidth, tabsWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      accessibilityLabel={t('editor.steps.label')}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={(width) => setTabsWidth(width)}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {STEP_IDS.map((stepId) => (
        <StepTab
          key={stepId}
          stepId={stepId}
          isCurrent={stepId === currentId}
          isEdited={editedIds.includes(stepId)}
          hasProblem={editor.problems.some((problem) => problem.stepId === stepId)}
          onPress={() => onShowStep(stepId)}
        />
      ))}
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
  label: { fontSize: 11, paddingHorizontal: spacing.xs },
});
