// Every change to the player's games on the device. `syncMyGames` then sends what is unsent.
import { hashJson } from '@card-table/engine';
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

function hashContent({ name, notes, tips, rules }: CustomGameContent): string {
  return hashJson({ name, notes, tips, rules });
}

function createDraft(id: string, content: CustomGameContent): UnsentDraft {
  const replacedDraft = findById(getLibrary().unsentDrafts, id);
  const replacedContentHashes = replacedDraft
    ? [...replacedDraft.replacedContentHashes, hashContent(replacedDraft.content)]
    : [];
  return { ...createEdit(id, content), refusal: null, replacedContentHashes };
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
  if (!isSaved(id, normalized)) putDraft(createDraft(id, normalized));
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
  // The game was deleted, or the user signed out, during the request.
  if (!getMyGame(game.id)) return;
  updateLibrary({ serverGames: [game, ...excludeId(getLibrary().serverGames, game.id)] });
}

/** Stores `game`, and bases the draft and the working copy of it on its revision. */
function rebaseEdits(game: OwnGame): void {
  const rebaseEdit = <Edit extends GameEdit>(edit: Edit): Edit =>
    edit.id === game.id ? { ...edit, baseRevision: game.revision } : edit;

  storeServerGame(game);
  updateLibrary({ unsentDrafts: getLibrary().unsentDrafts.map(rebaseEdit) });
  setWorkingCopies(getWorkingCopies().map(rebaseEdit));
}

/** Records that the server stored `sentDraft` as `game`. */
export function confirmDraft(sentDraft: UnsentDraft, game: OwnGame): void {
  const isLatestDraft = getLibrary().unsentDrafts.includes(sentDraft);
  rebaseEdits(game);
  if (isLatestDraft) removeDraft(game.id);
}

/** Bases `draft` on `game` if that is an earlier save of this device. Returns whether it did. */
export function rebaseOnOwnSave(draft: UnsentDraft, game: OwnGame): boolean {
  const isOwnSave = draft.replacedContentHashes.includes(hashContent(game));
  if (!isOwnSave || draft.baseRevision === game.revision) return false;
  rebaseEdits(game);
  return true;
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
  putDraft({ ...moveEdit(draft), refusal: null, replacedContentHashes: [] });
  setWorkingCopies(getWorkingCopies().map((copy) => (copy.id === id ? moveEdit(copy) : copy)));
}
