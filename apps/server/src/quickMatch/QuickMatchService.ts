import { findGame } from '@card-table/engine';
import type { QuickMatchResponse } from '@card-table/protocol';
import { Mutex } from 'async-mutex';
import { requireTableAccess } from '../entitlements/access';
import { ApiError } from '../http/ApiError';
import { publishToUser } from '../live/rooms';
import type { Services } from '../services';
import { findPlayingTableId } from '../tables/tableQueries';
import type { TableStore } from '../tables/TableStore';
import { getRemainingMs, planGroups, type Group } from './planGroups';
import { deleteEntries, deleteStaleEntries, listEntries, upsertEntry } from './queueRepository';
import { seatGroup } from './seatGroup';

/** The waiting players' polls drive the queue, so it has no timer to resume after a restart. */
export class QuickMatchService {
  /** Only avoids duplicate work in this process. Row locks keep a player from two seats. */
  private readonly mutex = new Mutex();
  private queuedPass: Promise<Group[]> | null = null;

  constructor(
    private readonly services: Services,
    private readonly tables: TableStore,
  ) {}

  /** Adds or renews the user's entry. A user who is in a match gets that table instead. */
  async enqueue(userId: string, gameId: string | null): Promise<QuickMatchResponse> {
    const { database, clock } = this.services;
    const now = new Date(clock.now());
    if (gameId !== null) {
      const game = findGame(gameId);
      if (!game) throw new ApiError('gameNotFound');
      await requireTableAccess(database, { userId, game }, now);
    }
    await upsertEntry(database, userId, gameId, now);

    const groups = await this.schedulePass();
    const group = groups.find(({ entries }) => entries.some((entry) => entry.userId === userId));
    if (!group) return this.getUnqueuedStatus(userId);

    const otherEntries = group.entries.filter((entry) => entry.userId !== userId);
    return {
      status: 'waiting',
      group: {
        gameId: group.game.id,
        seatCount: group.seatCount,
        otherAvatarIds: otherEntries.map((entry) => entry.avatarId),
        remainingMs: getRemainingMs(group, clock.now()),
      },
    };
  }

  /** Answers `matched` if the match started first. */
  async cancel(userId: string): Promise<QuickMatchResponse> {
    await deleteEntries(this.services.database, [userId]);
    return this.getUnqueuedStatus(userId);
  }

  private async getUnqueuedStatus(userId: string): Promise<QuickMatchResponse> {
    const tableId = await findPlayingTableId(this.services.database, userId);
    return tableId === undefined ? { status: 'idle' } : { status: 'matched', tableId };
  }

  /** The requests that arrive during one pass over the queue share the next pass. */
  private schedulePass(): Promise<Group[]> {
    this.queuedPass ??= this.mutex.runExclusive(() => {
      this.queuedPass = null;
      return this.startDueGroups();
    });
    return this.queuedPass;
  }

  /** Returns the groups that are still waiting. */
  private async startDueGroups(): Promise<Group[]> {
    const { database, clock } = this.services;
    const now = new Date(clock.now());
    await deleteStaleEntries(database, now);
    const waitingGroups: Group[] = [];
    for (const group of planGroups(await listEntries(database, now))) {
      if (getRemainingMs(group, now.getTime()) > 0) waitingGroups.push(group);
      else await this.startGroup(group);
    }
    return waitingGroups;
  }

  /** A failure in one group does not hold up the others. The next pass tries it again. */
  private async startGroup(group: Group): Promise<void> {
    const { logger, pubSub } = this.services;
    const tableId = await this.tables
      .runTransaction(null, (transaction) => seatGroup(group, transaction))
      .catch((error: unknown) => {
        logger.error({ err: error, gameId: group.game.id }, 'Quick match failed to start');
        return null;
      });
    if (tableId === null) return;
    for (const { userId } of group.entries) {
      publishToUser(pubSub, userId, { type: 'quick-match', tableId });
    }
  }
}
