import { setAudioModeAsync } from 'expo-audio';

let isConfigured = false;

/**
 * Makes all audio obey the silent switch and mix with other apps'. Await it before playing: until
 * then Android ignores silent mode, and both platforms interrupt other apps.
 */
export async function configureAudioMode(): Promise<void> {
  if (isConfigured) return;
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  isConfigured = true;
}

/** On iOS `play` throws while a call holds the audio session. Silence is the right outcome. */
export function ignorePlaybackError(): undefined {
  return undefined;
}
