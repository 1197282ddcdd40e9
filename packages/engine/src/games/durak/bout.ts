import type { Card } from '../../cards/card';
import { excludeItems, getItem } from '../../collections/arrays';
import { emitCall, emitHold } from '../../round/events';
import { FACE_UP, drawCards, transferCards, transferZone } from '../../round/transferCards';
import { DISCARD_ZONE, STOCK_ZONE, getHandZone, getSeatHand } from '../../round/zones';
import { getDealSize } from '../../rules/rules';
import {
  PAIR_ZONES,
  getNextActiveSeat,
  listAttackers,
  listBoutCards,
  type DurakRound,
} from './state';

export function startBout(round: DurakRound, attackerIndex: number): void {
  const { state } = round;
  state.attackerIndex = attackerIndex;
  state.defenderIndex = getNextActiveSeat(round, attackerIndex);
  state.attackCards = [];
  state.unbeatenCards = [];
  state.isTaking = false;
  state.passedSeatIndexes = [];
}

export function addAttackCards(round: DurakRound, seatIndex: number, cards: readonly Card[]): void {
  const { state } = round;
  state.openingCard = null;
  for (const card of cards) {
    const zoneId = getItem(PAIR_ZONES, state.attackCards.length);
    transferCards(round, getHandZone(seatIndex), zoneId, [card], FACE_UP);
    state.attackCards.push(card);
    state.unbeatenCards.push(card);
  }
}

export function beatAttackCard(round: DurakRound, card: Card, attackCard: Card): void {
  const { state } = round;
  const zoneId = getItem(PAIR_ZONES, state.attackCards.indexOf(attackCard));
  transferCards(round, getHandZone(state.defenderIndex), zoneId, [card], FACE_UP);
  state.unbeatenCards = excludeItems(state.unbeatenCards, [attackCard]);
  state.passedSeatIndexes = [];
}

/** The defender adds `card` to the attack, and becomes the attacker of the next seat. */
export function transferAttack(round: DurakRound, card: Card): void {
  const { state } = round;
  const seatIndex = state.defenderIndex;
  emitCall(round, seatIndex, { code: 'transferCall' });
  state.defenderIndex = getNextActiveSeat(round, seatIndex);
  state.attackerIndex = seatIndex;
  addAttackCards(round, seatIndex, [card]);
}

/** The attacker draws first and the defender last. A seat that is left with no card is out. */
function refillHands(round: DurakRound): void {
  const { defenderIndex, finishedSeatIndexes } = round.state;
  const dealSize = getDealSize(round.rules, round.seatCount);
  const handSize = dealSize === 'all' ? 0 : dealSize;
  for (const seatIndex of [...listAttackers(round), defenderIndex]) {
    const missingCount = handSize - getSeatHand(round, seatIndex).length;
    if (missingCount > 0) drawCards(round, STOCK_ZONE, getHandZone(seatIndex), missingCount);
    const isOut = getSeatHand(round, seatIndex).length === 0;
    if (isOut && !finishedSeatIndexes.includes(seatIndex)) finishedSeatIndexes.push(seatIndex);
  }
}

/** A defender who has beaten every card attacks next. One who takes the cards loses that turn. */
export function finishBout(round: DurakRound): void {
  const { state } = round;
  const { defenderIndex, isTaking } = state;
  const takenCardCount = isTaking ? listBoutCards(round).length : 0;
  const code = isTaking ? 'takesCards' : 'beatOff';
  emitHold(round, { caption: { code, seatIndex: defenderIndex } });
  for (const zoneId of PAIR_ZONES) {
    transferZone(round, zoneId, isTaking ? getHandZone(defenderIndex) : DISCARD_ZONE);
  }
  refillHands(round);
  state.previousBout = { defenderIndex, takenCardCount };
  const canAttack = !isTaking && getSeatHand(round, defenderIndex).length > 0;
  startBout(round, canAttack ? defenderIndex : getNextActiveSeat(round, defenderIndex));
}
