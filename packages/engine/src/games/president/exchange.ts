import type { Card } from '../../cards/card';
import { excludeItems, getItem, sortBy } from '../../collections/arrays';
import { transferCards } from '../../round/transferCards';
import { getHand, getHandZone } from '../../round/zones';
import { getStrength, type PresidentData, type PresidentRound, type PresidentView } from './state';
import { EXCHANGE_CARD_COUNTS, getTitle } from './titles';

export function getExchangeCardCount(round: PresidentData, seatIndex: number): number {
  const title = getTitle(round.state.previousOrder.indexOf(seatIndex), round.seatCount);
  return EXCHANGE_CARD_COUNTS[title];
}

/** The first seat of the previous round exchanges with the last, the second with the one before. */
export function getExchangePartner(round: PresidentData, seatIndex: number): number {
  const { previousOrder } = round.state;
  return getItem(previousOrder, round.seatCount - 1 - previousOrder.indexOf(seatIndex));
}

/** Lists the best cards of the viewer's hand, as many as its title must give. */
export function listTributeCards(view: PresidentView): Card[] {
  const cards = sortBy(getHand(view), (card) => -getStrength(view, card));
  return cards.slice(0, getExchangeCardCount(view, view.seatIndex));
}

export function startExchangePhase(round: PresidentRound, phase: 'tribute' | 'return'): void {
  const { state } = round;
  const seatIndexes = state.previousOrder.filter((index) => getExchangeCardCount(round, index) > 0);
  const pairCount = seatIndexes.length / 2;
  state.phase = phase;
  state.givingSeatIndexes =
    phase === 'tribute' ? seatIndexes.slice(pairCount) : seatIndexes.slice(0, pairCount);
}

export function giveCards(round: PresidentRound, seatIndex: number, cards: readonly Card[]): void {
  const { state } = round;
  const receiverIndex = getExchangePartner(round, seatIndex);
  transferCards(round, getHandZone(seatIndex), getHandZone(receiverIndex), cards);
  round.privateStates[receiverIndex] = [...cards];
  state.givingSeatIndexes = excludeItems(state.givingSeatIndexes, [seatIndex]);
  if (state.givingSeatIndexes.length > 0) return;
  if (state.phase === 'tribute') startExchangePhase(round, 'return');
  else state.phase = 'play';
}
