// Says what a scene shows: the cards that move, what the seats say, and the caption.
import {
  HIDDEN_CARD,
  getHandHolder,
  getPlayedZone,
  getRank,
  getWonZone,
  getZoneOwner,
  groupBy,
  type Card,
  type Message,
  type TransferEvent,
} from '@card-table/engine';
import { dequal } from 'dequal/lite';

import { formatSpokenMessage } from '../text/formatMessage';
import {
  findArea,
  formatCardCount,
  formatCards,
  formatEntry,
  getAreaName,
  getSeatName,
} from './spokenNames';
import type { SpokenTable } from './spokenTable';

/** A larger transfer is announced by its number of cards. */
const MAX_NAMED_CARD_COUNT = 6;

/** Returns what the cards of a transfer are announced under, or null if they are cleared away. */
function getTransferHeading(table: SpokenTable, { from, to }: TransferEvent): string | null {
  const { context, description } = table;
  const holderIndex = getHandHolder(to);
  if (holderIndex !== null) {
    if (from === to || getHandHolder(from) === context.seatIndex) return null;
    if (holderIndex === context.seatIndex) return context.t('table.spoken.youGet');
    return context.t('table.spoken.playerGets', { name: getSeatName(context, holderIndex) });
  }
  const ownerIndex = getZoneOwner(to);
  if (ownerIndex !== null && to === getPlayedZone(ownerIndex)) {
    return getSeatName(context, ownerIndex);
  }
  const area = findArea(description, to);
  if (!area || area.isFaceDown || (ownerIndex !== null && to === getWonZone(ownerIndex))) {
    return null;
  }
  const playerIndex = getHandHolder(from) ?? ownerIndex;
  return playerIndex === null ? getAreaName(context, area) : getSeatName(context, playerIndex);
}

function isNamedByCaption(card: Card, caption: Message | undefined): boolean {
  if (!caption) return false;
  const isOfPlayedSet = caption.count !== undefined && caption.rank === getRank(card);
  return isOfPlayedSet || caption.card === card || caption.cards?.includes(card) === true;
}

function listTransferSentences(table: SpokenTable, caption: Message | undefined): string[] {
  const { context, state } = table;
  const { isDeal, transfers } = state.scene.frame;
  if (isDeal) return [context.t('table.spoken.dealt')];
  const groups = groupBy(transfers, (transfer) => getTransferHeading(table, transfer));
  return [...groups].flatMap(([heading, group]) => {
    const cards = [...new Set(group.flatMap((transfer) => transfer.cards))].filter(
      (card) => card !== HIDDEN_CARD && !isNamedByCaption(card, caption),
    );
    if (heading === null || cards.length === 0) return [];
    const text =
      cards.length > MAX_NAMED_CARD_COUNT
        ? formatCardCount(context, cards.length)
        : formatCards(context, cards);
    return [formatEntry(context, heading, text)];
  });
}

/** Lists the calls and the new bubbles, except a bubble that only repeats the caption. */
function listRemarkSentences(
  table: SpokenTable,
  previous: SpokenTable,
  caption: Message | undefined,
): string[] {
  const { context, state, description } = table;
  const bubbles = description.seats.flatMap(({ bubble }, seatIndex) => {
    const isNew = !dequal(bubble, previous.description.seats[seatIndex]?.bubble);
    return bubble && isNew && caption?.seatIndex !== seatIndex
      ? [{ seatIndex, message: bubble }]
      : [];
  });
  return [...bubbles, ...state.scene.frame.calls].map(({ seatIndex, message }) =>
    formatEntry(context, getSeatName(context, seatIndex), formatSpokenMessage(context, message)),
  );
}

export function listSceneSentences(table: SpokenTable, previous: SpokenTable): string[] {
  const { caption } = table.description;
  const newCaption = dequal(caption, previous.description.caption) ? undefined : caption;
  return [
    ...listTransferSentences(table, newCaption),
    ...listRemarkSentences(table, previous, newCaption),
    ...(newCaption ? [formatSpokenMessage(table.context, newCaption)] : []),
  ];
}
