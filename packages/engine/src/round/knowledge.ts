import { HIDDEN_CARD, type Card } from '../cards/card';

/** A seat index, or null for someone who sees only what every seat sees. */
export type Viewer = number | null;

/** The mask of a card that is public. Other masks have one bit for each seat that knows it. */
export const KNOWN_BY_EVERYONE = -1;
export const KNOWN_BY_NOBODY = 0;

export function getSeatMask(seatIndex: number): number {
  return 1 << seatIndex;
}

export function redactCard(card: Card, knownBy: number | undefined, viewer: Viewer): Card {
  const viewerMask = viewer === null ? KNOWN_BY_EVERYONE : getSeatMask(viewer);
  return ((knownBy ?? KNOWN_BY_NOBODY) & viewerMask) === viewerMask ? card : HIDDEN_CARD;
}

/** Whether `seatIndex` knows the card although it is not public. */
export function isKnownPrivately(knownBy: number | undefined, seatIndex: number): boolean {
  const mask = knownBy ?? KNOWN_BY_NOBODY;
  return mask !== KNOWN_BY_EVERYONE && (mask & getSeatMask(seatIndex)) !== 0;
}
