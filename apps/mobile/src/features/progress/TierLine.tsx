import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, spacing, Text } from '../../ui';
import { useTierStatus } from './useTierStatus';

/** The tier and its bar, under the player's name on Home. */
export function TierLine(): ReactNode {
  const { t } = useTranslation();
  const { tier, fraction } = useTierStatus();
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textMuted" style={styles.tier}>
        {t('progress.tier', { tier })}
      </Text>
      <ProgressBar key={tier} fraction={fraction} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tier: { flexShrink: 0 },
  bar: { width: 96, flexShrink: 1 },
});
