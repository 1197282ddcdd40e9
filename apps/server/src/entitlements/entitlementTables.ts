import type { Store } from '@card-table/protocol';
import type { PurchaseStatus } from './purchaseVerifier';

/** The store's latest answer about one transaction. */
export interface EntitlementRow {
  store: Store;
  transaction_id: string;
  /** Null while only a notification has reported the transaction. */
  user_id: string | null;
  item_id: string;
  source: 'purchase' | 'subscription';
  status: PurchaseStatus | 'replaced';
  expires_at: Date | null;
  will_renew: boolean;
  /** When the store was asked. An older answer never overwrites a newer one. */
  checked_at: Date;
}

export interface StoreNotificationRow {
  store: Store;
  notification_id: string;
  received_at: Date;
}
