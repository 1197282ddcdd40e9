// The bodies of the progress routes.
import type { EventResult } from './applyEvent';
import type { RejectionReason } from './change';
import type { ActivityEvent, MatchEvent } from './events';
import type { Progress } from './progress';

/** The most events in one request. Such a request fits the server's body limit. */
export const SYNC_BATCH_SIZE = 25;

export interface SyncRequest {
  /** The device's IANA zone. The account adopts it unless its zone changed in the last week. */
  timeZone: string;
  /** In the order in which they happened. Empty to read only. */
  events: ActivityEvent[];
}

export interface SyncResponse {
  progress: Progress;
  /** The zone that the account's days follow. */
  timeZone: string;
  /** Epoch milliseconds. */
  serverTime: number;
  rejections: { eventId: string; reason: RejectionReason }[];
}

export interface MatchRewardResponse {
  event: MatchEvent;
  /** Null when the server has not counted the match, as for a guest, whose phone does. */
  result: EventResult | null;
}
