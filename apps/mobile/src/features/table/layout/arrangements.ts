// Chooses where the seats and the shared areas go, from the kinds of area that a game describes.
import {
  countWhere,
  getZoneOwner,
  type PegboardArea,
  type SpreadArea,
  type TableDescription,
  type Zones,
} from '@card-table/engine';

import { sizes, spacing } from '../../../ui/tokens';
import type { ZoneArea } from './areaShapes';
import { createRect, getBottom, getRight, isFlatRect, type Rect } from './geometry';
import { layoutFlow, type AreaLayout } from './layoutFlow';
import { layoutGrids } from './layoutGrids';
import { layoutSeats, type SeatLayout } from './layoutSeats';
import { MAX_RING_SEAT_COUNT } from './layoutTrick';
import type { Regions } from './regions';

interface ArrangementInput {
  regions: Regions;
  description: TableDescription;
  /** Every stack and spread that is not drawn among the viewer's own cards. */
  areas: ZoneArea[];
  zones: Zones;
  opponentIndexes: number[];
  controlsTop: number;
}

export interface Arrangement {
  opponents: SeatLayout[];
  areas: AreaLayout[];
  /** Where the trick goes, and cards whose zone is not shown. */
  center: Rect;
  lastTrickRect?: Rect;
  /** Its `rect` is null where only the header and the seats have room for its scores. */
  pegboard?: { area: PegboardArea; rect: Rect | null };
  /** Shared areas that found no room, and join the viewer's own. */
  overflowAreas?: ZoneArea[];
}

export const CAPTION_HEIGHT = 30;
export const TWO_LINE_CAPTION_HEIGHT = 48;
const MIN_ONE_LINE_CAPTION_WIDTH = 240;
const SMALL_CORNER_HEIGHT = 50;
const MIN_REGULAR_TABLE_HEIGHT = 200;
const MIN_LAST_TRICK_WIDTH = 96;
const MIN_LABELLED_OVERFLOW_WIDTH = 340;
const PEG_LANE_HEIGHT = 20;
const PEGBOARD_PADDING = 12;
const INLINE_PEGBOARD_SHARE = 0.42;
// Fractions of the largest card width.
const CORNER_HEIGHT_RATIO = 1.2;
const CORNER_WIDTH_RATIO = 1.3;
const CORNER_CARD_RATIO = 0.62;
const STACK_STRIP_RATIO = 1.35;
const MIN_GRID_CARD_RATIO = 0.42;

function reserveCaption({ isInline, isSplit }: Regions, rect: Rect, captionHeight: number): Rect {
  return isInline || isSplit ? rect : { ...rect, height: Math.max(0, rect.height - captionHeight) };
}

function seatOpponents(input: ArrangementInput, cornerHeight: number): Arrangement {
  const { opponents, center } = layoutSeats(input.regions, {
    opponentCount: input.opponentIndexes.length,
    hasWideCenter: input.description.hasWideCenter ?? false,
    controlsTop: input.controlsTop,
    cornerHeight,
  });
  // Several seats on each side reach down beside the caption.
  const isCaptionNarrow =
    center.width < MIN_ONE_LINE_CAPTION_WIDTH &&
    countWhere(opponents, ({ edge }) => edge === 'left') > 1;
  const captionHeight = isCaptionNarrow ? TWO_LINE_CAPTION_HEIGHT : CAPTION_HEIGHT;
  return { opponents, center: reserveCaption(input.regions, center, captionHeight), areas: [] };
}

/** The trick in the middle, with the stock in one bottom corner and the last trick in the other. */
function arrangeTrick(input: ArrangementInput): Arrangement {
  const { regions, areas, zones } = input;
  const { maxCardWidth, isInline, table } = regions;
  const width = CORNER_WIDTH_RATIO * maxCardWidth;
  const isLow = !isInline && table.height < MIN_REGULAR_TABLE_HEIGHT && isFlatRect(table);
  const hasSmallCorners = regions.isSplit || isLow;
  const height = hasSmallCorners ? SMALL_CORNER_HEIGHT : CORNER_HEIGHT_RATIO * maxCardWidth;
  const { opponents, center } = seatOpponents(input, isInline ? 0 : height + spacing.sm);
  const bounds = isInline ? center : table;
  const bottom = Math.min(input.controlsTop, getBottom(regions.controls));
  const y = isInline ? center.y + (center.height - height) / 2 : bottom - height;

  const stacks = areas
    .filter((area) => area.kind === 'stack')
    .map((area) => (hasSmallCorners ? { ...area, label: undefined } : area));
  const spreads = areas.filter((area) => area.kind !== 'stack');
  const stackRect = { x: bounds.x + spacing.xs, y, width, height };
  // Inline, the corners lie at both ends of the centre.
  const inlineInset = isInline && !regions.isDocked ? width : 0;
  const inset = regions.isSplit ? Math.max(0, table.x + width - center.x) : inlineInset;
  const lastTrickWidth = regions.isSplit
    ? sizes.touchTarget
    : Math.max(height, MIN_LAST_TRICK_WIDTH);
  return {
    opponents,
    center: { ...center, x: center.x + inset, width: center.width - 2 * inset },
    areas: [
      ...layoutFlow(stacks, zones, stackRect, CORNER_CARD_RATIO * maxCardWidth),
      ...layoutFlow(spreads, zones, center, maxCardWidth),
    ],
    lastTrickRect: { x: getRight(bounds) - lastTrickWidth, y, width: lastTrickWidth, height },
  };
}

