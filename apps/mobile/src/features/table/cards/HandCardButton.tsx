import type { Card } from '@card-table/engine';
import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useCardDrag, type CardDragOptions } from './useCardDrag';

interface HandCardButtonProps extends CardDragOptions {
  label: string;
  isSelected: boolean;
  onTap: (card: Card) => void;
}

/** Covers a card of the hand, and takes its taps and drags. Other cards need no gesture handler. */
export function HandCardButton(props: HandCardButtonProps): ReactNode {
  const { card, onTap } = props;
  const { gesture, hasDragged } = useCardDrag(props);
  // Each render of a GestureDetector sends its callbacks to the UI thread again.
  const dragArea = useMemo(
    () => (
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} />
      </GestureDetector>
    ),
    [gesture],
  );
  return (
    <Pressable
      testID={`hand-card-${card}`}
      role="button"
      aria-label={props.label}
      aria-selected={props.isSelected}
      style={StyleSheet.absoluteFill}
      onPress={() => {
        if (!hasDragged.get()) onTap(card);
      }}
    >
      {dragArea}
    </Pressable>
  );
}
