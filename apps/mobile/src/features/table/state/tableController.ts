// Connects a session to the table's state: updates go through the queue, input goes back as moves.
import { EMPTY_SELECTION, getHand, type HandSort, type Selection } from '@card-table/engine';
import { subscribe } from 'valtio';

import { handSortsStore } from '../../../state/handSorts';
import type { Feedback } from '../../../ui';
import { countHandPositions } from '../layout/layoutHand';
import type { PlayableSession } from '../tableSession';
import { createAnimationQueue, type Scene } from './animationQueue';
import { createAutomaticMoves } from './automaticMoves';
import { createSceneFeedback } from './sceneFeedback';
import { createTableHint } from './tableHint';
import { createTableInput, type TableInput } from './tableInput';
import { createTableStore, type Remark, type TableState, type TableStore } from './tableState';

export interface TableController extends TableInput {
  state: TableStore['state'];
  setAutomatic: (isAutomatic: boolean) => void;
  /** Replaces any order into which the player dragged the hand. */
  setHandSort: (handSort: HandSort) => void;
  requestHint: () => void;
  undoMove: () => void;
  dismissNotice: () => void;
  /** Starts following the session, and returns the function that stops it. */
  start: () => () => void;
}

const REMARK_DURATION_MS = 2600;

/** A selection lasts as long as its decision. In a race, the lifted cards outlast that. */
function keepSelection({ scene, selection }: TableState, next: Scene): Selection {
  const hand = getHand(next.view.round);
  const cards = selection.cards.filter((card) => hand.includes(card));
  if (next.view.promptId === scene.view.promptId) {
    // Descriptions are cached by the identity of the selection.
    return cards.length === selection.cards.length ? selection : { ...selection, cards };
  }
  const isRace = scene.view.prompt?.kind === 'race' && next.view.prompt?.kind === 'race';
  return isRace ? { cards, choices: {} } : EMPTY_SELECTION;
}

export function createTableController(
  session: PlayableSession,
  { feedback, paceScale }: { feedback: Feedback; paceScale: number },
): TableController {
  const { game } = session;
  const initialUpdate = session.getUpdate();
  const isDealing = paceScale > 0 && initialUpdate.events[0]?.kind === 'deal';
  const initialSort = handSortsStore.state[game.id] ?? 'automatic';
  const store = createTableStore(initialUpdate.view, isDealing, initialSort);
  const input = createTableInput(session, store, feedback);
  const { requestHint, clearHint } = createTableHint(session, store);
  let isAnimating = true;
  const automaticMoves = createAutomaticMoves(session, store, {
    paceScale,
    isAnimating: () => isAnimating,
    submitMove: input.submitMove,
  });
  const sceneFeedback = createSceneFeedback(feedback);
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

  function restartTimeout(id: string, callback: () => void, delayMs: number): void {
    clearTimeout(timeouts.get(id));
    timeouts.set(id, setTimeout(callback, delayMs));
  }

  function showRemark(seatIndex: number, remark: Remark | undefined): void {
    store.update({ remarks: { ...store.state.current.remarks, [seatIndex]: remark } });
    if (!remark) return;
    restartTimeout(
      `remark/${seatIndex}`,
      () => showRemark(seatIndex, undefined),
      REMARK_DURATION_MS,
    );
  }

  function showScene(scene: Scene): void {
    const state = store.state.current;
    const { pendingMove } = state;
    isAnimating = true;
    const { hand } = game.describeTable(scene.view.round, EMPTY_SELECTION);
    const isNewDeal =
      scene.frame.isDeal ||
      (scene.previousView ?? state.scene.view).dealIndex !== scene.view.dealIndex;
    const isPendingMoveShown = pendingMove?.isAccepted && scene.view.seq > pendingMove.seq;
    if (pendingMove || scene.view.promptId !== state.scene.view.promptId) clearHint();
    store.update({
      scene,
      isSettled: !scene.frame.isDeal && scene.view.phase === 'playing',
      selection: keepSelection(state, scene),
      pendingMove: isPendingMoveShown ? null : pendingMove,
      handOrder: isNewDeal ? [] : state.handOrder,
      handPositionCount: Math.max(
        isNewDeal ? 0 : state.handPositionCount,
        countHandPositions(hand),
      ),
    });
    for (const { seatIndex, message } of scene.frame.calls) showRemark(seatIndex, { message });
    sceneFeedback.play(scene);
  }

  function start(): () => void {
    const onIdle = (): void => {
      if (!store.state.current.isSettled) store.update({ isSettled: true });
      isAnimating = false;
      automaticMoves.schedule();
    };
    const queue = createAnimationQueue({ paceScale, showScene, onIdle });
    const update = session.getUpdate();
    // Only a deal can be animated without the view that came before it.
    queue.enqueue(update.events[0]?.kind === 'deal' ? update : { ...update, events: [] });
    const unsubscribeFromUpdates = session.subscribeToUpdates(queue.enqueue);
    const unsubscribeFromEmojis = session.online?.subscribeToEmojis((seatIndex, emojiId) =>
      showRemark(seatIndex, { emojiId }),
    );
    // A move that was due during a pause or an outage is made when that ends.
    const unsubscribeFromState = subscribe(session.state, automaticMoves.schedule);
    return () => {
      unsubscribeFromState();
      unsubscribeFromUpdates();
      unsubscribeFromEmojis?.();
      queue.stop();
      clearHint();
      automaticMoves.stop();
      sceneFeedback.stop();
      timeouts.forEach((timeout) => clearTimeout(timeout));
    };
  }

  return {
    ...input,
    state: store.state,
    start,
    dismissNotice: () => store.update({ notice: null }),
    setAutomatic(isAutomatic) {
      store.update({ isAutomatic });
      automaticMoves.schedule();
    },
    setHandSort(handSort) {
      handSortsStore.state[game.id] = handSort;
      store.update({ handSort, handOrder: [] });
    },
    requestHint,
    undoMove() {
      clearHint();
      store.update({ selection: EMPTY_SELECTION, notice: null, remarks: {}, isAutomatic: false });
      session.solo?.undo();
    },
  };
}
