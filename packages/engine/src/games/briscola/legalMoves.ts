import { getRank, getSuit, type Card, type Rank } from '../../cards/card';
import { UNAVAILABLE_MOVE, validateCardPlay, validateHandMove } from '../../mechanics/restrictions';
import { isSameSide } from '../../mechanics/sideCards';
import type { MoveRejection } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getRankStrength } from '../../rules/rules';
import { getUpcard, type BriscolaView } from './state';

/** Each of these ranks is swapped for an upcard above it. The first that is lower applies. */
export const SWAP_RANKS: readonly Rank[] = ['7', '2'];

/** Returns the card of the viewer's hand that the upcard could be swapped for. */
function findSwapCard(view: BriscolaView): Card | undefined {
  const { rules } = view;
  const upcard = getUpcard(view);
  if (!rules.options.trumpSwap || upcard === null) return undefined;
  const swapRank = SWAP_RANKS.find(
    (rank) => rules.rankOrder.indexOf(rank) < getRankStrength(rules, upcard),
  );
  return getHand(view).find(
    (card) => getRank(card) === swapRank && getSuit(card) === getSuit(upcard),
  );
}

function hasWonTrick(view: BriscolaView): boolean {
  return view.state.completedTricks.some((trick) =>
    isSameSide(view, trick.winnerIndex, view.seatIndex),
  );
}

/** Returns the swap of the upcard, if the viewer may make it. */
export function findSwapMove(view: BriscolaView): Move | null {
  const card = findSwapCard(view);
  return card !== undefined && hasWonTrick(view) ? { action: 'declare', cards: [card] } : null;
}

function validateSwap(view: BriscolaView, move: Move): MoveRejection | null {
  if (move.cards[0] !== findSwapCard(view)) return UNAVAILABLE_MOVE;
  return hasWonTrick(view) ? null : { code: 'swapNeedsTrick' };
}

export function validateMove(view: BriscolaView, move: Move): MoveRejection | null {
  if (move.action !== 'declare') return validateCardPlay(view, move, []);
  return validateHandMove(view, move, 'declare', 1) ?? validateSwap(view, move);
}

export function listLegalMoves(view: BriscolaView): Move[] {
  const playMoves = getHand(view).map(createPlayMove);
  const swapMove = findSwapMove(view);
  return swapMove ? [swapMove, ...playMoves] : playMoves;
}
