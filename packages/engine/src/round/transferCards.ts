// The only functions that change a round's zones. They keep `knownBy` and the events in step.
import type { Card } from '../cards/card';
import { createShuffleStream } from '../random/committedShuffle';
import { createRandom, shuffleItems } from '../random/random';
import { emitEvent, type TransferEvent } from './events';
import { KNOWN_BY_EVERYONE, KNOWN_BY_NOBODY, getSeatMask } from './knowledge';
import type { Round } from './round';
import { getCards, getHandHolder, type ZoneId } from './zones';

export interface TransferOptions {
  /** Who sees the cards' faces. The holder of a destination hand always does. */
  shownTo?: 'everyone' | readonly number[];
  /** Where the cards go in the destination; on top by default. */
  toIndex?: number;
}

export const FACE_UP: TransferOptions = { shownTo: 'everyone' };

function getViewerMask(to: ZoneId, shownTo: TransferOptions['shownTo'] = []): number {
  if (shownTo === 'everyone') return KNOWN_BY_EVERYONE;
  const holderIndex = getHandHolder(to);
  const holderMask = holderIndex === null ? KNOWN_BY_NOBODY : getSeatMask(holderIndex);
  return shownTo.reduce((mask, seatIndex) => mask | getSeatMask(seatIndex), holderMask);
}

/**
 * When part of a hand leaves it face down, other seats cannot tell whether the cards that they
 * knew stayed or left, so they lose track of all of them.
 */
function concealSelection(round: Round, transfer: TransferEvent, viewerMask: number): void {
  const holderIndex = getHandHolder(transfer.from);
  const remainingCards = getCards(round, transfer.from);
  if (holderIndex === null || remainingCards.length === 0) return;
  const retainedMask = getSeatMask(holderIndex) | viewerMask;
  for (const card of [...remainingCards, ...transfer.cards]) {
    round.knownBy[card] = (round.knownBy[card] ?? KNOWN_BY_NOBODY) & retainedMask;
  }
}

function recordTransfer(round: Round, transfer: TransferEvent, options: TransferOptions): void {
  const viewerMask = getViewerMask(transfer.to, options.shownTo);
  concealSelection(round, transfer, viewerMask);
  const knownBy = transfer.cards.map((card) => {
    const mask = (round.knownBy[card] ?? KNOWN_BY_NOBODY) | viewerMask;
    round.knownBy[card] = mask;
    return mask;
  });
  emitEvent(round, { kind: 'secretTransfer', transfer, knownBy });
}

/** Removes `card`, and returns the index that it had. Unlike `splice`, this allocates nothing. */
function removeCard(zone: Card[], zoneId: ZoneId, card: Card): number {
  const index = zone.lastIndexOf(card);
  if (index === -1) throw new Error(`card ${card} is not in zone ${zoneId}`);
  for (let laterIndex = index + 1; laterIndex < zone.length; laterIndex += 1) {
    zone[laterIndex - 1] = zone[laterIndex] ?? card;
  }
  zone.pop();
  return index;
}

/** Moves one card to the top of `to`. It is `transferCards` with a shortcut for playouts. */
export function transferCard(
  round: Round,
  from: ZoneId,
  to: ZoneId,
  card: Card,
  options?: Pick<TransferOptions, 'shownTo'>,
): void {
  if (!round.isPlayout) {
    transferCards(round, from, to, [card], options);
    return;
  }
  removeCard(round.zones[from] ?? [], from, card);
  (round.zones[to] ??= []).push(card);
}

/** Moves `cards`, face down unless `options` says otherwise. Every card must be in `from`. */
export function transferCards(
  round: Round,
  from: ZoneId,
  to: ZoneId,
  cards: readonly Card[],
  options: TransferOptions = {},
): void {
  if (cards.length === 0) return;
  // `cards` may be the source zone itself.
  const movedCards = cards.slice();
  const source = round.zones[from] ?? [];
  const fromIndexes = movedCards.map((card) => removeCard(source, from, card));
  const destination = (round.zones[to] ??= []);
  if (options.toIndex === undefined) destination.push(...movedCards);
  else destination.splice(options.toIndex, 0, ...movedCards);
  if (round.isPlayout) return;

  const transfer: TransferEvent = { kind: 'transfer', from, to, cards: movedCards };
  if (getHandHolder(from) === null) transfer.fromIndexes = fromIndexes;
  if (options.toIndex !== undefined) transfer.toIndex = options.toIndex;
  recordTransfer(round, transfer, options);
}

export function transferZone(
  round: Round,
  from: ZoneId,
  to: ZoneId,
  options?: TransferOptions,
): void {
  transferCards(round, from, to, getCards(round, from), options);
}

/** Moves up to `count` cards from the top of `from`, one at a time, and returns them. */
export function drawCards(
  round: Round,
  from: ZoneId,
  to: ZoneId,
  count: number,
  options?: TransferOptions,
): Card[] {
  const source = getCards(round, from);
  const cards = source.slice(Math.max(0, source.length - count)).reverse();
  transferCards(round, from, to, cards, options);
  return cards;
}

/** Shows `cards` where they lie. */
export function revealCards(
  round: Round,
  zoneId: ZoneId,
  cards: readonly Card[],
  shownTo: TransferOptions['shownTo'] = 'everyone',
): void {
  const isHand = getHandHolder(zoneId) !== null;
  for (const card of [...cards]) {
    const toIndex = isHand ? undefined : getCards(round, zoneId).indexOf(card);
    transferCards(round, zoneId, zoneId, [card], { shownTo, toIndex });
  }
}

/** Shuffles a zone with the round's next committed stream. Nobody knows its cards afterwards. */
export function shuffleZone(round: Round, zoneId: ZoneId): void {
  const source = round.shuffleSource;
  const streamId = `shuffle:${source.dealIndex}:${source.shuffleCount}`;
  source.shuffleCount += 1;
  // A playout's order is not committed to, and hashing it would cost more than the playout.
  const stream = round.isPlayout
    ? createRandom(source.shuffleCount)
    : createShuffleStream(source.shuffleKey, streamId);
  const cards = shuffleItems(getCards(round, zoneId), stream);
  // Keys in the unshuffled order give every deal's `knownBy` the same hidden class.
  for (const card of getCards(round, zoneId)) round.knownBy[card] = KNOWN_BY_NOBODY;
  round.zones[zoneId] = cards;
  emitEvent(round, { kind: 'shuffle', zoneId });
}
