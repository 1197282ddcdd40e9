import type { TablePosition } from '@card-table/protocol';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { Unsubscribe } from '../pubSub';
import { getTableRoom } from './rooms';

/** A socket's subscription to at most one table room, which also marks the seat connected. */
export class TableSubscription {
  private tableId: string | null = null;
  private leaveRoom: Unsubscribe | null = null;

  constructor(
    private readonly components: Components,
    private readonly userId: string,
    private readonly forwardEvent: (event: string) => void,
  ) {}

  async subscribe(tableId: string): Promise<void> {
    const { presence, pubSub } = this.components;
    if (this.tableId === tableId) this.stopForwarding();
    await this.unsubscribe();

    // Set before the membership check, so that a revocation during the check is not missed.
    this.tableId = tableId;
    try {
      await presence.connect({ tableId, userId: this.userId });
    } catch (error) {
      this.tableId = null;
      throw error;
    }
    if (this.tableId !== tableId) throw new ApiError('notMember');
    this.leaveRoom = pubSub.subscribe(getTableRoom(tableId), this.forwardEvent);
  }

  async unsubscribe(): Promise<void> {
    const { tableId, userId } = this;
    this.stopForwarding();
    if (tableId !== null) await this.components.presence.disconnect({ tableId, userId });
  }

  revoke(tableId: string): void {
    if (this.tableId === tableId) this.stopForwarding();
  }

  /** Ends the subscription without changing the seat. */
  stopForwarding(): void {
    this.leaveRoom?.();
    this.leaveRoom = null;
    this.tableId = null;
  }

  markSeen(): void {
    if (this.tableId !== null) this.components.presence.markSeen(this.userId);
  }

  async recordHeartbeat(): Promise<TablePosition | null> {
    const { tableId, userId } = this;
    if (tableId === null) return null;
    const position = await this.components.presence.recordHeartbeat({ tableId, userId });
    if (!position) this.revoke(tableId);
    return position;
  }
}
