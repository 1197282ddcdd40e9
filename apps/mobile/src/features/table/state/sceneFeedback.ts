import { listPendingSeats, type Frame, type MatchView } from '@card-table/engine';

import type { Feedback, SoundId } from '../../../ui';
import type { Scene } from './animationQueue';

const TIMER_WARNING_MS = 5000;
const MIN_SWEEP_CARD_COUNT = 3;

function getFrameSound(frame: Frame): SoundId | null {
  if (frame.isDeal) return 'deal';
  if (frame.transfers.length === 0) return null;
  const movedCount = frame.transfers.flatMap((transfer) => transfer.cards).length;
  return movedCount >= MIN_SWEEP_CARD_COUNT ? 'trickSweep' : 'cardPlay';
}

/** A race asks everyone at once and often, so it does not count as the viewer's turn. */
function isOwnTurn({ phase, prompt, round }: MatchView): boolean {
  const isPending = listPendingSeats(prompt).includes(round.seatIndex);
  return phase === 'playing' && prompt?.kind !== 'race' && isPending;
}

interface SceneFeedback {
  play: (scene: Scene) => void;
  stop: () => void;
}

/** Sounds the cards, and marks the start of the viewer's turn and its last seconds. */
export function createSceneFeedback({ playSound, triggerHaptic }: Feedback): SceneFeedback {
  let wasOwnTurn = false;
  let warningTimeout: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(warningTimeout);
  }

  function scheduleWarning(expiresAt: number): void {
    const delayMs = expiresAt - TIMER_WARNING_MS - Date.now();
    if (delayMs <= 0) return;
    warningTimeout = setTimeout(() => {
      playSound('timerWarning');
      triggerHaptic('timerWarning');
    }, delayMs);
  }

  return {
    stop,
    play({ frame, view, previousView, timer }) {
      stop();
      const soundId = getFrameSound(frame);
      if (soundId) playSound(soundId);
      const isTurn = previousView === null && isOwnTurn(view);
      if (isTurn && !wasOwnTurn) {
        if (view.prompt?.kind === 'turn') playSound('yourTurn');
        triggerHaptic('yourTurn');
      }
      if (isTurn && timer) scheduleWarning(timer.expiresAt);
      wasOwnTurn = isTurn;
    },
  };
}
