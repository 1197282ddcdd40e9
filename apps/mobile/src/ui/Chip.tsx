import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a group of mutually exclusive choices. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <FittedText variant="captionStrong" color={isSelected ? 'background' : 'textPrimary'}>
          {label}
        </FittedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.textPrimary },
});
