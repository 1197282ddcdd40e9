import type { CheckStatus, ShuffleVerification } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, radii, sizes, spacing, Text } from '../../ui';
import { STATUS_STYLES } from './statusStyles';

interface CheckRowProps {
  checkId: 'hash' | 'nonce' | 'deal';
  status: CheckStatus;
}

function CheckRow({ checkId, status }: CheckRowProps): ReactNode {
  const { t } = useTranslation();
  const { color, tint, checkIcon: Icon } = STATUS_STYLES[status];

  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        accessibilityLabel={t(`fairness.status.${status}`)}
        style={[styles.icon, { backgroundColor: tint }]}
      >
        <Icon size={sizes.smallIcon} color={color} strokeWidth={3} />
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{t(`fairness.checks.${checkId}.title`)}</Text>
        <Text variant="caption" color={status === 'failed' ? 'danger' : 'textMuted'}>
          {t(`fairness.checks.${checkId}.${status}`)}
        </Text>
      </View>
    </View>
  );
}

export function CheckList({ verification }: { verification: ShuffleVerification }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('fairness.checks.title')}>
      <CheckRow checkId="hash" status={verification.hashStatus} />
      <CheckRow checkId="nonce" status={verification.nonceStatus} />
      <CheckRow checkId="deal" status={verification.dealStatus} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.sm, borderRadius: radii.pill },
  labels: { flex: 1 },
});
