import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../i18n';
import { Columns, Panel, Screen, ScreenHeader, useWindowLayout } from '../../ui';
import { getAccessRequest, getSubjectName } from '../game/gameSubject';
import { RuleDifferences } from '../game/RuleDifferences';
import { AccessGate } from '../shop';
import { SeatCountPanel } from './SeatCountPanel';
import { SeatPreview } from './SeatPreview';
import { SetupFields } from './SetupFields';
import type { SetupState } from './useSetup';

interface SetupFormProps {
  state: SetupState;
  isSolo: boolean;
  footer: ReactNode;
  /** The choices that only this kind of match has. */
  children: ReactNode;
}

/** The form behind both Create table and Play solo, rendered from the game's declaration. */
export function SetupForm({ state, isSolo, footer, children }: SetupFormProps): ReactNode {
  const { t } = useTranslation();
  const { game, custom, setup } = state;
  const title = isSolo ? t('gamePage.playSolo') : t('gamePage.createTable');
  const { isTablet, isShort } = useWindowLayout();

  const preview = <SeatPreview game={game} seatCount={setup.seatCount} hasBots={isSolo} />;
  const rules = custom ? (
    <Panel title={t('editor.preview.changesTitle', { base: getGameText(game.id).name })}>
      <RuleDifferences customRules={custom.customGame.rules} />
    </Panel>
  ) : (
    <SetupFields state={state} />
  );

  return (
    <AccessGate {...getAccessRequest(state)} seatCount={setup.seatCount}>
      <Screen
        header={<ScreenHeader title={title} subtitle={getSubjectName(state)} />}
        footer={footer}
      >
        {isTablet && preview}
        <Columns
          left={
            <>
              {!isTablet && !isShort && preview}
              <SeatCountPanel {...state} />
              {children}
            </>
          }
          right={rules}
        />
      </Screen>
    </AccessGate>
  );
}
