import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

/** Shows `left` and `right` side by side in a wide window, and stacked otherwise. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const { isWide } = useWindowLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
