import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen, ScreenHeader, spacing, Text } from '../../ui';
import { GameTile, TILE_GAP, useTileGrid } from '../catalog/GameTile';
import { useCatalogGames } from '../catalog/useCatalogGames';
import { openTable, useActiveTable } from '../lobby';
import { AnyGameCard } from './AnyGameCard';

export function QuickMatchScreen(): ReactNode {
  const { t } = useTranslation();
  const games = useCatalogGames();
  const { tileWidth } = useTileGrid();
  const activeTable = useActiveTable();
  const header = <ScreenHeader title={t('quickMatch.title')} />;

  if (activeTable?.status === 'playing') {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="table"
          title={t('quickMatch.inMatch.title')}
          message={t('quickMatch.inMatch.message')}
          action={{ label: t('join.returnToGame'), onPress: () => openTable(activeTable.id) }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <AnyGameCard />
      <Text variant="overline" color="textMuted" role="heading" style={styles.heading}>
        {t('quickMatch.pickGame')}
      </Text>
      <View style={styles.grid}>
        {games.map(({ game, name }) => (
          <GameTile
            key={game.id}
            game={game}
            name={name}
            width={tileWidth}
            path={`/quick-match/search?gameId=${game.id}`}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
