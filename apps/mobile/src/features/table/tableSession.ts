import type {
  BotLevel,
  Game,
  MatchRecord,
  MatchView,
  Move,
  MoveRejection,
  ShuffleWitness,
  TableEvent,
} from '@card-table/engine';
import type {
  AvatarId,
  CardBackId,
  CardFaceId,
  CustomGame,
  EmojiId,
  Player,
} from '@card-table/protocol';

export interface TablePlayer {
  /** Null for a seat that only a bot holds. */
  profile: { displayName: string; avatarId: AvatarId } | null;
  /** Set together with `profile` while a bot stands in for a disconnected player. */
  botLevel: BotLevel | null;
  backId: CardBackId;
  /** Absent for the default faces. */
  faceId?: CardFaceId;
  isConnected: boolean;
  /** The viewer is the host, and may replace this player with a bot. */
  isReplaceable: boolean;
}

export interface SeatedPlayer extends Player {
  seatIndex: number;
}

export interface TurnTimer {
  /** On this device's clock, as `Date.now()` gives it. */
  expiresAt: number;
  durationMs: number;
}

export interface TableUpdate {
  view: MatchView;
  /** What led to `view`. Empty for a state that was fetched or restored. */
  events: TableEvent[];
  timer: TurnTimer | null;
}

/** A valtio proxy. Replace a field only when its content changes. */
export interface TableSessionState {
  /** Indexed by seat. */
  players: TablePlayer[];
  isOffline: boolean;
  isPaused?: boolean;
}

/** What only a table with other people offers. */
export interface OnlineActions {
  sendEmoji: (emojiId: EmojiId) => void;
  subscribeToEmojis: (listener: (seatIndex: number, emojiId: EmojiId) => void) => () => void;
  /** Includes those who have left the match since this device joined it. */
  listOtherPlayers: () => SeatedPlayer[];
  /** Reports its own failure to the player. */
  replaceWithBot: (seatIndex: number) => void;
  /** Absent at a quick match table, as is `showVisitors`. */
  pause?: (() => void) | null;
  showVisitors?: (() => void) | null;
}

/** What only a match against bots on this device offers. */
export interface SoloActions {
  /** A valtio proxy. */
  state: { canUndo: boolean };
  /** Runs `action`, a hint or an undo, after asking the player if it would cost a challenge. */
  confirmAssistance: (action: () => void) => void;
  /** Searches for the Hard bot's move from the player's own view. Returns its cancellation. */
  findHint: (onMove: (move: Move) => void) => () => void;
  /** Takes the round back to the player's last decision. */
  undo: () => void;
}

/** A dealt match as someone without a seat follows it. */
export interface WatchedSession {
  game: Game;
  customGame?: CustomGame | null;
  state: TableSessionState;
  online: Pick<OnlineActions, 'subscribeToEmojis'> | null;
  /** Returns the latest update. Before the first move, its events are the deal. */
  getUpdate: () => TableUpdate;
  subscribeToUpdates: (listener: (update: TableUpdate) => void) => () => void;
}

export interface PlayableSession extends WatchedSession {
  solo?: SoloActions;
  /**
   * Answers the prompt `promptId`. Resolves to null once the move is accepted, and never rejects:
   * a move that could not be delivered resolves to the code `noConnection`, and one whose prompt
   * has passed to `tooLate`.
   */
  submitMove: (move: Move, promptId: number) => Promise<MoveRejection | null>;
}

/** One dealt match as one seat plays it, on this device or on the server. A rematch is a new one. */
export interface TableSession extends PlayableSession {
  online: OnlineActions | null;
  /** Gives up the seat and navigates away. */
  leave: () => void;
  /** Available once the match has finished. */
  loadShuffleEvidence: () => Promise<{ record: MatchRecord; witness: ShuffleWitness | null }>;
}
