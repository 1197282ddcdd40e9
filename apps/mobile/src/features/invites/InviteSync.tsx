import type { InviteEvent, ServerMessage } from '@card-table/protocol';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLiveEvents } from '../../api';
import { i18n } from '../../i18n';
import { useAccount } from '../../state';
import { showToast } from '../../ui';
import { NoticeSync } from '../notices/NoticeSync';
import { getInviteGameName } from './inviteText';
import { openInvite } from './useAcceptInvite';
import { refreshInbox } from './useInbox';
import { usePushRegistration } from './usePush';

const INVITE_TOAST_DURATION_MS = 10_000;

// A change of friends can hide invites.
const REFRESH_MESSAGE_TYPES: ServerMessage['type'][] = [
  'authenticated',
  'invite',
  'friends-changed',
];

function showInviteToast({ sender, tableCode, ...invite }: InviteEvent): void {
  const game = getInviteGameName(invite);
  showToast({
    message: i18n.t('invites.received', { name: sender.displayName, game }),
    durationMs: INVITE_TOAST_DURATION_MS,
    action: { label: i18n.t('home.join.title'), onPress: () => openInvite(tableCode) },
  });
}

function InviteListener(): ReactNode {
  const queryClient = useQueryClient();
  usePushRegistration();
  useLiveEvents((message) => {
    if (REFRESH_MESSAGE_TYPES.includes(message.type)) void refreshInbox(queryClient);
    if (message.type === 'invite') showInviteToast(message);
  });
  return null;
}

/** Receives invites and notices on every screen, over the socket. */
export function InviteSync(): ReactNode {
  const account = useAccount();
  return (
    <>
      {account && <InviteListener />}
      <NoticeSync />
    </>
  );
}
