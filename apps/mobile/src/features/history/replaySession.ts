import {
  createOpenView,
  getAnimationDurationMs,
  getGame,
  getItem,
  playLegalMove,
  restoreMatch,
  revealEvents,
  type TableEvent,
  type Timeline,
} from '@card-table/engine';
import { proxy } from 'valtio';

import type { TablePlayer, TableUpdate, WatchedSession } from '../table';

export interface ReplaySession extends WatchedSession {
  /** A valtio proxy. `stepIndex` is an index into the timeline's `stepSeqs`. */
  playback: { stepIndex: number; isPlaying: boolean };
  /** Pauses, and shows the step: with its animation if it is the next one. */
  seek: (stepIndex: number) => void;
  /** From the last step, starts again at the first. */
  play: () => void;
  pause: () => void;
}

/** How long each step stays once its cards have landed. */
const STEP_PAUSE_MS = 650;

export function createReplaySession(
  timeline: Timeline,
  players: TablePlayer[],
  paceScale: number,
): ReplaySession {
  const { record, checkpoints, stepSeqs } = timeline;
  const lastStepIndex = stepSeqs.length - 1;
  const playback = proxy({ stepIndex: 0, isPlaying: false });
  const listeners = new Set<(update: TableUpdate) => void>();
  let match = getItem(checkpoints, 0);
  let update: TableUpdate = { view: createOpenView(match), events: [], timer: null };
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function showStep(stepIndex: number): void {
    const seq = getItem(stepSeqs, stepIndex);
    const events: TableEvent[] = [];
    if (stepIndex === playback.stepIndex + 1) {
      for (const { seatIndex, move } of record.moves.slice(match.seq, seq)) {
        const step = playLegalMove(match, seatIndex, move);
        match = step.match;
        events.push(...revealEvents(step.events));
      }
    } else {
      match = restoreMatch(record, seq, checkpoints);
    }
    playback.stepIndex = stepIndex;
    update = { view: createOpenView(match), events, timer: null };
    listeners.forEach((listener) => listener(update));
  }

  function pause(): void {
    clearTimeout(timeout);
    playback.isPlaying = false;
  }

  function playNextStep(): void {
    showStep(playback.stepIndex === lastStepIndex ? 0 : playback.stepIndex + 1);
    playback.isPlaying = playback.stepIndex < lastStepIndex;
    if (!playback.isPlaying) return;
    const delayMs = getAnimationDurationMs(update.events) + STEP_PAUSE_MS;
    timeout = setTimeout(playNextStep, delayMs * paceScale);
  }

  return {
    game: getGame(record.config.gameId),
    state: proxy({ players, isOffline: false }),
    online: null,
    playback,
    pause,
    getUpdate: () => update,
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    seek(stepIndex) {
      pause();
      if (stepIndex !== playback.stepIndex) showStep(stepIndex);
    },
    play() {
      pause();
      playNextStep();
    },
  };
}
