import type { BadgeId } from '@card-table/progression';

import type { PlatformGames } from '../src/services/platformGames';
import { showToast } from '../src/ui';

/** Records submissions in memory. */
export class FakePlatformGames implements PlatformGames {
  readonly isAvailable = true;
  readonly achievementIds = new Set<BadgeId>();
  readonly scoresBySeasonId = new Map<string, number>();

  constructor(private isSignedIn = true) {}

  checkSignIn(): Promise<boolean> {
    return Promise.resolve(this.isSignedIn);
  }

  requestSignIn(): Promise<boolean> {
    this.isSignedIn = true;
    return Promise.resolve(true);
  }

  submitAchievements(badgeIds: readonly BadgeId[]): Promise<void> {
    for (const badgeId of badgeIds) this.achievementIds.add(badgeId);
    return Promise.resolve();
  }

  submitSeasonScore(seasonId: string, points: number): Promise<void> {
    this.scoresBySeasonId.set(seasonId, points);
    return Promise.resolve();
  }

  showAchievements(): Promise<void> {
    showToast({ message: `Simulated Game Center achievements: ${this.achievementIds.size}` });
    return Promise.resolve();
  }
}
