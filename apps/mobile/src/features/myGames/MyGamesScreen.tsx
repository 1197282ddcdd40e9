import { createRange } from '@card-table/engine';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api';
import { Button, EmptyState, Screen, ScreenHeader, SkeletonGroup, spacing } from '../../ui';
import { GamePickerSheet } from '../catalog/GamePickerSheet';
import { GameCardSkeleton } from '../community/GameCardSkeleton';
import { listMyGames } from './myGame';
import { MyGameCard } from './MyGameCard';
import { StatusNote } from './StatusNote';
import { useCardColumnCount } from './useCardColumnCount';
import { useLibrary, useMyGamesSync, useWorkingCopies } from './useMyGames';

const SKELETON_COUNT = 4;

/** Has the same tree at any column count, so that a rotation keeps a card's dialog open. */
function CardGrid({ cards }: { cards: ReactElement[] }): ReactNode {
  const columnCount = useCardColumnCount();
  return (
    <View style={styles.grid}>
      {cards.map((card) => (
        <View key={card.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

function ListSkeleton(): ReactNode {
  const cards = createRange(SKELETON_COUNT).map((index) => <GameCardSkeleton key={index} />);
  return (
    <SkeletonGroup>
      <CardGrid cards={cards} />
    </SkeletonGroup>
  );
}

function GameList(): ReactNode {
  const { t } = useTranslation();
  const library = useLibrary();
  const games = listMyGames(library, useWorkingCopies());
  const { error, refetch } = useMyGamesSync();
  const retry = { label: t('common.retry'), onPress: () => void refetch() };
  const staleNote = error && (
    <StatusNote icon={CloudOff} isProblem text={t('myGames.stale')} action={retry} />
  );

  if (games.length > 0) {
    const cards = games.map((myGame) => (
      <MyGameCard key={myGame.id} myGame={myGame} isOffline={error !== null} />
    ));
    return (
      <>
        {staleNote}
        <CardGrid cards={cards} />
      </>
    );
  }
  if (library.serverGames !== null) {
    return (
      <>
        {staleNote}
        <EmptyState
          illustration="table"
          title={t('myGames.empty.title')}
          message={t('myGames.empty.message')}
        />
      </>
    );
  }
  if (!error) return <ListSkeleton />;
  return (
    <EmptyState
      illustration={getErrorCode(error) === 'offline' ? 'offline' : 'error'}
      title={t('myGames.loadFailed')}
      message={getErrorMessage(error)}
      action={{ ...retry, variant: 'secondary' }}
    />
  );
}

export function MyGamesScreen(): ReactNode {
  const { t } = useTranslation();
  const [isPickingBase, setIsPickingBase] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('myGames.title')} />}
      footer={
        <Button label={t('myGames.newGame')} icon={Plus} onPress={() => setIsPickingBase(true)} />
      }
    >
      <GameList />
      <GamePickerSheet
        isVisible={isPickingBase}
        title={t('myGames.pickBase.title')}
        subtitle={t('myGames.pickBase.subtitle')}
        onSelect={(gameId) => router.navigate(`/editor?base=${gameId}`)}
        onClose={() => setIsPickingBase(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
