import type { Suit } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { SuitSymbol, useReducedMotion } from '../../ui';

const FALL_DURATION_MS = 700;
const STAGGER_MS = 60;

/** Positions are percentages of the parent, and leave its centre to the laurel. */
const PIECES: { suit: Suit; left: number; top: number; size: number; degrees: number }[] = [
  { suit: 'C', left: 3, top: 34, size: 18, degrees: -20 },
  { suit: 'D', left: 84, top: 30, size: 14, degrees: 25 },
  { suit: 'H', left: 15, top: 22, size: 11, degrees: 15 },
  { suit: 'C', left: 77, top: 12, size: 18, degrees: 18 },
  { suit: 'S', left: 22, top: 46, size: 13, degrees: -12 },
  { suit: 'H', left: 94, top: 46, size: 16, degrees: -16 },
  { suit: 'D', left: 9, top: 66, size: 17, degrees: 20 },
  { suit: 'S', left: 76, top: 64, size: 13, degrees: 28 },
  { suit: 'H', left: 21, top: 84, size: 10, degrees: -24 },
  { suit: 'C', left: 87, top: 78, size: 17, degrees: -10 },
];

/** Suit symbols that fall into place around the winner. */
export function SuitConfetti(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.layer}>
      {PIECES.map(({ suit, left, top, size, degrees }, index) => (
        <Animated.View
          key={index}
          entering={
            isMotionReduced
              ? undefined
              : FadeInUp.duration(FALL_DURATION_MS).delay(index * STAGGER_MS)
          }
          style={[styles.piece, { left: `${left}%`, top: `${top}%` }]}
        >
          <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
            <SuitSymbol suit={suit} size={size} isOnDark />
          </View>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, opacity: 0.8, pointerEvents: 'none' },
  piece: { position: 'absolute' },
});
