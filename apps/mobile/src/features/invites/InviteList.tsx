import type { Invite, Notice } from '@card-table/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Panel } from '../../ui';
import { NoticeList } from '../notices/NoticeList';
import { InviteCard } from './InviteCard';
import { isPastInvite, PastInviteRow } from './PastInviteRow';
import { useMarkRead } from './useInbox';

interface InviteListProps {
  invites: Invite[];
  /** Rendered between the open invites and the past ones. */
  notices: Notice[];
  now: number;
  pendingTableCode: string | null;
  onJoin: (tableCode: string) => void;
}

export function InviteList({
  invites,
  notices,
  now,
  pendingTableCode,
  onJoin,
}: InviteListProps): ReactNode {
  const { t } = useTranslation();
  const newIds = useMarkRead('invites', invites);
  const currentInvites = invites.filter((invite) => !isPastInvite(invite));
  const pastInvites = invites.filter(isPastInvite);

  if (invites.length === 0 && notices.length === 0) {
    return (
      <EmptyState
        illustration="table"
        title={t('invites.inbox.empty.title')}
        message={t('invites.inbox.empty.message')}
        action={{
          label: t('invites.inbox.empty.action'),
          variant: 'secondary',
          onPress: () => router.dismissTo('/friends'),
        }}
      />
    );
  }

  return (
    <>
      {currentInvites.map((invite, index) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          now={now}
          isNew={newIds.includes(invite.id)}
          isPrimary={index === 0}
          isJoining={invite.tableCode === pendingTableCode}
          onJoin={() => onJoin(invite.tableCode)}
        />
      ))}
      <NoticeList notices={notices} now={now} />
      {pastInvites.length > 0 && (
        <Panel title={t('invites.inbox.earlier')}>
          {pastInvites.map((invite) => (
            <PastInviteRow key={invite.id} invite={invite} now={now} />
          ))}
        </Panel>
      )}
    </>
  );
}
