// The layout of a replay: a tile for each seat with its cards face up, and the shared cards apart.
import {
  createRange,
  findMaxBy,
  getCards,
  getPlayedZone,
  getZoneOwner,
  type TableDescription,
  type Zones,
} from '@card-table/engine';

import { spacing } from '../../../ui/tokens';
import { OVERLAP_STEP_RATIO, type ZoneArea } from './areaShapes';
import { CAPTION_HEIGHT } from './arrangements';
import {
  CARD_HEIGHT_RATIO,
  createRect,
  getBottom,
  getCenter,
  getRight,
  type Rect,
} from './geometry';
import { layoutFlow, type AreaLayout } from './layoutFlow';
import { MIN_NOTE_TILE_WIDTH, TILE_AVATAR_SIZE } from './layoutGrids';
import type { SeatLayout } from './layoutSeats';
import type { TableLayout } from './layoutTable';
import type { Viewport } from './regions';
import { computeReplayRegions } from './spectatorRegions';

interface OpenTableInput {
  viewport: Viewport;
  description: TableDescription;
  zones: Zones;
  /** Cards keep the size that fits this many in a hand, so that they stay still as it shrinks. */
  dealtHandSize: number;
}

interface OpenTableLayout extends TableLayout {
  /** Indexed by seat. */
  tiles: Rect[];
}

const TILE_GAP = 6;
const NAME_LINE_HEIGHT = 30;
/** A longer hand wraps. */
const MAX_LINE_CARD_COUNT = 18;
/** The position of a seat's played card, with the gap before it, in card widths. */
const PLAYED_WIDTH_RATIO = 1.4;
/** From this width, a tile's name line has room for a bubble beside the name. */
const MIN_BUBBLE_TILE_WIDTH = 280;
const BUBBLE_SHARE = 0.3;
const MAX_ROOMY_SEAT_COUNT = 8;
/** The share of the table that the shared cards take: a few stacks, or rows and melds. */
const CENTER_SHARES = { stacks: 0.22, spreads: 0.38 };

function hasTrickArea({ areas }: TableDescription): boolean {
  return areas.some((area) => area.kind === 'trick');
}

function countLines(cardCount: number): number {
  return Math.max(1, Math.ceil(cardCount / MAX_LINE_CARD_COUNT));
}

function wrapLongMeld(area: ZoneArea, zones: Zones): ZoneArea {
  if (area.kind !== 'meld') return area;
  const cardCount = getCards({ zones }, area.zoneId).length;
  return { ...area, columnCount: Math.ceil(cardCount / countLines(cardCount)) };
}

/**
 * Lists the shared areas that take room. An empty one keeps its room, so that the tiles stay still,
 * unless the hands need it: in a trick game, or at a large table.
 */
function listSharedAreas({ description, zones }: OpenTableInput): ZoneArea[] {
  const isCrowded = hasTrickArea(description) || description.seats.length > MAX_ROOMY_SEAT_COUNT;
  return description.areas
    .filter((area) => 'zoneId' in area)
    .filter((area) => getZoneOwner(area.zoneId) === null)
    .filter(
      ({ kind, zoneId }) =>
        !isCrowded || kind === 'stack' || getCards({ zones }, zoneId).length > 0,
    );
}

/** The shared cards lie under the tiles, or to their right on a wide screen. */
function splitTable(table: Rect, sharedAreas: readonly ZoneArea[]): { seats: Rect; center: Rect } {
  if (sharedAreas.length === 0) return { seats: table, center: table };
  const hasSpreads = sharedAreas.some((area) => area.kind !== 'stack');
  const seatShare = 1 - CENTER_SHARES[hasSpreads ? 'spreads' : 'stacks'];
  const isWide = table.width > table.height;
  const seats = isWide
    ? { ...table, width: table.width * seatShare }
    : { ...table, height: table.height * seatShare };
  const [left, top] = isWide
    ? [getRight(seats) + spacing.sm, table.y]
    : [table.x, getBottom(seats) + spacing.sm];
  return { seats, center: createRect(left, top, getRight(table), getBottom(table)) };
}

function createTiles(rect: Rect, seatCount: number, columnCount: number): Rect[] {
  const xStep = (rect.width + TILE_GAP) / columnCount;
  const yStep = (rect.height + TILE_GAP) / Math.ceil(seatCount / columnCount);
  return createRange(seatCount).map((index) => ({
    x: rect.x + (index % columnCount) * xStep,
    y: rect.y + Math.floor(index / columnCount) * yStep,
    width: xStep - TILE_GAP,
    height: yStep - TILE_GAP,
  }));
}

function getCardsRect(tile: Rect): Rect {
  const top = tile.y + NAME_LINE_HEIGHT;
  return createRect(tile.x + TILE_GAP, top, getRight(tile) - TILE_GAP, getBottom(tile) - TILE_GAP);
}

