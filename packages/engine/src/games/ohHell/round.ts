import { getItem } from '../../collections/arrays';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import {
  applyTrickBid,
  createTrickBidState,
  isBidding,
  skipUnscoredBidding,
} from '../../mechanics/trickBidding';
import { collectTrick, playToTrick } from '../../mechanics/tricks';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { FACE_UP, drawCards } from '../../round/transferCards';
import { STOCK_ZONE, getSeatHand } from '../../round/zones';
import { UPCARD_COUNT, listHandSizes, type OhHellOptions } from './rules';
import { scoreRound } from './scoring';
import { UPCARD_ZONE, getRanking, type OhHellRound } from './state';

export function dealRound(context: RoundContext<OhHellOptions>): OhHellRound {
  const { rules, seatCount, roundIndex } = context;
  const handSizes = listHandSizes(rules, seatCount);
  const handSize = getItem(handSizes, roundIndex % handSizes.length);
  const round: OhHellRound = createRound(context, { ...createTrickBidState(context), handSize });
  dealCards(round, { cardCount: handSize });
  if (rules.trump === 'variable') drawCards(round, STOCK_ZONE, UPCARD_ZONE, UPCARD_COUNT, FACE_UP);
  skipUnscoredBidding(round, handSize);
  return round;
}

export function getPrompt(round: OhHellRound): Prompt<null> {
  const seatIndex = round.state.currentSeatIndex;
  if (getSeatHand(round, seatIndex).length > 0) return { kind: 'turn', seatIndex };
  return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
}

export function applyMove(round: OhHellRound, seatIndex: number, move: Move): void {
  if (isBidding(round)) {
    const { bidValue = 0 } = move;
    applyTrickBid(round, seatIndex, bidValue, { code: 'bidValue', value: bidValue });
    return;
  }
  playToTrick(round, seatIndex, getItem(move.cards, 0));
  if (round.state.trick.cards.length === round.seatCount) collectTrick(round, getRanking(round));
}
