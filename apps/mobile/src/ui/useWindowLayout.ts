import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, sizes, spacing } from './tokens';

const MIN_TWO_COLUMN_WIDTH = 560;
const MIN_TABLET_SIDE = 600;
const MIN_TALL_HEIGHT = 480;
const MIN_REGULAR_COLUMN_WIDTH = 300;

export interface WindowLayout {
  width: number;
  height: number;
  /** True when menus have room for two columns: on tablets and in landscape. */
  isWide: boolean;
  /** True on a phone in landscape. */
  isShort: boolean;
  isTablet: boolean;
  /** True when a column holds few words: on a small phone, or with large text. */
  isNarrow: boolean;
  /** Horizontal padding that clears the safe area and centres the content. */
  sideMargin: number;
  contentWidth: number;
  /** The factor by which the system's text size enlarges body text. */
  fontScale: number;
}

export function useWindowLayout(maxContentWidth: number = sizes.contentWidth): WindowLayout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const minMargin = Math.max(insets.left, insets.right, isTablet ? spacing.xxl : spacing.lg);
  const sideMargin = Math.max(minMargin, (width - maxContentWidth) / 2);
  const contentWidth = width - 2 * sideMargin;
  const isWide = width >= MIN_TWO_COLUMN_WIDTH;
  const columnWidth = isWide ? (contentWidth - spacing.lg) / 2 : contentWidth;
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);

  return {
    width,
    height,
    isWide,
    isShort: height < MIN_TALL_HEIGHT,
    isTablet,
    isNarrow: columnWidth / fontScale < MIN_REGULAR_COLUMN_WIDTH,
    sideMargin,
    contentWidth,
    fontScale,
  };
}
