import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

type FormScrollViewProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/**
 * A scroll view whose buttons work while the keyboard is open. When the keyboard resizes it, it
 * centres the focused field, which leaves the field's label and error in view.
 */
export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target']>(null);

  function centerFocusedField(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const margin = Math.max(0, (visibleHeight - height) / 2);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - margin), animated: false });
    });
  }

  function handleFocus(event: FocusEvent): void {
    // The event of a field in a sheet would also reach the scroll view of the screen beneath.
    event.stopPropagation();
    focusedFieldRef.current = event.target;
  }

  function handleBlur(): void {
    focusedFieldRef.current = null;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={centerFocusedField}
      style={props.style}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={props.contentContainerStyle}
      >
        {props.children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
