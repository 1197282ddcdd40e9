import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  FittedText,
  radii,
  spacing,
  surfaceStyle,
  Touchable,
  useWindowLayout,
} from '../../ui';
import { AccessBadge, useAccessLevel } from '../shop/AccessBadge';
import type { NamedGame } from './filterGames';
import { GameCover } from './GameCover';
import { Fact } from './GameFacts';
import { formatSeatCounts } from './seatCounts';

export const TILE_GAP = spacing.md;

const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = { phone: 160, tablet: 220 };
/** At the regular text size. A narrower tile shows its badge on the cover. */
const MIN_INLINE_BADGE_WIDTH = 165;
const COVER_ASPECT_RATIO = 1.62;

/** Rounds down, so that a full row never wraps. */
export function getTileWidth(rowWidth: number, columnCount: number): number {
  return Math.floor((rowWidth + TILE_GAP) / columnCount - TILE_GAP);
}

/** Returns how many tiles fit across the screen, and their width. */
export function useTileGrid(): { columnCount: number; tileWidth: number } {
  const { contentWidth, isTablet } = useWindowLayout();
  const minTileWidth = isTablet ? MIN_TILE_WIDTH.tablet : MIN_TILE_WIDTH.phone;
  const fittingCount = Math.floor((contentWidth + TILE_GAP) / (minTileWidth + TILE_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  return { columnCount, tileWidth: getTileWidth(contentWidth, columnCount) };
}

interface GameTileFrameProps extends NamedGame {
  width: number;
  badge: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A game's cover, name and player range, with any badge. */
export function GameTileFrame({
  game,
  name,
  width,
  badge,
  ...touchableProps
}: GameTileFrameProps): ReactNode {
  const isBadgeInline = width >= MIN_INLINE_BADGE_WIDTH * useWindowLayout().fontScale;
  return (
    <Touchable {...touchableProps} style={[styles.tile, { width }]}>
      <GameCover game={game} height={Math.round(width / COVER_ASPECT_RATIO)} />
      <View style={styles.body}>
        <FittedText variant="title" maxLineCount={2} style={styles.name}>
          {name}
        </FittedText>
        <View style={styles.facts}>
          <Fact icon={Users} label={formatSeatCounts(game.defaultRules.seatCounts)} />
          {isBadgeInline && badge}
        </View>
      </View>
      {!isBadgeInline && <View style={styles.coverBadge}>{badge}</View>}
    </Touchable>
  );
}

export const GameTile = memo(function GameTile({
  game,
  name,
  width,
  path = `/games/${game.id}`,
}: NamedGame & { width: number; path?: string }): ReactNode {
  const { t } = useTranslation();
  const range = formatSeatCounts(game.defaultRules.seatCounts);
  const tier = t(`shop.access.${useAccessLevel({ game })}`);

  return (
    <GameTileFrame
      game={game}
      name={name}
      width={width}
      badge={<AccessBadge game={game} />}
      accessibilityLabel={t('catalog.tileLabel', { name, range, tier })}
      onPress={() => router.navigate(path)}
    />
  );
});

const styles = StyleSheet.create({
  tile: { ...surfaceStyle, overflow: 'hidden' },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingTop: 10,
    gap: spacing.xs,
  },
  name: { fontSize: 18 },
  coverBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    maxWidth: '92%',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
