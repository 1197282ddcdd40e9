import { filterBySuit, getSuit } from '../../cards/card';
import { findMinBy, getItem } from '../../collections/arrays';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeats } from '../../round/seats';
import { revealCards } from '../../round/transferCards';
import { STOCK_ZONE, getCards, getHandZone, getSeatHand } from '../../round/zones';
import { addAttackCards, beatAttackCard, finishBout, startBout, transferAttack } from './bout';
import type { DurakOptions } from './rules';
import { scoreRound } from './scoring';
import {
  getPhase,
  getRanking,
  isRoundOver,
  listThrowingSeats,
  type DurakCarryOver,
  type DurakRound,
  type DurakState,
} from './state';

const THROW_IN_TIMEOUT_MS = 8000;
/** With fewer seats still in, only one seat besides the attacker can throw in: there is no race. */
const MIN_RACE_SEAT_COUNT = 4;

/** Gives the first attack to the holder of the lowest trump, who shows it. */
export function assignOpeningAttack(round: DurakRound): void {
  const { trump } = round.state;
  if (trump === 'none') return;
  const holdings = listSeats(round).flatMap((seatIndex) =>
    filterBySuit(getSeatHand(round, seatIndex), trump).map((card) => ({ seatIndex, card })),
  );
  if (holdings.length === 0) return;
  const { getStrength } = getRanking(round);
  const { seatIndex, card } = findMinBy(holdings, (holding) => getStrength(holding.card));
  revealCards(round, getHandZone(seatIndex), [card]);
  round.state.openingCard = card;
  startBout(round, seatIndex);
}

export function dealRound(context: RoundContext<DurakOptions, DurakCarryOver>): DurakRound {
  const loserIndex = context.previousResult?.carryOver ?? null;
  const dealerIndex = loserIndex ?? context.dealerIndex;
  const state: DurakState = {
    trump: 'none',
    openingCard: null,
    attackerIndex: dealerIndex,
    defenderIndex: dealerIndex,
    attackCards: [],
    unbeatenCards: [],
    isTaking: false,
    passedSeatIndexes: [],
    previousBout: null,
    finishedSeatIndexes: [],
  };
  const round: DurakRound = createRound({ ...context, dealerIndex }, state);
  // Where the deal takes the whole deck, this is the dealer's last card.
  const bottomCard = getItem(getCards(round, STOCK_ZONE), 0);
  dealCards(round);
  const isDealt = getCards(round, STOCK_ZONE).length === 0;
  revealCards(round, isDealt ? getHandZone(dealerIndex) : STOCK_ZONE, [bottomCard]);
  const { trump } = context.rules;
  state.trump = trump === 'variable' ? getSuit(bottomCard) : trump;
  startBout(round, getNextSeat(round, dealerIndex));
  if (loserIndex === null) assignOpeningAttack(round);
  return round;
}

function getThrowInPrompt(round: DurakRound): Prompt<DurakCarryOver> {
  const { attackerIndex, attackCards, unbeatenCards, finishedSeatIndexes } = round.state;
  const seatIndexes = listThrowingSeats(round);
  const seatIndex = getItem(seatIndexes, 0);
  const activeSeatCount = round.seatCount - finishedSeatIndexes.length;
  if (seatIndex === attackerIndex || activeSeatCount < MIN_RACE_SEAT_COUNT) {
    return { kind: 'turn', seatIndex };
  }
  return {
    kind: 'race',
    seatIndexes,
    timeoutMs: THROW_IN_TIMEOUT_MS,
    raceId: attackCards.length - unbeatenCards.length,
    revision: attackCards.length,
  };
}

export function getPrompt(round: DurakRound): Prompt<DurakCarryOver> {
  if (isRoundOver(round))
    return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
  switch (getPhase(round)) {
    case 'lead':
      return { kind: 'turn', seatIndex: round.state.attackerIndex };
    case 'defend':
      return { kind: 'turn', seatIndex: round.state.defenderIndex };
    case 'throwIn':
      return getThrowInPrompt(round);
  }
}

function applyDefence(round: DurakRound, move: Move): void {
  const [attackCard] = move.targetCards ?? [];
  if (move.action === 'draw') {
    emitCall(round, round.state.defenderIndex, { code: 'takeCall' });
    round.state.isTaking = true;
    round.state.passedSeatIndexes = [];
  } else if (attackCard === undefined) {
    transferAttack(round, getItem(move.cards, 0));
  } else {
    beatAttackCard(round, getItem(move.cards, 0), attackCard);
  }
}

export function applyMove(round: DurakRound, seatIndex: number, move: Move): void {
  if (getPhase(round) === 'defend') applyDefence(round, move);
  else if (move.action === 'play') addAttackCards(round, seatIndex, move.cards);
  else round.state.passedSeatIndexes.push(seatIndex);
  if (getPhase(round) === 'throwIn' && listThrowingSeats(round).length === 0) finishBout(round);
}
