// Hard's judgement of a card before any search: a weighted sum of the card's features.
import { rankCards, type CardChoice } from '../../bots/featureWeights';
import { excludeEquivalentCards } from '../../bots/trickCounting';
import { getSuit, type Card } from '../../cards/card';
import { getLedSuit } from '../../mechanics/tricks';
import { getValueLookup } from '../../rules/rules';
import { describeCard } from './cardFeatures';
import { readPosition } from './cardOdds';
import { chooseCard } from './cardTactics';
import { CARD_WEIGHTS } from './cardWeights';
import { listPlayableCards } from './legalMoves';
import { getRanking, type HeartsView } from './state';

const ROLE_INDEXES = { leading: 0, following: 1, discarding: 2 };

/** Lists Easy's card, then the other legal cards that play differently. */
export function listDistinctCards(view: HeartsView): Card[] {
  const cards = [...new Set([chooseCard(view), ...listPlayableCards(view)])];
  return excludeEquivalentCards(view, cards, getRanking(view), getValueLookup(view.rules));
}

function getRoleIndex(view: HeartsView, cards: readonly Card[]): number {
  const ledSuit = getLedSuit(view.state.trick, getRanking(view));
  if (ledSuit === null) return ROLE_INDEXES.leading;
  const followsSuit = cards.some((card) => getSuit(card) === ledSuit);
  return followsSuit ? ROLE_INDEXES.following : ROLE_INDEXES.discarding;
}

export function describeCardChoice(view: HeartsView): CardChoice {
  const cards = listDistinctCards(view);
  const position = readPosition(view);
  return {
    roleIndex: getRoleIndex(view, cards),
    candidates: cards.map((card, index) => ({
      card,
      features: cards.length === 1 ? {} : describeCard(position, card, index === 0),
    })),
  };
}

/** Lists the cards worth considering, from the best rated. */
export function listRatedCards(view: HeartsView): Card[] {
  return rankCards(describeCardChoice(view), CARD_WEIGHTS);
}
