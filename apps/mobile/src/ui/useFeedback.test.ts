import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { selectionAsync } from 'expo-haptics';

import { updateSettings } from '../state';
import { useFeedback } from './useFeedback';

const mockPlayer = { play: jest.fn(), seekTo: jest.fn(), duration: 0 };

jest.mock('expo-haptics');
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => Object.create(mockPlayer),
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayer.duration = 0.2;
});

test('the first sound waits until audio obeys the silent switch and mixes with other apps', async () => {
  updateSettings({ sounds: true });
  setAudioModeAsync.mockReturnValueOnce(new Promise(jest.fn()));
  const { result } = renderHook(useFeedback);

  result.current.playSound('cardPlay');
  await new Promise(setImmediate);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('with sounds set to %s, a sound plays %i times', async (sounds, expectedCallCount) => {
  updateSettings({ sounds });
  const { result } = renderHook(useFeedback);

  result.current.playSound('cardPlay');
  await new Promise(setImmediate);

  expect(mockPlayer.play).toHaveBeenCalledTimes(expectedCallCount);
});

test('a sound whose file has not loaded is skipped', async () => {
  updateSettings({ sounds: true });
  mockPlayer.duration = 0;
  const { result } = renderHook(useFeedback);

  result.current.playSound('deal');
  await new Promise(setImmediate);

  expect(mockPlayer.play).not.toHaveBeenCalled();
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
