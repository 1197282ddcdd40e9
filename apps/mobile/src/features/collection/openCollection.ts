import { router } from 'expo-router';

export function openCollection(): void {
  router.navigate('/shop?segment=collection');
}
