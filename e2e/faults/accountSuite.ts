import { CLOSE_CODES } from '@card-table/protocol';
import assert from 'node:assert/strict';
import { setRole } from '../../apps/server/src/moderation/roles';
import { createEmail } from '../../apps/server/test/accounts';
import { listFriends } from '../../apps/server/test/friends';
import { createFriends, signInAccount, signInOnBothServers, waitForMessage } from './clients';
import { countAcceptedEmojis, DEFAULT_EMOJIS_PER_MINUTE } from './rateLimits';
import type { Suite } from './suite';
import { waitUntil } from './waitUntil';

export const accountSuite: Suite = {
  name: 'Accounts on two servers',
  serverCount: 2,
  tests: {
    async 'a friend on the other server is announced as online'(deployment) {
      const { friend, observer } = await createFriends(deployment);

      await friend.openSocket();

      await waitForMessage(
        observer.socket,
        (message) => message.type === 'friend-status' && message.isOnline,
      );
    },

    async 'a friend on the other server is listed as online'(deployment) {
      const { friend, observer } = await createFriends(deployment);

      await (await friend.openSocket()).ping();

      assert.equal((await listFriends(observer)).friends[0]?.isOnline, true);
    },

    async 'a friend stays online while their device on the other server is'(deployment) {
      const email = createEmail();
      const { friend, observer } = await createFriends(deployment, email);
      const secondDevice = await signInAccount(deployment, 1, email);
      await (await friend.openSocket()).ping();
      await (await secondDevice.openSocket()).ping();
      const countStatuses = (): number => observer.socket.listMessages('friend-status').length;
      await waitUntil('both devices are announced', () => countStatuses() === 2);

      await secondDevice.socket.close();

      await waitUntil('the status is announced again', () => countStatuses() === 3);
      assert.equal(observer.socket.listMessages('friend-status').at(-1)?.isOnline, true);
    },

    async 'an invite reaches the other server'(deployment) {
      const { friend, observer } = await createFriends(deployment);
      await friend.createTable({ gameId: 'hearts' });

      await friend.post('invites', { userId: observer.user.id });

      await waitForMessage(observer.socket, (message) => message.type === 'invite');
    },

    async "a moderator's notice reaches the other server"(deployment) {
      const { friend: reporter, observer: player } = await createFriends(deployment);
      const report = { userId: player.user.id, reason: 'offensiveName' };
      await reporter.requestBody('POST', '/player-reports', report);
      const email = createEmail();
      const moderator = await signInAccount(deployment, 0, email);
      await setRole(deployment.database, email, 'moderator', new Date());

      await moderator.requestBody('POST', `/moderation/players/${player.user.id}/hide`);

      await waitForMessage(player.socket, (message) => message.type === 'notice');
    },

    async 'a rate limit counts the requests to both servers together'(deployment) {
      const [first, second] = await signInOnBothServers(deployment);
      await first.createTable({ gameId: 'hearts' });
      second.tableId = first.tableId;

      assert.equal(await countAcceptedEmojis([first, second]), DEFAULT_EMOJIS_PER_MINUTE);
    },

    async "a sign-out closes the other server's socket"(deployment) {
      const [first, second] = await signInOnBothServers(deployment);
      await second.openSocket();

      await first.requestBody('POST', '/auth/sign-out');

      assert.equal(await second.socket.closeCode, CLOSE_CODES.unauthorized);
    },

    async "a sign-out evicts the other server's cached token"(deployment) {
      const [first, second] = await signInOnBothServers(deployment);
      await second.openSocket();

      await first.requestBody('POST', '/auth/sign-out');

      // The close shows that the revocation has reached the other server.
      await second.socket.closeCode;
      assert.equal((await second.request('GET', '/me')).body.error?.code, 'unauthorized');
    },

    async "a device's new socket replaces its socket on the other server"(deployment) {
      const [first, second] = await signInOnBothServers(deployment);
      await first.openSocket();

      await second.openSocket();

      assert.equal(await first.socket.closeCode, CLOSE_CODES.replaced);
      assert.ok(second.isConnected);
    },
  },
};
