import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text, type ColorName } from '../../ui';

interface IconLineProps {
  icon: LucideIcon;
  iconColor: ColorName;
  text: string;
  detail?: string;
}

/** One item of a list whose bullet is an icon. */
export function IconLine({ icon: Icon, iconColor, text, detail }: IconLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon size={20} color={colors[iconColor]} />
      <View style={styles.text}>
        <Text>{text}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
