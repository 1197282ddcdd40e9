import { getSideCount, getSideIndex } from '@card-table/engine';
import { isSeatOccupied, type Seat } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, FittedText, radii, sizes } from '../../ui';
import { getSeatName, type Lobby, type TableControls } from './lobby';

const AVATAR_SIZE = 40;

/** Returns the seat's team in a partnership game, and its number otherwise. */
export function getSeatPosition(t: TFunction, controls: TableControls, seat: Seat): string {
  const { game, rules, table } = controls;
  const seatCount = table.seats.length;
  const sideCount = getSideCount(game, rules, seatCount);
  if (sideCount === seatCount) return t('lobby.seat.number', { number: seat.index + 1 });
  return t('lobby.seat.team', { number: getSideIndex(seat.index, sideCount) + 1 });
}

/** The avatar, name and position of a seat, as two children of a row. */
export function SeatIdentity({ lobby, seat }: { lobby: Lobby; seat: Seat }): ReactNode {
  const { t } = useTranslation();
  const name = getSeatName(t, seat);
  const position = getSeatPosition(t, lobby, seat);
  const isOccupied = isSeatOccupied(seat);

  return (
    <>
      {isOccupied ? (
        <Avatar avatarId={seat.player?.avatarId ?? 'robot'} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.emptyAvatar}>
          <Plus size={sizes.smallIcon} color={colors.textMuted} />
        </View>
      )}
      <View style={styles.labels}>
        <FittedText
          variant="bodyStrong"
          color={isOccupied ? 'textPrimary' : 'textMuted'}
          maxLineCount={2}
        >
          {seat.index === lobby.ownSeat.index ? t('lobby.seat.own', { name }) : name}
        </FittedText>
        <FittedText variant="caption" color="textMuted">
          {seat.player?.id === lobby.table.hostId ? t('lobby.seat.host', { position }) : position}
        </FittedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  labels: { flex: 1, gap: 2 },
});

export const seatRowStyle = {
  minHeight: 48,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
} as const;
