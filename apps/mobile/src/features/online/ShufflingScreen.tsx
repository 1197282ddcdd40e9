import { HIDDEN_CARD, repeatItem, type Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardFan, Mat, spacing, Text } from '../../ui';

const FAN_CARDS = repeatItem(HIDDEN_CARD, 5);
const CARD_WIDTH = 72;

/** Shown between the start of a match and its deal, while the server collects the nonces. */
export function ShufflingScreen({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  return (
    <Mat matId={game.catalog.mat} style={styles.mat}>
      <CardFan cards={FAN_CARDS} cardWidth={CARD_WIDTH} stepRatio={0.3} style={styles.fan} />
      <Text variant="title" role="heading" align="center">
        {t('lobby.shuffling.title')}
      </Text>
      <Text color="textOnMat" align="center">
        {t('lobby.shuffling.message')}
      </Text>
    </Mat>
  );
}

const styles = StyleSheet.create({
  mat: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
  },
  fan: { marginBottom: spacing.xxl },
});
