import { Mutex } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import { publishToUser } from '../live/rooms';
import type { Services } from '../services';
import {
  deleteExpiredProcesses,
  findOnlineUserIds,
  listFriendPairs,
  saveOnlineUsers,
  saveProcessHeartbeat,
} from './onlineUserRepository';

/**
 * An account is online while any process holds a socket of it. Each process stores its accounts
 * under its own id, so that the others can remove them when its heartbeats stop.
 */
export class OnlineStatus {
  private readonly processId = randomUUID();
  private readonly socketCounts = new Map<string, number>();
  /** The users whose status is yet to be saved and published. */
  private changedUserIds = new Set<string>();
  private readonly mutex = new Mutex();
  private hasSavedHeartbeat = false;

  constructor(private readonly services: Pick<Services, 'database' | 'clock' | 'pubSub'>) {}

  async findOnlineUserIds(userIds: string[]): Promise<Set<string>> {
    const storedIds = await findOnlineUserIds(this.services.database, userIds);
    return new Set(userIds.filter((id) => storedIds.has(id) || this.socketCounts.has(id)));
  }

  async addSocket(userId: string): Promise<void> {
    const socketCount = (this.socketCounts.get(userId) ?? 0) + 1;
    this.socketCounts.set(userId, socketCount);
    if (socketCount === 1) await this.saveChanges([userId]);
  }

  async removeSocket(userId: string): Promise<void> {
    const socketCount = (this.socketCounts.get(userId) ?? 0) - 1;
    if (socketCount > 0) {
      this.socketCounts.set(userId, socketCount);
      return;
    }
    this.socketCounts.delete(userId);
    await this.saveChanges([userId]);
  }

  /** Also repeats the saves that have failed. */
  async recordHeartbeat(): Promise<void> {
    await this.mutex.runExclusive(() => this.saveHeartbeat());
    await this.saveChanges([]);
  }

  /** Takes the users of every process with no heartbeat after `cutoff` offline. */
  async removeExpiredProcesses(cutoff: Date): Promise<void> {
    await this.saveChanges(await deleteExpiredProcesses(this.services.database, cutoff));
  }

  private async saveHeartbeat(): Promise<void> {
    const { database, clock } = this.services;
    const wasStored = await saveProcessHeartbeat(database, this.processId, new Date(clock.now()));
    this.hasSavedHeartbeat = true;
    if (!wasStored) this.markChanged([...this.socketCounts.keys()]);
  }

  private markChanged(userIds: string[]): void {
    for (const userId of userIds) this.changedUserIds.add(userId);
  }

  /** The changes that arrive during one save share the next. */
  private saveChanges(userIds: string[]): Promise<void> {
    this.markChanged(userIds);
    return this.mutex.runExclusive(async () => {
      if (!this.hasSavedHeartbeat) await this.saveHeartbeat();
      const changedIds = [...this.changedUserIds];
      if (changedIds.length === 0) return;
      this.changedUserIds = new Set();
      try {
        await saveOnlineUsers(this.services.database, this.processId, {
          onlineIds: changedIds.filter((id) => this.socketCounts.has(id)),
          offlineIds: changedIds.filter((id) => !this.socketCounts.has(id)),
        });
        await this.publishStatuses(changedIds);
      } catch (error) {
        this.markChanged(changedIds);
        throw error;
      }
    });
  }

  /** Another process's newer event can overtake these, so a changed status is published again. */
  private async publishStatuses(userIds: string[]): Promise<void> {
    const { database, pubSub } = this.services;
    const friendPairs = await listFriendPairs(database, userIds);
    if (friendPairs.length === 0) return;
    const publishedIds = await findOnlineUserIds(database, userIds);
    for (const { userId, friendId } of friendPairs) {
      const isOnline = publishedIds.has(userId);
      publishToUser(pubSub, friendId, { type: 'friend-status', userId, isOnline });
    }
    await pubSub.flush();

    const currentIds = await findOnlineUserIds(database, userIds);
    const outdatedIds = userIds.filter((id) => currentIds.has(id) !== publishedIds.has(id));
    if (outdatedIds.length > 0) await this.publishStatuses(outdatedIds);
  }
}
