// Hard's judgement of a card before any search: a weighted sum of the card's features.
import { sumWeightedFeatures } from '../../bots/featureWeights';
import { EXCUSE, getSuit, type Card } from '../../cards/card';
import { findMaxBy, findMinBy, groupBy, sortBy } from '../../collections/arrays';
import { getCardValue } from '../../rules/rules';
import { describeCard } from './cardFeatures';
import { createCardOdds } from './cardOdds';
import { listPlayableCards } from './cardPlay';
import { chooseCard, isViewerAttacking, mustPlayExcuse } from './cardTactics';
import { CARD_WEIGHTS } from './cardWeights';
import { LOW_CARD_VALUE } from './rules';
import { getRanking, type TarotView } from './state';

/** Lists Easy's card first, then the lowest of each suit, the highest trump and the point cards. */
function listDistinctCards(view: TarotView): Card[] {
  const cards = listPlayableCards(view);
  if (cards.includes(EXCUSE) && mustPlayExcuse(view)) return [EXCUSE];
  const { getStrength } = getRanking(view);
  const hasPoints = (card: Card): boolean => getCardValue(view.rules, card) > LOW_CARD_VALUE;
  const lowCards = cards.filter((card) => !hasPoints(card));
  const extremes = [...groupBy(lowCards, getSuit)].flatMap(([suit, suitCards]) => {
    const lowest = findMinBy(suitCards, getStrength);
    return suit === 'T' ? [lowest, findMaxBy(suitCards, getStrength)] : [lowest];
  });
  return [...new Set([chooseCard(view), ...extremes, ...cards.filter(hasPoints)])];
}

/** Returns the index of the viewer's role in each row of `CARD_WEIGHTS`. */
function getRoleIndex(view: TarotView): number {
  const isFollowing = view.state.trick.cards.length > 0;
  return (isViewerAttacking(view) ? 0 : 2) + Number(isFollowing);
}

/** Lists the cards worth considering, from the best rated. */
export function listRatedCards(view: TarotView): Card[] {
  const cards = listDistinctCards(view);
  if (cards.length === 1) return cards;
  const odds = createCardOdds(view);
  const roleIndex = getRoleIndex(view);
  const ratedCards = cards.map((card, index) => ({
    card,
    rating: sumWeightedFeatures(
      describeCard(view, odds, card, index === 0),
      CARD_WEIGHTS,
      roleIndex,
    ),
  }));
  return sortBy(ratedCards, ({ rating }) => -rating).map(({ card }) => card);
}
