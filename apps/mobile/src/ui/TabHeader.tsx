import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { spacing } from './tokens';

interface TabHeaderProps {
  title: string;
  /** The buttons at the end of the row. */
  children: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <FittedText variant="display" role="heading" style={styles.title}>
        {title}
      </FittedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // As high as a `TextField`, so that a search field can replace it without moving the list.
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
