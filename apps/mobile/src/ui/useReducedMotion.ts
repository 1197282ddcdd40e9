import { AccessibilityInfo } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

import { settings } from '../state/settings';

const system = proxy({ isMotionReduced: false });

function setSystemPreference(isMotionReduced: boolean): void {
  system.isMotionReduced = isMotionReduced;
}

void AccessibilityInfo.isReduceMotionEnabled().then(setSystemPreference);
AccessibilityInfo.addEventListener('reduceMotionChanged', setSystemPreference);

/** Returns the player's reduced-motion setting, which follows the system by default. */
export function useReducedMotion(): boolean {
  const { reducedMotion } = useSnapshot(settings);
  const { isMotionReduced } = useSnapshot(system);
  return reducedMotion === 'system' ? isMotionReduced : reducedMotion === 'on';
}
