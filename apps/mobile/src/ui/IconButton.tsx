import type { LucideIcon } from 'lucide-react-native';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const BACKGROUND_COLORS = {
  surface: 'rgba(255, 255, 255, 0.08)',
  onMat: colors.tintDark,
  plain: 'transparent',
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: keyof typeof BACKGROUND_COLORS;
  color?: ColorName;
}

export const IconButton = memo(function IconButton({
  icon: Icon,
  variant = 'surface',
  color = 'textPrimary',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  // An SVG costs more to render than the rest of the button.
  const icon = useMemo(() => <Icon size={sizes.icon} color={colors[color]} />, [Icon, color]);
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: BACKGROUND_COLORS[variant] },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {icon}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
