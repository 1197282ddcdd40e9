import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, Text, Touchable, useWindowLayout } from '../../../ui';

export interface ChoiceTile<Value> {
  value: Value;
  label: string;
  picture: ReactNode;
}

interface ChoiceTilesProps<Value> {
  accessibilityLabel: string;
  rows: ChoiceTile<Value>[][];
  value: Value;
  onChange: (value: Value) => void;
}

/** Mutually exclusive choices, each with a picture. */
export function ChoiceTiles<Value>(props: ChoiceTilesProps<Value>): ReactNode {
  const { isNarrow } = useWindowLayout();

  function renderTile({ value, label, picture }: ChoiceTile<Value>): ReactNode {
    const isSelected = value === props.value;
    return (
      <Touchable
        key={label}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={label}
        onPress={() => props.onChange(value)}
        style={[styles.tile, isNarrow && styles.wideTile, isSelected && styles.selected]}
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
  }

  return (
    <View role="radiogroup" accessibilityLabel={props.accessibilityLabel} style={styles.rows}>
      {props.rows.map((tiles, index) => (
        <View key={index} style={styles.row}>
          {tiles.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
  },
  wideTile: { minWidth: '45%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
