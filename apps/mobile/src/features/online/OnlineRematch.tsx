import type { TableView } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui';
import { getHostName } from '../lobby/lobby';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { useTableRequest } from '../lobby/useTableRequest';
import { RematchButton } from '../result/RematchButton';
import { isViewerHost } from './tablePlayers';
import type { TableSnapshot } from './tableSnapshot';

interface OnlineRematchProps {
  snapshot: TableSnapshot;
  isOffline: boolean;
  onTableChange: (table: TableView) => void;
}

/** The host's Rematch deals again at once. Any other player's asks the host for one. */
export function OnlineRematch(props: OnlineRematchProps): ReactNode {
  const { snapshot, isOffline, onTableChange } = props;
  const { table, seatIndex } = snapshot;
  const { t } = useTranslation();
  const { send, isPending } = useTableRequest(table.id, onTableChange);
  if (isOffline) return <OfflineBanner />;

  const isHost = isViewerHost(snapshot);
  const isWaiting = !isHost && table.seats[seatIndex]?.isReady === true;
  const requesterNames = table.seats.flatMap((seat) =>
    seat.isReady && seat.player && seat.index !== seatIndex ? [seat.player.displayName] : [],
  );
  const [firstName = ''] = requesterNames;
  const caption = isWaiting
    ? t('lobby.waitingForHost', { name: getHostName(table) })
    : t('result.rematchRequests', { count: requesterNames.length, name: firstName });

  return (
    <>
      {(isWaiting || requesterNames.length > 0) && (
        <Text variant="captionStrong" color="success" align="center" aria-live="polite">
          {caption}
        </Text>
      )}
      <RematchButton
        isDisabled={isWaiting}
        isLoading={isPending}
        onPress={() =>
          send((api) => (isHost ? api.startRematch() : api.setReady({ isReady: true })))
        }
      />
    </>
  );
}
