import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

const TONES = {
  neutral: { iconColor: colors.textSecondary, backgroundColor: colors.border },
  accent: { iconColor: colors.accent, backgroundColor: colors.accentTint },
  danger: { iconColor: colors.danger, backgroundColor: colors.dangerTint },
};

function RetryButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('common.retry');
  if (useWindowLayout().isNarrow) {
    return (
      <IconButton icon={RotateCw} color="accent" accessibilityLabel={label} onPress={onPress} />
    );
  }
  return (
    <Button label={label} variant="ghost" size="small" onPress={onPress} style={styles.retry} />
  );
}

interface BannerProps {
  icon: LucideIcon;
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  onRetry?: () => void;
}

/** A status message within a screen. In a narrow column, the retry button displaces the icon. */
export function Banner({ icon: Icon, tone, title, message, onRetry }: BannerProps): ReactNode {
  const { isNarrow } = useWindowLayout();
  const { iconColor, backgroundColor } = TONES[tone];
  const hasIcon = !isNarrow || !onRetry;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      {hasIcon && <Icon size={sizes.icon} color={iconColor} />}
      <View accessible role="alert" style={styles.labels}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      {onRetry && <RetryButton onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  labels: { flex: 1 },
  // The button's own padding replaces the banner's.
  retry: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
