import { getItem } from '@card-table/engine';
import { CLOSE_CODES } from '@card-table/protocol';
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createLobby, signInGuest, signInOnBothServers } from './clients';
import type { Deployment } from './Deployment';
import { verifyRecovery } from './invariants';
import type { ShutdownMode } from './PostgresCluster';
import { countAcceptedEmojis, DEFAULT_EMOJIS_PER_MINUTE } from './rateLimits';
import { SimulatedPlayer } from './SimulatedPlayer';
import type { Suite } from './suite';
import { startPlay, waitForMoves } from './tables';
import { waitUntil } from './waitUntil';

/** Longer than the sweep interval and the client's retries of a move. */
const OUTAGE_MS = 6_000;

async function verifyPostgresRestart(deployment: Deployment, mode: ShutdownMode): Promise<void> {
  const tables = await startPlay(deployment);

  await deployment.postgres.stop(mode);
  await sleep(OUTAGE_MS);
  await deployment.postgres.start();

  await verifyRecovery(deployment, tables);
}

export const postgresSuite: Suite = {
  name: 'PostgreSQL restart',
  serverCount: 2,
  tests: {
    'play survives a clean restart': (deployment) => verifyPostgresRestart(deployment, 'fast'),

    'play survives a crash': (deployment) => verifyPostgresRestart(deployment, 'immediate'),

    async 'a request during the outage gets 503 serviceUnavailable'(deployment) {
      const guest = await signInGuest(deployment, 0);
      await deployment.postgres.stop('fast');

      const { status, body } = await guest.request('GET', '/me');

      await deployment.postgres.start();
      assert.deepEqual([status, body.error?.code], [503, 'serviceUnavailable']);
    },
  },
};

export const redisSuite: Suite = {
  name: 'Redis outage',
  serverCount: 2,
  tests: {
    async 'play survives a restart'(deployment) {
      const tables = await startPlay(deployment);

      await deployment.redis.kill();
      await sleep(OUTAGE_MS);
      await deployment.redis.start();

      await verifyRecovery(deployment, tables);
    },

    async 'play continues through heartbeats while Redis is down'(deployment) {
      const tables = await startPlay(deployment);

      await deployment.redis.kill();

      // More than one server's seats can play in a row.
      await Promise.all(tables.map((table) => waitForMoves([table], 3)));
      await deployment.redis.start();
      await verifyRecovery(deployment, tables);
    },

    async 'a sign-out still closes the socket on the other server'(deployment) {
      const [first, second] = await signInOnBothServers(deployment);
      await deployment.redis.kill();
      const socket = await second.openSocket();

      await first.requestBody('POST', '/auth/sign-out');

      await waitUntil('the socket closes', () => {
        socket.sendFrame(JSON.stringify({ type: 'ping' }));
        return !socket.isOpen;
      });
      assert.equal(await socket.closeCode, CLOSE_CODES.unauthorized);
    },

    async 'a player on the other server still learns of their removal'(deployment) {
      await deployment.redis.kill();
      const { code, host } = await createLobby(deployment);
      const player = new SimulatedPlayer(getItem(deployment.proxies, 1).url);
      deployment.players.push(player);
      player.connect((await player.api.joinTable({ code })).id);
      await waitUntil('the player is online', () => player.status === 'online');

      await host.requestBody('DELETE', `/tables/${host.tableId}/seats/2`);

      await waitUntil('the player exits', () => player.exitReason === 'notMember');
    },

    async 'each server still enforces rate limits'(deployment) {
      await deployment.redis.kill();
      const { host } = await createLobby(deployment);

      assert.equal(await countAcceptedEmojis([host]), DEFAULT_EMOJIS_PER_MINUTE);
    },

    async 'a server refuses to start, and names REDIS_URL'(deployment) {
      const server = deployment.getServer(0);
      await Promise.all([deployment.redis.kill(), server.kill()]);

      await assert.rejects(server.start(), /Cannot connect to Redis .* set REDIS_URL/);
    },
  },
};
