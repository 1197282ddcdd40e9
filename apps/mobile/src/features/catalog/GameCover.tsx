import type { Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CardFan, RadialBackground } from '../../ui';

const TILE_CARD_COUNT = 3;
// Fractions of the cover's height. The cards run off its bottom edge.
const CARD_WIDTH_RATIO = 0.58;
const CARD_TOP_RATIO = 0.32;

/** Yellows and greens look brighter than other hues of equal lightness. */
const BRIGHT_HUES = { min: 40, max: 190 };

export function CoverBackground({ game }: { game: Game }): ReactNode {
  const hue = game.catalog.coverHue;
  const lightness = hue >= BRIGHT_HUES.min && hue <= BRIGHT_HUES.max ? 37 : 48;
  const stops = [`hsl(${hue}, 58%, ${lightness}%)`, `hsl(${hue}, 60%, ${lightness / 2}%)`];
  return <RadialBackground colors={stops} centerY={5} radius={100} />;
}

interface GameCoverProps {
  game: Game;
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function GameCover({ game, height, style }: GameCoverProps): ReactNode {
  const { coverCards, deckStyle } = game.catalog;
  return (
    <View style={[styles.cover, { height, paddingTop: height * CARD_TOP_RATIO }, style]}>
      <CoverBackground game={game} />
      <CardFan
        cards={coverCards.slice(-TILE_CARD_COUNT)}
        cardWidth={height * CARD_WIDTH_RATIO}
        deckStyle={deckStyle}
        stepRatio={0.52}
        stepDegrees={11}
      />
    </View>
  );
}

const THUMBNAIL_HEIGHT = 52;

export function GameThumbnail({ game }: { game: Game }): ReactNode {
  return <GameCover game={game} height={THUMBNAIL_HEIGHT} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', overflow: 'hidden' },
  thumbnail: { width: 80, borderRadius: 12 },
});
