import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, colors, radii, shadows } from '../../../ui';

const CHIP_SIZE = 17;

/** Sits on the lower left of the avatar that is its sibling. */
export function DealerChip(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('table.dealer')} style={styles.chip}>
      <Text variant="captionStrong" color="onAccent" allowFontScaling={false} style={styles.letter}>
        {t('table.dealerInitial')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    left: -6,
    bottom: 0,
    width: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.card,
  },
  letter: { fontSize: 11, lineHeight: 14 },
});
