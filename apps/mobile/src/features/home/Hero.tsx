import { GAMES, HIDDEN_CARD } from '@card-table/engine';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, CardFan, colors, Mat, radii, spacing, Text, useWindowLayout } from '../../ui';

const PHONE_CARDS = [HIDDEN_CARD, 'QS', 'AH'];
const TABLET_CARDS = [HIDDEN_CARD, 'KD', 'QS', 'AH'];

/** Fraction of the hero's width. */
const CARD_WIDTH_RATIO = 0.21;
const MAX_CARD_WIDTH = 130;
const MIN_REGULAR_WIDTH = 340;

export function Hero({ width }: { width: number }): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isShort } = useWindowLayout();
  const isNarrow = width < MIN_REGULAR_WIDTH;

  return (
    <Mat style={[styles.hero, isTablet && styles.tabletHero, isShort && styles.columnHero]}>
      <View style={styles.text}>
        <Text
          variant={isNarrow ? 'title' : 'display'}
          role="heading"
          style={isTablet && styles.tabletTitle}
        >
          {t('home.hero.title')}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'body'} color="textOnMat">
          {t('home.hero.subtitle', { count: GAMES.length })}
        </Text>
        <Button
          label={t('home.hero.play')}
          icon={Play}
          onPress={() => router.navigate('/catalog')}
          style={styles.button}
        />
      </View>
      <CardFan
        cards={isTablet ? TABLET_CARDS : PHONE_CARDS}
        cardWidth={Math.min(width * CARD_WIDTH_RATIO, MAX_CARD_WIDTH)}
        stepRatio={0.42}
        stepDegrees={14}
      />
    </Mat>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: 20,
    paddingRight: spacing.xl,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  columnHero: { flexGrow: 1 },
  tabletHero: { minHeight: 340, paddingLeft: 48, paddingRight: 72 },
  tabletTitle: { maxWidth: 300, fontSize: 52, lineHeight: 60 },
  text: { flex: 1, gap: 2 },
  button: { width: '92%', maxWidth: 160, marginTop: spacing.md },
});
