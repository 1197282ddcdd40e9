import { getSideCount } from '@card-table/engine';
import { isSeatOccupied, type Seat } from '@card-table/protocol';
import Bot from 'lucide-react-native/icons/bot';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  colors,
  IconButton,
  Panel,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../ui';
import { getSeatName, type Lobby } from './lobby';
import { SeatIdentity, seatRowStyle } from './SeatIdentity';
import { getSeatStatus, SeatStatus } from './SeatStatus';

interface SeatProps {
  lobby: Lobby;
  seat: Seat;
}

function AddBotButton({ lobby, seat }: SeatProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const label = t('lobby.seat.addBot');
  const botLevel = lobby.table.seats.find((other) => other.botLevel)?.botLevel ?? 'easy';
  const addBot = (): void => lobby.send((api) => api.addBots({ botLevel, seatIndex: seat.index }));

  if (isNarrow) {
    return (
      <IconButton icon={Bot} accessibilityLabel={label} disabled={lobby.isBusy} onPress={addBot} />
    );
  }
  return (
    <Button
      label={label}
      variant="secondary"
      size="small"
      isDisabled={lobby.isBusy}
      onPress={addBot}
    />
  );
}

function EmptySeatRow({ lobby, seat }: SeatProps): ReactNode {
  return (
    <View style={seatRowStyle}>
      <SeatIdentity lobby={lobby} seat={seat} />
      {lobby.isHost && <AddBotButton lobby={lobby} seat={seat} />}
    </View>
  );
}

function SeatRow({ lobby, seat, onPress }: SeatProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!isSeatOccupied(seat)) return <EmptySeatRow lobby={lobby} seat={seat} />;

  const status = getSeatStatus(lobby, seat);
  const content = (
    <>
      <SeatIdentity lobby={lobby} seat={seat} />
      <SeatStatus status={status} />
    </>
  );
  const isOtherPlayer = seat.player !== null && seat.index !== lobby.ownSeat.index;
  if (!lobby.isHost && !isOtherPlayer) {
    return <View style={[seatRowStyle, styles.withoutMenu]}>{content}</View>;
  }

  return (
    <Touchable
      accessibilityLabel={t('lobby.seat.options', { name: getSeatName(t, seat) })}
      aria-valuetext={t(`lobby.seat.${status}`)}
      style={seatRowStyle}
      onPress={onPress}
    >
      {content}
      <View style={styles.menuIcon}>
        <EllipsisVertical size={sizes.smallIcon} color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

interface SeatListProps {
  lobby: Lobby;
  onSelectSeat: (seat: Seat) => void;
}

export function SeatList({ lobby, onSelectSeat }: SeatListProps): ReactNode {
  const { t } = useTranslation();
  const { seats } = lobby.table;
  const occupiedCount = seats.filter(isSeatOccupied).length;
  const hasTeams = getSideCount(lobby.game, lobby.rules, seats.length) < seats.length;

  return (
    <Panel
      title={t('lobby.players')}
      style={styles.panel}
      accessory={
        <Text variant="caption" color="textMuted" aria-live="polite">
          {t('lobby.seatsFilled', { occupiedCount, count: seats.length })}
        </Text>
      }
    >
      {seats.map((seat) => (
        <SeatRow key={seat.index} lobby={lobby} seat={seat} onPress={() => onSelectSeat(seat)} />
      ))}
      {lobby.isHost && hasTeams && occupiedCount > 1 && (
        <Button
          label={t('gameNight.shuffleTeams')}
          variant="secondary"
          size="small"
          icon={Shuffle}
          isDisabled={lobby.isBusy}
          onPress={() => lobby.send((api) => api.shuffleTeams())}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  // Aligns the status with those of the rows that have a menu icon.
  withoutMenu: { paddingRight: 20 },
  menuIcon: { marginHorizontal: -spacing.xs },
});
