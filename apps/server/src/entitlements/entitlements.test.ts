import { randomUUID } from 'node:crypto';
import { createEmail, signInWithEmail } from '../../test/accounts';
import { createVerifyRequest, getEntitlements, grantGame, grantPass } from '../../test/purchases';
import { ServerFixture } from '../../test/ServerFixture';
import { loadEntitlements } from './access';
import { bindTransaction, savePurchase } from './entitlementRepository';

const fixture = new ServerFixture();

const createReceipt = () => createVerifyRequest('spades');
const sendReceipt = (client, receipt) => client.request('POST', '/entitlements/verify', receipt);
const listGameIds = async (client) => (await getEntitlements(client)).gameIds;

async function getRefusal(client, path, body) {
  return (await client.request('POST', path, body)).body.error?.code;
}

describe('a transaction', () => {
  test('sent twice by its holder is granted once', async () => {
    const [client, receipt] = [await fixture.signIn(), createReceipt()];
    await sendReceipt(client, receipt);

    const { body } = await sendReceipt(client, receipt);

    expect(body.gameIds).toEqual(['spades']);
  });

  test('replayed by another user grants nothing', async () => {
    const [other, receipt] = [await fixture.signIn(), createReceipt()];
    await sendReceipt(await fixture.signIn(), receipt);

    const { body } = await sendReceipt(other, receipt);

    expect([body.error.code, await listGameIds(other)]).toEqual(['purchaseClaimed', []]);
  });

  test('sent by two users at once goes to one', async () => {
    const [clients, receipt] = [[await fixture.signIn(), await fixture.signIn()], createReceipt()];

    await Promise.all(clients.map((client) => sendReceipt(client, receipt)));

    expect((await Promise.all(clients.map(listGameIds))).flat()).toEqual(['spades']);
  });

  test('moves to the user who restores it', async () => {
    const [buyer, other, receipt] = [
      await fixture.signIn(),
      await fixture.signIn(),
      createReceipt(),
    ];
    await sendReceipt(buyer, receipt);

    await sendReceipt(other, { ...receipt, allowTransfer: true });

    expect([await listGameIds(buyer), await listGameIds(other)]).toEqual([[], ['spades']]);
  });

  test('is free again once its holder is deleted', async () => {
    const [buyer, other, receipt] = [
      await fixture.signIn(),
      await fixture.signIn(),
      createReceipt(),
    ];
    await sendReceipt(buyer, receipt);
    await buyer.requestBody('DELETE', '/me');

    await sendReceipt(other, receipt);

    expect(await listGameIds(other)).toEqual(['spades']);
  });

  test('stays refunded when an older answer of the store is saved later', async () => {
    const { id: userId } = (await fixture.signIn()).user;
    const key = { store: 'apple', transactionId: randomUUID() };
    const purchase = { ...key, itemId: 'spades', expiresAt: null, willRenew: false };
    await savePurchase(fixture.database, {
      ...purchase,
      status: 'inactive',
      checkedAt: new Date(2),
    });

    await savePurchase(fixture.database, { ...purchase, status: 'active', checkedAt: new Date(1) });
    await bindTransaction(fixture.database, key, userId, false);

    expect((await loadEntitlements(fixture.database, userId, new Date(3))).gameIds).toEqual([]);
  });
});

test('a guest’s purchases carry into a new account', async () => {
  const guest = await fixture.signIn();
  await grantGame(guest, 'spades');

  expect(await listGameIds(await signInWithEmail(guest))).toEqual(['spades']);
});

test('a guest’s purchases join those of an existing account', async () => {
  const [email, guest] = [createEmail(), await fixture.signIn()];
  await grantGame(await fixture.signInAccount({}, email), 'euchre');
  await grantGame(guest, 'spades');

  expect(await listGameIds(await signInWithEmail(guest, email))).toEqual(['euchre', 'spades']);
});

test('the pass ends at its expiry', async () => {
  const client = await fixture.signIn();
  await grantPass(client, fixture.clock.now() + 1_000);

  fixture.clock.skip(1_000);

  expect((await getEntitlements(client)).pass).toBeNull();
});

test('receipts beyond the hourly limit are refused', async () => {
  await fixture.restart({ variables: { RECEIPTS_PER_HOUR: '1' } });
  const client = await fixture.signIn();
  await sendReceipt(client, createReceipt());

  expect(await getRefusal(client, '/entitlements/verify', createReceipt())).toBe('rateLimited');
});

describe('a server without store credentials', () => {
  beforeEach(() => fixture.restart({ services: { purchaseVerifiers: {} } }));

  test('lists no store', async () => {
    const client = await fixture.signIn();

    expect(await client.requestBody('GET', '/entitlements/stores')).toEqual({ stores: [] });
  });

  test('grants nothing', async () => {
    const client = await fixture.signIn();

    const { body } = await sendReceipt(client, createReceipt());

    expect([body.error.code, await listGameIds(client)]).toEqual(['purchasesUnavailable', []]);
  });
});

describe('access', () => {
  test.each([
    ['/tables', { gameId: 'spades' }, 'gameLocked'],
    ['/tables', { gameId: 'kems', seatCount: 8 }, 'passRequired'],
    ['/tables', { gameId: 'kems', seatCount: 6 }, undefined],
    ['/quick-match', { gameId: 'spades' }, 'gameLocked'],
  ])('without a purchase, %s with %j yields %s', async (path, body, expectedCode) => {
    expect(await getRefusal(await fixture.signIn(), path, body)).toBe(expectedCode);
  });

  test('the pass opens a table of eight', async () => {
    const client = await fixture.signIn();
    await grantPass(client);

    expect(await getRefusal(client, '/tables', { gameId: 'kems', seatCount: 8 })).toBeUndefined();
  });

  test('an owned game opens its quick match', async () => {
    const client = await fixture.signIn();
    await grantGame(client, 'spades');

    expect(await getRefusal(client, '/quick-match', { gameId: 'spades' })).toBeUndefined();
  });

  async function openTableWithExpiringPass() {
    const host = await fixture.signIn();
    await grantPass(host, fixture.clock.now() + 1_000);
    await host.createTable({ gameId: 'spades' });
    await host.post('bots', { botLevel: 'easy' });
    return host;
  }

  test('an expired pass cannot start the table that it opened', async () => {
    const host = await openTableWithExpiringPass();

    fixture.clock.skip(1_000);

    expect((await host.post('start')).body.error.code).toBe('gameLocked');
  });

  test('an expired pass does not interrupt the match', async () => {
    const host = await openTableWithExpiringPass();
    await host.post('start');

    fixture.clock.skip(1_000);
    await host.sendNonce();

    expect((await host.getMatch()).view.phase).toBe('playing');
  });
});

test.each(['/terms', '/privacy'])('%s shows the contact address', async (path) => {
  await fixture.restart({ variables: { CONTACT_EMAIL: 'help@example.com' } });

  const page = await (await fetch(fixture.url + path)).text();

  expect(page).toContain('mailto:help@example.com');
});
