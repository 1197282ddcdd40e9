// Divides the screen for a viewer without a hand.
import { sizes, spacing } from '../../../ui/tokens';
import { createRect, getBottom, getRight } from './geometry';
import { getBottomSeatHeight } from './layoutSeats';
import {
  SIZINGS,
  centerColumn,
  getHeaderRect,
  getSafeRect,
  getSizing,
  type Regions,
  type Viewport,
} from './regions';

const TABLET_DISPLAY_SIZES = { maxCardWidth: 168, avatarSize: 80 };
const SHORT_DISPLAY_AVATAR_SIZE = 32;
const SIDE_PROMPT_SHARE = 0.4;
const PROMPT_HEIGHTS = { regular: 56, short: 36 };
const REPLAY_CONTROLS_HEIGHTS = { regular: 104, short: 52 };
const MAX_REPLAY_CARD_RATIO = 0.76;

/** From the bottom: `own` says whose turn it is, and `controls` holds the bottom seat, if any. */
export function computeDisplayRegions(viewport: Viewport, hasBottomSeat: boolean): Regions {
  const deviceSizing = getSizing(viewport);
  const isShort = deviceSizing === SIZINGS.short;
  const sizing = {
    ...deviceSizing,
    ...(deviceSizing === SIZINGS.tablet && TABLET_DISPLAY_SIZES),
    ...(isShort && { avatarSize: SHORT_DISPLAY_AVATAR_SIZE }),
  };
  const safe = getSafeRect(viewport);
  const header = getHeaderRect(safe);
  const promptHeight = PROMPT_HEIGHTS[isShort ? 'short' : 'regular'];
  const isPromptBesideSeat = isShort && hasBottomSeat;
  const own = {
    ...header,
    y: getBottom(safe) - promptHeight,
    width: header.width * (isPromptBesideSeat ? SIDE_PROMPT_SHARE : 1),
    height: promptHeight,
  };
  const controlsHeight = hasBottomSeat ? getBottomSeatHeight(sizing.avatarSize) : 0;
  const controlsBottom = isPromptBesideSeat ? getBottom(safe) + spacing.sm : own.y;
  const controls = { ...header, y: controlsBottom - controlsHeight, height: controlsHeight };
  const table = createRect(header.x, getBottom(header) + spacing.xs, getRight(header), controls.y);
  const flags = { isInline: false, isDocked: false, isSplit: false };
  return { ...sizing, ...flags, controlsHeight, header, table, controls, own };
}

/** `controls` holds the playback controls, and `own` is empty. */
export function computeReplayRegions(viewport: Viewport): Regions {
  const sizing = getSizing(viewport);
  const safe = getSafeRect(viewport);
  const header = getHeaderRect(safe);
  const controlsHeight = REPLAY_CONTROLS_HEIGHTS[sizing === SIZINGS.short ? 'short' : 'regular'];
  const controlsRow = { ...header, y: getBottom(safe) - controlsHeight, height: controlsHeight };
  const controls = centerColumn(controlsRow, 0, sizes.columnWidth);
  const table = createRect(header.x, getBottom(header) + spacing.sm, getRight(header), controls.y);
  const flags = { isInline: false, isDocked: false, isSplit: false };
  return {
    ...sizing,
    ...flags,
    maxCardWidth: Math.round(sizing.maxCardWidth * MAX_REPLAY_CARD_RATIO),
    controlsHeight,
    header,
    table,
    controls,
    own: { ...controls, height: 0 },
  };
}
