import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { useApi } from '../../api';
import { useServices } from '../../services';
import { useBlockedPlayers } from '../friends/useFriends';
import { useLeaveTable } from '../lobby';
import { LobbyScreen } from '../lobby/LobbyScreen';
import { OnlineMatch } from './OnlineMatch';
import { OnlineRematch } from './OnlineRematch';
import { createOnlineTable } from './onlineTable';
import { ShufflingScreen } from './ShufflingScreen';
import { TableNotice } from './TableNotice';
import { TableSkeleton } from './TableSkeleton';

/** Shows whichever of lobby, match and result the table is in. Give it `tableId` as its key. */
export function OnlineTableScreen({ tableId }: { tableId: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const services = useServices();
  const leave = useLeaveTable(tableId);
  const [table] = useState(() => createOnlineTable({ tableId, api, services, leave }));
  const { status, exitReason, content } = useSnapshot(table.state);
  useEffect(() => table.connect(), [table]);
  const { data: blockedPlayers } = useBlockedPlayers();
  useEffect(() => table.setMutedPlayers(blockedPlayers ?? []), [table, blockedPlayers]);

  const isOffline = status === 'offline';
  const isTableClosed = exitReason === 'tableNotFound';
  const hasScores = isTableClosed && Boolean(content?.session);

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

  if (content?.snapshot.table.status === 'lobby') {
    return (
      <LobbyScreen
        {...content}
        isOffline={isOffline}
        onTableChange={table.applyTable}
        onLeave={leave}
      />
    );
  }
  if (content?.session) {
    const { session, snapshot } = content;
    return (
      <OnlineMatch
        key={snapshot.match?.matchId}
        matchId={snapshot.match?.matchId}
        session={session}
        isTableClosed={isTableClosed}
        rematchAction={
          <OnlineRematch
            snapshot={snapshot}
            isOffline={isOffline}
            onTableChange={table.applyTable}
          />
        }
      />
    );
  }

  if (isOffline) {
    return (
      <TableNotice
        illustration="offline"
        title={t('lobby.offline.title')}
        message={t('lobby.offline.message')}
        action={{ label: t('common.retry'), onPress: table.reconnect }}
      />
    );
  }
  return content ? <ShufflingScreen game={content.game} /> : <TableSkeleton />;
}
