import { HIDDEN_CARD, repeatItem, type Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardFan, spacing, Text } from '../../ui';
import { OwnMat } from '../collection/OwnMat';

const FAN_CARDS = repeatItem(HIDDEN_CARD, 5);
const CARD_WIDTH = 72;

/** Shown between the start of a match and its deal, while the server collects the nonces. */
export function ShufflingScreen({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnMat game={game} style={styles.mat}>
      <CardFan cards={FAN_CARDS} cardWidth={CARD_WIDTH} stepRatio={0.3} style={styles.fan} />
      <Text variant="title" role="heading" align="center">
        {t('lobby.shuffling.title')}
      </Text>
      <Text color="textOnMat" align="center">
        {t('lobby.shuffling.message')}
      </Text>
    </OwnMat>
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
