import { createAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSnapshot } from 'valtio';

import { music } from '../../../generated';
import { configureAudioMode, ignorePlaybackError } from '../../services/audioMode';
import { settings } from '../../state/settings';

/** Nothing reads the player's status events, which by default arrive twice a second. */
const STATUS_INTERVAL_MS = 60_000;

/** Plays the loop whenever the app is in the foreground. Returns the function that stops it. */
function startMusic(): () => void {
  const player = createAudioPlayer(music.cardRoom, {
    keepAudioSessionActive: true,
    updateInterval: STATUS_INTERVAL_MS,
  });
  player.loop = true;
  let isStopped = false;

  async function applyAppState(): Promise<void> {
    await configureAudioMode();
    if (isStopped) return;
    // iOS is `inactive` under a system dialog, where the app is still in view.
    if (AppState.currentState === 'background') player.pause();
    else player.play();
  }

  function handleAppState(): void {
    applyAppState().catch(ignorePlaybackError);
  }

  const subscription = AppState.addEventListener('change', handleAppState);
  handleAppState();

  return () => {
    isStopped = true;
    subscription.remove();
    player.pause();
    // On each return to the foreground, expo-audio resumes any registered player that it paused.
    player.remove();
    player.release();
  };
}

export function useBackgroundMusic(): void {
  const isMusicOn = useSnapshot(settings).music;
  useEffect(() => (isMusicOn ? startMusic() : undefined), [isMusicOn]);
}
