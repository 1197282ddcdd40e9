import type { Suit } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { playBeloteCard } from '../../mechanics/belotePlay';
import { createRedealResult } from '../../mechanics/redeal';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { createTrickState } from '../../mechanics/tricks';
import {
  countRemainingPasses,
  passUpcardBid,
  pickUpUpcard,
  turnUpcard,
} from '../../mechanics/upcardBidding';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeatsFrom } from '../../round/seats';
import { drawCards } from '../../round/transferCards';
import { STOCK_ZONE, getHandZone, getSeatHand } from '../../round/zones';
import { SILENT_CHOICE, announceDeclarations, settleDeclarations } from './declarations';
import { SECOND_DEAL_SIZE, type BeloteOptions } from './rules';
import { scoreRound } from './scoring';
import type { BeloteCarryOver, BeloteRound } from './state';

export function dealRound(context: RoundContext<BeloteOptions, BeloteCarryOver>): BeloteRound {
  const round: BeloteRound = createRound(context, {
    ...createTrickState(getNextSeat(context, context.dealerIndex)),
    passCount: 0,
    contract: null,
    belotes: [],
    disputedPoints: context.previousResult?.carryOver ?? 0,
    announcements: [],
    declarations: [],
  });
  dealCards(round);
  turnUpcard(round);
  return round;
}

export function getPrompt(round: BeloteRound): Prompt<BeloteCarryOver> {
  const { contract, currentSeatIndex, disputedPoints } = round.state;
  if (countRemainingPasses(round) === 0) {
    return { kind: 'finished', result: createRedealResult(round, disputedPoints) };
  }
  if (contract && getSeatHand(round, currentSeatIndex).length === 0) {
    return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
  }
  return { kind: 'turn', seatIndex: currentSeatIndex };
}

function takeContract(round: BeloteRound, takerIndex: number, suit: Suit): void {
  const leaderIndex = getNextSeat(round, round.dealerIndex);
  round.state.contract = { takerIndex, trump: suit };
  round.state.currentSeatIndex = leaderIndex;
  emitCall(round, takerIndex, { code: 'takeSuit', suit });
  emitHold(round, { caption: { code: 'tookSuit', seatIndex: takerIndex, suit } });
  pickUpUpcard(round, takerIndex);
  for (const seatIndex of listSeatsFrom(round, leaderIndex)) {
    const cardCount = seatIndex === takerIndex ? SECOND_DEAL_SIZE - 1 : SECOND_DEAL_SIZE;
    drawCards(round, STOCK_ZONE, getHandZone(seatIndex), cardCount);
  }
}

function playCard(round: BeloteRound, seatIndex: number, move: Move): void {
  const { state } = round;
  if (move.choice !== SILENT_CHOICE) announceDeclarations(round, seatIndex);
  playBeloteCard(round, seatIndex, getItem(move.cards, 0));
  const hasFirstTrickEnded = state.completedTricks.length === 1 && state.trick.cards.length === 0;
  if (hasFirstTrickEnded) settleDeclarations(round);
}

export function applyMove(round: BeloteRound, seatIndex: number, move: Move): void {
  if (round.state.contract) playCard(round, seatIndex, move);
  else if (move.action === 'bid' && move.suit) takeContract(round, seatIndex, move.suit);
  else passUpcardBid(round, seatIndex);
}
