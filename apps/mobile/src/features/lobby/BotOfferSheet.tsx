import type { BotLevel } from '@card-table/engine';
import Bot from 'lucide-react-native/icons/bot';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../ui';
import { BotLevelChoice } from '../setup/BotLevelChoice';
import type { BotOffer, Lobby } from './lobby';

interface BotOfferSheetProps {
  lobby: Lobby;
  offer: BotOffer;
  onClose: () => void;
}

export function BotOfferSheet({ lobby, offer, onClose }: BotOfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const [botLevel, setBotLevel] = useState<BotLevel>('easy');

  function acceptOffer(): void {
    onClose();
    if (offer === 'start') lobby.send((api) => api.startMatch({ botLevel }));
    else lobby.send((api) => api.addBots({ botLevel }));
  }

  return (
    <Sheet
      isVisible
      title={t(`lobby.botOffer.${offer}.title`)}
      subtitle={t(`lobby.botOffer.${offer}.message`)}
      footer={
        <Button label={t(`lobby.botOffer.${offer}.action`)} icon={Bot} onPress={acceptOffer} />
      }
      onClose={onClose}
    >
      <BotLevelChoice value={botLevel} onChange={setBotLevel} />
    </Sheet>
  );
}
