// Decides when each change of the table is announced.
import { excludeItems } from '@card-table/engine';
import { subscribe } from 'valtio';

import { getPromptTitle } from '../controls/PromptText';
import type { TableStore } from '../state/tableState';
import type { MessageContext } from '../text/formatMessage';
import { createAnnouncementQueue } from './announcementQueue';
import { listSceneSentences } from './listSceneSentences';
import { createSpokenTable, type SpokenTable } from './spokenTable';
import {
  getHintSentence,
  hasDecision,
  listDecisionSentences,
  listEmojiSentences,
  listResultSentences,
  listStatusSentences,
} from './stateSentences';

/** Earlier than the warning sound, because finding a card by ear takes longer. */
const TIMER_WARNING_SECONDS = 10;
const TIMER_WARNING_MS = TIMER_WARNING_SECONDS * 1000;
/** Another seat's turn is announced only if it lasts this long. */
const SLOW_TURN_MS = 4000;

/** Announces the changes of `state`, and returns the function that stops doing so. */
export function startTableAnnouncer(
  state: TableStore['state'],
  getContext: () => MessageContext,
  paceScale: number,
): () => void {
  const queue = createAnnouncementQueue(paceScale);
  let previous = createSpokenTable(getContext(), state.current);
  let moveSentences: string[] = [];
  let statusSentences: string[] = [];
  let decision: { promptId: number; sentences: string[] } | null = null;
  let isResultAnnounced = false;
  let reminderTimeout: ReturnType<typeof setTimeout> | undefined;

  /** The scenes of one move often repeat a caption or a call. */
  function announceScene(table: SpokenTable): void {
    if (table.state.scene.view.seq !== previous.state.scene.view.seq) moveSentences = [];
    const sentences = excludeItems(
      [...new Set(listSceneSentences(table, previous))],
      moveSentences,
    );
    moveSentences.push(...sentences);
    queue.enqueue(sentences);
  }

  function scheduleReminder(table: SpokenTable): void {
    clearTimeout(reminderTimeout);
    const { context, activeSeatIndexes } = table;
    const { timer } = table.state.scene;
    if (!activeSeatIndexes.includes(context.seatIndex)) {
      const title = getPromptTitle(context, table);
      if (title !== null) reminderTimeout = setTimeout(() => queue.enqueue([title]), SLOW_TURN_MS);
      return;
    }
    if (!timer || timer.durationMs <= TIMER_WARNING_MS) return;
    const delayMs = timer.expiresAt - TIMER_WARNING_MS - Date.now();
    const warning = context.t('table.spoken.secondsLeft', { seconds: TIMER_WARNING_SECONDS });
    if (delayMs > 0) reminderTimeout = setTimeout(() => queue.flush([warning]), delayMs);
  }

  /** A new prompt is announced with the status that changed, and the same one by what differs. */
  function announceDecision(table: SpokenTable): void {
    const { promptId } = table.view;
    const sentences = listDecisionSentences(table);
    if (decision?.promptId === promptId) {
      queue.enqueue(excludeItems(sentences, decision.sentences));
    } else {
      const status = listStatusSentences(table);
      const titles = [getPromptTitle(table.context, table)].filter((title) => title !== null);
      queue.flush([...excludeItems(status, statusSentences), ...titles, ...sentences]);
      statusSentences = status;
    }
    decision = { promptId, sentences };
  }

  function announceResult(table: SpokenTable): void {
    const { lastResult } = table.view;
    if (lastResult && !isResultAnnounced) {
      queue.flush(excludeItems(listResultSentences(table, lastResult), moveSentences));
      statusSentences = [];
    }
    isResultAnnounced = Boolean(lastResult);
  }

  function announceChanges(): void {
    const table = createSpokenTable(getContext(), state.current);
    const { scene, hint, isSettled } = table.state;
    if (scene !== previous.state.scene) {
      announceScene(table);
      scheduleReminder(table);
    }
    queue.enqueue(listEmojiSentences(table, previous));
    if (hasDecision(table)) {
      const isNewHint = hint !== null && hint !== 'searching' && hint !== previous.state.hint;
      if (isNewHint) queue.flush([getHintSentence(table, hint)]);
      announceDecision(table);
    }
    if (isSettled) announceResult(table);
    previous = table;
  }

  announceChanges();
  // Notified synchronously, because a batch would skip the scenes that take no time.
  const unsubscribe = subscribe(state, announceChanges, true);
  return () => {
    unsubscribe();
    clearTimeout(reminderTimeout);
    queue.stop();
  };
}
