import type { AvatarId } from '@card-table/protocol';
import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Avatar, colors, radii, shadows } from '../../../ui';
import type { TurnTimer } from '../tableSession';
import { DealerChip } from './DealerChip';

const RING_WIDTH = 3;
const RING_GAP = 2;
const RING_MARGIN = RING_WIDTH + RING_GAP;

interface HalfRingProps {
  size: number;
  side: 'left' | 'right';
  /** The share of the time that is left, from 1 to 0. */
  remaining: SharedValue<number>;
}

/** Half of the ring: a half circle that rotates out of a window of the same shape. */
function HalfRing({ size, side, remaining }: HalfRingProps): ReactNode {
  const isRight = side === 'right';
  const rotationStyle = useAnimatedStyle(() => {
    const filled = Math.min(1, Math.max(0, remaining.get() * 2 - (isRight ? 0 : 1)));
    return { transform: [{ rotate: `${(filled - 1) * 180}deg` }] };
  });
  const halfWindow = { width: size / 2, height: size, left: isRight ? size / 2 : 0 };
  const fullCircle = { width: size, height: size, left: -halfWindow.left };
  return (
    <View style={[styles.window, halfWindow]}>
      <Animated.View style={[fullCircle, rotationStyle]}>
        <View style={[styles.window, halfWindow]}>
          <View style={[styles.ring, fullCircle]} />
        </View>
      </Animated.View>
    </View>
  );
}

/** Counts down on the UI thread, so that time passes without a render. */
function TimerRing({ size, expiresAt, durationMs }: TurnTimer & { size: number }): ReactNode {
  const remaining = useSharedValue(1);
  useEffect(() => {
    const remainingMs = Math.max(0, expiresAt - Date.now());
    const duration = Math.min(remainingMs, durationMs);
    remaining.set(duration / durationMs);
    const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    remaining.set(withDelay(remainingMs - duration, withTiming(0, timing), ReduceMotion.Never));
  }, [remaining, expiresAt, durationMs]);

  return (
    <>
      <HalfRing size={size} side="left" remaining={remaining} />
      <HalfRing size={size} side="right" remaining={remaining} />
    </>
  );
}

interface TurnAvatarProps {
  avatarId: AvatarId | 'robot';
  size: number;
  /** The match waits for this seat. */
  isActive: boolean;
  isDealer: boolean;
  timer: TurnTimer | null;
}

/** An avatar in a gold ring while it is that seat's turn. The ring lies outside `size`. */
export const TurnAvatar = memo(function TurnAvatar(props: TurnAvatarProps): ReactNode {
  const { avatarId, size, isActive, timer } = props;
  const ringSize = size + 2 * RING_MARGIN;
  return (
    <View>
      <View style={[styles.backdrop, isActive ? styles.activeBackdrop : styles.idleBackdrop]}>
        {isActive && timer && <TimerRing size={ringSize} {...timer} />}
        {isActive && !timer && <View style={[styles.ring, StyleSheet.absoluteFill]} />}
      </View>
      <Avatar avatarId={avatarId} size={size} />
      {props.isDealer && <DealerChip />}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.surface },
  idleBackdrop: { inset: -RING_GAP },
  activeBackdrop: { inset: -RING_MARGIN, boxShadow: shadows.accentGlow },
  window: { position: 'absolute', overflow: 'hidden' },
  ring: { borderRadius: radii.pill, borderWidth: RING_WIDTH, borderColor: colors.accent },
});
