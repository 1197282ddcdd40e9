import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Chip, Panel, spacing } from '../../ui';
import { listHouseRules } from '../game/describeHouseRules';
import { HouseRuleControl } from './HouseRuleControl';
import { applyPreset, isPresetApplied } from './normalizeSetup';
import type { SetupState } from './useSetup';

function PresetChips({ game, setup, updateSetup }: SetupState): ReactNode {
  const { t } = useTranslation();
  const presetNames = getGameText(game.id).presets;
  const presets = [
    { name: t('setup.standardPreset'), options: {} },
    ...game.presets.map(({ id, options }) => ({ name: presetNames[id] ?? id, options })),
  ];

  return (
    <View role="radiogroup" accessibilityLabel={t('setup.presets')} style={styles.presets}>
      {presets.map(({ name, options }) => (
        <Chip
          key={name}
          label={name}
          isSelected={isPresetApplied(game, options, setup.houseRules)}
          onPress={() => updateSetup({ houseRules: applyPreset(game, options, setup.houseRules) })}
        />
      ))}
    </View>
  );
}

export function HouseRulesPanel(props: SetupState): ReactNode {
  const { t } = useTranslation();
  const { game, setup, updateSetup } = props;
  const rules = listHouseRules(game);
  if (rules.length === 0) return null;

  return (
    <Panel title={t('setup.houseRules')}>
      {game.presets.length > 0 && <PresetChips {...props} />}
      {rules.map((rule) => (
        <HouseRuleControl
          key={rule.id}
          rule={rule}
          value={setup.houseRules[rule.id]}
          onChange={(value) =>
            updateSetup({ houseRules: { ...setup.houseRules, [rule.id]: value } })
          }
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
