// The routes of Google's OAuth and Play Developer APIs that the verifier calls, and Pub/Sub pushes.
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { Hono } from 'hono';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { GoogleConfig } from '../src/entitlements/storeConfig';
import { APP_ID } from '../src/links/associationFiles';
import { exportPrivateKey } from './appleSigner';

export const NOTIFICATION_URL = 'https://cardtable.example/store-notifications/google';

const ACCESS_TOKEN = 'access-token';
const KEY_ID = 'push-key';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const INVALID_TOKEN_BODY = { error: { code: 400, message: 'Invalid Value' } };

type PlayProduct = androidpublisher_v3.Schema$ProductPurchase;
type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

export class LocalPlayStore {
  readonly app = new Hono();
  readonly products = new Map<string, PlayProduct>();
  readonly subscriptions = new Map<string, PlaySubscription>();
  readonly config: GoogleConfig;
  isDown = false;
  isKeyRevoked = false;
  private readonly keys = generateKeyPairSync('rsa', { modulusLength: 2048 });

  constructor() {
    const { publicKey, privateKey } = this.keys;
    const serviceAccountEmail = 'api@project.iam.gserviceaccount.com';
    this.config = {
      serviceAccountEmail,
      privateKey: exportPrivateKey(privateKey),
      pushAccountEmail: 'push@project.iam.gserviceaccount.com',
    };

    this.app.post('/token', async (context) => {
      if (this.isKeyRevoked) return context.json({ error: 'invalid_grant' }, 400);
      const assertion = new URLSearchParams(await context.req.text()).get('assertion') ?? '';
      await jwtVerify(assertion, publicKey, { issuer: serviceAccountEmail });
      return context.json({ access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' });
    });

    this.app.get('/oauth2/v3/certs', (context) =>
      context.json({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid: KEY_ID }] }),
    );

    this.app.use(`${PURCHASES_PATH}/*`, async (context, next) => {
      if (this.isDown) return context.json({ error: { code: 503, message: 'Unavailable' } }, 503);
      const isAuthorized = context.req.header('Authorization') === `Bearer ${ACCESS_TOKEN}`;
      return isAuthorized ? next() : context.json({ error: { code: 401 } }, 401);
    });

    this.app.get(`${PURCHASES_PATH}/products/:productId/tokens/:token`, (context) => {
      const product = this.products.get(context.req.param('token'));
      if (product?.productId === context.req.param('productId')) return context.json(product);
      return context.json(INVALID_TOKEN_BODY, 400);
    });

    this.app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (context) => {
      const subscription = this.subscriptions.get(context.req.param('token'));
      return subscription ? context.json(subscription) : context.json(INVALID_TOKEN_BODY, 400);
    });
  }

  /** Returns the body and the headers of a push request. `claims` override its token's. */
  async createPush(
    notification: object,
    claims: JWTPayload = {},
  ): Promise<{ body: object; headers: Record<string, string> }> {
    const token = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: NOTIFICATION_URL,
      email: this.config.pushAccountEmail,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setExpirationTime('1h')
      .sign(this.keys.privateKey);
    const text = JSON.stringify({ version: '1.0', packageName: APP_ID, ...notification });
    const message = { messageId: randomUUID(), data: Buffer.from(text).toString('base64') };
    return {
      body: { message, subscription: 'projects/project/subscriptions/play' },
      headers: { Authorization: `Bearer ${token}` },
    };
  }
}
