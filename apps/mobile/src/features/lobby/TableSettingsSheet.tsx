import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../ui';
import { SignInRow } from '../account/SignInRow';
import { DisplaysPanel, RemovedPlayersPanel } from '../gameNight/VisitorPanels';
import { TurnTimerChoice } from '../setup/TurnTimerChoice';
import { ChangeGamePanel } from './ChangeGamePanel';
import type { Lobby } from './lobby';
import { GameRulesPanel, HouseRulesPanel } from './RulesPanels';

interface TableSettingsSheetProps {
  lobby: Lobby;
  isVisible: boolean;
  onClose: () => void;
}

export function TableSettingsSheet({ lobby, ...sheetProps }: TableSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('lobby.settings')} {...sheetProps}>
      <SignInRow onOpen={sheetProps.onClose} />
      <ChangeGamePanel lobby={lobby} onOpen={sheetProps.onClose} />
      {lobby.isHost && (
        <TurnTimerChoice
          value={lobby.table.turnTimeoutSeconds}
          onChange={(turnTimeoutSeconds) => lobby.send((api) => api.update({ turnTimeoutSeconds }))}
        />
      )}
      <DisplaysPanel controls={lobby} />
      <RemovedPlayersPanel controls={lobby} />
      <HouseRulesPanel controls={lobby} />
      <GameRulesPanel controls={lobby} />
    </Sheet>
  );
}
