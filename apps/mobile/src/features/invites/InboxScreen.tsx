import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../state';
import { Screen, ScreenHeader, sizes } from '../../ui';
import { SignInPrompt } from '../account/SignInPrompt';
import { LoadError, PlayerListSkeleton, StaleBanner } from '../friends/ListStates';
import { NoticeList } from '../notices/NoticeList';
import { InviteList } from './InviteList';
import { NotificationPrompt, NotificationsOffNotice } from './NotificationPrompt';
import { useAcceptInvite } from './useAcceptInvite';
import { useInbox } from './useInbox';

function Inbox(): ReactNode {
  const { data, error, dataUpdatedAt, errorUpdatedAt, refetch } = useInbox();
  const { acceptInvite, pendingTableCode } = useAcceptInvite();
  const refresh = (): void => void refetch();

  if (!data) return error ? <LoadError error={error} onRetry={refresh} /> : <PlayerListSkeleton />;

  return (
    <>
      {error && <StaleBanner onRetry={refresh} />}
      <InviteList
        invites={data.invites}
        notices={data.notices ?? []}
        now={Math.max(dataUpdatedAt, errorUpdatedAt)}
        pendingTableCode={pendingTableCode}
        onJoin={acceptInvite}
      />
      <NotificationPrompt />
      <NotificationsOffNotice />
    </>
  );
}

function GuestInbox(): ReactNode {
  const { t } = useTranslation();
  const { data, dataUpdatedAt } = useInbox();
  if (data?.notices?.length) return <NoticeList notices={data.notices} now={dataUpdatedAt} />;
  return (
    <SignInPrompt
      title={t('invites.inbox.signIn.title')}
      message={t('invites.inbox.signIn.message')}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <Screen
      maxContentWidth={sizes.columnWidth}
      header={<ScreenHeader title={t('invites.inbox.title')} />}
    >
      {account ? <Inbox /> : <GuestInbox />}
    </Screen>
  );
}
