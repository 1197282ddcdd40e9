import {
  HIDDEN_CARD,
  getNextSeat,
  getPlayedZone,
  getZoneOwner,
  isSpectator,
  listSeatsFrom,
  type Card,
  type Move,
} from '@card-table/engine';

import { getBoundingRect, getCardRect, type CardSlot } from '../layout/geometry';
import type { AreaLayout } from '../layout/layoutFlow';
import type { TableLayout } from '../layout/layoutTable';
import type { TableController } from '../state/tableController';
import type { MessageContext } from '../text/formatMessage';
import type { SpokenElement } from './SpokenGroup';
import {
  formatCardCount,
  formatCards,
  formatEntry,
  getAreaCardName,
  getAreaName,
  getSeatName,
  joinParts,
  joinSentences,
} from './spokenNames';
import type { SpokenTable } from './spokenTable';

/** Leaves out the cards that lie face down, or under the top of a stack. */
function listVisibleCards(slots: readonly CardSlot[]): Card[] {
  return slots
    .filter(({ card, isFaceDown, isDimmed }) => card !== HIDDEN_CARD && !isFaceDown && !isDimmed)
    .map(({ card }) => card);
}

function getAreaContent(context: MessageContext, { area, slots, cardCount }: AreaLayout): string {
  if (cardCount === 0) return context.t('table.spoken.empty');
  const cards = listVisibleCards(slots);
  if (area.kind === 'grid' && cards.length > 0) {
    return formatCards(
      context,
      slots.map(({ card }) => card),
    );
  }
  const isCounted = cards.length === 0 || (area.kind === 'stack' && area.showsCount === true);
  return joinParts([isCounted && formatCardCount(context, cardCount), formatCards(context, cards)]);
}

/** The cards that a move can target one by one: a face-up row, and the viewer's grid. */
function hasCardElements({ seatIndex }: MessageContext, { area, slots }: AreaLayout): boolean {
  if (area.kind === 'grid') return getZoneOwner(area.zoneId) === seatIndex;
  return area.kind === 'row' && listVisibleCards(slots).length > 0;
}

export function listAreaElements(
  { context }: SpokenTable,
  layout: AreaLayout,
  controller: TableController,
): SpokenElement[] {
  const { area, rect, slots } = layout;
  const name = getAreaName(context, area);
  const createHandler = (move: Move | null | undefined): (() => void) | undefined =>
    move ? () => controller.submitMove(move) : undefined;

  if (area.kind === 'stack' || !hasCardElements(context, layout)) {
    const label = formatEntry(context, name, getAreaContent(context, layout));
    return [{ id: `area-${area.zoneId}`, rect, label, onActivate: createHandler(area.move) }];
  }
  return slots.map((slot) => ({
    id: `area-${area.zoneId}-${slot.index}`,
    rect: getCardRect(slot.placement),
    label: formatEntry(context, name, getAreaCardName(context, area, slot)),
    onActivate: createHandler(area.cardMoves?.[slot.index]),
  }));
}

/** The viewer comes last, so that on their turn the cards are in the order of play. */
export function listTrickElements(
  { context, view }: SpokenTable,
  { trick }: TableLayout,
): SpokenElement[] {
  if (!trick || trick.slots.length === 0) return [];
  const { round } = view;
  const firstIndex = isSpectator(round) ? 0 : getNextSeat(round, round.seatIndex);
  const plays = listSeatsFrom(round, firstIndex).flatMap((seatIndex) => {
    const slots = trick.slots.filter(({ zoneId }) => zoneId === getPlayedZone(seatIndex));
    if (slots.length === 0) return [];
    const cards = listVisibleCards(slots);
    const text = joinParts([
      cards.length === 0 ? formatCardCount(context, slots.length) : formatCards(context, cards),
      slots.some(({ isHighlighted }) => isHighlighted) && context.t('table.spoken.highlighted'),
    ]);
    return [formatEntry(context, getSeatName(context, seatIndex), text)];
  });
  const rect = getBoundingRect(trick.slots.map(({ placement }) => getCardRect(placement)));
  return [{ id: 'trick', rect, label: joinSentences(plays) }];
}
