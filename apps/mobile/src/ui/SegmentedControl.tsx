import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { getSegmentLayout } from './segmentLayout';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

const LABEL_FONT_SIZE = 15;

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
  const { contentWidth, fontScale } = useWindowLayout();
  const [trackWidth, setTrackWidth] = useState(contentWidth);
  const labels = options.map((option) => option.label);
  const { labelScale, widthPercents } = getSegmentLayout(labels, trackWidth, fontScale);

  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      accessibilityLabel={accessibilityLabel}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: isTabs ? colors.surface : colors.background }]}
    >
      {options.map((option, index) => {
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
            style={[styles.segment, { width: `${widthPercents[index] ?? 0}%` }]}
          >
            <View style={[styles.fill, isSelected && styles.selected]}>
              <FittedText
                maxLineCount={2}
                allowFontScaling={false}
                style={{ fontSize: LABEL_FONT_SIZE * labelScale }}
                variant="bodyStrong"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                align="center"
              >
                {option.label}
              </FittedText>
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
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.selected },
});
