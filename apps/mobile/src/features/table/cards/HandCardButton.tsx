import type { Card } from '@card-table/engine';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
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
  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        testID={`hand-card-${card}`}
        role="button"
        aria-label={props.label}
        aria-selected={props.isSelected}
        style={StyleSheet.absoluteFill}
        onPress={() => {
          if (!hasDragged.get()) onTap(card);
        }}
      />
    </GestureDetector>
  );
}
