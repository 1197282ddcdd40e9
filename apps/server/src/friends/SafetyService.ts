import type { Player, PlayerReportRequest } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import type { RateLimiter } from '../http/RateLimiter';
import type { Services } from '../services';
import { deleteBlock, insertBlock } from './blockRepository';
import { deleteFriendship, findFriendship, runWithPairLock } from './friendshipRepository';
import { findKnownPlayer } from './knownPlayer';
import { publishFriendsChanged } from './publishFriendsChanged';

/** Blocks and player reports, for guests and accounts alike. */
export class SafetyService {
  constructor(
    private readonly services: Pick<Services, 'database' | 'clock' | 'pubSub'>,
    private readonly reportLimiter: RateLimiter,
  ) {}

  /** The blocked user sees only what a removal or a declined request would show them. */
  async blockPlayer(userId: string, blockedId: string): Promise<void> {
    const { database, clock, pubSub } = this.services;
    await this.requireKnownPlayer(userId, blockedId);
    const changedUserIds = await runWithPairLock(
      database,
      [userId, blockedId],
      async (transaction) => {
        await insertBlock(transaction, userId, blockedId, new Date(clock.now()));
        const friendship = await findFriendship(transaction, userId, blockedId);
        if (!friendship) return [userId];
        await deleteFriendship(transaction, friendship.id);
        return [userId, blockedId];
      },
    );
    publishFriendsChanged(pubSub, changedUserIds);
  }

  async unblockPlayer(userId: string, blockedId: string): Promise<void> {
    await deleteBlock(this.services.database, userId, blockedId);
    publishFriendsChanged(this.services.pubSub, [userId]);
  }

  /** A user has one report per player, which a later one replaces and reopens. */
  async reportPlayer(reporterId: string, request: PlayerReportRequest): Promise<void> {
    await this.reportLimiter.consume(reporterId);
    const player = await this.requireKnownPlayer(reporterId, request.userId);
    const content = {
      // Kept because the player can change the name that the report is about.
      reported_name: player.displayName,
      reason: request.reason,
      note: request.note ?? '',
      status: 'open' as const,
      created_at: new Date(this.services.clock.now()),
    };
    await this.services.database
      .insertInto('player_reports')
      .values({ reporter_id: reporterId, reported_id: player.id, ...content })
      .onConflict((conflict) =>
        conflict.columns(['reporter_id', 'reported_id']).doUpdateSet(content),
      )
      .execute();
  }

  private async requireKnownPlayer(userId: string, otherUserId: string): Promise<Player> {
    const player = await findKnownPlayer(this.services.database, userId, otherUserId);
    if (!player) throw new ApiError('playerNotFound');
    return player;
  }
}
