import { sql } from 'kysely';
import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import type { PubSub } from '../pubSub';

/** A gap this long between heartbeats, from all processes together, is an outage. */
const OUTAGE_THRESHOLD_MS = 15_000;

/** Knows when service last resumed, so that every timeout can restart from that moment. */
export class Uptime {
  private lastResumedAt = 0;
  private lastHeartbeatAt: number | null = null;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly pubSub: PubSub,
  ) {}

  get resumedAt(): number {
    return this.lastResumedAt;
  }

  /** Whether this process has missed its heartbeats, so that `resumedAt` may be out of date. */
  isInterrupted(): boolean {
    return (
      this.lastHeartbeatAt === null || this.clock.now() - this.lastHeartbeatAt > OUTAGE_THRESHOLD_MS
    );
  }

  /**
   * The first heartbeat of the only process ends an outage, however short the restart was. One that
   * joins running processes does not, or its repeated crashes would suspend every timeout.
   */
  async recordHeartbeat(): Promise<void> {
    const now = new Date(this.clock.now());
    const outageCutoff = new Date(now.getTime() - OUTAGE_THRESHOLD_MS);
    const isRestart = this.lastHeartbeatAt === null && !(await this.pubSub.hasOtherProcesses());
    const resumedAt = sql<Date>`case
      when ${isRestart} or uptime.heartbeat_at < ${outageCutoff} then excluded.resumed_at
      else uptime.resumed_at
    end`;
    const row = await this.database
      .insertInto('uptime')
      .values({ heartbeat_at: now, resumed_at: now })
      .onConflict((conflict) =>
        conflict.column('is_singleton').doUpdateSet({ heartbeat_at: now, resumed_at: resumedAt }),
      )
      .returning('resumed_at')
      .executeTakeFirstOrThrow();
    this.lastResumedAt = row.resumed_at.getTime();
    this.lastHeartbeatAt = now.getTime();
  }
}
