import { useState, type ReactNode } from 'react';

import { ResultScreen } from '../result/ResultScreen';
import { TableScreen, type TableSession } from '../table';

interface OnlineMatchProps {
  session: TableSession;
  /** A closed table shows its scores as they stand, and offers no rematch. */
  isTableClosed: boolean;
  rematchAction: ReactNode;
}

export function OnlineMatch({
  session,
  isTableClosed,
  rematchAction,
}: OnlineMatchProps): ReactNode {
  const [isFinished, setIsFinished] = useState(session.getUpdate().view.phase === 'finished');

  if (isFinished || isTableClosed) {
    return <ResultScreen session={session} rematchAction={!isTableClosed && rematchAction} />;
  }
  return <TableScreen session={session} onFinish={() => setIsFinished(true)} />;
}
