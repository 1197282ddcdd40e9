import { isSeatOccupied } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSizeClass, spacing, Text, useWindowLayout } from '../../ui';
import { JoinQrCode, TableCode } from '../lobby/JoinCodes';
import { getHostName, type TableControls } from '../lobby/lobby';
import { getSeatPosition } from '../lobby/SeatIdentity';
import { isSeatReady } from '../lobby/startStatus';
import { DisplayFrame } from './DisplayFrame';
import { SeatGrid } from './SeatGrid';
import { TallyPanel } from './TallyPanel';

const SIZES = {
  compact: { qrCode: 108, avatar: 44, titleVariant: 'bodyStrong' },
  phone: { qrCode: 180, avatar: 56, titleVariant: 'title' },
  tablet: { qrCode: 320, avatar: 84, titleVariant: 'display' },
} as const;

/** Leaves a tablet in portrait room for a second row of seats and the tally. */
const MAX_STACKED_QR_SIZE = 220;

interface DisplayLobbyProps {
  controls: TableControls;
  left: ReactNode;
}

export function DisplayLobby({ controls, left }: DisplayLobbyProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const { table, joinUrl } = controls;
  const { qrCode, avatar, titleVariant } = SIZES[getSizeClass(layout)];
  const isPortrait = layout.height >= layout.width;
  const hasTally = table.tally.matchCount > 0;
  const qrSize = isPortrait && hasTally ? Math.min(qrCode, MAX_STACKED_QR_SIZE) : qrCode;

  const invitation = (
    <>
      <JoinQrCode joinUrl={joinUrl} size={qrSize} />
      <View style={styles.texts}>
        <Text variant={titleVariant} align="center">
          {t('gameNight.display.scanToJoin')}
        </Text>
        {!layout.isShort && (
          <Text color="textOnMat" align="center">
            {t('gameNight.display.typeCode')}
          </Text>
        )}
      </View>
      <TableCode code={table.code} isLarge={layout.isTablet} />
    </>
  );
  const players = (
    <>
      <SeatGrid
        seats={table.seats}
        avatarSize={avatar}
        isReady={(seat) => isSeatOccupied(seat) && isSeatReady(seat, table.hostId)}
        getCaption={(seat) => getSeatPosition(t, controls, seat)}
      />
      <Text variant="heading" color="textOnMat" align="center">
        {t('lobby.waitingForHost', { name: getHostName(table) })}
      </Text>
      <TallyPanel table={table} size={layout.isTablet ? 'large' : 'regular'} />
    </>
  );

  return <DisplayFrame {...{ controls, left }} first={invitation} second={players} />;
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
