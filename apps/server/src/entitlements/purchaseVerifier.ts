import type { Receipt, Store } from '@card-table/protocol';

/** `inactive` covers refunded, revoked, expired, paused and unpaid transactions. */
export type PurchaseStatus = 'active' | 'pending' | 'inactive';

export interface TransactionReference {
  productId: string;
  /** Apple's original transaction id or Google's purchase token. Both survive renewals. */
  transactionId: string;
}

/** A transaction as the store reports it now. */
export interface StorePurchase extends TransactionReference {
  status: PurchaseStatus;
  /** Milliseconds since the Unix epoch. Null for a non-consumable product. */
  expiresAt: number | null;
  willRenew: boolean;
  /** The subscription that this one supersedes. */
  replacedTransactionId?: string;
}

export interface StoreNotification {
  /** The same in every delivery of one notification. */
  id: string;
  /** Null for a notification about no transaction, such as a test. */
  transactionId: string | null;
  /** Google omits it from a refund. */
  productId: string | null;
}

export interface NotificationRequest {
  body: unknown;
  authorization: string | undefined;
}

/** Each method resolves to null for input that is not authentic, and rejects if the store fails. */
export interface PurchaseVerifier {
  verifyReceipt(receipt: Receipt): Promise<StorePurchase | null>;
  fetchPurchase(reference: TransactionReference): Promise<StorePurchase | null>;
  verifyNotification(request: NotificationRequest): Promise<StoreNotification | null>;
}

/** A store without credentials has no verifier. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;

/** Shorter than the app's request timeout, so that the app learns the cause. */
export const STORE_TIMEOUT_MS = 6_000;
