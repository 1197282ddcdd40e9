import { MAX_FONT_SCALE } from '../../../ui';

/** The limit of the system's text size for text on the mat that must leave room for the cards. */
export const MAT_FONT_SCALE = 1.15;

export function getControlsFontScale(isCompact: boolean): number {
  return isCompact ? MAT_FONT_SCALE : MAX_FONT_SCALE;
}
