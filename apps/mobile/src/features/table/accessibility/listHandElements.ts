import type { HandCard } from '@card-table/engine';

import { getCardRect, type Rect } from '../layout/geometry';
import type { HandSlot } from '../layout/layoutHand';
import type { TableLayout } from '../layout/layoutTable';
import type { TableController } from '../state/tableController';
import { formatSpokenMessage } from '../text/formatMessage';
import { listMoveActions, listReorderActions } from './listCardActions';
import type { SpokenElement } from './SpokenGroup';
import { formatCardCount, formatCards, formatEntry, joinParts } from './spokenNames';
import type { SpokenTable } from './spokenTable';

/** Splits the slots where a row starts again on the left, and keeps the top card of each pile. */
function splitRows(slots: readonly HandSlot[]): HandSlot[][] {
  const rows: HandSlot[][] = [];
  for (const slot of slots) {
    const row = rows.at(-1);
    const previousX = row?.at(-1)?.placement.x ?? Infinity;
    if (slot.placement.x === previousX) row?.pop();
    if (slot.placement.x < previousX) rows.push([slot]);
    else row?.push(slot);
  }
  return rows;
}

function getGroupNumber({ description }: SpokenTable, { groupIndex }: HandCard): number | null {
  const groupIndexes = [...new Set(description.hand.cards.map((card) => card.groupIndex))];
  return groupIndexes.length > 1 ? groupIndexes.indexOf(groupIndex) + 1 : null;
}

function getCardLabel(table: SpokenTable, { handCard, pileSize }: HandSlot): string {
  const { context } = table;
  const { t } = context;
  const { card, isMarked, rejection } = handCard;
  const groupNumber = getGroupNumber(table, handCard);
  const name = joinParts([
    formatCards(context, [card]),
    pileSize > 1 && formatCardCount(context, pileSize),
    groupNumber !== null && t('table.spoken.group', { number: groupNumber }),
    isMarked && t('table.spoken.highlighted'),
  ]);
  if (!rejection) return name;
  const reason = formatSpokenMessage(context, rejection);
  return formatEntry(context, t('table.unplayableCard', { name }), reason);
}

function createCardElement(
  table: SpokenTable,
  slot: HandSlot,
  rect: Rect,
  controller: TableController,
): SpokenElement {
  const { card, move, rejection } = slot.handCard;
  const { maxSelectionCount } = table.description.hand;
  const isSelected = table.state.selection.cards.includes(card);
  const isSelectable = maxSelectionCount > 0 && rejection === null;
  const isPlayedByTap = isSelected && move !== null && maxSelectionCount === 1;
  return {
    id: `hand-card-${card}`,
    rect,
    label: getCardLabel(table, slot),
    hint: isPlayedByTap ? table.context.t('table.spoken.playHint') : undefined,
    isSelected,
    onActivate: () => controller.tapCard(card),
    actions: [
      ...(isSelectable ? listMoveActions(table, card, controller) : []),
      ...listReorderActions(table, card, controller),
    ],
  };
}

/** Each card is an upright strip of its row, so that neither the fan nor a lift changes the order. */
export function listHandElements(
  table: SpokenTable,
  { hand, regions }: TableLayout,
  controller: TableController,
): SpokenElement[] {
  const rows = splitRows(hand);
  const height = regions.own.height / rows.length;
  return rows.flatMap((row, rowIndex) =>
    row.map((slot, index) => {
      const { x, width } = getCardRect(slot.placement);
      const nextX = row[index + 1]?.placement.x ?? Infinity;
      const y = regions.own.y + rowIndex * height;
      const rect = { x, y, width: Math.min(width, nextX - slot.placement.x), height };
      return createCardElement(table, slot, rect, controller);
    }),
  );
}
