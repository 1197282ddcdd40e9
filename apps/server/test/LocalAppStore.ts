// The two routes of the App Store Server API that the verifier calls, and its notifications.
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import type { AppleConfig } from '../src/entitlements/storeConfig';
import { APP_ID } from '../src/links/associationFiles';
import { createAppleSigner, exportPrivateKey } from './appleSigner';

const APP_APPLE_ID = 1234567890;
const MAX_TRANSACTION_ID = 2 ** 47;
const NOT_FOUND_BODY = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

interface AppleTransaction {
  originalTransactionId: string;
  bundleId: string;
  environment: string;
  productId: string;
  expiresDate?: number;
  revocationDate?: number;
  /** Of a subscription: 1 active, 2 expired, 3 billing retry, 4 grace period, 5 revoked. */
  status?: number;
  autoRenewStatus?: number;
  gracePeriodExpiresDate?: number;
}

export class LocalAppStore {
  readonly app = new Hono();
  readonly signer = createAppleSigner();
  readonly transactions = new Map<string, AppleTransaction>();
  readonly config: AppleConfig;
  isDown = false;
  requestCount = 0;

  constructor() {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const issuerId = randomUUID();
    this.config = {
      appId: APP_APPLE_ID,
      issuerId,
      keyId: 'KEY1234567',
      privateKey: exportPrivateKey(privateKey),
      rootCertificates: [this.signer.rootCertificate],
      environments: ['Production', 'Sandbox'],
    };

    this.app.use(async (context, next) => {
      this.requestCount += 1;
      if (this.isDown) return context.json({ errorCode: 5000001, errorMessage: 'Retry.' }, 500);
      const token = context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
      await jwtVerify(token, publicKey, { issuer: issuerId, audience: 'appstoreconnect-v1' });
      return next();
    });

    this.app.get('/:environment/inApps/v1/:resource/:id', async (context) => {
      const { environment, resource, id } = context.req.param();
      const transaction = this.transactions.get(id);
      if (transaction?.environment !== environment) return context.json(NOT_FOUND_BODY, 404);
      const signedTransactionInfo = await this.signer.sign(transaction);
      if (resource === 'transactions') return context.json({ signedTransactionInfo });

      const { status, autoRenewStatus, gracePeriodExpiresDate } = transaction;
      const renewal = { environment, autoRenewStatus, gracePeriodExpiresDate };
      const signedRenewalInfo = await this.signer.sign(renewal);
      const latest = {
        originalTransactionId: id,
        status,
        signedTransactionInfo,
        signedRenewalInfo,
      };
      const group = { subscriptionGroupIdentifier: '1', lastTransactions: [latest] };
      return context.json({ environment, bundleId: APP_ID, data: [group] });
    });
  }

  /** Returns the store's record, which a test changes to refund or renew it. */
  sell(fields: Partial<AppleTransaction> & { productId: string }): AppleTransaction {
    const originalTransactionId = String(randomInt(MAX_TRANSACTION_ID));
    const transaction = {
      originalTransactionId,
      bundleId: APP_ID,
      environment: 'Production',
      ...fields,
    };
    this.transactions.set(originalTransactionId, transaction);
    return transaction;
  }

  async createNotification(
    notificationType: string,
    transaction: AppleTransaction,
    signer = this.signer,
  ): Promise<{ signedPayload: string }> {
    const data = {
      appAppleId: APP_APPLE_ID,
      bundleId: APP_ID,
      environment: transaction.environment,
      signedTransactionInfo: await signer.sign(transaction),
    };
    const payload = { notificationType, notificationUUID: randomUUID(), version: '2.0', data };
    return { signedPayload: await signer.sign(payload) };
  }
}
