import { router } from 'expo-router';

/** Opens Sign in above the current screen, which stays mounted and is shown again afterwards. */
export function openSignIn(): void {
  router.navigate('/sign-in');
}
