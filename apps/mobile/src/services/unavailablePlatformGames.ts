import type { PlatformGames } from './platformGames';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('PlatformGames is unavailable: signIn resolved to false'));
}

/** For a platform without a game service. */
export const unavailablePlatformGames: PlatformGames = {
  signIn: () => Promise.resolve(false),
  submitAchievements: rejectCall,
  submitSeasonScore: rejectCall,
  showAchievements: rejectCall,
};
