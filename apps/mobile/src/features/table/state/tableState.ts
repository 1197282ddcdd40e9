import {
  EMPTY_SELECTION,
  createFrames,
  getLastItem,
  type Card,
  type HandSort,
  type Interaction,
  type MatchView,
  type Message,
  type Move,
  type MoveRejection,
  type Selection,
} from '@card-table/engine';
import type { EmojiId } from '@card-table/protocol';
import { proxy, ref } from 'valtio';

import type { Scene } from './animationQueue';

export type Remark = { message: Message } | { emojiId: EmojiId };

/** Everything that the table screen renders from. It is replaced, never mutated. */
export interface TableState {
  scene: Scene;
  /**
   * Neither a deal nor the end of a round is still animating. Nothing on screen waits for any
   * other scene, so its end changes no state, and renders nothing.
   */
  isSettled: boolean;
  selection: Selection;
  /** The viewer's move, from its release until the table shows its effect. */
  pendingMove: { move: Move; seq: number; isAccepted: boolean } | null;
  /** Why the last attempt failed, and the card to shake. */
  notice: { rejection: MoveRejection; card: Card | null; id: number } | null;
  /** Keyed by seat: what it said a moment ago. */
  remarks: Partial<Record<number, Remark>>;
  /** The order into which the player dragged the hand; empty if they have not. */
  handOrder: Card[];
  handSort: HandSort;
  hint: Interaction | 'searching' | null;
  /** The most positions that the hand has taken in this deal. */
  handPositionCount: number;
  isAutomatic: boolean;
}

export interface TableStore {
  /** A valtio proxy. Its one field is untracked, so that cards and views are never proxied. */
  state: { current: ReturnType<typeof ref<TableState>> };
  update: (changes: Partial<TableState>) => void;
}

export function createTableStore(
  view: MatchView,
  isDealing: boolean,
  handSort: HandSort,
): TableStore {
  const frame = getLastItem(createFrames(isDealing ? {} : view.round.zones, []));
  const state = proxy<TableStore['state']>({
    current: ref<TableState>({
      // Before a deal, the scene is on its way to the view, so that the hand flies in.
      scene: { id: 0, frame, view, previousView: isDealing ? view : null, timer: null },
      isSettled: false,
      selection: EMPTY_SELECTION,
      pendingMove: null,
      notice: null,
      remarks: {},
      handOrder: [],
      handSort,
      hint: null,
      handPositionCount: 0,
      isAutomatic: false,
    }),
  });
  return {
    state,
    update(changes) {
      state.current = ref({ ...state.current, ...changes });
    },
  };
}
