import type { PlayerDecision } from '@card-table/protocol';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { insertNotice } from '../notices/noticeRepository';
import type { NoticeSender } from '../notices/NoticeSender';
import type { Services } from '../services';
import type { MembershipService } from '../tables/MembershipService';
import { generateGuestProfile } from '../users/profile';
import { getPlayer } from '../users/userRepository';
import { logAction } from './actionLog';
import { insertRemovedNames } from './removedNames';

/** Resolves the open reports, and returns the names that they call offensive. */
async function resolvePlayerReports(transaction: Database, playerId: string): Promise<string[]> {
  const reports = await transaction
    .updateTable('player_reports')
    .set({ status: 'resolved' })
    .where('reported_id', '=', playerId)
    .where('status', '=', 'open')
    .returning(['reason', 'reported_name'])
    .execute();
  if (reports.length === 0) throw new ApiError('reportsResolved');
  return reports.filter(({ reason }) => reason === 'offensiveName').map((row) => row.reported_name);
}

export class PlayerModeration {
  constructor(
    private readonly services: Pick<Services, 'database' | 'clock'>,
    private readonly membership: MembershipService,
    private readonly notices: NoticeSender,
  ) {}

  /** `hide` replaces the player's name with a generated one, bars the old one and warns them. */
  async applyDecision(
    moderatorId: string,
    playerId: string,
    decision: PlayerDecision,
  ): Promise<void> {
    const { database, clock } = this.services;
    if (playerId === moderatorId) throw new ApiError('ownContent');

    const notice = await database.transaction().execute(async (transaction) => {
      const now = new Date(clock.now());
      const offensiveNames = await resolvePlayerReports(transaction, playerId);
      const { displayName: name } = await getPlayer(transaction, playerId);
      await logAction(transaction, {
        moderator_id: moderatorId,
        action: `${decision}Player`,
        player_id: playerId,
        subject_name: name,
        created_at: now,
      });
      if (decision === 'dismiss') return null;
      await insertRemovedNames(transaction, playerId, [name, ...offensiveNames]);
      const content = { kind: 'nameReset', game: null, name, reason: null } as const;
      return insertNotice(transaction, playerId, content, now);
    });
    if (!notice) return;

    const { displayName } = generateGuestProfile();
    await this.membership.changeProfile(playerId, { displayName });
    await this.notices.sendNotice(notice);
  }
}
