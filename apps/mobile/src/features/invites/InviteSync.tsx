import type { InviteEvent, ServerMessage } from '@card-table/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';

import { useLiveEvents } from '../../api';
import { i18n } from '../../i18n';
import { useServices } from '../../services';
import { useAccount } from '../../state';
import { showToast } from '../../ui';
import { NoticeSync, openInbox } from '../notices/NoticeSync';
import { getInviteGameName } from './inviteText';
import { openInvite } from './useAcceptInvite';
import { refreshInbox } from './useInbox';
import { usePushRegistration } from './usePush';

const INVITE_TOAST_DURATION_MS = 10_000;

const inviteDataSchema = z.object({ tableCode: z.string() });
const noticeDataSchema = z.object({ noticeId: z.string() });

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

function handleNotificationTap(data: unknown): void {
  const invite = inviteDataSchema.safeParse(data);
  if (invite.success) openInvite(invite.data.tableCode);
  else if (noticeDataSchema.safeParse(data).success) openInbox();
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

/** Receives invites and notices on every screen: over the socket, and as tapped notifications. */
export function InviteSync(): ReactNode {
  const { push } = useServices();
  useEffect(() => push.subscribeToTaps(handleNotificationTap), [push]);
  const account = useAccount();
  return (
    <>
      {account && <InviteListener />}
      <NoticeSync />
    </>
  );
}
