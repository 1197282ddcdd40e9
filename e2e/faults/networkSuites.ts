import { repeatItem } from '@card-table/engine';
import { LIVE_PATH } from '@card-table/protocol';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { pino } from 'pino';
import { WebSocket } from 'ws';
import { getUserRoom } from '../../apps/server/src/live/rooms';
import { createRedisClient } from '../../apps/server/src/redis/redisClient';
import { RedisPubSub } from '../../apps/server/src/redis/RedisPubSub';
import { signInGuest } from './clients';
import type { Deployment } from './Deployment';
import { verifyRecovery } from './invariants';
import type { Suite } from './suite';
import { listPlayers, SEAT_COUNT, startPlay, startTables, type SimulatedTable } from './tables';
import { waitUntil } from './waitUntil';

const RESPONSE_DROP_RATE = 0.3;
const MIN_DROPPED_RESPONSE_COUNT = 25;
const CLIENT_COUNT = 1_000;
const EVENT_BYTES = 262_144;
/** Linux buffers at most 4 MiB for the sender and 6 MiB for the receiver by default. */
const MAX_UNREAD_BYTES = 16 * 1_048_576;

function waitForDisconnects(tables: SimulatedTable[]): Promise<void> {
  return waitUntil('every client notices that its socket is lost', () =>
    listPlayers(tables).every((player) => player.disconnectCount > 0),
  );
}

/** Publishes to a client that sends heartbeats and reads nothing, until the server drops it. */
async function measureUnreadBytes(deployment: Deployment): Promise<number> {
  const { token, user } = await signInGuest(deployment, 0);
  const socket = new WebSocket(deployment.getServerUrl(0).replace('http', 'ws') + LIVE_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await once(socket, 'message');
  socket.on('error', () => undefined).pause();

  const pubSub = new RedisPubSub(createRedisClient(deployment.redisUrl), pino({ level: 'silent' }));
  await pubSub.start();
  let unreadBytes = 0;
  await waitUntil('the server drops the socket', () => {
    pubSub.publish(getUserRoom(user.id), 'x'.repeat(EVENT_BYTES));
    unreadBytes += EVENT_BYTES;
    // A write is how a socket that does not read learns of the close.
    socket.send(JSON.stringify({ type: 'ping' }));
    return socket.readyState !== WebSocket.OPEN || unreadBytes >= MAX_UNREAD_BYTES;
  });
  socket.terminate();
  await pubSub.close();
  return unreadBytes;
}

export const networkSuite: Suite = {
  name: 'Network',
  serverCount: 2,
  tests: {
    async 'play survives dropped responses to moves'(deployment) {
      const tables = await startPlay(deployment);

      for (const proxy of deployment.proxies) proxy.responseDropRate = RESPONSE_DROP_RATE;
      await waitUntil('each proxy has dropped responses', () =>
        deployment.proxies.every(
          (proxy) => proxy.droppedResponseCount >= MIN_DROPPED_RESPONSE_COUNT,
        ),
      );
      for (const proxy of deployment.proxies) proxy.responseDropRate = 0;

      await verifyRecovery(deployment, tables);
    },

    async 'a client that stops reading is dropped, and play continues'(deployment) {
      const tables = await startPlay(deployment);

      const unreadBytes = await measureUnreadBytes(deployment);

      assert.ok(unreadBytes < MAX_UNREAD_BYTES, `The server buffered ${unreadBytes} bytes`);
      await verifyRecovery(deployment, tables);
    },

    // Last, since it leaves half-open connections in the pool that all clients' requests share.
    async 'play survives half-open sockets'(deployment) {
      const tables = await startPlay(deployment);

      for (const proxy of deployment.proxies) proxy.makeConnectionsHalfOpen();

      await waitForDisconnects(tables);
      await verifyRecovery(deployment, tables);
    },
  },
};

export const reconnectSuite: Suite = {
  name: 'Mass reconnect',
  serverCount: 2,
  tests: {
    async 'play survives 1,000 clients reconnecting at once'(deployment) {
      const tableOptions = repeatItem({ playerCount: SEAT_COUNT }, CLIENT_COUNT / SEAT_COUNT);
      const tables = await startTables(deployment, tableOptions);

      for (const proxy of deployment.proxies) proxy.closeConnections();

      await waitForDisconnects(tables);
      await waitUntil('every client is online again', () =>
        listPlayers(tables).every((player) => player.status === 'online'),
      );
      // Each seat passes its cards, so every client makes one move.
      await verifyRecovery(deployment, tables, SEAT_COUNT);
    },
  },
};