/** Returns the size of one seat's cards, in card widths. */
function measureSeatCards(input: OpenTableInput): Pick<Rect, 'width' | 'height'> {
  const hasTrick = hasTrickArea(input.description);
  const grid = input.description.areas.find((area) => area.kind === 'grid');
  const lineCount = countLines(input.dealtHandSize);
  const overlapCount = Math.max(0, Math.ceil(input.dealtHandSize / lineCount) - 1);
  const handWidth = 1 + OVERLAP_STEP_RATIO * overlapCount + (hasTrick ? PLAYED_WIDTH_RATIO : 0);
  if (grid?.kind !== 'grid' || !grid.columnCount) {
    return { width: handWidth, height: lineCount * CARD_HEIGHT_RATIO };
  }
  const rowCount = getCards(input, grid.zoneId).length / grid.columnCount;
  return { width: grid.columnCount, height: rowCount * CARD_HEIGHT_RATIO };
}

function layoutSeatCards(
  input: OpenTableInput,
  seat: { seatIndex: number; tile: Rect; cardWidth: number },
): AreaLayout[] {
  const { description, zones } = input;
  const { seatIndex, tile, cardWidth } = seat;
  const rect = getCardsRect(tile);
  const areas = description.areas
    .filter((area) => 'zoneId' in area)
    .filter((area) => getZoneOwner(area.zoneId) === seatIndex)
    .map((area) => wrapLongMeld(area, zones));
  const trick = description.areas.find((area) => area.kind === 'trick');
  if (!trick) return layoutFlow(areas, zones, rect, cardWidth);

  const played = { zoneId: getPlayedZone(seatIndex), highlightedCards: trick.highlightedCards };
  if (getCards({ zones }, played.zoneId).length > 1) {
    return layoutFlow([...areas, { ...played, kind: 'meld' }], zones, rect, cardWidth);
  }
  const handRect = { ...rect, width: rect.width - PLAYED_WIDTH_RATIO * cardWidth };
  const playedRect = { ...rect, x: getRight(rect) - cardWidth, width: cardWidth };
  return [
    ...layoutFlow(areas, zones, handRect, cardWidth),
    ...layoutFlow([{ ...played, kind: 'stack' }], zones, playedRect, cardWidth),
  ];
}

/** A bubble lies beside the name, or on a narrow tile over the cards' lower halves. */
function layoutNameLine(tile: Rect): SeatLayout {
  const isWide = tile.width >= MIN_BUBBLE_TILE_WIDTH;
  const width = tile.width * (isWide ? 1 - BUBBLE_SHARE : 1) - 2 * spacing.sm;
  const bubbleTop = isWide ? tile.y + 2 : getBottom(tile) - NAME_LINE_HEIGHT;
  return {
    edge: 'tile',
    x: tile.x + spacing.sm + width / 2,
    y: tile.y + NAME_LINE_HEIGHT / 2 + 1,
    avatarSize: TILE_AVATAR_SIZE,
    width,
    hasNote: width >= MIN_NOTE_TILE_WIDTH,
    hasBubbleRoom: false,
    bubbleCorner: { x: getRight(tile) - TILE_GAP, y: bubbleTop },
  };
}

export function layoutOpenTable(input: OpenTableInput): OpenTableLayout {
  const { description, zones } = input;
  const regions = computeReplayRegions(input.viewport);
  const table = { ...regions.table, height: regions.table.height - CAPTION_HEIGHT };
  const seatCount = description.seats.length;
  const sharedAreas = listSharedAreas(input);
  const { seats, center } = splitTable(table, sharedAreas);

  const unit = measureSeatCards(input);
  const fitCardWidth = ([tile = seats]: readonly Rect[]): number => {
    const { width, height } = getCardsRect(tile);
    return Math.floor(Math.min(regions.maxCardWidth, width / unit.width, height / unit.height));
  };
  const tilings = createRange(seatCount).map((index) => createTiles(seats, seatCount, index + 1));
  const tiles = findMaxBy(tilings, fitCardWidth);
  const cardWidth = fitCardWidth(tiles);

  return {
    regions,
    tiles,
    center,
    opponents: tiles.map((tile, seatIndex) => ({ ...layoutNameLine(tile), seatIndex })),
    seatPoints: tiles.map(getCenter),
    areas: [
      ...layoutFlow(sharedAreas, zones, center, regions.maxCardWidth),
      ...tiles.flatMap((tile, seatIndex) => layoutSeatCards(input, { seatIndex, tile, cardWidth })),
    ],
    trick: null,
    hand: [],
    captionRect: { ...table, y: getBottom(table) + 1, height: CAPTION_HEIGHT },
  };
}
