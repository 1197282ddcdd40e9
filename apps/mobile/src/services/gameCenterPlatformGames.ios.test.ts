import { createGameCenterPlatformGames } from './gameCenterPlatformGames';

test('reports badges under their achievement ids', async () => {
  const reportAchievements = jest.fn();

  await createGameCenterPlatformGames({ reportAchievements }).submitAchievements(['moonShot']);

  expect(reportAchievements).toHaveBeenCalledWith(['cardtable.badge.moonShot']);
});

test("submits points to the season's leaderboard", async () => {
  const submitScore = jest.fn();

  await createGameCenterPlatformGames({ submitScore }).submitSeasonScore('2027-1', 42);

  expect(submitScore).toHaveBeenCalledWith(42, 'cardtable.season.2027_1');
});
