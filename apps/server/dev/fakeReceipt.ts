// The receipts of the fake store. The app's dev entry loads this file too.
import { getProductId, PASS_ITEM_ID, type Receipt } from '@card-table/protocol';

export const FAKE_PASS_DURATION_MS = 30 * 24 * 3_600_000;
export const FAKE_TOKEN_PATTERN = /^fake:(?<transactionId>[\w-]{1,64}):(?<expiresAt>\d{1,14})?$/;

/** `passExpiresAt` applies only to the pass. */
export function createFakeReceipt(
  itemId: string,
  transactionId: string,
  passExpiresAt: number,
): Receipt {
  const expiresAt = itemId === PASS_ITEM_ID ? passExpiresAt : '';
  return { productId: getProductId(itemId), token: `fake:${transactionId}:${expiresAt}` };
}
