import { getItem } from '@card-table/engine';
import type { QuickMatchResponse } from '@card-table/protocol';
import assert from 'node:assert/strict';
import { chooseEasyMove } from '../../apps/server/test/playMatch';
import type { TestClient } from '../../apps/server/test/TestClient';
import { createLobby, signInGuest, waitForMessage } from './clients';
import type { Deployment } from './Deployment';
import { verifyRecovery } from './invariants';
import type { Suite } from './suite';
import { listPlayers, SEAT_COUNT, setPlaying, startPlay, startTables } from './tables';
import { waitUntil } from './waitUntil';

async function startMatch(
  deployment: Deployment,
): Promise<{ host: TestClient; guest: TestClient }> {
  const { host, guest } = await createLobby(deployment);
  await host.post('start', { botLevel: 'easy' });
  await Promise.all([host.sendNonce(), guest.sendNonce()]);
  await waitForMessage(guest.socket, (message) => message.type === 'state');
  return { host, guest };
}

export const tableSuite: Suite = {
  name: 'Tables on two servers',
  serverCount: 2,
  tests: {
    async 'players and bots play'(deployment) {
      await verifyRecovery(deployment, await startPlay(deployment));
    },

    async 'a match is played to its end, with one result for each player'(deployment) {
      const tables = await startTables(deployment, [{ playerCount: SEAT_COUNT }]);
      const host = getItem(listPlayers(tables), 0);
      const matchId = host.snapshot?.match?.matchId ?? '';

      for (const player of listPlayers(tables)) player.maxMoveDelayMs = 1;
      setPlaying(tables, true);
      await waitUntil('the rematch starts', () => host.snapshot?.table.match?.id !== matchId);

      await verifyRecovery(deployment, tables);
      const results = await deployment.database
        .selectFrom('match_results')
        .select('user_id')
        .where('match_id', '=', matchId)
        .execute();
      assert.equal(results.length, SEAT_COUNT);
    },

    async 'a change to the lobby reaches the other server'(deployment) {
      const { host, guest } = await createLobby(deployment);

      await host.requestBody('PATCH', `/tables/${host.tableId}`, { turnTimeoutSeconds: 60 });

      await waitForMessage(
        guest.socket,
        (message) => message.type === 'seat-update' && message.table.turnTimeoutSeconds === 60,
      );
    },

    async 'a closed socket is shown on the other server'(deployment) {
      const { host, guest } = await createLobby(deployment);

      await host.socket.close();

      await waitForMessage(
        guest.socket,
        (message) => message.type === 'seat-update' && !message.table.seats[0]?.isConnected,
      );
    },

    async 'a pause stops the moves on the other server'(deployment) {
      const { host, guest } = await startMatch(deployment);
      const move = chooseEasyMove(await guest.getState());
      assert.ok(move);
      const request = await guest.createMoveRequest(move);

      await host.post('pause', { isPaused: true });

      assert.equal((await guest.post('moves', request)).body.error?.code, 'matchPaused');
    },

    async 'a display on the other server is told of its approval'(deployment) {
      const { code, host } = await createLobby(deployment);
      const display = await signInGuest(deployment, 1);
      await display.requestBody('POST', '/tables/displays', { code });
      await display.openSocket();
      const { id } = getItem((await host.getState()).table.displays, 0);

      await host.post(`displays/${id}/approve`);

      await waitForMessage(display.socket, (message) => message.type === 'display-approved');
    },

    async 'a removed player on the other server gets no further table events'(deployment) {
      const { host, guest } = await createLobby(deployment);
      await guest.socket.ping();

      await host.requestBody('DELETE', `/tables/${host.tableId}/seats/1`);

      await waitForMessage(guest.socket, (message) => message.type === 'unseated');
      await guest.socket.ping();
      const updates = guest.socket.listMessages('seat-update');
      assert.ok(updates.every(({ table }) => table.seats[1]?.player?.id === guest.user.id));
    },

    async 'quick match seats the players of both servers at one table'(deployment) {
      const clients = await Promise.all(
        [0, 1, 0, 1].map((index) => signInGuest(deployment, index)),
      );
      const pollQueue = async (client: TestClient): Promise<string | null> => {
        const body = { gameId: 'hearts' };
        const response = await client.requestBody<QuickMatchResponse>('POST', '/quick-match', body);
        return response.status === 'matched' ? response.tableId : null;
      };

      let tableIds: (string | null)[] = [];
      await waitUntil('every player is matched', async () => {
        tableIds = await Promise.all(clients.map(pollQueue));
        return !tableIds.includes(null);
      });

      assert.equal(new Set(tableIds).size, 1);
    },

    async 'a server that joins a running one restarts no timeout'(deployment) {
      const query = deployment.database.selectFrom('uptime').select('resumed_at');
      const expectedRow = await query.executeTakeFirstOrThrow();

      await deployment.getServer(0).kill();
      await deployment.startServers();

      assert.deepEqual(await query.executeTakeFirstOrThrow(), expectedRow);
    },
  },
};
