import { GAMES, HIDDEN_CARD } from '@card-table/engine';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  Button,
  CardFan,
  colors,
  FittedText,
  Mat,
  radii,
  spacing,
  useWindowLayout,
} from '../../ui';

const PHONE_CARDS = [HIDDEN_CARD, 'QS', 'AH'];
const TABLET_CARDS = [HIDDEN_CARD, 'KD', 'QS', 'AH'];

/** Fraction of the hero's width. */
const CARD_WIDTH_RATIO = 0.21;
const MAX_CARD_WIDTH = 130;
const COMPACT_CARD_WIDTH = 46;
const MIN_REGULAR_WIDTH = 340;

function Titles({ variant }: { variant: 'display' | 'title' }): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  return (
    <View style={styles.titles}>
      <FittedText
        variant={variant}
        role="heading"
        maxLineCount={2}
        style={isTablet && styles.tabletTitle}
      >
        {t('home.hero.title')}
      </FittedText>
      <FittedText variant={variant === 'title' ? 'caption' : 'body'} color="textOnMat">
        {t('home.hero.subtitle', { count: GAMES.length })}
      </FittedText>
    </View>
  );
}

function PlayButton({ style }: { style: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('home.hero.play')}
      icon={Play}
      onPress={() => router.navigate('/catalog')}
      style={style}
    />
  );
}

function Cards({ cardWidth }: { cardWidth: number }): ReactNode {
  const cards = useWindowLayout().isTablet ? TABLET_CARDS : PHONE_CARDS;
  return <CardFan cards={cards} cardWidth={cardWidth} stepRatio={0.42} stepDegrees={14} />;
}

interface HeroProps {
  width: number;
  /** Puts everything in one row, for a small phone in landscape. */
  isBanner: boolean;
}

export function Hero({ width, isBanner }: HeroProps): ReactNode {
  const { isTablet } = useWindowLayout();

  if (isBanner) {
    return (
      <Mat style={[styles.hero, styles.row, styles.banner]}>
        <Cards cardWidth={COMPACT_CARD_WIDTH} />
        <View style={styles.fill}>
          <Titles variant="title" />
        </View>
        <PlayButton style={styles.bannerButton} />
      </Mat>
    );
  }
  if (width < MIN_REGULAR_WIDTH) {
    return (
      <Mat style={styles.hero}>
        <Titles variant="title" />
        <View style={[styles.row, styles.actionRow]}>
          <PlayButton style={styles.fill} />
          <Cards cardWidth={COMPACT_CARD_WIDTH} />
        </View>
      </Mat>
    );
  }
  return (
    <Mat style={[styles.hero, styles.row, isTablet && styles.tabletHero]}>
      <View style={styles.fill}>
        <Titles variant="display" />
        <PlayButton style={styles.button} />
      </View>
      <Cards cardWidth={Math.min(width * CARD_WIDTH_RATIO, MAX_CARD_WIDTH)} />
    </Mat>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: 20,
    paddingRight: spacing.xl,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  actionRow: { gap: spacing.xl },
  banner: {
    gap: 20,
    paddingVertical: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  tabletHero: { minHeight: 340, paddingLeft: 48, paddingRight: 72 },
  tabletTitle: { maxWidth: 300, marginRight: spacing.lg, fontSize: 52 },
  fill: { flex: 1 },
  titles: { gap: spacing.xs, marginRight: spacing.sm },
  button: { width: '92%', maxWidth: 160, marginTop: spacing.md },
  bannerButton: { minWidth: 132 },
});
