import type { TablePosition } from '@card-table/protocol';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Viewer } from './viewer';

/** With 1,000 sockets, a batch collects about 20 heartbeats. With a few, none waits. */
const BATCH_DELAY_MS_PER_SOCKET = 0.2;
const MAX_BATCH_DELAY_MS = 250;

export interface PositionRequest extends Viewer {
  isDisplay: boolean;
}

interface ViewerPosition extends TablePosition {
  /** Always true for a display. */
  isConnected: boolean;
}

/** Resolves to null when the viewer is not at the table. */
export type LoadPosition = (request: PositionRequest) => Promise<ViewerPosition | null>;

async function findPositions(
  database: Database,
  requests: readonly PositionRequest[],
): Promise<(ViewerPosition | null)[]> {
  const batch = JSON.stringify(requests.map((request, index) => ({ ...request, index })));
  // The snapshot of the first deal stands for seq 0, which has no move.
  const { rows } = await sql<ViewerPosition & { index: number }>`
    select index, "tableId", version, is_connected as "isConnected", coalesce(
      (select max(seq) from moves where match_id = tables.match_id),
      (select max(seq) from round_snapshots where match_id = tables.match_id)
    ) as seq
    from json_to_recordset(${batch}) as batch (
      index integer, "tableId" uuid, "userId" uuid, "sessionId" uuid, "isDisplay" boolean
    )
    cross join lateral (select version, match_id from tables where id = "tableId" limit 1) as tables
    cross join lateral (
      select is_connected from seats
      where not "isDisplay" and table_id = "tableId" and user_id = "userId"
      union all
      select is_connected from waiting_players
      where not "isDisplay" and table_id = "tableId" and user_id = "userId"
      union all
      select true from table_displays
      where "isDisplay" and table_id = "tableId" and session_id = "sessionId"
      limit 1
    ) as viewer
  `.execute(database);
  const positionsByIndex = new Map(rows.map(({ index, ...position }) => [index, position]));
  return requests.map((_request, index) => positionsByIndex.get(index) ?? null);
}

/**
 * Reads from the database, never a cache: a heartbeat is how a client learns of a move that was
 * committed and not published. Concurrent heartbeats share one query.
 */
export function createPositionLoader(
  database: Database,
  getSocketCount: () => number,
): LoadPosition {
  const loader = new DataLoader(
    (requests: readonly PositionRequest[]) => findPositions(database, requests),
    {
      cache: false,
      batchScheduleFn: (dispatch) =>
        setTimeout(
          dispatch,
          Math.min(getSocketCount() * BATCH_DELAY_MS_PER_SOCKET, MAX_BATCH_DELAY_MS),
        ),
    },
  );
  return (request) => loader.load(request);
}
