// The names by which a screen reader calls the seats, areas and controls of a table.
import {
  DISCARD_ZONE,
  STOCK_ZONE,
  getCards,
  getItem,
  getZoneOwner,
  type Card,
  type Control,
  type Message,
  type TableDescription,
  type ZoneId,
  type Zones,
} from '@card-table/engine';

import { getCardName } from '../../../ui';
import type { ZoneArea } from '../layout/areaShapes';
import { formatSpokenMessage, type MessageContext } from '../text/formatMessage';
import { getPlayerName } from '../text/playerNames';

const ZONE_NAMES: Partial<Record<ZoneId, Message>> = {
  [STOCK_ZONE]: { code: 'stock' },
  [DISCARD_ZONE]: { code: 'discardPile' },
};

/** Joins the distinct, non-empty `parts` with commas, at which a screen reader pauses. */
export function joinParts(parts: readonly (string | false | undefined)[]): string {
  return [...new Set(parts.filter(Boolean))].join(', ');
}

export function joinSentences(sentences: readonly string[]): string {
  return sentences.map((text) => (/[.!?]$/.test(text) ? text : `${text}.`)).join(' ');
}

export function formatEntry({ t }: MessageContext, name: string, text: string): string {
  return t('table.spoken.entry', { name, text });
}

export function formatCards({ t, game }: MessageContext, cards: readonly Card[]): string {
  return cards.map((card) => getCardName(t, card, game.catalog.deckStyle)).join(', ');
}

export function formatCardCount(context: MessageContext, count: number): string {
  return formatSpokenMessage(context, { code: 'cardCount', count });
}

export function getSeatName(context: MessageContext, seatIndex: number): string {
  const { t, players } = context;
  return seatIndex === context.seatIndex ? t('table.you') : getPlayerName(t, players, seatIndex);
}

export function getAreaName(context: MessageContext, { zoneId, label }: ZoneArea): string {
  const ownerIndex = getZoneOwner(zoneId);
  const zoneName = ZONE_NAMES[zoneId];
  const name = joinParts([
    ownerIndex !== null && getSeatName(context, ownerIndex),
    zoneName && formatSpokenMessage(context, zoneName),
    label && formatSpokenMessage(context, label),
  ]);
  return name === '' ? context.t('table.spoken.center') : name;
}

/** A card of a grid is named with its position, because it may be face down. */
export function getAreaCardName(
  context: MessageContext,
  area: ZoneArea,
  { card, index }: { card: Card; index: number },
): string {
  const name = formatCards(context, [card]);
  if (area.kind !== 'grid' || area.columnCount === undefined) return name;
  return context.t('table.spoken.gridCard', {
    name,
    row: Math.floor(index / area.columnCount) + 1,
    column: (index % area.columnCount) + 1,
  });
}

export function findArea({ areas }: TableDescription, zoneId: ZoneId): ZoneArea | undefined {
  return areas.filter((area) => 'zoneId' in area).find((area) => area.zoneId === zoneId);
}

export function getControlName(
  context: MessageContext,
  { description, zones }: { description: TableDescription; zones: Zones },
  control: Control,
): string {
  if (control.kind === 'handCard') return formatCards(context, [control.card]);
  if (control.kind === 'button') {
    return formatSpokenMessage(context, getItem(description.buttons ?? [], control.index).label);
  }
  const area = findArea(description, control.zoneId);
  if (!area) throw new Error(`description has no area with zoneId ${control.zoneId}`);
  if (control.kind === 'area' && area.kind === 'stack') return getAreaName(context, area);
  const cards = getCards({ zones }, control.zoneId);
  if (control.kind === 'area') return formatCards(context, cards);
  const { index } = control;
  return getAreaCardName(context, area, { card: getItem(cards, index), index });
}
