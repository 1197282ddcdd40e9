import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, colors, radii, sizes, spacing, Text, useWindowLayout } from '../../ui';

/** An action that would leave the message less width goes below it. */
const MIN_MESSAGE_WIDTH = 220;

interface StatusNoteProps {
  icon: LucideIcon;
  text: string;
  isProblem?: boolean;
  action?: { label: string; onPress: () => void };
}

export function StatusNote({ icon: Icon, text, isProblem, action }: StatusNoteProps): ReactNode {
  const { fontScale } = useWindowLayout();
  return (
    <View style={[styles.note, isProblem && styles.problem]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon size={sizes.smallIcon} color={isProblem ? colors.danger : colors.textMuted} />
        <Text
          variant="caption"
          color={isProblem ? 'textPrimary' : 'textSecondary'}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {action && <Button {...action} variant="ghost" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  problem: { backgroundColor: colors.dangerTint },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
