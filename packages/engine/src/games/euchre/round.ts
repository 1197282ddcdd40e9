import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { createRedealResult } from '../../mechanics/redeal';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { collectTrick, createTrickState, playToTrick } from '../../mechanics/tricks';
import {
  countRemainingPasses,
  isSecondRound,
  passUpcardBid,
  pickUpUpcard,
  turnUpcard,
} from '../../mechanics/upcardBidding';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat } from '../../round/seats';
import { transferCards } from '../../round/transferCards';
import { STOCK_ZONE, getHandZone, getSeatHand } from '../../round/zones';
import { ALONE_CHOICE } from './legalMoves';
import { getRanking } from './ranking';
import type { EuchreOptions } from './rules';
import { scoreRound } from './scoring';
import { getTrickSize, isSittingOut, type EuchreContract, type EuchreRound } from './state';

export function dealRound(context: RoundContext<EuchreOptions>): EuchreRound {
  const round: EuchreRound = createRound(context, {
    ...createTrickState(getNextSeat(context, context.dealerIndex)),
    passCount: 0,
    contract: null,
    isDiscarding: false,
  });
  dealCards(round);
  turnUpcard(round);
  return round;
}

export function getPrompt(round: EuchreRound): Prompt<null> {
  const { contract, currentSeatIndex } = round.state;
  if (countRemainingPasses(round) === 0) {
    return { kind: 'finished', result: createRedealResult(round, null) };
  }
  if (contract && getSeatHand(round, currentSeatIndex).length === 0) {
    return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
  }
  return { kind: 'turn', seatIndex: currentSeatIndex };
}

function passTurnFrom(round: EuchreRound, seatIndex: number): void {
  const nextIndex = getNextSeat(round, seatIndex);
  round.state.currentSeatIndex = isSittingOut(round, nextIndex)
    ? getNextSeat(round, nextIndex)
    : nextIndex;
}

function makeTrump(round: EuchreRound, contract: EuchreContract): void {
  const { state, dealerIndex } = round;
  const { makerIndex: seatIndex, trump: suit, isAlone } = contract;
  state.contract = contract;
  emitCall(round, seatIndex, { code: isAlone ? 'aloneCall' : 'trump', suit });
  emitHold(round, { caption: { code: isAlone ? 'goesAlone' : 'makesTrump', seatIndex, suit } });
  state.isDiscarding = !isSecondRound(round) && !isSittingOut(round, dealerIndex);
  if (state.isDiscarding) state.currentSeatIndex = dealerIndex;
  else passTurnFrom(round, dealerIndex);
}

/** The discard comes first, so that it is never the upcard and every seat knows where that is. */
function exchangeUpcard(round: EuchreRound, card: Card): void {
  transferCards(round, getHandZone(round.dealerIndex), STOCK_ZONE, [card], { toIndex: 0 });
  pickUpUpcard(round, round.dealerIndex);
  round.state.isDiscarding = false;
  passTurnFrom(round, round.dealerIndex);
}

function playCard(round: EuchreRound, seatIndex: number, card: Card): void {
  playToTrick(round, seatIndex, card);
  if (round.state.trick.cards.length < getTrickSize(round)) passTurnFrom(round, seatIndex);
  else collectTrick(round, getRanking(round));
}

function applyBid(round: EuchreRound, seatIndex: number, move: Move): void {
  if (move.action !== 'bid' || !move.suit) {
    passUpcardBid(round, seatIndex);
    return;
  }
  const isAlone = move.choice === ALONE_CHOICE;
  makeTrump(round, { makerIndex: seatIndex, trump: move.suit, isAlone });
}

export function applyMove(round: EuchreRound, seatIndex: number, move: Move): void {
  if (!round.state.contract) applyBid(round, seatIndex, move);
  else if (round.state.isDiscarding) exchangeUpcard(round, getItem(move.cards, 0));
  else playCard(round, seatIndex, getItem(move.cards, 0));
}
