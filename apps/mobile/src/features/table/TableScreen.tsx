import { Stack } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { useServices } from '../../services';
import { useFeedback, useScreenAwake } from '../../ui';
import { createTableController } from './state/tableController';
import { Table } from './Table';
import type { TableSession } from './tableSession';
import { MessageContextProvider } from './text/MessageText';

// A drag of the leftmost card must not swipe the screen away.
const SCREEN_OPTIONS = { gestureEnabled: false };

interface TableScreenProps {
  /** Render a new screen, with a new `key`, for another session. */
  session: TableSession;
  /** Called when the match is over and the player has seen its last round. */
  onFinish: () => void;
}

/** Plays any game, solo or online. */
export function TableScreen({ session, onFinish }: TableScreenProps): ReactNode {
  const { t } = useTranslation();
  useScreenAwake();
  const feedback = useFeedback();
  const { paceScale } = useServices().timing;
  const [controller] = useState(() => createTableController(session, { feedback, paceScale }));
  useEffect(() => controller.start(), [controller]);

  const { players } = useSnapshot(session.state);
  const { seatIndex } = session.getUpdate().view.round;
  const messageContext = useMemo(
    () => ({ t, game: session.game, players, seatIndex }),
    [t, session, players, seatIndex],
  );

  return (
    <MessageContextProvider value={messageContext}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Table session={session} controller={controller} onFinish={onFinish} />
    </MessageContextProvider>
  );
}
