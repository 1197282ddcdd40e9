import { getSuit, type Card } from '../../cards/card';
import { getItem, getLastItem } from '../../collections/arrays';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { isTeamRound, listTeamSeats } from '../../mechanics/sideCards';
import { collectTrick, createTrickState, playToTrick } from '../../mechanics/tricks';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeatsFrom } from '../../round/seats';
import {
  FACE_UP,
  drawCards,
  revealCards,
  transferCards,
  type TransferOptions,
} from '../../round/transferCards';
import { STOCK_ZONE, getCards, getHandZone, getSeatHand } from '../../round/zones';
import { getFixedTrump } from '../../rules/rules';
import type { BriscolaOptions } from './rules';
import { scoreRound } from './scoring';
import { getRanking, type BriscolaRound } from './state';

const FACE_UP_AT_BOTTOM: TransferOptions = { ...FACE_UP, toIndex: 0 };

export function dealRound(context: RoundContext<BriscolaOptions>): BriscolaRound {
  const round: BriscolaRound = createRound(context, {
    ...createTrickState(getNextSeat(context, context.dealerIndex)),
    trump: getFixedTrump(context.rules),
    hasSwapped: false,
  });
  dealCards(round);
  const upcard = getLastItem(getCards(round, STOCK_ZONE));
  transferCards(round, STOCK_ZONE, STOCK_ZONE, [upcard], FACE_UP_AT_BOTTOM);
  if (context.rules.trump === 'variable') round.state.trump = getSuit(upcard);
  return round;
}

export function getPrompt(round: BriscolaRound): Prompt<null> {
  const { currentSeatIndex, hasSwapped } = round.state;
  if (getSeatHand(round, currentSeatIndex).length === 0) {
    return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
  }
  return { kind: 'turn', seatIndex: currentSeatIndex, isContinuation: hasSwapped };
}

/** Each seat draws, from the trick's winner. With the last draw, partners show their hands. */
function refillHands(round: BriscolaRound, winnerIndex: number): void {
  const stockSize = getCards(round, STOCK_ZONE).length;
  if (stockSize === 0) return;
  const showsHands = isTeamRound(round) && stockSize <= round.seatCount;
  for (const seatIndex of listSeatsFrom(round, winnerIndex)) {
    const handZone = getHandZone(seatIndex);
    const shownTo = showsHands ? listTeamSeats(round, seatIndex) : [];
    if (showsHands) revealCards(round, handZone, getCards(round, handZone), shownTo);
    drawCards(round, STOCK_ZONE, handZone, 1, { shownTo });
  }
}

function playCard(round: BriscolaRound, seatIndex: number, card: Card): void {
  playToTrick(round, seatIndex, card);
  if (round.state.trick.cards.length < round.seatCount) return;
  refillHands(round, collectTrick(round, getRanking(round)).winnerIndex);
}

function swapUpcard(round: BriscolaRound, seatIndex: number, card: Card): void {
  const upcard = getItem(getCards(round, STOCK_ZONE), 0);
  transferCards(round, STOCK_ZONE, getHandZone(seatIndex), [upcard]);
  transferCards(round, getHandZone(seatIndex), STOCK_ZONE, [card], FACE_UP_AT_BOTTOM);
  emitCall(round, seatIndex, { code: 'swapCall', cards: [upcard] });
  emitHold(round, { caption: { code: 'swapped', seatIndex, card: upcard } });
}

export function applyMove(round: BriscolaRound, seatIndex: number, move: Move): void {
  const card = getItem(move.cards, 0);
  round.state.hasSwapped = move.action === 'declare';
  if (round.state.hasSwapped) swapUpcard(round, seatIndex, card);
  else playCard(round, seatIndex, card);
}
