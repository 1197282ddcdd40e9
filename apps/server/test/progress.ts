import type { ActivityEvent, SyncResponse } from '@card-table/progression';
import type { TestClient } from './TestClient';

export function syncEvents(
  client: TestClient,
  events: ActivityEvent[] = [],
  timeZone = 'UTC',
): Promise<SyncResponse> {
  return client.requestBody('POST', '/me/progress', { timeZone, events });
}
