import { getGame } from '@card-table/engine';
import {
  isSameContent,
  MAX_OWN_GAME_COUNT,
  MAX_PENDING_GAME_COUNT,
  type CustomGameContent,
  type OwnGame,
  type SaveGameRequest,
} from '@card-table/protocol';
import type { Database } from '../database/schema';
import { requireTableAccess } from '../entitlements/access';
import { ApiError } from '../http/ApiError';
import type { Services } from '../services';
import { markPlayerSeen } from '../users/userRepository';
import {
  countGames,
  deleteVersion,
  deleteWorkingVersion,
  incrementRevision,
  insertGame,
  listGames,
  loadGame,
  lockGame,
  updateVersion,
  writeDraft,
} from './gameRepository';
import { parseGameText, requireAllowedText } from './gameText';
import { requireCustomRules } from './requireCustomRules';
import {
  findLiveVersion,
  findVersion,
  findWorkingVersion,
  getLatestVersion,
  toOwnGame,
  type StoredGame,
  type StoredVersion,
} from './storedGame';

export interface GameReference {
  userId: string;
  gameId: string;
}

function hasContent(version: StoredVersion | undefined, content: CustomGameContent): boolean {
  return version !== undefined && isSameContent(version.game, content);
}

function requireAuthor(stored: StoredGame, userId: string): StoredGame {
  if (stored.authorId !== userId) throw new ApiError('customGameNotFound');
  return stored;
}

function isSubmittable({ status }: StoredVersion): boolean {
  return status === 'draft' || status === 'rejected';
}

async function enforcePendingLimit(database: Database, userId: string): Promise<void> {
  const games = await listGames(database, 'author_id', userId);
  const pendingGames = games.filter((stored) => findWorkingVersion(stored)?.status === 'pending');
  if (pendingGames.length < MAX_PENDING_GAME_COUNT) return;
  throw new ApiError('reviewLimitReached', { max: MAX_PENDING_GAME_COUNT });
}

/** What an author does with their games. Repeating any of these changes nothing further. */
export class OwnGameService {
  constructor(private readonly services: Pick<Services, 'database' | 'clock' | 'rulesPool'>) {}

  async listGames(userId: string): Promise<OwnGame[]> {
    return (await listGames(this.services.database, 'author_id', userId)).map(toOwnGame);
  }

  saveGame(userId: string, request: SaveGameRequest): Promise<OwnGame> {
    const { id: gameId, baseRevision, rules } = request;
    const content = { ...parseGameText(request), rules };
    requireCustomRules(rules);

    return this.changeGame({ userId, gameId }, async (transaction, now) => {
      const isNew = await insertGame(transaction, gameId, userId, now);
      if (isNew && (await countGames(transaction, userId)) > MAX_OWN_GAME_COUNT) {
        throw new ApiError('gameLimitReached', { max: MAX_OWN_GAME_COUNT });
      }
      const stored = await lockGame(transaction, gameId);
      if (stored.authorId !== userId) throw new ApiError('draftConflict');
      if (hasContent(stored.versions[0], content)) return;
      if (!isNew && stored.revision !== baseRevision) throw new ApiError('draftConflict');

      const isRevert = hasContent(findLiveVersion(stored), content);
      if (isRevert) await deleteWorkingVersion(transaction, gameId);
      else await writeDraft(transaction, stored, content);
      await incrementRevision(transaction, gameId, now);
    });
  }

  async submitGame(reference: GameReference, submissionJson: string): Promise<OwnGame> {
    const { database, clock, rulesPool } = this.services;
    const { userId, gameId } = reference;
    const checked = requireAuthor(await loadGame(database, gameId), userId);
    if (!isSubmittable(getLatestVersion(checked))) return toOwnGame(checked);

    const { game } = getLatestVersion(checked);
    requireAllowedText(game);
    const baseGame = getGame(game.rules.baseGameId);
    await requireTableAccess(database, { userId, game: baseGame }, new Date(clock.now()));
    await rulesPool.checkRules({ customRules: game.rules, submissionJson });

    return this.changeGame(reference, async (transaction, now) => {
      const latest = getLatestVersion(requireAuthor(await lockGame(transaction, gameId), userId));
      // The game was not locked during the check.
      if (!hasContent(latest, game)) throw new ApiError('gameStatusChanged');
      if (!isSubmittable(latest)) return;
      await enforcePendingLimit(transaction, userId);
      await updateVersion(transaction, latest.game, {
        status: 'pending',
        reject_reason: null,
        is_simulated: true,
        submitted_at: now,
      });
    });
  }

  /** Takes `version` out of review or out of the catalog. The latest content becomes a draft. */
  withdrawGame(reference: GameReference, version: number): Promise<OwnGame> {
    return this.changeGame(reference, async (transaction) => {
      const stored = requireAuthor(await lockGame(transaction, reference.gameId), reference.userId);
      const withdrawn = findVersion(stored, version);
      if (!withdrawn || isSubmittable(withdrawn)) return;
      await deleteVersion(transaction, withdrawn.game);
      const isLatest = withdrawn === getLatestVersion(stored);
      if (isLatest) await writeDraft(transaction, stored, withdrawn.game);
    });
  }

  /** Locks the author, which also serializes the checks of the per-author limits. */
  private changeGame(
    { userId, gameId }: GameReference,
    applyChange: (transaction: Database, now: Date) => Promise<void>,
  ): Promise<OwnGame> {
    const { database, clock } = this.services;
    return database.transaction().execute(async (transaction) => {
      const now = new Date(clock.now());
      await markPlayerSeen(transaction, userId, now);
      await applyChange(transaction, now);
      return toOwnGame(await loadGame(transaction, gameId));
    });
  }
}
