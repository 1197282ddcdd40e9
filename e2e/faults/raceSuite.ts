import { getItem } from '@card-table/engine';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import type { Database } from '../../apps/server/src/database/schema';
import type { Deployment } from './Deployment';
import { verifyRecovery } from './invariants';
import type { Suite } from './suite';
import { SEAT_COUNT, startTables } from './tables';
import { waitUntil } from './waitUntil';

function waitForBlockedInserts(database: Database, insertCount: number): Promise<void> {
  return waitUntil(`${insertCount} inserts wait for the lock on moves`, async () => {
    const { rows } = await sql`
      select from pg_locks where relation = 'moves'::regclass and not granted
    `.execute(database);
    return rows.length >= insertCount;
  });
}

/**
 * Holds a lock on `moves` until both servers have an insert for seq 1 waiting, so that they do race.
 * The players are on server 1, and server 0 takes the table's timer up in its sweep.
 */
async function verifyRace(deployment: Deployment, first: 'move' | 'timeout'): Promise<void> {
  const { database } = deployment;
  const options = { playerCount: SEAT_COUNT, turnTimeoutSeconds: 15, serverIndex: 1 } as const;
  const tables = await startTables(deployment, [options]);
  const table = getItem(tables, 0);
  const player = getItem(table.players, 0);

  let submission = Promise.resolve();
  await database.transaction().execute(async (transaction) => {
    await sql`lock table moves in share mode`.execute(transaction);
    if (first === 'timeout') await waitForBlockedInserts(transaction, 2);
    submission = player.playPendingMove();
    await waitForBlockedInserts(transaction, 2);
  });
  await submission;

  const { request, acknowledgedSeq } = getItem(player.submissions, 0);
  const firstMove = await database
    .selectFrom('moves')
    .select(['seat_index', 'source'])
    .where('match_id', '=', request.matchId ?? '')
    .where('seq', '=', 1)
    .executeTakeFirstOrThrow();
  const expectedSource = acknowledgedSeq === null ? 'timeout' : 'player';
  assert.deepEqual(firstMove, { seat_index: 0, source: expectedSource });
  if (first === 'timeout') assert.equal(acknowledgedSeq, null);

  await verifyRecovery(deployment, tables);
  // No later timeout of this table may count as a blocked insert in the next test.
  for (const { api } of table.players) await api.getTableApi(table.id).leave();
}

export const raceSuite: Suite = {
  name: 'A move racing its own timeout',
  serverCount: 2,
  tests: {
    'one of them is stored when the move is sent first': (deployment) =>
      verifyRace(deployment, 'move'),

    'the move is refused when both servers send the timeout first': (deployment) =>
      verifyRace(deployment, 'timeout'),
  },
};
