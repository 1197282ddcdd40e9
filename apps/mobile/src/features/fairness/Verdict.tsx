import type { CheckStatus } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, RadialBackground, radii, spacing, Text } from '../../ui';
import { STATUS_STYLES } from './statusStyles';

const ICON_SIZE = 36;

export function Verdict({ status }: { status: CheckStatus }): ReactNode {
  const { t } = useTranslation();
  const { color, gradient, verdictIcon: Icon } = STATUS_STYLES[status];

  return (
    <View style={styles.panel}>
      <RadialBackground colors={gradient} />
      <View style={[styles.emblem, { borderColor: color }]}>
        <Icon size={ICON_SIZE} color={color} />
      </View>
      <Text variant="title" role="heading" align="center">
        {t(`fairness.verdict.${status}.title`)}
      </Text>
      <Text color="textOnMat" align="center">
        {t(`fairness.verdict.${status}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  emblem: {
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.tintDark,
  },
});
