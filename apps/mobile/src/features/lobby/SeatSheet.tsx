import type { Seat } from '@card-table/protocol';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, colors, ConfirmDialog, Panel, Sheet, sizes, Touchable } from '../../ui';
import { PlayerActions } from '../friends/PlayerActions';
import { BotLevelChoice } from '../setup/BotLevelChoice';
import { getSeatName, type Lobby } from './lobby';
import { getSeatPosition, SeatIdentity, seatRowStyle } from './SeatIdentity';

interface SeatSheetProps {
  lobby: Lobby;
  seat: Seat;
  onClose: () => void;
}

/** The host's controls for one occupied seat: its player or bot level, swap and removal. */
export function SeatSheet({ lobby, seat, onClose }: SeatSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = getSeatName(t, seat);
  const otherSeats = lobby.table.seats.filter((otherSeat) => otherSeat.index !== seat.index);

  function swapWith(otherSeat: Seat): void {
    onClose();
    lobby.send((api) =>
      api.swapSeats({ firstSeatIndex: seat.index, secondSeatIndex: otherSeat.index }),
    );
  }

  function clearSeat(): void {
    onClose();
    lobby.send((api) => api.clearSeat(seat.index));
  }

  const removeButton = (
    <Button
      label={t(seat.player ? 'lobby.seat.removePlayer' : 'lobby.seat.removeBot')}
      variant="danger"
      icon={UserMinus}
      onPress={seat.player ? () => setIsConfirmingRemoval(true) : clearSeat}
    />
  );

  return (
    <Sheet
      isVisible
      title={name}
      subtitle={getSeatPosition(t, lobby, seat)}
      footer={seat.index !== lobby.ownSeat.index && removeButton}
      onClose={onClose}
    >
      {seat.player && seat.index !== lobby.ownSeat.index && (
        <PlayerActions player={seat.player} onCloseSheets={onClose} />
      )}
      {seat.botLevel && (
        <BotLevelChoice
          value={seat.botLevel}
          onChange={(botLevel) =>
            lobby.send((api) => api.addBots({ botLevel, seatIndex: seat.index }))
          }
        />
      )}
      <Panel title={t('lobby.seat.swap')}>
        {otherSeats.map((otherSeat) => (
          <Touchable
            key={otherSeat.index}
            accessibilityLabel={`${getSeatName(t, otherSeat)}, ${getSeatPosition(t, lobby, otherSeat)}`}
            style={seatRowStyle}
            onPress={() => swapWith(otherSeat)}
          >
            <SeatIdentity lobby={lobby} seat={otherSeat} />
            <ArrowUpDown size={sizes.icon} color={colors.accent} />
          </Touchable>
        ))}
      </Panel>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        isDestructive
        title={t('lobby.seat.removeTitle', { name })}
        message={t('lobby.seat.removeMessage')}
        confirmLabel={t('lobby.seat.removeConfirm')}
        onConfirm={clearSeat}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </Sheet>
  );
}
