// Devices that talk to the server without a browser, around the one whose screen is captured.
import { HEARTBEAT_INTERVAL_MS, type AvatarId } from '@card-table/protocol';
import type { Page } from 'playwright-core';
import { getTable } from '../../apps/server/test/gameNight';
import { playPendingMoves } from '../../apps/server/test/playMatch';
import { TestClient } from '../../apps/server/test/TestClient';

const DEVICE_ID_KEY = 'fakeSecureStorage.deviceId';

/** Signs in with the page's device id, to act for its player from outside. */
export async function shareDevice(page: Page, serverUrl: string): Promise<TestClient> {
  const handle = await page.waitForFunction(`localStorage.getItem('${DEVICE_ID_KEY}')`);
  return TestClient.signIn({ url: serverUrl }, { deviceId: String(await handle.jsonValue()) });
}

export function signInDevice(
  serverUrl: string,
  displayName: string,
  avatarId: AvatarId,
): Promise<TestClient> {
  return TestClient.signIn({ url: serverUrl }, { displayName, avatarId });
}

/** Keeps the client connected to its table until `page` closes. */
export async function stayConnected(client: TestClient, page: Page): Promise<void> {
  await client.connect();
  const { socket } = client;
  const heartbeat = setInterval(() => socket.sendFrame('{"type":"ping"}'), HEARTBEAT_INTERVAL_MS);
  page.once('close', () => {
    clearInterval(heartbeat);
    void socket.close();
  });
}

export async function startAndDeal(host: TestClient): Promise<void> {
  await host.requestBody('POST', `/tables/${host.tableId}/start`);
  await host.socket.waitForMessage((message) => message.type === 'state');
}

/** Plays for `players` until the match ends or reaches `seq`. */
export async function playMoves(
  players: [TestClient, ...TestClient[]],
  seq = Infinity,
): Promise<void> {
  const [first] = players;
  while ((await getTable(first)).status === 'playing' && (await first.getMatch()).seq < seq) {
    // A page plays its own last trick, which can make a scripted move stale.
    await playPendingMoves(players).catch(() => undefined);
  }
}
