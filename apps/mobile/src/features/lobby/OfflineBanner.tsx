import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text } from '../../ui';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.banner}>
      <WifiOff size={sizes.icon} color={colors.danger} />
      <Text variant="captionStrong" role="alert" style={styles.label}>
        {t('lobby.offline.reconnecting')}
      </Text>
      <ActivityIndicator color={colors.danger} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.dangerTint,
  },
  label: { flex: 1 },
});
