import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { CloseButton } from './CloseButton';
import { FittedText } from './FittedText';
import { FooterFade } from './FooterFade';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { colors, radii, shadows, sizes, spacing } from './tokens';
import { useIsKeyboardVisible, useIsTypingInLandscape } from './useIsKeyboardVisible';
import { useReducedMotion } from './useReducedMotion';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const DRAG_THRESHOLD = 10;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Omit for a sheet that only one of its own actions can close. */
  onClose?: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({ title, subtitle, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTypingInLandscape = useIsTypingInLandscape();
  const paddingBottom = isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.lg);
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .enabled(onClose !== undefined)
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate((event) => {
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (onClose && event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { paddingBottom }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={[styles.header, isTypingInLandscape && styles.hidden]}>
          {onClose && <View style={styles.handle} />}
          <View style={styles.titles}>
            <FittedText variant="title" role="heading" maxLineCount={isKeyboardVisible ? 1 : 2}>
              {title}
            </FittedText>
            {subtitle !== undefined && !isKeyboardVisible && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )}
          </View>
          {onClose && <CloseButton onPress={onClose} />}
        </View>
      </GestureDetector>
      <View style={[styles.body, isTypingInLandscape && styles.rowBody]}>
        <FormScrollView
          style={isTypingInLandscape ? styles.rowScrollView : styles.scrollView}
          contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
        >
          {children}
        </FormScrollView>
        {footer && (
          <View style={isTypingInLandscape ? styles.sideFooter : styles.footer}>
            {!isTypingInLandscape && <FooterFade color={colors.tabBar} />}
            {footer}
          </View>
        )}
      </View>
    </Animated.View>
  );
}

/** A bottom sheet. Render a dialog that it opens among its children: iOS rejects sibling modals. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay isVisible={props.isVisible} position="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const HANDLE_WIDTH = 36;

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.columnWidth,
    backgroundColor: colors.tabBar,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  handle: {
    position: 'absolute',
    top: 6,
    width: HANDLE_WIDTH,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  titles: { flex: 1 },
  hidden: { display: 'none' },
  body: { flexShrink: 1 },
  rowBody: { flexDirection: 'row', paddingTop: spacing.sm },
  scrollView: { flexGrow: 0 },
  rowScrollView: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.sm },
  sideFooter: {
    width: sizes.sideFooterWidth,
    justifyContent: 'center',
    paddingRight: spacing.lg,
    gap: spacing.xs,
  },
});
