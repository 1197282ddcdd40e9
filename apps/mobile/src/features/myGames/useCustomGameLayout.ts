import { useWindowLayout } from '../../ui';

// Both are in points at the default text size.
const MIN_REGULAR_SIDE = 360;
const MIN_CARD_WIDTH = 270;

interface CustomGameLayout {
  /** True on a small phone, and on a regular one with large text. */
  isCompact: boolean;
  /** For a list of game cards. */
  columnCount: 1 | 2;
}

export function useCustomGameLayout(): CustomGameLayout {
  const { width, height, contentWidth, fontScale } = useWindowLayout();
  return {
    isCompact: Math.min(width, height) < MIN_REGULAR_SIDE * fontScale,
    columnCount: contentWidth >= 2 * MIN_CARD_WIDTH * fontScale ? 2 : 1,
  };
}
