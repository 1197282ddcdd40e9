// Who is at the table without a seat. The host can remove them, or let them back in.
import type { Player } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, ConfirmDialog, Panel, Text } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import { seatRowStyle } from '../lobby/SeatIdentity';
import type { TableRequest } from '../lobby/useTableRequest';

const AVATAR_SIZE = 40;

interface PanelProps {
  controls: TableControls;
}

interface VisitorRowProps {
  player: Player;
  name?: string;
  detail?: string;
  children: ReactNode;
}

function VisitorRow({ player, name, detail, children }: VisitorRowProps): ReactNode {
  return (
    <View style={seatRowStyle}>
      <Avatar avatarId={player.avatarId} size={AVATAR_SIZE} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name ?? player.displayName}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface RemoveButtonProps extends PanelProps {
  name: string;
  message: string;
  request: TableRequest;
}

function RemoveButton({ controls, name, message, request }: RemoveButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!controls.isHost) return null;
  return (
    <>
      <Button
        label={t('gameNight.visitors.remove')}
        accessibilityLabel={t('gameNight.visitors.removeLabel', { name })}
        variant="secondary"
        size="small"
        isDisabled={controls.isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('lobby.seat.removeTitle', { name })}
        message={message}
        confirmLabel={t('lobby.seat.removeConfirm')}
        onConfirm={() => {
          setIsConfirming(false);
          controls.send(request);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function WaitingPlayersPanel({ controls }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { waitingPlayers } = controls.table;
  if (waitingPlayers.length === 0) return null;
  return (
    <Panel title={t('gameNight.visitors.waiting')}>
      {waitingPlayers.map(({ player, isConnected }) => (
        <VisitorRow
          key={player.id}
          player={player}
          detail={t(isConnected ? 'gameNight.visitors.waitingDetail' : 'lobby.seat.offline')}
        >
          <RemoveButton
            controls={controls}
            name={player.displayName}
            message={t('gameNight.visitors.removePlayerMessage')}
            request={(api) => api.removeWaitingPlayer(player.id)}
          />
        </VisitorRow>
      ))}
    </Panel>
  );
}

/** Explains how to add a display while the table has none. */
export function DisplaysPanel({ controls }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { table, isHost, isBusy, send } = controls;
  const { displays } = table;
  return (
    <Panel title={t('gameNight.visitors.displays')}>
      {displays.length === 0 && (
        <Text color="textSecondary">{t('gameNight.visitors.displayHint')}</Text>
      )}
      {displays.map(({ id, owner, isApproved }) => {
        const name = t('gameNight.visitors.displayName', { name: owner.displayName });
        const detail = t(`gameNight.visitors.${isApproved ? 'displayOn' : 'displayPending'}`);
        return (
          <VisitorRow key={id} player={owner} name={name} detail={detail}>
            {/* This panel is also in a sheet, which covers the host's request card. */}
            {isHost && !isApproved ? (
              <Button
                label={t('gameNight.request.allow')}
                accessibilityLabel={t('gameNight.visitors.allowLabel', { name })}
                variant="secondary"
                size="small"
                isDisabled={isBusy}
                onPress={() => send((api) => api.approveDisplay(id))}
              />
            ) : (
              <RemoveButton
                controls={controls}
                name={name}
                message={t('gameNight.visitors.removeDisplayMessage')}
                request={(api) => api.removeDisplay(id)}
              />
            )}
          </VisitorRow>
        );
      })}
    </Panel>
  );
}

export function RemovedPlayersPanel({ controls }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { table, isHost, isBusy, send } = controls;
  if (!isHost || table.removedPlayers.length === 0) return null;
  return (
    <Panel title={t('gameNight.visitors.removed')}>
      {table.removedPlayers.map((player) => (
        <VisitorRow key={player.id} player={player}>
          <Button
            label={t('gameNight.visitors.readmit')}
            accessibilityLabel={t('gameNight.visitors.readmitLabel', { name: player.displayName })}
            variant="secondary"
            size="small"
            isDisabled={isBusy}
            onPress={() => send((api) => api.readmitPlayer(player.id))}
          />
        </VisitorRow>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
