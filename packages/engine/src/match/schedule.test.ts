import { createTestConfig } from '../../test/simulateMatch';
import { getGame } from '../games/registry';
import { createMatch } from './match';
import { planAutomaticMove, startClock } from './schedule';

const { match: dealtMatch } = createMatch(createTestConfig(getGame('hearts')));
const TURN = { kind: 'turn', seatIndex: 1 };
const RACE = { kind: 'race', seatIndexes: [1], timeoutMs: 5000, raceId: 0 };

/** The prompt starts at 1,000, and `control` is that of seat 1. */
function planMove({ prompt, control, phase = 'playing', turnTimeoutMs = 30_000 }) {
  const match = { ...dealtMatch, phase, prompt };
  const controls = ['connected', control, 'connected', 'connected'];
  return planAutomaticMove(match, startClock(match, 1000), controls, {
    turnTimeoutMs,
    paceScale: 1,
  });
}

test('a bot takes 750 ms for its turn', () => {
  expect(planMove({ prompt: TURN, control: 'hard' })).toEqual({
    dueAt: 1750,
    seatIndex: 1,
    source: 'hard',
    isTimeout: false,
  });
});

test.each(['connected', 'disconnected'])('a %s player times out into an Easy move', (control) => {
  expect(planMove({ prompt: TURN, control })).toEqual({
    dueAt: 31_000,
    seatIndex: 1,
    source: 'easy',
    isTimeout: true,
  });
});

test('nothing is planned for a player when the timer is off', () => {
  expect(planMove({ prompt: TURN, control: 'connected', turnTimeoutMs: null })).toBeNull();
});

test('a race expires into a pass even when the timer is off', () => {
  const plan = planMove({ prompt: RACE, control: 'connected', turnTimeoutMs: null });

  expect(plan).toMatchObject({ dueAt: 6000, source: 'pass' });
});

test('a bot reacts to a race no faster than a person', () => {
  expect(planMove({ prompt: RACE, control: 'hard' }).dueAt).toBeGreaterThanOrEqual(1900);
});

test('the round summary does not wait for a disconnected player', () => {
  const prompt = { kind: 'simultaneous', seatIndexes: [0, 1] };

  const plan = planMove({ prompt, control: 'disconnected', phase: 'roundSummary' });

  expect(plan).toEqual({ dueAt: 1000, seatIndex: 1, source: 'pass', isTimeout: false });
});
