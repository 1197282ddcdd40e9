import type { AvatarId } from './cosmetics';

/** Bots take a group's empty seats once its first player has waited this long. */
export const QUICK_MATCH_BOT_DELAY_MS = 20_000;
/** A waiting client repeats `POST /quick-match` at this interval. */
export const QUICK_MATCH_POLL_INTERVAL_MS = 1_000;
/** A queue entry that was not renewed for this long is dropped. */
export const QUICK_MATCH_ENTRY_TIMEOUT_MS = 10_000;

/** `POST /quick-match` */
export interface QuickMatchRequest {
  /** Null accepts any free game. */
  gameId: string | null;
}

/** The group that the caller would play with. It can change until the match starts. */
export interface QuickMatchGroup {
  gameId: string;
  seatCount: number;
  otherAvatarIds: AvatarId[];
  /** Until bots take the empty seats. */
  remainingMs: number;
}

/** `POST /quick-match`, `DELETE /quick-match` */
export type QuickMatchResponse =
  | { status: 'waiting'; group: QuickMatchGroup }
  | { status: 'matched'; tableId: string }
  | { status: 'idle' };

export interface QuickMatchEvent {
  type: 'quick-match';
  tableId: string;
}
