import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { startLocalHttpServer } from '../../test/localHttpServer';
import { FUZZ_PARAMETERS, junkToken } from '../../test/fuzz/junk';
import { LocalPlayStore, NOTIFICATION_URL } from '../../test/LocalPlayStore';
import { getEntitlements } from '../../test/purchases';
import { ServerFixture } from '../../test/ServerFixture';
import { sendRequest } from '../../test/TestClient';
import { GoogleVerifier } from './GoogleVerifier';

const NOTHING = { gameIds: [], pass: null };
const JANUARY_10 = '2030-01-10T00:00:00Z';
const FEBRUARY_10 = '2030-02-10T00:00:00Z';

const store = new LocalPlayStore();
const purchaseVerifiers = {};
let storeServer;

const fetchLocally = (url, init) => fetch(storeServer.origin + new URL(url).pathname, init);

beforeAll(async () => {
  storeServer = await startLocalHttpServer(store.app);
});
afterAll(() => storeServer.stop());
beforeEach(() => {
  Object.assign(store, { isDown: false, isKeyRevoked: false });
  purchaseVerifiers.google = new GoogleVerifier(store.config, NOTIFICATION_URL, fetchLocally);
});

const fixture = new ServerFixture({
  services: { purchaseVerifiers },
  variables: { LOG_LEVEL: 'silent' },
});

function sellGame(purchaseState = 0, token = `${randomUUID()}.AO-J1O`) {
  store.products.set(token, { productId: 'game.ginrummy', purchaseState });
  return { productId: 'game.ginrummy', token };
}

function sellPass({
  state = 'ACTIVE',
  expiryTime = JANUARY_10,
  token = `${randomUUID()}.AO-J1O`,
  linkedPurchaseToken = undefined,
} = {}) {
  const autoRenewingPlan = { autoRenewEnabled: state !== 'CANCELED' };
  store.subscriptions.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: 'pass.monthly', expiryTime, autoRenewingPlan }],
    linkedPurchaseToken,
  });
  return { productId: 'pass.monthly', token };
}

async function verify(receipt, options = {}) {
  const client = await fixture.signIn();
  const request = { store: 'google', ...receipt, ...options };
  const { body } = await client.request('POST', '/entitlements/verify', request);
  return { client, errorCode: body.error?.code, entitlements: await getEntitlements(client) };
}

async function notify(notification, claims) {
  const push = await store.createPush(notification, claims);
  return sendRequest(`${fixture.url}/store-notifications/google`, { method: 'POST', ...push });
}

describe('a purchase token', () => {
  test('grants its game', async () => {
    const { entitlements } = await verify(sellGame());

    expect(entitlements.gameIds).toEqual(['ginRummy']);
  });

  test.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', false],
  ])('in state %s grants the pass until it expires', async (state, willRenew) => {
    const { entitlements } = await verify(sellPass({ state }));

    expect(entitlements.pass).toEqual({ expiresAt: Date.parse(JANUARY_10), willRenew });
  });

  test.each([
    ['that is forged', () => ({ productId: 'game.spades', token: 'forged' }), 'receiptInvalid'],
    ['that is a path', () => ({ productId: 'game.spades', token: '../x' }), 'receiptInvalid'],
    ['of another game', () => ({ ...sellGame(), productId: 'game.spades' }), 'receiptInvalid'],
    ['of a refunded game', () => sellGame(1), 'purchaseInactive'],
    ['of a pending game', () => sellGame(2), 'purchasePending'],
    ['of a pending pass', () => sellPass({ state: 'PENDING' }), 'purchasePending'],
    ['of an expired pass', () => sellPass({ state: 'EXPIRED' }), 'purchaseInactive'],
    ['of a pass on hold', () => sellPass({ state: 'ON_HOLD' }), 'purchaseInactive'],
    ['of a paused pass', () => sellPass({ state: 'PAUSED' }), 'purchaseInactive'],
    [
      'of a cancelled pass past its expiry',
      () => sellPass({ state: 'CANCELED', expiryTime: '2029-12-31T00:00:00Z' }),
      'purchaseInactive',
    ],
  ])('%s grants nothing', async (_, createReceipt, errorCode) => {
    const result = await verify(createReceipt());

    expect(result).toMatchObject({ errorCode, entitlements: NOTHING });
  });

  test.each(['isDown', 'isKeyRevoked'])('is not called invalid when %s', async (failure) => {
    store[failure] = true;

    const result = await verify(sellGame());

    expect(result).toMatchObject({ errorCode: 'purchasesUnavailable', entitlements: NOTHING });
  });

  test('that a newer subscription replaced grants nothing', async () => {
    const oldReceipt = sellPass();
    await verify(sellPass({ linkedPurchaseToken: oldReceipt.token }));

    const { entitlements } = await verify(oldReceipt, { allowTransfer: true });

    expect(entitlements).toEqual(NOTHING);
  });
});

