import { createEmail } from '../../test/accounts';
import { FakeNotifier } from '../../test/fakeNotifier';
import { blockPlayer, makeFriends, sendFriendRequest } from '../../test/friends';
import { ServerFixture } from '../../test/ServerFixture';
import { INVITE_RETENTION_MS, RESEND_INTERVAL_MS } from './inviteRepository';

const TOKEN = 'ExponentPushToken[phone]';

const notifier = new FakeNotifier();
const server = new ServerFixture({ services: { notifier } });
let host;
let friend;
let friendEmail;
let code;

beforeEach(async () => {
  notifier.messages.length = 0;
  notifier.isFailing = false;
  friendEmail = createEmail();
  host = await server.signInAccount({ displayName: 'Luca' });
  friend = await server.signInAccount({ displayName: 'Camille' }, friendEmail);
  await makeFriends(host, friend);
  code = await host.createTable({ gameId: 'war' });
});

const sendInvite = (recipient = friend) => host.post('invites', { userId: recipient.user.id });
const listInbox = async (client = friend) => (await client.requestBody('GET', '/inbox')).invites;
const acceptInvite = (client = friend) =>
  client.request('POST', '/inbox/accept', { tableCode: code });
const registerToken = (client = friend, token = TOKEN) =>
  client.request('POST', '/me/push-token', { token });

describe('sending', () => {
  test('puts an unread invite in the inbox of a friend who has no push token', async () => {
    await sendInvite();

    expect(await listInbox()).toEqual([
      {
        id: expect.any(String),
        sender: host.user,
        tableCode: code,
        gameId: 'war',
        status: 'open',
        isRead: false,
        sentAt: new Date(server.clock.now()).toISOString(),
      },
    ]);
  });

  test('reaches an open socket', async () => {
    await friend.openSocket();
    await sendInvite();
    await server.receiveEvents();

    expect(friend.socket.listMessages('invite')).toEqual([
      { type: 'invite', sender: host.user, tableCode: code, gameId: 'war' },
    ]);
  });

  test('refuses a recipient who has not accepted a friend request', async () => {
    const stranger = await server.signInAccount();
    await sendFriendRequest(host, stranger);

    expect((await sendInvite(stranger)).body.error.code).toBe('notFriends');
  });

  test('refuses a recipient who has blocked the sender', async () => {
    await blockPlayer(friend, host);

    expect((await sendInvite()).body.error.code).toBe('notFriends');
  });

  test('refuses a sender who has no seat at the table', async () => {
    friend.tableId = host.tableId;
    const { body } = await friend.post('invites', { userId: host.user.id });

    expect(body.error.code).toBe('notMember');
  });

  test('refuses a full table', async () => {
    await host.post('bots', { botLevel: 'easy' });

    expect((await sendInvite()).body.error.code).toBe('tableFull');
  });

  test('says when to try again past the rate limit', async () => {
    await server.restart({ variables: { INVITES_PER_HOUR: '1' } });
    await sendInvite();

    expect((await sendInvite()).body.error.params.retryAfterSeconds).toBeGreaterThan(0);
  });
});

describe('the inbox', () => {
  beforeEach(() => sendInvite());

  test('accepting seats the recipient', async () => {
    await acceptInvite();

    expect((await host.getState()).table.seats[1].player).toEqual(friend.user);
  });

  test('accepting says that the table has closed', async () => {
    await host.post('leave');

    expect((await acceptInvite()).body.error.code).toBe('tableClosed');
  });

  test.each([
    ['joined', () => friend.join(code)],
    ['full', () => host.post('bots', { botLevel: 'easy' })],
    ['started', () => host.post('start', { botLevel: 'easy' })],
    ['closed', () => host.post('leave')],
  ])('reports the status %s', async (status, changeTable) => {
    await changeTable();

    expect(await listInbox()).toMatchObject([{ status }]);
  });

  test('marks an invite as read', async () => {
    const [{ id }] = await listInbox();
    await friend.requestBody('POST', '/inbox/read', { inviteIds: [id] });

    expect(await listInbox()).toMatchObject([{ isRead: true }]);
  });

  test('deletes an invite', async () => {
    const [{ id }] = await listInbox();
    await friend.requestBody('DELETE', `/inbox/${id}`);

    expect(await listInbox()).toEqual([]);
  });

  test('hides the invites of a sender who is then blocked', async () => {
    await blockPlayer(friend, host);

    expect(await listInbox()).toEqual([]);
  });

  test('drops an invite after a week', async () => {
    server.clock.skip(INVITE_RETENTION_MS);
    const newDevice = await server.signInAccount({}, friendEmail);

    expect(await listInbox(newDevice)).toEqual([]);
  });

  test('another user can neither list nor accept the invite', async () => {
    const stranger = await server.signInAccount();

    expect(await listInbox(stranger)).toEqual([]);
    expect((await acceptInvite(stranger)).body.error.code).toBe('inviteNotFound');
  });

  test('another user can neither mark nor delete the invite', async () => {
    const [{ id }] = await listInbox();
    await host.request('POST', '/inbox/read', { inviteIds: [id] });
    await host.request('DELETE', `/inbox/${id}`);

    expect(await listInbox()).toMatchObject([{ id, isRead: false }]);
  });
});

describe('push', () => {
  beforeEach(() => registerToken());

  const listRecipients = () => notifier.messages.map((message) => message.to).sort();

  test('carries the title and the table code', async () => {
    await sendInvite();

    expect(notifier.messages).toEqual([
      {
        to: TOKEN,
        title: 'Table invite',
        body: 'Luca invites you to play. Tap to join the table.',
        data: { tableCode: code },
      },
    ]);
  });

  test('uses the language of the recipient', async () => {
    await server.database
      .updateTable('users')
      .set({ language: 'it' })
      .where('id', '=', friend.user.id)
      .execute();
    await sendInvite();

    expect(notifier.messages).toMatchObject([{ title: 'Invito al tavolo' }]);
  });

  test('goes to every device of the account', async () => {
    await registerToken(await server.signInAccount({}, friendEmail), 'ExponentPushToken[tablet]');
    await sendInvite();

    expect(listRecipients()).toEqual([TOKEN, 'ExponentPushToken[tablet]']);
  });

  test('goes only to the latest token of a device', async () => {
    await registerToken(friend, 'ExponentPushToken[new]');
    await sendInvite();

    expect(listRecipients()).toEqual(['ExponentPushToken[new]']);
  });

  test('skips a device that has signed out', async () => {
    await friend.requestBody('POST', '/auth/sign-out');
    await sendInvite();

    expect(listRecipients()).toEqual([]);
  });

  test('skips a token that the push service reported as unregistered', async () => {
    await notifier.unregisterToken(TOKEN);
    await sendInvite();

    expect(listRecipients()).toEqual([]);
  });

  test('is repeated for one table at most once a minute', async () => {
    await sendInvite();
    await sendInvite();
    server.clock.skip(RESEND_INTERVAL_MS);
    await sendInvite();

    expect(notifier.messages).toHaveLength(2);
  });

  test('leaves the invite in the inbox when it fails', async () => {
    await server.restart({ variables: { LOG_LEVEL: 'silent' } });
    notifier.isFailing = true;

    expect((await sendInvite()).status).toBe(204);
    expect(await listInbox()).toMatchObject([{ tableCode: code }]);
  });

  test('refuses a malformed token', async () => {
    expect((await registerToken(friend, 'abc')).body.error.params.field).toBe('token');
  });
});
