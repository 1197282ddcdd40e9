import type { ServerMessage, TablePosition } from '@card-table/protocol';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { Unsubscribe } from '../pubSub';
import type { Viewer } from '../tables/viewer';
import {
  getHandChannel,
  getRevocationChannel,
  getSessionRoom,
  getTableRoom,
  getUserRoom,
  type ViewFormat,
} from './rooms';

/** A socket's subscription to at most one table room, which also marks the seat connected. */
export class TableSubscription {
  private tableId: string | null = null;
  /** Also true while the display awaits approval. */
  private isDisplay = false;
  private leaveRoom: Unsubscribe | null = null;

  constructor(
    private readonly components: Components,
    private readonly identity: Omit<Viewer, 'tableId'>,
    private readonly viewFormat: ViewFormat,
    private readonly forwardEvent: (event: string) => void,
  ) {}

  /** Forwards the events of the user and of the session, and listens for revocations. */
  joinPrivateRooms(): Unsubscribe[] {
    const { pubSub } = this.components;
    const { userId, sessionId } = this.identity;
    return [
      // A display is seen by the whole room, so it gets none of its user's invites and notices.
      pubSub.subscribe(getUserRoom(userId), (event) => {
        if (!this.isDisplay) this.forwardEvent(event);
      }),
      pubSub.subscribe(getRevocationChannel(userId), (tableId) => {
        if (!this.isDisplay) this.revoke(tableId);
      }),
      pubSub.subscribe(getSessionRoom(sessionId), this.forwardEvent),
      pubSub.subscribe(getRevocationChannel(sessionId), (tableId) => this.revoke(tableId)),
    ];
  }

  async subscribe(tableId: string): Promise<void> {
    const { presence, pubSub } = this.components;
    if (this.tableId !== tableId) await this.unsubscribe();
    this.leaveRoom?.();
    this.leaveRoom = null;

    // Set before the membership check, so that a revocation during the check is not missed.
    this.tableId = tableId;
    try {
      const role = await presence.connect({ tableId, ...this.identity });
      if (this.tableId !== tableId) throw new ApiError('notMember');
      this.isDisplay = role.isDisplay;
    } catch (error) {
      if (error instanceof ApiError && error.detail.code === 'approvalPending') {
        this.isDisplay = true;
      } else {
        this.stopForwarding();
      }
      throw error;
    }
    this.leaveRoom = this.joinTableRoom(tableId);
    // The client fetches the state next, and must receive every event that is newer than it.
    await pubSub.flush();
  }

  async unsubscribe(): Promise<void> {
    const { tableId, isDisplay } = this;
    this.stopForwarding();
    if (tableId === null || isDisplay) return;
    await this.components.presence.disconnect({ tableId, ...this.identity });
  }

  /** Ends the subscription without changing the seat. */
  stopForwarding(): void {
    this.leaveRoom?.();
    this.leaveRoom = null;
    this.tableId = null;
    this.isDisplay = false;
  }

  markSeen(): void {
    if (this.tableId === null || this.isDisplay) return;
    this.components.presence.markSeen(this.identity.userId);
  }

  async recordHeartbeat(): Promise<TablePosition | null> {
    const { tableId, isDisplay } = this;
    if (tableId === null || this.leaveRoom === null) return null;
    const viewer = { tableId, ...this.identity };
    const position = await this.components.presence.recordHeartbeat(viewer, isDisplay);
    if (!position) this.reportLostAccess(tableId);
    return position;
  }

  /** Stands in for an `unseated` event that was lost together with its revocation. */
  private reportLostAccess(tableId: string): void {
    if (this.tableId !== tableId) return;
    this.stopForwarding();
    const { detail: error } = new ApiError('notMember');
    const message: ServerMessage = { type: 'subscribe-error', tableId, error };
    this.forwardEvent(JSON.stringify(message));
  }

  /** A display's user may hold a seat on another device, whose hand must not reach the display. */
  private joinTableRoom(tableId: string): Unsubscribe {
    const handChannels = this.isDisplay ? [] : [getHandChannel(this.identity.userId)];
    const unsubscribers = [...handChannels, getTableRoom(tableId, this.viewFormat)].map((channel) =>
      this.components.pubSub.subscribe(channel, this.forwardEvent),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  private revoke(tableId: string): void {
    if (this.tableId === tableId) this.stopForwarding();
  }
}
