import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text } from '../../ui';

/** An error under a field on a `MatPanel`, where red text would lack contrast. */
export function MatError({ message, detail }: { message: string; detail?: string }): ReactNode {
  return (
    <View style={styles.error}>
      <CircleAlert size={sizes.icon} color={colors.danger} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" role="alert">
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.scrim,
  },
  texts: { flex: 1 },
});
