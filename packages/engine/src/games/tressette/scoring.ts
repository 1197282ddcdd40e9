import { filterByRank } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import {
  createScoreItem,
  createSideItem,
  omitBlankItems,
  sumScoreItems,
} from '../../mechanics/scoreItems';
import { findSoleLeader, isTeamRound, listWonCardsBySide } from '../../mechanics/sideCards';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { getSeatSide } from '../../round/seats';
import { sumCardValues } from '../../rules/rules';
import { describeDeclaration } from './declarations';
import { LAST_TRICK_POINTS, THIRDS_PER_POINT } from './rules';
import type { TressetteRound } from './state';

/** Left-over thirds do not score. */
function convertToPoints(thirdCount: number): number {
  return Math.floor(thirdCount / THIRDS_PER_POINT);
}

function listPlayItems(round: TressetteRound): ScoreItem[] {
  const { rules, state } = round;
  const wonCards = listWonCardsBySide(round);
  const acePoints = wonCards.map((cards) =>
    convertToPoints(sumCardValues(rules, filterByRank(cards, 'A'))),
  );
  const otherPoints = wonCards.map(
    (cards, index) => convertToPoints(sumCardValues(rules, cards)) - getItem(acePoints, index),
  );
  const lastTrick = state.completedTricks.at(-1);
  const lastSideIndex = lastTrick && getSeatSide(round, lastTrick.winnerIndex);
  const lastTrickPoints = wonCards.map((_cards, index) =>
    index === lastSideIndex ? LAST_TRICK_POINTS : 0,
  );
  return omitBlankItems([
    createScoreItem({ code: 'acesItem' }, acePoints),
    createScoreItem({ code: 'thirdsItem' }, otherPoints),
    createScoreItem({ code: 'lastTrickItem' }, lastTrickPoints),
  ]);
}

function createHeadline(round: TressetteRound, playPoints: readonly number[]): Message | null {
  // The first seat of a side has the side's index.
  const seatIndex = findSoleLeader(playPoints);
  if (seatIndex === null) return null;
  const value = Math.max(...playPoints);
  const total = Math.min(...playPoints);
  if (total === 0) return { code: 'cappotto', value };
  return { code: isTeamRound(round) ? 'teamWinsPlay' : 'winsPlay', seatIndex, value, total };
}

export function scoreRound(round: TressetteRound): RoundResult<null> {
  const sideCount = round.scores.length;
  const playItems = listPlayItems(round);
  const declarationItems = round.state.declarations.map((declaration) => {
    const sideIndex = getSeatSide(round, declaration.seatIndex);
    const label = describeDeclaration(declaration);
    return createSideItem(label, sideCount, sideIndex, declaration.cards.length);
  });
  const items = [...playItems, ...declarationItems];
  return {
    points: sumScoreItems(items, sideCount),
    items,
    headline: createHeadline(round, sumScoreItems(playItems, sideCount)),
    carryOver: null,
    trickCounts: countTricks(round),
  };
}
