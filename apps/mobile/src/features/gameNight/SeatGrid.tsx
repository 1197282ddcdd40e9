import { isSeatOccupied, type Seat } from '@card-table/protocol';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, useWindowLayout } from '../../ui';
import { getSeatName } from '../lobby/lobby';
import { getBotName } from '../table';
import { PlayerToken, type PlayerMark } from './PlayerToken';

const MAX_COLUMN_COUNTS = { narrow: 4, regular: 5 };
/** Of the avatar's size. */
const MAX_CELL_WIDTH_RATIO = 1.75;
const LARGE_AVATAR_SIZE = 72;
/** A cell is as wide at every text size. */
const MAX_LABEL_SCALE = 1.1;

interface SeatGridProps {
  seats: Seat[];
  avatarSize: number;
  isReady?: (seat: Seat) => boolean;
  getCaption?: (seat: Seat) => string;
}

function SeatCell(props: SeatGridProps & { seat: Seat; columnCount: number }): ReactNode {
  const { seat, columnCount, avatarSize, isReady, getCaption } = props;
  const { t } = useTranslation();
  const isOccupied = isSeatOccupied(seat);
  const isAway = seat.player !== null && !seat.isConnected;
  const name = isOccupied && !seat.player ? getBotName(t, seat.index) : getSeatName(t, seat);
  const caption = getCaption?.(seat);
  const readyMark: PlayerMark | null = isReady?.(seat) ? 'ready' : null;
  const spokenParts = isAway
    ? [t('gameNight.pause.away', { name }), caption]
    : [name, caption, readyMark && t('lobby.seat.ready')];

  return (
    <View
      accessible
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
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
        numberOfLines={seat.player ? 1 : 2}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      {caption !== undefined && (
        <Text
          variant="caption"
          color="textOnMat"
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Everyone at the table, as avatars on a mat, in balanced rows. */
export function SeatGrid(props: SeatGridProps): ReactNode {
  const { seats, avatarSize } = props;
  const { isNarrow, isTablet } = useWindowLayout();
  const maxColumnCount = MAX_COLUMN_COUNTS[isNarrow && !isTablet ? 'narrow' : 'regular'];
  const rowCount = Math.ceil(seats.length / maxColumnCount);
  const columnCount = Math.ceil(seats.length / rowCount);
  return (
    <View style={[styles.grid, { maxWidth: columnCount * avatarSize * MAX_CELL_WIDTH_RATIO }]}>
      {seats.map((seat) => (
        <SeatCell key={seat.index} {...props} seat={seat} columnCount={columnCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
  },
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
