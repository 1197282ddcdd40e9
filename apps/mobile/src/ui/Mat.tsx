import type { MatId } from '@card-table/protocol';
import { memo, useId, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { matMotifs } from '../../generated';
import { matColors } from './tokens';

interface RadialBackgroundProps {
  /** At least two opaque colours, evenly spaced from the centre to the edge. */
  colors: readonly string[];
  /** Vertical position of the centre, as a percentage of the height. */
  centerY?: number;
  /** Radius as a percentage of the width and of the height. */
  radius?: number;
}

/** Fills its parent with a radial gradient. */
export const RadialBackground = memo(function RadialBackground({
  colors,
  centerY = 42,
  radius = 78,
}: RadialBackgroundProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={50}
            cy={centerY}
            r={radius}
          >
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const MOTIFS: Partial<Record<MatId, number>> = matMotifs;

interface MatProps extends ViewProps {
  matId?: MatId;
  /** Enlarges the motif, which a small mat would shrink beyond recognition. */
  motifScale?: number;
}

/** A view with the felt of a play mat behind its children. */
export function Mat({
  matId = 'green',
  motifScale = 1,
  style,
  children,
  ...viewProps
}: MatProps): ReactNode {
  const gradientColors = matColors[matId];
  const motif = MOTIFS[matId];
  return (
    <View style={[styles.mat, { backgroundColor: gradientColors[1] }, style]} {...viewProps}>
      <RadialBackground colors={gradientColors} />
      {motif !== undefined && (
        <View style={[styles.background, { transform: [{ scale: motifScale }] }]}>
          <Image source={motif} resizeMode="cover" fadeDuration={0} style={styles.motif} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  motif: { width: '100%', height: '100%' },
  mat: { overflow: 'hidden' },
});
