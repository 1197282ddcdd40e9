// Who is at the table without a seat. The host can remove them, or let them back in.
import type { TableDisplay } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Panel, Text } from '../../ui';
import { PlayerRow } from '../friends/PlayerRow';
import { RowButton } from '../friends/RowButton';
import type { TableControls } from '../lobby/lobby';
import type { TableRequest } from '../lobby/useTableRequest';

interface PanelProps {
  controls: TableControls;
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
      <RowButton
        label={t('gameNight.visitors.remove')}
        icon={X}
        accessibilityLabel={t('gameNight.visitors.removeLabel', { name })}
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
        <PlayerRow
          key={player.id}
          player={player}
          caption={t(isConnected ? 'gameNight.visitors.waitingDetail' : 'lobby.seat.offline')}
          action={
            <RemoveButton
              controls={controls}
              name={player.displayName}
              message={t('gameNight.visitors.removePlayerMessage')}
              request={(api) => api.removeWaitingPlayer(player.id)}
            />
          }
        />
      ))}
    </Panel>
  );
}

function DisplayRow({ controls, display }: PanelProps & { display: TableDisplay }): ReactNode {
  const { t } = useTranslation();
  const { id, owner, isApproved } = display;
  const name = t('gameNight.visitors.displayName', { name: owner.displayName });
  // This row is also in a sheet, which covers the host's request card.
  const action =
    controls.isHost && !isApproved ? (
      <RowButton
        label={t('gameNight.request.allow')}
        icon={Check}
        accessibilityLabel={t('gameNight.visitors.allowLabel', { name })}
        isDisabled={controls.isBusy}
        onPress={() => controls.send((api) => api.approveDisplay(id))}
      />
    ) : (
      <RemoveButton
        controls={controls}
        name={name}
        message={t('gameNight.visitors.removeDisplayMessage')}
        request={(api) => api.removeDisplay(id)}
      />
    );

  return (
    <PlayerRow
      player={{ ...owner, displayName: name }}
      caption={t(`gameNight.visitors.${isApproved ? 'displayOn' : 'displayPending'}`)}
      action={action}
    />
  );
}

/** Explains how to add a display while the table has none. */
export function DisplaysPanel({ controls }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { displays } = controls.table;
  return (
    <Panel title={t('gameNight.visitors.displays')}>
      {displays.length === 0 && (
        <Text color="textSecondary">{t('gameNight.visitors.displayHint')}</Text>
      )}
      {displays.map((display) => (
        <DisplayRow key={display.id} controls={controls} display={display} />
      ))}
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
        <PlayerRow
          key={player.id}
          player={player}
          action={
            <RowButton
              label={t('gameNight.visitors.readmit')}
              icon={Undo2}
              accessibilityLabel={t('gameNight.visitors.readmitLabel', {
                name: player.displayName,
              })}
              isDisabled={isBusy}
              onPress={() => send((api) => api.readmitPlayer(player.id))}
            />
          }
        />
      ))}
    </Panel>
  );
}
