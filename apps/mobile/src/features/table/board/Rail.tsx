import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { getCenter, type Rect } from '../layout/geometry';

// The oval's centre and radii as fractions of the table. Upright, it reaches past both sides.
const UPRIGHT_OVAL = { centerY: 0.62, radiusX: 0.62, radiusY: 0.47 };
const WIDE_OVAL = { centerY: 0.8, radiusX: 0.42, radiusY: 0.62 };
const RAIL_WIDTH = 12;

/** The faint oval of the table's edge. */
export const Rail = memo(function Rail(rect: Rect): ReactNode {
  const oval = rect.width < rect.height * 1.5 ? UPRIGHT_OVAL : WIDE_OVAL;
  const center = { cx: getCenter(rect).x, cy: rect.y + rect.height * oval.centerY, fill: 'none' };
  const [rx, ry] = [rect.width * oval.radiusX, rect.height * oval.radiusY];
  const inset = RAIL_WIDTH / 2;
  return (
    <View style={styles.rail}>
      <Svg width="100%" height="100%">
        <Ellipse
          {...center}
          rx={rx}
          ry={ry}
          stroke="black"
          strokeOpacity={0.08}
          strokeWidth={RAIL_WIDTH}
        />
        <Ellipse {...center} rx={rx - inset} ry={ry - inset} stroke="white" strokeOpacity={0.07} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  rail: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
