import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePanel, Text } from '../../ui';
import { formatSeatCounts } from '../catalog/seatCounts';
import { getMatchLengthLabel } from '../game/describeHouseRules';
import { HouseRulesPanel } from './HouseRulesPanel';
import { SavedSetsPanel } from './SavedSetsPanel';
import { SaveSetButton } from './SaveSetButton';
import type { SetupState } from './useSetup';

/** The choices that a house-rule set holds, with the saved sets. Its parent spaces the panels. */
export function SetupFields({ state }: { state: SetupState }): ReactNode {
  const { t } = useTranslation();
  const { game, setup, seatCounts, updateSetup } = state;

  return (
    <>
      <SavedSetsPanel state={state} />
      <ChoicePanel
        title={t('setup.matchLength')}
        options={game.optionValues.matchLength.map((value) => ({
          value,
          label: getMatchLengthLabel(game, value),
        }))}
        value={setup.houseRules.matchLength}
        onChange={(matchLength) =>
          updateSetup({ houseRules: { ...setup.houseRules, matchLength } })
        }
      />
      <HouseRulesPanel {...state} />
      {!seatCounts.includes(setup.seatCount) && (
        <Text variant="captionStrong" color="danger" align="center" role="alert">
          {t('setup.seatCountMismatch', { range: formatSeatCounts(seatCounts) })}
        </Text>
      )}
      {!state.appliedSet && <SaveSetButton state={state} />}
    </>
  );
}
