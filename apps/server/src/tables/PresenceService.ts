import type { TablePosition } from '@card-table/protocol';
import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import { updateLastSeenTimes } from '../users/userRepository';
import type { LoadPosition } from './positionLoader';
import { findPlayerSeat, requireSeat, type Table } from './table';
import type { SeatReference } from './tableQueries';
import type { TableStore } from './TableStore';
import { findWaitingPlayer, requireViewerRole, type Viewer, type ViewerRole } from './viewer';

function setConnected(table: Table, userId: string, isConnected: boolean): void {
  const member = findPlayerSeat(table, userId) ?? findWaitingPlayer(table, userId);
  if (member) member.isConnected = isConnected;
}

/** Tracks who is at their table. Last-seen times collect in memory until `flush` writes them. */
export class PresenceService {
  private lastSeenTimes = new Map<string, Date>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tables: TableStore,
    private readonly loadPosition: LoadPosition,
  ) {}

  markSeen(userId: string): void {
    this.lastSeenTimes.set(userId, new Date(this.clock.now()));
  }

  async flush(): Promise<void> {
    const lastSeenTimes = this.lastSeenTimes;
    this.lastSeenTimes = new Map();
    if (lastSeenTimes.size > 0) await updateLastSeenTimes(this.database, lastSeenTimes);
  }

  /** Gives the seat back if a bot took it over. Throws unless the viewer is at the table. */
  connect(viewer: Viewer): Promise<ViewerRole> {
    return this.tables.runTransaction(null, async (transaction) => {
      const table = await transaction.lockTable(viewer.tableId);
      const role = requireViewerRole(table, viewer);
      // A display says nothing about a seat that its user holds on another device.
      if (role.isDisplay) return role;
      setConnected(table, viewer.userId, true);
      if (role.seatIndex !== null) requireSeat(table, role.seatIndex).botLevel = null;
      this.markSeen(viewer.userId);
      return role;
    });
  }

  async disconnect({ tableId, userId }: SeatReference): Promise<void> {
    await this.tables.update(tableId, (table) => setConnected(table, userId, false));
  }

  /** Returns the table's committed position, or null if the viewer is no longer at the table. */
  async recordHeartbeat(viewer: Viewer, isDisplay: boolean): Promise<TablePosition | null> {
    if (!isDisplay) this.markSeen(viewer.userId);
    const position = await this.loadPosition({ ...viewer, isDisplay });
    if (!position) return null;
    // The close of the player's previous socket can commit after this socket's `connect`.
    if (!position.isConnected) await this.connect(viewer);
    return { tableId: position.tableId, version: position.version, seq: position.seq };
  }
}
