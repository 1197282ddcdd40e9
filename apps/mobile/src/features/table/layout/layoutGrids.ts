// Tiles the opponents, each as a name line above its grid.
import {
  createRange,
  findMaxBy,
  getCards,
  sortBy,
  type SpreadArea,
  type Zones,
} from '@card-table/engine';

import { spacing } from '../../../ui/tokens';
import { shapeArea } from './areaShapes';
import { getBottom, getCenter, getCenteredOffset, type Rect } from './geometry';
import { layoutFlow, type AreaLayout } from './layoutFlow';
import type { SeatLayout } from './layoutSeats';

export const TILE_AVATAR_SIZE = 22;
export const MIN_NOTE_TILE_WIDTH = 120;
const NAME_LINE_HEIGHT = TILE_AVATAR_SIZE + spacing.sm;
const TILE_GAP_RATIO = 0.45;
/** Opponents' cards stay smaller than the viewer's. */
const MAX_WIDTH_SCALE = 0.62;

interface GridTiling {
  opponents: SeatLayout[];
  areas: AreaLayout[];
  cardWidth: number;
  /** Where the lowest tile ends. */
  bottom: number;
}

/** `grids` are the opponents', from the viewer's left. They fill `rect` from its top. */
export function layoutGrids(
  grids: readonly SpreadArea[],
  zones: Zones,
  rect: Rect,
  maxCardWidth: number,
): GridTiling {
  const units = grids.map((grid) => shapeArea(grid, getCards({ zones }, grid.zoneId), 1, Infinity));
  const unitWidth = Math.max(...units.map((unit) => unit.width));
  const unitHeight = Math.max(...units.map((unit) => unit.height));
  const countRows = (columnCount: number): number => Math.ceil(grids.length / columnCount);
  const getCardWidth = (columnCount: number): number =>
    Math.min(
      maxCardWidth * MAX_WIDTH_SCALE,
      rect.width / columnCount / (unitWidth + TILE_GAP_RATIO),
      (rect.height / countRows(columnCount) - NAME_LINE_HEIGHT - spacing.xs) / unitHeight,
    );
  const columnCounts = createRange(grids.length).map((index) => grids.length - index);
  // Among equally large cards, the tiling with the fewest empty cells has the widest names.
  const countEmptyCells = (count: number): number => count * countRows(count) - grids.length;
  const columnCount = findMaxBy(sortBy(columnCounts, countEmptyCells), getCardWidth);
  const cardWidth = Math.floor(getCardWidth(columnCount));
  const tileWidth = rect.width / columnCount;
  const gridHeight = cardWidth * unitHeight + spacing.xs;

  const tiles = grids.map((grid, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, grids.length - rowIndex * columnCount);
    const x = getCenter(rect).x + getCenteredOffset(index % columnCount, rowLength) * tileWidth;
    const top = rect.y + rowIndex * (NAME_LINE_HEIGHT + gridHeight);
    const y = top + NAME_LINE_HEIGHT;
    const gridRect = { x: x - tileWidth / 2, y, width: tileWidth, height: gridHeight };
    const seat: SeatLayout = {
      edge: 'tile',
      x,
      y: top + NAME_LINE_HEIGHT / 2,
      avatarSize: TILE_AVATAR_SIZE,
      width: tileWidth - spacing.xs,
      hasNote: tileWidth >= MIN_NOTE_TILE_WIDTH,
      hasBubbleRoom: false,
    };
    const areas = layoutFlow([{ ...grid, label: undefined }], zones, gridRect, cardWidth);
    return { seat, areas, bottom: getBottom(gridRect) };
  });
  return {
    opponents: tiles.map((tile) => tile.seat),
    areas: tiles.flatMap((tile) => tile.areas),
    cardWidth,
    bottom: Math.max(...tiles.map((tile) => tile.bottom)),
  };
}
