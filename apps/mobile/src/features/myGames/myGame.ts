import { findGame } from '@card-table/engine';
import type {
  CustomGame,
  CustomGameContent,
  ErrorDetail,
  GameStatus,
  OwnGame,
} from '@card-table/protocol';

import type { GameEdit, GameLibrary } from '../../state/myGames';

/** One of the player's games, as the server and this device know it together. */
export interface MyGame extends GameEdit {
  /** `unsaved` exists only as a working copy, which `content` then is. */
  status: GameStatus | 'unsaved';
  serverGame: OwnGame | null;
  /** `content` is saved on the device, and the server lacks it. */
  isUnsent: boolean;
  refusal: ErrorDetail | null;
  workingCopy: GameEdit | null;
}

export function findById<Item extends { id: string }>(
  items: readonly Item[] | null,
  id: string,
): Item | null {
  return items?.find((item) => item.id === id) ?? null;
}

export function findMyGame(library: GameLibrary, copies: GameEdit[], id: string): MyGame | null {
  if (library.deletedIds.includes(id)) return null;
  const serverGame = findById(library.serverGames, id);
  const draft = findById(library.unsentDrafts, id);
  const workingCopy = findById(copies, id);
  const common = { serverGame, workingCopy, isUnsent: draft !== null, refusal: null };

  if (draft) return { ...common, ...draft, status: 'draft' };
  if (!serverGame) return workingCopy && { ...common, ...workingCopy, status: 'unsaved' };
  const { name, notes, tips, rules, revision, updatedAt, status } = serverGame;
  const content = { name, notes, tips, rules };
  return { ...common, id, content, baseRevision: revision, updatedAt, status };
}

/** A game that the server lacks is version 1, and has no author yet. */
export function createCustomGame(
  id: string,
  content: CustomGameContent,
  serverGame?: OwnGame | null,
): CustomGame {
  const { version = 1, author = null } = serverGame ?? {};
  return { ...content, id, version, author };
}

function getLastEditTime({ workingCopy, updatedAt }: MyGame): string {
  return workingCopy?.updatedAt ?? updatedAt;
}

/** Lists the last edited first. It omits a game whose base only a newer app has. */
export function listMyGames(library: GameLibrary, copies: GameEdit[]): MyGame[] {
  const entries = [...(library.serverGames ?? []), ...library.unsentDrafts, ...copies];
  return [...new Set(entries.map(({ id }) => id))]
    .flatMap((id) => findMyGame(library, copies, id) ?? [])
    .filter(({ content }) => findGame(content.rules.baseGameId))
    .sort((first, second) => getLastEditTime(second).localeCompare(getLastEditTime(first)));
}
