import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useScreenAwake } from '../../ui';
import { Table } from './Table';
import type { TableSession } from './tableSession';
import { MessageContextProvider } from './text/MessageText';
import { useTableController } from './useTableController';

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
  const { controller, messageContext } = useTableController(session);
  useScreenAwake();
  return (
    <MessageContextProvider value={messageContext}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Table session={session} controller={controller} onFinish={onFinish} />
    </MessageContextProvider>
  );
}
