import { createRange, getItem } from '../../collections/arrays';
import { createScoreItem, createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import { getPartner } from '../../mechanics/sideCards';
import { LONG_HOLD_DURATION_MS, emitCall, emitHold } from '../../round/events';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { getSeatSide } from '../../round/seats';
import { FACE_UP, transferZone } from '../../round/transferCards';
import { DISCARD_ZONE, getCards, getHandZone } from '../../round/zones';
import { TEAM_SIZE } from './rules';
import {
  CENTER_ZONE,
  SHOWN_ZONE,
  hasFourOfAKind,
  listOpponents,
  type Call,
  type KemsData,
  type KemsRound,
} from './state';

function listHolders(round: KemsRound, callerIndex: number, kind: Call['kind']): number[] {
  const isHolder = (seatIndex: number): boolean => hasFourOfAKind(round, seatIndex);
  if (kind === 'counterKems') return listOpponents(round, callerIndex).filter(isHolder).slice(0, 1);
  const partnerIndex = getPartner(round, callerIndex);
  if (!isHolder(partnerIndex)) return [];
  const isDouble = round.rules.options.doubleKems && isHolder(callerIndex);
  return isDouble ? [partnerIndex, callerIndex] : [partnerIndex];
}

export function describeCall(call: Call): Message {
  const { kind, callerIndex: seatIndex, holderIndexes } = call;
  if (holderIndexes.length === 0) {
    return { code: kind === 'kems' ? 'wrongKems' : 'wrongCounter', seatIndex };
  }
  if (kind === 'counterKems') {
    return { code: 'rightCounter', seatIndex, otherSeatIndex: getItem(holderIndexes, 0) };
  }
  return { code: holderIndexes.length === TEAM_SIZE ? 'rightDoubleKems' : 'rightKems', seatIndex };
}

/** Ends the round, and shows the hands that prove the call right or a Kems call wrong. */
export function makeCall(round: KemsRound, callerIndex: number, kind: Call['kind']): void {
  const call = { kind, callerIndex, holderIndexes: listHolders(round, callerIndex, kind) };
  const isWrongKems = kind === 'kems' && call.holderIndexes.length === 0;
  const shownSeatIndexes = isWrongKems ? [getPartner(round, callerIndex)] : call.holderIndexes;
  round.state.call = call;
  emitCall(round, callerIndex, { code: kind });
  transferZone(round, CENTER_ZONE, DISCARD_ZONE);
  for (const seatIndex of shownSeatIndexes) {
    transferZone(round, getHandZone(seatIndex), SHOWN_ZONE, FACE_UP);
  }
  emitHold(round, { durationMs: LONG_HOLD_DURATION_MS, caption: describeCall(call) });
}

/** A right call scores a point for each four of a kind; a wrong one, one for every other team. */
function createCallItem(round: KemsData, call: Call): ScoreItem {
  const sideCount = round.scores.length;
  const callerSide = getSeatSide(round, call.callerIndex);
  const cards = [...getCards(round, SHOWN_ZONE)];
  if (call.holderIndexes.length === 0) {
    const points = createRange(sideCount).map((sideIndex) => (sideIndex === callerSide ? 0 : 1));
    return createScoreItem({ code: 'wrongCallItem', cards }, points);
  }
  const label = { code: call.kind === 'kems' ? 'kemsItem' : 'counterItem', cards };
  return createSideItem(label, sideCount, callerSide, call.holderIndexes.length);
}

export function scoreCall(round: KemsData, call: Call): RoundResult<null> {
  const items = [createCallItem(round, call)];
  return {
    points: sumScoreItems(items, round.scores.length),
    items,
    headline: describeCall(call),
    carryOver: null,
  };
}
