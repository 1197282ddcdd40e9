import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text, useWindowLayout, type ColorName } from '../../ui';

const ICON_SIZE = 20;

interface IconLineProps {
  icon: LucideIcon;
  iconColor: ColorName;
  text: string;
  detail?: string;
}

/** One item of a list whose bullet is an icon. */
export function IconLine({ icon: Icon, iconColor, text, detail }: IconLineProps): ReactNode {
  const { fontScale } = useWindowLayout();
  return (
    <View style={styles.line}>
      <View style={[styles.bullet, { height: ICON_SIZE * fontScale }]}>
        <Icon size={ICON_SIZE} color={colors[iconColor]} />
      </View>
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
  bullet: { justifyContent: 'center' },
  text: { flex: 1 },
});
