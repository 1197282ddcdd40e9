import type { BotLevel } from '@card-table/engine';
import type { Profile } from './table';

export const HISTORY_PAGE_SIZE = 20;

/** Who started a match in one seat. Both fields are null for a deleted account. */
export interface PastSeat {
  profile: Profile | null;
  botLevel: BotLevel | null;
}

/** A finished match, from the side of one of its players. */
export interface PastMatch {
  id: string;
  gameId: string;
  /** The name of the custom game, of which `gameId` is the base. */
  customGameName: string | null;
  /** ISO 8601. */
  endedAt: string;
  outcome: 'win' | 'draw' | 'loss' | 'forfeit';
  seatIndex: number;
  seats: PastSeat[];
  /** Indexed by side. */
  scores: number[];
}

/** `GET /me/matches?before=MATCH_ID`, newest first. */
export interface HistoryResponse {
  matches: PastMatch[];
  hasMore: boolean;
}