/** Stacks, rows and melds in the middle, under or beside a pegboard if the game has one. */
function arrangeFlow(input: ArrangementInput): Arrangement {
  const { regions, description, areas, zones } = input;
  const { opponents, center } = seatOpponents(input, 0);
  const area = description.areas.find((candidate) => candidate.kind === 'pegboard');
  if (!area || regions.isSplit) {
    const layouts = layoutFlow(areas, zones, center, regions.maxCardWidth);
    return { opponents, center, areas: layouts, pegboard: area && { area, rect: null } };
  }
  const height = area.scores.length * PEG_LANE_HEIGHT + PEGBOARD_PADDING;
  const rect = regions.isInline
    ? {
        ...center,
        y: center.y + (center.height - height) / 2,
        width: center.width * INLINE_PEGBOARD_SHARE,
        height,
      }
    : { ...center, height };
  const rest = regions.isInline
    ? createRect(getRight(rect) + spacing.md, center.y, getRight(center), getBottom(center))
    : createRect(center.x, getBottom(rect) + spacing.sm, getRight(center), getBottom(center));
  const layouts = layoutFlow(areas, zones, rest, regions.maxCardWidth);
  return { opponents, center: rest, areas: layouts, pegboard: { area, rect } };
}

function listSharedAreas({ areas }: ArrangementInput): ZoneArea[] {
  return areas.filter((area) => area.kind !== 'grid');
}

/** The opponents' grids as tiles. The shared stacks go beneath them while the cards stay legible. */
function arrangeGrids(input: ArrangementInput, grids: SpreadArea[]): Arrangement {
  const { regions, zones } = input;
  const { table, maxCardWidth } = regions;
  const bounds = reserveCaption(
    regions,
    { ...table, height: input.controlsTop - table.y },
    CAPTION_HEIGHT,
  );
  const upperHeight = bounds.height - STACK_STRIP_RATIO * maxCardWidth;
  const upper = layoutGrids(grids, zones, { ...bounds, height: upperHeight }, maxCardWidth);

  const hasOwnCardRoom = !regions.isSplit && regions.own.height >= maxCardWidth;
  if (hasOwnCardRoom && upper.cardWidth < MIN_GRID_CARD_RATIO * maxCardWidth) {
    const { opponents, areas } = layoutGrids(grids, zones, bounds, maxCardWidth);
    // On a narrow screen, labels would push the stacks and the viewer's grid onto two lines.
    const hasLabelRoom = regions.own.width >= MIN_LABELLED_OVERFLOW_WIDTH;
    const overflowAreas = listSharedAreas(input).map((area) =>
      hasLabelRoom ? area : { ...area, label: undefined },
    );
    return { opponents, areas, center: bounds, overflowAreas };
  }
  const center = createRect(
    bounds.x,
    upper.bottom + spacing.sm,
    getRight(bounds),
    getBottom(bounds),
  );
  const sharedAreas = layoutFlow(listSharedAreas(input), zones, center, maxCardWidth);
  return { opponents: upper.opponents, center, areas: [...upper.areas, ...sharedAreas] };
}

export function arrangeTable(input: ArrangementInput): Arrangement {
  const grids = input.opponentIndexes.flatMap((seatIndex) =>
    input.areas.filter(
      (area): area is SpreadArea => area.kind === 'grid' && getZoneOwner(area.zoneId) === seatIndex,
    ),
  );
  if (grids.length > 0) return arrangeGrids(input, grids);
  const kinds = input.description.areas.map((area) => area.kind);
  const hasRing = kinds.includes('trick') && input.description.seats.length <= MAX_RING_SEAT_COUNT;
  return hasRing ? arrangeTrick(input) : arrangeFlow(input);
}
