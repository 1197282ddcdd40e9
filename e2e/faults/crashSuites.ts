import { getItem } from '@card-table/engine';
import assert from 'node:assert/strict';
import { listFriends } from '../../apps/server/test/friends';
import { createFriends, createLobby, waitForMessage } from './clients';
import { verifyRecovery } from './invariants';
import type { Suite } from './suite';
import { listPlayers, startPlay, waitForMoves } from './tables';

const KILL_COUNT = 20;
const MOVE_COUNT_BETWEEN_KILLS = 3;

export const killSuite: Suite = {
  name: 'SIGKILL',
  serverCount: 1,
  tests: {
    async 'play survives 20 kills of the only server'(deployment) {
      const tables = await startPlay(deployment);
      const server = deployment.getServer(0);

      for (let killCount = 0; killCount < KILL_COUNT; killCount += 1) {
        await waitForMoves(tables, MOVE_COUNT_BETWEEN_KILLS);
        await server.kill();
        await server.start();
      }

      await verifyRecovery(deployment, tables);
    },
  },
};

export const failoverSuite: Suite = {
  name: 'One of two servers killed for good',
  serverCount: 2,
  tests: {
    async 'its players and bots continue on the other'(deployment) {
      const tables = await startPlay(deployment);

      await deployment.getServer(0).kill();

      await verifyRecovery(deployment, tables);
      assert.ok(getItem(listPlayers(tables), 0).disconnectCount > 0);
    },

    async 'the seat of a player who does not return is marked disconnected'(deployment) {
      const { guest } = await createLobby(deployment);

      await deployment.getServer(0).kill();

      await waitForMessage(
        guest.socket,
        (message) => message.type === 'seat-update' && !message.table.seats[0]?.isConnected,
      );
    },

    async 'a friend who does not return goes offline'(deployment) {
      const { friend, observer } = await createFriends(deployment);
      await friend.openSocket();
      await waitForMessage(observer.socket, (message) => message.type === 'friend-status');

      await deployment.getServer(0).kill();

      await waitForMessage(
        observer.socket,
        (message) => message.type === 'friend-status' && !message.isOnline,
      );
      assert.equal((await listFriends(observer)).friends[0]?.isOnline, false);
    },
  },
};
