import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

/** Keeps the phone from locking while `isActive`, and the calling screen has the focus. */
export function useScreenAwake(isActive = true): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      // Both calls reject on Android once the activity is gone, when there is no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        deactivateKeepAwake(tag).catch(() => undefined);
      };
    }, [isActive, tag]),
  );
}
