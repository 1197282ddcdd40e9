import { sql } from 'kysely';
import { scheduleTimeout } from '../scheduleTimeout';
import type { Services } from '../services';

const READINESS_TIMEOUT_MS = 2_000;

/** Tells a load balancer whether to send this process requests. Redis does not count. */
export class Readiness {
  private isDraining = false;
  private pendingQuery: Promise<boolean> | null = null;

  constructor(private readonly services: Pick<Services, 'database' | 'clock'>) {}

  startDraining(): void {
    this.isDraining = true;
  }

  isReady(): Promise<boolean> {
    if (this.isDraining) return Promise.resolve(false);
    // Concurrent probes share one query, so that they cannot fill the connection pool.
    this.pendingQuery ??= this.queryDatabase().finally(() => (this.pendingQuery = null));
    return this.pendingQuery;
  }

  private queryDatabase(): Promise<boolean> {
    const { database, clock } = this.services;
    return new Promise((resolve) => {
      const cancelTimeout = scheduleTimeout(clock, READINESS_TIMEOUT_MS, () => resolve(false));
      void sql`select 1`
        .execute(database)
        .then(
          () => resolve(true),
          () => resolve(false),
        )
        .finally(cancelTimeout);
    });
  }
}
