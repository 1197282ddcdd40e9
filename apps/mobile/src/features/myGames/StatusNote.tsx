import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, colors, radii, sizes, spacing, Text } from '../../ui';

interface StatusNoteProps {
  icon: LucideIcon;
  text: string;
  isProblem?: boolean;
  action?: { label: string; onPress: () => void };
}

export function StatusNote({ icon: Icon, text, isProblem, action }: StatusNoteProps): ReactNode {
  return (
    <View style={[styles.note, isProblem && styles.problem]}>
      <Icon size={sizes.smallIcon} color={isProblem ? colors.danger : colors.textMuted} />
      <Text
        variant="caption"
        color={isProblem ? 'textPrimary' : 'textSecondary'}
        style={styles.text}
      >
        {text}
      </Text>
      {action && <Button {...action} variant="ghost" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  problem: { backgroundColor: colors.dangerTint },
  text: { flex: 1, paddingVertical: 10 },
  action: { paddingHorizontal: spacing.xs },
});
