import fc from 'fast-check';
import { createAppleSigner } from '../../test/appleSigner';
import { FUZZ_PARAMETERS, junkToken } from '../../test/fuzz/junk';
import { LocalAppStore } from '../../test/LocalAppStore';
import { startLocalHttpServer } from '../../test/localHttpServer';
import { getEntitlements } from '../../test/purchases';
import { ServerFixture } from '../../test/ServerFixture';
import { sendRequest } from '../../test/TestClient';
import { AppleVerifier } from './AppleVerifier';

const NOTHING = { gameIds: [], pass: null };
const JANUARY_10 = Date.UTC(2030, 0, 10);
const FEBRUARY_10 = Date.UTC(2030, 1, 10);
const DAY_MS = 24 * 3_600_000;

const store = new LocalAppStore();
const purchaseVerifiers = {};
let storeServer;

beforeAll(async () => {
  storeServer = await startLocalHttpServer(store.app);
  purchaseVerifiers.apple = new AppleVerifier(store.config, {
    Production: `${storeServer.origin}/Production`,
    Sandbox: `${storeServer.origin}/Sandbox`,
  });
});
afterAll(() => storeServer.stop());
beforeEach(() => {
  store.isDown = false;
});

const fixture = new ServerFixture({
  services: { purchaseVerifiers },
  variables: { LOG_LEVEL: 'silent' },
});

const sellGame = (fields = {}) => store.sell({ productId: 'game.spades', ...fields });
const sellPass = (fields = {}) =>
  store.sell({
    productId: 'pass.monthly',
    expiresDate: JANUARY_10,
    status: 1,
    autoRenewStatus: 1,
    ...fields,
  });

function sendReceipt(client, productId, token) {
  return client.request('POST', '/entitlements/verify', { store: 'apple', productId, token });
}

async function verify(transaction, signer = store.signer) {
  const client = await fixture.signIn();
  const { body } = await sendReceipt(client, transaction.productId, await signer.sign(transaction));
  return { client, errorCode: body.error?.code, entitlements: await getEntitlements(client) };
}

function notify(body) {
  return sendRequest(`${fixture.url}/store-notifications/apple`, { method: 'POST', body });
}

describe('a signed transaction', () => {
  test.each(['Production', 'Sandbox'])('from %s grants its game', async (environment) => {
    const { entitlements } = await verify(sellGame({ environment }));

    expect(entitlements.gameIds).toEqual(['spades']);
  });

  test('grants the pass until its expiry date', async () => {
    const { entitlements } = await verify(sellPass());

    expect(entitlements.pass).toEqual({ expiresAt: JANUARY_10, willRenew: true });
  });

  test('grants the pass through the billing grace period', async () => {
    const fields = { status: 4, expiresDate: 1, gracePeriodExpiresDate: JANUARY_10 };

    const { entitlements } = await verify(sellPass(fields));

    expect(entitlements.pass.expiresAt).toBe(JANUARY_10);
  });

  test('grants the signed product, not the one that the request names', async () => {
    const client = await fixture.signIn();

    const { body } = await sendReceipt(client, 'pass.monthly', await store.signer.sign(sellGame()));

    expect(body).toEqual({ gameIds: ['spades'], pass: null });
  });

  test('under another root certificate grants nothing', async () => {
    const result = await verify(sellGame(), createAppleSigner());

    expect(result).toMatchObject({ errorCode: 'receiptInvalid', entitlements: NOTHING });
  });

  test('with an altered payload is refused', async () => {
    const [header, , signature] = (await store.signer.sign(sellGame())).split('.');
    const payload = Buffer.from(JSON.stringify(sellPass())).toString('base64url');
    const token = [header, payload, signature].join('.');

    const { body } = await sendReceipt(await fixture.signIn(), 'pass.monthly', token);

    expect(body.error.code).toBe('receiptInvalid');
  });

  test.each([
    ['of another app', { bundleId: 'com.example.other' }],
    ['from Xcode', { environment: 'Xcode' }],
  ])('%s grants nothing', async (_, fields) => {
    const result = await verify(sellGame(fields));

    expect(result).toMatchObject({ errorCode: 'receiptInvalid', entitlements: NOTHING });
  });

  test('that Apple does not know grants nothing', async () => {
    const result = await verify({ ...sellGame(), originalTransactionId: '1' });

    expect(result).toMatchObject({ errorCode: 'receiptInvalid', entitlements: NOTHING });
  });

  test('from before a refund grants nothing', async () => {
    const transaction = sellGame();
    const receipt = { ...transaction };
    transaction.revocationDate = Date.now();

    const result = await verify(receipt);

    expect(result).toMatchObject({ errorCode: 'purchaseInactive', entitlements: NOTHING });
  });

  test.each([
    ['expired', 2],
    ['unpaid', 3],
    ['revoked', 5],
  ])('of an %s subscription grants nothing', async (_, status) => {
    const result = await verify(sellPass({ status }));

    expect(result).toMatchObject({ errorCode: 'purchaseInactive', entitlements: NOTHING });
  });

  test('grants nothing while Apple is down', async () => {
    store.isDown = true;

    const result = await verify(sellGame());

    expect(result).toMatchObject({ errorCode: 'purchasesUnavailable', entitlements: NOTHING });
  });
});

