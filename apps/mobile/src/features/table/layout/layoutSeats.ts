// Seats the opponents in a U, clockwise from the viewer's left.
import { createRange, getItem } from '@card-table/engine';

import { spacing } from '../../../ui/tokens';
import {
  createRect,
  getBottom,
  getCenter,
  getCenteredOffset,
  getRight,
  type Point,
  type Rect,
} from './geometry';
import type { Regions } from './regions';

export interface SeatLayout extends Point {
  /** `x` and `y` are the centre of the avatar. A `tile` is a single line above the seat's grid. */
  edge: 'left' | 'top' | 'right' | 'tile';
  avatarSize: number;
  /** The widest that the name plate may be. */
  width: number;
  /** Whether the plate has room for a second line. */
  hasNote: boolean;
  /** Whether a bubble fits under the plate without covering the centre. */
  hasBubbleRoom: boolean;
  /** Set for a replay's tile, whose name is on the left: the top right corner of its bubble. */
  bubbleCorner?: Point;
}

interface Seating {
  /** From the viewer's left to the viewer's right. */
  opponents: SeatLayout[];
  /** What the seats leave free. */
  center: Rect;
}

/** The seats on each side, by the number of opponents. The others sit along the top. */
const TALL_SIDE_COUNTS = [0, 0, 1, 1, 1, 2, 2, 2, 3, 3];
const WIDE_SIDE_COUNTS = [0, 0, 1, 1, 1, 1, 1, 2, 2, 2];
const MAX_TOP_ROW_COUNT = 5;
/** This many side seats reach up to the top row. */
const FULL_COLUMN_SEAT_COUNT = 3;
/** The room at each end of an inline top row for the header's buttons and status. */
export const INLINE_HEADER_WIDTH = 184;
const MIN_AVATAR_SIZE = 28;
const MIN_SIDE_FAN_AVATAR_SIZE = 32;
const MIN_LARGE_AVATAR_SIZE = 72;
const MIN_SIDE_WIDTH = 74;
const MIN_REGULAR_PLATE_WIDTH = 80;
const INLINE_SIDE_WIDTH = 88;
export const NAME_HEIGHT = 22;
const BUBBLE_HEIGHT = 30;
/** A centre at least this tall leaves room above it for the top seats' bubbles. */
const MIN_TALL_CENTER_HEIGHT = 220;
const NOTE_HEIGHT = 18;
/** A lower table cannot stack three seats under the top row. */
const MIN_TALL_TABLE_HEIGHT = 290;
// Fractions of the avatar's size.
const ABOVE_CENTER_RATIO = 0.86;
const BELOW_CENTER_RATIO = 0.5;
const WIDTH_RATIO = 1.85;
const MAX_TOP_PITCH_RATIO = 2.6;
const MAX_SIDE_PITCH_RATIO = 2.6;

type SeatSize = Pick<SeatLayout, 'avatarSize' | 'hasNote'>;

/** Seats are this large on a display, whose text is read from across a table. */
export function isLargeSeat({ avatarSize }: Pick<SeatLayout, 'avatarSize'>): boolean {
  return avatarSize >= MIN_LARGE_AVATAR_SIZE;
}

/** A narrow seat sets its name and note smaller. */
export function isNarrowSeat({ edge, width, avatarSize }: SeatLayout): boolean {
  return width - (edge === 'tile' ? avatarSize : 0) < MIN_REGULAR_PLATE_WIDTH;
}

/** The smallest side seats stand so close that a fan would cover the name above it. */
export function hasFanRoom({ edge, avatarSize }: SeatLayout): boolean {
  return edge === 'top' || avatarSize >= MIN_SIDE_FAN_AVATAR_SIZE;
}

export function getPlateHeight({ hasNote }: SeatSize): number {
  return NAME_HEIGHT + (hasNote ? NOTE_HEIGHT : 0);
}

/** Returns the bounds of the avatar and the name plate. */
export function getSeatRect(seat: SeatLayout): Rect {
  const { x, y, width, avatarSize } = seat;
  const height = avatarSize + (seat.edge === 'tile' ? 0 : getPlateHeight(seat));
  return { x: x - width / 2, y: y - avatarSize / 2, width, height };
}

function getSeatHeight(size: SeatSize): number {
  return size.avatarSize * (ABOVE_CENTER_RATIO + BELOW_CENTER_RATIO) + getPlateHeight(size);
}

/** Drops the plate's second line, then shrinks the avatar, until a seat fits `maxHeight`. */
function fitSeat(avatarSize: number, maxHeight: number): SeatSize {
  if (getSeatHeight({ avatarSize, hasNote: true }) <= maxHeight)
    return { avatarSize, hasNote: true };
  const fittingSize = (maxHeight - NAME_HEIGHT) / (ABOVE_CENTER_RATIO + BELOW_CENTER_RATIO);
  return {
    avatarSize: Math.max(MIN_AVATAR_SIZE, Math.min(avatarSize, fittingSize)),
    hasNote: false,
  };
}

