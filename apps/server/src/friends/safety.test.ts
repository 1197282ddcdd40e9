import { REPORT_NOTE_MAX_LENGTH } from '@card-table/protocol';
import { createEmail, signInWithEmail } from '../../test/accounts';
import { blockPlayer, listFriends, makeFriends, sendFriendRequest } from '../../test/friends';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

const NO_FRIENDS = { friends: [], incomingRequests: [], outgoingRequests: [] };

async function seatTogether(host, guest) {
  await guest.join(await host.createTable({ gameId: 'war' }));
  return [host, guest];
}

async function seatAccounts() {
  return seatTogether(await server.signInAccount(), await server.signInAccount());
}

async function createBlock() {
  const [blocker, blocked] = await seatAccounts();
  await blockPlayer(blocker, blocked);
  return { blocker, blocked };
}

async function listBlocks(client) {
  return (await client.requestBody('GET', '/blocks')).players;
}

function report(reporter, reported, fields = {}) {
  const body = { userId: reported.user.id, reason: 'harassment', ...fields };
  return reporter.request('POST', '/player-reports', body);
}

function listReports(reported) {
  return server.database
    .selectFrom('player_reports')
    .selectAll()
    .where('reported_id', '=', reported.user.id)
    .execute();
}

describe('a block', () => {
  test('is listed only for the user who made it', async () => {
    const { blocker, blocked } = await createBlock();

    expect(await listBlocks(blocker)).toEqual([blocked.user]);
    expect(await listBlocks(blocked)).toEqual([]);
  });

  test('ends the friendship', async () => {
    const [blocker, blocked] = await seatAccounts();
    await makeFriends(blocker, blocked);

    await blockPlayer(blocker, blocked);

    expect(await listFriends(blocked)).toEqual(NO_FRIENDS);
  });

  test('makes both codes get the reply of an unknown code', async () => {
    const { blocker, blocked } = await createBlock();

    const unknownReply = await blocked.request('POST', '/friends/requests', { code: 'AAAAAAAA' });

    expect(unknownReply.body.error?.code).toBe('playerNotFound');
    expect(await sendFriendRequest(blocked, blocker)).toEqual(unknownReply);
    expect(await sendFriendRequest(blocker, blocked)).toEqual(unknownReply);
  });

  test('counts a look-up as failed, like an unknown code', async () => {
    await server.restart({ variables: { FAILED_LOOKUPS_PER_MINUTE: '1' } });
    const { blocker, blocked } = await createBlock();
    await sendFriendRequest(blocked, blocker);

    expect((await sendFriendRequest(blocked, blocker)).body.error?.code).toBe('rateLimited');
  });

  test('refuses a request at the table as it would for a guest', async () => {
    const { blocker, blocked } = await createBlock();

    const response = await blocked.request('POST', '/friends/requests', {
      userId: blocker.user.id,
    });

    expect(response.body.error).toEqual({ code: 'playerNotFound', params: {} });
  });

  test('sends the blocked user no event', async () => {
    const [blocker, blocked] = await seatAccounts();
    await blocked.openSocket();

    await blockPlayer(blocker, blocked);
    await server.receiveEvents();

    expect(blocked.socket.listMessages('friends-changed')).toEqual([]);
  });

  test('leaves no request when both are concurrent', async () => {
    const [blocker, blocked] = await seatAccounts();

    await Promise.all([
      blocked.request('POST', '/friends/requests', { userId: blocker.user.id }),
      blockPlayer(blocker, blocked),
    ]);

    expect(await listFriends(blocker)).toEqual(NO_FRIENDS);
  });

  test('once lifted allows a request', async () => {
    const { blocker, blocked } = await createBlock();

    await blocker.requestBody('DELETE', `/blocks/${blocked.user.id}`);

    expect((await sendFriendRequest(blocked, blocker)).body.status).toBe('pending');
  });

  test('cannot be lifted by the blocked user', async () => {
    const { blocker, blocked } = await createBlock();

    await blocked.request('DELETE', `/blocks/${blocker.user.id}`);
    await blocked.request('DELETE', `/blocks/${blocked.user.id}`);

    expect(await listBlocks(blocker)).toEqual([blocked.user]);
  });

  test('is open to a guest after the opponent has left the match', async () => {
    const { host, guest } = await server.startMatch();
    await host.post('leave');

    await blockPlayer(guest, host);

    expect(await listBlocks(guest)).toEqual([host.user]);
  });

  test('by a guest passes to their account, and ends its friendship', async () => {
    const email = createEmail();
    const [blocked, guest] = await seatTogether(
      await server.signInAccount(),
      await server.signIn(),
    );
    await makeFriends(await server.signInAccount({}, email), blocked);
    await blockPlayer(guest, blocked);

    const account = await signInWithEmail(guest, email);

    expect(await listBlocks(account)).toEqual([blocked.user]);
    expect(await listFriends(account)).toEqual(NO_FRIENDS);
  });

  test('of a guest follows them into their account', async () => {
    const email = createEmail();
    await server.signInAccount({}, email);
    const { host, guest } = await server.createLobby();
    await blockPlayer(host, guest);

    const account = await signInWithEmail(guest, email);

    expect(await listBlocks(host)).toEqual([account.user]);
  });
});

describe('a report', () => {
  test("by a guest stores the reason, the note and the player's name", async () => {
    const { host, guest } = await server.createLobby();

    await report(guest, host, { note: ' Spammed emojis ' });

    expect(await listReports(host)).toMatchObject([
      {
        reporter_id: guest.user.id,
        reported_name: host.user.displayName,
        reason: 'harassment',
        note: 'Spammed emojis',
        status: 'open',
      },
    ]);
  });

  test("replaces the reporter's earlier one", async () => {
    const { host, guest } = await server.createLobby();
    await report(guest, host);

    await report(guest, host, { reason: 'cheating' });

    expect(await listReports(host)).toMatchObject([{ reason: 'cheating' }]);
  });

  test('with too long a note is refused', async () => {
    const { host, guest } = await server.createLobby();

    const response = await report(guest, host, { note: 'x'.repeat(REPORT_NOTE_MAX_LENGTH + 1) });

    expect(response.body.error).toMatchObject({
      code: 'invalidRequest',
      params: { field: 'note' },
    });
  });

  test('beyond the limit says when to try again', async () => {
    await server.restart({ variables: { REPORTS_PER_HOUR: '1' } });
    const { host, guest } = await server.createLobby();
    await report(guest, host);

    expect((await report(guest, host)).body.error).toEqual({
      code: 'rateLimited',
      params: { retryAfterSeconds: expect.any(Number) },
    });
  });
});

test.each([
  ['/blocks', {}],
  ['/player-reports', { reason: 'other' }],
])('%s refuses a stranger and the caller', async (path, fields) => {
  const { host } = await server.createLobby();
  const stranger = await server.signIn();

  const responses = await Promise.all(
    [stranger, host].map(({ user }) => host.request('POST', path, { userId: user.id, ...fields })),
  );

  expect(responses.map(({ body }) => body.error?.code)).toEqual([
    'playerNotFound',
    'playerNotFound',
  ]);
});
