import type { WindowLayout } from './useWindowLayout';

const MIN_PHONE_HEIGHT = 700;

/** `compact` is a small phone, or any phone in landscape. */
export function getSizeClass({ isTablet, height }: WindowLayout): 'compact' | 'phone' | 'tablet' {
  if (isTablet) return 'tablet';
  return height < MIN_PHONE_HEIGHT ? 'compact' : 'phone';
}
