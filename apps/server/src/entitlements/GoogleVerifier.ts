import { PASS_PRODUCT_ID, type Receipt } from '@card-table/protocol';
import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { APP_ID } from '../links/associationFiles';
import { createNotificationVerifier, type VerifyNotification } from './googleNotification';
import {
  STORE_TIMEOUT_MS,
  type PurchaseStatus,
  type PurchaseVerifier,
  type StorePurchase,
  type TransactionReference,
} from './purchaseVerifier';
import type { GoogleConfig } from './storeConfig';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** The token becomes a segment of a URL path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;

/** The token is malformed, belongs to another product or app, or expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES: unknown[] = [400, 404, 410];

/** By `purchaseState`. 1 is cancelled. */
const PRODUCT_STATUSES: Record<number, PurchaseStatus> = { 0: 'active', 2: 'pending' };

/** A cancelled subscription runs until it expires. On hold, paused and expired ones do not. */
const SUBSCRIPTION_STATUSES: Record<string, PurchaseStatus> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

export class GoogleVerifier implements PurchaseVerifier {
  readonly verifyNotification: VerifyNotification;
  private readonly client: InstanceType<typeof auth.JWT>;
  private readonly purchases: androidpublisher_v3.Resource$Purchases;

  constructor(config: GoogleConfig, notificationUrl: string, fetchImplementation: typeof fetch) {
    this.client = new auth.JWT({
      email: config.serviceAccountEmail,
      key: config.privateKey,
      scopes: SCOPE,
      transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS },
    });
    // The app and Pub/Sub retry by themselves.
    this.purchases = androidpublisher({ version: 'v3', auth: this.client, retry: false }).purchases;
    this.verifyNotification = createNotificationVerifier({
      audience: notificationUrl,
      pushAccountEmail: config.pushAccountEmail,
      fetch: fetchImplementation,
    });
  }

  verifyReceipt({ productId, token }: Receipt): Promise<StorePurchase | null> {
    return this.fetchPurchase({ productId, transactionId: token });
  }

  async fetchPurchase({
    productId,
    transactionId: token,
  }: TransactionReference): Promise<StorePurchase | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return null;
    // A refused key also yields status 400, which must not pass for an unknown token.
    await this.client.getAccessToken();
    try {
      if (productId === PASS_PRODUCT_ID) return await this.fetchSubscription(token);
      return await this.fetchProduct(productId, token);
    } catch (error) {
      const status = error instanceof Error && 'status' in error ? error.status : null;
      if (UNKNOWN_TOKEN_STATUSES.includes(status)) return null;
      throw error;
    }
  }

  private async fetchProduct(productId: string, token: string): Promise<StorePurchase> {
    const { data } = await this.purchases.products.get({ packageName: APP_ID, productId, token });
    return {
      productId: data.productId ?? productId,
      transactionId: token,
      status: PRODUCT_STATUSES[data.purchaseState ?? NaN] ?? 'inactive',
      expiresAt: null,
      willRenew: false,
    };
  }

  private async fetchSubscription(token: string): Promise<StorePurchase | null> {
    const { data } = await this.purchases.subscriptionsv2.get({ packageName: APP_ID, token });
    const lineItem = data.lineItems?.find((item) => item.productId === PASS_PRODUCT_ID);
    if (!lineItem) return null;
    return {
      productId: PASS_PRODUCT_ID,
      transactionId: token,
      status: SUBSCRIPTION_STATUSES[data.subscriptionState ?? ''] ?? 'inactive',
      expiresAt: lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : 0,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      replacedTransactionId: data.linkedPurchaseToken ?? undefined,
    };
  }
}
