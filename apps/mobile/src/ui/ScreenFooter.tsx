import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterFade } from './FooterFade';
import { sizes, spacing } from './tokens';
import { useIsKeyboardVisible, useIsTypingInLandscape } from './useIsKeyboardVisible';
import { useWindowLayout } from './useWindowLayout';

/** Holds a screen's actions above the home indicator. Scrolling content fades out behind it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { sideMargin } = useWindowLayout(sizes.columnWidth);
  const paddingBottom = useIsKeyboardVisible() ? spacing.sm : Math.max(insets.bottom, spacing.md);
  const isBesideContent = useIsTypingInLandscape();
  const placement = isBesideContent
    ? [styles.sideFooter, { marginRight: Math.max(insets.right, spacing.lg) }]
    : { paddingHorizontal: sideMargin };

  return (
    <View style={[styles.footer, placement, { paddingBottom }]}>
      {!isBesideContent && <FooterFade />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs, gap: spacing.sm },
  sideFooter: { width: sizes.sideFooterWidth, justifyContent: 'flex-end' },
});
