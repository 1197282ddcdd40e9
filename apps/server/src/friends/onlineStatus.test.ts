import { HEARTBEAT_TIMEOUT_MS } from '@card-table/protocol';
import { createEmail } from '../../test/accounts';
import { listFriends, makeFriends, sendFriendRequest } from '../../test/friends';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

async function createObservedFriend() {
  const email = createEmail();
  const [observer, friend] = await Promise.all([
    server.signInAccount(),
    server.signInAccount({}, email),
  ]);
  await makeFriends(observer, friend);
  await observer.openSocket();
  return { observer, friend, email };
}

function waitForStatus(observer, isOnline) {
  return observer.socket.waitForMessage(
    (message) => message.type === 'friend-status' && message.isOnline === isOnline,
  );
}

test('a friend who opens a socket is announced and listed as online', async () => {
  const { observer, friend } = await createObservedFriend();

  await friend.openSocket();

  expect(await waitForStatus(observer, true)).toMatchObject({ userId: friend.user.id });
  expect((await listFriends(observer)).friends).toMatchObject([{ isOnline: true }]);
});

test('a friend who closes their socket is announced and listed as offline', async () => {
  const { observer, friend } = await createObservedFriend();
  await friend.openSocket();

  await friend.socket.close();

  expect(await waitForStatus(observer, false)).toMatchObject({ userId: friend.user.id });
  expect((await listFriends(observer)).friends).toMatchObject([{ isOnline: false }]);
});

test('a friend whose socket falls silent goes offline', async () => {
  const { observer, friend } = await createObservedFriend();
  await friend.openSocket();

  await server.clock.advance(HEARTBEAT_TIMEOUT_MS / 2);
  await observer.socket.ping();
  await server.clock.advance(HEARTBEAT_TIMEOUT_MS / 2);

  expect(await waitForStatus(observer, false)).toMatchObject({ userId: friend.user.id });
});

test('a friend stays online while their second device is connected', async () => {
  const { observer, friend, email } = await createObservedFriend();
  await friend.openSocket();
  await (await server.signInAccount({}, email)).openSocket();

  await friend.socket.close();

  expect((await listFriends(observer)).friends).toMatchObject([{ isOnline: true }]);
});

test("a request does not reveal its recipient's status", async () => {
  const [sender, recipient] = await Promise.all([server.signInAccount(), server.signInAccount()]);
  await sendFriendRequest(sender, recipient);
  await sender.openSocket();

  await (await recipient.openSocket()).ping();
  await sender.socket.ping();

  expect(sender.socket.listMessages('friend-status')).toEqual([]);
});
