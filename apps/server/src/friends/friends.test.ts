import { formatFriendCode, MAX_FRIEND_COUNT } from '@card-table/protocol';
import { sql } from 'kysely';
import { getAccount } from '../../test/accounts';
import { listFriends, makeFriends, sendFriendRequest } from '../../test/friends';
import { ServerFixture } from '../../test/ServerFixture';
import { sendRequest } from '../../test/TestClient';

const server = new ServerFixture();

const NO_FRIENDS = { friends: [], incomingRequests: [], outgoingRequests: [] };
const NEW_RECORD = { winCount: 0, lossCount: 0, streak: 0 };

function signInPair() {
  return Promise.all([server.signInAccount(), server.signInAccount()]);
}

async function createFriends() {
  const [first, second] = await signInPair();
  await makeFriends(first, second);
  return [first, second];
}

function addByCode(client, code) {
  return client.request('POST', '/friends/requests', { code });
}

async function addAtTable(host, guest) {
  await guest.join(await host.createTable({ gameId: 'war' }));
  return host.request('POST', '/friends/requests', { userId: guest.user.id });
}

describe('a request', () => {
  test('is outgoing for its sender and incoming for its recipient', async () => {
    const [sender, recipient] = await signInPair();

    const response = await sendFriendRequest(sender, recipient);

    expect(response.body).toEqual({ player: recipient.user, status: 'pending' });
    expect(await listFriends(sender)).toEqual({
      ...NO_FRIENDS,
      outgoingRequests: [recipient.user],
    });
    expect(await listFriends(recipient)).toEqual({
      ...NO_FRIENDS,
      incomingRequests: [sender.user],
    });
  });

  test('takes the code from a share message in lowercase', async () => {
    const [sender, recipient] = await signInPair();
    await server.database
      .updateTable('users')
      .set({ friend_code: 'K7QM2XPA' })
      .where('id', '=', recipient.user.id)
      .execute();

    const response = await addByCode(sender, 'add me! my friend code is k7qm-2xpa.');

    expect(response.body.player).toEqual(recipient.user);
  });

  test('sent twice is stored once', async () => {
    const [sender, recipient] = await signInPair();

    await sendFriendRequest(sender, recipient);
    await sendFriendRequest(sender, recipient);

    expect(await listFriends(recipient)).toEqual({
      ...NO_FRIENDS,
      incomingRequests: [sender.user],
    });
  });

  test("reaches the recipient's socket", async () => {
    const [sender, recipient] = await signInPair();
    await recipient.openSocket();

    await sendFriendRequest(sender, recipient);
    await server.receiveEvents();

    expect(recipient.socket.listMessages('friends-changed')).toHaveLength(1);
  });

  test('once accepted makes two friends with an empty record', async () => {
    const [first, second] = await createFriends();

    const friend = { isOnline: false, headToHead: NEW_RECORD };
    expect((await listFriends(first)).friends).toEqual([{ ...second.user, ...friend }]);
    expect((await listFriends(second)).friends).toEqual([{ ...first.user, ...friend }]);
  });

  test('cannot be accepted by its sender', async () => {
    const [sender, recipient] = await signInPair();
    await sendFriendRequest(sender, recipient);

    const response = await sender.request('POST', `/friends/requests/${recipient.user.id}/accept`);

    expect(response.body.error?.code).toBe('friendRequestNotFound');
  });

  test('can be declined', async () => {
    const [sender, recipient] = await signInPair();
    await sendFriendRequest(sender, recipient);

    await recipient.requestBody('DELETE', `/friends/requests/${sender.user.id}`);

    expect(await listFriends(sender)).toEqual(NO_FRIENDS);
  });

  test('can be cancelled', async () => {
    const [sender, recipient] = await signInPair();
    await sendFriendRequest(sender, recipient);

    await sender.requestBody('DELETE', `/friends/requests/${recipient.user.id}`);

    expect(await listFriends(recipient)).toEqual(NO_FRIENDS);
  });

  test('cancelled after its acceptance leaves the friendship', async () => {
    const [sender, recipient] = await createFriends();

    await sender.requestBody('DELETE', `/friends/requests/${recipient.user.id}`);

    expect((await listFriends(sender)).friends).toHaveLength(1);
  });

  test('to a friend is refused', async () => {
    const [first, second] = await createFriends();

    expect((await sendFriendRequest(second, first)).body.error?.code).toBe('alreadyFriends');
  });

  test("to the sender's own code is refused", async () => {
    const sender = await server.signInAccount();

    expect((await sendFriendRequest(sender, sender)).body.error?.code).toBe('ownFriendCode');
  });

  test('to a player at the same table needs no code', async () => {
    const [host, guest] = await signInPair();

    expect((await addAtTable(host, guest)).body).toEqual({ player: guest.user, status: 'pending' });
  });

  test('to a player without an account is refused', async () => {
    const response = await addAtTable(await server.signInAccount(), await server.signIn());

    expect(response.body.error?.code).toBe('playerNotFound');
  });

  test('beyond MAX_FRIEND_COUNT is refused', async () => {
    const [sender, recipient] = await signInPair();
    await sql`
      with others as (
        insert into users (display_name, avatar_id, created_at, last_seen_at)
        select 'Player', 'fox', now(), now() from generate_series(1, ${MAX_FRIEND_COUNT})
        returning id
      )
      insert into friendships (user_a, user_b, status, created_at)
      select id, ${sender.user.id}, 'accepted', now() from others
    `.execute(server.database);

    expect((await sendFriendRequest(sender, recipient)).body.error).toEqual({
      code: 'friendLimitReached',
      params: { max: MAX_FRIEND_COUNT },
    });
  });
});

