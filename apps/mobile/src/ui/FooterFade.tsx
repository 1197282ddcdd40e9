import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, getFadeColors, spacing } from './tokens';

/** As the child of a fixed footer, fades out the content that scrolls above it. */
export function FooterFade({ color = colors.background }: { color?: string }): ReactNode {
  return <LinearGradient colors={getFadeColors(color)} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
});
