// Divides a short screen that has no room for inline controls: the table left, the controls right.
import type { TableDescription } from '@card-table/engine';

import { sizes, spacing } from '../../../ui/tokens';
import { createRect, getBottom, getRight, type Rect } from './geometry';
import { LIFT_RATIO, measureHandHeight } from './layoutHand';
import {
  HAND_MARGIN,
  OWN_HEIGHT_RATIOS,
  SIZINGS,
  centerColumn,
  getHeaderRect,
  getSafeRect,
  getSizing,
  type RegionNeeds,
  type Regions,
  type Viewport,
} from './regions';

/** On a narrower screen, the prompt and the buttons do not fit one line between the side seats. */
const MIN_INLINE_WIDTH = 700;
const TABLE_WIDTH_SHARE = 0.56;
/** The prompt, one picker and the buttons. */
const MIN_PICKER_COLUMN_HEIGHT = 164;
const WIDE_SIZING = { ...SIZINGS.short, controlsHeight: SIZINGS.small.controlsHeight };
const NARROW_SIZING = { ...WIDE_SIZING, maxCardWidth: 64, visibleHeightRatio: 1.1, avatarSize: 32 };

function isNarrow(viewport: Viewport): boolean {
  return getSafeRect(viewport).width < MIN_INLINE_WIDTH;
}

export function needsSplitRegions(viewport: Viewport, { ownContent }: RegionNeeds): boolean {
  return getSizing(viewport) === SIZINGS.short && (isNarrow(viewport) || ownContent === 'grid');
}

/** Where the column is too low for it, the first picker lies along the bottom of the table. */
export function findDetachedPickerRect(
  { isSplit, table, controls }: Regions,
  { question, pickers = [] }: TableDescription,
): Rect | null {
  const bottom = getBottom(controls);
  const fitsColumn =
    !question && pickers.length === 1 && bottom - table.y >= MIN_PICKER_COLUMN_HEIGHT;
  if (!isSplit || pickers.length === 0 || fitsColumn) return null;
  return createRect(
    table.x + spacing.xs,
    bottom - sizes.touchTarget,
    getRight(table) - spacing.xs,
    bottom,
  );
}

/** A hand spans both columns. Other cards of the viewer lie under the controls. */
export function computeSplitRegions(viewport: Viewport, needs: RegionNeeds): Regions {
  const sizing = isNarrow(viewport) ? NARROW_SIZING : WIDE_SIZING;
  const safe = getSafeRect(viewport);
  const header = getHeaderRect(safe);
  const top = getBottom(header) + spacing.xs;
  const splitX = safe.x + safe.width * TABLE_WIDTH_SHARE;
  const createColumnRect = (y: number, bottom: number): Rect =>
    createRect(splitX + spacing.xs, y, getRight(safe) - spacing.sm, bottom);

  const hasHand = needs.ownContent === 'hand';
  const handColumn = centerColumn(safe, HAND_MARGIN, Infinity);
  const ownHeight = hasHand
    ? measureHandHeight(needs.handPositionCount, handColumn.width, sizing)
    : sizing.maxCardWidth * OWN_HEIGHT_RATIOS.stacks;
  const own = hasHand
    ? { ...handColumn, y: viewport.height - ownHeight, height: ownHeight }
    : createColumnRect(getBottom(safe) - ownHeight, getBottom(safe));

  const controlsBottom = own.y - (hasHand ? LIFT_RATIO * sizing.maxCardWidth : 0) - spacing.xs;
  const controls = createColumnRect(controlsBottom - sizing.controlsHeight, controlsBottom);
  const tableBottom = hasHand ? own.y - spacing.sm : getBottom(safe);
  const table = createRect(safe.x + spacing.xs, top, splitX, tableBottom);
  const flags = { isInline: false, isDocked: false, isSplit: true };
  return { ...sizing, ...flags, header, table, controls, own };
}
