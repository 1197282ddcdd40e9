// Buys from the fake store. Loads no server code.
import { PASS_ITEM_ID, type Entitlements, type VerifyPurchaseRequest } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { createFakeReceipt } from '../dev/fakeReceipt';
import type { TestClient } from './TestClient';

const DISTANT_EXPIRY = Date.UTC(2100, 0);

export function createVerifyRequest(
  itemId: string,
  expiresAt = DISTANT_EXPIRY,
): VerifyPurchaseRequest {
  return { store: 'apple', ...createFakeReceipt(itemId, randomUUID(), expiresAt) };
}

function grantItem(client: TestClient, itemId: string, expiresAt: number): Promise<Entitlements> {
  return client.requestBody('POST', '/entitlements/verify', createVerifyRequest(itemId, expiresAt));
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
