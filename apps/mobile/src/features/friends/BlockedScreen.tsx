import type { Player } from '@card-table/protocol';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Panel, Screen, ScreenHeader, sizes, Text } from '../../ui';
import { LoadError, PlayerListSkeleton, StaleBanner } from './ListStates';
import { PlayerRow } from './PlayerRow';
import { RowButton } from './RowButton';
import { useBlockedPlayers } from './useFriends';
import { useRowMutation } from './useFriendsMutation';

function UnblockButton({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  const { send, isPending } = useRowMutation();
  return (
    <RowButton
      label={t('friends.actions.unblock')}
      accessibilityLabel={t('friends.blocked.unblock', { name: player.displayName })}
      icon={LockOpen}
      isLoading={isPending}
      onPress={() => send((api) => api.unblockPlayer(player.id))}
    />
  );
}

function BlockedList(): ReactNode {
  const { t } = useTranslation();
  const { data: players, error, refetch } = useBlockedPlayers();
  const retry = (): void => void refetch();

  if (!players) return error ? <LoadError error={error} onRetry={retry} /> : <PlayerListSkeleton />;
  if (players.length === 0) {
    return (
      <EmptyState
        illustration="table"
        title={t('friends.blocked.empty.title')}
        message={t('friends.blocked.empty.message')}
      />
    );
  }
  return (
    <>
      {error && <StaleBanner onRetry={retry} />}
      <Panel>
        {players.map((player) => (
          <PlayerRow key={player.id} player={player} action={<UnblockButton player={player} />} />
        ))}
      </Panel>
      <Text variant="caption" color="textMuted" align="center">
        {t('friends.blocked.effect')}
      </Text>
    </>
  );
}

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      maxContentWidth={sizes.columnWidth}
      header={<ScreenHeader title={t('friends.blocked.title')} />}
    >
      <BlockedList />
    </Screen>
  );
}
