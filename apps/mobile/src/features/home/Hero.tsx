import { GAMES, HIDDEN_CARD } from '@card-table/engine';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, CardFan, colors, Mat, radii, spacing, Text, useWindowLayout } from '../../ui';

const HERO_CARDS = [HIDDEN_CARD, 'QS', 'AH'];

/** Fraction of the hero's width. */
const CARD_WIDTH_RATIO = 0.22;
const MIN_WIDTH_FOR_DISPLAY_TITLE = 340;

export function Hero(): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, isWide } = useWindowLayout();
  const width = isWide ? (contentWidth - spacing.lg) / 2 : contentWidth;

  return (
    <Mat style={styles.hero}>
      <View style={styles.text}>
        <Text variant={width >= MIN_WIDTH_FOR_DISPLAY_TITLE ? 'display' : 'title'} role="heading">
          {t('home.hero.title')}
        </Text>
        <Text color="textOnMat">{t('home.hero.subtitle', { count: GAMES.length })}</Text>
        <Button
          label={t('home.hero.play')}
          icon={Play}
          onPress={() => router.navigate('/catalog')}
          style={styles.button}
        />
      </View>
      <CardFan
        cards={HERO_CARDS}
        cardWidth={width * CARD_WIDTH_RATIO}
        stepRatio={0.44}
        stepDegrees={14}
      />
    </Mat>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 20,
    paddingRight: spacing.xl,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  text: { flex: 1, gap: 2 },
  button: { width: '92%', maxWidth: 160, marginTop: spacing.md },
});
