import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, EmptyState, spacing, useWindowLayout } from '../../ui';
import { ShrinkableList } from '../../ui/ShrinkableList';
import { FILTER_IDS, filterGames, type FilterId } from './filterGames';
import { GameTile, TILE_GAP, useTileGrid } from './GameTile';
import { useCatalogGames } from './useCatalogGames';

interface ClassicListProps {
  searchText: string;
  onClearSearch: () => void;
}

export function ClassicList({ searchText, onClearSearch }: ClassicListProps): ReactNode {
  const { t } = useTranslation();
  const { sideMargin } = useWindowLayout();
  const { columnCount, tileWidth } = useTileGrid();
  const [filterId, setFilterId] = useState<FilterId>('all');
  const games = filterGames(useCatalogGames(), filterId, searchText);

  function showAllGames(): void {
    setFilterId('all');
    onClearSearch();
  }

  const filterChips = (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={t('catalog.filters.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.chips, { paddingHorizontal: sideMargin }]}
      style={{ marginHorizontal: TILE_GAP / 2 - sideMargin }}
    >
      {FILTER_IDS.map((id) => (
        <Chip
          key={id}
          label={t(`catalog.filters.${id}`)}
          isSelected={id === filterId}
          onPress={() => setFilterId(id)}
        />
      ))}
    </ScrollView>
  );

  return (
    <View style={[styles.list, { marginHorizontal: -sideMargin }]}>
      <ShrinkableList
        data={games}
        numColumns={columnCount}
        extraData={tileWidth}
        keyExtractor={({ game }) => game.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: sideMargin - TILE_GAP / 2,
          paddingBottom: TILE_GAP,
        }}
        ListHeaderComponent={filterChips}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('catalog.empty.title')}
            message={t('catalog.empty.message')}
            action={{ label: t('catalog.empty.action'), onPress: showAllGames }}
          />
        }
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <GameTile {...item} width={tileWidth} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen's padding, so that tiles scroll right up to the tab bar.
  list: { flex: 1, marginTop: -TILE_GAP / 2, marginBottom: -spacing.lg },
  chips: { gap: spacing.sm },
  // A row, so that the tile stretches to the height of its neighbours.
  cell: { flexGrow: 1, flexDirection: 'row', padding: TILE_GAP / 2 },
});
