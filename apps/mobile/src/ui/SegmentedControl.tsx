import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

/** A generous average for the label font, in points. */
const CHARACTER_WIDTH = 8;

/** Returns the segments per row: all of them if they fit, otherwise a count that evens the rows. */
export function getSegmentsPerRow(labels: string[], trackWidth: number, fontScale: number): number {
  const labelWidth = Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH * fontScale;
  const segmentWidth = Math.max(sizes.touchTarget, labelWidth + spacing.md);
  const fittingCount = Math.max(1, Math.floor(trackWidth / segmentWidth));
  const rowCount = Math.ceil(labels.length / fittingCount);
  return Math.ceil(labels.length / rowCount);
}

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
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [trackWidth, setTrackWidth] = useState(windowWidth);
  const labels = options.map((option) => option.label);
  const segmentsPerRow = getSegmentsPerRow(labels, trackWidth, Math.min(fontScale, MAX_FONT_SCALE));
  // Rounded down, so that a full row never wraps.
  const segmentPercent = Math.floor(1000 / segmentsPerRow) / 10;

  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      accessibilityLabel={accessibilityLabel}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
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
            style={[styles.segment, { width: `${segmentPercent}%` }]}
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
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.selected },
});
