// Every change to the player's games on the device. `syncMyGames` then sends what is unsent.
import {
  GAME_NAME_MAX_LENGTH,
  isSameContent,
  normalizeGameText,
  type CustomGameContent,
  type ErrorDetail,
  type OwnGame,
} from '@card-table/protocol';

import { i18n } from '../../i18n';
import {
  getLibrary,
  getWorkingCopies,
  setWorkingCopies,
  updateLibrary,
  type GameEdit,
  type UnsentDraft,
} from '../../state/myGames';
import { findById, findMyGame, type MyGame } from './myGame';

function excludeId<Item extends { id: string }>(items: readonly Item[] | null, id: string): Item[] {
  return (items ?? []).filter((item) => item.id !== id);
}

function getMyGame(id: string): MyGame | null {
  return findMyGame(getLibrary(), getWorkingCopies(), id);
}

function createEdit(id: string, content: CustomGameContent): GameEdit {
  const game = getMyGame(id);
  const baseRevision = (game?.workingCopy ?? game)?.baseRevision ?? null;
  return { id, content, baseRevision, updatedAt: new Date().toISOString() };
}

function isSaved(id: string, content: CustomGameContent): boolean {
  const game = getMyGame(id);
  return game !== null && game.status !== 'unsaved' && isSameContent(game.content, content);
}

function putDraft(draft: UnsentDraft): void {
  updateLibrary({ unsentDrafts: [...excludeId(getLibrary().unsentDrafts, draft.id), draft] });
}

function removeDraft(id: string): void {
  updateLibrary({ unsentDrafts: excludeId(getLibrary().unsentDrafts, id) });
}

export function discardWorkingCopy(id: string): void {
  setWorkingCopies(excludeId(getWorkingCopies(), id));
}

export function keepWorkingCopy(id: string, content: CustomGameContent): void {
  if (isSaved(id, content)) discardWorkingCopy(id);
  else setWorkingCopies([...excludeId(getWorkingCopies(), id), createEdit(id, content)]);
}

/** `content` must be valid. */
export function saveDraft(id: string, content: CustomGameContent): void {
  const normalized = { ...normalizeGameText(content), rules: content.rules };
  if (!isSaved(id, normalized)) putDraft({ ...createEdit(id, normalized), refusal: null });
  discardWorkingCopy(id);
}

export function deleteGame(id: string): void {
  discardWorkingCopy(id);
  removeDraft(id);
  updateLibrary({ deletedIds: [...getLibrary().deletedIds, id] });
}

export function confirmDeletion(id: string): void {
  const { deletedIds, serverGames } = getLibrary();
  updateLibrary({
    deletedIds: deletedIds.filter((deletedId) => deletedId !== id),
    serverGames: serverGames && excludeId(serverGames, id),
  });
}

export function storeServerGame(game: OwnGame): void {
  updateLibrary({ serverGames: [game, ...excludeId(getLibrary().serverGames, game.id)] });
}

/** Records that the server stored `sentDraft` as `game`, and bases the later edits on it. */
export function confirmDraft(sentDraft: UnsentDraft, game: OwnGame): void {
  const draft = findById(getLibrary().unsentDrafts, game.id);
  // The game was deleted, or the user signed out, during the request.
  if (!draft) return;
  const rebaseEdit = <Edit extends GameEdit>(edit: Edit): Edit =>
    edit.id === game.id ? { ...edit, baseRevision: game.revision } : edit;

  storeServerGame(game);
  if (draft === sentDraft) removeDraft(game.id);
  else putDraft(rebaseEdit(draft));
  setWorkingCopies(getWorkingCopies().map(rebaseEdit));
}

/** A null `refusal` has the draft sent again. */
export function setDraftRefusal(id: string, refusal: ErrorDetail | null): void {
  const draft = findById(getLibrary().unsentDrafts, id);
  if (draft) putDraft({ ...draft, refusal });
}

function createCopyName(name: string): string {
  const suffixLength = i18n.t('myGames.refusal.copyName', { name: '' }).length;
  const shortName = Array.from(name).slice(0, GAME_NAME_MAX_LENGTH - suffixLength);
  return i18n.t('myGames.refusal.copyName', { name: shortName.join('').trim() });
}

/** Moves this device's edits of game `id` to a new game, and leaves the server's version as it is. */
export function moveDraftToCopy(id: string, copyId: string): void {
  const draft = findById(getLibrary().unsentDrafts, id);
  if (!draft) return;
  const moveEdit = (edit: GameEdit): GameEdit => {
    const content = { ...edit.content, name: createCopyName(edit.content.name) };
    return { ...edit, id: copyId, content, baseRevision: null };
  };

  removeDraft(id);
  putDraft({ ...moveEdit(draft), refusal: null });
  setWorkingCopies(getWorkingCopies().map((copy) => (copy.id === id ? moveEdit(copy) : copy)));
}
