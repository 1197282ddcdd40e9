import { getItem } from '@card-table/engine';
import type { ReactNode } from 'react';

import { ChangeGameScreen } from '../gameNight/ChangeGameScreen';
import { Cover } from '../gameNight/Cover';
import { DisplayScreen } from '../gameNight/DisplayScreen';
import { HostRequest } from '../gameNight/HostRequest';
import { useArrivalToasts } from '../gameNight/useArrivalToasts';
import { VisitorsScreen } from '../gameNight/VisitorsScreen';
import { WaitingScreen } from '../gameNight/WaitingScreen';
import type { CoverId, Lobby, TableControls } from '../lobby/lobby';
import { LobbyScreen } from '../lobby/LobbyScreen';
import { useTableRequest } from '../lobby/useTableRequest';
import { OnlineMatch } from './OnlineMatch';
import type { OnlineTable, TableContent } from './onlineTable';
import { ShufflingScreen } from './ShufflingScreen';
import { isViewerHost } from './tablePlayers';

interface OpenTableProps {
  onlineTable: OnlineTable;
  content: TableContent;
  coverId: CoverId | null;
  isOffline: boolean;
  isTableClosed: boolean;
  onLeave: () => void;
}

function SeatedContent({
  lobby,
  content,
  isTableClosed,
}: OpenTableProps & { lobby: Lobby }): ReactNode {
  const { session, snapshot } = content;
  if (lobby.table.status === 'lobby') return <LobbyScreen lobby={lobby} />;
  if (!session || !snapshot.match) return <ShufflingScreen game={lobby.game} />;
  const { matchId } = snapshot.match;
  return <OnlineMatch key={matchId} {...{ lobby, matchId, session, isTableClosed }} />;
}

/** Shows a loaded table to a seated player, a waiting player or a display. */
export function OpenTable(props: OpenTableProps): ReactNode {
  const { onlineTable, content, coverId, isOffline, isTableClosed, onLeave } = props;
  const { game, rules, snapshot, session } = content;
  const { table, joinUrl, userId, seatIndex, isDisplay } = snapshot;
  const { send, isPending } = useTableRequest(table.id, onlineTable.applyTable);

  const controls: TableControls = {
    game,
    rules,
    table,
    joinUrl,
    isHost: isViewerHost(snapshot) && !isTableClosed,
    isOffline,
    isBusy: isOffline || isPending,
    send,
    showCover: onlineTable.showCover,
    leave: onLeave,
  };
  useArrivalToasts(controls);

  if (isDisplay) return <DisplayScreen controls={controls} session={session} />;
  if (seatIndex === null) {
    const waitingPlayer = table.waitingPlayers.find(({ player }) => player.id === userId);
    return (
      waitingPlayer && (
        <WaitingScreen key={table.match?.id} {...{ controls, waitingPlayer, session }} />
      )
    );
  }

  const lobby = { ...controls, ownSeat: getItem(table.seats, seatIndex) };
  const covers = {
    visitors: <VisitorsScreen controls={controls} />,
    changeGame: controls.isHost && <ChangeGameScreen controls={controls} />,
  };
  return (
    <>
      <Cover cover={coverId !== null && covers[coverId]}>
        <SeatedContent {...props} lobby={lobby} />
      </Cover>
      <HostRequest controls={controls} />
    </>
  );
}
