import { i18n, setLanguage } from '../../i18n';
import { getRemainingMs } from './playerClock';
import { describeGoal, formatCountdown, formatTimeLeft } from './progressText';

const HOUR_MS = 3_600_000;

beforeAll(() => setLanguage('en'));

test('the countdown to midnight allows for the hour that daylight saving skips', () => {
  const clock = {
    now: Date.parse('2030-03-31T00:48+01:00'),
    timeZone: 'Europe/Paris',
    today: '2030-03-31',
  };

  expect(formatCountdown(i18n.t, getRemainingMs(clock, '2030-04-01'))).toBe('22 h 12 min');
});

test.each([
  [100 * HOUR_MS, '4 days left'],
  [9.5 * HOUR_MS, '9 h left'],
  [1000, '1 min left'],
])('%d ms is "%s"', (remainingMs, expectedText) => {
  expect(formatTimeLeft(i18n.t, remainingMs)).toBe(expectedText);
});

test.each([
  [{ metric: 'wins', target: 3, gameId: 'belote' }, 'Win 3 games of Belote'],
  [{ metric: 'moonShots', target: 1, gameId: 'hearts' }, 'Shoot the moon in Hearts'],
  [{ metric: 'tricks', target: 40, gameId: null }, 'Take 40 tricks'],
])('the goal %j reads "%s"', (goal, expectedText) => {
  expect(describeGoal(i18n.t, goal)).toBe(expectedText);
});
