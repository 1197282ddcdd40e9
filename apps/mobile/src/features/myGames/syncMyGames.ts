import type {
  OwnGame,
  OwnGameResponse,
  OwnGamesResponse,
  SaveGameRequest,
} from '@card-table/protocol';

import type { ApiClient, Requester } from '../../api/apiClient';
import { ApiError, isTransientError } from '../../api/apiError';
import { createUserRequester } from '../../api/userRequester';
import { getLibrary, updateLibrary, type GameLibrary, type UnsentDraft } from '../../state/myGames';
import { confirmDeletion, confirmDraft, rebaseOnOwnSave, setDraftRefusal } from './libraryActions';
import { findById } from './myGame';

export const MY_GAMES_PATH = '/me/games';

interface SyncOptions {
  /** Must abort when the device's user changes. */
  signal: AbortSignal;
  onRefusal: (draft: UnsentDraft) => void;
}

function findSendableDraft({ unsentDrafts }: GameLibrary): UnsentDraft | undefined {
  return unsentDrafts.find((draft) => draft.refusal === null);
}

export function hasChangesToSend(library: GameLibrary): boolean {
  return library.deletedIds.length > 0 || findSendableDraft(library) !== undefined;
}

async function fetchGames(request: Requester): Promise<OwnGame[]> {
  return (await request<OwnGamesResponse>('GET', MY_GAMES_PATH)).games;
}

async function sendDeletion(request: Requester, id: string): Promise<void> {
  await request('DELETE', `${MY_GAMES_PATH}/${id}`);
  confirmDeletion(id);
}

/** Returns true if `draft` conflicted only with a save whose reply was lost, and is now rebased. */
async function resolveOwnConflict(request: Requester, draft: UnsentDraft): Promise<boolean> {
  const serverGame = findById(await fetchGames(request), draft.id);
  return serverGame !== null && rebaseOnOwnSave(draft, serverGame);
}

async function sendDraft(
  request: Requester,
  draft: UnsentDraft,
  options: SyncOptions,
): Promise<void> {
  const { id, content, baseRevision } = draft;
  const body: SaveGameRequest = { ...content, id, baseRevision };
  try {
    const { game } = await request<OwnGameResponse>('POST', MY_GAMES_PATH, body);
    confirmDraft(draft, game);
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    const { code, params } = error;
    if (code === 'offline' || code === 'rateLimited' || code === 'unauthorized') throw error;
    if (code === 'draftConflict' && (await resolveOwnConflict(request, draft))) return;
    // A draft that was saved again during the request gets an answer of its own.
    if (!getLibrary().unsentDrafts.includes(draft)) return;
    setDraftRefusal(id, { code, params });
    options.onRefusal(draft);
  }
}

/** Returns false, and stores nothing, if the library changed during the request. */
async function refreshServerGames(request: Requester, signal: AbortSignal): Promise<boolean> {
  const library = getLibrary();
  const serverGames = await fetchGames(request);
  if (signal.aborted || library !== getLibrary()) return false;
  updateLibrary({ serverGames });
  return true;
}

/**
 * Sends the deletions and the drafts one at a time, including those made meanwhile, then reads the
 * server's list. Rejects on a failure that a later attempt may not have.
 */
export async function syncMyGames(api: ApiClient, options: SyncOptions): Promise<void> {
  const { signal } = options;
  const request = createUserRequester(api, () => signal.aborted);

  while (!signal.aborted) {
    const [deletedId] = getLibrary().deletedIds;
    const draft = findSendableDraft(getLibrary());
    if (deletedId !== undefined) await sendDeletion(request, deletedId);
    else if (draft) await sendDraft(request, draft, options);
    else if (await refreshServerGames(request, signal)) return;
  }
}
