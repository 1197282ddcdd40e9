import { getRank, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { isSingleRank, listRankSets } from '../../mechanics/rankSets';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import {
  getAttackCapacity,
  getNextActiveSeat,
  getPhase,
  getRanking,
  listBoutCards,
  type DurakView,
} from './state';

export const TAKE_MOVE: Move = { action: 'draw', cards: [] };

export function createAttackMove(cards: Card[]): Move {
  return { action: 'play', cards };
}

export function createBeatMove(card: Card, attackCard: Card): Move {
  return { action: 'play', cards: [card], targetCards: [attackCard] };
}

/** Lists the viewer's cards whose rank is already in the bout. */
export function listThrowableCards(view: DurakView): Card[] {
  const ranks = listBoutCards(view).map(getRank);
  return getHand(view).filter((card) => ranks.includes(getRank(card)));
}

function validateAttack(view: DurakView, move: Move): MoveRejection | null {
  const { cards } = move;
  const isLead = getPhase(view) === 'lead';
  if (move.action === 'pass') {
    return isLead ? { code: 'mustAttack' } : validateHandMove(view, move, 'pass', 0);
  }
  if (cards.length === 0) return { code: 'chooseCardFirst' };
  const rejection = validateHandMove(view, move, 'play', cards.length);
  if (rejection) return rejection;
  if (isLead && !isSingleRank(cards)) return { code: 'mustBeOneRank' };
  const throwableCards = isLead ? cards : listThrowableCards(view);
  if (!cards.every((card) => throwableCards.includes(card))) return { code: 'rankNotOnTable' };
  const count = getAttackCapacity(view, view.state.defenderIndex);
  return cards.length <= count ? null : { code: 'attackTooLarge', count };
}

/** Checks that the defender may pass the attack on by adding `card` to it. */
export function validateTransfer(view: DurakView, card: Card): MoveRejection | null {
  const { attackCards, unbeatenCards } = view.state;
  if (!view.rules.options.transfer) return UNAVAILABLE_MOVE;
  if (unbeatenCards.length < attackCards.length) return { code: 'transferTooLate' };
  if (!isSingleRank([card, ...attackCards])) {
    return { code: 'transferNeedsRank', rank: getRank(getItem(attackCards, 0)) };
  }
  const seatIndex = getNextActiveSeat(view, view.seatIndex);
  const hasRoom = seatIndex !== view.seatIndex && getAttackCapacity(view, seatIndex) > 0;
  return hasRoom ? null : { code: 'transferTooLarge' };
}

function validateBeat(view: DurakView, card: Card, attackCard: Card): MoveRejection | null {
  if (!view.state.unbeatenCards.includes(attackCard)) return UNAVAILABLE_MOVE;
  const ranking = getRanking(view);
  if (beatsCard(card, attackCard, ranking)) return null;
  if (ranking.trump === null) return { code: 'needsHigherInSuit', card: attackCard };
  const isTrump = ranking.getSuit(attackCard) === ranking.trump;
  return { code: isTrump ? 'needsHigherTrump' : 'needsHigherCard', card: attackCard };
}

function validateDefence(view: DurakView, move: Move): MoveRejection | null {
  if (move.action === 'draw') return validateHandMove(view, move, 'draw', 0);
  const [attackCard, ...extraCards] = move.targetCards ?? [];
  if (extraCards.length > 0) return UNAVAILABLE_MOVE;
  const rejection = validateHandMove(view, move, 'play', 1);
  if (rejection) return rejection;
  const card = getItem(move.cards, 0);
  return attackCard ? validateBeat(view, card, attackCard) : validateTransfer(view, card);
}

export function validateMove(view: DurakView, move: Move): MoveRejection | null {
  return getPhase(view) === 'defend' ? validateDefence(view, move) : validateAttack(view, move);
}

function listPossibleMoves(view: DurakView): Move[] {
  const hand = getHand(view);
  const singleMoves = hand.map(createPlayMove);
  switch (getPhase(view)) {
    case 'lead': {
      const sets = listRankSets(hand).filter((cards) => cards.length > 1);
      return [...singleMoves, ...sets.map(createAttackMove)];
    }
    case 'defend': {
      const beatMoves = view.state.unbeatenCards.flatMap((attackCard) =>
        hand.map((card) => createBeatMove(card, attackCard)),
      );
      return [TAKE_MOVE, ...beatMoves, ...singleMoves];
    }
    case 'throwIn':
      return [PASS_MOVE, ...singleMoves];
  }
}

/** Of the attacks with several cards, lists only the leads of a whole rank. */
export function listLegalMoves(view: DurakView): Move[] {
  return listPossibleMoves(view).filter((move) => validateMove(view, move) === null);
}
