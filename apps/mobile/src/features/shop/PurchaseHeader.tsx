import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, spacing, Text } from '../../ui';
import { RestoreButton } from './RestoreButton';

export function PurchaseHeader({
  onRestored,
}: {
  onRestored: (itemIds: string[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <BackButton />
      <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {t('shop.title')}
      </Text>
      <RestoreButton onRestored={onRestored} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
