import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../i18n';
import {
  ChoicePanel,
  Columns,
  Panel,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '../../ui';
import { sortSeatCounts } from '../catalog/seatCounts';
import { getMatchLengthLabel } from '../game/describeHouseRules';
import { HouseRulesPanel } from './HouseRulesPanel';
import { SeatPreview } from './SeatPreview';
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
  const hasSeatChoice = seatCounts.length > 1;

  const fixedSeatCount = (
    <Text variant="caption" color="textMuted">
      {t('setup.seatCountChoice', { count: setup.seatCount })}
    </Text>
  );
  const seatPanel = (
    <Panel title={t('setup.seatCount')} accessory={!hasSeatChoice && fixedSeatCount}>
      <SeatPreview matId={game.catalog.mat} seatCount={setup.seatCount} hasBots={isSolo} />
      {hasSeatChoice && (
        <SegmentedControl
          accessibilityLabel={t('setup.seatCount')}
          options={sortSeatCounts(seatCounts).map((count) => ({
            value: count,
            label: String(count),
            accessibilityLabel: t('setup.seatCountChoice', { count }),
          }))}
          value={setup.seatCount}
          onChange={(seatCount) => updateSetup({ seatCount })}
        />
      )}
    </Panel>
  );
  const matchLengthPanel = (
    <ChoicePanel
      title={t('setup.matchLength')}
      options={(game.optionValues.matchLength ?? []).map((value) => ({
        value,
        label: getMatchLengthLabel(game, value),
      }))}
      value={setup.houseRules.matchLength}
      onChange={(matchLength) => updateSetup({ houseRules: { ...setup.houseRules, matchLength } })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={getGameText(game.id).name} />}
      footer={footer}
    >
      <Columns
        left={
          <>
            {seatPanel}
            {matchLengthPanel}
            {children}
          </>
        }
        right={<HouseRulesPanel {...state} />}
      />
    </Screen>
  );
}
