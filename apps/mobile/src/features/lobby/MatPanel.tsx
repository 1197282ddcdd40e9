import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, Mat, radii, spacing } from '../../ui';

/** The felt panel that holds a table code. */
export function MatPanel({ style, ...matProps }: ComponentProps<typeof Mat>): ReactNode {
  return <Mat style={[styles.panel, style]} {...matProps} />;
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
