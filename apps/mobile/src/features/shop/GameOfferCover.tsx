import type { Game } from '@card-table/engine';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import {
  CardFan,
  colors,
  getSizeClass,
  radii,
  spacing,
  surfaceStyle,
  Text,
  useWindowLayout,
} from '../../ui';
import { CoverBackground } from '../catalog/GameCover';
import { GameFacts } from '../catalog/GameFacts';
import { AccessBadge } from './AccessBadge';
import { useCoverCardWidth } from './useCoverCardWidth';

const SURFACE_FADE = [`${colors.surface}00`, colors.surface] as const;
const FADE_LOCATIONS = [0.45, 1] as const;

export function GameOfferCover({ game }: { game: Game }): ReactNode {
  const { name, tagline } = getGameText(game.id);
  const { coverCards, deckStyle } = game.catalog;
  const cardWidth = useCoverCardWidth();
  const isCompact = getSizeClass(useWindowLayout()) === 'compact';
  return (
    <View style={styles.cover}>
      <View style={styles.art}>
        <CoverBackground game={game} />
        <LinearGradient colors={SURFACE_FADE} locations={FADE_LOCATIONS} style={styles.fade} />
        <CardFan cards={coverCards} cardWidth={cardWidth} deckStyle={deckStyle} />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="display" role="heading">
            {name}
          </Text>
          <AccessBadge game={game} />
        </View>
        <GameFacts game={game} />
        {!isCompact && <Text color="textSecondary">{tagline}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...surfaceStyle, flexGrow: 1, borderRadius: radii.panel, overflow: 'hidden' },
  art: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  // The extra point covers a seam when the height is fractional.
  fade: { ...StyleSheet.absoluteFill, bottom: -1 },
  text: { gap: spacing.xs, padding: spacing.lg, paddingTop: 0 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
