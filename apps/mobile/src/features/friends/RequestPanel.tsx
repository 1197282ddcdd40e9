import type { Player } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, IconButton, Panel } from '../../ui';
import { PlayerRow } from './PlayerRow';
import { RowButton, RowSpinner } from './RowButton';
import { useRowMutation } from './useFriendsMutation';

function IncomingActions({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  const { send, isPending } = useRowMutation();
  const name = player.displayName;
  if (isPending) return <RowSpinner />;

  return (
    <>
      <IconButton
        icon={X}
        color="textSecondary"
        accessibilityLabel={t('friends.requests.decline', { name })}
        onPress={() => send((api) => api.deleteRequest(player.id))}
      />
      <IconButton
        icon={Check}
        color="background"
        accessibilityLabel={t('friends.requests.accept', { name })}
        style={styles.accept}
        onPress={() => send((api) => api.acceptRequest(player.id))}
      />
    </>
  );
}

function CancelButton({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  const { send, isPending } = useRowMutation();
  return (
    <RowButton
      label={t('common.cancel')}
      icon={X}
      accessibilityLabel={t('friends.requests.cancel', { name: player.displayName })}
      isLoading={isPending}
      onPress={() => send((api) => api.deleteRequest(player.id))}
    />
  );
}

const ACTIONS = { incoming: IncomingActions, outgoing: CancelButton };

interface RequestPanelProps {
  direction: keyof typeof ACTIONS;
  players: Player[];
  onSelect: (player: Player) => void;
}

export function RequestPanel({ direction, players, onSelect }: RequestPanelProps): ReactNode {
  const { t } = useTranslation();
  const Actions = ACTIONS[direction];
  if (players.length === 0) return null;

  return (
    <Panel title={t(`friends.requests.${direction}`)} style={styles[direction]}>
      {players.map((player) => (
        <PlayerRow
          key={player.id}
          player={player}
          action={<Actions player={player} />}
          onPress={() => onSelect(player)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  incoming: { gap: 2, borderColor: colors.accentBorder },
  outgoing: { gap: 2 },
  accept: { backgroundColor: colors.success },
});
