// The chien, and the écart that the taker makes after picking it up.
import { filterBySuit, getRank, getSuit, type Card } from '../../cards/card';
import { createRange, excludeItems } from '../../collections/arrays';
import { validateHandMove } from '../../mechanics/restrictions';
import { LONG_HOLD_DURATION_MS, emitHold } from '../../round/events';
import type { Message, MoveRejection } from '../../round/message';
import type { Move } from '../../round/move';
import { getNextSeat } from '../../round/seats';
import { FACE_UP, revealCards, transferCards, transferZone } from '../../round/transferCards';
import { getCards, getHand, getHandZone, type ZoneId } from '../../round/zones';
import {
  CHIEN_ZONE,
  SHOWN_ZONE,
  getAsideZone,
  getCalledCard,
  getWinningBid,
  isOudler,
  type TarotData,
  type TarotRound,
  type TarotView,
} from './state';

/** For a row of cards that the other players see once and need to remember. */
const ROW_HOLD_DURATION_MS = 3500;

export function isChienTaken(round: TarotData): boolean {
  const { contract } = getWinningBid(round);
  return contract === 'petite' || contract === 'garde';
}

/** Returns the zone of the cards set aside: beside the taker, or a defender in a garde contre. */
function findAsideZone(round: TarotData): ZoneId {
  const { takerIndex, contract } = getWinningBid(round);
  return getAsideZone(contract === 'gardeContre' ? getNextSeat(round, takerIndex) : takerIndex);
}

/** Shows the chien and hands it to the taker, or sets it aside unseen, as the contract says. */
export function resolveChien(round: TarotRound): void {
  const { state } = round;
  const { takerIndex, contract } = getWinningBid(round);
  if (!isChienTaken(round)) {
    const code = contract === 'gardeSans' ? 'chienForTaker' : 'chienForDefence';
    emitHold(round, { durationMs: LONG_HOLD_DURATION_MS, caption: { code } });
    transferZone(round, CHIEN_ZONE, findAsideZone(round));
    state.phase = 'announcing';
    return;
  }
  state.chienCards = [...getCards(round, CHIEN_ZONE)];
  const calledCard = getCalledCard(round);
  const isCalledInChien = calledCard !== null && state.chienCards.includes(calledCard);
  if (isCalledInChien) state.calledSeatIndex = takerIndex;
  revealCards(round, CHIEN_ZONE, state.chienCards);
  emitHold(round, {
    durationMs: ROW_HOLD_DURATION_MS,
    highlightedCards: isCalledInChien ? [calledCard] : [],
    caption: { code: isCalledInChien ? 'playsAlone' : 'takesChien', seatIndex: takerIndex },
  });
  transferZone(round, CHIEN_ZONE, getHandZone(takerIndex));
  state.phase = 'discarding';
}

export function createDiscardMove(cards: Card[]): Move {
  return { action: 'play', cards };
}

/** Says whether `card` may go in the écart whatever else the taker holds. */
export function isFreelyDiscardable(card: Card): boolean {
  return getSuit(card) !== 'T' && getRank(card) !== 'K' && !isOudler(card);
}

/** Returns how many trumps the écart needs because the hand has too few other cards. */
function countForcedTrumps(view: TarotView): number {
  const freeCardCount = getHand(view).filter(isFreelyDiscardable).length;
  return Math.max(0, view.state.chienCards.length - freeCardCount);
}

export function validateDiscardedCard(view: TarotView, card: Card): MoveRejection | null {
  if (isOudler(card)) return { code: 'cannotDiscardOudler' };
  if (getRank(card) === 'K') return { code: 'cannotDiscardKing' };
  const isUnforcedTrump = getSuit(card) === 'T' && countForcedTrumps(view) === 0;
  return isUnforcedTrump ? { code: 'cannotDiscardTrump' } : null;
}

export function validateDiscard(view: TarotView, move: Move): MoveRejection | null {
  const rejection =
    validateHandMove(view, move, 'play', view.state.chienCards.length) ??
    move.cards.map((card) => validateDiscardedCard(view, card)).find((item) => item !== null);
  if (rejection) return rejection;
  const hasExtraTrump = filterBySuit(move.cards, 'T').length > countForcedTrumps(view);
  return hasExtraTrump ? { code: 'cannotDiscardTrump' } : null;
}

/** Returns the legal écart that takes its cards from the start of `orderedHand` where it can. */
export function selectDiscard(view: TarotView, orderedHand: readonly Card[]): Move {
  const freeCards = orderedHand.filter(isFreelyDiscardable);
  const trumps = filterBySuit(orderedHand, 'T').filter((card) => !isOudler(card));
  return createDiscardMove([...freeCards, ...trumps].slice(0, view.state.chienCards.length));
}

/** Lists one écart for each rotation of the hand, out of the thousands that are legal. */
export function listDiscardMoves(view: TarotView): Move[] {
  const hand = getHand(view);
  return createRange(hand.length).map((index) =>
    selectDiscard(view, [...hand.slice(index), ...hand.slice(0, index)]),
  );
}

/** Moves `cards` from the hand of `seatIndex` to `to`, by way of the middle of the table. */
export function showCards(
  round: TarotRound,
  seatIndex: number,
  cards: readonly Card[],
  display: { caption: Message; to: ZoneId },
): void {
  transferCards(round, getHandZone(seatIndex), SHOWN_ZONE, cards, FACE_UP);
  emitHold(round, { durationMs: ROW_HOLD_DURATION_MS, caption: display.caption });
  transferZone(round, SHOWN_ZONE, display.to);
}

export function applyDiscard(round: TarotRound, seatIndex: number, cards: readonly Card[]): void {
  const to = findAsideZone(round);
  const trumps = filterBySuit(cards, 'T');
  transferCards(round, getHandZone(seatIndex), to, excludeItems(cards, trumps));
  if (trumps.length > 0) {
    showCards(round, seatIndex, trumps, { caption: { code: 'discardsTrumps', seatIndex }, to });
  }
  round.state.phase = 'announcing';
}

/** Turns up the cards set aside, so that the players can check the count. */
export function revealAsideCards(round: TarotRound): void {
  transferZone(round, findAsideZone(round), CHIEN_ZONE, FACE_UP);
  emitHold(round, {
    durationMs: LONG_HOLD_DURATION_MS,
    caption: { code: isChienTaken(round) ? 'ecartRevealed' : 'chienRevealed' },
  });
}
