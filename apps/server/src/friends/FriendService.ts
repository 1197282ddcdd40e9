import {
  MAX_FRIEND_COUNT,
  parseFriendCode,
  type AddFriendResponse,
  type FriendshipStatus,
  type FriendsResponse,
} from '@card-table/protocol';
import { findUserId } from '../accounts/accountRepository';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import type { RateLimiters } from '../http/RateLimiter';
import type { Services } from '../services';
import { getPlayer } from '../users/userRepository';
import { listBlockedUserIds } from './blockRepository';
import {
  acceptFriendship,
  deleteFriendship,
  findFriendship,
  insertRequest,
  listFriendships,
  runWithPairLock,
} from './friendshipRepository';
import { findKnownPlayer } from './knownPlayer';
import type { OnlineStatus } from './OnlineStatus';
import { publishFriendsChanged } from './publishFriendsChanged';

async function requireFreeSlot(database: Database, userId: string): Promise<void> {
  const friendships = await listFriendships(database, userId);
  const ownFriendships = friendships.filter(
    ({ status, isRequester }) => status === 'accepted' || isRequester,
  );
  if (ownFriendships.length >= MAX_FRIEND_COUNT) {
    throw new ApiError('friendLimitReached', { max: MAX_FRIEND_COUNT });
  }
}

export class FriendService {
  constructor(
    private readonly services: Pick<Services, 'database' | 'clock' | 'pubSub'>,
    private readonly onlineStatus: OnlineStatus,
    private readonly rateLimiters: RateLimiters,
  ) {}

  async listFriends(userId: string): Promise<FriendsResponse> {
    const response: FriendsResponse = { friends: [], incomingRequests: [], outgoingRequests: [] };
    const friendships = await listFriendships(this.services.database, userId);
    const onlineIds = await this.onlineStatus.findOnlineUserIds(
      friendships.map(({ player }) => player.id),
    );
    for (const { player, status, isRequester, headToHead } of friendships) {
      if (status === 'accepted') {
        const isOnline = onlineIds.has(player.id);
        response.friends.push({ ...player, isOnline, headToHead });
      } else {
        response[isRequester ? 'outgoingRequests' : 'incomingRequests'].push(player);
      }
    }
    return response;
  }

  async addByCode(
    userId: string,
    input: string,
    clientAddress: string,
  ): Promise<AddFriendResponse> {
    const { failedLookup, friendRequest } = this.rateLimiters;
    await friendRequest.consume(userId);
    // Counted first and refunded on success, so that concurrent guesses cannot exceed the limit.
    await failedLookup.consume(clientAddress);
    const code = parseFriendCode(input);
    const ownerId =
      code === null ? undefined : await findUserId(this.services.database, 'friend_code', code);
    if (ownerId === undefined) throw new ApiError('playerNotFound');
    if (ownerId === userId) throw new ApiError('ownFriendCode');
    const response = await this.sendRequest(userId, ownerId);
    await failedLookup.refund(clientAddress);
    return response;
  }

  async addByUserId(userId: string, otherUserId: string): Promise<AddFriendResponse> {
    await this.rateLimiters.friendRequest.consume(userId);
    const player = await findKnownPlayer(this.services.database, userId, otherUserId);
    if (!player || player.isGuest) throw new ApiError('playerNotFound');
    return this.sendRequest(userId, otherUserId);
  }

  /** Accepting again changes nothing, so a request whose reply was lost can be repeated. */
  async acceptRequest(userId: string, requesterId: string): Promise<void> {
    const { database, pubSub } = this.services;
    await runWithPairLock(database, [userId, requesterId], async (transaction) => {
      const friendship = await findFriendship(transaction, userId, requesterId);
      if (friendship?.status === 'accepted') return;
      if (friendship?.requesterId !== requesterId) throw new ApiError('friendRequestNotFound');
      await requireFreeSlot(transaction, userId);
      await acceptFriendship(transaction, friendship.id);
    });
    publishFriendsChanged(pubSub, [userId, requesterId]);
  }

  /** Deletes the pair's friendship only in `status`, so that a late cancel never removes a friend. */
  async removeFriendship(
    userId: string,
    otherUserId: string,
    status: FriendshipStatus,
  ): Promise<void> {
    const { database, pubSub } = this.services;
    const isDeleted = await runWithPairLock(
      database,
      [userId, otherUserId],
      async (transaction) => {
        const friendship = await findFriendship(transaction, userId, otherUserId);
        if (friendship?.status !== status) return false;
        await deleteFriendship(transaction, friendship.id);
        return true;
      },
    );
    if (isDeleted) publishFriendsChanged(pubSub, [userId, otherUserId]);
  }

  /** A block in either direction gets the reply of an unknown code. */
  private async sendRequest(userId: string, recipientId: string): Promise<AddFriendResponse> {
    const { database, pubSub } = this.services;
    const response = await runWithPairLock(database, [userId, recipientId], async (transaction) => {
      const blockedUserIds = await listBlockedUserIds(transaction, userId);
      if (blockedUserIds.includes(recipientId)) throw new ApiError('playerNotFound');
      const status = await this.saveRequest(transaction, userId, recipientId);
      return { player: await getPlayer(transaction, recipientId), status };
    });
    publishFriendsChanged(pubSub, [userId, recipientId]);
    return response;
  }

  private async saveRequest(
    transaction: Database,
    userId: string,
    recipientId: string,
  ): Promise<FriendshipStatus> {
    const friendship = await findFriendship(transaction, userId, recipientId);
    if (friendship?.status === 'accepted') throw new ApiError('alreadyFriends');
    if (friendship?.requesterId === userId) return 'pending';
    await requireFreeSlot(transaction, userId);
    if (friendship) {
      await acceptFriendship(transaction, friendship.id);
      return 'accepted';
    }
    await insertRequest(transaction, userId, recipientId, new Date(this.services.clock.now()));
    return 'pending';
  }
}
