import { useWindowLayout } from '../../ui';

/** In points, at the default text size. */
const MIN_CARD_WIDTH = 270;

/** Returns the number of columns in a list of custom games. */
export function useCardColumnCount(): 1 | 2 {
  const { contentWidth, fontScale } = useWindowLayout();
  return contentWidth >= 2 * MIN_CARD_WIDTH * fontScale ? 2 : 1;
}
