import { EXCUSE, filterBySuit, type Card } from '../../cards/card';
import { getItem, repeatItem } from '../../collections/arrays';
import { createRedealResult } from '../../mechanics/redeal';
import { createTrickState } from '../../mechanics/tricks';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeats } from '../../round/seats';
import { FACE_UP, transferCards, transferZone } from '../../round/transferCards';
import { STOCK_ZONE, getHandZone, getSeatHand } from '../../round/zones';
import { findContract, isAuctionOver } from './auction';
import { playCard } from './cardPlay';
import { applyDiscard, resolveChien } from './chien';
import { applyDeclaration, hasDeclared } from './declarations';
import { CALLING_SEAT_COUNT, type TarotOptions } from './rules';
import { scoreRound } from './scoring';
import {
  CHIEN_ZONE,
  PETIT,
  SHOWN_ZONE,
  getFirstSeat,
  type TarotRound,
  type TarotState,
} from './state';

function isPetitSec(hand: readonly Card[]): boolean {
  return hand.includes(PETIT) && filterBySuit(hand, 'T').length === 1 && !hand.includes(EXCUSE);
}

/** Cancels the deal if a seat holds the Petit with no other trump and no Excuse. */
export function checkPetitSec(round: TarotRound): void {
  const seatIndex = listSeats(round).find((index) => isPetitSec(getSeatHand(round, index)));
  if (seatIndex === undefined) return;
  round.state.petitSecSeatIndex = seatIndex;
  transferCards(round, getHandZone(seatIndex), SHOWN_ZONE, [PETIT], FACE_UP);
}

export function dealRound(context: RoundContext<TarotOptions>): TarotRound {
  const round = createRound<TarotState, TarotOptions>(context, {
    ...createTrickState(getFirstSeat(context)),
    phase: 'bidding',
    petitSecSeatIndex: null,
    bids: repeatItem(null, context.seatCount),
    winningBid: null,
    calledCard: null,
    calledSeatIndex: null,
    chienCards: [],
    isSlamAnnounced: false,
    poignees: [],
    miseres: [],
  });
  dealCards(round);
  transferZone(round, STOCK_ZONE, CHIEN_ZONE);
  checkPetitSec(round);
  return round;
}

export function getPrompt(round: TarotRound): Prompt<null> {
  const { phase, petitSecSeatIndex, currentSeatIndex: seatIndex, completedTricks } = round.state;
  if (petitSecSeatIndex !== null) {
    const headline = { code: 'petitSec', seatIndex: petitSecSeatIndex };
    return { kind: 'finished', result: createRedealResult(round, null, headline) };
  }
  if (phase === 'bidding' && isAuctionOver(round)) {
    return { kind: 'finished', result: createRedealResult(round, null) };
  }
  if (phase === 'playing' && getSeatHand(round, seatIndex).length === 0) {
    return { kind: 'finished', result: scoreRound(round) };
  }
  const isContinuation = completedTricks.length === 0 && hasDeclared(round, seatIndex);
  return { kind: 'turn', seatIndex, isContinuation };
}

function applyBid(round: TarotRound, seatIndex: number, move: Move): void {
  const { state } = round;
  const contract = move.action === 'bid' ? findContract(move.choice) : null;
  state.bids[seatIndex] = contract ?? 'pass';
  if (contract) state.winningBid = { takerIndex: seatIndex, contract };
  state.currentSeatIndex = getNextSeat(round, seatIndex);
  if (!isAuctionOver(round)) return;

  emitCall(round, seatIndex, { code: contract ?? 'pass' });
  if (state.winningBid === null) return;
  state.currentSeatIndex = state.winningBid.takerIndex;
  if (round.seatCount >= CALLING_SEAT_COUNT) state.phase = 'calling';
  else resolveChien(round);
}

function applyCall(round: TarotRound, seatIndex: number, move: Move): void {
  const { claimedRank: rank, suit } = move;
  if (!rank || !suit) throw new Error(`call ${JSON.stringify(move)} lacks claimedRank or suit`);
  round.state.calledCard = { rank, suit };
  emitCall(round, seatIndex, { code: 'calledCard', rank, suit });
  resolveChien(round);
}

function applyAnnouncement(round: TarotRound, seatIndex: number, move: Move): void {
  const { state } = round;
  state.isSlamAnnounced = move.action === 'declare';
  if (state.isSlamAnnounced) emitCall(round, seatIndex, { code: 'slamCall' });
  state.currentSeatIndex = state.isSlamAnnounced ? seatIndex : getFirstSeat(round);
  state.phase = 'playing';
}

export function applyMove(round: TarotRound, seatIndex: number, move: Move): void {
  switch (round.state.phase) {
    case 'bidding':
      applyBid(round, seatIndex, move);
      break;
    case 'calling':
      applyCall(round, seatIndex, move);
      break;
    case 'discarding':
      applyDiscard(round, seatIndex, move.cards);
      break;
    case 'announcing':
      applyAnnouncement(round, seatIndex, move);
      break;
    case 'playing':
      if (move.action === 'declare') applyDeclaration(round, seatIndex, move);
      else playCard(round, seatIndex, getItem(move.cards, 0));
  }
}
