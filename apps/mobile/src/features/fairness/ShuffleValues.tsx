import type { MatchConfig, ShuffleVerification, ShuffleWitness } from '@card-table/engine';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, colors, Panel, radii, spacing, Text, type ColorName } from '../../ui';
import { shareText } from '../lobby/shareText';

const HEX_GROUP = /.{8}(?!$)/g;

interface LabelledValue {
  label: string;
  value: string;
  color?: ColorName;
}

interface ShuffleValuesProps {
  config: MatchConfig;
  witness: ShuffleWitness | null;
  verification: ShuffleVerification;
}

/** The seed, the hashes and the nonce, for a player who repeats the check with other tools. */
export function ShuffleValues({ config, witness, verification }: ShuffleValuesProps): ReactNode {
  const { t } = useTranslation();
  const hashColor = ({ passed: 'success', failed: 'danger', unavailable: undefined } as const)[
    verification.hashStatus
  ];
  const values: LabelledValue[] = [
    { label: t('fairness.values.seed'), value: config.seed },
    { label: t('fairness.values.publishedHash'), value: witness?.seedHash ?? '', color: hashColor },
    {
      label: t('fairness.values.computedHash'),
      value: verification.computedHash,
      color: hashColor,
    },
    { label: t('fairness.values.nonce'), value: witness?.nonce ?? '' },
  ];
  const knownValues = values.filter(({ value }) => value !== '');

  function shareValues(): void {
    const nonces = { label: t('fairness.values.nonces'), value: JSON.stringify(config.nonces) };
    const lines = [...knownValues, nonces].map(({ label, value }) => `${label}\n${value}`);
    void shareText(lines.join('\n\n'));
  }

  return (
    <Panel title={t('fairness.values.title')}>
      {knownValues.map(({ label, value, color }) => (
        <View key={label} style={styles.entry}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="caption" color={color} style={styles.hex}>
            {value.replace(HEX_GROUP, '$& ')}
          </Text>
        </View>
      ))}
      <Button
        label={t('fairness.values.share')}
        variant="secondary"
        icon={ShareIcon}
        style={styles.share}
        onPress={shareValues}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  hex: {
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  share: { marginTop: spacing.xs },
});
