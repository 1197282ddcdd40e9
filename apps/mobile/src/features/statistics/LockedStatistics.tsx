import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  colors,
  getSizeClass,
  Screen,
  ScreenHeader,
  spacing,
  Text,
  useWindowLayout,
} from '../../ui';
import { usePlayerClock } from '../progress/playerClock';
import { openShop } from '../shop/shopNavigation';
import { createExampleStatistics } from './createExampleStatistics';
import { StatisticsReport } from './StatisticsReport';

/** Shows a labelled example, since the server gives a player's figures only with the pass. */
export function LockedStatistics(): ReactNode {
  const { t } = useTranslation();
  const { today } = usePlayerClock();
  const isCompact = getSizeClass(useWindowLayout()) === 'compact';
  return (
    <Screen
      header={<ScreenHeader title={t('statistics.title')} />}
      footer={
        <Button icon={Crown} label={t('statistics.locked.action')} onPress={() => openShop()} />
      }
    >
      <View style={styles.introduction}>
        <Text variant={isCompact ? 'title' : 'display'} role="heading" align="center">
          {t('statistics.locked.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('statistics.locked.message')}
        </Text>
      </View>
      <View aria-hidden style={styles.divider}>
        <View style={styles.line} />
        <Badge tone="accent" label={t('statistics.locked.example')} />
        <View style={styles.line} />
      </View>
      <View aria-hidden style={styles.example}>
        <StatisticsReport {...createExampleStatistics(today)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.accentBorder },
  example: { pointerEvents: 'none' },
});
