import { sumBy } from '../../collections/arrays';
import { listSeatsWithCards } from '../../mechanics/hands';
import { createHandItem, getHandValue } from '../../mechanics/handScores';
import { createScoreItem, createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { listSeats } from '../../round/seats';
import { mustOpen, type RummyRound } from './state';

/** Replaces the hand's value under penalty scoring. */
const UNOPENED_PENALTY = 100;

/** A seat goes rummy by going out on the turn on which it first lays a card. */
function hasGoneRummy(round: RummyRound): boolean {
  return !round.state.isBlocked && round.state.hasJustOpened;
}

export function describeOutcome(round: RummyRound): Message {
  if (round.state.isBlocked) return { code: 'blocked' };
  const seatIndex = round.state.currentSeatIndex;
  return { code: hasGoneRummy(round) ? 'wentRummy' : 'wentOut', seatIndex };
}

function createPenaltyItem(round: RummyRound, seatIndex: number): ScoreItem {
  if (!mustOpen(round, seatIndex)) return createHandItem(round, seatIndex, seatIndex);
  const label = { code: 'unopenedItem', seatIndex };
  return createSideItem(label, round.seatCount, seatIndex, UNOPENED_PENALTY);
}

/** The lowest hand scores the amount by which each other hand exceeds it. */
function listBlockedItems(round: RummyRound): ScoreItem[] {
  const handValues = listSeats(round).map((seatIndex) => getHandValue(round, seatIndex));
  const lowestValue = Math.min(...handValues);
  const totalDifference = sumBy(handValues, (value) => value - lowestValue);
  return handValues.flatMap((value, seatIndex) => {
    if (value > lowestValue) return [];
    const label = { code: 'lowestHandItem', seatIndex, value };
    return [createSideItem(label, round.seatCount, seatIndex, totalDifference)];
  });
}

function listHandItems(round: RummyRound): ScoreItem[] {
  const seatIndexes = listSeatsWithCards(round);
  if (round.rules.options.penaltyScoring) {
    return seatIndexes.map((seatIndex) => createPenaltyItem(round, seatIndex));
  }
  if (round.state.isBlocked) return listBlockedItems(round);
  const winnerIndex = round.state.currentSeatIndex;
  return seatIndexes.map((seatIndex) => createHandItem(round, seatIndex, winnerIndex));
}

export function scoreRound(round: RummyRound): RoundResult<null> {
  const items = listHandItems(round);
  if (hasGoneRummy(round)) {
    items.push(createScoreItem({ code: 'rummyItem' }, sumScoreItems(items, round.seatCount)));
  }
  return {
    points: sumScoreItems(items, round.seatCount),
    items,
    headline: describeOutcome(round),
    carryOver: null,
  };
}
