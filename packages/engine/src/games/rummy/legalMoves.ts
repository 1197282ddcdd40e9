import { isJoker, type Card } from '../../cards/card';
import { countWhere, listCombinations, sortBy } from '../../collections/arrays';
import { createLayOffMove } from '../../mechanics/layOffs';
import type { Arrangement } from '../../mechanics/meldArrangement';
import { searchArrangements } from '../../mechanics/meldSearch';
import { listMeldCards, listMelds, type Meld } from '../../mechanics/melds';
import {
  DRAW_STOCK_MOVE,
  TAKE_DISCARD_MOVE,
  validateDiscard,
  validateDraw,
} from '../../mechanics/meldTurn';
import type { MoveRejection } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { DISCARD_ZONE, getCards, getHand, getHandZone, getTopCard } from '../../round/zones';
import { createMeldMove, validateLaidCards, validateMeldMove } from './melding';
import { isPureRun, validateOpening } from './opening';
import { getRunRanks } from './rules';
import { getRequiredCard, getTableMelds, mustOpen, type RummyView } from './state';

/** Returns the view as it would be once the viewer had taken the top discard. */
export function previewTake(view: RummyView): RummyView {
  const discards = getCards(view, DISCARD_ZONE);
  return {
    ...view,
    zones: {
      ...view.zones,
      [DISCARD_ZONE]: discards.slice(0, -1),
      [getHandZone(view.seatIndex)]: [...getHand(view), ...discards.slice(-1)],
    },
    state: { ...view.state, hasDrawn: true, takenCard: getTopCard(view, DISCARD_ZONE) },
  };
}

function canLayArrangement(view: RummyView, { melds, deadwood }: Arrangement): boolean {
  if (melds.length === 0) return false;
  if (mustOpen(view, view.seatIndex) && validateOpening(view.rules, melds)) return false;
  return validateLaidCards(view, listMeldCards(melds), deadwood.length) === null;
}

/** Orders the melds so that the search meets a good legal move early, and prunes the rest. */
function listPromisingMelds(view: RummyView, hand: readonly Card[]): Meld[] {
  const melds = listMelds(getRunRanks(view.rules), hand);
  const needsPureRun = mustOpen(view, view.seatIndex) && view.rules.options.pureRun;
  if (needsPureRun && !melds.some(isPureRun)) return [];
  const bySize = sortBy(melds, ({ cards }) => -cards.length);
  return sortBy(bySize, ({ cards }) => countWhere(cards, isJoker));
}

/** Returns the legal move that melds the most natural cards, with the fewest jokers. */
export function findLargestMeldMove(view: RummyView): Move | null {
  const requiredCard = getRequiredCard(view);
  // The search uses the first of identical cards first, and the card just taken may be required.
  const hand = [...getHand(view)].reverse();
  const rate = (keptJokerCount: number, keptNaturalCount: number): number =>
    keptJokerCount - keptNaturalCount * hand.length;
  let bestMelds: Meld[] = [];
  let bestScore = -Infinity;
  searchArrangements(hand, listPromisingMelds(view, hand), {
    visit(arrangement) {
      const keptJokerCount = countWhere(arrangement.deadwood, isJoker);
      const score = rate(keptJokerCount, arrangement.deadwood.length - keptJokerCount);
      if (score > bestScore && canLayArrangement(view, arrangement)) {
        bestMelds = arrangement.melds;
        bestScore = score;
      }
      return rate(keptJokerCount, 0) > bestScore;
    },
    canImprove({ deadwood }, unmeldableCards) {
      if (requiredCard !== null && unmeldableCards.includes(requiredCard)) return false;
      return rate(countWhere(deadwood, isJoker), unmeldableCards.length) > bestScore;
    },
  });
  return bestMelds.length > 0 ? createMeldMove(listMeldCards(bestMelds)) : null;
}

/** Lists single cards, and for a required card also the pairs in which another card bridges to it. */
function listLayOffSelections(view: RummyView): Card[][] {
  const hand = getHand(view);
  const requiredCard = getRequiredCard(view);
  if (requiredCard === null) return hand.map((card) => [card]);
  const pairs = listCombinations(hand, 2).filter((cards) => cards.includes(requiredCard));
  return [[requiredCard], ...pairs];
}

function listLayOffMoves(view: RummyView): Move[] {
  if (mustOpen(view, view.seatIndex)) return [];
  const tableMelds = getTableMelds(view);
  return listLayOffSelections(view)
    .flatMap((cards) => tableMelds.map((_meld, meldIndex) => createLayOffMove(cards, meldIndex)))
    .filter((move) => validateMeldMove(view, move) === null);
}

/** Lists the largest meld move and every lay-off. */
export function listMeldingMoves(view: RummyView): Move[] {
  const meldMove = findLargestMeldMove(view);
  return [...(meldMove ? [meldMove] : []), ...listLayOffMoves(view)];
}

/** A take that must be melded is legal only if it can be, so it never leaves the seat stuck. */
function validateTake(view: RummyView): MoveRejection | null {
  if (!view.rules.options.meldTakenCard) return null;
  if (listMeldingMoves(previewTake(view)).length > 0) return null;
  return { code: mustOpen(view, view.seatIndex) ? 'takeOnlyToOpen' : 'takeOnlyToMeld' };
}

export function validateMove(view: RummyView, move: Move): MoveRejection | null {
  if (!view.state.hasDrawn) {
    return validateDraw(move) ?? (move.choice === DISCARD_ZONE ? validateTake(view) : null);
  }
  if (move.action === 'declare') return validateMeldMove(view, move);
  const requiredCard = getRequiredCard(view);
  if (requiredCard !== null) return { code: 'mustMeldTakenCard', card: requiredCard };
  return validateDiscard(view, move);
}

export function listLegalMoves(view: RummyView): Move[] {
  const isLegal = (move: Move): boolean => validateMove(view, move) === null;
  if (!view.state.hasDrawn) return [DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE].filter(isLegal);
  return [...listMeldingMoves(view), ...getHand(view).map(createPlayMove).filter(isLegal)];
}
