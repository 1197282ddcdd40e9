import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { useEffect } from 'react';

import { sounds } from '../../generated';
import { configureAudioMode, ignorePlaybackError } from '../services/audioMode';
import { settings } from '../state/settings';

const HAPTICS = {
  selection: () => selectionAsync(),
  cardPlay: () => impactAsync(ImpactFeedbackStyle.Light),
  yourTurn: () => impactAsync(ImpactFeedbackStyle.Medium),
  timerWarning: () => notificationAsync(NotificationFeedbackType.Warning),
  rejection: () => notificationAsync(NotificationFeedbackType.Error),
  win: () => notificationAsync(NotificationFeedbackType.Success),
};

export type SoundId = keyof typeof sounds;
export type HapticId = keyof typeof HAPTICS;

export interface Feedback {
  playSound: (soundId: SoundId) => void;
  triggerHaptic: (hapticId: HapticId) => void;
}

// Keyed by sound id. The players are few and small, so they live as long as the app.
const players = new Map<string, AudioPlayer>();
const loadedPlayers = new Set<AudioPlayer>();

function loadSounds(): void {
  if (players.size > 0) return;
  for (const [soundId, source] of Object.entries(sounds)) {
    players.set(soundId, createAudioPlayer(source, { keepAudioSessionActive: true }));
  }
}

/**
 * `duration` is 0 until the file has loaded, whereas `isLoaded` is also false on Android after
 * playback. The result is kept, since on Android each read blocks until the main thread answers.
 */
function hasLoaded(player: AudioPlayer): boolean {
  if (!loadedPlayers.has(player) && player.duration > 0) loadedPlayers.add(player);
  return loadedPlayers.has(player);
}

async function restartSound(soundId: SoundId): Promise<void> {
  const player = players.get(soundId);
  if (!player || !hasLoaded(player)) return;
  await configureAudioMode();
  await player.seekTo(0);
  player.play();
}

const feedback: Feedback = {
  playSound(soundId) {
    if (settings.sounds) restartSound(soundId).catch(ignorePlaybackError);
  },
  triggerHaptic(hapticId) {
    if (settings.vibration) void HAPTICS[hapticId]();
  },
};

/** Loads the sound effects on first use. The returned functions are stable and obey the settings. */
export function useFeedback(): Feedback {
  useEffect(() => loadSounds(), []);
  return feedback;
}
