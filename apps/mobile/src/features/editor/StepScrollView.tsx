import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../ui';

/** Leaves the label above a field in view. */
const FOCUSED_FIELD_OFFSET = 64;

/** React Native's types omit the null that it returns without a focused input. */
function findFocusedInput(): Pick<View, 'measureLayout'> | null {
  return TextInput.State.currentlyFocusedInput();
}

interface StepScrollViewProps {
  /** False where the keyboard opens only for a sheet above the step. */
  hasFields: boolean;
  children: ReactNode;
}

/** Scrolls a step, and brings the focused field to the top when the keyboard opens. */
export function StepScrollView({ hasFields, children }: StepScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (!hasFields) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = findFocusedInput();
      if (!contentRef.current) return;
      input?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_OFFSET) });
      });
    });
    return () => subscription.remove();
  }, [hasFields]);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" style={styles.scrollView}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It extends under the screen's bottom padding, where the footer fades the content out.
  scrollView: { flex: 1, marginBottom: -spacing.lg },
  content: { gap: spacing.md, paddingBottom: spacing.xl },
});
