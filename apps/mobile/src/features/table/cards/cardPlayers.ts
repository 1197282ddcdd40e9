import { getZoneOwner, HIDDEN_CARD, STOCK_ZONE, type Card } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import { useState } from 'react';

import type { Sprite } from '../layout/createSprites';

/** By card, the seat whose face design it shows. Null or absent is the neutral design. */
type CardPlayers = Partial<Record<Card, number | null>>;

type CardPosition = Pick<Sprite, 'card' | 'ownerIndex' | 'sourceZoneId'>;

function findPlayer(
  { card, ownerIndex, sourceZoneId }: CardPosition,
  previous: CardPlayers,
): number | null {
  if (ownerIndex !== null) return ownerIndex;
  if (sourceZoneId === STOCK_ZONE) return null;
  const sourceIndex = sourceZoneId === null ? null : getZoneOwner(sourceZoneId);
  return sourceIndex ?? previous[card] ?? null;
}

/** A card in a shared zone keeps the seat that put it there, which the zone does not record. */
export function updateCardPlayers(
  previous: CardPlayers,
  positions: readonly CardPosition[],
): CardPlayers {
  const cardPlayers = { ...previous };
  for (const position of positions) {
    if (position.card !== HIDDEN_CARD) cardPlayers[position.card] = findPlayer(position, previous);
  }
  return cardPlayers;
}

export function useCardPlayers(sprites: readonly Sprite[]): CardPlayers {
  const [previous, setPrevious] = useState<CardPlayers>({});
  const cardPlayers = updateCardPlayers(previous, sprites);
  if (!dequal(cardPlayers, previous)) setPrevious(cardPlayers);
  return cardPlayers;
}
