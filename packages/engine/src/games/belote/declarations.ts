// A seat announces its declarations with its first card, and the best side shows them afterwards.
import { SUITS, getFace, getRank, getSuit, type Card, type Rank } from '../../cards/card';
import { RANKS_52 } from '../../cards/deck';
import { excludeItems, getItem, groupBy, sortBy } from '../../collections/arrays';
import { getContractRanking } from '../../mechanics/belotePlay';
import { getTrumpOrder } from '../../mechanics/beloteRanking';
import { isSameSide } from '../../mechanics/sideCards';
import { LONG_HOLD_DURATION_MS, emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { RoundData } from '../../round/round';

import { revealCards } from '../../round/transferCards';
import { getHandZone, getSeatHand } from '../../round/zones';
import type { BeloteOptions } from './rules';
import type { BeloteRound, BeloteState, Declaration, SeatDeclaration } from './state';

type BeloteData = RoundData<BeloteState, BeloteOptions>;

/** The `Move.choice` of a first card that is played without announcing anything. */
export const SILENT_CHOICE = 'silent';

// prettier-ignore
const FOUR_OF_A_KIND_POINTS: Partial<Record<Rank, number>> = {
  J: 200, 9: 150, A: 100, 10: 100, K: 100, Q: 100,
};
/** From the longest. */
const SEQUENCE_KINDS = [
  { kind: 'hundred', length: 5, points: 100 },
  { kind: 'fifty', length: 4, points: 50 },
  { kind: 'tierce', length: 3, points: 20 },
] as const;

export function createSilentMove(card: Card): Move {
  return { action: 'play', cards: [card], choice: SILENT_CHOICE };
}

/** Sequences follow the natural order, in which the ten lies between the nine and the jack. */
function getSequenceIndex(card: Card): number {
  return RANKS_52.indexOf(getRank(card));
}

function listFoursOfAKind(hand: readonly Card[]): Declaration[] {
  return [...groupBy(hand, getRank)].flatMap(([rank, cards]): Declaration[] => {
    const points = FOUR_OF_A_KIND_POINTS[rank];
    if (points === undefined || cards.length < SUITS.length) return [];
    return [{ kind: 'fourOfAKind', cards, points }];
  });
}

/** `suitCards` are of one suit, from the highest. */
function listSequences(suitCards: readonly Card[]): Declaration[] {
  const [topCard] = suitCards;
  if (topCard === undefined) return [];
  const run = suitCards.filter(
    (card, index) => getSequenceIndex(card) === getSequenceIndex(topCard) - index,
  );
  const sequenceKind = SEQUENCE_KINDS.find(({ length }) => length <= run.length);
  if (!sequenceKind) return listSequences(suitCards.slice(1));
  const { kind, length, points } = sequenceKind;
  return [{ kind, cards: run.slice(0, length), points }, ...listSequences(suitCards.slice(length))];
}

/** Returns the criteria that rank a declaration, from the most significant. */
function listCriteria(round: BeloteData, { kind, cards, points }: Declaration): number[] {
  const topCard = getItem(cards, 0);
  const isFourOfAKind = kind === 'fourOfAKind';
  const order = isFourOfAKind ? getTrumpOrder(round.rules) : RANKS_52;
  const isTrump = getSuit(topCard) === getContractRanking(round).trump;
  return [points, Number(isFourOfAKind), order.indexOf(getRank(topCard)), Number(isTrump)];
}

/** Sorts the best declaration first, and returns 0 for two that tie. */
function compareDeclarations(round: BeloteData, first: Declaration, second: Declaration): number {
  const firstCriteria = listCriteria(round, first);
  const differences = listCriteria(round, second).map(
    (value, index) => value - getItem(firstCriteria, index),
  );
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Lists the declarations of `hand`, the best first. A card counts in only one of them. */
export function listDeclarations(round: BeloteData, hand: readonly Card[]): Declaration[] {
  // With several decks, a second copy of a card adds nothing.
  const distinctCards = [...groupBy(hand, getFace).values()].map((copies) =>
    getItem([...copies].sort(), 0),
  );
  const foursOfAKind = listFoursOfAKind(distinctCards);
  const usedCards = foursOfAKind.flatMap(({ cards }) => cards);
  const otherCards = sortBy(
    excludeItems(distinctCards, usedCards),
    (card) => -getSequenceIndex(card),
  );
  const sequences = [...groupBy(otherCards, getSuit).values()].flatMap(listSequences);
  return [...foursOfAKind, ...sequences].sort((first, second) =>
    compareDeclarations(round, first, second),
  );
}

/** Lists what `seatIndex` would announce by playing a card now. */
export function listPendingDeclarations(round: BeloteData, seatIndex: number): Declaration[] {
  if (!round.rules.options.declarations || round.state.completedTricks.length > 0) return [];
  return listDeclarations(round, getSeatHand(round, seatIndex));
}

export function announceDeclarations(round: BeloteRound, seatIndex: number): void {
  const [bestDeclaration] = listPendingDeclarations(round, seatIndex);
  if (!bestDeclaration) return;
  round.state.announcements.push({ seatIndex, kind: bestDeclaration.kind });
  emitCall(round, seatIndex, { code: bestDeclaration.kind });
}

/** Lists the declarations of the seats that announced, from their hands before the first trick. */
function listAnnouncedDeclarations(round: BeloteRound): SeatDeclaration[] {
  const firstTrick = getItem(round.state.completedTricks, 0);
  return round.state.announcements.flatMap(({ seatIndex }) => {
    const playedCard = getItem(firstTrick.cards, firstTrick.seatIndexes.indexOf(seatIndex));
    const hand = [...getSeatHand(round, seatIndex), playedCard];
    return listDeclarations(round, hand).map((declaration) => ({ ...declaration, seatIndex }));
  });
}

function showDeclaration(round: BeloteRound, declaration: SeatDeclaration): void {
  const { seatIndex, kind, cards, points } = declaration;
  const heldCards = cards.filter((card) => getSeatHand(round, seatIndex).includes(card));
  revealCards(round, getHandZone(seatIndex), heldCards);
  round.state.declarations.push(declaration);
  emitCall(round, seatIndex, { code: kind, cards });
  emitHold(round, {
    durationMs: LONG_HOLD_DURATION_MS,
    caption: { code: 'showsDeclaration', seatIndex, value: points },
  });
}

/** After the first trick, the side with the best declaration scores all of its own. */
export function settleDeclarations(round: BeloteRound): void {
  const declarations = listAnnouncedDeclarations(round).sort((first, second) =>
    compareDeclarations(round, first, second),
  );
  const [bestDeclaration] = declarations;
  if (!bestDeclaration) return;

  const sideDeclarations = declarations.filter(({ seatIndex }) =>
    isSameSide(round, seatIndex, bestDeclaration.seatIndex),
  );
  const [bestOpposing] = excludeItems(declarations, sideDeclarations);
  if (bestOpposing && compareDeclarations(round, bestDeclaration, bestOpposing) === 0) {
    emitHold(round, { durationMs: LONG_HOLD_DURATION_MS, caption: { code: 'declarationsTie' } });
    return;
  }
  for (const declaration of sideDeclarations) showDeclaration(round, declaration);
}
