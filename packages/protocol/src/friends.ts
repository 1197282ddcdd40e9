import type { Player } from './table';

/** Counts a user's friends and the requests that they have sent. */
export const MAX_FRIEND_COUNT = 200;

export const PLAYER_REPORT_REASONS = ['offensiveName', 'harassment', 'cheating', 'other'] as const;
export type PlayerReportReason = (typeof PLAYER_REPORT_REASONS)[number];
export const REPORT_NOTE_MAX_LENGTH = 300;

export type FriendshipStatus = 'pending' | 'accepted';

/** From the caller's side. */
export interface HeadToHead {
  winCount: number;
  lossCount: number;
  /** The caller's consecutive wins, or their consecutive losses as a negative number. */
  streak: number;
}

export interface Friend extends Player {
  isOnline: boolean;
  headToHead: HeadToHead;
}

/** `GET /friends` */
export interface FriendsResponse {
  friends: Friend[];
  incomingRequests: Player[];
  outgoingRequests: Player[];
}

/** `POST /blocks` */
export interface PlayerReference {
  userId: string;
}

/** `POST /friends/requests`. `code` is anything that `parseFriendCode` accepts. */
export type AddFriendRequest = { code: string } | PlayerReference;

/** `status` is `accepted` when `player` had already sent the caller a request. */
export interface AddFriendResponse {
  player: Player;
  status: FriendshipStatus;
}

/** `GET /blocks`: the players whom the caller has blocked. */
export interface BlocksResponse {
  players: Player[];
}

/** `POST /player-reports` */
export interface PlayerReportRequest extends PlayerReference {
  reason: PlayerReportReason;
  note?: string;
}

/** The response of `GET /friends` or `GET /blocks` has changed. */
export interface FriendsChangedEvent {
  type: 'friends-changed';
}

export interface FriendStatusEvent {
  type: 'friend-status';
  userId: string;
  isOnline: boolean;
}
