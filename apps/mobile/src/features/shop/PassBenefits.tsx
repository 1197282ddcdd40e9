import { MAX_SEAT_COUNT } from '@card-table/engine';
import { PREMIUM_GAMES } from '@card-table/protocol';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Globe from 'lucide-react-native/icons/globe';
import Palette from 'lucide-react-native/icons/palette';
import Spade from 'lucide-react-native/icons/spade';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, useWindowLayout } from '../../ui';

const ICON_CIRCLE_SIZE = 28;

export function PassBenefits(): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const benefits = [
    { Icon: Spade, label: t('shop.pass.benefits.games', { count: PREMIUM_GAMES.length }) },
    { Icon: Globe, label: t('shop.pass.benefits.community') },
    { Icon: Palette, label: t('shop.pass.benefits.cosmetics') },
    { Icon: Users, label: t('shop.pass.benefits.seats', { count: MAX_SEAT_COUNT }) },
    { Icon: ChartLine, label: t('shop.pass.benefits.statistics') },
  ];
  return (
    <View style={styles.list}>
      {benefits.map(({ Icon, label }) => (
        <View key={label} style={styles.row}>
          <View style={styles.iconCircle}>
            <Icon size={sizes.smallIcon} color={colors.accent} />
          </View>
          <Text variant={isNarrow ? 'caption' : 'body'} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  label: { flex: 1 },
});
