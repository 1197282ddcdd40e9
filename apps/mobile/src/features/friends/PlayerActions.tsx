import type { Player } from '@card-table/protocol';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api';
import { colors, ConfirmDialog, ListRow, Panel, radii, Text } from '../../ui';
import { openSignIn } from '../account/openSignIn';
import { FriendshipRows } from './FriendshipRows';
import { useRelationship } from './relationship';
import { ReportSheet } from './ReportSheet';
import { useFriendsMutation, type FriendsRequest } from './useFriendsMutation';

interface PlayerActionsProps {
  player: Player;
  /** Closes every sheet around this panel, which would otherwise cover Sign in. */
  onCloseSheets: () => void;
}

/** Befriends, reports or blocks a player. */
export function PlayerActions({ player, onCloseSheets }: PlayerActionsProps): ReactNode {
  const { t } = useTranslation();
  const relationship = useRelationship(player.id);
  const { mutate, isPending, error } = useFriendsMutation();
  const [dialog, setDialog] = useState<'remove' | 'block' | 'report' | null>(null);
  const name = player.displayName;
  const closeDialog = (): void => setDialog(null);

  function send(request: FriendsRequest): void {
    closeDialog();
    if (!isPending) mutate(request);
  }

  function signIn(): void {
    onCloseSheets();
    openSignIn();
  }

  return (
    <>
      {error && (
        <Text variant="bodyStrong" color="danger" role="alert">
          {getErrorCode(error) === 'playerNotFound'
            ? t('friends.actions.unavailable', { name })
            : getErrorMessage(error)}
        </Text>
      )}
      <Panel>
        <FriendshipRows
          userId={player.id}
          relationship={relationship}
          onSend={send}
          onRemove={() => setDialog('remove')}
          onSignIn={signIn}
        />
        <ListRow
          icon={Flag}
          label={t('friends.actions.report')}
          onPress={() => setDialog('report')}
        />
        {relationship.type === 'blocked' ? (
          <ListRow
            icon={Ban}
            label={t('friends.actions.unblock')}
            onPress={() => send((api) => api.unblockPlayer(player.id))}
          />
        ) : (
          <ListRow
            icon={Ban}
            label={t('friends.actions.block')}
            isDestructive
            onPress={() => setDialog('block')}
          />
        )}
        {isPending && (
          <View style={styles.busyOverlay}>
            <ActivityIndicator color={colors.accent} accessibilityLabel={t('common.loading')} />
          </View>
        )}
      </Panel>
      {(dialog === 'remove' || dialog === 'block') && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t(`friends.confirm.${dialog}.title`, { name })}
          message={t(`friends.confirm.${dialog}.message`)}
          confirmLabel={t(`friends.confirm.${dialog}.action`)}
          onConfirm={() =>
            send((api) => (dialog === 'block' ? api.blockPlayer : api.removeFriend)(player.id))
          }
          onCancel={closeDialog}
        />
      )}
      {dialog === 'report' && <ReportSheet player={player} onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  busyOverlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.scrim,
  },
});
