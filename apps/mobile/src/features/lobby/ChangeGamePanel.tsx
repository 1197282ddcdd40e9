import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Panel } from '../../ui';
import type { Lobby } from './lobby';

export function ChangeGamePanel({
  lobby,
  onOpen,
}: {
  lobby: Lobby;
  onOpen?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!lobby.isHost) return null;
  return (
    <Panel>
      <ListRow
        icon={Layers}
        label={t('gameNight.changeGame.title')}
        description={t('gameNight.changeGame.hint')}
        onPress={() => {
          onOpen?.();
          lobby.showCover('changeGame');
        }}
      />
    </Panel>
  );
}
