import type { GameDecision, GameDecisionRequest, GameNoticeKind } from '@card-table/protocol';
import { resolveGameReports } from '../community/gameReportRepository';
import { deleteVersion, lockGame, updateVersion } from '../customGames/gameRepository';
import type { GameReference } from '../customGames/OwnGameService';
import {
  findLiveVersion,
  findVersion,
  type StoredGame,
  type StoredVersion,
} from '../customGames/storedGame';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { insertGameNotice } from '../notices/noticeRepository';
import type { NoticeSender } from '../notices/NoticeSender';
import type { Services } from '../services';
import { logAction } from './actionLog';

interface DecisionContext extends StoredVersion {
  transaction: Database;
  stored: StoredGame;
  reason: string | null;
  now: Date;
}

/** Returns what the author is told, or null when nothing changes for them. */
type ApplyDecision = (context: DecisionContext) => Promise<GameNoticeKind | null>;

/** A decision on an outdated queue entry is refused, so that two moderators cannot both act. */
function requireCurrent(isCurrent: boolean): void {
  if (!isCurrent) throw new ApiError('gameStatusChanged');
}

const approveGame: ApplyDecision = async ({ transaction, stored, game, status, now }) => {
  requireCurrent(status === 'pending');
  const predecessor = findLiveVersion(stored);
  if (predecessor) await deleteVersion(transaction, predecessor.game);
  await updateVersion(transaction, game, { status: 'published', published_at: now });
  return 'gameApproved';
};

const rejectGame: ApplyDecision = async ({ transaction, game, status, reason }) => {
  requireCurrent(status === 'pending');
  await updateVersion(transaction, game, { status: 'rejected', reject_reason: reason });
  return 'gameRejected';
};

const hideGame: ApplyDecision = async ({ transaction, game, status, now }) => {
  const hadOpenReports = await resolveGameReports(transaction, game.id);
  requireCurrent(status === 'published' || (status === 'hidden' && hadOpenReports));
  if (status === 'hidden') return null;
  await updateVersion(transaction, game, { status: 'hidden', hidden_at: now });
  return 'gameHidden';
};

const restoreGame: ApplyDecision = async ({ transaction, game, status }) => {
  requireCurrent(status === 'hidden');
  await resolveGameReports(transaction, game.id);
  await updateVersion(transaction, game, { status: 'published', hidden_at: null });
  return 'gameRestored';
};

/** A hidden game with open reports was hidden by those reports, so it returns. */
const dismissReports: ApplyDecision = async (context) => {
  const { transaction, game, status } = context;
  requireCurrent(await resolveGameReports(transaction, game.id));
  return status === 'published' ? null : restoreGame(context);
};

const DECISIONS: Record<GameDecision, ApplyDecision> = {
  approve: approveGame,
  reject: rejectGame,
  hide: hideGame,
  dismiss: dismissReports,
  restore: restoreGame,
};

export class GameModeration {
  constructor(
    private readonly services: Pick<Services, 'database' | 'clock'>,
    private readonly notices: NoticeSender,
  ) {}

  /** Applies and logs the decision in one transaction, then tells the author. */
  async applyDecision(
    { userId: moderatorId, gameId }: GameReference,
    decision: GameDecision,
    request: GameDecisionRequest,
  ): Promise<void> {
    const { database, clock } = this.services;
    const reason = request.reason ?? null;
    const notice = await database.transaction().execute(async (transaction) => {
      const now = new Date(clock.now());
      const stored = await lockGame(transaction, gameId);
      if (stored.authorId === moderatorId) throw new ApiError('ownContent');
      const version = findVersion(stored, request.version);
      if (!version) throw new ApiError('gameStatusChanged');

      const kind = await DECISIONS[decision]({ ...version, transaction, stored, reason, now });
      await logAction(transaction, {
        moderator_id: moderatorId,
        action: `${decision}Game`,
        game_id: gameId,
        game_version: request.version,
        subject_name: version.game.name,
        reason,
        created_at: now,
      });
      return kind && insertGameNotice(transaction, version.game, { kind, reason }, now);
    });
    if (notice) await this.notices.sendNotice(notice);
  }
}
