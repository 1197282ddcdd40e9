import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../i18n';
import { ChoicePanel, Columns, Screen, ScreenHeader, useWindowLayout } from '../../ui';
import { sortSeatCounts } from '../catalog/seatCounts';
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
  const { game, setup, seatCounts, updateSetup } = state;
  const title = isSolo ? t('gamePage.playSolo') : t('gamePage.createTable');
  const { isTablet, isShort } = useWindowLayout();

  const preview = <SeatPreview game={game} seatCount={setup.seatCount} hasBots={isSolo} />;
  const seatPanel = (
    <ChoicePanel
      title={t('setup.seatCount')}
      options={sortSeatCounts(seatCounts).map((count) => ({
        value: count,
        label: String(count),
        accessibilityLabel: t('setup.seatCountChoice', { count }),
      }))}
      value={setup.seatCount}
      onChange={(seatCount) => updateSetup({ seatCount })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={getGameText(game.id).name} />}
      footer={footer}
    >
      {isTablet && preview}
      <Columns
        left={
          <>
            {!isTablet && !isShort && preview}
            {seatCounts.length > 1 && seatPanel}
            {children}
          </>
        }
        right={<SetupFields state={state} />}
      />
    </Screen>
  );
}
