import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../ui';

const CORNERS_PATH =
  'M2 20V12Q2 2 12 2H20 M80 2H88Q98 2 98 12V20 M98 80V88Q98 98 88 98H80 M20 98H12Q2 98 2 88V80';

/** Four gold corners that mark where to hold the QR code. */
export function Viewfinder({ size }: { size: number }): ReactNode {
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