describe('crossed requests', () => {
  test('make one friendship', async () => {
    const [first, second] = await signInPair();
    await sendFriendRequest(first, second);

    const response = await sendFriendRequest(second, first);

    expect(response.body.status).toBe('accepted');
    expect(await listFriends(first)).toMatchObject({ ...NO_FRIENDS, friends: [second.user] });
  });

  test('make one friendship when they are concurrent', async () => {
    const pairs = await Promise.all(Array.from({ length: 6 }, signInPair));

    for (const [first, second] of pairs) {
      const [firstAccount, secondAccount] = await Promise.all([first, second].map(getAccount));
      const responses = await Promise.all([
        addByCode(first, secondAccount.friendCode),
        addByCode(second, firstAccount.friendCode),
      ]);

      expect(responses.map(({ body }) => body.status).sort()).toEqual(['accepted', 'pending']);
      expect(await listFriends(first)).toMatchObject({ ...NO_FRIENDS, friends: [second.user] });
    }
  });
});

test('a removal ends the friendship for both', async () => {
  const [first, second] = await createFriends();

  await second.requestBody('DELETE', `/friends/${first.user.id}`);

  expect(await Promise.all([first, second].map(listFriends))).toEqual([NO_FRIENDS, NO_FRIENDS]);
});

test("deleting an account removes it from its friends' lists", async () => {
  const [first, second] = await createFriends();

  await second.requestBody('DELETE', '/me');

  expect(await listFriends(first)).toEqual(NO_FRIENDS);
});

test("deleting an account is announced on its friends' sockets", async () => {
  const [first, second] = await createFriends();
  await first.openSocket();

  await second.requestBody('DELETE', '/me');
  await server.receiveEvents();

  expect(first.socket.listMessages('friends-changed')).toHaveLength(1);
});

describe('rate limits', () => {
  test('failed look-ups block even a valid code', async () => {
    await server.restart({ variables: { FAILED_LOOKUPS_PER_MINUTE: '2' } });
    const [sender, recipient] = await signInPair();
    await addByCode(sender, 'AAAAAAAA');
    await addByCode(sender, 'BBBBBBBB');

    expect((await sendFriendRequest(sender, recipient)).body.error?.code).toBe('rateLimited');
  });

  test('a successful look-up does not count as failed', async () => {
    await server.restart({ variables: { FAILED_LOOKUPS_PER_MINUTE: '1' } });
    const [sender, recipient] = await signInPair();
    const code = formatFriendCode((await getAccount(recipient)).friendCode);
    await addByCode(sender, code);

    expect((await addByCode(sender, code)).status).toBe(200);
  });

  test('requests are limited per user', async () => {
    await server.restart({ variables: { FRIEND_REQUESTS_PER_HOUR: '1' } });
    const [sender, recipient] = await signInPair();
    await sendFriendRequest(sender, recipient);

    expect((await sendFriendRequest(sender, recipient)).body.error?.code).toBe('rateLimited');
  });
});

describe('access', () => {
  test('every route needs a session', async () => {
    const paths = ['/friends', '/friends/requests', '/blocks', '/player-reports'];

    const responses = await Promise.all(paths.map((path) => sendRequest(server.url + path)));

    expect(responses.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
  });

  test('a guest has no friend list', async () => {
    const response = await (await server.signIn()).request('GET', '/friends');

    expect(response.body.error?.code).toBe('accountRequired');
  });

  test('a user id alone cannot be sent a request', async () => {
    const [sender, stranger] = await signInPair();

    const response = await sender.request('POST', '/friends/requests', {
      userId: stranger.user.id,
    });

    expect(response.body.error?.code).toBe('playerNotFound');
  });

  test("a third user can neither read nor change two others' friendship or request", async () => {
    const [owner, friend] = await createFriends();
    const [requester, stranger] = await signInPair();
    await sendFriendRequest(requester, owner);
    const expectedList = await listFriends(owner);

    for (const { user } of [owner, friend, requester]) {
      await stranger.request('POST', `/friends/requests/${user.id}/accept`);
      await stranger.request('DELETE', `/friends/requests/${user.id}`);
      await stranger.request('DELETE', `/friends/${user.id}`);
    }

    expect(await listFriends(owner)).toEqual(expectedList);
    expect(await listFriends(stranger)).toEqual(NO_FRIENDS);
  });
});
