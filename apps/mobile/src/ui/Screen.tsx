import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { ScreenFooter } from './ScreenFooter';
import { colors, spacing } from './tokens';
import { useIsKeyboardVisible, useIsTypingInLandscape } from './useIsKeyboardVisible';
import { useWindowLayout } from './useWindowLayout';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. It collapses while the keyboard is open in landscape. */
  header?: ReactNode;
  /** Pass true when the header holds a text field, and so must not collapse. */
  hasFieldInHeader?: boolean;
  /** Fixed below the content and above the keyboard; holds the primary action. */
  footer?: ReactNode;
  /** Drawn edge to edge behind the content. */
  background?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Pass true under a tab bar, which already clears the bottom inset. */
  hasTabBar?: boolean;
  maxContentWidth?: number;
}

/** A menu screen: clears the safe area and the keyboard, and centres its content on tablets. */
export function Screen({
  children,
  header,
  hasFieldInHeader = false,
  footer,
  background,
  isScrollable = true,
  hasTabBar = false,
  maxContentWidth,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { sideMargin } = useWindowLayout(maxContentWidth);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTypingInLandscape = useIsTypingInLandscape();
  const hasFooter = Boolean(footer);
  const isAtBottomEdge = !hasTabBar && !hasFooter;
  const bottomInset = isAtBottomEdge ? Math.max(insets.bottom, spacing.md) : spacing.lg;
  const headerStyle = {
    paddingHorizontal: sideMargin,
    paddingTop: Math.max(insets.top, spacing.md),
  };
  const contentStyle = [
    styles.content,
    {
      paddingLeft: sideMargin,
      paddingRight: isTypingInLandscape && hasFooter ? spacing.md : sideMargin,
      paddingBottom: isKeyboardVisible ? spacing.sm : bottomInset,
    },
  ];
  // The header stays mounted, since it may hold the sheet whose field has the focus.
  const collapsedStyle = [styles.collapsedHeader, { height: Math.max(insets.top, spacing.sm) }];
  const isHeaderCollapsed = isTypingInLandscape && !hasFieldInHeader;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background}
      <View style={isHeaderCollapsed ? collapsedStyle : [styles.header, headerStyle]}>
        {header}
      </View>
      <View style={[styles.fill, isTypingInLandscape && styles.row]}>
        {isScrollable ? (
          <FormScrollView style={styles.fill} contentContainerStyle={contentStyle}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
        {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.md },
  collapsedHeader: { opacity: 0, overflow: 'hidden' },
  content: { flexGrow: 1, gap: spacing.md },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
