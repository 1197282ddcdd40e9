// Sets areas in centred lines, like words in a paragraph, with the largest cards that fit.
import { getCards, sumBy, type Zones } from '@card-table/engine';

import { shapeArea, type AreaShape, type ZoneArea } from './areaShapes';
import { getCenter, isFlatRect, type CardSlot, type Rect } from './geometry';

export interface AreaLayout {
  area: ZoneArea;
  /** The bounds of the cards, without the label beneath them. */
  rect: Rect;
  cardWidth: number;
  cardCount: number;
  slots: CardSlot[];
}

type ShapedArea = AreaShape & { area: ZoneArea };

export const LABEL_HEIGHT = 20;
const MIN_CARD_WIDTH = 18;
const WIDTH_STEP = 2;
const GAP_RATIO = 0.26;
/** Keeps the labels of neighbouring areas apart. */
const MIN_LABELLED_WIDTH = 60;

function getOuterWidth({ area, width }: ShapedArea): number {
  return area.label ? Math.max(width, MIN_LABELLED_WIDTH) : width;
}

function getLineWidth(line: readonly ShapedArea[], gap: number): number {
  return sumBy(line, getOuterWidth) + gap * (line.length - 1);
}

function getCardsHeight(line: readonly ShapedArea[]): number {
  return Math.max(...line.map((shape) => shape.height));
}

function getLineHeight(line: readonly ShapedArea[]): number {
  return getCardsHeight(line) + (line.some(({ area }) => area.label) ? LABEL_HEIGHT : 0);
}

function getFlowHeight(lines: readonly ShapedArea[][], gap: number): number {
  return sumBy(lines, getLineHeight) + gap * (lines.length - 1);
}

/** Unless `rect` is flat, the stacks get a line of their own, so that none looks like a meld. */
function breakLines(shapes: readonly ShapedArea[], rect: Rect, gap: number): ShapedArea[][] {
  const lines: ShapedArea[][] = [];
  for (const shape of shapes) {
    const line = lines.at(-1);
    const followsStack = line?.at(-1)?.area.kind === 'stack' && shape.area.kind === 'meld';
    const startsLine = followsStack && !isFlatRect(rect);
    if (line && !startsLine && getLineWidth([...line, shape], gap) <= rect.width) line.push(shape);
    else lines.push([shape]);
  }
  return lines;
}

function positionLines(
  lines: readonly ShapedArea[][],
  zones: Zones,
  rect: Rect,
  cardWidth: number,
): AreaLayout[] {
  const gap = GAP_RATIO * cardWidth;
  const center = getCenter(rect);
  let top = center.y - getFlowHeight(lines, gap) / 2;
  return lines.flatMap((line) => {
    let left = center.x - getLineWidth(line, gap) / 2;
    const layouts = line.map((shape) => {
      const { area, width, height } = shape;
      const x = left + (getOuterWidth(shape) - width) / 2;
      const y = top + (getCardsHeight(line) - height) / 2;
      left += getOuterWidth(shape) + gap;
      const slots = shape.slots.map(({ placement, ...slot }) => ({
        ...slot,
        placement: { ...placement, x: x + placement.x, y: y + placement.y },
      }));
      const cardCount = getCards({ zones }, area.zoneId).length;
      return { area, rect: { x, y, width, height }, cardWidth, cardCount, slots };
    });
    top += getLineHeight(line) + gap;
    return layouts;
  });
}

export function layoutFlow(
  areas: readonly ZoneArea[],
  zones: Zones,
  rect: Rect,
  maxCardWidth: number,
): AreaLayout[] {
  const visibleAreas = areas.filter(
    (area) => area.kind === 'stack' || getCards({ zones }, area.zoneId).length > 0,
  );
  for (let cardWidth = maxCardWidth; ; cardWidth -= WIDTH_STEP) {
    const gap = GAP_RATIO * cardWidth;
    const shapes = visibleAreas.map((area) => ({
      area,
      ...shapeArea(area, getCards({ zones }, area.zoneId), cardWidth, rect.width),
    }));
    const lines = breakLines(shapes, rect, gap);
    const fitsWidth = shapes.every((shape) => shape.width <= rect.width);
    const fitsRect = fitsWidth && getFlowHeight(lines, gap) <= rect.height;
    if (fitsRect || cardWidth <= MIN_CARD_WIDTH)
      return positionLines(lines, zones, rect, cardWidth);
  }
}
