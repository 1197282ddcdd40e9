import { getSuit, type Card } from '../cards/card';
import { sortBy } from '../collections/arrays';
import type { Game } from '../games/game';
import { getRankStrength, type Rules } from '../rules/rules';
import { SUIT_ORDER } from './describeHand';
import type { HandDescription } from './tableDescription';

/** `automatic` is the order that the game describes: by suit, by rank or in melds. */
export const HAND_SORTS = ['automatic', 'suit', 'rank'] as const;
export type HandSort = (typeof HAND_SORTS)[number];

/** A trick game sorts by suit itself, and knows which cards of other suits are trumps. */
export function isSortedBySuit(game: Game, handSort: HandSort): boolean {
  return handSort === 'automatic' ? game.catalog.tags.includes('tricks') : handSort === 'suit';
}

/** Cards outside the rank order, such as jokers and Tarot trumps, come last. */
function getRankKey(rules: Rules, card: Card): number {
  const isRanked = getSuit(card) !== 'T' && getRankStrength(rules, card) >= 0;
  return isRanked ? getRankStrength(rules, card) : rules.rankOrder.length;
}

export function sortHand(
  game: Game,
  rules: Rules,
  hand: HandDescription,
  handSort: HandSort,
): HandDescription {
  const isBySuit = handSort === 'suit';
  if (handSort === 'automatic' || (isBySuit && isSortedBySuit(game, 'automatic'))) return hand;
  const byRank = sortBy(hand.cards, ({ card }) => getRankKey(rules, card));
  const cards = isBySuit ? sortBy(byRank, ({ card }) => SUIT_ORDER.indexOf(getSuit(card))) : byRank;
  return { ...hand, cards: cards.map((handCard) => ({ ...handCard, groupIndex: undefined })) };
}
