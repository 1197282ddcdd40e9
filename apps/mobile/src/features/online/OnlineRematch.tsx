import { planRematch } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui';
import { ChangeGameButton } from '../gameNight/ChangeGameButton';
import { RematchRoster } from '../gameNight/RematchRoster';
import { VacatedSeatsSheet } from '../gameNight/VacatedSeatsSheet';
import type { Lobby } from '../lobby/lobby';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { RematchButton } from '../result/RematchButton';
import { useEntitlements } from '../shop';

/** The host's Rematch deals again at once. Any other player's accepts it. */
export function OnlineRematch({ lobby }: { lobby: Lobby }): ReactNode {
  const { table, rules, ownSeat, isHost, isOffline, isBusy, send, showCover } = lobby;
  const { seatLimit } = useEntitlements();
  const [isChoosingSeats, setIsChoosingSeats] = useState(false);
  if (isOffline) return <OfflineBanner />;

  const seatCounts = rules.seatCounts.filter((count) => count <= seatLimit);
  const plan = planRematch(table, seatCounts);

  function startRematch(dropsVacatedSeats: boolean): void {
    setIsChoosingSeats(false);
    send((api) => api.startRematch({ dropsVacatedSeats }));
  }

  function handleRematch(): void {
    if (!isHost) send((api) => api.setReady({ isReady: true }));
    else if (plan.canDropSeats) setIsChoosingSeats(true);
    else startRematch(false);
  }

  return (
    <>
      <RematchRoster lobby={lobby} plan={plan} />
      <View style={styles.buttons}>
        {isHost && !table.isQuickMatch && (
          <ChangeGameButton onPress={() => showCover('changeGame')} />
        )}
        <View style={styles.button}>
          <RematchButton
            isDisabled={!isHost && ownSeat.isReady}
            isLoading={isBusy}
            onPress={handleRematch}
          />
        </View>
      </View>
      {isChoosingSeats && plan.canDropSeats && (
        <VacatedSeatsSheet
          seatCount={table.seats.length}
          vacatedCount={plan.vacatedCount}
          onChoose={startRematch}
          onClose={() => setIsChoosingSeats(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
