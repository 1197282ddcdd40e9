import type { InviteEvent, ServerMessage } from '@card-table/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';

import { useLiveEvents } from '../../api';
import { i18n } from '../../i18n';
import { useServices } from '../../services';
import { useAccount } from '../../state';
import { showToast } from '../../ui';
import { getInviteGameName } from './inviteText';
import { openInvite } from './useAcceptInvite';
import { refreshInbox } from './useInbox';
import { usePushRegistration } from './usePush';

const INVITE_TOAST_DURATION_MS = 10_000;

const notificationSchema = z.object({ tableCode: z.string() });

// A change of friends can hide invites.
const REFRESH_MESSAGE_TYPES: ServerMessage['type'][] = [
  'authenticated',
  'invite',
  'friends-changed',
];

function showInviteToast({ sender, gameId, tableCode }: InviteEvent): void {
  const game = getInviteGameName(gameId);
  showToast({
    message: i18n.t('invites.received', { name: sender.displayName, game }),
    durationMs: INVITE_TOAST_DURATION_MS,
    action: { label: i18n.t('home.join.title'), onPress: () => openInvite(tableCode) },
  });
}

function handleNotificationTap(data: unknown): void {
  const notification = notificationSchema.safeParse(data);
  if (notification.success) openInvite(notification.data.tableCode);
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

/** Receives invites on every screen: over the socket, and as tapped notifications. */
export function InviteSync(): ReactNode {
  const { push } = useServices();
  useEffect(() => push.subscribeToTaps(handleNotificationTap), [push]);
  return useAccount() && <InviteListener />;
}
