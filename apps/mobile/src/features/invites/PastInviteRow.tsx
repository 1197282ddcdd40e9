import type { Invite, InviteStatus } from '@card-table/protocol';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui';
import { PlayerRow } from '../friends/PlayerRow';
import { formatAge, getInviteGameName } from './inviteText';
import { useDeleteInboxItem } from './useInbox';

interface PastInvite extends Invite {
  status: Exclude<InviteStatus, 'open' | 'joined'>;
}

export function isPastInvite(invite: Invite): invite is PastInvite {
  return invite.status !== 'open' && invite.status !== 'joined';
}

/** An invite that cannot be accepted, with the reason. */
export function PastInviteRow({ invite, now }: { invite: PastInvite; now: number }): ReactNode {
  const { t } = useTranslation();
  const { deleteItem, isPending } = useDeleteInboxItem(invite.id);
  const caption = t('invites.inbox.pastCaption', {
    game: getInviteGameName(invite),
    status: t(`invites.inbox.statuses.${invite.status}`),
    age: formatAge(invite.sentAt, now),
  });

  return (
    <PlayerRow
      player={invite.sender}
      caption={caption}
      action={
        <IconButton
          icon={X}
          variant="plain"
          color="textMuted"
          accessibilityLabel={t('invites.inbox.dismissLabel', { name: invite.sender.displayName })}
          disabled={isPending}
          onPress={deleteItem}
        />
      }
    />
  );
}
