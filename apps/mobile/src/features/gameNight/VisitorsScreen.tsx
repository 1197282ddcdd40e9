import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CloseButton, ScreenHeader, SplitScreen } from '../../ui';
import { InvitePanel } from '../lobby/InvitePanel';
import type { TableControls } from '../lobby/lobby';
import { useBackHandler } from '../table/useBackHandler';
import { TallyPanel } from './TallyPanel';
import { DisplaysPanel, RemovedPlayersPanel, WaitingPlayersPanel } from './VisitorPanels';

/** What the lobby offers to latecomers and displays, for a table whose match has started. */
export function VisitorsScreen({ controls }: { controls: TableControls }): ReactNode {
  const { t } = useTranslation();
  const close = (): void => controls.showCover(null);
  useBackHandler(close);

  return (
    <SplitScreen
      header={
        <ScreenHeader
          title={t('gameNight.visitors.title')}
          left={<CloseButton onPress={close} />}
        />
      }
      first={<InvitePanel controls={controls} />}
      second={
        <>
          <WaitingPlayersPanel controls={controls} />
          <DisplaysPanel controls={controls} />
          <TallyPanel table={controls.table} />
          <RemovedPlayersPanel controls={controls} />
        </>
      }
      footer={<Button label={t('gameNight.visitors.back')} onPress={close} />}
    />
  );
}
