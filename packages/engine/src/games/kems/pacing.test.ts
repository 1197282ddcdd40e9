import { createTestConfig } from '../../../test/simulateMatch';
import { createMatch } from '../../match/match';
import { playLegalMove } from '../../match/playMove';
import { advanceClock, getTimer, planAutomaticMove, startClock } from '../../match/schedule';
import { PASS_MOVE } from '../../round/move';
import { getCards, getSeatHand } from '../../round/zones';
import { kems } from '.';
import { createGestureMove, createSwapMove } from './legalMoves';

const CONTROLS = ['connected', 'easy', 'easy', 'easy'];
const PACING = { turnTimeoutMs: null, paceScale: 1 };
const MOVE_TIME = 6000;

function playAt({ match, clock }, now, seatIndex, move) {
  const next = playLegalMove(match, seatIndex, move).match;
  return { match: next, clock: advanceClock(clock, { previous: match, next, seatIndex }, now) };
}

/** Every bot has passed the first centre cards at time 0. */
function createPassedTable() {
  const { match } = createMatch(createTestConfig(kems));
  let table = { match, clock: startClock(match, 0) };
  for (const seat of [0, 1, 2, 3]) table = playAt(table, 0, seat, createGestureMove('wink'));
  for (const seat of [1, 2, 3]) table = playAt(table, 0, seat, PASS_MOVE);
  return table;
}

const createFirstSwap = ({ round }) =>
  createSwapMove(getSeatHand(round, 0)[0], getCards(round, 'center')[0]);

describe.each([
  ['a swap', createFirstSwap],
  ['a gesture', () => createGestureMove('snooze')],
])('%s', (_title, createMove) => {
  const before = createPassedTable();
  const after = playAt(before, MOVE_TIME, 0, createMove(before.match));

  test('keeps the prompt, so that a concurrent move still applies', () => {
    expect(after.match.promptId).toBe(before.match.promptId);
  });

  test('restarts the timer', () => {
    expect(getTimer(after.match, after.clock, null).expiresAt).toBe(16_000);
  });

  test('gives a move to a bot that had passed', () => {
    expect(planAutomaticMove(after.match, after.clock, CONTROLS, PACING).source).toBe('easy');
  });

  test('is answered no sooner than a human reaction time', () => {
    const { dueAt } = planAutomaticMove(after.match, after.clock, CONTROLS, PACING);

    expect(dueAt - MOVE_TIME).toBeGreaterThanOrEqual(1800);
  });
});

test('bots that have passed wait while nothing changes', () => {
  const { match, clock } = createPassedTable();

  const plan = planAutomaticMove(match, clock, CONTROLS, PACING);

  expect(plan).toEqual({ dueAt: 10_000, seatIndex: 0, source: 'pass', isTimeout: true });
});
