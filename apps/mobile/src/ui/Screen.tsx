import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { colors, spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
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
  footer,
  background,
  isScrollable = true,
  hasTabBar = false,
  maxContentWidth,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { sideMargin } = useWindowLayout(maxContentWidth);
  const margins = { paddingHorizontal: sideMargin };
  const bottomInset = hasTabBar ? spacing.lg : Math.max(insets.bottom, spacing.md);
  const contentStyle = [
    styles.content,
    margins,
    { paddingBottom: footer ? spacing.lg : bottomInset },
  ];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background}
      <View style={[styles.header, margins, { paddingTop: Math.max(insets.top, spacing.md) }]}>
        {header}
      </View>
      {isScrollable ? (
        <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md },
  fixedContent: { flex: 1 },
});
