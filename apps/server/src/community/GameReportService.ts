import { HIDING_REPORTER_COUNT, type GameReportRequest } from '@card-table/protocol';
import { lockGame, updateVersion } from '../customGames/gameRepository';
import { findLiveVersion } from '../customGames/storedGame';
import { ApiError } from '../http/ApiError';
import { insertGameNotice } from '../notices/noticeRepository';
import type { NoticeSender } from '../notices/NoticeSender';
import type { Services } from '../services';
import { countOpenReporters, insertGameReport } from './gameReportRepository';
import { hashNetwork } from './hashNetwork';

interface Reporter {
  userId: string;
  isGuest: boolean;
  address: string;
}

export class GameReportService {
  constructor(
    private readonly services: Pick<Services, 'database' | 'clock' | 'config'>,
    private readonly notices: NoticeSender,
  ) {}

  /** Stores the report, and hides the game once enough players have reported it. */
  async reportGame(reporter: Reporter, gameId: string, request: GameReportRequest): Promise<void> {
    const { database, clock, config } = this.services;
    const networkHash = reporter.isGuest
      ? hashNetwork(reporter.address, config.sessionSecret)
      : null;

    const notice = await database.transaction().execute(async (transaction) => {
      const now = new Date(clock.now());
      const stored = await lockGame(transaction, gameId);
      const live = findLiveVersion(stored);
      if (live?.status !== 'published') throw new ApiError('customGameNotFound');
      if (live.game.version !== request.version) throw new ApiError('gameStatusChanged');
      if (stored.authorId === reporter.userId) throw new ApiError('ownContent');

      const isFirstReport = await insertGameReport(transaction, {
        game_id: gameId,
        version: request.version,
        reporter_id: reporter.userId,
        guest_network_hash: networkHash,
        reason: request.reason,
        note: request.note ?? '',
        created_at: now,
      });
      if (!isFirstReport) throw new ApiError('alreadyReported');

      if ((await countOpenReporters(transaction, gameId)) < HIDING_REPORTER_COUNT) return null;
      await updateVersion(transaction, live.game, { status: 'hidden', hidden_at: now });
      return insertGameNotice(transaction, live.game, { kind: 'gameHidden' }, now);
    });
    if (notice) await this.notices.sendNotice(notice);
  }
}
