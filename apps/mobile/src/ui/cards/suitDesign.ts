import type { DeckStyle, Suit } from '@card-table/engine';
import { useSnapshot } from 'valtio';

import { settings } from '../../state/settings';
import { cardColors } from '../tokens';

const SUIT_SETS = {
  french: { S: 'spades', H: 'hearts', D: 'diamonds', C: 'clubs' },
  fourColor: { S: 'spades', H: 'hearts', D: 'blueDiamonds', C: 'greenClubs' },
  latin: { S: 'swords', H: 'cups', D: 'coins', C: 'batons' },
} as const;

export const SUIT_DESIGN_COLORS = {
  spades: cardColors.black,
  hearts: cardColors.red,
  diamonds: cardColors.red,
  clubs: cardColors.black,
  blueDiamonds: cardColors.blue,
  greenClubs: cardColors.green,
  swords: cardColors.swords,
  cups: cardColors.red,
  coins: cardColors.coins,
  batons: cardColors.batons,
};

export type SuitDesignId = keyof typeof SUIT_DESIGN_COLORS;
export type SuitSet = Record<Suit, SuitDesignId>;

/** Returns the design of each suit for a game's deck, after the player's settings. */
export function useSuitSet(deckStyle: DeckStyle): SuitSet {
  const { fourColorDeck, latinSuits } = useSnapshot(settings);
  if (deckStyle === 'latin' && latinSuits) return SUIT_SETS.latin;
  return fourColorDeck ? SUIT_SETS.fourColor : SUIT_SETS.french;
}
