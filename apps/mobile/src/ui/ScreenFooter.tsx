import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKGROUND_FADE, sizes, spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

/** Holds a screen's actions above the home indicator. Scrolling content fades out behind it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { sideMargin } = useWindowLayout(sizes.columnWidth);
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  return (
    <View style={[styles.footer, { paddingHorizontal: sideMargin, paddingBottom }]}>
      <LinearGradient colors={BACKGROUND_FADE} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs, gap: spacing.sm },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
