import type { PurchaseVerifier } from '../src/entitlements/purchaseVerifier';
import { FAKE_TOKEN_PATTERN } from './fakeReceipt';

/** Accepts every receipt of the fake store, which neither renews nor refunds. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt({ productId, token }) {
    const { transactionId, expiresAt } = FAKE_TOKEN_PATTERN.exec(token)?.groups ?? {};
    if (transactionId === undefined) return Promise.resolve(null);
    return Promise.resolve({
      productId,
      transactionId,
      status: 'active',
      expiresAt: expiresAt === undefined ? null : Number(expiresAt),
      willRenew: expiresAt !== undefined,
    });
  },
  fetchPurchase: () => Promise.resolve(null),
  verifyNotification: () => Promise.resolve(null),
};
