import { CLOSE_CODES } from '@card-table/protocol';
import { createEmail, getAccount, requestCode, signInWithEmail } from '../../test/accounts';
import { isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { createRandomValue, TestClient } from '../../test/TestClient';

const server = new ServerFixture();

async function createAccount() {
  const email = createEmail();
  return { email, account: await server.signInAccount({ displayName: 'Camille' }, email) };
}

async function verifyAs(guest, email) {
  return guest.request('POST', '/auth/verify', { email, code: await requestCode(guest, email) });
}

describe.each([
  ['a new email', async () => createEmail()],
  ['an existing account', async () => (await createAccount()).email],
])('signing in with %s', (_, prepareEmail) => {
  test('keeps the seat and the hand in a match', async () => {
    const { guest } = await server.startMatch({ gameId: 'hearts', seatCount: 4 });
    const { seatIndex, match } = await guest.getState();

    const client = await signInWithEmail(guest, await prepareEmail());

    expect(await client.getState()).toMatchObject({ seatIndex, match: { hand: match.hand } });
  });

  test('keeps the host in charge', async () => {
    const { host } = await server.createLobby();

    const client = await signInWithEmail(host, await prepareEmail());

    expect((await client.getState()).table.hostId).toBe(client.user.id);
  });

  test('records the match under the account when it ends', async () => {
    const { host, guest } = await server.startMatch();
    const client = await signInWithEmail(guest, await prepareEmail());

    await playUntil(server.clock, [host, client], isFinished);

    const results = await server.database.selectFrom('match_results').select('user_id').execute();
    expect(results).toContainEqual({ user_id: client.user.id });
  });

  test("keeps the guest's match history", async () => {
    const { host, guest } = await server.startMatch();
    const { matchId } = await guest.getMatch();
    await guest.post('leave');
    await host.post('leave');

    const client = await signInWithEmail(guest, await prepareEmail());

    expect((await client.request('GET', `/matches/${matchId}`)).status).toBe(200);
  });

  test("revokes the guest's token at once", async () => {
    const guest = await server.signIn();

    await signInWithEmail(guest, await prepareEmail());

    expect((await guest.request('GET', '/me/table')).status).toBe(401);
  });

  test("revokes the guest's device id", async () => {
    const deviceId = createRandomValue();
    const guest = await TestClient.signIn(server, { deviceId });
    const client = await signInWithEmail(guest, await prepareEmail());

    const { user } = await TestClient.signIn(server, { deviceId });

    expect([guest.user.id, client.user.id]).not.toContain(user.id);
  });

  test("closes the guest's socket without unseating the player", async () => {
    const { guest } = await server.createLobby();

    await signInWithEmail(guest, await prepareEmail());

    expect(await guest.socket.closeCode).toBe(CLOSE_CODES.unauthorized);
    expect(guest.socket.listMessages('unseated')).toEqual([]);
  });
});

test("a new email upgrades the guest's own row", async () => {
  const guest = await server.signIn({ displayName: 'Inès' });

  expect((await signInWithEmail(guest)).user).toEqual(guest.user);
});

test('an existing account keeps its own profile', async () => {
  const { email, account } = await createAccount();

  const client = await signInWithEmail(await server.signIn({ displayName: 'Inès' }), email);

  expect(client.user).toEqual(account.user);
});

test('an account leaves its lobby for the seat of the guest', async () => {
  const { email, account } = await createAccount();
  await account.createTable({ gameId: 'war' });
  const { guest } = await server.createLobby();

  await signInWithEmail(guest, email);

  expect((await account.requestBody('GET', '/me/table')).table.id).toBe(guest.tableId);
});

test('an account and a guest in one lobby end up with one seat', async () => {
  const { email, account } = await createAccount();
  const guest = await server.signIn();
  await guest.join(await account.createTable({ gameId: 'war' }));

  await signInWithEmail(guest, email);

  expect((await account.getState()).table).toMatchObject({
    hostId: account.user.id,
    seats: [{ player: null }, { player: account.user }],
  });
});

test('a seated guest is refused, and unchanged, while the account plays another match', async () => {
  const { email, account } = await createAccount();
  await account.createTable({ gameId: 'war' });
  await account.post('start', { botLevel: 'easy' });
  const { guest } = await server.createLobby();

  const { body } = await verifyAs(guest, email);

  expect(body.error.code).toBe('alreadyInMatch');
  expect((await guest.getState()).seatIndex).toBe(1);
});

test('an account that left a match cannot take another seat in it', async () => {
  const { host, guest } = await server.startMatch();
  const email = createEmail();
  await (await signInWithEmail(host, email)).post('leave');

  expect((await verifyAs(guest, email)).body.error.code).toBe('alreadyInMatch');
});

test('an account keeps its own result of a match that it played against the guest', async () => {
  const { host, guest } = await server.startMatch();
  await guest.post('leave');
  await host.post('leave');
  const email = createEmail();
  await signInWithEmail(host, email);
  const resultsQuery = server.database
    .selectFrom('match_results')
    .selectAll()
    .where('user_id', '=', host.user.id);
  const expectedResults = await resultsQuery.execute();

  await signInWithEmail(guest, email);

  expect(await resultsQuery.execute()).toEqual(expectedResults);
});

describe('a player who blocked the guest', () => {
  async function signInAsBlockedGuest() {
    const { email, account } = await createAccount();
    const [blocker, guest] = [await server.signInAccount(), await server.signIn()];
    const [blockerId, now] = [blocker.user.id, new Date()];
    const friendship = { user_a: blockerId, user_b: account.user.id, created_at: now };
    const block = { blocker_id: blockerId, blocked_id: guest.user.id, created_at: now };
    await server.database.insertInto('friendships').values(friendship).execute();
    await server.database.insertInto('blocks').values(block).execute();
    await signInWithEmail(guest, email);
    return { blockerId, accountId: account.user.id };
  }

  test('now blocks the account', async () => {
    const { blockerId, accountId } = await signInAsBlockedGuest();

    const blocks = await server.database
      .selectFrom('blocks')
      .select(['blocker_id', 'blocked_id'])
      .execute();

    expect(blocks).toContainEqual({ blocker_id: blockerId, blocked_id: accountId });
  });

  test('has no friendship with the account', async () => {
    const { blockerId } = await signInAsBlockedGuest();

    const friendships = await server.database.selectFrom('friendships').select('user_a').execute();

    expect(friendships).not.toContainEqual({ user_a: blockerId });
  });
});

test('signing in from one account to another leaves the first intact', async () => {
  const { email, account } = await createAccount();

  await signInWithEmail(account);

  expect((await signInWithEmail(await server.signIn(), email)).user).toEqual(account.user);
});

test('a request repeated after a lost reply opens the same account', async () => {
  const [guest, email] = [await server.signIn(), createEmail()];
  const request = { email, code: await requestCode(guest, email), deviceId: createRandomValue() };
  await guest.request('POST', '/auth/verify', request);

  expect((await guest.requestBody('POST', '/auth/verify', request)).user).toEqual(guest.user);
});

test("a signed-in device id does not open another user's account", async () => {
  const { email } = await createAccount();
  const deviceId = createRandomValue();
  const client = await signInWithEmail(await server.signIn(), createEmail(), deviceId);

  const response = await client.request('POST', '/auth/verify', {
    email,
    code: '000000',
    deviceId,
  });

  expect(response.body.error.code).toBe('codeExpired');
});

test("other players are not sent an account's email or friend code", async () => {
  const { host, guest } = await server.createLobby();
  const { email, friendCode } = await getAccount(await signInWithEmail(guest));

  await host.socket.ping();

  const receivedText = JSON.stringify([await host.getState(), host.socket.messages]);
  expect(receivedText).not.toMatch(new RegExp(`${email}|${friendCode}`));
});

describe('on two devices', () => {
  async function signInTwice() {
    const { email, account } = await createAccount();
    return [account, await server.signInAccount({}, email)];
  }

  test('settings merge key by key', async () => {
    const [phone, tablet] = await signInTwice();

    await phone.request('PATCH', '/me', { settings: { sounds: false } });
    await tablet.request('PATCH', '/me', { settings: { reducedMotion: 'on' } });

    expect((await phone.requestBody('GET', '/me')).settings).toEqual({
      sounds: false,
      reducedMotion: 'on',
    });
  });

  test('sign-out ends only the session that asks', async () => {
    const devices = await signInTwice();

    await devices[0].request('POST', '/auth/sign-out');

    const responses = await Promise.all(devices.map((device) => device.request('GET', '/me')));
    expect(responses).toMatchObject([{ status: 401 }, { status: 200 }]);
  });
});

test("a user's settings do not reach another user", async () => {
  const [first, second] = [await server.signInAccount(), await server.signInAccount()];

  await first.request('PATCH', '/me', { settings: { sounds: false } });

  expect((await second.requestBody('GET', '/me')).settings).toEqual({});
});

test.each([{ role: 'moderator' }, { email: 'ana@example.com' }, { settings: { unknown: true } }])(
  'PATCH /me refuses %j',
  async (body) => {
    const client = await server.signInAccount();

    expect((await client.request('PATCH', '/me', body)).status).toBe(400);
  },
);
