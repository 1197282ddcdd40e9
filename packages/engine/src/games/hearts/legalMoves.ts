import { filterBySuit, getFace, getSuit, type Card } from '../../cards/card';
import { findMinBy, listCombinations } from '../../collections/arrays';
import {
  listAllowedCards,
  validateCardPlay,
  validateHandMove,
  type Restriction,
} from '../../mechanics/restrictions';
import { createFollowSuitRestriction, getLedSuit } from '../../mechanics/tricks';
import type { MoveRejection } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { PASS_CARD_COUNT, getRanking, isPassing, type HeartsView } from './state';

/** The passes of a larger hand, which only a custom game deals, are too many to list. */
const MAX_LISTED_CARD_COUNT = 17;

const UNBROKEN_HEARTS_RESTRICTION: Restriction = {
  allows: (card) => getSuit(card) !== 'H',
  rejection: { code: 'heartsNotBroken' },
};

/** Returns the card that the viewer must open the round with, if this is the opening lead. */
export function findOpeningCard(view: HeartsView): Card | null {
  const { trick, completedTricks } = view.state;
  if (completedTricks.length > 0 || trick.cards.length > 0) return null;
  const clubs = filterBySuit(getHand(view), 'C');
  return clubs.length > 0 ? findMinBy(clubs, getRanking(view).getStrength) : null;
}

function listLeadRestrictions(view: HeartsView): Restriction[] {
  const openingCard = findOpeningCard(view);
  if (openingCard === null) return view.state.areHeartsBroken ? [] : [UNBROKEN_HEARTS_RESTRICTION];
  const rejection = { code: 'mustLeadLowestClub', card: openingCard };
  return [{ allows: (card) => getFace(card) === getFace(openingCard), rejection }];
}

function listRestrictions(view: HeartsView): Restriction[] {
  const { rules, state } = view;
  const ranking = getRanking(view);
  const ledSuit = getLedSuit(state.trick, ranking);
  if (ledSuit === null) return listLeadRestrictions(view);

  const restrictions = [createFollowSuitRestriction(ledSuit, ranking)];
  if (state.completedTricks.length === 0 && !rules.options.pointsOnFirstTrick) {
    restrictions.push({
      allows: (card) => getCardValue(rules, card) <= 0,
      rejection: { code: 'noPointsOnFirstTrick' },
    });
  }
  return restrictions;
}

export function createPassMove(cards: Card[]): Move {
  return { action: 'pass', cards };
}

export function listPlayableCards(view: HeartsView): readonly Card[] {
  return listAllowedCards(getHand(view), listRestrictions(view));
}

export function validateMove(view: HeartsView, move: Move): MoveRejection | null {
  if (isPassing(view)) return validateHandMove(view, move, 'pass', PASS_CARD_COUNT);
  return validateCardPlay(view, move, listRestrictions(view));
}

export function listLegalMoves(view: HeartsView): Move[] {
  if (!isPassing(view)) return listPlayableCards(view).map(createPlayMove);
  const cards = getHand(view).slice(0, MAX_LISTED_CARD_COUNT);
  return listCombinations(cards, PASS_CARD_COUNT).map(createPassMove);
}
