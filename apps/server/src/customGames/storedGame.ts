import type { CustomGame, GameStatus, LiveGameStatus, OwnGame } from '@card-table/protocol';

const LIVE_STATUSES = ['published', 'hidden'] as const;
export const WORKING_STATUSES = ['draft', 'pending', 'rejected'] as const;

export interface StoredVersion {
  game: CustomGame;
  status: GameStatus;
  rejectReason: string | null;
  isSimulated: boolean;
}

interface LiveVersion extends StoredVersion {
  status: LiveGameStatus;
}

export interface StoredGame {
  id: string;
  authorId: string | null;
  lastVersion: number;
  revision: number;
  updatedAt: Date;
  /** Newest first: the working version, if any, then the live one. */
  versions: StoredVersion[];
}

function isLive(version: StoredVersion): version is LiveVersion {
  return LIVE_STATUSES.some((status) => status === version.status);
}

export function findLiveVersion(stored: StoredGame): LiveVersion | undefined {
  return stored.versions.find(isLive);
}

export function findWorkingVersion(stored: StoredGame): StoredVersion | undefined {
  return stored.versions.find((version) => !isLive(version));
}

export function findVersion(stored: StoredGame, version: number): StoredVersion | undefined {
  return stored.versions.find(({ game }) => game.version === version);
}

export function getLatestVersion({ id, versions: [latest] }: StoredGame): StoredVersion {
  if (!latest) throw new Error(`customGameId ${id} has no version`);
  return latest;
}

export function toOwnGame(stored: StoredGame): OwnGame {
  const { game, status, rejectReason } = getLatestVersion(stored);
  const live = findLiveVersion(stored);
  return {
    ...game,
    revision: stored.revision,
    status,
    rejectReason,
    liveVersion: live ? { version: live.game.version, status: live.status } : null,
    updatedAt: stored.updatedAt.toISOString(),
  };
}
