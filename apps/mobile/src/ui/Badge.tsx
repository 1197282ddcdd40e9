import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { colors, radii, spacing, type ColorName } from './tokens';

const ICON_SIZE = 12;

const TONES = {
  neutral: { background: 'raised', foreground: 'textSecondary' },
  success: { background: 'successTint', foreground: 'success' },
  accent: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={ICON_SIZE} color={colors[foreground]} strokeWidth={2.5} />}
      <FittedText maxLineCount={2} variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
