import { filterByRank, type Rank } from '../../cards/card';
import { createScoreItem, omitBlankItems } from '../../mechanics/scoreItems';
import { findSoleLeader, isTeamRound, listWonCardsBySide } from '../../mechanics/sideCards';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { sumCardValues } from '../../rules/rules';
import { isSingleRound } from './rules';
import { sumSidePoints, type BriscolaRound } from './state';

function listRankItems(round: BriscolaRound): ScoreItem[] {
  const { rules } = round;
  const wonCards = listWonCardsBySide(round);
  const ranks: Rank[] = [...rules.rankOrder, 'JK'];
  const items = ranks.reverse().map((rank) => {
    const values = wonCards.map((cards) => sumCardValues(rules, filterByRank(cards, rank)));
    return createScoreItem({ code: 'rankItem', rank }, values);
  });
  return omitBlankItems(items);
}

function createHeadline(round: BriscolaRound, cardPoints: readonly number[]): Message {
  const value = Math.max(...cardPoints);
  // The first seat of a side has the side's index.
  const seatIndex = findSoleLeader(cardPoints);
  if (seatIndex === null) return { code: 'drawnRound', value };
  return { code: isTeamRound(round) ? 'teamWinsRound' : 'winsRound', seatIndex, value };
}

export function scoreRound(round: BriscolaRound): RoundResult<null> {
  const cardPoints = sumSidePoints(round);
  const result: RoundResult<null> = {
    points: cardPoints,
    items: listRankItems(round),
    headline: createHeadline(round, cardPoints),
    carryOver: null,
    trickCounts: countTricks(round),
  };
  if (isSingleRound(round.rules.options)) return result;

  const winningSideIndex = findSoleLeader(cardPoints);
  return {
    ...result,
    points: cardPoints.map((_points, sideIndex) => (sideIndex === winningSideIndex ? 1 : 0)),
    items: [...result.items, { label: { code: 'cardPointsItem' }, values: cardPoints }],
  };
}
