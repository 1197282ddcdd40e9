import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

/** The number of characters that fit across the control on the narrowest phone. */
const ROW_CHARACTER_COUNT = 24;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** "tabs" switches the content below; "choice" sets a value and sits inside a panel. */
  kind?: 'tabs' | 'choice';
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  kind = 'choice',
}: SegmentedControlProps<Value>): ReactNode {
  const isTabs = kind === 'tabs';
  const longestLabelLength = Math.max(...options.map((option) => option.label.length));
  const hasEqualWidths = longestLabelLength * options.length <= ROW_CHARACTER_COUNT;
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, { backgroundColor: isTabs ? colors.surface : colors.background }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            onPress={() => {
              onChange(option.value);
            }}
            style={[styles.segment, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.fill, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.button },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.selected },
});
