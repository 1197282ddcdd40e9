import { isSeatOccupied } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, useWindowLayout } from '../../ui';
import { getTableGameName, type BotOffer, type Lobby } from './lobby';
import { getStartStatus, type StartStatus } from './startStatus';
import { StatusLine } from './StatusLine';

function describeStartStatus(t: TFunction, status: StartStatus, gameName: string): string {
  switch (status.kind) {
    case 'belowMinimum':
    case 'needsBots':
      return t('lobby.missingPlayers', { game: gameName, count: status.missingCount });
    case 'dropsEmptySeats':
      return t('lobby.dropsEmptySeats', { count: status.occupiedCount });
    case 'playersNotReady':
      return t('lobby.playersNotReady', { count: status.notReadyCount });
    case 'ready':
      return t('lobby.everyoneReady');
  }
}

interface HostActionsProps {
  lobby: Lobby;
  onOfferBots: (offer: BotOffer) => void;
}

export function HostActions({ lobby, onOfferBots }: HostActionsProps): ReactNode {
  const { t } = useTranslation();
  const status = getStartStatus(lobby.table, lobby.rules.seatCounts);
  const statusText = describeStartStatus(t, status, getTableGameName(lobby.table));
  const hasEmptySeat = !lobby.table.seats.every(isSeatOccupied);
  const size = useWindowLayout().isNarrow && hasEmptySeat ? 'compact' : 'regular';

  function startMatch(): void {
    if (status.kind === 'needsBots') onOfferBots('start');
    else lobby.send((api) => api.startMatch({}));
  }

  return (
    <>
      <StatusLine text={statusText} />
      <View style={styles.buttons}>
        {hasEmptySeat && (
          <Button
            label={t('lobby.fillWithBots')}
            variant="secondary"
            size={size}
            isDisabled={lobby.isBusy}
            style={styles.button}
            onPress={() => onOfferBots('fill')}
          />
        )}
        <Button
          label={t('lobby.start')}
          size={size}
          isDisabled={status.kind === 'belowMinimum' || lobby.isBusy}
          style={styles.button}
          onPress={startMatch}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
