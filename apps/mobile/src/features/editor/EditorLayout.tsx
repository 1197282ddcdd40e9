import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen, spacing, useIsKeyboardVisible, useWindowLayout } from '../../ui';
import type { StepId } from './editorSteps';
import { StepScrollView } from './StepScrollView';

/** In a lower window, the preview scrolls away with the step. */
const MIN_PINNED_PREVIEW_HEIGHT = 740;

interface EditorLayoutProps {
  header: ReactNode;
  stepBar: ReactNode;
  preview: ReactNode;
  /** Shown under the preview on a tablet. */
  changes: ReactNode;
  footer: ReactNode;
  stepId: StepId;
  children: ReactNode;
}

/** While the keyboard is open, the parts around the step give it their room. */
export function EditorLayout(props: EditorLayoutProps): ReactNode {
  const { header, stepBar, preview, changes, footer, stepId, children } = props;
  const { isWide, isTablet, height } = useWindowLayout();
  const isTyping = useIsKeyboardVisible();
  const isSplitPhone = isWide && !isTablet;
  const isPreviewPinned = height >= MIN_PINNED_PREVIEW_HEIGHT;

  return (
    <Screen header={header} footer={!isSplitPhone && !isTyping && footer} isScrollable={false}>
      {!isSplitPhone && !isTyping && stepBar}
      {!isWide && isPreviewPinned && !isTyping && preview}
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.sideColumn}>
            <ScrollView contentContainerStyle={styles.sideContent}>
              {isSplitPhone && stepBar}
              {preview}
              {isTablet && changes}
            </ScrollView>
            {isSplitPhone && !isTyping && footer}
          </View>
        )}
        <StepScrollView key={stepId} hasFields={stepId !== 'values'}>
          {!isWide && !isPreviewPinned && preview}
          {children}
        </StepScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  sideColumn: { flex: 1, gap: spacing.sm },
  sideContent: { gap: spacing.md },
});
