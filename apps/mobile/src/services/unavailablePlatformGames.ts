import type { PlatformGames } from './platformGames';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('PlatformGames is unavailable: isAvailable is false'));
}

/** For a platform without a game service. */
export const unavailablePlatformGames: PlatformGames = {
  isAvailable: false,
  checkSignIn: () => Promise.resolve(false),
  requestSignIn: rejectCall,
  submitAchievements: rejectCall,
  submitSeasonScore: rejectCall,
  showAchievements: rejectCall,
};
