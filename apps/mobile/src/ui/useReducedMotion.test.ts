import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { updateSettings } from '../state';
import { useReducedMotion } from './useReducedMotion';

function setSystemPreference(isMotionReduced) {
  const [, listener] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.find(([eventName]) => eventName === 'reduceMotionChanged');
  listener(isMotionReduced);
}

test.each([
  ['system', true, true],
  ['system', false, false],
  ['on', false, true],
  ['off', true, false],
] as const)(
  'the setting %s with system preference %s gives %s',
  (reducedMotion, systemPreference, expected) => {
    updateSettings({ reducedMotion });
    setSystemPreference(systemPreference);

    const { result } = renderHook(useReducedMotion);

    expect(result.current).toBe(expected);
  },
);
