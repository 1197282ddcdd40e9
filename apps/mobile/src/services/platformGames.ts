import type { BadgeId } from '@card-table/progression';

/** The platform's game service. The app's own badges and leaderboards never depend on it. */
export interface PlatformGames {
  /** Resolves to whether a player is signed in, without prompting. The other calls need true. */
  signIn: () => Promise<boolean>;
  /** Marks each badge's achievement complete. Repeating one has no effect. */
  submitAchievements: (badgeIds: readonly BadgeId[]) => Promise<void>;
  submitSeasonScore: (seasonId: string, points: number) => Promise<void>;
  showAchievements: () => Promise<void>;
}
