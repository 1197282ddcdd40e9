import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Viewport } from './layout/regions';

export function useViewport(): Viewport {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return useMemo(() => ({ width, height, insets }), [width, height, insets]);
}
