import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, spacing, Text, useWindowLayout } from '../../ui';
import { GameTile, getTileWidth, TILE_GAP, useTileGrid } from '../catalog/GameTile';
import { useCatalogGames } from '../catalog/useCatalogGames';

const PHONE_TILE_COUNT = 6;
const TABLET_ROW_COUNT = 2;
/** Narrower tiles let the next one show at the edge, which signals that the row scrolls. */
const SCROLLING_TILE_SCALE = 0.9;

export function GameShelf(): ReactNode {
  const { t } = useTranslation();
  const { sideMargin, contentWidth, isTablet } = useWindowLayout();
  const { columnCount } = useTileGrid();
  const games = useCatalogGames().slice(
    0,
    isTablet ? TABLET_ROW_COUNT * columnCount : PHONE_TILE_COUNT,
  );
  const isScrolling = !isTablet && games.length > columnCount;
  // With fewer games than columns, a tablet's tiles widen to fill the row.
  const gridTileWidth = getTileWidth(
    contentWidth,
    isTablet ? Math.min(columnCount, games.length) : columnCount,
  );
  const width = isScrolling ? gridTileWidth * SCROLLING_TILE_SCALE : gridTileWidth;
  const tiles = games.map((namedGame) => (
    <GameTile key={namedGame.game.id} {...namedGame} width={width} />
  ));

  return (
    <View style={styles.shelf}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {t('home.shelf.title')}
        </Text>
        <Button
          label={t('home.shelf.seeAll')}
          variant="ghost"
          size="small"
          onPress={() => router.navigate('/catalog')}
          style={styles.link}
        />
      </View>
      {isScrolling ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -sideMargin }}
          contentContainerStyle={{ paddingHorizontal: sideMargin, gap: TILE_GAP }}
        >
          {tiles}
        </ScrollView>
      ) : (
        <View style={styles.grid}>{tiles}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginTop: -spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  link: { paddingRight: spacing.xs },
});
