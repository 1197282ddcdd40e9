import { isSeatOccupied, type Seat } from '@card-table/protocol';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text } from '../../ui';
import { getSeatName } from '../lobby/lobby';
import { getBotName } from '../table';
import { PlayerToken, type PlayerMark } from './PlayerToken';

const CELL_WIDTH_RATIO = 1.55;
const LARGE_AVATAR_SIZE = 72;

interface SeatGridProps {
  seats: Seat[];
  avatarSize: number;
  isReady?: (seat: Seat) => boolean;
  getCaption?: (seat: Seat) => string;
}

function SeatCell({
  seat,
  avatarSize,
  isReady,
  getCaption,
}: SeatGridProps & { seat: Seat }): ReactNode {
  const { t } = useTranslation();
  const isOccupied = isSeatOccupied(seat);
  const isAway = seat.player !== null && !seat.isConnected;
  const name = isOccupied && !seat.player ? getBotName(t, seat.index) : getSeatName(t, seat);
  const readyMark: PlayerMark | null = isReady?.(seat) ? 'ready' : null;

  return (
    <View
      accessible
      accessibilityLabel={isAway ? t('gameNight.pause.away', { name }) : name}
      style={[styles.cell, { width: avatarSize * CELL_WIDTH_RATIO }]}
    >
      {isOccupied ? (
        <PlayerToken
          avatarId={seat.player?.avatarId ?? 'robot'}
          size={avatarSize}
          mark={isAway ? 'offline' : readyMark}
          isDimmed={isAway}
        />
      ) : (
        <View style={[styles.emptySeat, { width: avatarSize, height: avatarSize }]}>
          <Plus size={sizes.icon} color={colors.textOnMat} />
        </View>
      )}
      <Text
        variant={avatarSize >= LARGE_AVATAR_SIZE ? 'heading' : 'captionStrong'}
        color={isOccupied ? 'textPrimary' : 'textOnMat'}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
      {getCaption && (
        <Text variant="caption" color="textOnMat">
          {getCaption(seat)}
        </Text>
      )}
    </View>
  );
}

/** Everyone at the table, as avatars on a mat. */
export function SeatGrid(props: SeatGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {props.seats.map((seat) => (
        <SeatCell key={seat.index} {...props} seat={seat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
  cell: { alignItems: 'center', paddingHorizontal: 2 },
  name: { marginTop: spacing.xs },
  emptySeat: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
});
