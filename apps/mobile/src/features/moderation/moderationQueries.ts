import type { GameDecision, ModeratedGame, Page, ReportedPlayer } from '@card-table/protocol';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isTransientError, useApi } from '../../api';
import { showToast } from '../../ui';
import { isSupportedGame, refreshCommunityQueries } from '../community/communityQueries';
import { listEntries, usePagedQuery, type PagedQuery } from '../community/usePagedQuery';

export const QUEUE_IDS = ['reviews', 'game-reports', 'player-reports', 'hidden-games'] as const;
export type QueueId = (typeof QUEUE_IDS)[number];

const QUERY_NAME = 'moderation';

function selectSupportedGames(data: InfiniteData<Page<ModeratedGame>>): ModeratedGame[] {
  return listEntries(data).filter(({ game }) => isSupportedGame(game));
}

export function useGameQueue(queueId: QueueId): PagedQuery<ModeratedGame> {
  const path = `/moderation/${queueId}`;
  return usePagedQuery({ name: QUERY_NAME, path, selectEntries: selectSupportedGames });
}

export function usePlayerQueue(): PagedQuery<ReportedPlayer> {
  const path = '/moderation/player-reports';
  return usePagedQuery<ReportedPlayer>({ name: QUERY_NAME, path, selectEntries: listEntries });
}

export function useModeratedGame(id: string, version: number): UseQueryResult<ModeratedGame> {
  const api = useApi();
  const path = `/moderation/games/${encodeURIComponent(id)}?version=${version}`;
  return useQuery({
    queryKey: [QUERY_NAME, path],
    queryFn: () => api.request<ModeratedGame>('GET', path),
  });
}

interface DecisionRequest {
  /** The path of the game or the player, under /moderation. */
  subjectPath: string;
  decision: GameDecision;
  body?: object;
  successMessage: string;
}

/** Sends a decision, and stays pending until the queues show its effect. */
export function useDecision(
  onDecided?: () => void,
): UseMutationResult<unknown, Error, DecisionRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshQueues = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });

  return useMutation({
    mutationFn: ({ subjectPath, decision, body }) =>
      api.request('POST', `/moderation/${subjectPath}/${decision}`, body),
    onSuccess: (_response, { successMessage }) => {
      showToast({ message: successMessage, tone: 'success' });
      onDecided?.();
      refreshCommunityQueries(queryClient);
      return refreshQueues();
    },
    onError: (error) => {
      // A refusal means that another moderator, or the author, acted first.
      if (!isTransientError(error)) void refreshQueues();
    },
  });
}
