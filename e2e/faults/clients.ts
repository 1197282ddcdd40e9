// Devices that use the protocol directly, each on one server and without heartbeats.
import { parseEmailCode, type ServerMessage } from '@card-table/protocol';
import assert from 'node:assert/strict';
import { createEmail } from '../../apps/server/test/accounts';
import { makeFriends } from '../../apps/server/test/friends';
import { createRandomValue, TestClient } from '../../apps/server/test/TestClient';
import type { TestSocket } from '../../apps/server/test/TestSocket';
import type { Deployment } from './Deployment';
import { waitUntil } from './waitUntil';

export function signInGuest(
  deployment: Deployment,
  serverIndex: number,
  deviceId = createRandomValue(),
): Promise<TestClient> {
  return TestClient.signIn({ url: deployment.getServerUrl(serverIndex) }, { deviceId });
}

/** Returns one device's client for each of two servers. */
export async function signInOnBothServers(
  deployment: Deployment,
): Promise<[TestClient, TestClient]> {
  const deviceId = createRandomValue();
  return [await signInGuest(deployment, 0, deviceId), await signInGuest(deployment, 1, deviceId)];
}

export async function signInAccount(
  deployment: Deployment,
  serverIndex: number,
  email = createEmail(),
): Promise<TestClient> {
  const guest = await signInGuest(deployment, serverIndex);
  await guest.requestBody('POST', '/auth/code', { email });
  const delivery = deployment.deliveries.findLast(({ recipients }) => recipients.includes(email));
  const code = parseEmailCode(delivery?.text ?? '');
  const deviceId = createRandomValue();
  await guest.requestBody('POST', '/auth/verify', { email, code, deviceId });
  return signInGuest(deployment, serverIndex, deviceId);
}

/** `friend` is on server 0, and `observer` has an open socket on server 1. */
export async function createFriends(
  deployment: Deployment,
  friendEmail = createEmail(),
): Promise<{ friend: TestClient; observer: TestClient }> {
  const friend = await signInAccount(deployment, 0, friendEmail);
  const observer = await signInAccount(deployment, 1);
  await makeFriends(friend, observer);
  await observer.openSocket();
  return { friend, observer };
}

/** `host` is connected to server 0, and `guest` to server 1. */
export async function createLobby(
  deployment: Deployment,
): Promise<{ code: string; host: TestClient; guest: TestClient }> {
  const host = await signInGuest(deployment, 0);
  const guest = await signInGuest(deployment, 1);
  const code = await host.createTable({ gameId: 'hearts', turnTimeoutSeconds: null });
  await guest.join(code);
  await host.connect();
  await guest.connect();
  return { code, host, guest };
}

/** Sends heartbeats while it waits. */
export function waitForMessage(
  socket: TestSocket,
  isExpected: (message: ServerMessage) => boolean,
): Promise<void> {
  return waitUntil(`a message satisfies ${isExpected.toString()}`, () => {
    if (socket.messages.some(isExpected)) return true;
    assert.ok(socket.isOpen, 'The socket closed before the expected message');
    socket.sendFrame(JSON.stringify({ type: 'ping' }));
    return false;
  });
}
