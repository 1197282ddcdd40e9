import { useWindowLayout } from '../../ui';

const CARD_WIDTHS = { short: 60, small: 44, phone: 84, tablet: 124 };
const MIN_REGULAR_HEIGHT = 700;

/** Returns the card width that leaves a purchase page room for its offer. */
export function useCoverCardWidth(): number {
  const { isTablet, isShort, height } = useWindowLayout();
  if (isTablet) return CARD_WIDTHS.tablet;
  if (isShort) return CARD_WIDTHS.short;
  return height < MIN_REGULAR_HEIGHT ? CARD_WIDTHS.small : CARD_WIDTHS.phone;
}
