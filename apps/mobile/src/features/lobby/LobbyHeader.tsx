import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ScreenHeader } from '../../ui';
import { LeaveButton } from './LeaveButton';
import { describeTableRules, getTableGameName, type Lobby } from './lobby';
import { TableSettingsSheet } from './TableSettingsSheet';

export function LobbyHeader({ lobby }: { lobby: Lobby }): ReactNode {
  const { t } = useTranslation();
  const [areSettingsVisible, setAreSettingsVisible] = useState(false);

  return (
    <>
      <ScreenHeader
        title={getTableGameName(lobby.table)}
        subtitle={describeTableRules(t, lobby)}
        left={<LeaveButton lobby={lobby} />}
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
