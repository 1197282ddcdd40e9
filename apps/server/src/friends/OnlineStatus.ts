import type { Database } from '../database/schema';
import { publishToUser } from '../live/rooms';
import type { PubSub } from '../pubSub';
import { listFriendships } from './friendshipRepository';

/** Counts each account's open sockets, and tells its friends when the first opens or the last closes. */
export class OnlineStatus {
  private readonly socketCounts = new Map<string, number>();

  constructor(
    private readonly database: Database,
    private readonly pubSub: PubSub,
  ) {}

  isOnline(userId: string): boolean {
    return this.socketCounts.has(userId);
  }

  async addSocket(userId: string): Promise<void> {
    const socketCount = (this.socketCounts.get(userId) ?? 0) + 1;
    this.socketCounts.set(userId, socketCount);
    if (socketCount === 1) await this.publishStatus(userId);
  }

  async removeSocket(userId: string): Promise<void> {
    const socketCount = (this.socketCounts.get(userId) ?? 0) - 1;
    if (socketCount > 0) {
      this.socketCounts.set(userId, socketCount);
      return;
    }
    this.socketCounts.delete(userId);
    await this.publishStatus(userId);
  }

  private async publishStatus(userId: string): Promise<void> {
    const friendships = await listFriendships(this.database, userId);
    // Read after the query, so that the last event is right however two queries interleave.
    const isOnline = this.isOnline(userId);
    for (const { player, status } of friendships) {
      if (status !== 'accepted') continue;
      publishToUser(this.pubSub, player.id, { type: 'friend-status', userId, isOnline });
    }
  }
}
