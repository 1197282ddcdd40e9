import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { useApi } from '../../api';
import { useServices } from '../../services';
import { useBlockedPlayers } from '../friends/useFriends';
import { PendingDisplayScreen } from '../gameNight/PendingDisplayScreen';
import { useLeaveTable } from '../lobby';
import { UpdateScreen } from '../update/UpdateScreen';
import { useRequiredUpdate } from '../update/useRequiredUpdate';
import { createOnlineTable } from './onlineTable';
import { OpenTable } from './OpenTable';
import { TableNotice } from './TableNotice';
import { TableSkeleton } from './TableSkeleton';

/** Connects to a table, and shows it or the reason why it cannot. Give it `tableId` as its key. */
export function OnlineTableScreen({ tableId }: { tableId: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const services = useServices();
  const leave = useLeaveTable(tableId);
  const [table] = useState(() => createOnlineTable({ tableId, api, services, leave }));
  const { status, exitReason, content, coverId } = useSnapshot(table.state);
  useEffect(() => table.connect(), [table]);
  const { data: blockedPlayers } = useBlockedPlayers();
  useEffect(() => table.setMutedPlayers(blockedPlayers ?? []), [table, blockedPlayers]);
  const update = useRequiredUpdate();
  if (update) return <UpdateScreen {...update} />;

  const isOffline = status === 'offline';
  const isTableClosed = exitReason === 'tableNotFound';
  const hasScores =
    isTableClosed && Boolean(content?.session) && content?.snapshot.seatIndex !== null;

  if (exitReason !== null && !hasScores) {
    return (
      <TableNotice
        illustration="table"
        title={t(`lobby.exit.${exitReason}.title`)}
        message={t(`lobby.exit.${exitReason}.message`)}
      />
    );
  }
  if (status === 'replaced') {
    return (
      <TableNotice
        illustration="table"
        title={t('lobby.replaced.title')}
        message={t('lobby.replaced.message')}
        action={{ label: t('lobby.replaced.action'), onPress: table.reconnect }}
      />
    );
  }
  if (status === 'awaitingApproval') return <PendingDisplayScreen onCancel={leave} />;

  const hasLobbyOrMatch = content?.snapshot.table.status === 'lobby' || Boolean(content?.session);
  if (isOffline && !hasLobbyOrMatch) {
    return (
      <TableNotice
        illustration="offline"
        title={t('lobby.offline.title')}
        message={t('lobby.offline.message')}
        action={{ label: t('common.retry'), onPress: table.reconnect }}
      />
    );
  }
  if (!content) return <TableSkeleton />;
  return (
    <OpenTable
      {...{ content, coverId, isOffline, isTableClosed }}
      onlineTable={table}
      onLeave={leave}
    />
  );
}
