import { filterByRank, getRank, type Card } from '../../cards/card';
import { createRange, getItem, listCombinations, sumBy } from '../../collections/arrays';
import { isSingleRank, listRankSets } from '../../mechanics/rankSets';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { describeSet } from '../../table/describeSet';
import { getExchangeCardCount, listTributeCards } from './exchange';
import { getStrength, type PresidentView } from './state';

export function createGiveMove(cards: Card[]): Move {
  return { action: 'pass', cards };
}

export function createSetMove(cards: Card[]): Move {
  return { action: 'play', cards };
}

/** Checks that the rank of `card` may go on the pile. */
function validateRank(view: PresidentView, card: Card): MoveRejection | null {
  const { lastPlay, isReversed } = view.state;
  if (lastPlay === null) return null;
  const topCard = getItem(lastPlay.cards, 0);
  const margin = getStrength(view, card) - getStrength(view, topCard);
  if (margin > 0 || (margin === 0 && view.rules.options.equalRankSkips)) return null;
  return { code: isReversed ? 'mustPlayLower' : 'mustPlayHigher', rank: getRank(topCard) };
}

/** Checks that `card` belongs to a set that the viewer can play. */
export function validateCard(view: PresidentView, card: Card): MoveRejection | null {
  const setSize = view.state.lastPlay?.cards.length ?? 1;
  const rank = getRank(card);
  const hasSet = filterByRank(getHand(view), rank).length >= setSize;
  const sizeRejection = hasSet ? null : { code: 'setTooSmall', ...describeSet(rank, setSize) };
  return validateRank(view, card) ?? sizeRejection;
}

function validateExchange(view: PresidentView, move: Move): MoveRejection | null {
  const count = getExchangeCardCount(view, view.seatIndex);
  const rejection = validateHandMove(view, move, 'pass', count);
  if (rejection || view.state.phase === 'return') return rejection;
  const sumStrengths = (cards: Card[]): number => sumBy(cards, (card) => getStrength(view, card));
  const areBestCards = sumStrengths(move.cards) === sumStrengths(listTributeCards(view));
  return areBestCards ? null : { code: 'mustGiveBestCards', count };
}

export function validateMove(view: PresidentView, move: Move): MoveRejection | null {
  const { phase, lastPlay } = view.state;
  if (phase !== 'play') return validateExchange(view, move);
  if (move.action === 'pass') {
    return lastPlay ? validateHandMove(view, move, 'pass', 0) : { code: 'mustLead' };
  }
  if (move.action !== 'play') return UNAVAILABLE_MOVE;
  if (move.cards.length === 0) return { code: 'chooseCardsFirst' };
  if (!isSingleRank(move.cards)) return { code: 'mustBeOneRank' };
  const setSize = lastPlay?.cards.length ?? move.cards.length;
  return (
    validateHandMove(view, move, 'play', setSize) ?? validateRank(view, getItem(move.cards, 0))
  );
}

/** Lists the viewer's cards by rank, for each rank of which it can play a set. */
export function listPlayableSets(view: PresidentView): Card[][] {
  const setSize = view.state.lastPlay?.cards.length ?? 1;
  return listRankSets(getHand(view)).filter(
    (cards) => cards.length >= setSize && validateRank(view, getItem(cards, 0)) === null,
  );
}

/** Suits do not matter, so the play lists one move for each rank and set size. */
export function listLegalMoves(view: PresidentView): Move[] {
  const { phase, lastPlay } = view.state;
  if (phase === 'tribute') return [createGiveMove(listTributeCards(view))];
  if (phase === 'return') {
    const count = getExchangeCardCount(view, view.seatIndex);
    return listCombinations(getHand(view), count).map(createGiveMove);
  }
  const sets = listPlayableSets(view);
  if (lastPlay) {
    return [
      PASS_MOVE,
      ...sets.map((cards) => createSetMove(cards.slice(0, lastPlay.cards.length))),
    ];
  }
  return sets.flatMap((cards) =>
    createRange(cards.length).map((index) => createSetMove(cards.slice(0, index + 1))),
  );
}
