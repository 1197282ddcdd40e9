import type { AddFriendResponse, FriendsResponse } from '@card-table/protocol';
import { getAccount } from './accounts';
import type { TestClient, TestResponse } from './TestClient';

export async function sendFriendRequest(
  requester: TestClient,
  recipient: TestClient,
): Promise<TestResponse<AddFriendResponse>> {
  const { friendCode } = await getAccount(recipient);
  return requester.request('POST', '/friends/requests', { code: friendCode });
}

export async function makeFriends(requester: TestClient, recipient: TestClient): Promise<void> {
  await sendFriendRequest(requester, recipient);
  await recipient.requestBody('POST', `/friends/requests/${requester.user.id}/accept`);
}

export function listFriends(client: TestClient): Promise<FriendsResponse> {
  return client.requestBody('GET', '/friends');
}

export function blockPlayer(blocker: TestClient, blocked: TestClient): Promise<unknown> {
  return blocker.requestBody('POST', '/blocks', { userId: blocked.user.id });
}
