import type { TablePosition } from '@card-table/protocol';
import { Semaphore } from 'async-mutex';
import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import { updateLastSeenTimes } from '../users/userRepository';
import type { LoadPosition } from './positionLoader';
import { seatWaitingPlayers, setConnected } from './seating';
import { requireSeat } from './table';
import type { TableStore } from './TableStore';
import { requireViewerRole, type Viewer, type ViewerRole } from './viewer';

/**
 * When many clients reconnect at once, they wait their turn. Otherwise they would fill the
 * connection pool, and the clients whose heartbeats then time out would reconnect as well.
 */
const CONCURRENT_CHANGE_COUNT = 2;
/** Ahead of the disconnects, which the reconnects then cancel. */
const CONNECT_PRIORITY = 1;

function getViewerKey({ sessionId, tableId }: Viewer): string {
  return `${sessionId}:${tableId}`;
}

/** Tracks who is at their table. Last-seen times collect in memory until `flush` writes them. */
export class PresenceService {
  private lastSeenTimes = new Map<string, Date>();
  private readonly semaphore = new Semaphore(CONCURRENT_CHANGE_COUNT);
  /** The viewers whose `disconnect` is waiting for the semaphore. */
  private readonly pendingDisconnects = new Set<string>();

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

  /**
   * Gives the seat back if a bot took it over, and gives a waiting player a lobby's free seat.
   * Throws unless the viewer is at the table.
   */
  connect(viewer: Viewer): Promise<ViewerRole> {
    this.pendingDisconnects.delete(getViewerKey(viewer));
    return this.semaphore.runExclusive(() => this.markConnected(viewer), {
      priority: CONNECT_PRIORITY,
    });
  }

  /** Changes nothing if the same device connects again before its turn. */
  async disconnect(viewer: Viewer): Promise<void> {
    const { tableId, userId } = viewer;
    const key = getViewerKey(viewer);
    this.pendingDisconnects.add(key);
    await this.semaphore.runExclusive(async () => {
      if (!this.pendingDisconnects.delete(key)) return;
      await this.tables.update(tableId, (table) => setConnected(table, userId, false));
    });
  }

  /** Returns the table's committed position, or null if the viewer is no longer at the table. */
  async recordHeartbeat(viewer: Viewer, isDisplay: boolean): Promise<TablePosition | null> {
    if (!isDisplay) this.markSeen(viewer.userId);
    const position = await this.loadPosition({ ...viewer, isDisplay });
    if (!position) return null;
    // The close of the player's previous socket can commit after this socket's `connect`.
    if (!position.isConnected) await this.markConnected(viewer);
    return { tableId: position.tableId, version: position.version, seq: position.seq };
  }

  private markConnected(viewer: Viewer): Promise<ViewerRole> {
    return this.tables.runTransaction(null, async (transaction) => {
      const table = await transaction.lockTable(viewer.tableId);
      const role = requireViewerRole(table, viewer);
      // A display says nothing about a seat that its user holds on another device.
      if (role.isDisplay) return role;
      setConnected(table, viewer.userId, true);
      if (role.seatIndex !== null) requireSeat(table, role.seatIndex).botLevel = null;
      if (table.status === 'lobby') seatWaitingPlayers(table);
      this.markSeen(viewer.userId);
      return requireViewerRole(table, viewer);
    });
  }
}
