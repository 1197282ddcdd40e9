import { sumBy } from '../../collections/arrays';
import { createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import { findSoleLeader } from '../../mechanics/sideCards';
import type { RoundResult, ScoreItem } from '../../round/round';
import { listSeats } from '../../round/seats';
import { isPair, listColumns, scoreColumn } from './grid';
import { getGrid, type GolfRound } from './state';

/** One line for the cards that count, and one for the pairs that cancel. */
function createGridItems(round: GolfRound, seatIndex: number): ScoreItem[] {
  const columns = listColumns(getGrid(round, seatIndex));
  const lines = [
    { code: 'handItem', columns: columns.filter((column) => !isPair(column)) },
    { code: 'pairsItem', columns: columns.filter(isPair) },
  ];
  return lines
    .filter((line) => line.columns.length > 0)
    .map((line) => {
      const label = { code: line.code, seatIndex, cards: line.columns.flat() };
      const value = sumBy(line.columns, (column) => scoreColumn(round.rules, column));
      return createSideItem(label, round.seatCount, seatIndex, value);
    });
}

export function scoreRound(round: GolfRound): RoundResult<null> {
  const items = listSeats(round).flatMap((seatIndex) => createGridItems(round, seatIndex));
  const points = sumScoreItems(items, round.seatCount);
  const winnerIndex = findSoleLeader(points.map((value) => -value));
  const value = Math.min(...points);
  const headline =
    winnerIndex === null
      ? { code: 'holeTied', value }
      : { code: 'wonHole', seatIndex: winnerIndex, value };
  return { points, items, headline, carryOver: null };
}
