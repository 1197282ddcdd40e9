// Signs in to a test server with codes from real SMTP deliveries. Loads no server code.
import { parseEmailCode, type Account, type UserResponse } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import type { Delivery } from '../dev/smtpListener';
import { createRandomValue, sendRequest, TestClient } from './TestClient';

export const MAILBOX_PATH = '/test/mailbox';

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function listDeliveries(serverUrl: string, email: string): Promise<Delivery[]> {
  const url = `${serverUrl}${MAILBOX_PATH}?email=${encodeURIComponent(email)}`;
  return (await sendRequest<{ deliveries: Delivery[] }>(url)).body.deliveries;
}

/** Returns the code in the latest email to `email`. */
export async function readEmailedCode(serverUrl: string, email: string): Promise<string> {
  const code = parseEmailCode((await listDeliveries(serverUrl, email)).at(-1)?.text ?? '');
  if (code === null) throw new Error(`No code was delivered to ${email}`);
  return code;
}

export function createIncorrectCode(code: string): string {
  return (code.startsWith('0') ? '1' : '0') + code.slice(1);
}

export async function requestCode(client: TestClient, email: string): Promise<string> {
  await client.requestBody('POST', '/auth/code', { email });
  return readEmailedCode(client.server.url, email);
}

/** Returns the device of `guest`, signed in. `deviceId` opens the same session for an app. */
export async function signInWithEmail(
  guest: TestClient,
  email = createEmail(),
  deviceId = createRandomValue(),
): Promise<TestClient> {
  const code = await requestCode(guest, email);
  await guest.requestBody('POST', '/auth/verify', { email, code, deviceId });
  const client = await TestClient.signIn(guest.server, { deviceId });
  client.tableId = guest.tableId;
  return client;
}

export async function getAccount(client: TestClient): Promise<Account> {
  const { account } = await client.requestBody<UserResponse>('GET', '/me');
  if (!account) throw new Error(`userId ${client.user.id} is a guest`);
  return account;
}
