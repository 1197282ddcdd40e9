import { Stack } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, useScreenAwake } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import { ShufflingScreen } from '../online/ShufflingScreen';
import type { WatchedSession } from '../table';
import { useBackHandler } from '../table/useBackHandler';
import { DisplayLobby } from './DisplayLobby';
import { DisplayResult } from './DisplayResult';
import { WatchedMatch } from './WatchedMatch';

// A hand that brushes the tablet must not swipe the screen away.
const SCREEN_OPTIONS = { gestureEnabled: false };

interface DisplayProps {
  controls: TableControls;
  /** Null in the lobby, and until the cards are dealt. */
  session: WatchedSession | null;
}

function DisplayContent({
  controls,
  session,
  left,
}: DisplayProps & { left: ReactNode }): ReactNode {
  const [isFinished, setIsFinished] = useState(controls.table.status === 'finished');
  const showResult = useCallback(() => setIsFinished(true), []);

  if (controls.table.status === 'lobby') return <DisplayLobby {...{ controls, left }} />;
  if (!session) return <ShufflingScreen game={controls.game} />;
  if (isFinished) return <DisplayResult {...{ controls, session, left }} />;
  return <WatchedMatch {...{ controls, session, left }} onFinish={showResult} />;
}

/** The table for the whole room: it follows the evening without being touched. */
export function DisplayScreen({ controls, session }: DisplayProps): ReactNode {
  useScreenAwake();
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmStop = useCallback(() => setIsConfirming(true), []);
  useBackHandler(confirmStop);

  const stopButton = (
    <IconButton
      icon={LogOut}
      variant="onMat"
      accessibilityLabel={t('gameNight.display.stop.action')}
      onPress={confirmStop}
    />
  );

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <DisplayContent key={controls.table.match?.id} {...{ controls, session }} left={stopButton} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('gameNight.display.stop.title')}
        message={t('gameNight.display.stop.message')}
        confirmLabel={t('gameNight.display.stop.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          controls.leave();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
