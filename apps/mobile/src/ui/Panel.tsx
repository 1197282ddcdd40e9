import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { colors, radii, spacing } from './tokens';

/** The fill and outline shared by panels and tiles. */
export const surfaceStyle = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radii.tile,
} satisfies ViewStyle;

interface PanelProps {
  children: ReactNode;
  title?: string;
  /** Rendered opposite the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ children, title, accessory, style }: PanelProps): ReactNode {
  return (
    <View style={[styles.panel, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text variant="overline" color="textMuted" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...surfaceStyle, padding: 14, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
