import { useEffect, useState, type ReactNode } from 'react';

import { Cover } from '../gameNight/Cover';
import { PauseScreen } from '../gameNight/PauseScreen';
import { TallyStrip } from '../gameNight/TallyPanel';
import { LeaveButton } from '../lobby/LeaveButton';
import type { Lobby } from '../lobby/lobby';
import { trackOnlineMatch } from '../progress/recordActivity';
import { ResultScreen } from '../result/ResultScreen';
import { TableScreen, type TableSession } from '../table';
import { OnlineRematch } from './OnlineRematch';

interface OnlineMatchProps {
  lobby: Lobby;
  matchId: string;
  session: TableSession;
  /** A closed table shows its scores as they stand, and offers no rematch. */
  isTableClosed: boolean;
}

/** A seated player's match, and then its result. Give it `matchId` as its key. */
export function OnlineMatch(props: OnlineMatchProps): ReactNode {
  const { lobby, matchId, session, isTableClosed } = props;
  const { table, ownSeat } = lobby;
  const [isFinished, setIsFinished] = useState(session.getUpdate().view.phase === 'finished');

  useEffect(() => {
    trackOnlineMatch(matchId);
  }, [matchId]);

  if (isFinished || isTableClosed) {
    return (
      <ResultScreen
        matchId={matchId}
        session={session}
        durationMs={table.matchDurationMs ?? undefined}
        panel={<TallyStrip table={table} />}
        rematchAction={!isTableClosed && <OnlineRematch lobby={lobby} />}
      />
    );
  }
  const isPaused = table.pausedBySeatIndex !== null;
  const pauseScreen = (
    <PauseScreen controls={lobby} seatIndex={ownSeat.index} left={<LeaveButton lobby={lobby} />} />
  );
  return (
    <Cover cover={isPaused && pauseScreen}>
      <TableScreen session={session} onFinish={() => setIsFinished(true)} />
    </Cover>
  );
}
