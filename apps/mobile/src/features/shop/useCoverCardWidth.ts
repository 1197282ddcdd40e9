import { getSizeClass, useWindowLayout } from '../../ui';

const CARD_WIDTHS = { compact: 40, phone: 84, tablet: 124 };
const LANDSCAPE_CARD_WIDTH = 64;

/** Returns the card width that leaves a purchase page room for its offer. */
export function useCoverCardWidth(): number {
  const layout = useWindowLayout();
  return layout.isShort ? LANDSCAPE_CARD_WIDTH : CARD_WIDTHS[getSizeClass(layout)];
}
