import { createRange } from '@card-table/engine';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api';
import {
  Button,
  Columns,
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonGroup,
  spacing,
} from '../../ui';
import { GamePickerSheet } from '../catalog/GamePickerSheet';
import { GameCardSkeleton } from '../community/GameCardSkeleton';
import { listMyGames } from './myGame';
import { MyGameCard } from './MyGameCard';
import { StatusNote } from './StatusNote';
import { useCardColumnCount } from './useCardColumnCount';
import { useLibrary, useMyGamesSync, useWorkingCopies } from './useMyGames';

const SKELETON_COUNT = 4;

function CardColumns({ cards }: { cards: ReactElement[] }): ReactNode {
  const columnCount = useCardColumnCount();
  if (columnCount === 1) return cards;
  return (
    <Columns
      left={cards.filter((_card, index) => index % 2 === 0)}
      right={cards.filter((_card, index) => index % 2 === 1)}
    />
  );
}

function ListSkeleton(): ReactNode {
  const cards = createRange(SKELETON_COUNT).map((index) => <GameCardSkeleton key={index} />);
  return (
    <SkeletonGroup style={styles.list}>
      <CardColumns cards={cards} />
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
        <CardColumns cards={cards} />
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
  list: { gap: spacing.md },
});
