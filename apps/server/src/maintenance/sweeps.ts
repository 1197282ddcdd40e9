// Each sweep finds candidates without locks, then confirms each one while its table is locked.
import {
  BOT_TAKEOVER_MS,
  HEARTBEAT_TIMEOUT_MS,
  HOST_TRANSFER_MS,
  PAUSED_TABLE_TIMEOUT_HOURS,
  TABLE_IDLE_TIMEOUT_MS,
} from '@card-table/protocol';
import { Semaphore } from 'async-mutex';
import type { Components } from '../components';
import { listDueTableIds } from '../matches/moveRepository';
import { closeTable, setConnected, SUBSTITUTE_BOT_LEVEL, transferHost } from '../tables/seating';
import { requirePlayerSeat, type Table } from '../tables/table';
import { listAbsentPlayers, listIdleTableIds, type AbsenceScope } from './sweepQueries';

const PAUSED_TABLE_TIMEOUT_MS = PAUSED_TABLE_TIMEOUT_HOURS * 3_600_000;
/** Leaves most of the connection pool to requests. */
const CONCURRENT_VISIT_COUNT = 2;

/** Returns the time `timeoutMs` ago, or null if the service has not been up for that long. */
function getCutoff({ clock, uptime }: Components, timeoutMs: number): Date | null {
  const cutoff = clock.now() - timeoutMs;
  return cutoff >= uptime.resumedAt ? new Date(cutoff) : null;
}

/** A failure at one table does not keep the sweep from the others. */
async function visitTables(
  { logger }: Components,
  tableIds: string[],
  visitTable: (tableId: string) => Promise<unknown>,
): Promise<void> {
  const semaphore = new Semaphore(CONCURRENT_VISIT_COUNT);
  const visits = [...new Set(tableIds)].map((tableId) =>
    semaphore
      .runExclusive(() => visitTable(tableId))
      .catch((error: unknown) => logger.error({ err: error, tableId }, 'Sweep failed')),
  );
  await Promise.all(visits);
}

async function updateAbsentPlayers(
  components: Components,
  scope: AbsenceScope,
  timeoutMs: number,
  updatePlayer: (table: Table, userId: string) => void,
): Promise<void> {
  const cutoff = getCutoff(components, timeoutMs);
  if (!cutoff) return;
  const candidates = await listAbsentPlayers(components.database, scope, cutoff);
  const tableIds = candidates.map((candidate) => candidate.tableId);
  await visitTables(components, tableIds, (tableId) =>
    components.tables.update(tableId, async (table, { database }) => {
      for (const { userId } of await listAbsentPlayers(database, scope, cutoff, tableId)) {
        updatePlayer(table, userId);
      }
    }),
  );
}

async function closeIdleTables(components: Components): Promise<void> {
  const cutoff = getCutoff(components, TABLE_IDLE_TIMEOUT_MS);
  if (!cutoff) return;
  // Downtime counts toward a pause, or frequent deployments would keep it open for ever.
  const pausedCutoff = new Date(components.clock.now() - PAUSED_TABLE_TIMEOUT_MS);
  const cutoffs = { cutoff, pausedCutoff };
  await visitTables(components, await listIdleTableIds(components.database, cutoffs), (tableId) =>
    components.tables.update(tableId, async (table, transaction) => {
      const idleTableIds = await listIdleTableIds(transaction.database, cutoffs, tableId);
      if (idleTableIds.includes(tableId)) await closeTable(table, transaction);
    }),
  );
}

async function resumeDueMatches(components: Components): Promise<void> {
  const { database, clock, matches } = components;
  const tableIds = await listDueTableIds(database, new Date(clock.now()));
  await visitTables(components, tableIds, (tableId) => matches.resume(tableId));
}

async function removeExpiredProcesses(components: Components): Promise<void> {
  const cutoff = getCutoff(components, HEARTBEAT_TIMEOUT_MS);
  if (cutoff) await components.onlineStatus.removeExpiredProcesses(cutoff);
}

/** Tells the other processes that this one and its players are present. */
export async function recordHeartbeats(components: Components): Promise<void> {
  await components.uptime.recordHeartbeat();
  await components.presence.flush();
  await components.onlineStatus.recordHeartbeat();
  await components.liveConnections.closeRevokedSessions();
}

export async function runSweeps(components: Components): Promise<void> {
  // Until the next heartbeat, the cutoffs would count an outage against the players.
  if (components.uptime.isInterrupted()) return;
  await removeExpiredProcesses(components);
  // Covers the sockets of a process that ended without reporting their close.
  for (const scope of ['connected', 'waiting'] as const) {
    await updateAbsentPlayers(components, scope, HEARTBEAT_TIMEOUT_MS, (table, userId) =>
      setConnected(table, userId, false),
    );
  }
  await updateAbsentPlayers(components, 'inPlay', BOT_TAKEOVER_MS, (table, userId) => {
    requirePlayerSeat(table, userId).botLevel = SUBSTITUTE_BOT_LEVEL;
  });
  await updateAbsentPlayers(components, 'hosting', HOST_TRANSFER_MS, (table) => {
    const connectedSeats = table.seats.filter((seat) => seat.isConnected);
    transferHost(table, connectedSeats);
  });
  await closeIdleTables(components);
  await resumeDueMatches(components);
  await components.emailCodes.deleteExpiredCodes();
}
