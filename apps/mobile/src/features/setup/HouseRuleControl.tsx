import type { OptionValue } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, SegmentedControl, spacing, ToggleRow } from '../../ui';
import { getValueLabel, type HouseRule } from '../game/describeHouseRules';

interface HouseRuleControlProps {
  rule: HouseRule;
  value: OptionValue | undefined;
  onChange: (value: OptionValue) => void;
}

export function HouseRuleControl({ rule, value, onChange }: HouseRuleControlProps): ReactNode {
  const { t } = useTranslation();
  const { label, description, offeredValues } = rule;

  if (typeof value === 'boolean') {
    return <ToggleRow label={label} description={description} value={value} onChange={onChange} />;
  }
  return (
    <View style={styles.choice}>
      <ListRow label={label} description={description} />
      <SegmentedControl
        accessibilityLabel={label}
        options={offeredValues.map((offered) => ({
          value: offered,
          label: getValueLabel(t, rule, offered),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.xs },
});
