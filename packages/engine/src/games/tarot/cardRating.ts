// Hard's judgement of a card before any search: a weighted sum of the card's features.
import { rankCards, type CardChoice } from '../../bots/featureWeights';
import { EXCUSE, getSuit, type Card } from '../../cards/card';
import { findMaxBy, findMinBy, groupBy } from '../../collections/arrays';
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

/** The roles are attack leading, attack following, defence leading and defence following. */
export function describeCardChoice(view: TarotView): CardChoice {
  const odds = createCardOdds(view);
  const isFollowing = view.state.trick.cards.length > 0;
  return {
    roleIndex: (isViewerAttacking(view) ? 0 : 2) + Number(isFollowing),
    candidates: listDistinctCards(view).map((card, index) => ({
      card,
      features: describeCard(view, odds, card, index === 0),
    })),
  };
}

/** Lists the cards worth considering, from the best rated. */
export function listRatedCards(view: TarotView): Card[] {
  return rankCards(describeCardChoice(view), CARD_WEIGHTS);
}
