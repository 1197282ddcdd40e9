import type { Picker } from '@card-table/engine';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Touchable, colors, radii, sizes, spacing } from '../../../ui';
import type { TableController } from '../state/tableController';
import { formatSpokenMessage } from '../text/formatMessage';
import { MessageText, SmallCards, useMessageContext } from '../text/MessageText';
import { MAT_FONT_SCALE } from '../text/textScale';

/** Up to this many choices share the whole width of their line. */
const MAX_STRETCHED_CHOICE_COUNT = 6;
const MAX_LINE_LENGTH = 7;
const GAP_PERCENT = 1.2;
const REVEAL_OFFSET = 170;

interface PickerRowProps {
  picker: Picker;
  controller: TableController;
  /** Where height is scarce, the choices scroll sideways instead of wrapping. */
  isSingleLine: boolean;
}

export function PickerRow({ picker, controller, isSingleLine }: PickerRowProps): ReactNode {
  const context = useMessageContext();
  const isShort = picker.choices.length <= MAX_STRETCHED_CHOICE_COUNT;
  // Wrapped lines are equally long, so that no choice is left alone on the last one.
  const lineLength = Math.ceil(
    picker.choices.length / Math.ceil(picker.choices.length / MAX_LINE_LENGTH),
  );
  const wrappedWidth = isSingleLine
    ? null
    : ({ minWidth: `${100 / lineLength - GAP_PERCENT}%` } as const);
  const scrollView = useRef<ScrollView>(null);
  // After a rotation, the selected choice may lie beyond the end of the line.
  const revealChoice = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollView.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - REVEAL_OFFSET),
      animated: false,
    });
  const choices = picker.choices.map(({ value, label }) => {
    const isSelected = value === picker.selectedValue;
    return (
      <Touchable
        key={value}
        testID={`choice-${picker.id}-${value}`}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatSpokenMessage(context, label)}
        onLayout={(event) => isSelected && revealChoice(event)}
        onPress={() => controller.selectChoice(picker.id, value)}
        style={[
          styles.choice,
          isShort ? styles.stretched : wrappedWidth,
          isSelected && styles.selected,
        ]}
      >
        <MessageText
          message={label}
          variant="bodyStrong"
          color={isSelected ? 'background' : 'textPrimary'}
          maxFontSizeMultiplier={MAT_FONT_SCALE}
          isOnLight={isSelected}
        />
        {label.cards && (
          <SmallCards cards={label.cards} deckStyle={context.game.catalog.deckStyle} />
        )}
      </Touchable>
    );
  });

  if (!isSingleLine) return <View style={[styles.choices, styles.wrapping]}>{choices}</View>;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      style={styles.scrollView}
      contentContainerStyle={styles.choices}
    >
      {choices}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  choices: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  choice: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  stretched: { flexGrow: 1, maxWidth: 160 },
  selected: { backgroundColor: colors.textPrimary },
});