test('a receipt of the fake store is refused', async () => {
  const { body } = await sendReceipt(await fixture.signIn(), 'game.spades', 'fake:1:');

  expect(body.error.code).toBe('receiptInvalid');
});

test('a renewal whose notification was lost is found at the next read', async () => {
  const transaction = sellPass();
  const { client } = await verify(transaction);
  transaction.expiresDate = FEBRUARY_10;

  fixture.clock.skip(10 * DAY_MS);

  expect((await getEntitlements(client)).pass.expiresAt).toBe(FEBRUARY_10);
});

describe('a notification', () => {
  async function buyAndRefund() {
    const transaction = sellGame();
    const { client } = await verify(transaction);
    transaction.revocationDate = Date.now();
    return { client, transaction, body: await store.createNotification('REFUND', transaction) };
  }

  test('of a refund locks the game', async () => {
    const { client, body } = await buyAndRefund();

    await notify(body);

    expect(await getEntitlements(client)).toEqual(NOTHING);
  });

  test('of a renewal extends the pass', async () => {
    const transaction = sellPass();
    const { client } = await verify(transaction);
    transaction.expiresDate = FEBRUARY_10;

    await notify(await store.createNotification('DID_RENEW', transaction));

    expect((await getEntitlements(client)).pass.expiresAt).toBe(FEBRUARY_10);
  });

  test('of a renewal that arrives after the refund does not restore the pass', async () => {
    const transaction = sellPass();
    const { client } = await verify(transaction);
    const body = await store.createNotification('DID_RENEW', transaction);
    transaction.status = 5;

    await notify(body);

    expect(await getEntitlements(client)).toEqual(NOTHING);
  });

  test('that repeats is acknowledged without asking Apple again', async () => {
    const { body } = await buyAndRefund();
    await notify(body);
    store.requestCount = 0;

    const { status } = await notify(body);

    expect([status, store.requestCount]).toEqual([200, 0]);
  });

  test('that failed while Apple was down applies when it repeats', async () => {
    const { client, body } = await buyAndRefund();
    store.isDown = true;
    await notify(body);
    store.isDown = false;

    await notify(body);

    expect(await getEntitlements(client)).toEqual(NOTHING);
  });

  test('under another root certificate is refused', async () => {
    const body = await store.createNotification('REFUND', sellGame(), createAppleSigner());

    expect((await notify(body)).status).toBe(401);
  });

  test.each([
    [30_000, 200],
    [70_000, 413],
  ])('of %i bytes gets status %i', async (byteCount, expectedStatus) => {
    const body = await store.createNotification('REFUND', sellGame());

    const { status } = await notify(JSON.stringify(body).padEnd(byteCount));

    expect(status).toBe(expectedStatus);
  });
});

test('a malformed notification or receipt is refused with a 4xx', async () => {
  const client = await fixture.signIn();

  const property = fc.asyncProperty(junkToken, async (token) => {
    const notification = await notify({ signedPayload: token });
    const receipt = await sendReceipt(client, 'game.spades', token);
    expect(`${notification.status} ${receipt.status}`).toMatch(/^4\d\d 4\d\d$/);
  });

  await fc.assert(property, FUZZ_PARAMETERS);
});
