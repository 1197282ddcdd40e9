import type { WaitingPlayer } from '@card-table/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, navigateBack, useScreenAwake } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import type { WatchedSession } from '../table';
import { useBackHandler } from '../table/useBackHandler';
import { WaitingRoom } from './WaitingRoom';
import { WatchedMatch } from './WatchedMatch';

interface WaitingScreenProps {
  controls: TableControls;
  waitingPlayer: WaitingPlayer;
  session: WatchedSession | null;
}

/** A player without a seat. Give it the match id as its key. */
export function WaitingScreen(props: WaitingScreenProps): ReactNode {
  // A phone that locks loses its socket, and its player would miss the next deal.
  useScreenAwake();
  const { controls, session } = props;
  const { t } = useTranslation();
  const [isWatching, setIsWatching] = useState(false);
  const stopWatching = useCallback(() => setIsWatching(false), []);
  useBackHandler(isWatching ? stopWatching : navigateBack);

  if (!isWatching || !session)
    return <WaitingRoom {...props} onWatch={() => setIsWatching(true)} />;
  return (
    <WatchedMatch
      {...{ controls, session }}
      left={
        <IconButton
          icon={ChevronLeft}
          variant="onMat"
          accessibilityLabel={t('gameNight.waiting.stopWatching')}
          onPress={stopWatching}
        />
      }
      onFinish={stopWatching}
    />
  );
}
