import { useEffect, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { chestImages, suitSymbols } from '../../../generated';
import { colors, useReducedMotion } from '../../ui';

const BURST_TIMING = { duration: 1600, easing: Easing.out(Easing.cubic) };
const RAYS_SCALE = 1.9;
const RAYS_TURN_DEGREES = 40;
const SYMBOL_TURN_DEGREES = 200;

interface FlyingSymbol {
  suit: 'spades' | 'hearts' | 'diamonds' | 'clubs';
  /** The resting position, in multiples of the picture's size from its centre. */
  x: number;
  y: number;
  size: number;
}

const SYMBOLS: FlyingSymbol[] = [
  { suit: 'hearts', x: -0.62, y: -0.08, size: 18 },
  { suit: 'spades', x: -0.52, y: -0.42, size: 24 },
  { suit: 'diamonds', x: -0.26, y: -0.52, size: 14 },
  { suit: 'clubs', x: 0.04, y: -0.55, size: 18 },
  { suit: 'hearts', x: 0.34, y: -0.5, size: 20 },
  { suit: 'diamonds', x: 0.58, y: -0.3, size: 24 },
  { suit: 'spades', x: 0.62, y: 0.1, size: 15 },
  { suit: 'clubs', x: -0.58, y: 0.24, size: 13 },
];

interface SymbolSpriteProps extends FlyingSymbol {
  distance: number;
  burst: SharedValue<number>;
}

function SymbolSprite({ suit, x, y, size, distance, burst }: SymbolSpriteProps): ReactNode {
  const flightStyle = useAnimatedStyle(() => ({
    opacity: burst.get(),
    transform: [
      { translateX: x * distance * burst.get() },
      { translateY: y * distance * burst.get() },
      { rotate: `${x * (SYMBOL_TURN_DEGREES * (burst.get() - 1) + RAYS_TURN_DEGREES)}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.sprite, flightStyle]}>
      <Image
        source={suitSymbols[suit]}
        tintColor={colors.accentLight}
        style={{ width: size, height: size }}
      />
    </Animated.View>
  );
}

/** Rays and suit symbols that spread from the parent's centre. Reduced motion makes them static. */
export function RewardBurst({ size }: { size: number }): ReactNode {
  const burst = useSharedValue(useReducedMotion() ? 1 : 0);
  const raysStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.3, 1], [0, 1, 0.8]),
    transform: [
      { scale: interpolate(burst.get(), [0, 1], [0.5, RAYS_SCALE]) },
      { rotate: `${burst.get() * RAYS_TURN_DEGREES}deg` },
    ],
  }));

  useEffect(() => {
    burst.set(withTiming(1, BURST_TIMING));
  }, [burst]);

  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={raysStyle}>
        <Image source={chestImages.rays} style={{ width: size, height: size }} />
      </Animated.View>
      {SYMBOLS.map((symbol, index) => (
        <SymbolSprite key={index} {...symbol} distance={size} burst={burst} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  sprite: { position: 'absolute' },
});
