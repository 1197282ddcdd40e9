import { getItem, repeatItem } from '../../collections/arrays';
import { playBeloteCard } from '../../mechanics/belotePlay';
import { createRedealResult } from '../../mechanics/redeal';
import { createTrickState } from '../../mechanics/tricks';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeatsFrom } from '../../round/seats';
import { getSeatHand } from '../../round/zones';
import { applyCall } from './auction';
import type { CoincheOptions } from './rules';
import { scoreRound } from './scoring';
import type { CoincheRound } from './state';

export function dealRound(context: RoundContext<CoincheOptions>): CoincheRound {
  const firstSeatIndex = getNextSeat(context, context.dealerIndex);
  const round: CoincheRound = createRound(context, {
    ...createTrickState(firstSeatIndex),
    contract: null,
    belotes: [],
    bids: [],
    double: null,
    lastCalls: repeatItem(null, context.seatCount),
    pendingSeatIndexes: listSeatsFrom(context, firstSeatIndex),
  });
  dealCards(round);
  return round;
}

export function getPrompt(round: CoincheRound): Prompt<null> {
  const { contract, currentSeatIndex, pendingSeatIndexes } = round.state;
  if (!contract && pendingSeatIndexes.length === 0) {
    return { kind: 'finished', result: createRedealResult(round, null) };
  }
  if (contract && getSeatHand(round, currentSeatIndex).length === 0) {
    return { kind: 'finished', result: scoreRound(round) };
  }
  return { kind: 'turn', seatIndex: currentSeatIndex };
}

export function applyMove(round: CoincheRound, seatIndex: number, move: Move): void {
  if (round.state.contract) playBeloteCard(round, seatIndex, getItem(move.cards, 0));
  else applyCall(round, seatIndex, move);
}