describe('a notification', () => {
  test('of a voided purchase locks the game', async () => {
    const { token } = sellGame();
    const { client } = await verify({ productId: 'game.ginrummy', token });
    sellGame(1, token);

    await notify({ voidedPurchaseNotification: { purchaseToken: token, productType: 2 } });

    expect(await getEntitlements(client)).toEqual(NOTHING);
  });

  test('of a renewal extends the pass', async () => {
    const receipt = sellPass();
    const { client } = await verify(receipt);
    sellPass({ token: receipt.token, expiryTime: FEBRUARY_10 });

    await notify({
      subscriptionNotification: { notificationType: 2, purchaseToken: receipt.token },
    });

    expect((await getEntitlements(client)).pass.expiresAt).toBe(Date.parse(FEBRUARY_10));
  });

  test('of a replacing subscription gives it to the holder of the old one', async () => {
    const oldReceipt = sellPass();
    const { client } = await verify(oldReceipt);
    const { token } = sellPass({ linkedPurchaseToken: oldReceipt.token, expiryTime: FEBRUARY_10 });

    await notify({ subscriptionNotification: { notificationType: 4, purchaseToken: token } });

    expect((await getEntitlements(client)).pass.expiresAt).toBe(Date.parse(FEBRUARY_10));
  });

  test('that precedes the receipt leaves the purchase to its buyer', async () => {
    const receipt = sellGame();
    await notify({
      oneTimeProductNotification: { purchaseToken: receipt.token, sku: receipt.productId },
    });

    const { entitlements } = await verify(receipt);

    expect(entitlements.gameIds).toEqual(['ginRummy']);
  });

  test('that is a test is acknowledged', async () => {
    expect((await notify({ testNotification: { version: '1.0' } })).status).toBe(200);
  });

  test.each([
    ['account', { email: 'other@project.iam.gserviceaccount.com' }],
    ['audience', { aud: 'https://other.example' }],
    ['issuer', { iss: 'https://other.example' }],
  ])('with a token of another %s is refused', async (_, claims) => {
    expect((await notify({ testNotification: {} }, claims)).status).toBe(401);
  });

  test('without a token is refused', async () => {
    const { body } = await store.createPush({ testNotification: {} });
    const url = `${fixture.url}/store-notifications/google`;

    expect((await sendRequest(url, { method: 'POST', body })).status).toBe(401);
  });
});

test('a malformed push token or purchase token is refused with a 4xx', async () => {
  const { body } = await store.createPush({ testNotification: {} });
  const url = `${fixture.url}/store-notifications/google`;
  const client = await fixture.signIn();

  const property = fc.asyncProperty(junkToken, async (token) => {
    const headers = { Authorization: `Bearer ${token.replace(/[^!-~]/g, '')}` };
    const notification = await sendRequest(url, { method: 'POST', body, headers });
    const request = { store: 'google', productId: 'game.spades', token };
    const receipt = await client.request('POST', '/entitlements/verify', request);
    expect(`${notification.status} ${receipt.status}`).toMatch(/^4\d\d 4\d\d$/);
  });

  await fc.assert(property, FUZZ_PARAMETERS);
});
