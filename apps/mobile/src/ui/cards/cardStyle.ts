import type { ViewStyle } from 'react-native';

import { shadows } from '../tokens';

/** Width divided by height. */
export const CARD_ASPECT_RATIO = 5 / 7;

/** Corner radius divided by width. */
export const CARD_RADIUS_RATIO = 0.1;

export function getCardSize(width: number): { width: number; height: number } {
  return { width, height: width / CARD_ASPECT_RATIO };
}

export function getPaperStyle(width: number, backgroundColor: string): ViewStyle {
  return {
    ...getCardSize(width),
    backgroundColor,
    borderRadius: width * CARD_RADIUS_RATIO,
    boxShadow: shadows.card,
  };
}
