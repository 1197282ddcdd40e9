import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FormScrollView, Screen, spacing, useIsKeyboardVisible, useWindowLayout } from '../../ui';
import type { StepId } from './editorSteps';

/** In a lower window, the preview follows the step's controls. */
const MIN_PINNED_PREVIEW_HEIGHT = 740;

interface EditorLayoutProps {
  header: ReactNode;
  stepBar: ReactNode;
  /** Fills the height that the layout gives it. */
  preview: ReactNode;
  /** Shown under the preview on a tablet. */
  changes: ReactNode;
  footer: ReactNode;
  stepId: StepId;
  children: ReactNode;
}

function TabletSideColumn({ preview, changes }: EditorLayoutProps): ReactNode {
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.scrollContent}>
      <View style={styles.tabletPreview}>{preview}</View>
      {changes}
    </ScrollView>
  );
}

function PhoneSideColumn({ stepBar, preview, footer }: EditorLayoutProps): ReactNode {
  const { isNarrow } = useWindowLayout();
  return (
    <View style={isNarrow ? styles.narrowSideColumn : styles.phoneSideColumn}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.phoneSideContent}>
        {stepBar}
        {preview}
        {footer}
      </ScrollView>
    </View>
  );
}

/** While the keyboard is open, a phone shows the step alone. */
export function EditorLayout(props: EditorLayoutProps): ReactNode {
  const { header, stepBar, preview, footer, stepId, children } = props;
  const { isWide, isTablet, height } = useWindowLayout();
  const isTyping = useIsKeyboardVisible();
  const isSplitPhone = isWide && !isTablet;
  const hasBars = !isSplitPhone && !isTyping;
  const isPreviewPinned = height >= MIN_PINNED_PREVIEW_HEIGHT;
  const portraitPreview = !isWide && !isTyping && (
    <View style={styles.phonePreview}>{preview}</View>
  );

  return (
    <Screen header={header} footer={hasBars && footer} isScrollable={false}>
      {hasBars && stepBar}
      {isPreviewPinned && portraitPreview}
      <View style={styles.columns}>
        {isTablet && <TabletSideColumn {...props} />}
        {isSplitPhone && !isTyping && <PhoneSideColumn {...props} />}
        <FormScrollView
          key={stepId}
          style={isTyping ? styles.fill : styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
          {!isPreviewPinned && portraitPreview}
        </FormScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  phoneSideColumn: { flex: 1 },
  narrowSideColumn: { width: '42%' },
  phoneSideContent: { flexGrow: 1, gap: spacing.sm },
  phonePreview: { height: 140 },
  tabletPreview: { height: 220 },
  fill: { flex: 1 },
  // It extends under the screen's bottom padding, where the footer fades the content out.
  scrollView: { flex: 1, marginBottom: -spacing.lg },
  scrollContent: { gap: spacing.md, paddingBottom: spacing.xl },
});
