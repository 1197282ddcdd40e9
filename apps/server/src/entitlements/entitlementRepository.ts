import { PASS_ITEM_ID, type Store } from '@card-table/protocol';
import type { Database } from '../database/schema';
import type { StorePurchase } from './purchaseVerifier';

const NOTIFICATION_RETENTION_MS = 30 * 24 * 3_600_000;

interface TransactionKey {
  store: Store;
  transactionId: string;
}

export interface CheckedPurchase extends StorePurchase {
  store: Store;
  itemId: string;
  checkedAt: Date;
}

/**
 * Marks the superseded subscription for good, even if it has no row yet, and gives its user the
 * new one. Google may keep reporting the superseded token as active.
 */
async function replaceTransaction(
  database: Database,
  { store, transactionId, checkedAt }: CheckedPurchase,
  replacedTransactionId: string,
): Promise<void> {
  const replaced = await database
    .insertInto('entitlements')
    .values({
      store,
      transaction_id: replacedTransactionId,
      item_id: PASS_ITEM_ID,
      source: 'subscription',
      status: 'replaced',
      will_renew: false,
      checked_at: checkedAt,
    })
    .onConflict((conflict) =>
      conflict.columns(['store', 'transaction_id']).doUpdateSet({ status: 'replaced' }),
    )
    .returning('user_id')
    .executeTakeFirstOrThrow();
  if (replaced.user_id !== null) {
    await bindTransaction(database, { store, transactionId }, replaced.user_id, false);
  }
}

/** Records the store's answer, and leaves the transaction with the user who holds it. */
export async function savePurchase(database: Database, purchase: CheckedPurchase): Promise<void> {
  const { store, transactionId, itemId, expiresAt, checkedAt, replacedTransactionId } = purchase;
  const state = {
    status: purchase.status,
    expires_at: expiresAt === null ? null : new Date(expiresAt),
    will_renew: purchase.willRenew,
    checked_at: checkedAt,
  };
  const source = itemId === PASS_ITEM_ID ? 'subscription' : 'purchase';
  await database
    .insertInto('entitlements')
    .values({ store, transaction_id: transactionId, item_id: itemId, source, ...state })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'transaction_id'])
        .doUpdateSet(state)
        .where('entitlements.checked_at', '<=', checkedAt)
        .where('entitlements.status', '<>', 'replaced'),
    )
    .execute();
  if (replacedTransactionId !== undefined && purchase.status === 'active') {
    await replaceTransaction(database, purchase, replacedTransactionId);
  }
}

/** Returns false if another user holds the transaction and `allowTransfer` is false. */
export async function bindTransaction(
  database: Database,
  { store, transactionId }: TransactionKey,
  userId: string,
  allowTransfer: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('entitlements')
    .set({ user_id: userId })
    .where('store', '=', store)
    .where('transaction_id', '=', transactionId)
    .$if(!allowTransfer, (query) =>
      query.where((row) => row.or([row('user_id', 'is', null), row('user_id', '=', userId)])),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function findTransactionItemId(
  database: Database,
  { store, transactionId }: TransactionKey,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('entitlements')
    .select('item_id')
    .where('store', '=', store)
    .where('transaction_id', '=', transactionId)
    .executeTakeFirst();
  return row?.item_id;
}

/**
 * Returns the user's passes that were due to renew by `now` and were last checked before
 * `checkedBefore`. It marks them as checked, so concurrent requests ask the store once.
 */
export function claimDueRenewals(
  database: Database,
  userId: string,
  { now, checkedBefore }: { now: Date; checkedBefore: Date },
): Promise<TransactionKey[]> {
  return database
    .updateTable('entitlements')
    .set({ checked_at: now })
    .where('user_id', '=', userId)
    .where('will_renew', '=', true)
    .where('status', '<>', 'replaced')
    .where('expires_at', '<=', now)
    .where('checked_at', '<', checkedBefore)
    .returning(['store', 'transaction_id as transactionId'])
    .execute();
}

export async function transferEntitlements(
  database: Database,
  guestId: string,
  accountId: string,
): Promise<void> {
  await database
    .updateTable('entitlements')
    .set({ user_id: accountId })
    .where('user_id', '=', guestId)
    .execute();
}

export async function hasNotification(
  database: Database,
  store: Store,
  notificationId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('store_notifications')
    .select('notification_id')
    .where('store', '=', store)
    .where('notification_id', '=', notificationId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Also deletes the notifications that are too old for a store to repeat. */
export async function insertNotification(
  database: Database,
  store: Store,
  notificationId: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('store_notifications')
    .values({ store, notification_id: notificationId, received_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database
    .deleteFrom('store_notifications')
    .where('received_at', '<', new Date(now.getTime() - NOTIFICATION_RETENTION_MS))
    .execute();
}
