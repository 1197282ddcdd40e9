// The layout of the whole table: a pure function of the viewport and of what the game describes.
import {
  createRange,
  getCards,
  getItem,
  getPlayedZone,
  getZoneOwner,
  isSpectator,
  type Card,
  type TableDescription,
  type Zones,
} from '@card-table/engine';

import type { ZoneArea } from './areaShapes';
import { arrangeTable, type Arrangement } from './arrangements';
import { getBottom, getCenter, type Point, type Rect } from './geometry';
import { layoutCaption } from './layoutCaption';
import { layoutFlow, type AreaLayout } from './layoutFlow';
import { layoutHand, type HandSlot } from './layoutHand';
import { layoutBottomSeat, type SeatLayout } from './layoutSeats';
import { layoutTrick, type TrickLayout } from './layoutTrick';
import { computeRegions, type RegionNeeds, type Regions, type Viewport } from './regions';
import { computeDisplayRegions } from './spectatorRegions';
import { computeSplitRegions, findDetachedPickerRect, needsSplitRegions } from './splitRegions';

interface TableLayoutInput {
  viewport: Viewport;
  description: TableDescription;
  zones: Zones;
  /** For `SPECTATOR_SEAT_INDEX`, the layout is a display's, with seat 0 at the bottom. */
  seatIndex: number;
  selectedCards: readonly Card[];
  /** The most positions that the hand has taken in this deal, which its region keeps room for. */
  handPositionCount: number;
  /** As measured. */
  controlsHeight: number;
}

export interface TableLayout extends Pick<Arrangement, 'center' | 'lastTrickRect' | 'pegboard'> {
  regions: Regions;
  opponents: (SeatLayout & { seatIndex: number })[];
  /** Indexed by seat: where cards go that a seat takes out of sight. */
  seatPoints: Point[];
  areas: AreaLayout[];
  trick: TrickLayout | null;
  hand: HandSlot[];
  captionRect: Rect | null;
}

/** A game whose hand never exceeds this keeps the viewer's own zones where a hand would be. */
const MAX_HANDLESS_POSITION_COUNT = 1;

function listOwnAreas(input: TableLayoutInput, areas: readonly ZoneArea[]): ZoneArea[] {
  if (input.handPositionCount > MAX_HANDLESS_POSITION_COUNT) return [];
  return areas.filter((area) => getZoneOwner(area.zoneId) === input.seatIndex);
}

function getOwnContent(ownAreas: readonly ZoneArea[]): RegionNeeds['ownContent'] {
  if (ownAreas.length === 0) return 'hand';
  return ownAreas.some((area) => area.kind === 'grid') ? 'grid' : 'stacks';
}

function hasPickerAndCenterCards({ description, zones }: TableLayoutInput): boolean {
  const hasCenterCards = description.areas.some((area) =>
    'zoneId' in area
      ? getCards({ zones }, area.zoneId).length > 0
      : description.seats.some(
          (_seat, index) => getCards({ zones }, getPlayedZone(index)).length > 0,
        ),
  );
  return hasCenterCards && (description.pickers ?? []).length > 0;
}

function computePlayerRegions(input: TableLayoutInput, ownAreas: readonly ZoneArea[]): Regions {
  const { viewport, handPositionCount } = input;
  const needs = {
    ownContent: getOwnContent(ownAreas),
    handPositionCount,
    hasPickerAndCenterCards: hasPickerAndCenterCards(input),
  };
  return needsSplitRegions(viewport, needs)
    ? computeSplitRegions(viewport, needs)
    : computeRegions(viewport, needs);
}

function getSplitTableBottom(regions: Regions, description: TableDescription): number {
  return findDetachedPickerRect(regions, description)?.y ?? getBottom(regions.table);
}

export function layoutTable(input: TableLayoutInput): TableLayout {
  const { description, zones } = input;
  const isDisplay = isSpectator(input);
  const seatIndex = isDisplay ? 0 : input.seatIndex;
  const seatCount = description.seats.length;
  const zoneAreas = description.areas.filter((area) => 'zoneId' in area);
  const ownAreas = listOwnAreas(input, zoneAreas);
  // A display tiles every grid alike, so no seat is at its bottom.
  const isEverySeatTiled = isDisplay && zoneAreas.some((area) => area.kind === 'grid');
  const hasBottomSeat = isDisplay && !isEverySeatTiled;
  const regions = isDisplay
    ? computeDisplayRegions(input.viewport, hasBottomSeat)
    : computePlayerRegions(input, ownAreas);
  const controlsHeight = regions.isDocked
    ? 0
    : Math.max(input.controlsHeight, regions.controlsHeight);
  const controlsTop = getBottom(regions.controls) - controlsHeight;
  const opponentIndexes = isEverySeatTiled
    ? createRange(seatCount)
    : createRange(seatCount - 1).map((step) => (seatIndex + step + 1) % seatCount);

  const arrangement = arrangeTable({
    regions,
    description,
    areas: zoneAreas.filter((area) => !ownAreas.includes(area)),
    zones,
    opponentIndexes,
    controlsTop: regions.isSplit ? getSplitTableBottom(regions, description) : controlsTop,
  });
  const { center, overflowAreas = [] } = arrangement;
  const opponents = arrangement.opponents.map((seat, step) => ({
    ...seat,
    seatIndex: getItem(opponentIndexes, step),
  }));
  const bottomSeats = hasBottomSeat ? [{ ...layoutBottomSeat(regions), seatIndex }] : [];
  const ownPoint = bottomSeats[0] ?? getCenter(regions.own);
  const seatPoints = createRange(seatCount).map(
    (index) => opponents.find((seat) => seat.seatIndex === index) ?? ownPoint,
  );

  const trickArea = description.areas.find((area) => area.kind === 'trick');
  const trick =
    trickArea &&
    layoutTrick({
      seats: [
        { seatIndex, point: ownPoint },
        ...opponents.map((seat) => ({ ...seat, point: seat })),
      ],
      zones,
      highlightedCards: trickArea.highlightedCards,
      rect: center,
      maxCardWidth: regions.maxCardWidth,
    });
  const ownLayouts = layoutFlow(
    [...overflowAreas, ...ownAreas],
    zones,
    regions.own,
    regions.maxCardWidth,
  );

  return {
    ...arrangement,
    regions,
    opponents: [...opponents, ...bottomSeats],
    seatPoints,
    areas: [...arrangement.areas, ...ownLayouts],
    trick: trick ?? null,
    hand: layoutHand(description.hand, input.selectedCards, regions.own, regions),
    captionRect: layoutCaption(regions, arrangement, trick ?? null, controlsTop),
  };
}
