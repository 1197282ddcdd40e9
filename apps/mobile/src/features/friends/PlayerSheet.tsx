import type { Player } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../ui';
import { HeadToHeadPanel } from './HeadToHeadPanel';
import { PlayerActions } from './PlayerActions';
import { useRelationship } from './relationship';

interface PlayerSheetProps {
  player: Player;
  onClose: () => void;
  /** Pass it when this sheet opens from another one. */
  onCloseSheets?: () => void;
}

export function PlayerSheet({
  player,
  onClose,
  onCloseSheets = onClose,
}: PlayerSheetProps): ReactNode {
  const { t } = useTranslation();
  const relationship = useRelationship(player.id);
  return (
    <Sheet
      isVisible
      title={player.displayName}
      subtitle={t(`friends.relationship.${relationship.type}`)}
      onClose={onClose}
    >
      {relationship.type === 'friend' && <HeadToHeadPanel friend={relationship.friend} />}
      <PlayerActions player={player} onCloseSheets={onCloseSheets} />
    </Sheet>
  );
}
