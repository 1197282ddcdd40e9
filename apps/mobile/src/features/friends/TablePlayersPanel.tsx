import type { Player } from '@card-table/protocol';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors, Panel, sizes } from '../../ui';
import { PlayerRow } from './PlayerRow';
import { PlayerSheet } from './PlayerSheet';
import { useRelationship } from './relationship';

function TablePlayerRow({ player, onPress }: { player: Player; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { type } = useRelationship(player.id);
  return (
    <PlayerRow
      player={player}
      caption={t(`friends.relationship.${type}`)}
      captionColor={type === 'incoming' ? 'accent' : 'textMuted'}
      detail={<ChevronRight size={sizes.icon} color={colors.textMuted} />}
      onPress={onPress}
    />
  );
}

interface TablePlayersPanelProps {
  players: Player[];
  onCloseMenu: () => void;
}

/** The table menu's list of the other people in the match. */
export function TablePlayersPanel({ players, onCloseMenu }: TablePlayersPanelProps): ReactNode {
  const { t } = useTranslation();
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  if (players.length === 0) return null;

  return (
    <>
      <Panel title={t('lobby.players')}>
        {players.map((player) => (
          <TablePlayerRow
            key={player.id}
            player={player}
            onPress={() => setSelectedPlayer(player)}
          />
        ))}
      </Panel>
      {selectedPlayer && (
        <PlayerSheet
          player={selectedPlayer}
          onClose={() => setSelectedPlayer(null)}
          onCloseSheets={onCloseMenu}
        />
      )}
    </>
  );
}
