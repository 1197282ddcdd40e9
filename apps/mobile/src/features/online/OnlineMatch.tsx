import { useEffect, useState, type ReactNode } from 'react';

import { trackOnlineMatch } from '../progress/recordActivity';
import { ResultScreen } from '../result/ResultScreen';
import { TableScreen, type TableSession } from '../table';

interface OnlineMatchProps {
  matchId?: string;
  session: TableSession;
  /** A closed table shows its scores as they stand, and offers no rematch. */
  isTableClosed: boolean;
  rematchAction: ReactNode;
}

export function OnlineMatch({
  matchId,
  session,
  isTableClosed,
  rematchAction,
}: OnlineMatchProps): ReactNode {
  const [isFinished, setIsFinished] = useState(session.getUpdate().view.phase === 'finished');

  useEffect(() => {
    if (matchId !== undefined) trackOnlineMatch(matchId);
  }, [matchId]);

  if (isFinished || isTableClosed) {
    return (
      <ResultScreen
        matchId={matchId}
        session={session}
        rematchAction={!isTableClosed && rematchAction}
      />
    );
  }
  return <TableScreen session={session} onFinish={() => setIsFinished(true)} />;
}
