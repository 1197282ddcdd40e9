import Crown from 'lucide-react-native/icons/crown';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, Touchable } from '../../ui';
import { openShop } from './shopNavigation';

/** States a limit that the pass lifts, and leads to the pass. */
export function PassNote({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={message}
      accessibilityHint={t('shop.pass.see')}
      onPress={() => openShop()}
      style={styles.note}
    >
      <Crown size={sizes.icon} color={colors.accent} />
      <View style={styles.labels}>
        <Text variant="caption">{message}</Text>
        <Text variant="captionStrong" color="accent">
          {t('shop.pass.see')}
        </Text>
      </View>
      <ChevronRight size={sizes.smallIcon} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  labels: { flex: 1, gap: 2 },
});
