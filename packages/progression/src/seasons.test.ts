import { getSeason, getTierStatus } from './seasons';

test.each([
  ['2027-03-31', { id: '2027-1', startDate: '2027-01-01', endDate: '2027-04-01' }],
  ['2027-04-01', { id: '2027-2', startDate: '2027-04-01', endDate: '2027-07-01' }],
  ['2027-12-31', { id: '2027-4', startDate: '2027-10-01', endDate: '2028-01-01' }],
])('%s is in its quarter', (date, expectedSeason) => {
  expect(getSeason(date)).toMatchObject(expectedSeason);
});

test.each([
  [0, { tier: 1, remainingXp: 200, fraction: 0 }],
  [150, { tier: 1, remainingXp: 50, fraction: 0.75 }],
  [200, { tier: 2, remainingXp: 225, fraction: 0 }],
  [15_950, { tier: 30, remainingXp: 0, fraction: 1 }],
  [99_999, { tier: 30, remainingXp: 0, fraction: 1 }],
])('%d season XP is %j', (seasonXp, expectedStatus) => {
  expect(getTierStatus(seasonXp)).toEqual(expectedStatus);
});
