import { HIDDEN_CARD, type Card } from '../src/cards/card';
import { getItem } from '../src/collections/arrays';
import { shuffleItems, type Random } from '../src/random/random';
import { redactCard } from '../src/round/knowledge';
import { cloneRound, type Round } from '../src/round/round';

/**
 * Returns a round that `seatIndex` should be unable to tell from `round`: the cards that it does
 * not know are permuted, and so are their positions within other seats' knowledge.
 */
export function permuteHiddenCards(round: Round, seatIndex: number, random: Random): Round {
  const hiddenCards = Object.values(round.zones)
    .flatMap((cards) => cards ?? [])
    .filter((card) => redactCard(card, round.knownBy[card], seatIndex) === HIDDEN_CARD);
  const replacements = shuffleItems(hiddenCards, random);
  const replacementByCard = new Map<Card, Card>();
  const permuted = cloneRound(round);
  hiddenCards.forEach((card, index) => {
    replacementByCard.set(card, getItem(replacements, index));
    permuted.knownBy[getItem(replacements, index)] = round.knownBy[card];
  });
  for (const [zoneId, cards] of Object.entries(round.zones)) {
    permuted.zones[zoneId] = cards?.map((card) => replacementByCard.get(card) ?? card);
  }
  return permuted;
}
