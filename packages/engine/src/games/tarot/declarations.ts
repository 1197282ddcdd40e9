// The poignée and the misère, which a seat may declare just before it plays its first card.
import { EXCUSE, filterBySuit, getRank, getSuit, type Card } from '../../cards/card';
import { getItem, sortBy } from '../../collections/arrays';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import { emitCall } from '../../round/events';
import type { MoveRejection } from '../../round/message';
import type { Move } from '../../round/move';
import { getHand, getHandZone, getSeatHand } from '../../round/zones';
import { showCards } from './chien';
import { COURT_RANKS, POIGNEES, type Misere, type Poignee } from './rules';
import {
  PETIT,
  getRanking,
  isOudler,
  type TarotData,
  type TarotRound,
  type TarotView,
} from './state';

/** The trumps that each of `POIGNEES` shows, by seat count. */
const POIGNEE_SIZES: Partial<Record<number, number[]>> = {
  3: [13, 15, 18],
  4: [10, 13, 15],
  5: [8, 10, 13],
};

export const MISERE_MOVE: Move = { action: 'declare', cards: [], choice: 'misere' };

export function findPoignee(choice: unknown): Poignee | null {
  return POIGNEES.find((poignee) => poignee === choice) ?? null;
}

function getPoigneeSize(round: TarotData, poignee: Poignee): number {
  return POIGNEE_SIZES[round.seatCount]?.[POIGNEES.indexOf(poignee)] ?? Infinity;
}

function isTrumpOrExcuse(card: Card): boolean {
  return getSuit(card) === 'T' || card === EXCUSE;
}

function isFirstTrick(round: TarotData): boolean {
  return round.state.completedTricks.length === 0;
}

function canShowPoignee(view: TarotView): boolean {
  const hasShown = view.state.poignees.some(({ seatIndex }) => seatIndex === view.seatIndex);
  return isFirstTrick(view) && !hasShown;
}

/** Lists the misères that `seatIndex` holds and may still declare. */
function listMiseres(round: TarotData, seatIndex: number): Misere[] {
  const isDeclared = round.state.miseres.some((item) => item.seatIndex === seatIndex);
  if (!round.rules.options.misere || !isFirstTrick(round) || isDeclared) return [];
  const hand = getSeatHand(round, seatIndex);
  const miseres: Misere[] = [];
  if (!hand.some(isTrumpOrExcuse)) miseres.push('trumpMisere');
  if (!hand.some((card) => isOudler(card) || COURT_RANKS.includes(getRank(card)))) {
    miseres.push('courtMisere');
  }
  return miseres;
}

/** Lists one move for each size. It hides the Petit if it can, and then the highest trumps. */
function listPoigneeMoves(view: TarotView): Move[] {
  if (!canShowPoignee(view)) return [];
  const { getStrength } = getRanking(view);
  const hand = getHand(view);
  const trumps = sortBy(filterBySuit(hand, 'T'), getStrength);
  const showableCards = [
    ...trumps.filter((card) => card !== PETIT),
    ...[PETIT, EXCUSE].filter((card) => hand.includes(card)),
  ];
  return POIGNEES.filter((poignee) => getPoigneeSize(view, poignee) <= showableCards.length).map(
    (poignee) => ({
      action: 'declare',
      cards: showableCards.slice(0, getPoigneeSize(view, poignee)),
      choice: poignee,
    }),
  );
}

/** Lists the poignées from the smallest, then the misère. */
export function listDeclarationMoves(view: TarotView): Move[] {
  const misereMoves = listMiseres(view, view.seatIndex).length > 0 ? [MISERE_MOVE] : [];
  return [...listPoigneeMoves(view), ...misereMoves];
}

export function validateDeclaration(view: TarotView, move: Move): MoveRejection | null {
  if (move.choice === MISERE_MOVE.choice) {
    return listMiseres(view, view.seatIndex).length > 0 ? null : UNAVAILABLE_MOVE;
  }
  const poignee = findPoignee(move.choice);
  if (poignee === null || !canShowPoignee(view)) return UNAVAILABLE_MOVE;
  const rejection = validateHandMove(view, move, 'declare', getPoigneeSize(view, poignee));
  if (rejection) return rejection;
  if (!move.cards.every(isTrumpOrExcuse)) return { code: 'poigneeNeedsTrumps' };
  const hidesTrump = filterBySuit(getHand(view), 'T').some((card) => !move.cards.includes(card));
  return move.cards.includes(EXCUSE) && hidesTrump ? { code: 'excuseHidesTrump' } : null;
}

export function applyDeclaration(round: TarotRound, seatIndex: number, move: Move): void {
  const { state } = round;
  const poignee = findPoignee(move.choice);
  if (poignee === null) {
    const miseres = listMiseres(round, seatIndex);
    state.miseres.push(...miseres.map((misere) => ({ seatIndex, misere })));
    const code = miseres.length > 1 ? 'doubleMisere' : getItem(miseres, 0);
    emitCall(round, seatIndex, { code });
    return;
  }
  state.poignees.push({ seatIndex, poignee });
  showCards(round, seatIndex, sortBy(move.cards, getRanking(round).getStrength), {
    caption: { code: 'showsPoignee', seatIndex, term: poignee },
    to: getHandZone(seatIndex),
  });
}

export function hasDeclared(round: TarotData, seatIndex: number): boolean {
  const { poignees, miseres } = round.state;
  return [...poignees, ...miseres].some((declaration) => declaration.seatIndex === seatIndex);
}
