import type { Language } from './language';
import type { Notice } from './moderation';
import type { Player } from './table';

/** The Android notification channel that the app creates and the server addresses. */
export const INVITE_CHANNEL_ID = 'invites';

/** Whether the recipient can sit down at the table now, or else why not. */
export type InviteStatus = 'open' | 'joined' | 'full' | 'started' | 'closed';

export interface Invite {
  id: string;
  sender: Player;
  tableCode: string;
  gameId: string;
  /** For a custom game, whose base `gameId` then is. */
  customGameName?: string;
  status: InviteStatus;
  isRead: boolean;
  /** ISO 8601. */
  sentAt: string;
}

export const MAX_INBOX_SIZE = 50;

/** `GET /inbox`, newest first. */
export interface InboxResponse {
  invites: Invite[];
  /** Absent from a response that an earlier release of the app has cached. */
  notices?: Notice[];
}

/** `POST /inbox/read` */
export interface MarkReadRequest {
  inviteIds: string[];
}

/** `POST /inbox/accept`, and the `data` of an invite's notification. */
export interface InviteReference {
  tableCode: string;
}

/** `POST /me/push-token` */
export interface PushTokenRequest {
  token: string;
  /** Becomes the language of the account's notifications. */
  language?: Language;
}

export interface InviteEvent extends Pick<
  Invite,
  'sender' | 'tableCode' | 'gameId' | 'customGameName'
> {
  type: 'invite';
}
