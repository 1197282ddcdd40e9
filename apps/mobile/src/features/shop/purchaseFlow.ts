// A transaction is finished only after the server has recorded it, so no payment is lost.
import {
  findItemId,
  getProductId,
  type Entitlements,
  type VerifyPurchaseRequest,
} from '@card-table/protocol';
import type { QueryClient } from '@tanstack/react-query';

import { getErrorCode, type ApiClient, type ApiErrorCode } from '../../api';
import type { PurchaseService, StoreTransaction } from '../../services';
import { setEntitlements } from '../../state/entitlements';
import { cancelReceiptRetry, scheduleReceiptRetry } from './receiptRetries';

export const ENTITLEMENTS_QUERY_KEY = ['entitlements'];

export interface PurchaseContext {
  api: ApiClient;
  purchases: PurchaseService;
  queryClient: QueryClient;
}

/** `unconfirmed` is paid, and is sent again on a timer, and at each launch and resume. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unconfirmed' | 'failed';

/** The server knows the transaction, and sending it again would change nothing. */
const FINAL_REFUSALS: ApiErrorCode[] = ['purchaseInactive', 'purchaseClaimed'];

/** Resolves to null if the transaction grants this user nothing. */
async function verifyTransaction(
  { api, purchases }: PurchaseContext,
  { productId, token, finish }: StoreTransaction,
  allowTransfer: boolean,
): Promise<Entitlements | null> {
  const body: VerifyPurchaseRequest = { store: purchases.store, productId, token, allowTransfer };
  const entitlements = await api
    .request<Entitlements>('POST', '/entitlements/verify', body)
    .catch((error: unknown) => {
      if (FINAL_REFUSALS.includes(getErrorCode(error))) return null;
      scheduleReceiptRetry();
      throw error;
    });
  // If this fails, the store delivers the transaction again.
  await finish().catch(() => undefined);
  return entitlements;
}

/** Returns true if the transaction now belongs to this user. */
export async function deliverTransaction(
  context: PurchaseContext,
  transaction: StoreTransaction,
  allowTransfer: boolean,
): Promise<boolean> {
  const entitlements = await verifyTransaction(context, transaction, allowTransfer);
  if (!entitlements) return false;
  // The reply of a fetch in flight would predate this purchase.
  await context.queryClient.cancelQueries({ queryKey: ENTITLEMENTS_QUERY_KEY });
  setEntitlements(entitlements);
  return true;
}

/** One failing transaction does not hold up the others, unless the server did not answer. */
async function verifyUnfinishedTransactions(context: PurchaseContext): Promise<void> {
  const transactions = await context.purchases.listUnfinished().catch(() => null);
  if (transactions === null) return;
  let hasFailed = false;
  for (const transaction of transactions) {
    try {
      await verifyTransaction(context, transaction, false);
    } catch (error) {
      // The server may be recording the receipt still, and would answer without it.
      if (getErrorCode(error) === 'offline') throw error;
      hasFailed = true;
    }
  }
  if (!hasFailed) cancelReceiptRetry();
}

export async function syncEntitlements(
  context: PurchaseContext,
  signal: AbortSignal,
): Promise<Entitlements> {
  await verifyUnfinishedTransactions(context);
  const entitlements = await context.api.request<Entitlements>('GET', '/entitlements');
  if (!signal.aborted) setEntitlements(entitlements);
  return entitlements;
}

/** Returns the restored item ids. One failing transaction does not hold up the others. */
export async function restorePurchases(context: PurchaseContext): Promise<string[]> {
  const itemIds = new Set<string>();
  const errors: unknown[] = [];
  for (const transaction of await context.purchases.restore()) {
    const itemId = findItemId(transaction.productId);
    if (itemId === undefined) continue;
    try {
      if (await deliverTransaction(context, transaction, true)) itemIds.add(itemId);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
  return [...itemIds];
}

async function getDeliveryOutcome(delivery: Promise<boolean>): Promise<PurchaseOutcome> {
  try {
    return (await delivery) ? 'purchased' : 'failed';
  } catch (error) {
    return getErrorCode(error) === 'purchasePending' ? 'pending' : 'unconfirmed';
  }
}

/** Tries the unfinished transactions first, since `restore` may ask for the store's password. */
async function deliverPaidProduct(context: PurchaseContext, productId: string): Promise<boolean> {
  async function deliverFrom(transactions: StoreTransaction[]): Promise<boolean> {
    for (const transaction of transactions) {
      if (transaction.productId !== productId) continue;
      if (await deliverTransaction(context, transaction, true)) return true;
    }
    return false;
  }

  const { purchases } = context;
  if (await deliverFrom(await purchases.listUnfinished())) return true;
  return deliverFrom(await purchases.restore());
}

/** Delivers an item that is already paid for, and moves no other purchase to this user. */
export function confirmItem(context: PurchaseContext, itemId: string): Promise<PurchaseOutcome> {
  return getDeliveryOutcome(deliverPaidProduct(context, getProductId(itemId)));
}

export async function purchaseItem(
  context: PurchaseContext,
  itemId: string,
): Promise<PurchaseOutcome> {
  const result = await context.purchases.purchase(getProductId(itemId)).catch(() => null);
  if (result === null) return 'failed';
  if (result.status === 'alreadyOwned') return confirmItem(context, itemId);
  if (result.status !== 'purchased') return result.status;
  // Subscribing again reuses Apple's transaction id, which another user may still hold.
  return getDeliveryOutcome(deliverTransaction(context, result.transaction, true));
}
