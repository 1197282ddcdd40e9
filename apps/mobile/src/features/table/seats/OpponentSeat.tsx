import { HIDDEN_CARD, repeatItem, type SeatDescription } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import Bot from 'lucide-react-native/icons/bot';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFan, Text, colors, radii, spacing } from '../../../ui';
import { COUNT_BADGE_SIZE, CountBadge } from '../board/CountBadge';
import { LAYERS } from '../layers';
import { hasFanRoom, isLargeSeat, isNarrowSeat, type SeatLayout } from '../layout/layoutSeats';
import type { TablePlayer, TurnTimer } from '../tableSession';
import { getPlayerAvatarId } from '../text/playerNames';
import { NARROW_SEAT_TEXT, SeatNote } from './SeatNote';
import { getAbsenceLabel } from './seatText';
import { TurnAvatar } from './TurnAvatar';

const MAX_FAN_SIZE = 5;
// Fractions of the avatar's size.
const FAN_CARD_RATIO = 0.56;
const FAN_RISE_RATIO = 0.34;

interface OpponentSeatProps {
  layout: SeatLayout;
  player: TablePlayer;
  name: string;
  shortName: string;
  seat: SeatDescription;
  defaultNote: string;
  cardCount: number;
  isActive: boolean;
  isDealer: boolean;
  timer: TurnTimer | null;
  isHiddenFromScreenReader: boolean;
}

/** Marks a player who is disconnected, and the bot that stands in for them. */
function AbsenceBadge({ player }: { player: TablePlayer }): ReactNode {
  const { t } = useTranslation();
  const label = getAbsenceLabel(t, player);
  if (label === undefined) return null;
  const Icon = player.botLevel ? Bot : WifiOff;
  return (
    <View accessible aria-label={label} style={styles.absence}>
      <Icon size={13} color={colors.onAccent} />
    </View>
  );
}

function OpponentSeatView(props: OpponentSeatProps): ReactNode {
  const { layout, player, name, seat, cardCount, isActive } = props;
  const { t } = useTranslation();
  const { x, y, width, avatarSize } = layout;
  const isTile = layout.edge === 'tile';
  const position = { left: x - width / 2, top: y - avatarSize / 2, width };
  const isNarrow = isNarrowSeat(layout);
  const showsCards = !isTile && cardCount > 0;

  return (
    <View
      aria-hidden={props.isHiddenFromScreenReader}
      style={[
        styles.seat,
        position,
        isTile && styles.tile,
        layout.bubbleCorner && styles.leftAligned,
        seat.isOut && styles.out,
      ]}
    >
      {showsCards && hasFanRoom(layout) && (
        <CardFan
          cards={repeatItem(HIDDEN_CARD, Math.min(cardCount, MAX_FAN_SIZE))}
          cardWidth={avatarSize * FAN_CARD_RATIO}
          backId={player.backId}
          stepRatio={0.36}
          stepDegrees={13}
          style={[styles.fan, { top: -avatarSize * FAN_RISE_RATIO }]}
        />
      )}
      <View accessible aria-label={t('table.seat', { name, count: cardCount })}>
        <TurnAvatar
          avatarId={getPlayerAvatarId(player)}
          size={avatarSize}
          isActive={isActive}
          isDealer={props.isDealer}
          timer={props.timer}
        />
        {showsCards && <CountBadge count={cardCount} style={styles.count} />}
      </View>
      <View
        style={[
          styles.absenceAnchor,
          { left: isTile ? 0 : (width - avatarSize) / 2, top: avatarSize },
        ]}
      >
        <AbsenceBadge player={player} />
      </View>
      <View style={isTile ? styles.tilePlate : [styles.plate, isNarrow && styles.narrowPlate]}>
        <Text
          variant={isLargeSeat(layout) ? 'heading' : 'captionStrong'}
          color={isActive ? 'accentOnMat' : 'textPrimary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.name}
          {...(isNarrow && NARROW_SEAT_TEXT)}
        >
          {isTile && isNarrow ? props.shortName : name}
        </Text>
        {layout.hasNote && (
          <SeatNote seat={seat} defaultText={props.defaultNote} isNarrow={isNarrow} />
        )}
      </View>
    </View>
  );
}

export const OpponentSeat = memo(OpponentSeatView, dequal);

const styles = StyleSheet.create({
  seat: { position: 'absolute', zIndex: LAYERS.seats, alignItems: 'center', pointerEvents: 'none' },
  tile: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  leftAligned: { justifyContent: 'flex-start', gap: spacing.sm },
  out: { opacity: 0.55 },
  fan: { position: 'absolute' },
  count: { position: 'absolute', right: -10, bottom: -2 },
  absenceAnchor: { position: 'absolute' },
  absence: {
    left: -10,
    top: 2 - COUNT_BADGE_SIZE,
    width: COUNT_BADGE_SIZE,
    height: COUNT_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  plate: {
    maxWidth: '100%',
    marginTop: 3,
    alignItems: 'center',
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: colors.tintDark,
  },
  narrowPlate: { paddingHorizontal: spacing.xs },
  tilePlate: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, maxWidth: '100%' },
});
