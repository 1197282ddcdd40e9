import type { Seat } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, colors, sizes, Text, useWindowLayout } from '../../ui';
import type { Lobby } from './lobby';
import { isSeatReady } from './startStatus';

const STATUSES = {
  offline: { icon: WifiOff, color: 'danger' },
  ready: { icon: Check, color: 'success' },
  notReady: { icon: Hourglass, color: 'textMuted' },
} as const;

type Status = keyof typeof STATUSES;

export function getSeatStatus(lobby: Lobby, seat: Seat): Status {
  const isOwnSeat = seat.index === lobby.ownSeat.index;
  if (seat.player && !seat.isConnected && !isOwnSeat) return 'offline';
  return isSeatReady(seat, lobby.table.hostId) ? 'ready' : 'notReady';
}

/** In a narrow column, shows only the icon and leaves the width to the name. */
export function SeatStatus({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { icon: Icon, color } = STATUSES[status];
  const label = t(`lobby.seat.${status}`);

  if (isNarrow) {
    return (
      <View accessible role="img" accessibilityLabel={label}>
        <Icon size={sizes.icon} color={colors[color]} />
      </View>
    );
  }
  if (status === 'notReady') {
    return (
      <Text variant="caption" color={color}>
        {label}
      </Text>
    );
  }
  return <Badge tone={STATUSES[status].color} icon={Icon} label={label} />;
}