function layoutTopRow(
  count: number,
  regions: Regions,
  size: SeatSize,
  hasBubbleRoom: boolean,
): SeatLayout[] {
  const { table, isInline } = regions;
  const rowWidth = table.width - (isInline ? 2 * INLINE_HEADER_WIDTH : 0);
  const pitch = Math.min(rowWidth / count, size.avatarSize * MAX_TOP_PITCH_RATIO);
  return createRange(count).map((index) => ({
    ...size,
    edge: 'top',
    hasBubbleRoom,
    width: pitch - spacing.xs,
    x: getCenter(table).x + getCenteredOffset(index, count) * pitch,
    y: table.y + size.avatarSize * ABOVE_CENTER_RATIO,
  }));
}

/** Returns the avatars' heights from top to bottom, near `middleY` but within `top` and `bottom`. */
function listSideYs(
  count: number,
  size: SeatSize,
  { top, bottom, middleY }: { top: number; bottom: number; middleY: number },
): number[] {
  const seatHeight = getSeatHeight(size);
  const pitch = Math.min((bottom - top) / count, size.avatarSize * MAX_SIDE_PITCH_RATIO);
  const columnHeight = pitch * (count - 1) + seatHeight;
  const columnTop = Math.max(top, Math.min(middleY - columnHeight / 2, bottom - columnHeight));
  const firstY = columnTop + size.avatarSize * ABOVE_CENTER_RATIO;
  return createRange(count).map((index) => firstY + index * pitch);
}

export function getBottomSeatHeight(avatarSize: number): number {
  return getSeatHeight({ avatarSize, hasNote: true }) + spacing.sm;
}

/** On a display, the seat that lies where a player would see their own controls. */
export function layoutBottomSeat({ controls, avatarSize }: Regions): SeatLayout {
  return {
    edge: 'top',
    x: getCenter(controls).x,
    y: controls.y + avatarSize * ABOVE_CENTER_RATIO,
    avatarSize,
    width: avatarSize * MAX_TOP_PITCH_RATIO,
    hasNote: true,
    hasBubbleRoom: false,
  };
}

interface SeatingNeeds {
  opponentCount: number;
  hasWideCenter: boolean;
  /** Where the controls begin, which is above the table's bottom while they are tall. */
  controlsTop: number;
  /** The height that the bottom corners keep for the stock and the last trick. */
  cornerHeight: number;
}

export function layoutSeats(regions: Regions, needs: SeatingNeeds): Seating {
  const { table, isInline, header } = regions;
  const { opponentCount, controlsTop } = needs;
  const isWide = table.width > table.height * 1.5 || table.height < MIN_TALL_TABLE_HEIGHT;
  const isTopRowOnly = needs.hasWideCenter && opponentCount <= MAX_TOP_ROW_COUNT;
  const sideCounts = isWide ? WIDE_SIDE_COUNTS : TALL_SIDE_COUNTS;
  const sideCount = isTopRowOnly ? 0 : getItem(sideCounts, opponentCount);
  const topCount = opponentCount - 2 * sideCount;

  // Inline controls lie between the side seats, so those reach down to the hand.
  const sideBottom = isInline ? regions.own.y : controlsTop - needs.cornerHeight;
  const sharesColumn = !isInline && topCount > 1;
  const columnTop = isInline ? getBottom(header) : table.y;
  const columnSeatCount = sideCount + (sharesColumn ? 1 : 0);
  const size = fitSeat(regions.avatarSize, (sideBottom - columnTop) / Math.max(1, columnSeatCount));

  const topBottom = topCount > 0 ? table.y + getSeatHeight(size) : columnTop;
  // The side seats move up for tall controls, so that those do not cover a bubble.
  const bubbleRoom = BUBBLE_HEIGHT + (sideCount === 1 ? spacing.xs : -NOTE_HEIGHT);
  const sideYs = listSideYs(sideCount, size, {
    top: sharesColumn ? topBottom : columnTop,
    bottom: isInline ? sideBottom : Math.min(sideBottom, controlsTop - bubbleRoom),
    middleY: (topBottom + (isInline ? sideBottom : getBottom(table) - needs.cornerHeight / 2)) / 2,
  });
  const width = Math.max(
    size.avatarSize * WIDTH_RATIO,
    isInline ? INLINE_SIDE_WIDTH : MIN_SIDE_WIDTH,
  );
  const hasSideBubbleRoom = (y: number): boolean => {
    const bubbleBottom = y + size.avatarSize / 2 + getPlateHeight(size) + BUBBLE_HEIGHT;
    return sideCount === 1 && bubbleBottom <= (isInline ? sideBottom : controlsTop);
  };
  const createSide = (edge: 'left' | 'right', x: number): SeatLayout[] =>
    sideYs.map((y) => ({ ...size, edge, width, x, y, hasBubbleRoom: hasSideBubbleRoom(y) }));
  const hasBubbleRoom =
    !isInline &&
    sideCount < FULL_COLUMN_SEAT_COUNT &&
    controlsTop - topBottom > MIN_TALL_CENTER_HEIGHT;
  const sideWidth = sideCount > 0 ? width : spacing.sm;

  return {
    opponents: [
      ...createSide('left', table.x + width / 2).reverse(),
      ...layoutTopRow(topCount, regions, size, hasBubbleRoom),
      ...createSide('right', getRight(table) - width / 2),
    ],
    center: createRect(
      table.x + sideWidth,
      topBottom + (hasBubbleRoom ? BUBBLE_HEIGHT : spacing.sm),
      regions.isDocked ? regions.controls.x - spacing.sm : getRight(table) - sideWidth,
      controlsTop - spacing.xs,
    ),
  };
}
