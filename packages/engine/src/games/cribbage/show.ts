// The show: each hand is counted from the dealer's left, and the crib last.
import { emitCall, emitHold } from '../../round/events';
import { getNextSeat } from '../../round/seats';
import { FACE_UP, transferCards, transferZone } from '../../round/transferCards';
import { getCards, getPlayedZone, getWonZone } from '../../round/zones';
import { sortByRank } from '../../table/describeHand';
import { listHandCombinations } from './combinations';
import { describeCombination } from './describeCombination';
import {
  CRIB_ZONE,
  SHOW_ZONE,
  getShownHand,
  getStarter,
  pegPoints,
  type CribbageRound,
} from './state';

const COMBINATION_HOLD_MS = 950;
const TOTAL_HOLD_MS = 1200;

/** Lays out the hand of `seatIndex`, or the crib once every hand has been counted. */
export function showNextHand(round: CribbageRound, seatIndex: number): void {
  round.state.currentSeatIndex = seatIndex;
  const zoneId = getShownHand(round).isCrib ? CRIB_ZONE : getPlayedZone(seatIndex);
  const cards = sortByRank(getCards(round, zoneId), round.rules);
  transferCards(round, zoneId, SHOW_ZONE, cards, FACE_UP);
}

export function countShownHand(round: CribbageRound): void {
  const { rules, state, dealerIndex } = round;
  const hand = getShownHand(round);
  const { seatIndex, cards, isCrib } = hand;
  let total = 0;
  for (const combination of listHandCombinations(rules, cards, getStarter(round), isCrib)) {
    total += combination.points;
    emitHold(round, {
      durationMs: COMBINATION_HOLD_MS,
      highlightedCards: combination.cards,
      caption: { code: 'runningTotal', ...describeCombination(combination), total },
    });
  }
  state.caption = { code: isCrib ? 'cribScored' : 'handScored', seatIndex, value: total };
  emitCall(round, seatIndex, { code: 'points', count: total });
  emitHold(round, { durationMs: TOTAL_HOLD_MS, caption: state.caption });

  state.countedHands.push(hand);
  pegPoints(round, seatIndex, total);
  if (isCrib) state.phase = 'finished';
  if (state.phase === 'finished') return;
  transferZone(round, SHOW_ZONE, getWonZone(seatIndex));
  showNextHand(round, seatIndex === dealerIndex ? dealerIndex : getNextSeat(round, seatIndex));
}
