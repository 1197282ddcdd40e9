import { HIDDEN_CARD, repeatItem } from '@card-table/engine';
import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, CardFan, getSizeClass, spacing, Text, useWindowLayout } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';

const FAN_CARDS = repeatItem(HIDDEN_CARD, 3);
const CARD_WIDTHS = { compact: 44, phone: 58, tablet: 84 };

export function AnyGameCard(): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();

  return (
    <MatPanel style={layout.isWide && styles.row}>
      <View style={[styles.row, layout.isWide && styles.flexible]}>
        <CardFan
          cards={FAN_CARDS}
          cardWidth={CARD_WIDTHS[getSizeClass(layout)]}
          stepRatio={0.3}
          stepDegrees={11}
          style={styles.fan}
        />
        <View style={styles.flexible}>
          <Text variant="title" role="heading">
            {t('quickMatch.anyGame.title')}
          </Text>
          <Text color="textOnMat">{t('quickMatch.anyGame.message')}</Text>
        </View>
      </View>
      <Button
        label={t('quickMatch.anyGame.action')}
        icon={Zap}
        style={styles.button}
        onPress={() => router.navigate('/quick-match/search')}
      />
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  flexible: { flex: 1 },
  fan: { margin: spacing.sm },
  button: { minWidth: 200 },
});
