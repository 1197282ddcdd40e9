import type { CustomGame } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import type { RateLimiter } from '../http/RateLimiter';
import type { Services } from '../services';
import { loadGame, lockGame, updateVersion } from './gameRepository';
import { requireAllowedText } from './gameText';
import { findLiveVersion, getLatestVersion } from './storedGame';

export class HostableGames {
  constructor(
    private readonly services: Pick<Services, 'database' | 'rulesPool'>,
    private readonly rulesCheckLimiter: RateLimiter,
  ) {}

  /**
   * Returns the author's latest version, or for anyone else the published one. The first table of a
   * draft waits for its simulation, so call this outside a transaction.
   */
  async getHostableGame(userId: string, customGameId: string): Promise<CustomGame> {
    const stored = await loadGame(this.services.database, customGameId);
    if (stored.authorId !== userId) {
      const live = findLiveVersion(stored);
      if (live?.status !== 'published') throw new ApiError('customGameNotFound');
      return live.game;
    }

    const { game, isSimulated } = getLatestVersion(stored);
    requireAllowedText(game);
    if (!isSimulated) {
      await this.rulesCheckLimiter.consume(userId);
      await this.simulateDraft(game, stored.revision);
    }
    return game;
  }

  private async simulateDraft(game: CustomGame, revision: number): Promise<void> {
    const { database, rulesPool } = this.services;
    await rulesPool.checkRules({ customRules: game.rules });
    await database.transaction().execute(async (transaction) => {
      // A draft keeps its version number through an edit.
      const isUnchanged = (await lockGame(transaction, game.id)).revision === revision;
      if (isUnchanged) await updateVersion(transaction, game, { is_simulated: true });
    });
  }
}
