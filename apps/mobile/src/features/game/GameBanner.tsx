import type { Game } from '@card-table/engine';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFan, colors, getFadeColors } from '../../ui';
import { CoverBackground } from '../catalog/GameCover';

const FADE_COLORS = getFadeColors(colors.background);
const FADE_LOCATIONS = [0.5, 1] as const;
/** Leaves room for the outer cards, which hang below the middle one. */
const BOTTOM_PADDING_RATIO = 0.42;

interface GameBannerProps {
  game: Game;
  cardWidth: number;
  paddingTop: number;
  paddingLeft?: number;
}

/** The game's cover cards over its colour, fading into the screen below. */
export function GameBanner({ game, cardWidth, ...padding }: GameBannerProps): ReactNode {
  const { coverCards, deckStyle } = game.catalog;
  return (
    <View style={[styles.banner, { ...padding, paddingBottom: cardWidth * BOTTOM_PADDING_RATIO }]}>
      <CoverBackground game={game} />
      <LinearGradient colors={FADE_COLORS} locations={FADE_LOCATIONS} style={styles.fade} />
      <CardFan cards={coverCards} cardWidth={cardWidth} deckStyle={deckStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center' },
  // The extra point covers a seam when the banner's height is fractional.
  fade: { ...StyleSheet.absoluteFill, bottom: -1 },
});
