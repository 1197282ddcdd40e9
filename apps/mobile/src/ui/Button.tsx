import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FittedText } from './FittedText';
import { colors, radii, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

const ICON_SIZE = 18;

const VARIANTS = {
  primary: { backgroundColor: colors.accent, labelColor: 'onAccent' },
  secondary: { backgroundColor: colors.raised, labelColor: 'textPrimary' },
  onMat: { backgroundColor: colors.tintDark, labelColor: 'textPrimary' },
  danger: { backgroundColor: colors.dangerTint, labelColor: 'danger' },
  ghost: { backgroundColor: 'transparent', labelColor: 'accent' },
} satisfies Record<string, { backgroundColor: string; labelColor: ColorName }>;

// Translucent, so that it suits both a mat and the menu background.
const DISABLED = { backgroundColor: 'rgba(160, 200, 185, 0.14)', labelColor: 'textMuted' } as const;

const LABEL_VARIANTS = {
  regular: 'heading',
  compact: 'bodyStrong',
  small: 'captionStrong',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `compact` has the regular shape and a smaller label, for buttons that share a row. */
  size?: keyof typeof LABEL_VARIANTS;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Rendered after the label, such as a suit symbol. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  iconColor,
  accessory,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { backgroundColor, labelColor } = isDisabled ? DISABLED : VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        variant === 'onMat' && styles.outlined,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient
          colors={[colors.accentLight, colors.accentDark]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[labelColor]} />}
        {!isLoading && Icon && <Icon size={ICON_SIZE} color={colors[iconColor ?? labelColor]} />}
        <FittedText
          maxLineCount={2}
          variant={LABEL_VARIANTS[size]}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </FittedText>
        {accessory}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: sizes.buttonHeight,
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
  },
  compact: {
    minHeight: sizes.buttonHeight,
    borderRadius: radii.button,
    paddingHorizontal: spacing.sm,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  outlined: { borderWidth: 1, borderColor: colors.borderOnMat },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
