import type { OwnGameResponse, OwnGamesResponse, SaveGameRequest } from '@card-table/protocol';

import type { ApiClient } from '../../api/apiClient';
import { ApiError, isTransientError } from '../../api/apiError';
import { getLibrary, updateLibrary, type GameLibrary, type UnsentDraft } from '../../state/myGames';
import { confirmDeletion, confirmDraft, setDraftRefusal } from './libraryActions';

export const MY_GAMES_PATH = '/me/games';

type Api = Pick<ApiClient, 'request'>;

interface SyncOptions {
  signal: AbortSignal;
  onRefusal: (draft: UnsentDraft) => void;
}

function findSendableDraft({ unsentDrafts }: GameLibrary): UnsentDraft | undefined {
  return unsentDrafts.find((draft) => draft.refusal === null);
}

export function hasChangesToSend(library: GameLibrary): boolean {
  return library.deletedIds.length > 0 || findSendableDraft(library) !== undefined;
}

async function sendDeletion(api: Api, id: string): Promise<void> {
  await api.request('DELETE', `${MY_GAMES_PATH}/${id}`);
  confirmDeletion(id);
}

async function sendDraft(api: Api, draft: UnsentDraft, options: SyncOptions): Promise<void> {
  const { id, content, baseRevision } = draft;
  const body: SaveGameRequest = { ...content, id, baseRevision };
  try {
    const { game } = await api.request<OwnGameResponse>('POST', MY_GAMES_PATH, body);
    confirmDraft(draft, game);
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    if (error.code === 'offline' || error.code === 'rateLimited') throw error;
    // A draft that was saved again during the request gets an answer of its own.
    if (!getLibrary().unsentDrafts.includes(draft)) return;
    setDraftRefusal(id, { code: error.code, params: error.params });
    options.onRefusal(draft);
  }
}

/** Returns false, and stores nothing, if the library changed during the request. */
async function fetchGames(api: Api, signal: AbortSignal): Promise<boolean> {
  const library = getLibrary();
  const { games } = await api.request<OwnGamesResponse>('GET', MY_GAMES_PATH);
  if (signal.aborted || library !== getLibrary()) return false;
  updateLibrary({ serverGames: games });
  return true;
}

/**
 * Sends the deletions and the drafts one at a time, including those made meanwhile, then reads the
 * server's list. Rejects on a failure that a later attempt may not have.
 */
export async function syncMyGames(api: Api, options: SyncOptions): Promise<void> {
  while (!options.signal.aborted) {
    const [deletedId] = getLibrary().deletedIds;
    const draft = findSendableDraft(getLibrary());
    if (deletedId !== undefined) await sendDeletion(api, deletedId);
    else if (draft) await sendDraft(api, draft, options);
    else if (await fetchGames(api, options.signal)) return;
  }
}
