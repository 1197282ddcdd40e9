import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { ApiError, useApi, type ApiClient } from '../../api';
import { i18n } from '../../i18n';
import {
  getLibrary,
  getWorkingCopies,
  libraryStore,
  workingCopiesStore,
  type GameEdit,
  type GameLibrary,
  type UnsentDraft,
} from '../../state/myGames';
import { showToast } from '../../ui';
import { findById, findMyGame, type MyGame } from './myGame';
import { syncMyGames } from './syncMyGames';

// Both notify synchronously, since a text field that renders late moves its caret.
function subscribeToLibrary(listener: () => void): () => void {
  return subscribe(libraryStore.state, listener, true);
}

function subscribeToWorkingCopies(listener: () => void): () => void {
  return subscribe(workingCopiesStore.state, listener, true);
}

export function useLibrary(): GameLibrary {
  return useSyncExternalStore(subscribeToLibrary, getLibrary);
}

export function useWorkingCopies(): GameEdit[] {
  return useSyncExternalStore(subscribeToWorkingCopies, getWorkingCopies);
}

export function useMyGame(id: string): MyGame | null {
  return findMyGame(useLibrary(), useWorkingCopies(), id);
}

function showRefusalToast({ content }: UnsentDraft): void {
  showToast({
    message: i18n.t('myGames.refusal.toast', { name: content.name }),
    tone: 'danger',
    action: { label: i18n.t('myGames.title'), onPress: () => router.navigate('/my-games') },
  });
}

export const MY_GAMES_QUERY_KEY = ['ownGames'];

async function runSync(api: ApiClient, signal: AbortSignal): Promise<null> {
  await syncMyGames(api, { signal, onRefusal: showRefusalToast });
  return null;
}

/** The sync is a query, so that it runs once at a time, on resume, and after a change of user. */
export function useMyGamesSync(
  options: { enabled?: boolean; refetchInterval?: number | false } = {},
): UseQueryResult<null> {
  const api = useApi();
  return useQuery({
    ...options,
    queryKey: MY_GAMES_QUERY_KEY,
    queryFn: ({ signal }) => runSync(api, signal),
  });
}

/** Returns a function that resolves once the server has the game's saved content. */
export function useFlushDraft(): (id: string) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (id) => {
    if (!findById(getLibrary().unsentDrafts, id)) return;
    await queryClient.query({
      queryKey: MY_GAMES_QUERY_KEY,
      queryFn: ({ signal }) => runSync(api, signal),
    });
    const draft = findById(getLibrary().unsentDrafts, id);
    if (draft) throw new ApiError(draft.refusal?.code ?? 'offline', draft.refusal?.params);
  };
}
