import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';
import { PASS_PRODUCT_ID, type Receipt } from '@card-table/protocol';
import Joi from 'joi';
import { APP_ID } from '../links/associationFiles';
import { AppleApiClient } from './AppleApiClient';
import type {
  NotificationRequest,
  PurchaseVerifier,
  StoreNotification,
  StorePurchase,
  TransactionReference,
} from './purchaseVerifier';
import type { AppleConfig, AppleEnvironment } from './storeConfig';

export const APPLE_ORIGINS: Record<AppleEnvironment, string> = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const ENVIRONMENTS = { Production: Environment.PRODUCTION, Sandbox: Environment.SANDBOX };
const NOT_FOUND_ERRORS: number[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];
const ENTITLED_STATUSES: number[] = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

/** Revocation of a certificate needs no check: the state always comes from Apple's API. */
const HAS_ONLINE_CHECKS = false;

const notificationSchema = Joi.object<{ signedPayload: string }>({
  signedPayload: Joi.string().required(),
})
  .unknown()
  .required();

/** The library serves one environment per object. */
interface EnvironmentClient {
  name: AppleEnvironment;
  decoder: SignedDataVerifier;
  api: AppleApiClient;
}

type PurchaseState = Omit<StorePurchase, 'transactionId'>;

async function decodeReference(
  { name, decoder }: EnvironmentClient,
  signedTransaction: string,
): Promise<TransactionReference> {
  const { productId = '', originalTransactionId = '' } =
    await decoder.verifyAndDecodeTransaction(signedTransaction);
  return { productId, transactionId: `${name}:${originalTransactionId}` };
}

async function fetchProductState(
  { api, decoder }: EnvironmentClient,
  originalTransactionId: string,
): Promise<PurchaseState> {
  const { signedTransactionInfo = '' } = await api.getTransactionInfo(originalTransactionId);
  const { productId = '', revocationDate } =
    await decoder.verifyAndDecodeTransaction(signedTransactionInfo);
  const status = revocationDate === undefined ? 'active' : 'inactive';
  return { productId, status, expiresAt: null, willRenew: false };
}

async function fetchSubscriptionState(
  { api, decoder }: EnvironmentClient,
  originalTransactionId: string,
): Promise<PurchaseState | null> {
  const { data = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
  const latest = data
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest) return null;

  const transaction = await decoder.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? '');
  const renewal = await decoder.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '');
  const isEntitled = ENTITLED_STATUSES.includes(latest.status ?? Status.EXPIRED);
  return {
    productId: transaction.productId ?? '',
    status: isEntitled && transaction.revocationDate === undefined ? 'active' : 'inactive',
    expiresAt: Math.max(transaction.expiresDate ?? 0, renewal.gracePeriodExpiresDate ?? 0),
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** Its transaction ids are `ENVIRONMENT:originalTransactionId`. */
export class AppleVerifier implements PurchaseVerifier {
  private readonly clients: EnvironmentClient[];

  constructor(config: AppleConfig, origins: Record<AppleEnvironment, string>) {
    const { rootCertificates, appId } = config;
    this.clients = config.environments.map((name) => {
      const environment = ENVIRONMENTS[name];
      return {
        name,
        decoder: new SignedDataVerifier(
          rootCertificates,
          HAS_ONLINE_CHECKS,
          environment,
          APP_ID,
          appId,
        ),
        api: new AppleApiClient(config, environment, origins[name]),
      };
    });
  }

  /** A signed transaction still verifies after a refund, so it only names what to look up. */
  async verifyReceipt({ token }: Receipt): Promise<StorePurchase | null> {
    const reference = await this.decode((client) => decodeReference(client, token));
    return reference && this.fetchPurchase(reference);
  }

  async fetchPurchase({
    productId,
    transactionId,
  }: TransactionReference): Promise<StorePurchase | null> {
    const [environmentName, originalTransactionId = ''] = transactionId.split(':');
    const client = this.clients.find(({ name }) => name === environmentName);
    if (!client) return null;
    const fetchState = productId === PASS_PRODUCT_ID ? fetchSubscriptionState : fetchProductState;
    try {
      const state = await fetchState(client, originalTransactionId);
      return state && { ...state, transactionId };
    } catch (error) {
      if (!(error instanceof APIException)) throw error;
      if (NOT_FOUND_ERRORS.includes(error.apiError ?? 0)) return null;
      throw new Error(`Apple answered with status ${error.httpStatusCode}`, { cause: error });
    }
  }

  async verifyNotification({ body }: NotificationRequest): Promise<StoreNotification | null> {
    const result = notificationSchema.validate(body);
    if (result.error) return null;
    return this.decode(async (client) => {
      const { notificationUUID: id = '', data } = await client.decoder.verifyAndDecodeNotification(
        result.value.signedPayload,
      );
      if (!data?.signedTransactionInfo) return { id, transactionId: null, productId: null };
      return { id, ...(await decodeReference(client, data.signedTransactionInfo)) };
    });
  }

  /** Tries each configured environment, so that a payload never chooses its own. */
  private async decode<Result>(
    decodePayload: (client: EnvironmentClient) => Promise<Result>,
  ): Promise<Result | null> {
    for (const client of this.clients) {
      try {
        return await decodePayload(client);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    return null;
  }
}
