import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, Text, Touchable } from '../../../ui';

export interface ChoiceTile<Value> {
  value: Value;
  label: string;
  picture: ReactNode;
  /** Takes half of a row instead of a quarter. */
  isWide?: boolean;
}

interface ChoiceTilesProps<Value> {
  accessibilityLabel: string;
  tiles: ChoiceTile<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Mutually exclusive choices, each with a picture. */
export function ChoiceTiles<Value>(props: ChoiceTilesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel={props.accessibilityLabel} style={styles.tiles}>
      {props.tiles.map(({ value, label, picture, isWide }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => props.onChange(value)}
            style={[styles.tile, isWide && styles.wide, isSelected && styles.selected]}
          >
            <View aria-hidden>{picture}</View>
            <Text
              variant="captionStrong"
              color={isSelected ? 'accent' : 'textSecondary'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 72,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
  },
  wide: { flexBasis: '45%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
