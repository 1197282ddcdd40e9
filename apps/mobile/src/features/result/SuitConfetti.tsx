import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { suitSymbols } from '../../../generated';
import { colors, useReducedMotion } from '../../ui';

const FALL_DURATION_MS = 700;
const STAGGER_MS = 60;

const SUIT_COLORS = {
  spades: colors.accent,
  hearts: colors.danger,
  diamonds: '#7FB2F5',
  clubs: colors.success,
};

interface Piece {
  suit: keyof typeof SUIT_COLORS;
  left: number;
  top: number;
  size: number;
  degrees: number;
}

/** Positions are percentages of the parent, and leave its centre to the laurel. */
const PIECES: Piece[] = [
  { suit: 'clubs', left: 3, top: 34, size: 18, degrees: -20 },
  { suit: 'diamonds', left: 84, top: 30, size: 14, degrees: 25 },
  { suit: 'hearts', left: 15, top: 22, size: 11, degrees: 15 },
  { suit: 'clubs', left: 77, top: 12, size: 18, degrees: 18 },
  { suit: 'spades', left: 22, top: 46, size: 13, degrees: -12 },
  { suit: 'hearts', left: 94, top: 46, size: 16, degrees: -16 },
  { suit: 'diamonds', left: 9, top: 66, size: 17, degrees: 20 },
  { suit: 'spades', left: 76, top: 64, size: 13, degrees: 28 },
  { suit: 'hearts', left: 21, top: 84, size: 10, degrees: -24 },
  { suit: 'clubs', left: 87, top: 78, size: 17, degrees: -10 },
];

/** Suit symbols that fall in around the winner. */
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
          <Image
            source={suitSymbols[suit]}
            tintColor={SUIT_COLORS[suit]}
            style={{ width: size, height: size, transform: [{ rotate: `${degrees}deg` }] }}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, opacity: 0.8, pointerEvents: 'none' },
  piece: { position: 'absolute' },
});
