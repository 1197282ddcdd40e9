// Real-time developer notifications, which arrive as Cloud Pub/Sub push requests.
import Joi from 'joi';
import { PASS_PRODUCT_ID } from '@card-table/protocol';
import { createRemoteJWKSet, customFetch, errors, jwtVerify } from 'jose';
import secureJson from 'secure-json-parse';
import { APP_ID } from '../links/associationFiles';
import type { NotificationRequest, StoreNotification } from './purchaseVerifier';

const KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

interface DeveloperNotification {
  packageName: string;
  subscriptionNotification?: { purchaseToken: string };
  oneTimeProductNotification?: { purchaseToken: string; sku: string };
  voidedPurchaseNotification?: { purchaseToken: string };
}

interface PushBody {
  message: { messageId: string; data: DeveloperNotification };
}

const changeSchema = Joi.object({ purchaseToken: Joi.string().required(), sku: Joi.string() });
const dataSchema = Joi.object<DeveloperNotification>({
  packageName: Joi.string().required(),
  subscriptionNotification: changeSchema,
  oneTimeProductNotification: changeSchema,
  voidedPurchaseNotification: changeSchema,
});

function decodeData(data: string): DeveloperNotification {
  const value: unknown = secureJson.parse(Buffer.from(data, 'base64').toString());
  return Joi.attempt(value, dataSchema, { allowUnknown: true });
}

const pushSchema = Joi.object<PushBody>({
  message: Joi.object({
    messageId: Joi.string().required(),
    data: Joi.string().custom(decodeData).required(),
  }).required(),
}).required();

function parseNotification(body: unknown): StoreNotification | null {
  const result = pushSchema.validate(body, { allowUnknown: true });
  if (result.error) return null;
  const { messageId: id, data } = result.value.message;
  const subscription = data.subscriptionNotification;
  const product = data.oneTimeProductNotification;
  const change = subscription ?? product ?? data.voidedPurchaseNotification;
  // One topic can serve several apps.
  if (!change || data.packageName !== APP_ID) return { id, transactionId: null, productId: null };
  const productId = subscription ? PASS_PRODUCT_ID : (product?.sku ?? null);
  return { id, transactionId: change.purchaseToken, productId };
}

interface PushOptions {
  /** The push endpoint's URL, which is Pub/Sub's default audience. */
  audience: string;
  pushAccountEmail: string;
  fetch: typeof fetch;
}

export type VerifyNotification = (
  request: NotificationRequest,
) => Promise<StoreNotification | null>;

/** Anyone can get a Google-signed token for any audience, so its email must match too. */
export function createNotificationVerifier(options: PushOptions): VerifyNotification {
  const { audience, pushAccountEmail } = options;
  const keySet = createRemoteJWKSet(KEY_SET_URL, { [customFetch]: options.fetch });

  return async ({ body, authorization = '' }) => {
    const token = authorization.replace(/^Bearer /, '');
    try {
      const { payload } = await jwtVerify(token, keySet, { issuer: ISSUERS, audience });
      const isPushAccount = payload.email === pushAccountEmail && payload.email_verified === true;
      return isPushAccount ? parseNotification(body) : null;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}
