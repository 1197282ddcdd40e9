import type { NoticeEvent } from '@card-table/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useApi, useLiveEvents, type ApiClient } from '../../api';
import { i18n } from '../../i18n';
import { profile, useAccount } from '../../state';
import { showToast } from '../../ui';
import { refreshCommunityQueries } from '../community/communityQueries';
import { refreshInbox } from '../invites/useInbox';
import { MY_GAMES_QUERY_KEY, useLibrary } from '../myGames/useMyGames';
import { isKnownNotice } from './NoticeCard';

const NOTICE_TOAST_DURATION_MS = 8_000;

export function openInbox(): void {
  router.navigate('/inbox');
}

function showNoticeToast({ kind, name }: NoticeEvent): void {
  showToast({
    message: i18n.t(`community.notices.${kind}.title`, { name }),
    tone: kind === 'gameApproved' || kind === 'gameRestored' ? 'success' : 'neutral',
    durationMs: NOTICE_TOAST_DURATION_MS,
    action: { label: i18n.t('community.notices.view'), onPress: openInbox },
  });
}

/** After a failure, the next sync of the profile takes the server's name. */
async function adoptServerName(api: ApiClient): Promise<void> {
  const response = await api.account.getUser().catch(() => null);
  if (response) profile.displayName = response.user.displayName;
}

function NoticeListener(): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  useLiveEvents((message) => {
    if (message.type !== 'notice') return;
    void refreshInbox(queryClient);
    void queryClient.invalidateQueries({ queryKey: MY_GAMES_QUERY_KEY });
    refreshCommunityQueries(queryClient);
    if (message.kind === 'nameReset') void adoptServerName(api);
    if (isKnownNotice(message)) showNoticeToast(message);
  });
  return null;
}

/** Receives moderators' decisions on every screen. A guest listens only while in review. */
export function NoticeSync(): ReactNode {
  const hasAccount = useAccount() !== null;
  const isInReview = useLibrary().serverGames?.some((game) => game.status === 'pending') ?? false;
  return (hasAccount || isInReview) && <NoticeListener />;
}
