import type { Receipt, Store } from '@card-table/protocol';

/** A paid transaction. The store redelivers it, and Google refunds it, until it is finished. */
export interface StoreTransaction extends Receipt {
  finish: () => Promise<void>;
}

/** `pending` awaits a parent's approval or a slow payment. */
export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** Localized prices by product id. A product that the store does not sell is absent. */
export type Prices = Record<string, string>;

/** Every method rejects when the store fails or cannot be reached. */
export interface PurchaseService {
  store: Store;
  getPrices: (productIds: string[]) => Promise<Prices>;
  /** Shows the store's payment sheet. */
  purchase: (productId: string) => Promise<PurchaseResult>;
  listUnfinished: () => Promise<StoreTransaction[]>;
  /** Returns everything that the store account holds. It may ask the player to sign in. */
  restore: () => Promise<StoreTransaction[]>;
  /**
   * Reports the transactions that complete outside `purchase`, such as renewals and approvals.
   * Returns the function that unsubscribes.
   */
  subscribeToTransactions: (listener: (transaction: StoreTransaction) => void) => () => void;
  openSubscriptionSettings: () => Promise<void>;
}
