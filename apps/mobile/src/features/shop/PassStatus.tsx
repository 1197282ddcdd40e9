import type { Pass } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { Badge, Button, showToast, spacing, Text } from '../../ui';

/** Replaces the checkout while the pass is active. */
export function PassStatus({ pass }: { pass: Pass }): ReactNode {
  const { t, i18n } = useTranslation();
  const { purchases } = useServices();
  const date = new Date(pass.expiresAt).toLocaleDateString(i18n.language, { dateStyle: 'long' });

  function openSettings(): void {
    purchases
      .openSubscriptionSettings()
      .catch(() => showToast({ message: t('shop.pass.manageFailed') }));
  }

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <Badge label={t('shop.pass.active')} tone="success" icon={Check} />
        <Text variant="captionStrong" color="textSecondary">
          {t(pass.willRenew ? 'shop.pass.renewsOn' : 'shop.pass.endsOn', { date })}
        </Text>
      </View>
      <Button label={t('shop.pass.manage')} variant="onMat" onPress={openSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
