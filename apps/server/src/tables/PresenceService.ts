import type { TablePosition } from '@card-table/protocol';
import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import { updateLastSeenTimes } from '../users/userRepository';
import { findPlayerSeat, requirePlayerSeat } from './table';
import { findSeatPosition, type SeatReference } from './tableQueries';
import type { TableStore } from './TableStore';

/** Tracks who is at their table. Last-seen times collect in memory until `flush` writes them. */
export class PresenceService {
  private lastSeenTimes = new Map<string, Date>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tables: TableStore,
  ) {}

  markSeen(userId: string): void {
    this.lastSeenTimes.set(userId, new Date(this.clock.now()));
  }

  async flush(): Promise<void> {
    const lastSeenTimes = this.lastSeenTimes;
    this.lastSeenTimes = new Map();
    if (lastSeenTimes.size > 0) await updateLastSeenTimes(this.database, lastSeenTimes);
  }

  /** Gives the seat back if a bot took it over. Throws unless the user is a member. */
  async connect({ tableId, userId }: SeatReference): Promise<void> {
    await this.tables.update(tableId, (table) => {
      const seat = requirePlayerSeat(table, userId);
      seat.isConnected = true;
      seat.botLevel = null;
      this.markSeen(userId);
    });
  }

  async disconnect({ tableId, userId }: SeatReference): Promise<void> {
    await this.tables.update(tableId, (table) => {
      const seat = findPlayerSeat(table, userId);
      if (seat) seat.isConnected = false;
    });
  }

  /** Returns the table's committed position, or null if the user no longer has a seat there. */
  async recordHeartbeat(seat: SeatReference): Promise<TablePosition | null> {
    this.markSeen(seat.userId);
    const position = await findSeatPosition(this.database, seat);
    if (!position) return null;
    // The close of the player's previous socket can commit after this socket's `connect`.
    if (!position.isConnected) await this.connect(seat);
    return { tableId: position.tableId, version: position.version, seq: position.seq };
  }
}
