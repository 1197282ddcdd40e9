import {
  listConnectedWaitingPlayers,
  type RematchPlan,
  type TableView,
} from '@card-table/protocol';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '../../ui';
import { getHostName, type Lobby } from '../lobby/lobby';
import { PlayerToken } from './PlayerToken';

const AVATAR_SIZE = 28;
/** The roster is in a fixed footer, where larger text would cover the score sheet. */
const MAX_TEXT_SCALE = 1.1;

function describeAcceptance(t: TFunction, { table, ownSeat, isHost }: Lobby): string | null {
  if (!isHost && ownSeat.isReady) return t('lobby.waitingForHost', { name: getHostName(table) });
  const names = table.seats.flatMap(({ isReady, player, index }) =>
    isReady && player && index !== ownSeat.index ? [player.displayName] : [],
  );
  const [name] = names;
  return name === undefined ? null : t('result.rematchRequests', { count: names.length, name });
}

function describeSeatChanges(t: TFunction, table: TableView, plan: RematchPlan): string | null {
  const name = listConnectedWaitingPlayers(table)[0]?.player.displayName;
  if (name !== undefined && plan.joiningCount > 0) {
    return t('gameNight.rematch.joining', { count: plan.joiningCount, name });
  }
  if (plan.vacatedCount === 0) return null;
  return t('gameNight.rematch.botsFillSeats', { count: plan.vacatedCount });
}

/** Who has accepted the rematch, and how its seats will differ. The host accepts by starting it. */
export function RematchRoster({ lobby, plan }: { lobby: Lobby; plan: RematchPlan }): ReactNode {
  const { t } = useTranslation();
  const { table } = lobby;
  const guests = table.seats.flatMap(({ player, isReady }) =>
    player && player.id !== table.hostId ? [{ ...player, isReady }] : [],
  );
  const acceptance = describeAcceptance(t, lobby);
  const seatChanges = describeSeatChanges(t, table, plan);
  if (guests.length === 0 && seatChanges === null) return null;

  return (
    <View style={styles.roster}>
      <View style={styles.avatars}>
        {guests.map(({ id, displayName: name, avatarId, isReady }) => (
          <View
            key={id}
            accessible
            role="img"
            accessibilityLabel={t(`gameNight.rematch.${isReady ? 'accepted' : 'undecided'}`, {
              name,
            })}
          >
            <PlayerToken
              avatarId={avatarId}
              size={AVATAR_SIZE}
              mark={isReady ? 'ready' : null}
              isDimmed={!isReady}
            />
          </View>
        ))}
      </View>
      <View aria-live="polite" style={styles.texts}>
        {guests.length > 0 && (
          <Text
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            color={acceptance === null ? 'textSecondary' : 'success'}
          >
            {acceptance ?? t('gameNight.rematch.invitation')}
          </Text>
        )}
        {seatChanges !== null && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE} color="textMuted">
            {seatChanges}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  roster: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  avatars: { maxWidth: '55%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  texts: { flexShrink: 1, paddingLeft: spacing.xs },
});
