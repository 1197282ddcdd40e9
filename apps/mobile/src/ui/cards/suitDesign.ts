import type { DeckStyle, Suit } from '@card-table/engine';
import { useSnapshot } from 'valtio';

import { settings } from '../../state/settings';
import type { SuitDesignId } from './facePalettes';

const SUIT_SETS = {
  french: { S: 'spades', H: 'hearts', D: 'diamonds', C: 'clubs' },
  fourColor: { S: 'spades', H: 'hearts', D: 'blueDiamonds', C: 'greenClubs' },
  latin: { S: 'swords', H: 'cups', D: 'coins', C: 'batons' },
} as const;

export type SuitSet = Record<Suit, SuitDesignId>;

/** Returns the design of each suit for a game's deck, after the player's settings. */
export function useSuitSet(deckStyle: DeckStyle): SuitSet {
  const { fourColorDeck, latinSuits } = useSnapshot(settings);
  if (deckStyle === 'latin' && latinSuits) return SUIT_SETS.latin;
  return fourColorDeck ? SUIT_SETS.fourColor : SUIT_SETS.french;
}
