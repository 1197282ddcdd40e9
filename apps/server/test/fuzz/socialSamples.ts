import { getItem } from '@card-table/engine';
import type { InboxResponse, Invite } from '@card-table/protocol';
import { getAccount } from '../accounts';
import { blockPlayer, sendFriendRequest } from '../friends';
import type { CreateSample, FuzzServer, Sample, Samples } from './sample';
import {
  createAccountSample,
  createFriends,
  createGuestSample,
  createLobby,
  signInAccount,
} from './scenarios';

async function createFriendRequestSample(server: FuzzServer): Promise<Sample> {
  const [requester, caller] = await Promise.all([signInAccount(server), signInAccount(server)]);
  await sendFriendRequest(requester, caller);
  return { caller, params: [requester.user.id] };
}

function createInviteSample(getParts: (invite: Invite) => Sample): CreateSample {
  return async (server) => {
    const { host, guest } = await createFriends(server);
    await host.createTable({ gameId: 'war' });
    await host.post('invites', { userId: guest.user.id });
    const { invites } = await guest.requestBody<InboxResponse>('GET', '/inbox');
    return { caller: guest, ...getParts(getItem(invites, 0)) };
  };
}

function createTablemateSample(fields: object): CreateSample {
  return async (server) => {
    const { host, guest } = await createLobby(server);
    return { caller: host, body: { userId: guest.user.id, ...fields } };
  };
}

export const SOCIAL_SAMPLES: Samples = {
  'GET /friends': createAccountSample(),
  'POST /friends/requests': async (server) => {
    const { friendCode } = await getAccount(await signInAccount(server));
    return { caller: await signInAccount(server), body: { code: friendCode } };
  },
  'POST /friends/requests/:id/accept': createFriendRequestSample,
  'DELETE /friends/requests/:id': createFriendRequestSample,
  'DELETE /friends/:id': async (server) => {
    const { host, guest } = await createFriends(server);
    return { caller: host, params: [guest.user.id] };
  },
  'GET /blocks': createGuestSample(),
  'POST /blocks': createTablemateSample({}),
  'DELETE /blocks/:id': async (server) => {
    const { host, guest } = await createLobby(server);
    await blockPlayer(host, guest);
    return { caller: host, params: [guest.user.id] };
  },
  'POST /player-reports': createTablemateSample({ reason: 'other', note: 'Rude' }),
  'POST /tables/:id/invites': async (server) => {
    const { host, guest } = await createFriends(server);
    await host.createTable({ gameId: 'war' });
    return { caller: host, params: [host.tableId], body: { userId: guest.user.id } };
  },
  'GET /inbox': createGuestSample(),
  'POST /inbox/read': createInviteSample(({ id }) => ({ body: { inviteIds: [id] } })),
  'POST /inbox/accept': createInviteSample(({ tableCode }) => ({ body: { tableCode } })),
  'DELETE /inbox/:id': createInviteSample(({ id }) => ({ params: [id] })),
};
