import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useNotificationTaps } from '../notifications/useNotificationTaps';
import { useResumeTargets } from './useResumeTargets';

/**
 * Returns the player to their match once per launch, unless a link, a notification or a tap has led
 * elsewhere. A saved solo match opens without waiting for the server, and an online table then
 * replaces it.
 */
export function LaunchRedirect(): null {
  const pathname = usePathname();
  const [target] = useResumeTargets();
  const targetPath = target?.path;
  const isSoloTarget = target?.status === 'solo';
  /** The path that may be redirected, or null once the launch is over. */
  const redirectablePath = useRef<string | null>('/');

  // Effects run in order, so the notification that launched the app precedes the redirect.
  useNotificationTaps(() => {
    redirectablePath.current = null;
  });

  useEffect(() => {
    if (pathname !== redirectablePath.current) {
      redirectablePath.current = null;
      return;
    }
    if (targetPath === undefined || targetPath === pathname) return;

    redirectablePath.current = isSoloTarget ? targetPath : null;
    if (pathname === '/') router.push(targetPath);
    else router.replace(targetPath);
  }, [pathname, targetPath, isSoloTarget]);

  return null;
}
