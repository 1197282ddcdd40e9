import { filterBySuit, getFace, getSuit, type Card } from '../../cards/card';
import { excludeItems, findMinBy, getItem } from '../../collections/arrays';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { collectTrick, createTrickState, playToTrick } from '../../mechanics/tricks';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeats, listSeatsFrom } from '../../round/seats';
import { transferCards, transferZone } from '../../round/transferCards';
import { getCards, getHandZone, getSeatHand } from '../../round/zones';
import type { HeartsOptions } from './rules';
import { scoreRound } from './scoring';
import {
  QUEEN_OF_SPADES,
  getPassReceiver,
  getPassZone,
  getRanking,
  isPassing,
  type HeartsRound,
  type PassDirection,
} from './state';

function getPassDirection(context: RoundContext<HeartsOptions>): PassDirection {
  if (context.rules.options.noPassing) return 'none';
  const hasOppositeSeat = context.seatCount % 2 === 0;
  const cycle: PassDirection[] = hasOppositeSeat
    ? ['left', 'right', 'across', 'none']
    : ['left', 'right', 'none'];
  return getItem(cycle, context.roundIndex % cycle.length);
}

/** Gives the lead to the holder of the lowest club. */
export function assignOpeningLead(round: HeartsRound): void {
  const { getStrength } = getRanking(round);
  const seatIndexes = listSeatsFrom(round, getNextSeat(round, round.dealerIndex));
  round.state.currentSeatIndex = findMinBy(seatIndexes, (seatIndex) =>
    Math.min(...filterBySuit(getSeatHand(round, seatIndex), 'C').map(getStrength)),
  );
}

export function dealRound(context: RoundContext<HeartsOptions>): HeartsRound {
  const passDirection = getPassDirection(context);
  const round: HeartsRound = createRound(context, {
    ...createTrickState(context.dealerIndex),
    passDirection,
    passingSeatIndexes: passDirection === 'none' ? [] : listSeats(context),
    areHeartsBroken: false,
  });
  dealCards(round);
  if (!isPassing(round)) assignOpeningLead(round);
  return round;
}

export function getPrompt(round: HeartsRound): Prompt<null> {
  const { currentSeatIndex, passingSeatIndexes } = round.state;
  if (isPassing(round)) return { kind: 'simultaneous', seatIndexes: passingSeatIndexes };
  const hasCardsLeft = getSeatHand(round, currentSeatIndex).length > 0;
  if (hasCardsLeft) return { kind: 'turn', seatIndex: currentSeatIndex };
  return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
}

function passCards(round: HeartsRound, seatIndex: number, cards: readonly Card[]): void {
  transferCards(round, getHandZone(seatIndex), getPassZone(seatIndex), cards);
  round.state.passingSeatIndexes = excludeItems(round.state.passingSeatIndexes, [seatIndex]);
  if (isPassing(round)) return;

  for (const senderIndex of listSeats(round)) {
    const receiverIndex = getPassReceiver(round, senderIndex);
    round.privateStates[receiverIndex] = [...getCards(round, getPassZone(senderIndex))];
    transferZone(round, getPassZone(senderIndex), getHandZone(receiverIndex));
  }
  assignOpeningLead(round);
}

function playCard(round: HeartsRound, seatIndex: number, card: Card): void {
  const { rules, state } = round;
  playToTrick(round, seatIndex, card);
  const isBreakingQueen = rules.options.queenBreaksHearts && getFace(card) === QUEEN_OF_SPADES;
  if (getSuit(card) === 'H' || isBreakingQueen) state.areHeartsBroken = true;
  if (state.trick.cards.length === round.seatCount) collectTrick(round, getRanking(round));
}

export function applyMove(round: HeartsRound, seatIndex: number, move: Move): void {
  if (isPassing(round)) passCards(round, seatIndex, move.cards);
  else playCard(round, seatIndex, getItem(move.cards, 0));
}
