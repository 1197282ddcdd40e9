import { PASS_PRODUCT_ID } from '@card-table/protocol';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type RequestPurchaseProps,
} from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PurchaseResult, PurchaseService, StoreTransaction } from './purchaseService';

const RESULTS_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseResult>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
  [ErrorCode.AlreadyOwned]: { status: 'alreadyOwned' },
  [ErrorCode.DuplicatePurchase]: { status: 'alreadyOwned' },
};

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });

/** The product whose payment sheet is open. Its transaction goes to `purchase` alone. */
let requestedProductId: string | null = null;

/** Returns at once while connected, and reconnects after the store dropped the connection. */
async function connect(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

function toTransaction(purchase: Purchase): StoreTransaction | null {
  const { productId, purchaseToken: token, purchaseState } = purchase;
  if (purchaseState !== 'purchased' || !token) return null;
  return { productId, token, finish: () => finishTransaction({ purchase, isConsumable: false }) };
}

function toTransactions(purchases: Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) => toTransaction(purchase) ?? []);
}

/** Google Play sells a subscription through an offer. The pass has only its base plan's. */
async function listPassOffers(): Promise<{ sku: string; offerToken: string }[]> {
  const [product] = (await fetchProducts({ skus: [PASS_PRODUCT_ID], type: 'subs' })) ?? [];
  const offers = product?.platform === 'android' ? product.subscriptionOffers : null;
  const offerToken = offers?.[0]?.offerTokenAndroid;
  return offerToken ? [{ sku: PASS_PRODUCT_ID, offerToken }] : [];
}

async function createRequest(sku: string): Promise<RequestPurchaseProps> {
  if (sku !== PASS_PRODUCT_ID) {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  const google = { skus: [sku], subscriptionOffers: await listPassOffers() };
  return { type: 'subs', request: { apple: { sku }, google } };
}

/** The outcome arrives through the listeners. `requestPurchase` rejects if it cannot start. */
async function waitForResult(productId: string): Promise<PurchaseResult> {
  const request = await createRequest(productId);
  const subscriptions: { remove: () => void }[] = [];
  const result = new Promise<PurchaseResult>((resolve, reject) => {
    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId !== productId) return;
      const transaction = toTransaction(purchase);
      resolve(transaction ? { status: 'purchased', transaction } : { status: 'pending' });
    }
    subscriptions.push(
      // Buying an owned product again yields a transaction that iOS has already delivered.
      purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      purchaseErrorListener(reject),
    );
    requestPurchase(request).catch(reject);
  });
  return result.finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export const devicePurchaseService: PurchaseService = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',

  async getPrices(productIds) {
    await connect();
    const products = (await fetchProducts({ skus: productIds, type: 'all' })) ?? [];
    return Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
  },

  async purchase(productId) {
    await connect();
    requestedProductId = productId;
    try {
      return await waitForResult(productId);
    } catch (error) {
      const code = storeErrorSchema.safeParse(error).data?.code;
      const result = code && RESULTS_BY_ERROR_CODE[code];
      if (result) return result;
      throw error;
    } finally {
      requestedProductId = null;
    }
  },

  async listUnfinished() {
    await connect();
    if (Platform.OS === 'ios') return toTransactions(await getPendingTransactionsIOS());
    const purchases = await getAvailablePurchases();
    return toTransactions(
      purchases.filter(
        (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
      ),
    );
  },

  async restore() {
    await connect();
    await restorePurchases();
    return toTransactions(await getAvailablePurchases());
  },

  subscribeToTransactions(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      const transaction = toTransaction(purchase);
      if (transaction && purchase.productId !== requestedProductId) listener(transaction);
    });
    return () => subscription.remove();
  },

  async openSubscriptionSettings() {
    await connect();
    await deepLinkToSubscriptions({
      skuAndroid: PASS_PRODUCT_ID,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
