import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { surfaceStyle } from './Panel';
import { Text } from './Text';
import { colors, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

/** Gives one column on a phone in portrait, and two in landscape. */
const MIN_COLUMN_WIDTH = 220;

export interface RadioOption<Value> {
  value: Value;
  label: string;
}

interface RadioGroupProps<Value> {
  accessibilityLabel: string;
  options: RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.group}>
      {options.map(({ value: optionValue, label }) => {
        const isSelected = optionValue === value;
        const Icon = isSelected ? CircleCheck : Circle;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            style={styles.row}
            onPress={() => onChange(optionValue)}
          >
            <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textMuted} />
            <Text variant="bodyStrong" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    ...surfaceStyle,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  row: {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
