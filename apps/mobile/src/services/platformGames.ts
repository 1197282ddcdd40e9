import type { BadgeId } from '@card-table/progression';

/** The platform's game service. The app's own badges and leaderboards never depend on it. */
export interface PlatformGames {
  /** False on a platform without such a service. */
  isAvailable: boolean;
  /** Resolves to whether a player is signed in, without prompting. Submissions need true. */
  checkSignIn: () => Promise<boolean>;
  /** Shows the sign-in screen, if the platform offers one. Resolves as `checkSignIn` does. */
  requestSignIn: () => Promise<boolean>;
  /** Marks each badge's achievement complete. Repeating one has no effect. */
  submitAchievements: (badgeIds: readonly BadgeId[]) => Promise<void>;
  submitSeasonScore: (seasonId: string, points: number) => Promise<void>;
  showAchievements: () => Promise<void>;
}
