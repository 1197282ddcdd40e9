// Device storage of a player who has bought items, for tests and screenshots.
import { randomUUID } from 'node:crypto';

import { PASS_ITEM_ID, type Entitlements } from '@card-table/protocol';

import { createFakeReceipt, FAKE_PASS_DURATION_MS } from '../../server/dev/fakeReceipt';

/**
 * Returns values by storage key: the cached entitlements, and the unfinished transactions that the
 * app verifies at launch. Call it once per device, since a transaction belongs to one user.
 */
export function createPurchaseStorage(
  itemIds: string[] = [PASS_ITEM_ID],
  passExpiresAt = Date.now() + FAKE_PASS_DURATION_MS,
): Record<string, unknown> {
  const entitlements: Entitlements = {
    gameIds: itemIds.filter((itemId) => itemId !== PASS_ITEM_ID),
    pass: itemIds.includes(PASS_ITEM_ID) ? { expiresAt: passExpiresAt, willRenew: true } : null,
  };
  const transactions = itemIds.map((itemId) => ({
    ...createFakeReceipt(itemId, randomUUID(), passExpiresAt),
    isFinished: false,
  }));
  return {
    entitlements: { version: 1, value: entitlements },
    fakeTransactions: { version: 1, value: transactions },
  };
}
