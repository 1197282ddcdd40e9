import { getGame } from '@card-table/engine';
import { DAILY_GOALS, WEEKEND_GOALS, WEEKLY_GOAL_LISTS } from './goals';
import { getDailyChallenge, listActiveQuests, listWeeklyQuests } from './quests';

test('no goal needs a premium game', () => {
  const goals = [...DAILY_GOALS, ...WEEKEND_GOALS, ...WEEKLY_GOAL_LISTS.flat()];

  const premiumGoals = goals.filter(
    ({ gameId }) => gameId && getGame(gameId).catalog.tier !== 'free',
  );

  expect(premiumGoals).toEqual([]);
});

test.each([
  ['Thursday', '2030-01-10', false],
  ['Friday', '2030-01-11', true],
  ['Sunday', '2030-01-13', true],
  ['Monday', '2030-01-14', false],
])('on %s %s, the weekend challenge runs: %s', (_day, date, expectedIsActive) => {
  expect(listActiveQuests(date).some(({ period }) => period === 'weekend')).toBe(expectedIsActive);
});

test('a week has the same three quests from Monday to Sunday', () => {
  expect(listWeeklyQuests('2030-01-13').map(({ id }) => id)).toEqual([
    'weekly:2030-01-07:0',
    'weekly:2030-01-07:1',
    'weekly:2030-01-07:2',
  ]);
});

test('the daily challenge changes at midnight', () => {
  const metrics = ['2030-01-10', '2030-01-11'].map((date) => getDailyChallenge(date).goal.metric);

  expect(metrics).toEqual(['belotes', 'moonShots']);
});
