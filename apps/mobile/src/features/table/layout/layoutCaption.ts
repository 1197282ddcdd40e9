// Finds the room for the line that says what just happened.
import { spacing } from '../../../ui/tokens';
import { TWO_LINE_CAPTION_HEIGHT, type Arrangement } from './arrangements';
import { getBottom, getCardRect, getCenter, type Rect } from './geometry';
import { LABEL_HEIGHT } from './layoutFlow';
import { getSeatRect } from './layoutSeats';
import type { TrickLayout } from './layoutTrick';
import type { Regions } from './regions';

/** Whether the caption fits above split controls that begin at `controlsTop`. */
export function hasColumnCaptionRoom({ table }: Regions, controlsTop: number): boolean {
  return controlsTop - table.y >= TWO_LINE_CAPTION_HEIGHT;
}

/** The caption follows the lowest card in the centre. */
function getCaptionTop({ center, areas }: Arrangement, trick: TrickLayout | null): number {
  const ownRect = trick?.ownPlacement && getCardRect(trick.ownPlacement);
  const bottoms = [
    ...areas.map(({ area, rect }) => getBottom(rect) + (area.label ? LABEL_HEIGHT : 0)),
    ...(trick?.slots ?? []).map((slot) => getBottom(getCardRect(slot.placement))),
    ownRect ? getBottom(ownRect) : getCenter(center).y,
  ];
  return Math.min(getBottom(center) + spacing.xs, Math.max(...bottoms) + spacing.md);
}

/** Returns null where the table has no room for a caption. */
export function layoutCaption(
  regions: Regions,
  arrangement: Arrangement,
  trick: TrickLayout | null,
  controlsTop: number,
): Rect | null {
  const height = TWO_LINE_CAPTION_HEIGHT;
  if (regions.isInline) return null;
  if (regions.isSplit) {
    const rect = { ...regions.controls, y: regions.table.y + spacing.xs, height };
    return hasColumnCaptionRoom(regions, controlsTop) ? rect : null;
  }
  const y = getCaptionTop(arrangement, trick);
  const isBetweenSeats = arrangement.opponents.some(
    (seat) => seat.edge === 'left' && getBottom(getSeatRect(seat)) > y,
  );
  return { ...(isBetweenSeats ? arrangement.center : regions.controls), y, height };
}
