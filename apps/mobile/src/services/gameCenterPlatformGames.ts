import type { PlatformGames } from './platformGames';

/** The functions of modules/game-center/ios/GameCenterModule.swift. */
interface GameCenterModule {
  authenticate: () => Promise<boolean>;
  presentSignIn: () => Promise<boolean>;
  reportAchievements: (achievementIds: string[]) => Promise<void>;
  submitScore: (score: number, leaderboardId: string) => Promise<void>;
  showAchievements: () => Promise<void>;
}

/** Maps badges and seasons to their ids in App Store Connect, which allows no hyphen. */
export function createGameCenterPlatformGames(gameCenter: GameCenterModule): PlatformGames {
  return {
    isAvailable: true,
    checkSignIn: () => gameCenter.authenticate(),
    requestSignIn: () => gameCenter.presentSignIn(),
    submitAchievements: (badgeIds) =>
      gameCenter.reportAchievements(badgeIds.map((badgeId) => `cardtable.badge.${badgeId}`)),
    submitSeasonScore: (seasonId, points) =>
      gameCenter.submitScore(points, `cardtable.season.${seasonId.replace('-', '_')}`),
    showAchievements: () => gameCenter.showAchievements(),
  };
}
