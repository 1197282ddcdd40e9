import { renderHook } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { updateSettings } from '../state';
import { useFeedback } from './useFeedback';

const mockPlay = jest.fn();

jest.mock('expo-haptics');
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ play: mockPlay, seekTo: jest.fn() }),
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 1],
  [false, 0],
])('with sounds set to %s, a sound plays %i times', async (sounds, expectedCallCount) => {
  updateSettings({ sounds });
  const { result } = renderHook(useFeedback);

  result.current.playSound('cardPlay');
  await new Promise(setImmediate);

  expect(mockPlay).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  [true, 1],
  [false, 0],
])('with vibration set to %s, a haptic fires %i times', (vibration, expectedCallCount) => {
  updateSettings({ vibration });
  const { result } = renderHook(useFeedback);

  result.current.triggerHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(expectedCallCount);
});
