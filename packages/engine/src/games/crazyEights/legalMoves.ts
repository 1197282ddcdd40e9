import { getRank, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import { canDrawFromStock } from '../../mechanics/stock';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { isWild } from './rules';
import { getActiveSuit, getTopDiscard, matchesDiscard, type CrazyEightsView } from './state';

export const DRAW_MOVE: Move = { action: 'draw', cards: [] };

/** A wild card names a suit, unless it ends the round. */
export function requiresSuit(view: CrazyEightsView, card: Card): boolean {
  return isWild(view.rules, card) && getHand(view).length > 1;
}

function isExcludedByDraw(view: CrazyEightsView, card: Card): boolean {
  const isRestricted = view.state.hasDrawn && view.rules.options.drawRule === 'playDrawn';
  return isRestricted && card !== getHand(view).at(-1);
}

export function listPlayableCards(view: CrazyEightsView): Card[] {
  return getHand(view).filter(
    (card) => matchesDiscard(view, card) && !isExcludedByDraw(view, card),
  );
}

/** Says what the next card must be. It serves as the instruction and as the rejection. */
export function describeRequirement(view: CrazyEightsView): MoveRejection {
  const { namedSuit, pendingDrawCount } = view.state;
  const rank = getRank(getTopDiscard(view));
  if (pendingDrawCount > 0) return { code: 'stackOrDraw', rank, value: pendingDrawCount };
  if (namedSuit !== null) return { code: 'matchNamedSuit', suit: namedSuit };
  return { code: 'matchSuitOrRank', suit: getActiveSuit(view), rank };
}

export function validateCard(view: CrazyEightsView, card: Card): MoveRejection | null {
  if (isExcludedByDraw(view, card)) return { code: 'onlyDrawnCard' };
  return matchesDiscard(view, card) ? null : describeRequirement(view);
}

function validatePlay(view: CrazyEightsView, move: Move): MoveRejection | null {
  const handRejection = validateHandMove(view, move, 'play', 1);
  if (handRejection) return handRejection;
  const card = getItem(move.cards, 0);
  const lacksSuit =
    requiresSuit(view, card) && !view.rules.deck.suits.some((suit) => suit === move.suit);
  return validateCard(view, card) ?? (lacksSuit ? { code: 'mustNameSuit' } : null);
}

function validateDraw(view: CrazyEightsView): MoveRejection | null {
  if (view.state.hasDrawn) return { code: 'alreadyDrawn' };
  return canDrawFromStock(view) ? null : { code: 'nothingToDraw' };
}

function validatePass(view: CrazyEightsView): MoveRejection | null {
  if (!view.state.hasDrawn) return canDrawFromStock(view) ? { code: 'mustPlayOrDraw' } : null;
  const mustPlay =
    view.rules.options.drawRule === 'untilPlayable' && listPlayableCards(view).length > 0;
  return mustPlay ? { code: 'mustPlayAfterDraw' } : null;
}

export function validateMove(view: CrazyEightsView, move: Move): MoveRejection | null {
  switch (move.action) {
    case 'play':
      return validatePlay(view, move);
    case 'draw':
      return validateDraw(view);
    case 'pass':
      return validatePass(view);
    default:
      return UNAVAILABLE_MOVE;
  }
}

/** Returns the move of a seat that plays no card: a draw, or a pass where it cannot draw. */
export function getFallbackMove(view: CrazyEightsView): Move {
  return validateDraw(view) === null ? DRAW_MOVE : PASS_MOVE;
}

export function listCardMoves(view: CrazyEightsView, card: Card): Move[] {
  const move = createPlayMove(card);
  return requiresSuit(view, card)
    ? view.rules.deck.suits.map((suit) => ({ ...move, suit }))
    : [move];
}

export function listLegalMoves(view: CrazyEightsView): Move[] {
  const cardMoves = listPlayableCards(view).flatMap((card) => listCardMoves(view, card));
  const fallbackMove = getFallbackMove(view);
  return validateMove(view, fallbackMove) ? cardMoves : [...cardMoves, fallbackMove];
}
