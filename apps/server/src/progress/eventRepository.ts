import { getEventId, type ActivityEvent, type EventResult } from '@card-table/progression';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

export interface ProcessedEvent {
  event: ActivityEvent;
  result: EventResult;
}

export async function listStoredEventIds(
  database: Database,
  userId: string,
  eventIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('activity_events')
    .select('id')
    .where('user_id', '=', userId)
    .where(sql<boolean>`id = any(${eventIds})`)
    .execute();
  return rows.map(({ id }) => id);
}

export async function findEventResult(
  database: Database,
  userId: string,
  eventId: string,
): Promise<EventResult | null> {
  const row = await database
    .selectFrom('activity_events')
    .select('result')
    .where('user_id', '=', userId)
    .where('id', '=', eventId)
    .executeTakeFirst();
  return row?.result ?? null;
}

export async function insertEvents(
  transaction: Database,
  userId: string,
  processedEvents: ProcessedEvent[],
  now: number,
): Promise<void> {
  if (processedEvents.length === 0) return;
  const rows = processedEvents.map(({ event, result }) => {
    const match = event.kind === 'matchFinished' ? event : null;
    return {
      user_id: userId,
      id: getEventId(event),
      kind: event.kind,
      event: JSON.stringify(event),
      result: JSON.stringify(result),
      game_id: match?.gameId,
      outcome: match?.outcome,
      is_online: match?.isOnline,
      occurred_at: new Date(Math.min(match?.finishedAt ?? now, now)),
    };
  });
  await transaction.insertInto('activity_events').values(rows).execute();
}
