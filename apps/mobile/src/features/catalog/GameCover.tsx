import type { Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CardFan, RadialBackground } from '../../ui';

const TILE_CARD_COUNT = 3;
// Fractions of the cover's height. The cards run off its bottom edge.
const CARD_WIDTH_RATIO = 0.58;
const CARD_TOP_RATIO = 0.32;

/** Evens out hues that look brighter than others at equal saturation and lightness. */
const HUE_CORRECTIONS = [
  { minHue: 40, maxHue: 190, saturation: 56, lightness: 37 },
  { minHue: 250, maxHue: 340, saturation: 42, lightness: 46 },
];
const DEFAULT_TONE = { saturation: 56, lightness: 48 };

export function CoverBackground({ game }: { game: Game }): ReactNode {
  const hue = game.catalog.coverHue;
  const { saturation, lightness } =
    HUE_CORRECTIONS.find(({ minHue, maxHue }) => hue >= minHue && hue <= maxHue) ?? DEFAULT_TONE;
  const stops = [lightness, lightness / 2].map((value) => `hsl(${hue}, ${saturation}%, ${value}%)`);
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
