import type { JoinTableResponse, Profile, TableView } from '@card-table/protocol';
import { isFinished, playUntil } from './playMatch';
import type { ServerFixture, TableOptions, TestTable } from './ServerFixture';
import type { TestClient, TestResponse } from './TestClient';

export async function getTable(client: TestClient): Promise<TableView> {
  return (await client.getState()).table;
}

export async function finishMatch(
  server: ServerFixture,
  options?: TableOptions,
): Promise<TestTable> {
  const table = await server.startMatch(options);
  await playUntil(server.clock, [table.host, table.guest], isFinished);
  return table;
}

async function joinThrough(
  client: TestClient,
  path: string,
  body: object,
): Promise<TestResponse<Partial<JoinTableResponse>>> {
  const response = await client.request<Partial<JoinTableResponse>>('POST', path, body);
  client.tableId = response.body.id ?? client.tableId;
  return response;
}

export function joinAndWait(client: TestClient, code: string): Promise<TestResponse<unknown>> {
  return joinThrough(client, '/tables/join', { code, canWait: true });
}

export function requestDisplay(client: TestClient, code: string): Promise<TestResponse<unknown>> {
  return joinThrough(client, '/tables/displays', { code });
}

/** Returns a new, connected player on the table's waiting list. */
export async function addWaitingPlayer(
  server: ServerFixture,
  code: string,
  profile?: Partial<Profile>,
): Promise<TestClient> {
  const client = await server.signIn(profile);
  await joinAndWait(client, code);
  await client.connect();
  return client;
}

/** Returns the id of the display that asked last. */
export async function approveLatestDisplay(host: TestClient): Promise<string | undefined> {
  const displayId = (await getTable(host)).displays.at(-1)?.id;
  await host.requestBody('POST', `/tables/${host.tableId}/displays/${displayId}/approve`);
  return displayId;
}

export async function takeOverSeat(
  host: TestClient,
  latecomer: TestClient,
  seatIndex: number,
): Promise<TestResponse<unknown>> {
  await latecomer.post('seat-request', { seatIndex });
  return host.post(`waiting-players/${latecomer.user.id}/answer`, { isApproved: true });
}
