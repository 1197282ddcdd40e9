// The scoring that a custom game's `winCondition.roundGoal` puts in place of the game's own.
import { createRange, getItem, sumBy } from '../collections/arrays';
import type { Message } from '../round/message';
import type { RoundData, RoundResult } from '../round/round';
import { listSeats, listSideSeats } from '../round/seats';
import type { Rules } from '../rules/rules';
import { hasCards } from './hands';
import { findSoleLeader, isTeamRound } from './sideCards';

export function isPlayedForTricks(rules: Rules): boolean {
  return rules.winCondition.roundGoal === 'mostTricks';
}

export function isPlayedToGoOut(rules: Rules): boolean {
  return rules.winCondition.roundGoal === 'firstToEmptyHand';
}

function describeTrickLead(round: RoundData, points: readonly number[]): Message {
  // The first seat of a side has the side's index.
  const seatIndex = findSoleLeader(points);
  if (seatIndex === null) return { code: 'tricksTied' };
  return { code: isTeamRound(round) ? 'teamTookMostTricks' : 'tookMostTricks', seatIndex };
}

function scoreTricks<CarryOver>(
  round: RoundData,
  result: RoundResult<CarryOver>,
): RoundResult<CarryOver> {
  const { trickCounts = [] } = result;
  const sideCount = round.scores.length;
  const points = createRange(sideCount).map((sideIndex) =>
    sumBy(listSideSeats(sideIndex, sideCount, round.seatCount), (seatIndex) =>
      getItem(trickCounts, seatIndex),
    ),
  );
  const items = [{ label: { code: 'tricksItem' }, values: points }];
  return { ...result, points, items, headline: describeTrickLead(round, points) };
}

function scoreFirstOut<CarryOver>(
  round: RoundData,
  result: RoundResult<CarryOver>,
): RoundResult<CarryOver> {
  const seatIndexes = listSeats(round);
  const winnerIndex =
    result.finishingOrder?.[0] ?? seatIndexes.find((index) => !hasCards(round, index));
  const points = seatIndexes.map((seatIndex) => (seatIndex === winnerIndex ? 1 : 0));
  const items = [{ label: { code: 'firstOutItem' }, values: points }];
  // A blocked round has no winner, and keeps the headline that says so.
  const headline =
    winnerIndex === undefined ? result.headline : { code: 'wentOut', seatIndex: winnerIndex };
  return { ...result, points, items, headline };
}

/** Returns `result`, rescored if the rules have a round goal. */
export function applyRoundGoal<CarryOver>(
  round: RoundData,
  result: RoundResult<CarryOver>,
): RoundResult<CarryOver> {
  switch (round.rules.winCondition.roundGoal) {
    case 'mostTricks':
      return scoreTricks(round, result);
    case 'firstToEmptyHand':
      return scoreFirstOut(round, result);
    case undefined:
      return result;
  }
}
