// Divides the screen into the header, the table, the controls and the player's own cards.
import { sizes, spacing } from '../../../ui/tokens';
import { CARD_HEIGHT_RATIO, createRect, getBottom, getRight, type Rect } from './geometry';
import { LIFT_RATIO, measureHandHeight, type HandSizing } from './layoutHand';

export interface Viewport {
  width: number;
  height: number;
  insets: { top: number; bottom: number; left: number; right: number };
}

interface DeviceSizing extends HandSizing {
  avatarSize: number;
  /** The height kept for the controls even while they need less, so that the seats stay still. */
  controlsHeight: number;
}

export interface Regions extends DeviceSizing {
  /** A phone on its side, where the controls are one line and the top seats share the header's. */
  isInline: boolean;
  /** Inline controls that are tall stand to the right of the centre instead of under it. */
  isDocked: boolean;
  /** The controls stand in a column to the right of the table, and their tools in the header. */
  isSplit: boolean;
  header: Rect;
  /** The seats and the centre. */
  table: Rect;
  /** The controls stand on its bottom edge, and grow upwards past `controlsHeight` if they must. */
  controls: Rect;
  /** The hand, or the viewer's own zones in a game without one. */
  own: Rect;
}

const MAX_SHORT_HEIGHT = 480;
const MAX_SMALL_HEIGHT = 700;
const MIN_TABLET_SIDE = 600;
/** Includes the drop of the outer cards of a fan. */
const FULL_CARD_RATIO = CARD_HEIGHT_RATIO + 0.1;

export const SIZINGS = {
  tablet: {
    maxCardWidth: 124,
    visibleHeightRatio: FULL_CARD_RATIO,
    rowStepRatio: 0.92,
    avatarSize: 64,
    controlsHeight: 124,
  },
  phone: {
    maxCardWidth: 84,
    visibleHeightRatio: FULL_CARD_RATIO,
    rowStepRatio: 0.92,
    avatarSize: 48,
    controlsHeight: 116,
  },
  small: {
    maxCardWidth: 72,
    visibleHeightRatio: 1.15,
    rowStepRatio: 0.78,
    avatarSize: 36,
    controlsHeight: 114,
  },
  short: {
    maxCardWidth: 76,
    visibleHeightRatio: 1.2,
    rowStepRatio: 0.74,
    avatarSize: 40,
    controlsHeight: 44,
  },
} satisfies Record<string, DeviceSizing>;

/** The room beside an inline hand for the viewer's avatar. */
const INLINE_HAND_MARGIN = 78;
/** The room beside inline controls for the side seats. */
const INLINE_CONTROLS_MARGIN = 92;
const DOCKED_CONTROLS_WIDTH = 320;
export const HAND_MARGIN = 15;
const MAX_HAND_WIDTH = 760;
/** The height of the viewer's own zones, in card widths: a stack with a label, or a grid. */
export const OWN_HEIGHT_RATIOS = { stacks: 1.75, grid: 2.15 };

export interface RegionNeeds {
  ownContent: 'hand' | 'stacks' | 'grid';
  handPositionCount: number;
  hasPickerAndCenterCards: boolean;
}

export function getSizing({ width, height }: Viewport): DeviceSizing {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) return SIZINGS.tablet;
  if (height < MAX_SHORT_HEIGHT) return SIZINGS.short;
  return height < MAX_SMALL_HEIGHT ? SIZINGS.small : SIZINGS.phone;
}

export function centerColumn(rect: Rect, margin: number, maxWidth: number): Rect {
  const width = Math.min(rect.width - 2 * margin, maxWidth);
  return { ...rect, x: rect.x + (rect.width - width) / 2, width };
}

export function getSafeRect({ width, height, insets }: Viewport): Rect {
  const top = Math.max(insets.top, spacing.sm);
  return createRect(insets.left, top, width - insets.right, height - insets.bottom - spacing.xs);
}

export function getHeaderRect(safe: Rect): Rect {
  return centerColumn({ ...safe, height: sizes.touchTarget }, spacing.md, Infinity);
}

export function computeRegions(viewport: Viewport, needs: RegionNeeds): Regions {
  const sizing = getSizing(viewport);
  const isInline = sizing === SIZINGS.short;
  const safe = getSafeRect(viewport);
  const header = getHeaderRect(safe);

  const ownColumn = centerColumn(safe, isInline ? INLINE_HAND_MARGIN : HAND_MARGIN, MAX_HAND_WIDTH);
  const hasHand = needs.ownContent === 'hand';
  // Where the hand is cut off, it is the edge of the screen that cuts it.
  const isCutOff = hasHand && sizing.visibleHeightRatio < CARD_HEIGHT_RATIO;
  const ownBottom = isCutOff ? viewport.height : getBottom(safe);
  const ownHeight =
    needs.ownContent === 'hand'
      ? measureHandHeight(needs.handPositionCount, ownColumn.width, sizing)
      : sizing.maxCardWidth * (isInline ? CARD_HEIGHT_RATIO : OWN_HEIGHT_RATIOS[needs.ownContent]);
  const own = { ...ownColumn, y: ownBottom - ownHeight, height: ownHeight };

  const liftHeight = hasHand
    ? LIFT_RATIO * sizing.maxCardWidth + (isInline ? 0 : spacing.xs)
    : spacing.md;
  const controlsTop = own.y - liftHeight - sizing.controlsHeight;
  const controlsRow = { ...safe, y: controlsTop, height: sizing.controlsHeight };
  const isDocked = isInline && needs.hasPickerAndCenterCards;
  const uprightMargin = sizing === SIZINGS.small ? spacing.sm : spacing.lg;
  const controlsColumn = isInline
    ? centerColumn(controlsRow, INLINE_CONTROLS_MARGIN, Infinity)
    : centerColumn(controlsRow, uprightMargin, sizes.columnWidth);
  const dockedX = getRight(controlsColumn) - DOCKED_CONTROLS_WIDTH;
  const controls = isDocked
    ? { ...controlsColumn, x: dockedX, width: DOCKED_CONTROLS_WIDTH }
    : controlsColumn;
  const tableTop = isInline ? header.y : getBottom(header) + spacing.xs;
  const tableRow = createRect(safe.x, tableTop, getRight(safe), controlsTop);
  const table = centerColumn(tableRow, spacing.xs, sizes.contentWidth);
  const flags = { isInline, isDocked, isSplit: false };
  return { ...sizing, ...flags, header, table, controls, own };
}
