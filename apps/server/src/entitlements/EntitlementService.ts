import {
  findItemId,
  getProductId,
  PASS_PRODUCT_ID,
  STORES,
  type Entitlements,
  type Store,
  type VerifyPurchaseRequest,
} from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import type { Services } from '../services';
import { loadEntitlements } from './access';
import {
  bindTransaction,
  claimDueRenewals,
  findTransactionItemId,
  hasNotification,
  insertNotification,
  savePurchase,
  type CheckedPurchase,
} from './entitlementRepository';
import type { NotificationRequest, PurchaseVerifier, StorePurchase } from './purchaseVerifier';

const RENEWAL_CHECK_INTERVAL_MS = 15 * 60_000;

type StoreQuery<Result> = (verifier: PurchaseVerifier) => Promise<Result>;

/** Mirrors the stores. A receipt or a notification only names a transaction to ask about. */
export class EntitlementService {
  constructor(private readonly services: Services) {}

  listStores(): Store[] {
    return STORES.filter((store) => this.services.purchaseVerifiers[store]);
  }

  /** Asks the store about a pass that was due to renew, in case its notification was lost. */
  async getEntitlements(userId: string): Promise<Entitlements> {
    const { database, clock } = this.services;
    const now = new Date(clock.now());
    const checkedBefore = new Date(now.getTime() - RENEWAL_CHECK_INTERVAL_MS);
    const renewals = await claimDueRenewals(database, userId, { now, checkedBefore });
    // A store failure is logged, and must not hide what the user already holds.
    await Promise.allSettled(
      renewals.map(({ store, transactionId }) =>
        this.refreshPurchase(store, (verifier) =>
          verifier.fetchPurchase({ productId: PASS_PRODUCT_ID, transactionId }),
        ),
      ),
    );
    return loadEntitlements(database, userId, now);
  }

  async verifyPurchase(userId: string, request: VerifyPurchaseRequest): Promise<Entitlements> {
    const { database, clock } = this.services;
    const { store, productId, token, allowTransfer = false } = request;
    const purchase = await this.refreshPurchase(store, (verifier) =>
      verifier.verifyReceipt({ productId, token }),
    );
    if (!purchase) throw new ApiError('receiptInvalid');
    if (purchase.status === 'pending') throw new ApiError('purchasePending');

    const now = new Date(clock.now());
    const isExpired = purchase.expiresAt !== null && purchase.expiresAt <= now.getTime();
    if (purchase.status === 'inactive' || isExpired) throw new ApiError('purchaseInactive');
    if (!(await bindTransaction(database, purchase, userId, allowTransfer))) {
      throw new ApiError('purchaseClaimed');
    }
    return loadEntitlements(database, userId, now);
  }

  /** Records the notification last, so that the store repeats one whose handling failed. */
  async handleNotification(store: Store, request: NotificationRequest): Promise<void> {
    const { database, clock } = this.services;
    const notification = await this.queryStore(store, (verifier) =>
      verifier.verifyNotification(request),
    );
    if (!notification) throw new ApiError('unauthorized');
    const { id, transactionId } = notification;
    if (transactionId === null || (await hasNotification(database, store, id))) return;

    const knownItemId = await findTransactionItemId(database, { store, transactionId });
    const productId = knownItemId ? getProductId(knownItemId) : notification.productId;
    if (productId === null) return;
    await this.refreshPurchase(store, (verifier) =>
      verifier.fetchPurchase({ productId, transactionId }),
    );
    await insertNotification(database, store, id, new Date(clock.now()));
  }

  /** Saves the store's answer. Returns null for an unknown transaction or product. */
  private async refreshPurchase(
    store: Store,
    query: StoreQuery<StorePurchase | null>,
  ): Promise<CheckedPurchase | null> {
    const { database, clock } = this.services;
    const checkedAt = new Date(clock.now());
    const purchase = await this.queryStore(store, query);
    const itemId = purchase && findItemId(purchase.productId);
    if (!purchase || !itemId) return null;
    const checkedPurchase = { ...purchase, store, itemId, checkedAt };
    await savePurchase(database, checkedPurchase);
    return checkedPurchase;
  }

  private async queryStore<Result>(store: Store, query: StoreQuery<Result>): Promise<Result> {
    const verifier = this.services.purchaseVerifiers[store];
    if (!verifier) throw new ApiError('purchasesUnavailable');
    try {
      return await query(verifier);
    } catch (error) {
      // The error object can hold the request's credentials and purchase token.
      const reason = error instanceof Error ? error.message : 'unknown';
      this.services.logger.error({ store, reason }, 'Store request failed');
      throw new ApiError('purchasesUnavailable');
    }
  }
}
