import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../i18n';
import { IconButton, ScreenHeader } from '../../ui';
import { getMatchLengthLabel } from '../game/describeHouseRules';
import { LeaveButton } from './LeaveButton';
import type { Lobby } from './lobby';
import { TableSettingsSheet } from './TableSettingsSheet';

export function LobbyHeader({ lobby, onLeave }: { lobby: Lobby; onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  const [areSettingsVisible, setAreSettingsVisible] = useState(false);
  const { game, rules, table } = lobby;
  const seconds = table.turnTimeoutSeconds;

  return (
    <>
      <ScreenHeader
        title={getGameText(game.id).name}
        subtitle={t('lobby.subtitle', {
          matchLength: getMatchLengthLabel(game, rules.options.matchLength),
          timer: seconds === null ? t('lobby.noTimer') : t('lobby.timer', { seconds }),
        })}
        left={<LeaveButton lobby={lobby} onLeave={onLeave} />}
        right={
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={t('lobby.settings')}
            onPress={() => setAreSettingsVisible(true)}
          />
        }
      />
      <TableSettingsSheet
        lobby={lobby}
        isVisible={areSettingsVisible}
        onClose={() => setAreSettingsVisible(false)}
      />
    </>
  );
}
