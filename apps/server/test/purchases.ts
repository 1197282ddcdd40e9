// Buys from the fake store. Loads no server code.
import { PASS_ITEM_ID, type Entitlements } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { createFakeReceipt } from '../dev/fakeReceipt';
import type { TestClient } from './TestClient';

const DISTANT_EXPIRY = Date.UTC(2100, 0);

function grantItem(client: TestClient, itemId: string, expiresAt: number): Promise<Entitlements> {
  const receipt = createFakeReceipt(itemId, randomUUID(), expiresAt);
  return client.requestBody('POST', '/entitlements/verify', { store: 'apple', ...receipt });
}

export function grantGame(client: TestClient, gameId: string): Promise<Entitlements> {
  return grantItem(client, gameId, DISTANT_EXPIRY);
}

/** `expiresAt` is in the unit of the server's clock. */
export function grantPass(client: TestClient, expiresAt = DISTANT_EXPIRY): Promise<Entitlements> {
  return grantItem(client, PASS_ITEM_ID, expiresAt);
}

export function getEntitlements(client: TestClient): Promise<Entitlements> {
  return client.requestBody('GET', '/entitlements');
}
