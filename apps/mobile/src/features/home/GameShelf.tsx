import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, spacing, Text, useWindowLayout } from '../../ui';
import { GameTile, TILE_GAP, useTileGrid } from '../catalog/GameTile';
import { useCatalogGames } from '../catalog/useCatalogGames';

const MAX_TILE_COUNT = 6;
/** Narrower tiles let the next one show at the edge, which signals that the row scrolls. */
const SCROLLING_TILE_SCALE = 0.9;

export function GameShelf(): ReactNode {
  const { t } = useTranslation();
  const { sideMargin } = useWindowLayout();
  const { columnCount, tileWidth } = useTileGrid();
  const games = useCatalogGames().slice(0, MAX_TILE_COUNT);
  const width = games.length > columnCount ? tileWidth * SCROLLING_TILE_SCALE : tileWidth;

  return (
    <View style={styles.shelf}>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -sideMargin }}
        contentContainerStyle={{ paddingHorizontal: sideMargin, gap: TILE_GAP }}
      >
        {games.map((namedGame) => (
          <GameTile key={namedGame.game.id} {...namedGame} width={width} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginTop: -spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  link: { paddingRight: spacing.xs },
});
