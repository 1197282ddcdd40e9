import { createTestRound } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { golf } from '.';
import { DRAW_MOVE, TAKE_MOVE, createSlotMove } from './legalMoves';

/** The last card of each grid is face down. */
function chooseMove(level, { grid, otherGrid = '3D 4D 5D 6D 7D 8D', discard = 'JC', drawn = '' }) {
  const round = createTestRound(golf, {
    seatCount: 2,
    zones: { 'grid:0': grid, 'grid:1': otherGrid, discard, drawn },
    state: { phase: drawn ? 'replace' : 'draw', unseenSlotIndexes: [[5], [5]] },
  });
  for (const zoneId of ['grid:0', 'grid:1']) round.knownBy[round.zones[zoneId][5]] = 0;
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(golf, createSeatView(round, 0), request));
}

describe.each(['easy', 'hard'])('the %s bot', (level) => {
  test('takes a discard that pairs a column', () => {
    expect(chooseMove(level, { grid: 'QS AS KS 9S AH 4S', discard: 'QC' })).toEqual(TAKE_MOVE);
  });

  test('leaves a high discard that pairs nothing', () => {
    expect(chooseMove(level, { grid: '3S AS KS 5S AH 4S', discard: 'QC' })).toEqual(DRAW_MOVE);
  });

  test('puts a card under its match', () => {
    expect(chooseMove(level, { grid: 'QS AS KS 9S AH 4S', drawn: 'QC' })).toEqual(
      createSlotMove(3),
    );
  });
});

test('Hard ends the hole while the others have high cards left', () => {
  const position = { grid: 'KS AS KH KD AH 9S', otherGrid: 'QD JD 10D 9D 8D 7D', drawn: '5C' };

  expect(chooseMove('hard', position)).toEqual(createSlotMove(5));
});

test('Hard does not end the hole while it has high cards left', () => {
  const position = { grid: 'QS JS KH 9S 8H 7S', otherGrid: 'KD AD 3D KC AC 7D', drawn: '4C' };

  expect(chooseMove('hard', position)).not.toEqual(createSlotMove(5));
});
