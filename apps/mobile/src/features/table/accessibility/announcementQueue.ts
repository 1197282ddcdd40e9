import { AccessibilityInfo } from 'react-native';

import { joinSentences } from './spokenNames';

interface AnnouncementQueue {
  /** Speaks `sentences` once the previous announcement should have ended. */
  enqueue: (sentences: readonly string[]) => void;
  /** Speaks `sentences` now, after those that are waiting. None of them is ever dropped. */
  flush: (sentences: readonly string[]) => void;
  stop: () => void;
}

/** An estimate, because Android does not report the end of an announcement. */
const SPEECH_MS_PER_CHARACTER = 50;
/** When the table outruns the speech, older sentences than these are dropped. */
const MAX_WAITING_SENTENCE_COUNT = 8;

export function createAnnouncementQueue(paceScale: number): AnnouncementQueue {
  let waitingSentences: string[] = [];
  let timeout: ReturnType<typeof setTimeout> | null = null;

  function stop(): void {
    if (timeout !== null) clearTimeout(timeout);
    timeout = null;
  }

  function flush(sentences: readonly string[]): void {
    stop();
    const text = joinSentences([...waitingSentences, ...sentences]);
    waitingSentences = [];
    if (text === '') return;
    // Without `queue`, each announcement cuts off VoiceOver's previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    timeout = setTimeout(() => flush([]), text.length * SPEECH_MS_PER_CHARACTER * paceScale);
  }

  function enqueue(sentences: readonly string[]): void {
    if (timeout === null) flush(sentences);
    else waitingSentences = [...waitingSentences, ...sentences].slice(-MAX_WAITING_SENTENCE_COUNT);
  }

  return { enqueue, flush, stop };
}
